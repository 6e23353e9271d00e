import { hash } from 'node:crypto';

import { API_PATHS, buildManifestEtag } from '@setlist/protocol';

import type { ApiClient } from '../../dev/api-client.ts';
import { buildUpdateNote, createBandWithSharedSong, createSetlist, createSong } from '../../test/builders.ts';
import { setUpTestServer } from '../../test/set-up-test-server.ts';

const testServer = setUpTestServer();

type Scenario = Awaited<ReturnType<typeof createBandWithSharedSong>>;

async function fetchEtag(client: ApiClient) {
  return String((await client.sendRequest({ url: API_PATHS.manifest })).headers.etag);
}

function fetchChangedManifest(client: ApiClient, etag: string) {
  return client.sendRequest({ url: API_PATHS.manifest, headers: { 'if-none-match': etag } });
}

function setVersion(tableName: string, id: string) {
  return testServer.queryRows(`update ${tableName} set version = 'changed' where id = $1`, [id]);
}

test.each<[string, (scenario: Scenario) => Promise<unknown>]>([
  ['an own note', ({ owner, songId }) => owner.applyMutations(buildUpdateNote(songId, 'Slower'))],
  [
    "a bandmate's vote",
    ({ member, bandId, songId }) => member.applyMutations({ name: 'setVote', bandId, songId, value: 1 }),
  ],
  ["a bandmate's setlist", ({ member, bandId }) => createSetlist(member, bandId)],
  [
    "a bandmate's deleted account",
    ({ member }) => member.sendRequest({ method: 'DELETE', url: API_PATHS.account }),
  ],
  ["plain SQL on a bandmate's shared song", ({ songId }) => setVersion('songs', songId)],
  ["plain SQL on a shared song's artist", ({ artistId }) => setVersion('artists', artistId)],
  ['plain SQL on the band', ({ bandId }) => setVersion('bands', bandId)],
  [
    'plain SQL that ends the membership',
    ({ owner }) => testServer.queryRows('delete from memberships where user_id = $1', [owner.userId]),
  ],
])('the cached ETag is replaced after %s', async (_title, runChange) => {
  const scenario = await createBandWithSharedSong(testServer);
  const etag = await fetchEtag(scenario.owner);

  await runChange(scenario);

  const { statusCode, headers, body } = await fetchChangedManifest(scenario.owner, etag);
  expect([statusCode, headers.etag]).toEqual([200, buildManifestEtag(hash('sha256', body))]);
});

test.each<[string, (scenario: Scenario) => Promise<unknown>]>([
  ['edits their shared song', ({ songId }) => setVersion('songs', songId)],
  ['deletes their account', ({ member }) => member.sendRequest({ method: 'DELETE', url: API_PATHS.account })],
])('the cached ETag is replaced after a former member %s', async (_title, runChange) => {
  const scenario = await createBandWithSharedSong(testServer);
  await scenario.member.applyMutations({ name: 'leaveBand', bandId: scenario.bandId });
  const etag = await fetchEtag(scenario.owner);

  await runChange(scenario);

  expect((await fetchChangedManifest(scenario.owner, etag)).statusCode).toBe(200);
});

test("the ETag still matches after a bandmate's private edit", async () => {
  const { owner, member } = await createBandWithSharedSong(testServer);
  const etag = await fetchEtag(owner);

  await createSong(member);

  expect((await fetchChangedManifest(owner, etag)).statusCode).toBe(304);
});
