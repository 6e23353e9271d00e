import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Action } from '../action.ts';
import { Button } from '../Button.tsx';
import { Text } from '../Text.tsx';
import { SPACING } from '../tokens.ts';

interface SectionHeaderProps {
  title: string;
  /** Shown at the end of the line, such as the duration of a set. */
  detail?: string;
  action?: Action;
}

export function SectionHeader({ title, detail, action }: SectionHeaderProps): ReactElement {
  return (
    <View style={styles.header}>
      <Text role="heading" preset="overline" color="textMuted" numberOfLines={2} style={styles.title}>
        {title}
      </Text>
      {detail ? (
        <Text preset="overline" color="textMuted">
          {detail}
        </Text>
      ) : null}
      {action && <Button variant="text" size="compact" {...action} style={styles.action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingTop: SPACING.xl,
    paddingBottom: SPACING.sm,
  },
  title: { flex: 1 },
  // The touch target overlaps the padding, so a header is as tall with an action as without.
  action: { marginVertical: -14 },
});
