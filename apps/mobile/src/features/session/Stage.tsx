import type { ReactElement } from 'react';

import type { SourceContent } from '../../data/session/source-queries.ts';
import { getSourceTitle } from '../../data/session/use-source-content.ts';
import { useTranslate } from '../../i18n/use-translate.ts';
import { JumpBottomSheet } from './controls/JumpBottomSheet.tsx';
import { KeyBottomSheet } from './controls/KeyBottomSheet.tsx';
import { OptionsBottomSheet } from './controls/OptionsBottomSheet.tsx';
import { StageFooter } from './controls/StageFooter.tsx';
import { StageHeader } from './controls/StageHeader.tsx';
import { useReturnAction } from './controls/use-return-action.ts';
import { getRoleStatus } from './follow/role-status.ts';
import { QueuePages } from './pages/QueuePages.tsx';
import { PedalListener } from './pedal/PedalListener.tsx';
import { getCurrentPosition } from './queue/queue-state.ts';
import { useItemLabels } from './queue/use-item-labels.ts';
import { useSaveResumePoint } from './resume/use-save-resume-point.ts';
import type { SessionSettings } from './session-settings.ts';
import type { BottomSheetName, SessionStart } from './state/stage-state.ts';
import { useStage } from './state/use-stage.ts';
import { TempoPulse } from './tempo/TempoPulse.tsx';
import { useStageMode } from './use-stage-mode.ts';

interface StageProps {
  content: SourceContent;
  /** Read once, on mount. */
  start: SessionStart;
  settings: SessionSettings;
  onSettingsChange: (changes: Partial<SessionSettings>) => void;
  onExit: () => void;
}

/** A running session. */
export function Stage({ content, start, settings, onSettingsChange, onExit }: StageProps): ReactElement {
  const translate = useTranslate();
  const stage = useStage(content, start);
  const { queue, currentSong, pageControls, openBottomSheet, dispatch } = stage;
  const returnAction = useReturnAction(stage);
  const getItemLabels = useItemLabels(queue);
  const setOpenBottomSheet = (name: BottomSheetName | undefined): void =>
    dispatch({ type: 'setBottomSheet', name });
  const closeBottomSheet = (): void => setOpenBottomSheet(undefined);
  const sourceTitle = getSourceTitle(content, translate);
  const bpm = currentSong?.song.bpm;

  useStageMode();
  const clearResumePoint = useSaveResumePoint({
    source: content.source,
    position: getCurrentPosition(queue),
    role: stage.role,
    itemTitle: getItemLabels(queue.currentItem).title,
  });

  function exitSession(): void {
    clearResumePoint();
    onExit();
  }

  return (
    <>
      {/* The search field of the jump sheet takes the keyboard focus, and only a remounted listener regains it. */}
      {openBottomSheet !== 'jump' && <PedalListener onPress={stage.handlePedalPress} />}
      <StageHeader
        queue={queue}
        roleStatus={getRoleStatus(stage, translate)}
        subtitle={content.source.kind === 'song' ? currentSong?.song.artistName : sourceTitle}
        onExit={exitSession}
        onOptionsPress={() => setOpenBottomSheet('options')}
        onPositionPress={() => setOpenBottomSheet('jump')}
      />
      {settings.showsTempoPulse && bpm ? (
        <TempoPulse key={queue.currentItem.id} bpm={bpm} timeSignature={currentSong.song.timeSignature} />
      ) : null}
      <QueuePages
        queue={queue}
        currentSong={currentSong}
        pageControls={pageControls}
        source={content.source}
        settings={settings}
        onSwipe={stage.stepQueue}
        onTap={stage.handleTap}
      />
      <StageFooter
        queue={queue}
        currentSong={currentSong}
        pageNumbers={stage.pageNumbers}
        returnAction={returnAction}
        isScrollTimed={settings.isScrollTimed}
        isAutoScrolling={pageControls.isAutoScrolling}
        onStep={stage.stepQueue}
        onPageTurn={stage.handleTap}
        onScrollToggle={() => dispatch({ type: 'toggleAutoScroll' })}
      />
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
        settings={settings}
        onSettingsChange={onSettingsChange}
        onKeyPickerOpen={() => setOpenBottomSheet('key')}
      />
      <KeyBottomSheet isOpen={openBottomSheet === 'key'} onClose={closeBottomSheet} stage={stage} />
    </>
  );
}
