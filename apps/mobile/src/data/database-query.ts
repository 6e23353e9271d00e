import type { QueryKey } from '@tanstack/react-query';
import type { Table } from 'drizzle-orm';

import type { Executor } from '../database/database.ts';

export interface DatabaseQuery<Data> {
  /** Identifies the query and all of its arguments. */
  key: QueryKey;
  /** Every table that `read` uses. A commit to one of them runs it again. */
  tables: readonly Table[];
  /** Must not resolve with undefined: use null for a missing row. */
  read: (executor: Executor, userId: string) => PromiseLike<Data>;
  /** Shows the result of the previous `key` while the new one loads, as a search does. */
  keepsPreviousData?: boolean;
  /** While true the query does not run. It runs afterwards if a commit changed one of `tables`. */
  isPaused?: boolean;
  /** Caches no result for a later mount. Required when `tables` omits a table that `read` uses. */
  isDiscardedWhenUnused?: boolean;
}

export const FIRST_PAGE_SIZE = 30;

/** A read of the first `limit` rows of a long list. */
export interface PagedQuery<Row> extends Pick<
  DatabaseQuery<Row[]>,
  'key' | 'tables' | 'isDiscardedWhenUnused'
> {
  read: (executor: Executor, userId: string, limit: number) => Promise<Row[]>;
}
