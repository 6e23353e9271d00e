import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { Action } from '../action.ts';
import { IconButton } from '../IconButton.tsx';
import { FONT_FAMILIES, SPACING } from '../tokens.ts';
import { TextField, type TextFieldProps } from './TextField.tsx';

/** A larger code would not fit a phone that is 320 points wide. */
const CODE_FONT_SCALE_LIMIT = 1.15;

/** A large field for a sign-in or invite code, with a paste button. */
export function CodeField({
  pasteAction,
  ...fieldProps
}: TextFieldProps & { pasteAction: Action }): ReactElement {
  return (
    <TextField
      placeholder="•••• ••••"
      autoCapitalize="characters"
      autoCorrect={false}
      enterKeyHint="go"
      maxFontSizeMultiplier={CODE_FONT_SCALE_LIMIT}
      trailing={
        <IconButton {...pasteAction} icon={ClipboardPaste} color="accent" style={styles.pasteButton} />
      }
      style={styles.input}
      {...fieldProps}
    />
  );
}

const styles = StyleSheet.create({
  input: { minHeight: 64, fontFamily: FONT_FAMILIES.monospace, fontSize: 26, letterSpacing: 3 },
  pasteButton: { marginRight: SPACING.sm },
});
