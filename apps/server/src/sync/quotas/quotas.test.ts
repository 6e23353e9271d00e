import { randomUUID } from 'node:crypto';

import { API_PATHS, LIMITS } from '@setlist/protocol';

import type { ApiClient } from '../../../dev/api-client.ts';
import {
  buildAddItems,
  buildCreateArtist,
  buildCreateBand,
  buildCreateSetlist,
  buildCreateSong,
  buildUpload,
  createArtist,
  createBand,
  createSetlist,
  createSong,
  fetchItemIds,
} from '../../../test/builders.ts';
import { setUpTestServer } from '../../../test/set-up-test-server.ts';

const testServer = setUpTestServer();

/** Inserts `count` copies of the row `id`, each with a new id. */
async function copyRow(tableName: string, id: string, count: number) {
  await testServer.queryRows(
    `insert into ${tableName}
     select copy.* from ${tableName} as original, generate_series(1, $2::int) as copy_index,
       jsonb_populate_record(original, jsonb_build_object('id', lpad(to_hex(copy_index), 8, '0') || substr(original.id::text, 9))) as copy
     where original.id = $1`,
    [id, count],
  );
}

async function collectRejections(client: ApiClient, ...mutations: Parameters<ApiClient['applyMutations']>) {
  return (await client.sendBatch(mutations)).map(({ rejection }) => rejection);
}

describe('a library at the song limit', () => {
  let client: ApiClient;
  let songId: string;
  let deletedSongId: string;

  beforeAll(async () => {
    client = await testServer.signIn();
    [songId, deletedSongId] = [await createSong(client), await createSong(client)];
    await client.applyMutations({ name: 'deleteSong', songId: deletedSongId });
    await copyRow('songs', songId, LIMITS.songsPerUser - 1);
  });

  test('rejects a created, a restored and an uploaded song', async () => {
    const id = randomUUID();
    const upload = buildUpload(
      await client.fetchDocument(`song:${songId}`),
      { id, deletedAt: null },
      { documentId: `song:${id}` },
    );

    const rejections = await collectRejections(
      client,
      buildCreateSong(),
      { name: 'restoreSong', songId: deletedSongId },
      upload,
    );

    expect(rejections).toEqual(['limitExceeded', 'limitExceeded', 'limitExceeded']);
  });

  test('accepts a repeated creation of a stored song', async () => {
    expect(await client.tryMutation({ ...buildCreateSong(), songId })).toBe('accepted');
  });

  test('accepts one song for each that is deleted', async () => {
    const rejections = await collectRejections(
      client,
      { name: 'deleteSong', songId },
      buildCreateSong(),
      buildCreateSong(),
    );

    expect(rejections).toEqual([null, null, 'limitExceeded']);
  });
});

test('a repertoire entry past the limit is rejected', async () => {
  const client = await testServer.signIn();
  const [bandId, songId] = [await createBand(client), await createSong(client)];
  await copyRow('songs', songId, LIMITS.entriesPerRepertoire);
  await testServer.queryRows(
    `insert into repertoire_entries (band_id, song_id, added_at, version, updated_at)
     select $1, id, 0, version, 0 from songs where owner_id = $2 and id <> $3`,
    [bandId, client.userId, songId],
  );

  expect(await client.tryMutation({ name: 'addRepertoireEntry', bandId, songId })).toBe('limitExceeded');
});

test('an artist past the limit is rejected', async () => {
  const client = await testServer.signIn();
  await copyRow('artists', await createArtist(client), LIMITS.artistsPerUser - 2);

  expect(await collectRejections(client, buildCreateArtist(), buildCreateArtist())).toEqual([
    null,
    'limitExceeded',
  ]);
});

test('a setlist past the limit is rejected', async () => {
  const client = await testServer.signIn();
  await copyRow('setlists', (await createSetlist(client)).setlistId, LIMITS.setlistsPerUser - 2);

  expect(await collectRejections(client, buildCreateSetlist(), buildCreateSetlist())).toEqual([
    null,
    'limitExceeded',
  ]);
});

test('a setlist item past the limit is rejected', async () => {
  const client = await testServer.signIn();
  const { setlistId, itemIds } = await createSetlist(
    client,
    null,
    Array(LIMITS.itemsPerSetlist).fill(randomUUID()),
  );

  expect(await client.tryMutation(buildAddItems(setlistId, [randomUUID()]))).toBe('limitExceeded');
  expect(await fetchItemIds(client, setlistId)).toEqual(itemIds);
});

test('a band past the limit can be neither created nor joined', async () => {
  const [client, otherOwner] = [await testServer.signIn(), await testServer.signIn()];
  const { inviteCode } = (await otherOwner.fetchContent('band', await createBand(otherOwner)))!;
  await client.applyMutations(...Array.from({ length: LIMITS.bandsPerUser }, buildCreateBand));

  expect(await client.tryMutation(buildCreateBand())).toBe('limitExceeded');
  expect((await client.postJson(API_PATHS.memberships, { inviteCode })).json().code).toBe('limitExceeded');
});
