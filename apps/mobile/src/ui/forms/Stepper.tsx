import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { IconButton } from '../IconButton.tsx';
import { Text } from '../Text.tsx';
import { createThemedStyles } from '../theme.ts';
import { COMPACT_FONT_SCALE_LIMIT, RADIUS } from '../tokens.ts';

interface StepperProps {
  value: number;
  onChange: (value: number) => void;
  min?: number;
  max?: number;
  step?: number;
  decrementLabel: string;
  incrementLabel: string;
  /** Replaces the number between the buttons. */
  children?: ReactNode;
}

export function Stepper({
  value,
  onChange,
  min = -Infinity,
  max = Infinity,
  step = 1,
  decrementLabel,
  incrementLabel,
  children,
}: StepperProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.stepper}>
      <IconButton
        icon={Minus}
        label={decrementLabel}
        isDisabled={value <= min}
        onPress={() => onChange(Math.max(min, value - step))}
      />
      {children ?? (
        <Text
          preset="bodyStrong"
          aria-live="polite"
          maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
          style={styles.value}
        >
          {value}
        </Text>
      )}
      <IconButton
        icon={Plus}
        label={incrementLabel}
        isDisabled={value >= max}
        onPress={() => onChange(Math.min(max, value + step))}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  stepper: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    borderRadius: RADIUS.pill,
    backgroundColor: colors.surfaceMuted,
  },
  value: { minWidth: 32, textAlign: 'center' },
}));
