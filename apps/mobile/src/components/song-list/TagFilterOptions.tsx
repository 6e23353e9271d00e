import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTranslate } from '../../i18n/use-translate.ts';
import { Chip } from '../../ui/Chip.tsx';
import { SPACING } from '../../ui/tokens.ts';
import { FilterSection, type FilterChoiceProps } from './FilterSection.tsx';

export function TagFilterOptions({ options, value, onChange }: FilterChoiceProps): ReactElement | null {
  const translate = useTranslate();
  if (options.length === 0) return null;
  return (
    <FilterSection title={translate('library.tags')}>
      <View style={styles.chips}>
        {options.map(({ value: tag, songCount: count }) => (
          <Chip
            key={tag}
            label={tag}
            value={String(count)}
            isSelected={tag === value}
            accessibilityLabel={`${tag}, ${translate('common.songCount', { count })}`}
            onPress={() => onChange(tag)}
          />
        ))}
      </View>
    </FilterSection>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm },
});
