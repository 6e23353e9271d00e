import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';

import pg from 'pg';

import { outbox } from '../../apps/mobile/src/database/sync-tables.ts';
import { createHttpBackend } from '../../apps/mobile/src/services/backend/backend-http.ts';
import { disabledMonitoring } from '../../apps/mobile/src/services/monitoring/monitoring.ts';
import { SyncLoop } from '../../apps/mobile/src/sync/sync-loop.ts';
import { openSyncedDatabase } from '../../apps/mobile/src/sync/upgrade-stored-data.ts';
import { nodeHashing } from '../../apps/mobile/test/node-hashing.ts';
import { RELEASED_CREDENTIAL, setUpReleasedPhone } from '../../apps/mobile/test/released-phone.ts';
import { ApiClient } from '../../apps/server/dev/api-client.ts';
import { closeDatabase, openDatabase } from '../../apps/server/src/database/database.ts';
import { migrateDatabase } from '../../apps/server/src/database/migrate.ts';
import responses from '../../apps/server/test/fixtures/released-responses.json' with { type: 'json' };
import { createTemporaryDatabase } from '../../apps/server/test/temporary-database.ts';
import { TestServer } from '../../apps/server/test/test-server.ts';

// apps/mobile/test/fixtures/README.md describes the data.
const DUMP_URL = new URL('../../apps/server/test/fixtures/released-server.sql', import.meta.url);
/** The server generates these when it applies a mutation. */
const GENERATED_FIELD_NAMES = [
  'version',
  'updatedAt',
  'createdAt',
  'deletedAt',
  'joinedAt',
  'addedAt',
  'inviteCode',
];

const phone = setUpReleasedPhone();

/** Returns a new database that holds the first release's dump. */
async function restoreDump() {
  const { databaseUrl, drop } = await createTemporaryDatabase();
  const client = new pg.Client(databaseUrl);
  await client.connect();
  await client.query(await readFile(DUMP_URL, 'utf8'));
  await client.end();
  return { databaseUrl, drop };
}

describe("the first release's PostgreSQL dump", () => {
  async function readTables({ $client: pool }: ReturnType<typeof openDatabase>, tableNames: string[]) {
    const entries = tableNames.map(async (name) => [name, (await pool.query(`table ${name}`)).rows]);
    return Object.fromEntries(await Promise.all(entries)) as Record<string, object[]>;
  }

  test('keeps every row and column through the migrations', async () => {
    const { databaseUrl, drop } = await restoreDump();
    const database = openDatabase(databaseUrl);
    try {
      const { rows } = await database.$client.query(
        `select tablename from pg_tables where schemaname = 'public'`,
      );
      const tableNames = rows.map(({ tablename }) => tablename);
      const releasedTables = await readTables(database, tableNames);

      await migrateDatabase(database);

      const tables = await readTables(database, tableNames);
      for (const name of tableNames) {
        expect(tables[name]).toHaveLength(releasedTables[name]!.length);
        for (const row of releasedTables[name]!)
          expect(tables[name]).toContainEqual(expect.objectContaining(row));
      }
    } finally {
      await closeDatabase(database);
      await drop();
    }
  });
});

describe("today's server on that dump", () => {
  let testServer: TestServer;
  let dropDatabase: () => Promise<void>;

  beforeEach(async () => {
    const { databaseUrl, drop } = await restoreDump();
    dropDatabase = drop;
    testServer = new TestServer();
    await testServer.start(databaseUrl);
  });
  afterEach(async () => {
    await testServer.close();
    await dropDatabase();
  });

  async function fetchDocuments(credential: typeof RELEASED_CREDENTIAL) {
    const client = new ApiClient(testServer, credential);
    const { documents } = await client.queryDocuments(Object.keys(await client.fetchManifest()));
    return indexDocuments(documents);
  }

  function indexDocuments(documents: { documentId: string }[]) {
    return Object.fromEntries(documents.map((document) => [document.documentId, document]));
  }

  /** Replaces each generated value with its type, which still tells a deleted document from a live one. */
  function maskGeneratedFields(value: object) {
    return JSON.parse(JSON.stringify(value), (name, field) =>
      GENERATED_FIELD_NAMES.includes(name) && field !== null ? typeof field : field,
    );
  }

  async function syncReleasedPhone() {
    const database = await openSyncedDatabase(phone.sqlite, RELEASED_CREDENTIAL.userId);
    const context = {
      ...RELEASED_CREDENTIAL,
      backend: createHttpBackend(testServer.url),
      database,
      hashing: nodeHashing,
      ids: { createId: randomUUID },
      getTime: testServer.clock.getTime,
    };
    const rejections: unknown[] = [];
    const loop = new SyncLoop(context, disabledMonitoring);
    loop.rejections.subscribe((outcomes) => rejections.push(...outcomes));
    await loop.syncAll();
    loop.stop();
    const unsentCount = await database.read((executor) => executor.$count(outbox));
    return { failure: loop.status.failure, rejections, unsentCount };
  }

  test.each(responses.users)(
    'accepts the released token of $credential.email, and serves every field that the release served',
    async ({ credential, documents: releasedDocuments }) => {
      const documents = await fetchDocuments(credential);

      expect(Object.keys(documents)).toHaveLength(releasedDocuments.length);
      expect(documents).toMatchObject(indexDocuments(releasedDocuments));
    },
  );

  test('gives a released user the same id at a new sign-in', async () => {
    expect((await testServer.signIn(RELEASED_CREDENTIAL.email)).userId).toBe(RELEASED_CREDENTIAL.userId);
  });

  test("accepts the released phone's whole outbox", async () => {
    expect(await syncReleasedPhone()).toEqual({ failure: null, rejections: [], unsentCount: 0 });
  });

  test('gives that outbox the effects that the released server gave it', async () => {
    await syncReleasedPhone();

    const documents = await fetchDocuments(RELEASED_CREDENTIAL);

    expect(Object.keys(documents)).toHaveLength(responses.documentsAfterSync.length);
    expect(maskGeneratedFields(documents)).toMatchObject(
      maskGeneratedFields(indexDocuments(responses.documentsAfterSync)),
    );
  });
});
