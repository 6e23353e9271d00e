import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';
import { useIsActive } from 'react-native-reorderable-list';

import { createThemedStyles } from '../../../../ui/theme.ts';
import { FLOATING_SHADOW, RADIUS, SPACING } from '../../../../ui/tokens.ts';

/** The background of a row, which is raised while the row is dragged. */
export function RowFrame({
  isBreak = false,
  isSelected = false,
  children,
}: PropsWithChildren<{ isBreak?: boolean; isSelected?: boolean }>): ReactElement {
  const styles = useStyles();
  const isDragged = useIsActive();
  return (
    <View
      style={[
        styles.row,
        isBreak && styles.breakRow,
        isSelected && styles.selectedRow,
        isDragged && styles.draggedRow,
      ]}
    >
      {children}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: { marginHorizontal: -SPACING.md, paddingHorizontal: SPACING.md, borderRadius: RADIUS.field },
  breakRow: { marginVertical: SPACING.sm, backgroundColor: colors.surfaceMuted },
  selectedRow: { backgroundColor: colors.surfaceMuted },
  draggedRow: { backgroundColor: colors.surface, boxShadow: FLOATING_SHADOW },
}));
