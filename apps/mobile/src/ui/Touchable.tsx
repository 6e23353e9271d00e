import { useState, type ReactElement } from 'react';
import {
  Platform,
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { useTheme } from './theme.ts';

/** plugins/with-pedal-support.cjs turns Android's own highlight of the keyboard focus off. */
const DRAWS_FOCUS_OUTLINE = Platform.OS === 'android';

interface TouchableProps extends Omit<PressableProps, 'style'> {
  /** The state of a toggle button. ARIA allows `aria-selected` only on other roles, such as a tab. */
  isSelected?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: a button that dims while it is pressed or disabled. */
export function Touchable({ style, disabled, isSelected, ...pressableProps }: TouchableProps): ReactElement {
  const { colors } = useTheme();
  const [hasFocusOutline, setHasFocusOutline] = useState(false);
  const isUnavailable = disabled && !pressableProps['aria-busy'];
  return (
    <Pressable
      role="button"
      accessibilityState={{ selected: isSelected }}
      aria-pressed={isSelected}
      disabled={disabled}
      onFocus={() => setHasFocusOutline(DRAWS_FOCUS_OUTLINE)}
      onBlur={() => setHasFocusOutline(false)}
      style={({ pressed }) => [
        style,
        pressed && styles.pressed,
        isUnavailable && styles.disabled,
        hasFocusOutline && { outlineWidth: 2, outlineColor: colors.accent },
      ]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.4 },
});
