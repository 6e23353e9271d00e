import { keepPreviousData, useQuery, type UseQueryOptions, type UseQueryResult } from '@tanstack/react-query';
import { getTableName } from 'drizzle-orm';
import { useAccount } from './account/account-context.ts';
import type { Account } from './account/account.ts';
import type { DatabaseQuery } from './database-query.ts';

function buildQueryOptions<Data>(
  { database, userId }: Account,
  query: DatabaseQuery<Data>,
): UseQueryOptions<Data> {
  return {
    queryKey: query.key,
    queryFn: () => database.read((executor) => query.read(executor, userId)),
    meta: { tableNames: query.tables.map(getTableName) },
    placeholderData: query.keepsPreviousData ? keepPreviousData : undefined,
    enabled: !query.isPaused,
    ...(query.isDiscardedWhenUnused && { gcTime: 0 }),
  };
}

/** Returns the result of `query`, and renders again whenever it changes. */
export function useDatabaseQuery<Data>(query: DatabaseQuery<Data>): UseQueryResult<Data> {
  return useQuery(buildQueryOptions(useAccount(), query));
}
