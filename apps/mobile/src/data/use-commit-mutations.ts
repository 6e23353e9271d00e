import type { MutationInput } from '@setlist/protocol';

import { useAccount } from './account/account-context.ts';
import { useDatabaseAction } from './use-database-action.ts';

/**
 * Returns an action that saves mutations on the phone, all or none, for the sync loop to send.
 * It resolves with false after a failed write, so that a form can stay open.
 */
export function useCommitMutations(): (...inputs: MutationInput[]) => Promise<boolean> {
  const { sync } = useAccount();
  return useDatabaseAction(async (...inputs: MutationInput[]) => {
    await sync.commitMutations(inputs);
    return true;
  }, false);
}
