import { z } from 'zod';
import { USER_ID } from '../../test/builders.ts';
import { createNodeSqlite } from '../../test/node-sqlite.ts';
import { openDatabase } from './database.ts';
import { loadLocalValueStore } from './local-value-store.ts';

const SETTINGS = { key: 'settings', schema: z.object({ fontSize: z.int() }), defaultValue: { fontSize: 18 } };

async function loadStore(sqlite = createNodeSqlite()) {
  return loadLocalValueStore(await openDatabase(sqlite, USER_ID));
}

test('a value that was never set is its default', async () => {
  expect((await loadStore()).getValue(SETTINGS)).toEqual({ fontSize: 18 });
});

test('a value changes before it is written', async () => {
  const store = await loadStore();

  void store.setValue(SETTINGS, { fontSize: 24 });

  expect(store.getValue(SETTINGS)).toEqual({ fontSize: 24 });
});

test('a value survives a restart', async () => {
  const sqlite = createNodeSqlite();
  await (await loadStore(sqlite)).setValue(SETTINGS, { fontSize: 24 });

  expect((await loadStore(sqlite)).getValue(SETTINGS)).toEqual({ fontSize: 24 });
});

test.each([
  ['a missing field', { fontSize: 24 }, { fontSize: 24, columnCount: 1 }],
  ['an invalid field', { fontSize: 24, columnCount: 'auto' }, { fontSize: 24, columnCount: 1 }],
  ['another type', 'large', { fontSize: 18, columnCount: 1 }],
])('a stored value with %s is completed from the default', async (_title, storedValue, expectedValue) => {
  const sqlite = createNodeSqlite();
  await (await loadStore(sqlite)).setValue({ ...SETTINGS, schema: z.unknown() }, storedValue);
  const laterSettings = {
    key: SETTINGS.key,
    schema: SETTINGS.schema.extend({ columnCount: z.int() }),
    defaultValue: { fontSize: 18, columnCount: 1 },
  };

  expect((await loadStore(sqlite)).getValue(laterSettings)).toEqual(expectedValue);
});
