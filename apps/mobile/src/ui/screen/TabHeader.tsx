import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '../Text.tsx';
import { SCREEN_MARGIN, SPACING } from '../tokens.ts';

/** The header of a tab screen. `actions` are `IconButton`s, muted or filled. */
export function TabHeader({ title, actions }: { title: string; actions?: ReactNode }): ReactElement {
  return (
    <View style={styles.header}>
      <Text role="heading" preset="largeTitle" numberOfLines={1} adjustsFontSizeToFit style={styles.title}>
        {title}
      </Text>
      {actions}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: 72,
    paddingHorizontal: SCREEN_MARGIN,
  },
  title: { flex: 1 },
});
