import { useIsFocused } from 'expo-router';
import { useEffect, useRef, useState, type ReactElement } from 'react';

import { useLocalValue } from '../../../data/use-local-value.ts';
import type { KeyPress } from '../../../services/hardware-keys.ts';
import { useServices } from '../../../services/services-context.tsx';
import { PEDAL_KEYS, type PedalAction } from './pedal-keys.ts';

/** Some pedals repeat a held switch as separate presses. Presses of one key closer than this may be such repeats. */
export const MAX_REPEAT_INTERVAL_MS = 300;

export interface PedalPress {
  key: string;
  /** Undefined for a key that is not assigned. */
  action: PedalAction | undefined;
  isPossibleRepeat: boolean;
}

/** Reports each press of a pedal, without the repeats that the system generates for a held key. */
export function PedalListener({ onPress }: { onPress: (press: PedalPress) => void }): ReactElement | null {
  const { appState, hardwareKeys } = useServices();
  const isFocused = useIsFocused();
  const [pedalKeys] = useLocalValue(PEDAL_KEYS);
  const lastPressRef = useRef<{ key: string; time: number }>(undefined);
  const [foregroundCount, setForegroundCount] = useState(0);

  // The listener can lose the keyboard focus in the background. A new `key` mounts it again.
  useEffect(
    () =>
      appState.subscribe((isForeground) => {
        if (isForeground) setForegroundCount((count) => count + 1);
      }),
    [appState],
  );

  function handleKeyPress({ key, isRepeat }: KeyPress): void {
    const time = performance.now();
    const lastPress = lastPressRef.current;
    lastPressRef.current = { key, time };
    if (isRepeat) return;
    const isPossibleRepeat = lastPress?.key === key && time - lastPress.time < MAX_REPEAT_INTERVAL_MS;
    onPress({ key, action: pedalKeys[key], isPossibleRepeat });
  }

  // A text field of a screen above this one takes the keyboard focus, which only a remounted listener regains.
  if (!isFocused) return null;
  return <hardwareKeys.KeyListener key={foregroundCount} onKeyPress={handleKeyPress} />;
}
