import { createNodeSqlite } from './node-sqlite.ts';

async function openDatabaseWithOneRow() {
  const sqlite = createNodeSqlite();
  const connection = await sqlite.openConnection('test.db');
  await connection.executeRaw('CREATE TABLE numbers (value INTEGER)', []);
  await connection.executeRaw('INSERT INTO numbers VALUES (?)', [1]);
  return { sqlite, connection };
}

test('FTS5 and json_each are available', async () => {
  const connection = await createNodeSqlite().openConnection('test.db');
  await connection.executeRaw('CREATE VIRTUAL TABLE titles USING fts5(title)', []);
  await connection.executeRaw('INSERT INTO titles SELECT value FROM json_each(?)', ['["Canção", "Rain"]']);

  const rows = await connection.executeRaw('SELECT title FROM titles WHERE titles MATCH ?', ['canca*']);

  expect(rows).toStrictEqual([['Canção']]);
});

test('reopening a database keeps only committed rows', async () => {
  const { sqlite, connection } = await openDatabaseWithOneRow();
  await connection.executeRaw('BEGIN', []);
  await connection.executeRaw('INSERT INTO numbers VALUES (?)', [2]);

  const reopenedConnection = await sqlite.openConnection('test.db');

  expect(await reopenedConnection.executeRaw('SELECT value FROM numbers', [])).toStrictEqual([[1]]);
});

test('a deleted database reopens empty', async () => {
  const { sqlite, connection } = await openDatabaseWithOneRow();
  await connection.deleteFile();

  const reopenedConnection = await sqlite.openConnection('test.db');

  expect(await reopenedConnection.executeRaw('SELECT name FROM sqlite_schema', [])).toStrictEqual([]);
});
