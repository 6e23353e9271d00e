import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from '../Text.tsx';
import { createThemedStyles } from '../theme.ts';
import { COMPACT_FONT_SCALE_LIMIT, RADIUS, SPACING } from '../tokens.ts';
import { RadioGroup, type SingleChoiceProps } from './RadioGroup.tsx';

interface GridOption<Value> {
  value: Value;
  label: string;
  /** One or two lines. */
  caption?: string;
}

/** A single choice among short labels, such as keys or frets, in rows of four. */
export function OptionGrid<Value>({
  options,
  ...choiceProps
}: SingleChoiceProps<Value, GridOption<Value>>): ReactElement {
  const styles = useStyles();

  function renderOption({ label, caption }: GridOption<Value>, isChecked: boolean): ReactElement {
    return (
      <View style={[styles.cell, isChecked && styles.checkedCell]}>
        <Text
          preset="chord"
          color={isChecked ? 'onAccent' : 'text'}
          maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
          style={styles.label}
        >
          {label}
        </Text>
        {caption ? (
          <Text
            preset="caption"
            color={isChecked ? 'onAccent' : 'textMuted'}
            numberOfLines={caption.split('\n').length}
            adjustsFontSizeToFit
            maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
            style={styles.caption}
          >
            {caption}
          </Text>
        ) : null}
      </View>
    );
  }

  return (
    <RadioGroup
      {...choiceProps}
      options={options.map((option) => ({
        ...option,
        accessibilityLabel: option.caption
          ? `${option.label}, ${option.caption.toLowerCase().replace('\n', ', ')}`
          : undefined,
      }))}
      style={styles.grid}
      optionStyle={styles.target}
      renderOption={renderOption}
    />
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -SPACING.xs },
  // Slightly under a quarter, so that rounding to pixels never wraps the fourth cell.
  target: { width: '24.9%', padding: SPACING.xs },
  cell: {
    minHeight: 56,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.field,
    backgroundColor: colors.surfaceMuted,
  },
  checkedCell: { backgroundColor: colors.accent },
  label: { fontSize: 18 },
  caption: { paddingHorizontal: 2, fontSize: 11, lineHeight: 13, textAlign: 'center' },
}));
