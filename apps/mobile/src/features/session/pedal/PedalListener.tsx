import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';

import { useLocalValue } from '../../../data/use-local-value.ts';
import { useServices } from '../../../services/services-context.tsx';
import { PEDAL_KEYS, type PedalAction } from './pedal-keys.ts';
import { RepeatFilter, type FilteredPress } from './repeat-filter.ts';

export interface PedalPress extends FilteredPress {
  /** Undefined for a key that is not assigned. */
  action: PedalAction | undefined;
}

/** Reports each press of a pedal, without the repeats of a held key. */
export function PedalListener({ onPress }: { onPress: (press: PedalPress) => void }): ReactElement | null {
  const { appState, hardwareKeys } = useServices();
  const isFocused = useIsFocused();
  const [pedalKeys] = useLocalValue(PEDAL_KEYS);
  const [repeatFilter] = useState(() => new RepeatFilter());
  const [foregroundCount, setForegroundCount] = useState(0);

  // The listener can lose the keyboard focus in the background. A new `key` mounts it again.
  useEffect(
    () =>
      appState.subscribe((isForeground) => {
        if (isForeground) setForegroundCount((count) => count + 1);
      }),
    [appState],
  );

  const handlePress = useEffectEvent((press: FilteredPress) =>
    onPress({ ...press, action: pedalKeys[press.key] }),
  );
  useEffect(() => repeatFilter.presses.subscribe((press) => handlePress(press)), [repeatFilter]);

  // A text field of a screen above this one takes the keyboard focus, which only a remounted listener regains.
  if (!isFocused) return null;
  return (
    <hardwareKeys.KeyListener
      key={foregroundCount}
      onKeyPress={(keyPress) => repeatFilter.handleKeyPress(keyPress)}
    />
  );
}
