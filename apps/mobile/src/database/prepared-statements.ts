import { getTableColumns, sql, type SQL } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import type { SQLiteColumn, SQLiteTable } from 'drizzle-orm/sqlite-core';
import type { Executor } from './database.ts';

// Without a JIT compiler, drizzle takes longer to build a statement than SQLite takes to run it. These
// statements bind their list as one JSON parameter, so their SQL is constant and is built only once.

export type ListStatement<Item> = (executor: Executor, items: readonly Item[]) => Promise<void>;

type StatementBuilder<Result> = (executor: Executor) => {
  prepare(): { execute(placeholderValues: { list: string }): PromiseLike<Result> };
};

/** The bound list as a table: `key` is an item's index and `value` is the item. */
const LIST_TABLE = sql`json_each(${sql.placeholder('list')})`;

/** Matches the rows whose `column` is in the list that a prepared statement is called with. */
export function isInList(column: SQLiteColumn): SQL {
  return sql`${column} in (select value from ${LIST_TABLE})`;
}

/** Returns a function that runs a statement on a list, also on an empty one. */
export function prepareStatement<Result>(
  buildStatement: StatementBuilder<Result>,
): (executor: Executor, items: readonly unknown[]) => PromiseLike<Result> {
  const statements = new WeakMap<Executor, ReturnType<ReturnType<typeof buildStatement>['prepare']>>();
  return (executor, items) => {
    const statement = statements.get(executor) ?? buildStatement(executor).prepare();
    statements.set(executor, statement);
    return statement.execute({ list: JSON.stringify(items) });
  };
}

/**
 * Returns a function that runs a select on a list of keys. An empty list runs no statement.
 *
 * @example
 * const selectSongs = prepareSelect((executor) => executor.select().from(songs).where(isInList(songs.id)));
 * const rows = await selectSongs(executor, songIds);
 */
export function prepareSelect<Row>(
  buildSelect: StatementBuilder<Row[]>,
): (executor: Executor, keys: readonly string[]) => Promise<Row[]> {
  const runSelect = prepareStatement(buildSelect);
  return async (executor, keys) => (keys.length === 0 ? [] : runSelect(executor, keys));
}

/** Like `prepareSelect`, for a statement that returns no rows. */
export function prepareWrite<Item = string>(buildWrite: StatementBuilder<unknown>): ListStatement<Item> {
  const runWrite = prepareStatement(buildWrite);
  return async (executor, items) => {
    if (items.length > 0) await runWrite(executor, items);
  };
}

export function prepareDelete(table: SQLiteTable, keyColumn: SQLiteColumn): ListStatement<string> {
  return prepareWrite((executor) => executor.delete(table).where(isInList(keyColumn)));
}

/** `->>` yields what drizzle stores: JSON text for an object or an array, and 1 or 0 for a boolean. */
function selectListRows(table: SQLiteTable): SQL {
  const values = Object.keys(getTableColumns(table)).map((name) => `value ->> '${name}'`);
  return sql`select ${sql.raw(values.join(', '))} from ${LIST_TABLE} order by key`;
}

export function prepareInsert<Table extends SQLiteTable>(table: Table): ListStatement<Table['$inferInsert']> {
  return prepareWrite((executor) => executor.insert(table).select(selectListRows(table)));
}

/** Like `prepareInsert`, but updates a row whose `keyColumn`, which must be unique, is already stored. */
export function prepareUpsert<Table extends SQLiteTable>(
  table: Table,
  keyColumn: SQLiteColumn,
): ListStatement<Table['$inferInsert']> {
  return prepareWrite((executor) => {
    const assignments = Object.entries(getTableColumns(table))
      .filter(([, column]) => column !== keyColumn && !column.primary)
      .map(([name]) => [name, sql`excluded.${sql.identifier(toSnakeCase(name))}`]);
    return executor
      .insert<SQLiteTable>(table)
      .select(selectListRows(table))
      .onConflictDoUpdate({ target: keyColumn, set: Object.fromEntries(assignments) });
  });
}
