import { KEY_MODES, parseKey, type KeyMode } from '@setlist/chords';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useTranslate } from '../../i18n/use-translate.ts';
import { Text } from '../../ui/Text.tsx';
import { createThemedStyles } from '../../ui/theme.ts';
import { COMPACT_FONT_SCALE_LIMIT, RADIUS, SPACING } from '../../ui/tokens.ts';
import { Touchable } from '../../ui/Touchable.tsx';
import type { FilterOptionsProps } from './FilterSheet.tsx';
import type { FilterOption } from './filter-option-queries.ts';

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
  const styles = useStyles();
  const translate = useTranslate();

  function renderOption({ value: key, songCount: count }: FilterOption): ReactElement {
    const isChecked = key === value;
    const countLabel = translate('common.songCount', { count });
    return (
      <View key={key} style={styles.cell}>
        <Touchable
          role="radio"
          aria-label={`${key}, ${countLabel}`}
          aria-checked={isChecked}
          onPress={() => onChange(key)}
          style={[styles.option, isChecked && styles.checkedOption]}
        >
          <Text
            preset="chord"
            color={isChecked ? 'onAccent' : 'text'}
            maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
          >
            {key}
          </Text>
          <Text
            preset="caption"
            color={isChecked ? 'onAccent' : 'textMuted'}
            maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
            style={styles.count}
          >
            {countLabel}
          </Text>
        </Touchable>
      </View>
    );
  }

  return (
    <View style={styles.sections}>
      {KEY_MODES.map((mode) => {
        const modeOptions = listOptionsByPitch(options, mode);
        if (modeOptions.length === 0) return null;
        return (
          <View key={mode} style={styles.section}>
            <Text role="heading" preset="overline" color="textMuted">
              {translate(`library.filter.key.${mode}`)}
            </Text>
            <View style={styles.grid}>{modeOptions.map(renderOption)}</View>
          </View>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  sections: { gap: SPACING.xl, paddingTop: SPACING.sm },
  section: { gap: SPACING.sm },
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -SPACING.xs },
  // Slightly under a quarter, so that rounding to pixels never wraps the fourth cell.
  cell: { width: '24.9%', padding: SPACING.xs },
  option: {
    flexGrow: 1,
    minHeight: 56,
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.field,
    backgroundColor: colors.surfaceMuted,
  },
  checkedOption: { backgroundColor: colors.accent },
  count: { fontSize: 11, textAlign: 'center' },
}));
