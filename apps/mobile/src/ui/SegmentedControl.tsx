import type { ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { Text } from './Text.tsx';
import { createThemedStyles } from './theme.ts';
import { COMPACT_FONT_SCALE_LIMIT, MIN_TOUCH_SIZE, RADIUS, SPACING } from './tokens.ts';
import { Touchable } from './Touchable.tsx';

const SEGMENT_INSET = 3;

interface SegmentedControlProps<Value> {
  /** Names the group for screen readers. */
  label: string;
  options: readonly { value: Value; label: string; accessibilityLabel?: string; isDisabled?: boolean }[];
  value: Value;
  onChange: (value: Value) => void;
  style?: StyleProp<ViewStyle>;
}

export function SegmentedControl<Value>({
  label,
  options,
  value,
  onChange,
  style,
}: SegmentedControlProps<Value>): ReactElement {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={[styles.track, style]}>
      {options.map((option) => {
        const isChecked = option.value === value;
        return (
          <Touchable
            key={String(option.value)}
            role="radio"
            aria-label={option.accessibilityLabel ?? option.label}
            aria-checked={isChecked}
            disabled={option.isDisabled}
            onPress={() => onChange(option.value)}
            style={styles.target}
          >
            <View style={[styles.segment, isChecked && styles.checkedSegment]}>
              <Text
                preset="secondaryStrong"
                color={isChecked ? 'text' : 'textMuted'}
                maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
                style={styles.label}
              >
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    borderRadius: RADIUS.field,
    backgroundColor: colors.surfaceMuted,
  },
  target: { flexGrow: 1, minWidth: 56, minHeight: MIN_TOUCH_SIZE, padding: SEGMENT_INSET },
  segment: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: SPACING.xs,
    borderRadius: RADIUS.field - SEGMENT_INSET,
  },
  checkedSegment: { backgroundColor: colors.surfaceRaised, boxShadow: '0 1px 3px rgba(0, 0, 0, 0.12)' },
  label: { textAlign: 'center' },
}));
