import type { MutationInput } from '@setlist/protocol';
import { useCallback } from 'react';
import { useAccount } from './account/account-context.ts';
import { useReportWriteFailure } from './use-report-write-failure.ts';

/**
 * Returns a function that saves mutations on the phone, all or none, for the sync loop to send.
 * After a failed write it tells the user and resolves with false, so that a form can stay open.
 */
export function useCommitMutations(): (...inputs: MutationInput[]) => Promise<boolean> {
  const { sync } = useAccount();
  const reportWriteFailure = useReportWriteFailure();
  return useCallback(
    async (...inputs) => {
      try {
        await sync.commitMutations(inputs);
        return true;
      } catch (error) {
        reportWriteFailure(error);
        return false;
      }
    },
    [reportWriteFailure, sync],
  );
}
