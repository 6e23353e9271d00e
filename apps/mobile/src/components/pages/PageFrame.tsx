import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import type { Size } from '../../services/images/image-size.ts';
import { createThemedStyles } from '../../ui/theme.ts';
import { SPACING } from '../../ui/tokens.ts';

/** Centers a page in `bounds`, and outlines it. */
export function PageFrame({ bounds, children }: { bounds: Size; children: ReactNode }): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.bounds, bounds]}>
      <View style={styles.outline}>{children}</View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  bounds: { alignItems: 'center', justifyContent: 'center' },
  outline: { overflow: 'hidden', borderWidth: 1, borderColor: colors.border, borderRadius: SPACING.xs },
}));
