import { API_PATHS } from '@setlist/protocol';

import { setUpTestServer } from '../test/set-up-test-server.ts';
import { deriveDemoId } from './demo/mutations.ts';
import { seedDemoData } from './demo/seed.ts';
import { DEMO_EMAIL } from './demo/users.ts';
import { startDevServer } from './dev-server.ts';

const testServer = setUpTestServer();

describe('the demo data', () => {
  beforeAll(async () => {
    testServer.clock.advanceTime(new Date(2030, 0, 31, 23, 30).getTime() - testServer.clock.getTime());
    await seedDemoData(testServer, testServer.database);
  });

  test('gives the demo user 22 songs, and one band as owner and one as member', async () => {
    const client = await testServer.signIn(DEMO_EMAIL);

    const { documents } = await client.queryDocuments(Object.keys(await client.fetchManifest()));

    const ownSongs = documents.filter(
      ({ kind, content }) => kind === 'song' && content.ownerId === client.userId,
    );
    const members = documents.flatMap(({ kind, content }) => (kind === 'band' ? content.members : []));
    expect(ownSongs).toHaveLength(22);
    expect(
      members
        .filter(({ userId }) => userId === client.userId)
        .map(({ role }) => role)
        .sort(),
    ).toEqual(['member', 'owner']);
  });

  test('has a deleted song', async () => {
    const client = await testServer.signIn(DEMO_EMAIL);

    const song = await client.fetchContent('song', deriveDemoId('song', 'Sunday Porch Idea'));

    expect(song).toMatchObject({ deletedAt: expect.any(Number) });
  });

  test('has votes', async () => {
    const client = await testServer.signIn(DEMO_EMAIL);

    const entry = await client.fetchContent(
      'repertoireEntry',
      deriveDemoId('band', 'North'),
      deriveDemoId('song', 'Rain Road'),
    );

    expect(entry).toMatchObject({ score: 4, ownVote: 1 });
  });

  test('has a show on the next local day', async () => {
    const client = await testServer.signIn(DEMO_EMAIL);

    expect(await client.fetchContent('setlist', deriveDemoId('setlist', 'Harbor Festival'))).toMatchObject({
      date: '2030-02-01',
    });
  });

  test('is not changed by seeding again', async () => {
    const rows = await testServer.dumpRows();

    await seedDemoData(testServer, testServer.database);

    expect(await testServer.dumpRows()).toBe(rows);
  });
});

test('the dev server lets another origin read the ETag and a 401', async () => {
  const devServer = await startDevServer({ databaseUrl: testServer.databaseUrl });

  const response = await fetch(devServer.url + API_PATHS.manifest, {
    headers: { origin: 'http://localhost:8081' },
  });

  await devServer.close();
  expect(response.status).toBe(401);
  expect(response.headers.get('access-control-allow-origin')).toBe('*');
  expect(response.headers.get('access-control-expose-headers')).toContain('ETag');
});

test('the dev server says what to do when PostgreSQL refuses the connection', async () => {
  const databaseUrl = new URL(testServer.databaseUrl);
  databaseUrl.username = 'unknown_role';

  await expect(startDevServer({ databaseUrl: databaseUrl.href })).rejects.toThrow('set DATABASE_URL');
});
