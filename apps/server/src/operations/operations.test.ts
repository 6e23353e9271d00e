import { readFile } from 'node:fs/promises';

import { OPENAPI_FILE_URL } from '../../dev/openapi-file.ts';
import { createSong } from '../../test/builders.ts';
import { createTemporaryDatabase } from '../../test/temporary-database.ts';
import { setUpTestServer } from '../../test/set-up-test-server.ts';
import { TestServer } from '../../test/test-server.ts';
import { DAY_MS } from '../clock.ts';
import { closeDatabase, openDatabase } from '../database/database.ts';
import { migrateDatabase } from '../database/migrate.ts';
import { deleteExcessResults, MUTATION_RESULT_RETENTION_MS } from './cleanup-queries.ts';
import { HEALTH_PATH } from './health-routes.ts';

const testServer = setUpTestServer();

describe('the cleanup', () => {
  test('deletes expired sign-in codes and keeps valid ones', async () => {
    const now = testServer.clock.getTime();
    await testServer.queryRows(
      `insert into sign_in_codes values ('expired', '', 0, $1), ('valid', '', 0, $2)`,
      [now - 1, now + 1],
    );

    await testServer.runCleanup();

    expect(await testServer.queryRows('select email_hash from sign_in_codes')).toEqual([
      { email_hash: 'valid' },
    ]);
  });

  test('deletes expired rate limit counters and keeps current ones', async () => {
    await testServer.queryRows(
      `insert into rate_limit_counters values ('expired', -1, 0), ('current', -1, $1)`,
      [Date.now() + DAY_MS],
    );

    await testServer.runCleanup();

    expect(await testServer.queryRows('select key from rate_limit_counters where points = -1')).toEqual([
      { key: 'current' },
    ]);
  });

  test('deletes the oldest results of a user who has too many', async () => {
    const [client, otherClient] = [await testServer.signIn(), await testServer.signIn()];
    const songIds = [];
    for (const sender of [otherClient, client, client, client]) {
      testServer.clock.advanceTime(1);
      songIds.push(await createSong(sender));
    }

    await deleteExcessResults(testServer.database, 2, testServer.clock.getTime() - 1);

    const rows = await testServer.queryRows(
      'select document_ids from mutation_results where user_id = any($1) order by received_at',
      [[client.userId, otherClient.userId]],
    );
    expect(rows).toEqual(songIds.toSpliced(1, 1).map((id) => ({ document_ids: [`song:${id}`] })));
  });

  test.each([
    ['auth_tokens', 179 * DAY_MS, 1],
    ['auth_tokens', 181 * DAY_MS, 0],
    ['mutation_results', MUTATION_RESULT_RETENTION_MS, 1],
    ['mutation_results', MUTATION_RESULT_RETENTION_MS + 1, 0],
  ])('of %s after %i ms leaves %i rows', async (tableName, ageMs, expectedRowCount) => {
    const client = await testServer.signIn();
    await createSong(client);
    testServer.clock.advanceTime(ageMs);

    await testServer.runCleanup();

    expect(
      await testServer.queryRows(`select from ${tableName} where user_id = $1`, [client.userId]),
    ).toHaveLength(expectedRowCount);
  });
});

test('instances that start together all migrate an empty database', async () => {
  const { databaseUrl, drop } = await createTemporaryDatabase();
  const databases = [1, 2, 3].map(() => openDatabase(databaseUrl));

  const outcomes = await Promise.allSettled(databases.map(migrateDatabase));

  await Promise.all(databases.map(closeDatabase));
  await drop();
  expect(outcomes.map(({ status }) => status)).toEqual(['fulfilled', 'fulfilled', 'fulfilled']);
});

test('the health route fails while the database is unavailable', async () => {
  const { databaseUrl, drop } = await createTemporaryDatabase();
  const instance = new TestServer();
  await instance.start(databaseUrl);
  await drop();

  const response = await instance.server.inject(HEALTH_PATH);

  await instance.close();
  expect([response.statusCode, response.json().code]).toEqual([500, 'serverError']);
});

test('docs/openapi.json is the output of `npm run openapi`', async () => {
  const description = JSON.parse(await readFile(OPENAPI_FILE_URL, 'utf8'));

  expect(description).toEqual(testServer.server.swagger());
});
