import type { LucideIcon } from 'lucide-react-native';
import { useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from '../Icon.tsx';
import { createThemedStyles } from '../theme.ts';
import { RADIUS, SPACING } from '../tokens.ts';
import { TextInput, type TextInputProps } from './TextInput.tsx';

const ICON_SIZE = 20;
const INPUT_PADDING = 14;

export interface FramedInputProps extends TextInputProps {
  icon?: LucideIcon;
  /** A control at the end of the frame, such as an `IconButton`. */
  trailing?: ReactNode;
  isInvalid?: boolean;
}

/** The frame, icon and focus border that `TextField` and `SearchField` share. `style` applies to the input. */
export function FramedInput({
  icon,
  trailing,
  isInvalid = false,
  style,
  onFocus,
  onBlur,
  ...inputProps
}: FramedInputProps): ReactElement {
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View style={[styles.frame, isFocused && styles.focusedFrame, isInvalid && styles.invalidFrame]}>
      {icon && (
        <View style={styles.icon}>
          <Icon icon={icon} size={ICON_SIZE} color="textMuted" />
        </View>
      )}
      <TextInput
        style={[
          styles.input,
          icon && styles.inputAfterIcon,
          inputProps.multiline && styles.multilineInput,
          style,
        ]}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        {...inputProps}
      />
      {trailing}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: 1,
    borderColor: colors.surfaceMuted,
    borderRadius: RADIUS.field,
    backgroundColor: colors.surfaceMuted,
  },
  focusedFrame: { borderColor: colors.accent, backgroundColor: colors.surface },
  invalidFrame: { borderColor: colors.danger },
  icon: { position: 'absolute', left: SPACING.md, pointerEvents: 'none' },
  input: { flex: 1, minWidth: 0, minHeight: 50, paddingLeft: INPUT_PADDING, paddingRight: INPUT_PADDING },
  inputAfterIcon: { paddingLeft: INPUT_PADDING + ICON_SIZE + SPACING.sm },
  multilineInput: { minHeight: 112, paddingVertical: INPUT_PADDING, textAlignVertical: 'top' },
}));
