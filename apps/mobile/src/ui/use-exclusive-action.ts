import { useRef, useState } from 'react';

/**
 * Returns a function that calls `action` unless an earlier call is pending, and whether one is. An ignored call
 * resolves with undefined. State alone is no guard: a busy JavaScript thread receives both taps of a double tap
 * before the button renders as disabled.
 */
export function useExclusiveAction<Arguments extends unknown[], Result>(
  action: (...actionArguments: Arguments) => Promise<Result>,
): [runAction: (...actionArguments: Arguments) => Promise<Result | undefined>, isPending: boolean] {
  const isPendingRef = useRef(false);
  const [isPending, setIsPending] = useState(false);

  function updatePending(isNowPending: boolean): void {
    isPendingRef.current = isNowPending;
    setIsPending(isNowPending);
  }

  async function runAction(...actionArguments: Arguments): Promise<Result | undefined> {
    if (isPendingRef.current) return undefined;
    updatePending(true);
    return action(...actionArguments).finally(() => updatePending(false));
  }

  return [runAction, isPending];
}
