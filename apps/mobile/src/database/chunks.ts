import type { SQLiteInsertValue, SQLiteTable } from 'drizzle-orm/sqlite-core';
import type { Executor } from './database.ts';

// With the widest table's 22 columns, this stays under SQLite's limit of 32,766 parameters.
const ROWS_PER_INSERT = 500;

export function splitIntoChunks<Item>(items: readonly Item[], chunkSize: number): Item[][] {
  const chunkCount = Math.ceil(items.length / chunkSize);
  return Array.from({ length: chunkCount }, (_, index) =>
    items.slice(index * chunkSize, (index + 1) * chunkSize),
  );
}

/** Inserts any number of `rows`, none included. */
export async function insertRows<Table extends SQLiteTable>(
  executor: Executor,
  table: Table,
  rows: readonly SQLiteInsertValue<Table>[],
): Promise<void> {
  for (const chunk of splitIntoChunks(rows, ROWS_PER_INSERT)) await executor.insert(table).values(chunk);
}
