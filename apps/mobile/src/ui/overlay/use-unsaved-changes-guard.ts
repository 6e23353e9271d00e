import { usePreventRemove } from 'expo-router';
import { useState } from 'react';

import { useConfirmDiscard } from './use-confirm.ts';

/**
 * Asks before any navigation removes the screen while `hasUnsavedChanges` is true, and calls `onDiscard` if
 * the user agrees. Call the returned function after a successful save, before navigating.
 */
export function useUnsavedChangesGuard(hasUnsavedChanges: boolean, onDiscard?: () => void): () => void {
  const confirmDiscard = useConfirmDiscard();
  const [isNavigationAllowed, setIsNavigationAllowed] = useState(false);

  const disablePrevention = usePreventRemove(
    hasUnsavedChanges && !isNavigationAllowed,
    async ({ repeat }) => {
      if (!(await confirmDiscard())) return;
      setIsNavigationAllowed(true);
      onDiscard?.();
      repeat();
    },
  );

  return function allowNavigation(): void {
    setIsNavigationAllowed(true);
    disablePrevention();
  };
}
