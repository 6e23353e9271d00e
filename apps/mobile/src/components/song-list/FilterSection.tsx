import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { FilterOption } from '../../data/song-list/filter-option-queries.ts';
import { Text } from '../../ui/Text.tsx';
import { SPACING } from '../../ui/tokens.ts';

export interface FilterChoiceProps {
  options: readonly FilterOption[];
  value: string | undefined;
  onChange: (value: string) => void;
}

export function FilterSection({ title, children }: { title: string; children: ReactNode }): ReactElement {
  return (
    <View style={styles.section}>
      <Text role="heading" preset="overline" color="textMuted">
        {title}
      </Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ section: { gap: SPACING.xs } });
