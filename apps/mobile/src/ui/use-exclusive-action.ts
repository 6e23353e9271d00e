import { useRef } from 'react';

/**
 * Returns a function that calls `action`, unless an earlier call is pending. A busy JavaScript thread receives both
 * taps of a double tap before the button renders as disabled.
 */
export function useExclusiveAction(action: () => Promise<unknown>): () => Promise<void> {
  const isPendingRef = useRef(false);
  return async () => {
    if (isPendingRef.current) return;
    isPendingRef.current = true;
    try {
      await action();
    } finally {
      isPendingRef.current = false;
    }
  };
}
