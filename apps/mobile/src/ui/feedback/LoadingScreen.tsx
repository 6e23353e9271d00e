import type { Href } from 'expo-router';
import { useEffect, useState, type ReactElement } from 'react';

import { Screen } from '../screen/Screen.tsx';
import { StackHeader } from '../screen/StackHeader.tsx';
import { LoadingState } from './LoadingState.tsx';

/** A screen normally loads within its transition, when a spinner would only flash and delay the content. */
const SPINNER_DELAY_MS = 500;

export function LoadingScreen({ fallbackHref }: { fallbackHref: Href }): ReactElement | null {
  const [isVisible, setIsVisible] = useState(false);

  useEffect(() => {
    const timeoutId = setTimeout(() => setIsVisible(true), SPINNER_DELAY_MS);
    return () => clearTimeout(timeoutId);
  }, []);

  if (!isVisible) return null;
  return (
    <Screen header={<StackHeader fallbackHref={fallbackHref} />}>
      <LoadingState />
    </Screen>
  );
}
