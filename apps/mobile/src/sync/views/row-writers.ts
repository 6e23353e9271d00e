import type { ContentByKind, DocumentKind } from '@setlist/protocol';
import type { SQLiteColumn, SQLiteTable } from 'drizzle-orm/sqlite-core';
import type { Executor } from '../../database/database.ts';
import { prepareDelete, prepareInsert, prepareUpsert } from '../../database/prepared-statements.ts';

export type View<Kind extends DocumentKind> = ContentByKind[Kind] & { updatedAt: number };

export interface WriteScope {
  executor: Executor;
  userId: string;
  /** The keys of the documents being written. One that has no view no longer exists. */
  keys: string[];
}

/** Replaces the rows of the documents in `scope` by `rows`. */
export type RowWriter<Row> = (scope: WriteScope, rows: Row[]) => Promise<void>;

/** For a table with any number of rows per document. */
export function createRowWriter<Table extends SQLiteTable>(
  table: Table,
  keyColumn: SQLiteColumn,
): RowWriter<Table['$inferInsert']> {
  const deleteRows = prepareDelete(table, keyColumn);
  const insertRows = prepareInsert(table);
  return async ({ executor, keys }, rows) => {
    await deleteRows(executor, keys);
    await insertRows(executor, rows);
  };
}

/** For a table with at most one row per document. It usually needs one statement instead of two. */
export function createUniqueRowWriter<Table extends SQLiteTable>(
  table: Table,
  keyColumn: SQLiteColumn,
): RowWriter<Table['$inferInsert']> {
  const deleteRows = prepareDelete(table, keyColumn);
  const upsertRows = prepareUpsert(table, keyColumn);
  return async ({ executor, keys }, rows) => {
    const rowKeys = new Set(rows.map((row: Record<string, unknown>) => row[keyColumn.name]));
    const removedKeys = keys.filter((key) => !rowKeys.has(key));
    await deleteRows(executor, removedKeys);
    await upsertRows(executor, rows);
  };
}
