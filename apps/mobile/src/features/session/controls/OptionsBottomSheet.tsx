import type { ReactElement } from 'react';

import { describeTempo } from '../../../components/songs/song-details.ts';
import { useClearSongFontSizes } from '../../../data/song-views/use-clear-song-font-sizes.ts';
import { formatSongDuration } from '../../../i18n/duration.ts';
import { useTranslate } from '../../../i18n/use-translate.ts';
import { SwitchRow } from '../../../ui/forms/SwitchRow.tsx';
import { BottomSheet } from '../../../ui/overlay/BottomSheet.tsx';
import type { BandLink } from '../follow/use-band-link.ts';
import { usePageFrame } from '../pages/use-page-frame.ts';
import type { SessionSettings } from '../session-settings.ts';
import type { StageController } from '../use-stage.ts';
import { SongOptions } from './SongOptions.tsx';

function BandOptions({ bandLink }: { bandLink: BandLink }): ReactElement {
  const translate = useTranslate();
  const { role, leaderName: name, startLeading, startFollowing, playAlone } = bandLink;
  return (
    <>
      {(name !== undefined || role.kind === 'follower') && (
        <SwitchRow
          title={translate('session.band.followLeader')}
          subtitle={
            name === undefined
              ? translate('session.band.noLeader')
              : translate('session.band.ledBy', { name })
          }
          value={role.kind === 'follower'}
          onChange={(isOn) => (isOn ? startFollowing() : playAlone())}
        />
      )}
      <SwitchRow
        title={translate('session.band.lead')}
        subtitle={
          name === undefined
            ? translate('session.band.leadHint')
            : translate('session.band.takeOver', { name })
        }
        value={role.kind === 'leader'}
        onChange={(isOn) => (isOn ? startLeading() : playAlone())}
      />
    </>
  );
}

interface OptionsBottomSheetProps {
  isOpen: boolean;
  onClose: () => void;
  stage: StageController;
  hasBand: boolean;
  settings: SessionSettings;
  onSettingsChange: (changes: Partial<SessionSettings>) => void;
  onKeyPickerOpen: () => void;
}

export function OptionsBottomSheet(props: OptionsBottomSheetProps): ReactElement {
  const { stage, hasBand, settings, onSettingsChange, onKeyPickerOpen, ...sheetProps } = props;
  const translate = useTranslate();
  const { fitsTwoColumns } = usePageFrame();
  const clearSongFontSizes = useClearSongFontSizes();
  const { currentSong } = stage;
  const song = currentSong?.song;
  const duration = song?.durationSeconds ? formatSongDuration(song.durationSeconds) : undefined;

  function setFontSizeOfAllSongs(fontSize: number): void {
    onSettingsChange({ fontSize });
    clearSongFontSizes();
  }

  return (
    <BottomSheet {...sheetProps} title={translate('session.options')}>
      {currentSong && (
        <SongOptions
          stage={stage}
          currentSong={currentSong}
          defaultFontSize={settings.fontSize}
          onDefaultFontSizeChange={setFontSizeOfAllSongs}
          onKeyPickerOpen={onKeyPickerOpen}
        />
      )}
      {hasBand && <BandOptions bandLink={stage.bandLink} />}
      {fitsTwoColumns && (
        <SwitchRow
          title={translate('session.twoColumns')}
          subtitle={translate('session.twoColumns.hint')}
          value={settings.usesTwoColumns}
          onChange={(usesTwoColumns) => onSettingsChange({ usesTwoColumns })}
        />
      )}
      <SwitchRow
        title={translate('session.timed')}
        subtitle={
          duration ? translate('session.timed.duration', { duration }) : translate('session.timed.hint')
        }
        value={settings.isScrollTimed}
        onChange={(isScrollTimed) => onSettingsChange({ isScrollTimed })}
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
