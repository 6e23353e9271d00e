import { randomUUID } from 'node:crypto';

import {
  API_PATHS,
  MIN_PROTOCOL_VERSION,
  PROTOCOL_VERSION,
  PROTOCOL_VERSION_HEADER,
} from '@setlist/protocol';

import {
  buildAddItems,
  buildCreateSong,
  buildUpload,
  createSetlist,
  createSong,
} from '../../test/builders.ts';
import { setUpTestServer } from '../../test/set-up-test-server.ts';

const testServer = setUpTestServer();

test("a handler's TypeError ends the batch, and the retry is accepted once its cause is gone", async () => {
  const client = await testServer.signIn();
  const { setlistId } = await createSetlist(client);
  const addition = { ...buildAddItems(setlistId, [randomUUID()]), id: randomUUID() };
  const setItems = (json: string) =>
    testServer.queryRows('update setlists set items = $1 where id = $2', [json, setlistId]);
  await setItems('{}');

  const results = await client.sendBatch([buildCreateSong(), addition, buildCreateSong()]);
  await setItems('[]');

  expect(results).toMatchObject([{ rejection: null }]);
  expect(await client.tryMutation(addition)).toBe('accepted');
});

test('an unknown mutation ends the batch and has no stored result', async () => {
  const client = await testServer.signIn();
  const id = randomUUID();

  const results = await client.sendBatch([
    buildCreateSong(),
    { id, name: 'fromNewerApp' } as never,
    buildCreateSong(),
  ]);

  expect(results).toMatchObject([{ rejection: null }]);
  expect(await client.tryMutation({ ...buildCreateSong(), id })).toBe('accepted');
});

test('a value that only a newer app knows is not rejected', async () => {
  const client = await testServer.signIn();
  const mutation = { ...buildCreateSong(), source: 'dictation', id: randomUUID(), createdAt: 0 };

  const response = await client.sendRequest({
    method: 'POST',
    url: API_PATHS.mutations,
    headers: { [PROTOCOL_VERSION_HEADER]: PROTOCOL_VERSION + 1 },
    body: { sentAt: 0, mutations: [mutation] },
  });

  expect(response.json()).toEqual({ results: [] });
});

test('an app below the minimum protocol version is told to update', async () => {
  const client = await testServer.signIn();
  const headers = { [PROTOCOL_VERSION_HEADER]: MIN_PROTOCOL_VERSION - 1 };

  const response = await client.sendRequest({ url: API_PATHS.manifest, headers });

  expect([response.statusCode, response.json().code]).toEqual([426, 'upgradeRequired']);
});

test('a batch that follows a lost mutation applies nothing', async () => {
  const client = await testServer.signIn();
  const creation = { ...buildCreateSong(), id: randomUUID(), createdAt: 0 };

  const response = await client.postJson(API_PATHS.mutations, {
    sentAt: 0,
    lastAcceptedId: randomUUID(),
    mutations: [creation],
  });

  expect(response.statusCode).toBe(404);
  expect(await client.fetchContent('song', creation.songId)).toBeUndefined();
});

test.each(['song:\0', 'song:\ud800'])('an upload with the document id %j is invalid', async (documentId) => {
  const client = await testServer.signIn();
  const document = await client.fetchDocument(`song:${await createSong(client)}`);

  expect(await client.tryMutation(buildUpload(document, {}, { documentId }))).toBe('invalid');
});
