import { useSyncExternalStore } from 'react';
import { syncState } from '../../database/sync-tables.ts';
import type { SyncStatus } from '../../sync/sync-status.ts';
import { useAccount } from '../account/account-context.ts';
import { useDatabaseQuery } from '../use-database-query.ts';

export function useSyncStatus(): SyncStatus {
  const { loop } = useAccount().sync;
  return useSyncExternalStore(loop.statusChanges.subscribe, () => loop.status);
}

/** Until this is true, an empty list may only mean that its rows have not been downloaded. */
export function useHasCompletedFirstSync(): boolean {
  const { data } = useDatabaseQuery({
    key: ['hasCompletedFirstSync'],
    tables: [syncState],
    read: async (executor) => (await executor.select().from(syncState).get())?.hasCompletedFirstSync ?? false,
  });
  return data ?? false;
}
