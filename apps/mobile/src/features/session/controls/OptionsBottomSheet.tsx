import type { ReactElement } from 'react';

import { PagesChoice } from '../../../components/pages/PagesChoice.tsx';
import { describeTempo } from '../../../components/songs/song-details.ts';
import { hasTextAndPages } from '../../../data/pages/song-content.ts';
import { formatSongDuration } from '../../../i18n/duration.ts';
import { useTranslate } from '../../../i18n/use-translate.ts';
import { SwitchRow } from '../../../ui/forms/SwitchRow.tsx';
import { ListRow } from '../../../ui/lists/ListRow.tsx';
import { BottomSheet } from '../../../ui/overlay/BottomSheet.tsx';
import { NoteRows } from '../edits/NoteRows.tsx';
import { ImageOptions } from '../images/ImageOptions.tsx';
import type { SessionSettings } from '../session-settings.ts';
import type { StageController } from '../state/use-stage.ts';
import { LayoutOptions } from './LayoutOptions.tsx';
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
  const song = currentSong?.song;
  const duration = song?.durationSeconds ? formatSongDuration(song.durationSeconds) : undefined;

  return (
    <BottomSheet {...sheetProps} title={translate('session.options')}>
      {currentSong && hasTextAndPages(currentSong.song) && (
        <PagesChoice
          showsPages={stage.showsPages}
          onChange={(prefersPages) => currentSong.updateView({ prefersPages })}
        />
      )}
      {stage.showsPages && <ImageOptions settings={settings} onSettingsChange={onSettingsChange} />}
      {currentSong && (
        <SongOptions
          stage={stage}
          currentSong={currentSong}
          setlistId={setlistId}
          onKeyPickerOpen={onKeyPickerOpen}
        />
      )}
      {currentSong && !stage.showsPages && (
        <LayoutOptions
          currentSong={currentSong}
          fontSize={currentSong.view.sessionFontSize ?? stage.shownFontSize ?? settings.fontSize}
          settings={settings}
          onSettingsChange={onSettingsChange}
        />
      )}
      {currentSong && item.kind === 'song' && (
        <NoteRows
          item={item}
          isSetlistItem={setlistId !== undefined && !item.isRequest}
          dispatch={stage.dispatch}
        />
      )}
      {hasBand && <RoleOptions stage={stage} />}
      {!stage.showsPages && (
        <SwitchRow
          title={translate('session.timed')}
          subtitle={
            duration ? translate('session.timed.duration', { duration }) : translate('session.timed.hint')
          }
          value={settings.isScrollTimed}
          onChange={(isScrollTimed) => onSettingsChange({ isScrollTimed })}
        />
      )}
      <ListRow
        title={translate('click.title')}
        subtitle={translate('click.hint')}
        hasChevron
        onPress={() => stage.dispatch({ type: 'setBottomSheet', name: 'click' })}
      />
      <SwitchRow
        title={translate('session.pulse')}
        subtitle={song?.bpm ? describeTempo(song, translate) : translate('session.pulse.hint')}
        value={settings.showsTempoPulse}
        hasDivider={false}
        onChange={(showsTempoPulse) => onSettingsChange({ showsTempoPulse })}
      />
    </BottomSheet>
  );
}
