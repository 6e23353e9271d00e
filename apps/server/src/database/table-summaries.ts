import { bigint, index, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';

/**
 * Summarizes the rows of each tracked table by scope and owner, so that a request reads one row in place of a
 * library. Only triggers write it. A migration tracks a table with `call track_table('<table>', '<scope column>')`.
 *
 * The key includes the scope because a write holds its scope's lock, so no two transactions update one summary.
 */
export const tableSummaries = pgTable(
  'table_summaries',
  {
    /** The id of a user or a band: the row's scope column, or its `owner_id` where that column is null. */
    scopeId: uuid().notNull(),
    tableName: text().notNull(),
    /** The row's `owner_id`, or `scopeId` in a table without one. */
    ownerId: uuid().notNull(),
    /** Random, and replaced by every statement that changes one of the rows. */
    version: uuid().notNull(),
    /** A summary is deleted with its last row. */
    rowCount: bigint({ mode: 'number' }).notNull(),
    /** The uncompressed size of the rows as `jsonb`. */
    byteCount: bigint({ mode: 'number' }).notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.scopeId, table.tableName, table.ownerId] }),
    index().on(table.ownerId),
  ],
);
