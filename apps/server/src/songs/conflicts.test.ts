import type { SongFields } from '@setlist/protocol';

import type { ApiClient } from '../../dev/api-client.ts';
import { buildUpdateSong, createSong, fetchConflictBodies } from '../../test/builders.ts';
import { setUpTestServer } from '../../test/set-up-test-server.ts';
import { HOUR_MS } from '../clock.ts';

const testServer = setUpTestServer();

/** Returns a song whose body another device has just changed to "Tablet". */
async function createEditedSong() {
  const client = await testServer.signIn();
  const songId = await createSong(client);
  await client.applyMutations(buildUpdateSong(songId, { body: 'Tablet' }));
  const buildEarlierEdit = (edited: Partial<SongFields>, base?: Partial<SongFields>) => ({
    ...buildUpdateSong(songId, edited, base),
    createdAt: testServer.clock.getTime() - HOUR_MS,
  });
  return { client, songId, buildEarlierEdit };
}

async function fetchOpenConflictBodies(client: ApiClient) {
  return (await fetchConflictBodies(client)).filter((body) => body !== '').sort();
}

test('of consecutive losing saves only the last is offered', async () => {
  const { client, buildEarlierEdit } = await createEditedSong();

  await client.applyMutations(
    buildEarlierEdit({ body: 'First' }),
    buildEarlierEdit({ body: 'Second' }, { body: 'First' }),
    buildEarlierEdit({ body: 'Third' }, { body: 'Second' }),
  );

  expect(await fetchOpenConflictBodies(client)).toEqual(['Third']);
});

test('a losing text that was replaced and typed again is offered', async () => {
  const { client, buildEarlierEdit } = await createEditedSong();

  await client.applyMutations(
    buildEarlierEdit({ body: 'First' }),
    buildEarlierEdit({ body: 'Second' }, { body: 'First' }),
    buildEarlierEdit({ body: 'First' }, { body: 'Second' }),
  );

  expect(await fetchOpenConflictBodies(client)).toEqual(['First']);
});

test("when a losing save is followed by a winning one, only the other device's text is offered", async () => {
  const { client, songId, buildEarlierEdit } = await createEditedSong();

  await client.applyMutations(
    buildEarlierEdit({ body: 'First' }),
    buildUpdateSong(songId, { body: 'Second' }, { body: 'First' }),
  );

  expect(await fetchOpenConflictBodies(client)).toEqual(['Tablet']);
});

test('the losing saves of two devices are both offered', async () => {
  const { client, buildEarlierEdit } = await createEditedSong();

  await client.applyMutations(
    buildEarlierEdit({ body: 'New phone' }),
    buildEarlierEdit({ body: 'Old phone' }),
  );

  expect(await fetchOpenConflictBodies(client)).toEqual(['New phone', 'Old phone']);
});

test('the result of a save names the conflict that it replaced', async () => {
  const { client, buildEarlierEdit } = await createEditedSong();
  const [firstResult] = await client.sendBatch([buildEarlierEdit({ body: 'First' })]);

  const [secondResult] = await client.sendBatch([buildEarlierEdit({ body: 'Second' }, { body: 'First' })]);

  expect(secondResult!.documentIds).toEqual(expect.arrayContaining(firstResult!.documentIds));
});

test('an offline edit of the sheet that another device has since kept applies to it', async () => {
  const { client, songId, buildEarlierEdit } = await createEditedSong();
  await client.applyMutations(
    buildEarlierEdit({ body: 'First' }),
    buildUpdateSong(songId, { body: 'First' }, { body: 'Tablet' }),
  );

  await client.applyMutations(buildEarlierEdit({ body: 'Second' }, { body: 'First' }));

  expect(await client.fetchContent('song', songId)).toMatchObject({ body: 'Second' });
});
