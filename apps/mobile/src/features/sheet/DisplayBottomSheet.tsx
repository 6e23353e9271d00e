import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SongPartControls } from '../../components/part/SongPartControls.tsx';
import type { PlayerSheet } from '../../data/song-views/use-player-sheet.ts';
import { FONT_SIZE_RANGE } from '../../data/song-views/use-song-view.ts';
import { useTranslate } from '../../i18n/use-translate.ts';
import { Stepper } from '../../ui/forms/Stepper.tsx';
import { ListRow } from '../../ui/lists/ListRow.tsx';
import { BottomSheet } from '../../ui/overlay/BottomSheet.tsx';
import { SPACING } from '../../ui/tokens.ts';

interface DisplayBottomSheetProps {
  isOpen: boolean;
  onClose: () => void;
  sheet: PlayerSheet;
  /** The player chose degrees, and the song has no key. */
  onKeyRequired: () => void;
}

export function DisplayBottomSheet({
  sheet,
  onKeyRequired,
  ...sheetProps
}: DisplayBottomSheetProps): ReactElement {
  const translate = useTranslate();
  return (
    <BottomSheet {...sheetProps} title={translate('sheet.display')}>
      <View style={styles.controls}>
        <ListRow
          title={translate('sheet.fontSize')}
          trailing={
            <Stepper
              {...FONT_SIZE_RANGE}
              value={sheet.view.fontSize}
              decrementLabel={translate('sheet.fontSize.smaller')}
              incrementLabel={translate('sheet.fontSize.larger')}
              onChange={(fontSize) => sheet.updateView({ fontSize })}
            />
          }
        />
        <SongPartControls
          overrides={sheet.view}
          onOverridesChange={sheet.updateView}
          hasKey={sheet.options.originalKey !== undefined}
          onKeyRequired={onKeyRequired}
        />
      </View>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({ controls: { gap: SPACING.md } });
