import type { ReactElement, ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { createThemedStyles } from '../theme.ts';
import { RADIUS, SPACING } from '../tokens.ts';

interface CardProps {
  variant?: 'surface' | 'accent';
  /** The card's screen is open beside the list. */
  isSelected?: boolean;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function Card({ variant = 'surface', isSelected, style, children }: CardProps): ReactElement {
  const styles = useStyles();
  return <View style={[styles[variant], isSelected && styles.selected, style]}>{children}</View>;
}

/** A card of `ListRow`s or `SwitchRow`s. It clips the divider of the last row. */
export function RowGroup({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  return (
    <Card style={styles.group}>
      <View style={styles.rows}>{children}</View>
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  surface: {
    padding: SPACING.lg,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: RADIUS.card,
    backgroundColor: colors.surface,
  },
  accent: {
    padding: SPACING.xl,
    borderWidth: 1,
    borderColor: colors.accentCardBorder,
    borderRadius: RADIUS.card,
    backgroundColor: colors.accentCard,
  },
  selected: { outlineWidth: 2, outlineOffset: -2, outlineStyle: 'solid', outlineColor: colors.accent },
  group: { paddingVertical: 0, overflow: 'hidden' },
  rows: { marginBottom: -1 },
}));
