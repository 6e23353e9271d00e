import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '../../ui/Text.tsx';
import { createThemedStyles } from '../../ui/theme.ts';
import { SPACING } from '../../ui/tokens.ts';

interface ControlRowProps {
  title: string;
  children: ReactNode;
}

/** A row of a `RowGroup` with a full-width control under its title. */
export function ControlRow({ title, children }: ControlRowProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      <Text preset="bodyStrong">{title}</Text>
      {children}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: {
    gap: 10,
    paddingTop: 14,
    paddingBottom: SPACING.lg,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
}));
