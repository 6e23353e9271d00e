import type { ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { Text } from '../Text.tsx';
import { createThemedStyles } from '../theme.ts';
import { COMPACT_FONT_SCALE_LIMIT, MIN_TOUCH_SIZE, RADIUS, SPACING } from '../tokens.ts';
import { RadioGroup, type SingleChoiceProps } from './RadioGroup.tsx';

const SEGMENT_INSET = 3;

interface SegmentedControlProps<Value> extends SingleChoiceProps<Value> {
  style?: StyleProp<ViewStyle>;
}

export function SegmentedControl<Value>({
  style,
  ...choiceProps
}: SegmentedControlProps<Value>): ReactElement {
  const styles = useStyles();
  return (
    <RadioGroup
      {...choiceProps}
      style={[styles.track, style]}
      optionStyle={styles.target}
      renderOption={({ label }, isChecked) => (
        <View style={[styles.segment, isChecked && styles.checkedSegment]}>
          <Text
            preset="secondaryStrong"
            color={isChecked ? 'text' : 'textMuted'}
            maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
            style={styles.label}
          >
            {label}
          </Text>
        </View>
      )}
    />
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
