import type { ReactElement } from 'react';

import { describeTempo } from '../../../components/songs/song-details.ts';
import { formatSongDuration } from '../../../i18n/duration.ts';
import { useTranslate } from '../../../i18n/use-translate.ts';
import { SwitchRow } from '../../../ui/forms/SwitchRow.tsx';
import { ListRow } from '../../../ui/lists/ListRow.tsx';
import { BottomSheet } from '../../../ui/overlay/BottomSheet.tsx';
import { usePageFrame } from '../pages/use-page-frame.ts';
import { getMinFontSize, type SessionSettings } from '../session-settings.ts';
import type { CurrentSong } from '../state/use-current-song.ts';
import { FontSizeStepper } from './FontSizeStepper.tsx';

interface SettingsBottomSheetProps {
  isOpen: boolean;
  onClose: () => void;
  /** The song on screen, whose duration and tempo the rows show. */
  song: CurrentSong['song'] | undefined;
  settings: SessionSettings;
  onSettingsChange: (changes: Partial<SessionSettings>) => void;
}

/** The session settings that apply to all songs. */
export function SettingsBottomSheet(props: SettingsBottomSheetProps): ReactElement {
  const { song, settings, onSettingsChange, ...sheetProps } = props;
  const translate = useTranslate();
  const { canPaginate } = usePageFrame();
  const duration = song?.durationSeconds ? formatSongDuration(song.durationSeconds) : undefined;

  return (
    <BottomSheet {...sheetProps} title={translate('session.settings')}>
      <SwitchRow
        title={translate('session.fit')}
        subtitle={translate(canPaginate ? 'session.fit.pagesHint' : 'session.fit.shrinkHint')}
        value={settings.fitsSongs}
        onChange={(fitsSongs) => onSettingsChange({ fitsSongs })}
      />
      {settings.fitsSongs && (
        <ListRow
          title={translate('session.fit.minimum')}
          subtitle={translate('session.fit.minimumHint')}
          trailing={
            <FontSizeStepper
              value={getMinFontSize(settings)}
              decrementLabel={translate('session.fit.minimum.lower')}
              incrementLabel={translate('session.fit.minimum.raise')}
              onChange={(minFontSize) => onSettingsChange({ minFontSize })}
            />
          }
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
