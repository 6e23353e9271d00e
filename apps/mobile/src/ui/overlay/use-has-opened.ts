import { useEffect, useReducer } from 'react';

/**
 * Returns true from the first render in which `isOpen` is true. A screen mounts its bottom sheets only from then on,
 * because a closed one still runs its hooks and formats its labels. They stay mounted, so that they can slide out.
 */
export function useHasOpened(isOpen: boolean): boolean {
  const [hasOpened, markOpened] = useReducer(() => true, false);
  useEffect(() => {
    if (isOpen) markOpened();
  }, [isOpen]);
  return isOpen || hasOpened;
}
