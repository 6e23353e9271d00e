import type { Href } from 'expo-router';
import { useEffect, useState, type ReactElement } from 'react';

import { LoadingState } from '../../ui/feedback/LoadingState.tsx';
import { Screen } from '../../ui/screen/Screen.tsx';
import { StackHeader } from '../../ui/screen/StackHeader.tsx';

/** A session normally loads within its fade-in, when a spinner would only flash. */
const SPINNER_DELAY_MS = 500;

export function SessionLoadingScreen({ fallbackHref }: { fallbackHref: Href }): ReactElement | null {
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
