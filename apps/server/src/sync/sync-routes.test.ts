import { hash } from 'node:crypto';
import { once } from 'node:events';
import { request } from 'node:http';
import { gunzipSync } from 'node:zlib';

import { API_PATHS, LIMITS } from '@setlist/protocol';

import type { ApiClient } from '../../dev/api-client.ts';
import {
  buildCreateSong,
  buildUpdateNote,
  buildUpdateSong,
  createBandWithSharedSong,
  createSong,
} from '../../test/builders.ts';
import { setUpTestServer } from '../../test/set-up-test-server.ts';
import { HOUR_MS } from '../clock.ts';

const testServer = setUpTestServer();

function requestManifest(client: ApiClient, headers = {}) {
  return client.sendRequest({ url: API_PATHS.manifest, headers });
}

test("the manifest is a 304 while none of the user's documents change", async () => {
  const client = await testServer.signIn();
  const { etag } = (await requestManifest(client)).headers;
  await createSong(await testServer.signIn());

  const response = await requestManifest(client, { 'if-none-match': etag });

  expect([response.statusCode, response.body, response.headers.etag]).toEqual([304, '', etag]);
});

test("after an edit the manifest has the document's new version", async () => {
  const client = await testServer.signIn();
  const songId = await createSong(client);
  const { etag } = (await requestManifest(client)).headers;

  await client.applyMutations(buildUpdateSong(songId, { title: 'Slow River' }));

  const response = await requestManifest(client, { 'if-none-match': etag });
  expect(response.json()[`song:${songId}`]).toBe((await client.fetchDocument(`song:${songId}`))!.version);
});

test("the ETag is the SHA-256 of the manifest's JSON with sorted keys", async () => {
  const { member, songId } = await createBandWithSharedSong(testServer);
  await member.applyMutations(buildUpdateNote(songId, 'Too slow'), buildCreateSong(), buildCreateSong());

  const response = await requestManifest(member);

  const sortedJson = JSON.stringify(response.json(), Object.keys(response.json()).sort());
  expect(response.headers.etag).toBe(`W/"${hash('sha256', sortedJson)}"`);
});

describe('a query that names an accepted mutation', () => {
  async function acceptMutation() {
    const client = await testServer.signIn();
    const [result] = await client.sendBatch([buildCreateSong()]);
    return { client, query: { documentIds: result!.documentIds, acceptedMutationIds: [result!.mutationId] } };
  }

  test('returns its documents', async () => {
    const { client, query } = await acceptMutation();

    expect((await client.postJson(API_PATHS.documentQuery, query)).json().documents).toHaveLength(1);
  });

  test('fails after a restore has undone the mutation', async () => {
    const { client, query } = await acceptMutation();
    await testServer.queryRows('delete from mutation_results where user_id = $1', [client.userId]);

    expect((await client.postJson(API_PATHS.documentQuery, query)).json()).toMatchObject({
      code: 'notFound',
    });
  });
});

test('a large response is compressed', async () => {
  const client = await testServer.signIn();
  await client.applyMutations(...Array.from({ length: 30 }, () => buildCreateSong()));

  const response = await requestManifest(client, { 'accept-encoding': 'gzip' });

  expect(JSON.parse(gunzipSync(response.rawPayload).toString())).toEqual(await client.fetchManifest());
});

test('a query result of several chunks is whole', async () => {
  const client = await testServer.signIn();
  const body = 'G'.repeat(LIMITS.songBodyLength);
  const creations = Array.from({ length: 7 }, () => buildCreateSong({ body }));
  await client.applyMutations(...creations);

  const { documents } = await client.queryDocuments(creations.map(({ songId }) => `song:${songId}`));

  expect(documents).toMatchObject(creations.map(() => ({ content: { body } })));
});

test('a response may not be cached', async () => {
  expect((await requestManifest(await testServer.signIn())).headers['cache-control']).toBe('no-store');
});

test("updatedAt increases when the server's clock goes backwards", async () => {
  const client = await testServer.signIn();
  const songId = await createSong(client);
  const { updatedAt } = (await client.fetchDocument(`song:${songId}`))!;

  testServer.clock.advanceTime(-HOUR_MS);
  await client.applyMutations(buildUpdateSong(songId, { title: 'Slow River' }));

  expect((await client.fetchDocument(`song:${songId}`))!.updatedAt).toBeGreaterThan(updatedAt);
});

test("queries that a phone aborts do not block the user's next query", async () => {
  const client = await testServer.signIn();
  const documentIds = [`song:${await createSong(client)}`];
  const lockHolder = await testServer.database.$client.connect();
  await lockHolder.query('begin; lock table songs');
  const headers = {
    'content-type': 'application/json',
    'accept-encoding': 'gzip',
    authorization: `Bearer ${client.authToken}`,
  };
  const requests = [1, 2].map(() =>
    request(testServer.url + API_PATHS.documentQuery, { method: 'POST', headers }).end(
      JSON.stringify({ documentIds }),
    ),
  );
  await testServer.waitForBlockedQuery();

  await Promise.all(requests.map((pending) => once(pending.destroy(), 'error')));
  lockHolder.release(true);

  expect((await client.queryDocuments(documentIds)).documents).toHaveLength(1);
});
