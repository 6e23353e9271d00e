import { eq, sql } from 'drizzle-orm';

import type { Executor } from '../../database/database.ts';
import { tableSummaries } from '../../database/table-summaries.ts';

/** Approximates a row's header and index entries, and bounds the number of tombstones. */
const ROW_OVERHEAD_BYTES = 1_000;

/** Returns the size of all rows of `ownerId` in the tracked tables, deleted ones included. */
export async function measureStoredBytes(executor: Executor, ownerId: string): Promise<number> {
  const { byteCount, rowCount } = tableSummaries;
  const [row] = await executor
    .select({ totalBytes: sql`sum(${byteCount} + ${rowCount} * ${ROW_OVERHEAD_BYTES})`.mapWith(Number) })
    .from(tableSummaries)
    .where(eq(tableSummaries.ownerId, ownerId));
  return row?.totalBytes ?? 0;
}
