import type { ReactElement } from 'react';

import { useClearSongFontSizes } from '../../../data/song-views/use-clear-song-font-sizes.ts';
import { useTranslate } from '../../../i18n/use-translate.ts';
import { ListRow } from '../../../ui/lists/ListRow.tsx';
import { Text } from '../../../ui/Text.tsx';
import type { SessionSettings } from '../session-settings.ts';
import type { CurrentSong } from '../state/use-current-song.ts';
import { FontSizeStepper } from './FontSizeStepper.tsx';

interface FontSizeOptionsProps {
  currentSong: CurrentSong;
  /** The size on screen. */
  fontSize: number;
  settings: SessionSettings;
  onSettingsChange: (changes: Partial<SessionSettings>) => void;
}

/** The text size of the song on screen. */
export function FontSizeOptions({
  currentSong,
  fontSize,
  settings,
  onSettingsChange,
}: FontSizeOptionsProps): ReactElement {
  const translate = useTranslate();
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
      {settings.fitsSongs && hasOwnFontSize && (
        <ListRow
          title={translate('session.fit.song')}
          subtitle={translate('session.fit.songHint')}
          onPress={() => updateView({ sessionFontSize: null })}
        />
      )}
    </>
  );
}
