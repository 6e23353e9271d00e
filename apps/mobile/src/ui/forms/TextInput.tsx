import { KEYBOARD_STATUS, useBottomSheetInternal } from '@gorhom/bottom-sheet';
import type { ComponentRef, ReactElement, Ref } from 'react';
import {
  Platform,
  TextInput as NativeTextInput,
  type TextInputProps as NativeTextInputProps,
} from 'react-native';
import { KeyboardController } from 'react-native-keyboard-controller';

import { createThemedStyles, useTheme } from '../theme.ts';
import { FONT_SCALE_LIMIT, TEXT_PRESETS } from '../tokens.ts';

export interface TextInputProps extends NativeTextInputProps {
  ref?: Ref<ComponentRef<typeof NativeTextInput>>;
}

/**
 * A themed input with no frame. In a bottom sheet it registers as the keyboard's target while it has focus,
 * which @gorhom/bottom-sheet requires of a custom input in order to move above the keyboard.
 */
export function TextInput({ style, onFocus, onBlur, ...inputProps }: TextInputProps): ReactElement {
  const styles = useStyles();
  const { colors, colorScheme } = useTheme();
  const sheetKeyboardState = useBottomSheetInternal(true)?.animatedKeyboardState;
  return (
    <NativeTextInput
      maxFontSizeMultiplier={FONT_SCALE_LIMIT}
      keyboardAppearance={colorScheme}
      placeholderTextColor={colors.textMuted}
      cursorColor={colors.accent}
      selectionHandleColor={colors.accent}
      selectionColor={Platform.select({ android: `${colors.accent}55`, default: colors.accent })}
      style={[styles.input, style]}
      onFocus={(event) => {
        const { target } = event.nativeEvent;
        // Android sends no event for a keyboard that was already open when the sheet mounted.
        const openKeyboardState = KeyboardController.isVisible() && {
          status: KEYBOARD_STATUS.SHOWN,
          height: KeyboardController.state().height,
        };
        sheetKeyboardState?.set((state) => ({ ...state, ...openKeyboardState, target }));
        onFocus?.(event);
      }}
      onBlur={(event) => {
        const { target } = event.nativeEvent;
        sheetKeyboardState?.set((state) =>
          state.target === target ? { ...state, target: undefined } : state,
        );
        onBlur?.(event);
      }}
      {...inputProps}
    />
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  input: {
    padding: 0,
    color: colors.text,
    fontFamily: TEXT_PRESETS.body.fontFamily,
    fontSize: TEXT_PRESETS.body.fontSize,
    // The frame around the input shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
}));
