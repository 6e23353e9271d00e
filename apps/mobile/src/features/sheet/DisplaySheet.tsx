import type { Notation } from '@setlist/chords';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTranslate } from '../../i18n/use-translate.ts';
import { BottomSheet } from '../../ui/BottomSheet.tsx';
import { ListRow } from '../../ui/ListRow.tsx';
import { Stepper } from '../../ui/Stepper.tsx';
import { SPACING } from '../../ui/tokens.ts';
import { NotationControl } from './NotationControl.tsx';
import type { PlayerSheet } from './use-player-sheet.ts';
import { FONT_SIZE_RANGE } from './use-song-view.ts';

interface DisplaySheetProps {
  isOpen: boolean;
  onClose: () => void;
  sheet: PlayerSheet;
  onNotationChange: (notation: Notation) => void;
}

export function DisplaySheet({ sheet, onNotationChange, ...sheetProps }: DisplaySheetProps): ReactElement {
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
