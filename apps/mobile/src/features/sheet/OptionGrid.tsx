import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from '../../ui/Text.tsx';
import { createThemedStyles } from '../../ui/theme.ts';
import { COMPACT_FONT_SCALE_LIMIT, RADIUS, SPACING } from '../../ui/tokens.ts';
import { Touchable } from '../../ui/Touchable.tsx';

interface OptionGridProps<Value> {
  /** Names the group for screen readers. */
  label: string;
  options: readonly { value: Value; label: string; caption?: string }[];
  value: Value | undefined;
  onChange: (value: Value) => void;
}

/** A single choice among short labels, such as keys or frets, in rows of four. */
export function OptionGrid<Value>({ label, options, value, onChange }: OptionGridProps<Value>): ReactElement {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.grid}>
      {options.map((option) => {
        const isChecked = option.value === value;
        return (
          <Touchable
            key={String(option.value)}
            role="radio"
            aria-label={option.caption ? `${option.label}, ${option.caption.toLowerCase()}` : option.label}
            aria-checked={isChecked}
            onPress={() => onChange(option.value)}
            style={styles.target}
          >
            <View style={[styles.cell, isChecked && styles.checkedCell]}>
              <Text
                preset="chord"
                color={isChecked ? 'onAccent' : 'text'}
                maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
                style={styles.label}
              >
                {option.label}
              </Text>
              {option.caption ? (
                <Text
                  preset="caption"
                  color={isChecked ? 'onAccent' : 'textMuted'}
                  numberOfLines={1}
                  adjustsFontSizeToFit
                  maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
                >
                  {option.caption}
                </Text>
              ) : null}
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -SPACING.xs },
  // Slightly under a quarter, so that rounding to pixels never wraps the fourth cell.
  target: { flexBasis: '24%', flexGrow: 1, padding: SPACING.xs },
  cell: {
    minHeight: 56,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.field,
    backgroundColor: colors.surfaceMuted,
  },
  checkedCell: { backgroundColor: colors.accent },
  label: { fontSize: 18 },
}));
