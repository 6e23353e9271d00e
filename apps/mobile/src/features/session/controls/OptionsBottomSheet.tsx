import type { ReactElement } from 'react';

import { PagesChoice } from '../../../components/pages/PagesChoice.tsx';
import { StyleSheet, View } from 'react-native';
import { SongPartControls } from '../../../components/part/SongPartControls.tsx';
import { hasTextAndPages } from '../../../data/pages/song-content.ts';
import { useTranslate } from '../../../i18n/use-translate.ts';
import { ListRow } from '../../../ui/lists/ListRow.tsx';
import { BottomSheet } from '../../../ui/overlay/BottomSheet.tsx';
import { SPACING } from '../../../ui/tokens.ts';
import { NoteRows } from '../edits/NoteRows.tsx';
import { ImageOptions } from '../images/ImageOptions.tsx';
import type { SessionSettings } from '../session-settings.ts';
import type { StageController } from '../state/use-stage.ts';
import { FontSizeOptions } from './FontSizeOptions.tsx';
import { RoleOptions } from './RoleOptions.tsx';
import { SongOptions } from './SongOptions.tsx';

interface OptionsBottomSheetProps {
  isOpen: boolean;
  onClose: () => void;
  stage: StageController;
  hasBand: boolean;
  /** Undefined unless the source is a setlist that can be edited. */
  setlistId: string | undefined;
  settings: SessionSettings;
  onSettingsChange: (changes: Partial<SessionSettings>) => void;
  onKeyPickerOpen: () => void;
}

export function OptionsBottomSheet(props: OptionsBottomSheetProps): ReactElement {
  const { stage, hasBand, setlistId, settings, onSettingsChange, onKeyPickerOpen, ...sheetProps } = props;
  const translate = useTranslate();
  const { currentSong } = stage;
  const item = stage.queue.currentItem;

  return (
    <BottomSheet {...sheetProps} title={translate('session.options')}>
      {hasBand && <RoleOptions stage={stage} />}
      {currentSong && hasTextAndPages(currentSong.song) && (
        <PagesChoice
          showsPages={stage.showsPages}
          onChange={(prefersPages) => currentSong.updateView({ prefersPages })}
        />
      )}
      {stage.showsPages && <ImageOptions settings={settings} onSettingsChange={onSettingsChange} />}
      {currentSong && <SongOptions stage={stage} setlistId={setlistId} onKeyPickerOpen={onKeyPickerOpen} />}
      {currentSong && !stage.showsPages && (
        <>
          <FontSizeOptions
            currentSong={currentSong}
            fontSize={currentSong.view.sessionFontSize ?? stage.shownFontSize ?? settings.fontSize}
            settings={settings}
            onSettingsChange={onSettingsChange}
          />
          <View style={styles.part}>
            <SongPartControls
              overrides={currentSong.view}
              onOverridesChange={currentSong.updateView}
              hasKey={(currentSong.song.originalKey ?? currentSong.view.assumedKey) !== null}
            />
          </View>
        </>
      )}
      {currentSong && item.kind === 'song' && (
        <NoteRows
          item={item}
          isSetlistItem={setlistId !== undefined && !item.isRequest}
          dispatch={stage.dispatch}
        />
      )}
      <ListRow
        title={translate('click.title')}
        subtitle={translate('click.hint')}
        hasChevron
        onPress={() => stage.dispatch({ type: 'setBottomSheet', name: 'click' })}
      />
      <ListRow
        title={translate('session.settings')}
        subtitle={translate('session.settings.hint')}
        hasChevron
        hasDivider={false}
        onPress={() => stage.dispatch({ type: 'setBottomSheet', name: 'settings' })}
      />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({ part: { marginTop: SPACING.md } });
