import { eq, getTableColumns, sql } from 'drizzle-orm';

import type { Executor } from '../database/database.ts';
import { artists, setlists, songConflicts, songNotes, songs, users } from '../database/schema.ts';

const OWNED_TABLES = [artists, songs, songNotes, songConflicts, setlists];

/** Stands for a row's header and index entries, and bounds the number of tombstones. */
const ROW_OVERHEAD_BYTES = 1_000;

/** Returns the size of all rows of `ownerId`, deleted ones included. It reads no text, only stored lengths. */
export async function measureStoredBytes(executor: Executor, ownerId: string): Promise<number> {
  const tableSizes = OWNED_TABLES.map((table) => {
    const columnSizes = Object.values(getTableColumns(table)).map(
      (column) => sql`coalesce(pg_column_size(${column}), 0)`,
    );
    const rowSize = sql`${sql.join(columnSizes, sql` + `)} + ${ROW_OVERHEAD_BYTES}`;
    return sql`(select coalesce(sum(${rowSize}), 0) from ${table} where ${eq(table.ownerId, ownerId)})`;
  });
  const [row] = await executor
    .select({ byteCount: sql.join(tableSizes, sql` + `).mapWith(Number) })
    .from(users)
    .where(eq(users.id, ownerId));
  return row?.byteCount ?? 0;
}
