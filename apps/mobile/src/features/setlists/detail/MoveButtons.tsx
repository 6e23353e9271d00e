import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTranslate } from '../../../i18n/use-translate.ts';
import { Button } from '../../../ui/Button.tsx';
import { SPACING } from '../../../ui/tokens.ts';

interface MoveButtonsProps {
  index: number;
  itemCount: number;
  onMove: (targetIndex: number) => void;
}

/** Moves an item by one row, as an alternative to dragging it. */
export function MoveButtons({ index, itemCount, onMove }: MoveButtonsProps): ReactElement {
  const translate = useTranslate();
  const buttonProps = { variant: 'muted', size: 'compact', style: styles.button } as const;
  return (
    <View style={styles.buttons}>
      <Button
        {...buttonProps}
        icon={ArrowUp}
        label={translate('setlists.item.moveUp')}
        isDisabled={index === 0}
        onPress={() => onMove(index - 1)}
      />
      <Button
        {...buttonProps}
        icon={ArrowDown}
        label={translate('setlists.item.moveDown')}
        isDisabled={index === itemCount - 1}
        onPress={() => onMove(index + 1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  button: { flexGrow: 1 },
});
