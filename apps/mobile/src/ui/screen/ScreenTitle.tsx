import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '../Text.tsx';
import { SPACING } from '../tokens.ts';

/** A longer title is set smaller, so that more of it fits its three lines. */
const MAX_LARGE_TITLE_LENGTH = 40;

interface ScreenTitleProps {
  title: string;
  overline?: string;
  subtitle?: string;
}

/** The large title that starts the content under a `StackHeader`. */
export function ScreenTitle({ title, overline, subtitle }: ScreenTitleProps): ReactElement {
  return (
    <View style={styles.container}>
      {overline ? (
        <Text preset="overline" color="accent" numberOfLines={2}>
          {overline}
        </Text>
      ) : null}
      <Text
        role="heading"
        preset={title.length > MAX_LARGE_TITLE_LENGTH ? 'title' : 'largeTitle'}
        numberOfLines={3}
      >
        {title}
      </Text>
      {subtitle ? <Text color="textMuted">{subtitle}</Text> : null}
    </View>
  );
}

const styles = StyleSheet.create({ container: { gap: 2, paddingBottom: SPACING.sm } });
