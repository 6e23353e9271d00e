import EqualNot from 'lucide-react-native/icons/equal-not';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTranslate } from '../../i18n/use-translate.ts';
import { Icon } from '../../ui/Icon.tsx';
import { usePaneWidth } from '../../ui/screen/pane.ts';
import { createThemedStyles } from '../../ui/theme.ts';
import { MAX_CONTENT_WIDTH, RADIUS, SPACING } from '../../ui/tokens.ts';

/** Narrower than the screen margin, which the text reaches with `CELL_PADDING`. */
export const COMPARISON_MARGIN = 10;
const CELL_PADDING = 10;
const COLUMN_GAP = SPACING.sm;
const MARKER_SIZE = 18;
const SIDES = ['current', 'other'] as const;

type Side = (typeof SIDES)[number];

/** Returns the width that the content of one cell has. */
export function useCellWidth(): number {
  const insets = useSafeAreaInsets();
  const screenWidth = Math.min(usePaneWidth() - insets.left - insets.right, MAX_CONTENT_WIDTH);
  return (screenWidth - 2 * COMPARISON_MARGIN - COLUMN_GAP) / 2 - 2 * CELL_PADDING;
}

interface ComparisonRowProps {
  isDifferent?: boolean;
  renderCell: (side: Side) => ReactNode;
}

/** Two cells side by side. A difference has a tint and a ≠ sign between the cells. */
export function ComparisonRow({ isDifferent = false, renderCell }: ComparisonRowProps): ReactElement {
  const styles = useStyles();
  const translate = useTranslate();
  return (
    <View style={styles.row}>
      {SIDES.map((side) => (
        <View
          key={side}
          testID={isDifferent ? `difference-${side}` : undefined}
          style={[styles.cell, isDifferent && styles.differentCell]}
        >
          {renderCell(side)}
        </View>
      ))}
      {isDifferent && (
        <View
          accessible
          role="img"
          aria-label={translate('recovery.conflict.difference')}
          style={styles.marker}
        >
          <Icon icon={EqualNot} size={12} color="onAccent" />
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: { flexDirection: 'row', gap: COLUMN_GAP },
  cell: { flex: 1, paddingHorizontal: CELL_PADDING },
  differentCell: {
    marginVertical: SPACING.xs,
    paddingVertical: 6,
    borderRadius: RADIUS.badge,
    backgroundColor: colors.accentMuted,
  },
  marker: {
    position: 'absolute',
    top: '50%',
    left: '50%',
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    margin: -MARKER_SIZE / 2,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    backgroundColor: colors.accent,
  },
}));
