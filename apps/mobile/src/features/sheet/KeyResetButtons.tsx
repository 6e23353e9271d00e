import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { PlayerSheet } from '../../data/song-views/use-player-sheet.ts';
import { useTranslate } from '../../i18n/use-translate.ts';
import { Chip } from '../../ui/Chip.tsx';
import { createThemedStyles } from '../../ui/theme.ts';
import { MIN_TOUCH_SIZE, SPACING } from '../../ui/tokens.ts';
import type { SheetOrigin } from './use-song-sheet.ts';

export const RESET_ROW_HEIGHT = MIN_TOUCH_SIZE;

interface KeyResetButtonsProps {
  sheet: PlayerSheet;
  origin: SheetOrigin | undefined;
}

/** Floats above the toolbar. While the song is transposed, it leads back to the setlist's key and the original one. */
export function KeyResetButtons({ sheet, origin }: KeyResetButtonsProps): ReactElement {
  const styles = useStyles();
  const translate = useTranslate();
  const { originalKey, transpose } = sheet.options;
  return (
    <View style={styles.row}>
      {origin && transpose !== origin.keyOverride && (
        <Chip
          isFloating
          icon={RotateCcw}
          label={translate('setlists.item.resetKey')}
          onPress={() => sheet.updateView({ transpose: origin.keyOverride })}
        />
      )}
      {transpose !== 0 && (
        <Chip
          isFloating
          icon={RotateCcw}
          label={originalKey ? translate('sheet.resetTo', { key: originalKey }) : translate('sheet.reset')}
          onPress={() => sheet.updateView({ transpose: 0 })}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(() => ({
  row: {
    height: RESET_ROW_HEIGHT,
    flexDirection: 'row',
    justifyContent: 'flex-end',
    gap: SPACING.sm,
    pointerEvents: 'box-none',
  },
}));
