import { useKeyEventListener, type KeyEvent } from 'expo-key-event';
import type { ComponentType } from 'react';
import { Platform } from 'react-native';

export interface KeyPress {
  /** A `KeyboardEvent.code` such as "PageDown", or the platform's number for a key that has no name. */
  key: string;
  /** True when the system repeats a held key. */
  isRepeat: boolean;
}

export interface KeyListenerProps {
  onKeyPress: (keyPress: KeyPress) => void;
}

/** Hardware keyboards, which include Bluetooth pedals. */
export interface HardwareKeys {
  /**
   * Takes the keyboard focus when it mounts, and reports keys for as long as it has it. Mount one at a time, and
   * mount it again after a text field had the focus.
   */
  KeyListener: ComponentType<KeyListenerProps>;
}

// A component, because expo-key-event exports only hooks.
function KeyListener({ onKeyPress }: KeyListenerProps): null {
  // `repeat` is reported only with `captureModifiers`.
  const listener = useKeyEventListener(handleKeyEvent, { captureModifiers: true, preventReload: true });

  function handleKeyEvent({ key, repeat: isRepeat = false }: KeyEvent): void {
    onKeyPress({ key, isRepeat });
    // The Android view does not consume an arrow key, so the system may move the focus. A restart takes it back.
    if (Platform.OS === 'android' && key.startsWith('Arrow')) {
      listener.stopListening();
      listener.startListening();
    }
  }

  return null;
}

export const hardwareKeys: HardwareKeys = { KeyListener };
