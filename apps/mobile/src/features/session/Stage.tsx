import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ClickBottomSheet } from '../../components/click/ClickBottomSheet.tsx';
import type { SourceContent } from '../../data/session/source-queries.ts';
import { getSourceTitle } from '../../data/session/use-source-content.ts';
import { useTranslate } from '../../i18n/use-translate.ts';
import { Banner } from '../../ui/feedback/Banner.tsx';
import { useHasOpened } from '../../ui/overlay/use-has-opened.ts';
import { SCREEN_MARGIN, SPACING } from '../../ui/tokens.ts';
import { JumpBottomSheet } from './controls/JumpBottomSheet.tsx';
import { KeyBottomSheet } from './controls/KeyBottomSheet.tsx';
import { MoreBelowChip } from './controls/MoreBelowChip.tsx';
import { OptionsBottomSheet } from './controls/OptionsBottomSheet.tsx';
import { SettingsBottomSheet } from './controls/SettingsBottomSheet.tsx';
import { StageFooter } from './controls/StageFooter.tsx';
import { StageHeader } from './controls/StageHeader.tsx';
import { NoteBottomSheet } from './edits/NoteBottomSheet.tsx';
import { getRoleStatus } from './follow/role-status.ts';
import { SOLO_ROLE } from './follow/session-role.ts';
import { SectionMap } from './order/SectionMap.tsx';
import { QueuePages } from './pages/QueuePages.tsx';
import { PedalListener } from './pedal/PedalListener.tsx';
import { useSaveResumePoint } from './resume/use-save-resume-point.ts';
import type { SessionSettings } from './session-settings.ts';
import type { BottomSheetName, SessionStart } from './state/stage-state.ts';
import { useStage } from './state/use-stage.ts';
import { ClickButton } from './tempo/ClickButton.tsx';
import { TempoPulse } from './tempo/TempoPulse.tsx';
import { useStageMode } from './use-stage-mode.ts';

interface StageProps {
  content: SourceContent;
  /** The source was deleted, or access to it was lost. `content` is then its last version, with no `target`. */
  isSourceMissing: boolean;
  /** Read once, on mount. */
  start: SessionStart;
  settings: SessionSettings;
  onSettingsChange: (changes: Partial<SessionSettings>) => void;
  onExit: () => void;
}

/** A running session. */
export function Stage({
  content,
  isSourceMissing,
  start,
  settings,
  onSettingsChange,
  onExit,
}: StageProps): ReactElement {
  const translate = useTranslate();
  const stage = useStage(content, start);
  const { queue, currentSong, openBottomSheet, noteEdit, dispatch } = stage;
  const { source } = content;
  const setlistId = source.kind === 'setlist' && !isSourceMissing ? source.id : undefined;
  const setOpenBottomSheet = (name: BottomSheetName | undefined): void =>
    dispatch({ type: 'setBottomSheet', name });
  const closeBottomSheet = (): void => setOpenBottomSheet(undefined);
  const hasOpenedBottomSheet = useHasOpened(openBottomSheet !== undefined);
  const sourceTitle = getSourceTitle(content, translate);

  useStageMode();
  const clearResumePoint = useSaveResumePoint(source, stage);

  function exitSession(): void {
    clearResumePoint();
    onExit();
  }

  return (
    <>
      {/* A text field takes the keyboard focus, and only a remounted listener regains it. */}
      {openBottomSheet !== 'jump' && !noteEdit && <PedalListener onPress={stage.handlePedalPress} />}
      <StageHeader
        queue={queue}
        roleStatus={isSourceMissing ? undefined : getRoleStatus(stage, translate)}
        subtitle={source.kind === 'song' ? currentSong?.song.artistName : sourceTitle}
        onExit={exitSession}
        onKeyPress={() => setOpenBottomSheet('key')}
        onOptionsPress={() => setOpenBottomSheet('options')}
        onPositionPress={() => setOpenBottomSheet('jump')}
      >
        <SectionMap stage={stage} />
      </StageHeader>
      {settings.showsTempoPulse && <TempoPulse key={queue.currentItem.id} click={stage.click} />}
      {isSourceMissing && stage.role.kind !== 'solo' && (
        <Banner
          isCompact
          message={translate('session.band.sourceMissing', { kind: source.kind })}
          action={{
            label: translate('session.band.carryOn'),
            onPress: () => dispatch({ type: 'setRole', role: SOLO_ROLE }),
          }}
          style={styles.banner}
        />
      )}
      <View style={styles.pages}>
        <QueuePages stage={stage} source={source} settings={settings} />
        {/* A paginated song has the chip in the footer, because its last line cannot scroll out from under it. */}
        <View style={styles.overlay}>{!stage.pageNumbers && <MoreBelowChip stage={stage} />}</View>
      </View>
      <StageFooter stage={stage} settings={settings}>
        <ClickButton stage={stage} />
      </StageFooter>
      {hasOpenedBottomSheet && (
        <>
          <JumpBottomSheet
            isOpen={openBottomSheet === 'jump'}
            onClose={closeBottomSheet}
            title={sourceTitle}
            queue={queue}
            onItemPress={stage.showItem}
          />
          <OptionsBottomSheet
            isOpen={openBottomSheet === 'options'}
            onClose={closeBottomSheet}
            stage={stage}
            hasBand={content.target !== null}
            setlistId={setlistId}
            settings={settings}
            onSettingsChange={onSettingsChange}
            onKeyPickerOpen={() => setOpenBottomSheet('key')}
          />
          <SettingsBottomSheet
            isOpen={openBottomSheet === 'settings'}
            onClose={closeBottomSheet}
            song={currentSong?.song}
            settings={settings}
            onSettingsChange={onSettingsChange}
          />
          <KeyBottomSheet
            isOpen={openBottomSheet === 'key'}
            onClose={closeBottomSheet}
            stage={stage}
            setlistId={setlistId}
          />
          <ClickBottomSheet
            isOpen={openBottomSheet === 'click'}
            onClose={closeBottomSheet}
            click={stage.click}
          />
        </>
      )}
      {noteEdit && (
        <NoteBottomSheet
          item={noteEdit.item}
          setlistId={noteEdit.isPrivate ? undefined : source.id}
          hasBand={content.target !== null}
          dispatch={dispatch}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  banner: { marginHorizontal: SCREEN_MARGIN, marginTop: SPACING.sm },
  pages: { flex: 1 },
  overlay: { position: 'absolute', right: SCREEN_MARGIN, bottom: 0 },
});
