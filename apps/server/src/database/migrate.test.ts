import { randomUUID } from 'node:crypto';
import { copyFile, mkdir, mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { migrate } from 'drizzle-orm/node-postgres/migrator';

import { createTemporaryDatabase, type TemporaryDatabase } from '../../test/temporary-database.ts';
import { createEmail, TestServer } from '../../test/test-server.ts';
import { measureStoredBytes } from '../sync/quotas/storage-queries.ts';
import { closeDatabase, openDatabase, type Database } from './database.ts';
import { MIGRATIONS_DIRECTORY } from './migrate.ts';

const BODY = 'G D Em C\n'.repeat(1_000);
const [email, userId, songId] = [createEmail(), randomUUID(), randomUUID()];
const testServer = new TestServer();
let temporaryDatabase: TemporaryDatabase;

async function applyFirstMigration(database: Database) {
  const directory = await mkdtemp(join(tmpdir(), 'migrations-'));
  const journal = JSON.parse(await readFile(join(MIGRATIONS_DIRECTORY, 'meta/_journal.json'), 'utf8'));
  await mkdir(join(directory, 'meta'));
  await writeFile(
    join(directory, 'meta/_journal.json'),
    JSON.stringify({ entries: journal.entries.slice(0, 1) }),
  );
  await copyFile(join(MIGRATIONS_DIRECTORY, '0000_initial.sql'), join(directory, '0000_initial.sql'));
  await migrate(database, { migrationsFolder: directory });
  await rm(directory, { recursive: true });
}

beforeAll(async () => {
  temporaryDatabase = await createTemporaryDatabase();
  const database = openDatabase(temporaryDatabase.databaseUrl);
  await applyFirstMigration(database);
  await database.$client.query(`
    insert into users (id, email, display_name, locale, theme, prefer_flats, created_at, version, updated_at)
    values ('${userId}', '${email}', 'Ana', 'en', 'system', false, 0, 'v', 0);
    insert into songs (id, owner_id, title, tags, source, is_erased, body, written_capo_fret, replaced_sheet_hashes,
      created_at, version, updated_at)
    values ('${songId}', '${userId}', 'Rain Road', '[]', 'manual', false, '${BODY}', 0, '[]', 0, 'v', 0)`);
  await closeDatabase(database);
  await testServer.start(temporaryDatabase.databaseUrl);
});

afterAll(async () => {
  await testServer.close();
  await temporaryDatabase.drop();
});

test('a song that the first release stored is readable after the migrations', async () => {
  const client = await testServer.signIn(email);

  expect(await client.fetchContent('song', songId)).toMatchObject({ title: 'Rain Road', body: BODY });
});

test('a song that the first release stored counts towards the quota', async () => {
  expect(await measureStoredBytes(testServer.database, userId)).toBeGreaterThan(BODY.length);
});
