import type { ComponentType, ReactElement } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { Icon, type GlyphProps } from './Icon.tsx';
import { useTheme } from './theme.ts';
import { MIN_TOUCH_SIZE, RADIUS, type ColorName } from './tokens.ts';
import { Touchable } from './Touchable.tsx';

type IconButtonVariant = 'plain' | 'muted' | 'filled';

const VARIANT_COLORS: Record<IconButtonVariant, { fill?: ColorName; content: ColorName }> = {
  plain: { content: 'text' },
  muted: { fill: 'surfaceMuted', content: 'text' },
  filled: { fill: 'accent', content: 'onAccent' },
};
const SELECTED_COLORS = { fill: 'accentMuted', content: 'accent' } as const;

interface IconButtonProps {
  icon: ComponentType<GlyphProps>;
  /** Read by screen readers. */
  label: string;
  onPress: () => void;
  variant?: IconButtonVariant;
  color?: ColorName;
  isSelected?: boolean;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'plain',
  color,
  isSelected,
  isDisabled,
  style,
}: IconButtonProps): ReactElement {
  const { colors } = useTheme();
  const { fill, content } = isSelected ? SELECTED_COLORS : VARIANT_COLORS[variant];
  return (
    <Touchable
      aria-label={label}
      isSelected={isSelected}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.button, fill && { backgroundColor: colors[fill] }, style]}
    >
      <Icon icon={icon} color={color ?? content} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
  },
});
