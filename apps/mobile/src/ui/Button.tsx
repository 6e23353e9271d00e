import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { Icon } from './Icon.tsx';
import { Text } from './Text.tsx';
import { useTheme } from './theme.ts';
import {
  COMPACT_FONT_SCALE_LIMIT,
  FONT_SCALE_LIMIT,
  MIN_TOUCH_SIZE,
  RADIUS,
  SPACING,
  type ColorName,
} from './tokens.ts';
import { Touchable } from './Touchable.tsx';

type ButtonVariant = 'filled' | 'muted' | 'danger' | 'text';

const VARIANT_COLORS: Record<ButtonVariant, { fill?: ColorName; content: ColorName }> = {
  filled: { fill: 'accent', content: 'onAccent' },
  muted: { fill: 'surfaceMuted', content: 'text' },
  danger: { fill: 'dangerMuted', content: 'danger' },
  text: { content: 'accent' },
};

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  /** A compact button shares its line with other text, so it limits the system text scale. */
  size?: 'regular' | 'compact';
  icon?: LucideIcon;
  isLoading?: boolean;
  isDisabled?: boolean;
  /** Replaces `label` for screen readers. */
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'filled',
  size = 'regular',
  icon,
  isLoading = false,
  isDisabled = false,
  accessibilityLabel = label,
  style,
}: ButtonProps): ReactElement {
  const { colors } = useTheme();
  const { fill, content } = VARIANT_COLORS[variant];
  const isSmallLink = variant === 'text' && size === 'compact';
  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      style={[styles.button, fill && [styles[size], { backgroundColor: colors[fill] }], style]}
    >
      {isLoading && <ActivityIndicator aria-hidden color={colors[content]} />}
      {!isLoading && icon && <Icon icon={icon} size={20} color={content} />}
      <Text
        preset={isSmallLink ? 'secondaryStrong' : 'bodyStrong'}
        color={content}
        maxFontSizeMultiplier={size === 'compact' ? COMPACT_FONT_SCALE_LIMIT : FONT_SCALE_LIMIT}
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    borderRadius: RADIUS.button,
  },
  regular: { minHeight: 52, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.xs },
  compact: { paddingHorizontal: SPACING.lg },
  label: { flexShrink: 1, textAlign: 'center' },
});
