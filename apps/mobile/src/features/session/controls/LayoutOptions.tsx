import type { ReactElement } from 'react';

import { useClearSongFontSizes } from '../../../data/song-views/use-clear-song-font-sizes.ts';
import { useTranslate } from '../../../i18n/use-translate.ts';
import { SwitchRow } from '../../../ui/forms/SwitchRow.tsx';
import { ListRow } from '../../../ui/lists/ListRow.tsx';
import { Text } from '../../../ui/Text.tsx';
import { usePageFrame } from '../pages/use-page-frame.ts';
import { getMinFontSize, type SessionSettings } from '../session-settings.ts';
import type { CurrentSong } from '../state/use-current-song.ts';
import { FontSizeStepper } from './FontSizeStepper.tsx';

interface LayoutOptionsProps {
  currentSong: CurrentSong;
  /** The size on screen. */
  fontSize: number;
  settings: SessionSettings;
  onSettingsChange: (changes: Partial<SessionSettings>) => void;
}

/** The text size of the song on screen, and how all songs are fitted. */
export function LayoutOptions({
  currentSong,
  fontSize,
  settings,
  onSettingsChange,
}: LayoutOptionsProps): ReactElement {
  const translate = useTranslate();
  const { canPaginate } = usePageFrame();
  const clearSongFontSizes = useClearSongFontSizes();
  const { view, updateView } = currentSong;
  const hasOwnFontSize = view.sessionFontSize !== null;

  function setFontSizeOfAllSongs(): void {
    onSettingsChange({ fontSize, minFontSize: fontSize });
    clearSongFontSizes();
  }

  return (
    <>
      <ListRow
        title={translate('sheet.fontSize')}
        subtitle={
          <Text preset="secondary" color={hasOwnFontSize ? 'accent' : 'textMuted'}>
            {translate(hasOwnFontSize ? 'session.fontSize.useForAll' : 'session.fontSize.hint')}
          </Text>
        }
        onPress={hasOwnFontSize ? setFontSizeOfAllSongs : undefined}
        trailing={
          <FontSizeStepper
            value={fontSize}
            decrementLabel={translate('sheet.fontSize.smaller')}
            incrementLabel={translate('sheet.fontSize.larger')}
            onChange={(sessionFontSize) => updateView({ sessionFontSize })}
          />
        }
      />
      <SwitchRow
        title={translate('session.fit')}
        subtitle={translate(canPaginate ? 'session.fit.pagesHint' : 'session.fit.shrinkHint')}
        value={settings.fitsSongs}
        onChange={(fitsSongs) => onSettingsChange({ fitsSongs })}
      />
      {settings.fitsSongs && hasOwnFontSize && (
        <ListRow
          title={translate('session.fit.song')}
          subtitle={translate('session.fit.songHint')}
          onPress={() => updateView({ sessionFontSize: null })}
        />
      )}
      {settings.fitsSongs && !hasOwnFontSize && (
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
    </>
  );
}
