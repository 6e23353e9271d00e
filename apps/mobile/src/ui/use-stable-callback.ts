import { useLayoutEffect, useRef } from 'react';

/**
 * Returns an event handler that keeps its identity and calls the latest `callback`. It is for a list, whose rows
 * would all render again for a handler that depends on the list's data. It must not be called during render.
 */
export function useStableCallback<Arguments extends unknown[]>(
  callback: (...callbackArguments: Arguments) => void,
): (...callbackArguments: Arguments) => void {
  const callbackRef = useRef(callback);
  useLayoutEffect(() => {
    callbackRef.current = callback;
  });
  return (...callbackArguments) => callbackRef.current(...callbackArguments);
}
