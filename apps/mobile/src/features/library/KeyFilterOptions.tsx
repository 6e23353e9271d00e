import { KEY_MODES, parseKey, type KeyMode } from '@setlist/chords';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { FilterOption } from '../../data/song-list/filter-option-queries.ts';
import { useTranslate } from '../../i18n/use-translate.ts';
import { OptionGrid } from '../../ui/forms/OptionGrid.tsx';
import { Text } from '../../ui/Text.tsx';
import { SPACING } from '../../ui/tokens.ts';
import type { FilterOptionsProps } from './FilterBottomSheet.tsx';

function listOptionsByPitch(options: readonly FilterOption[], mode: KeyMode): FilterOption[] {
  return options
    .flatMap((option) => {
      const key = parseKey(option.value);
      return key?.mode === mode ? [{ ...option, tonic: key.tonic }] : [];
    })
    .sort((first, second) => first.tonic - second.tonic);
}

/** A grid of the major keys in the library, and one of the minor keys. */
export function KeyFilterOptions({ options, value, onChange }: FilterOptionsProps): ReactElement {
  const translate = useTranslate();
  return (
    <View style={styles.sections}>
      {KEY_MODES.map((mode) => {
        const modeOptions = listOptionsByPitch(options, mode).map(({ value: key, songCount: count }) => ({
          value: key,
          label: key,
          caption: translate('common.songCount', { count }),
        }));
        if (modeOptions.length === 0) return null;
        const label = translate(`library.filter.key.${mode}`);
        return (
          <View key={mode} style={styles.section}>
            <Text role="heading" preset="overline" color="textMuted">
              {label}
            </Text>
            <OptionGrid label={label} options={modeOptions} value={value} onChange={onChange} />
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  sections: { gap: SPACING.lg, paddingTop: SPACING.sm },
  section: { gap: SPACING.xs },
});
