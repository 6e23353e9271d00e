import { setImmediate } from 'node:timers/promises';
import { getTableColumns, is, sql, Table, getTableName } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import { OTHER_USER_ID, USER_ID } from '../../test/builders.ts';
import { createNodeSqlite } from '../../test/node-sqlite.ts';
import { openDatabase, type Executor } from './database.ts';
import * as localTables from './local-tables.ts';
import * as syncTables from './sync-tables.ts';

const { localValues } = localTables;
const tables = Object.values({ ...localTables, ...syncTables }).filter((value) => is(value, Table));
const insertValue = (executor: Executor, key = 'key', json = '1') =>
  executor.insert(localValues).values({ key, json });
const readKeys = async (executor: Executor) =>
  (await executor.select().from(localValues)).map((row) => row.key);

test.each(tables.map((table) => [getTableName(table), table] as const))(
  'the migrations create the columns of %s',
  async (name, table) => {
    const database = await openDatabase(createNodeSqlite(), USER_ID);

    const rows = await database.read((executor) =>
      executor.values(sql`select name from pragma_table_info(${name})`),
    );

    expect(rows.flat()).toEqual(Object.keys(getTableColumns(table)).map(toSnakeCase));
  },
);

test('replaceContent leaves no free page that could hold the previous content', async () => {
  const database = await openDatabase(createNodeSqlite(), USER_ID);
  await database.write((executor) => insertValue(executor, 'lyrics', 'la '.repeat(100_000)));

  await database.replaceContent(async (executor) => void (await insertValue(executor, 'setting')));

  expect(await database.read(readKeys)).toEqual(['setting']);
  expect(await database.read((executor) => executor.get(sql`pragma freelist_count`))).toEqual([0]);
});

test('a failed write rolls back without affecting a concurrent write', async () => {
  const database = await openDatabase(createNodeSqlite(), USER_ID);

  await Promise.allSettled([
    database.write(async (executor) => {
      await insertValue(executor, 'failed');
      throw new Error('injected failure');
    }),
    database.write((executor) => insertValue(executor, 'concurrent')),
  ]);

  expect(await database.read(readKeys)).toEqual(['concurrent']);
});

test('a read does not wait for an earlier read', async () => {
  const database = await openDatabase(createNodeSqlite(), USER_ID);
  void database.read(() => new Promise(() => undefined));

  expect(await database.read(readKeys)).toEqual([]);
});

test('a write does not change the rows under an earlier read', async () => {
  const database = await openDatabase(createNodeSqlite(), USER_ID);

  const [keys] = await Promise.all([
    database.read(async (executor) => {
      await setImmediate();
      return readKeys(executor);
    }),
    database.write(insertValue),
  ]);

  expect(keys).toEqual([]);
});

test('a read waits for an earlier write that is queued behind another read', async () => {
  const database = await openDatabase(createNodeSqlite(), USER_ID);
  void database.read(() => setImmediate());
  void database.write(insertValue);

  expect(await database.read(readKeys)).toEqual(['key']);
});

test('a full disk is reported as the cause of a failed write', async () => {
  const database = await openDatabase(createNodeSqlite(), USER_ID);
  await database.read((executor) => executor.run(sql`pragma max_page_count = 1`));

  const write = database.write((executor) => insertValue(executor, 'key', '1'.repeat(100_000)));

  await expect(write).rejects.toMatchObject({ cause: { message: 'database or disk is full' } });
});

test('a commit reports the tables that it wrote', async () => {
  const database = await openDatabase(createNodeSqlite(), USER_ID);
  const listener = jest.fn();
  database.subscribe(listener);

  await database.write(insertValue);

  expect(listener.mock.calls).toEqual([[new Set(['local_values'])]]);
});

test('data survives a restart', async () => {
  const sqlite = createNodeSqlite();
  await (await openDatabase(sqlite, USER_ID)).write(insertValue);

  const database = await openDatabase(sqlite, USER_ID);

  expect(await database.read(readKeys)).toEqual(['key']);
});

test('each user has a separate file', async () => {
  const sqlite = createNodeSqlite();
  await (await openDatabase(sqlite, USER_ID)).write(insertValue);

  const database = await openDatabase(sqlite, OTHER_USER_ID);

  expect(await database.read(readKeys)).toEqual([]);
});

test('a file from a newer release is refused', async () => {
  const sqlite = createNodeSqlite();
  const database = await openDatabase(sqlite, USER_ID);
  await database.write((executor) => executor.run(sql`pragma user_version = 999`));

  await expect(openDatabase(sqlite, USER_ID)).rejects.toThrow('schema version 999');
});

test('a connection keeps its temporary data in memory', async () => {
  const database = await openDatabase(createNodeSqlite(), USER_ID);
  const memoryTempStore = 2;

  const row = await database.read((executor) => executor.get(sql`pragma temp_store`));

  expect(row).toEqual([memoryTempStore]);
});
