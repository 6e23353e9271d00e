import { useRef } from 'react';
import { Platform } from 'react-native';

import { undoPeriodShortcut } from './period-shortcut.ts';

/** The key that Android reports for the shortcut. iOS reports a space. */
const ANDROID_SHORTCUT_KEY = '. ';

interface BodyTyping {
  handleKey: (key: string) => void;
  handleChange: (text: string) => void;
}

/** Returns the input's handlers, which store the typed text without the keyboard's two-space shortcut in chord lines. */
export function useBodyTyping(getBody: () => string, setBody: (body: string) => void): BodyTyping {
  const isShortcutExpectedRef = useRef(false);
  const previousBodyRef = useRef('');

  return {
    handleKey(key) {
      if (Platform.OS === 'ios') {
        isShortcutExpectedRef.current = key.includes(' ');
        return;
      }
      // Android reports the key after its change if the keyboard batches its edits, and before it otherwise.
      isShortcutExpectedRef.current = key === ANDROID_SHORTCUT_KEY;
      if (isShortcutExpectedRef.current) setBody(undoPeriodShortcut(previousBodyRef.current, getBody()));
    },
    handleChange(text) {
      previousBodyRef.current = getBody();
      setBody(isShortcutExpectedRef.current ? undoPeriodShortcut(getBody(), text) : text);
    },
  };
}
