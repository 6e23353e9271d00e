import type { QueryKey, UseQueryResult } from '@tanstack/react-query';

import type { DatabaseQuery } from '../database-query.ts';
import { useDatabaseQuery } from '../use-database-query.ts';
import type { SetlistDetail } from './setlist-items.ts';
import { listSetlistSummaries, readSetlist, SETLIST_TABLES, type SetlistSummary } from './setlist-queries.ts';

export function getSetlistQueryKey(setlistId: string): QueryKey {
  return ['setlist', setlistId];
}

export function buildSetlistQuery(setlistId: string): DatabaseQuery<SetlistDetail | null> {
  return {
    key: getSetlistQueryKey(setlistId),
    tables: SETLIST_TABLES,
    read: (executor) => readSetlist(executor, setlistId),
  };
}

export function useSetlist(setlistId: string): UseQueryResult<SetlistDetail | null> {
  return useDatabaseQuery(buildSetlistQuery(setlistId));
}

export function useSetlistSummaries(): UseQueryResult<SetlistSummary[]> {
  return useDatabaseQuery({ key: ['setlistSummaries'], tables: SETLIST_TABLES, read: listSetlistSummaries });
}
