import { useSyncExternalStore } from 'react';
import { syncState, unreadableDocuments } from '../../database/sync-tables.ts';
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

/** True while a newer server has sent documents that only a later version of the app can show. */
export function useHasUnreadableDocuments(): boolean {
  const { data } = useDatabaseQuery({
    key: ['hasUnreadableDocuments'],
    tables: [unreadableDocuments],
    read: async (executor) => (await executor.$count(unreadableDocuments)) > 0,
  });
  return data ?? false;
}
