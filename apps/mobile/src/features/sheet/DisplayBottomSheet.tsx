import type { Notation } from '@setlist/chords';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { NotationControl } from '../../components/keys/NotationControl.tsx';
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
  onNotationChange: (notation: Notation) => void;
}

export function DisplayBottomSheet({
  sheet,
  onNotationChange,
  ...sheetProps
}: DisplayBottomSheetProps): ReactElement {
  const translate = useTranslate();
  return (
    <BottomSheet {...sheetProps} title={translate('sheet.display')}>
      <View style={styles.controls}>
        <ListRow
          title={translate('sheet.fontSize')}
          hasDivider={false}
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
        <NotationControl value={sheet.notation} onChange={onNotationChange} />
      </View>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({ controls: { gap: SPACING.sm } });
