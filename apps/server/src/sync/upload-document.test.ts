import { randomUUID } from 'node:crypto';

import { isLostByServer, isSheetLostByServer } from '@setlist/protocol';

import type { ApiClient } from '../../dev/api-client.ts';
import {
  buildUpdateDisplayName,
  buildUpdateNote,
  buildUpdateSong,
  buildUpload,
  createArtist,
  createConflict,
  createSetlist,
  createSong,
  fetchConflictBodies,
} from '../../test/builders.ts';
import { setUpTestServer } from '../../test/set-up-test-server.ts';
import { DAY_MS, HOUR_MS } from '../clock.ts';

const testServer = setUpTestServer();
const { clock } = testServer;

async function fetchAllDocuments(client: ApiClient) {
  return (await client.queryDocuments(Object.keys(await client.fetchManifest()))).documents;
}

/** Returns a user with one own document of every kind. */
async function createLibrary() {
  const client = await testServer.signIn();
  const songId = await createSong(client, { artistId: await createArtist(client) });
  await createConflict(client, songId);
  await createSetlist(client, null, [songId]);
  await client.applyMutations(buildUpdateNote(songId, 'Slowly'), buildUpdateDisplayName('Ana'));
  clock.advanceTime(HOUR_MS);
  return { client, documents: await fetchAllDocuments(client) };
}

/** Edits a song to each of `bodies`, then restores its first row. Returns a phone's copy after each edit. */
async function loseSongEdits(bodies: string[]) {
  const client = await testServer.signIn();
  const songId = await createSong(client);
  const [{ backup }] = await testServer.queryRows(
    'select to_json(songs) as backup from songs where id = $1',
    [songId],
  );
  const copies = [];
  for (const body of bodies) {
    clock.advanceTime(HOUR_MS);
    await client.applyMutations(buildUpdateSong(songId, { body }, await client.fetchContent('song', songId)));
    copies.push((await client.fetchDocument(`song:${songId}`))!);
  }
  clock.advanceTime(HOUR_MS);
  await testServer.queryRows('delete from songs where id = $1', [songId]);
  await testServer.queryRows('insert into songs select * from json_populate_record(null::songs, $1)', [
    backup,
  ]);
  return { client, songId, copies };
}

test('a user who is missing from the backup gets every document back, in any upload order', async () => {
  const { client, documents } = await createLibrary();
  await testServer.queryRows('delete from songs where owner_id = $1', [client.userId]);
  await testServer.queryRows('delete from users where id = $1', [client.userId]);
  const phone = await testServer.signIn(client.email);

  await phone.applyMutations(...documents.toReversed().map((document) => buildUpload(document)));

  expect(documents).toHaveLength(6);
  expect(await fetchAllDocuments(phone)).toMatchObject(
    documents.map(({ kind, updatedAt, content }) => ({
      updatedAt,
      // An upload sets only a profile's editable fields, and the account was created again.
      content: kind === 'profile' ? { ...content, createdAt: clock.getTime() } : content,
    })),
  );
});

describe.each([
  ['profile', { displayName: 'Uploaded' }],
  ['artist', { name: 'Uploaded' }],
  ['song', { title: 'Uploaded' }],
  ['songNote', { text: 'Uploaded' }],
  ['songConflict', { body: 'Uploaded' }],
  ['setlist', { name: 'Uploaded' }],
])('an uploaded %s', (kind, content) => {
  async function uploadCopy(updatedAtOffsetMs: number) {
    const { client, documents } = await createLibrary();
    const before = documents.find((document) => document.kind === kind)!;
    await client.applyMutations(
      buildUpload(before, content, { updatedAt: before.updatedAt + updatedAtOffsetMs }),
    );
    return { before, after: await client.fetchDocument(before.documentId) };
  }

  test('replaces an older one and keeps its own updatedAt', async () => {
    const { before, after } = await uploadCopy(500);

    expect(after).toMatchObject({ content, updatedAt: before.updatedAt + 500 });
  });

  test('does not replace a newer one', async () => {
    const { before, after } = await uploadCopy(-1);

    expect(after).toEqual(before);
  });

  test('is not dated in the future', async () => {
    expect((await uploadCopy(DAY_MS)).after).toMatchObject({ updatedAt: clock.getTime() });
  });
});

describe('an uploaded song', () => {
  test.each([[[0, 1]], [[1, 0]]])(
    'ends as the newest copy, with no conflict, when devices upload in the order %j',
    async (order) => {
      const { client, songId, copies } = await loseSongEdits(['Older', 'Newer']);

      await client.applyMutations(...order.map((index) => buildUpload(copies[index])));

      expect(await client.fetchContent('song', songId)).toMatchObject({ body: 'Newer' });
      expect(await fetchConflictBodies(client)).toEqual([]);
    },
  );

  test('still looks rolled back to a device with a newer copy', async () => {
    const { client, songId, copies } = await loseSongEdits(['Older', 'Newer']);

    await client.applyMutations(buildUpload(copies[0]));

    expect(isSheetLostByServer(copies[1]!, await client.fetchDocument(`song:${songId}`))).toBe(true);
  });

  test('becomes one conflict when the song was edited after the restore', async () => {
    const { client, songId, copies } = await loseSongEdits(['Before the restore']);
    await client.applyMutations(buildUpdateSong(songId, { body: 'After the restore' }));

    await client.applyMutations(buildUpload(copies[0]), buildUpload(copies[0]));

    expect(await client.fetchContent('song', songId)).toMatchObject({ body: 'After the restore' });
    expect(await fetchConflictBodies(client)).toEqual(['Before the restore']);
  });

  test('turns a stored sheet that it never had into a conflict', async () => {
    const { client, songId, copies } = await loseSongEdits(['Uploaded']);
    await client.applyMutations(buildUpdateSong(songId, { body: 'Stored' }));

    await client.applyMutations(buildUpload(copies[0], {}, { updatedAt: clock.getTime() + 1 }));

    expect(await fetchConflictBodies(client)).toEqual(['Stored']);
  });

  test.each([
    ['another id than its documentId', { id: randomUUID() }],
    ['no title', { title: '' }],
    ['erased content and no deletion time', { isErased: true }],
  ])('is invalid with %s', async (_title, content) => {
    const { client, copies } = await loseSongEdits(['Am']);

    expect(await client.tryMutation(buildUpload(copies[0], content))).toBe('invalid');
  });
});

describe('an uploaded sheet that lost a concurrent edit', () => {
  async function loseConcurrentEdit() {
    const client = await testServer.signIn();
    const songId = await createSong(client, { body: 'Lost' });
    const copy = (await client.fetchDocument(`song:${songId}`))!;
    return { client, copy, conflictId: await createConflict(client, songId) };
  }

  test('is sent by a device that still holds it', async () => {
    const { client, copy } = await loseConcurrentEdit();

    expect(isSheetLostByServer(copy, await client.fetchDocument(copy.documentId))).toBe(true);
  });

  test('is not offered again after its conflict was dismissed', async () => {
    const { client, copy, conflictId } = await loseConcurrentEdit();

    await client.applyMutations({ name: 'dismissSongConflict', conflictId }, buildUpload(copy));

    expect(await fetchConflictBodies(client)).toEqual(['']);
  });

  test('becomes a conflict again when a restore lost its conflict', async () => {
    const { client, copy, conflictId } = await loseConcurrentEdit();
    await testServer.queryRows('delete from song_conflicts where id = $1', [conflictId]);

    await client.applyMutations(buildUpload(copy));

    expect(await fetchConflictBodies(client)).toEqual(['Lost']);
  });

  test("becomes a conflict when another user's conflict has its id", async () => {
    const { client, copy, conflictId } = await loseConcurrentEdit();
    const { userId } = await testServer.signIn();
    await testServer.queryRows('update song_conflicts set owner_id = $1 where id = $2', [userId, conflictId]);

    await client.applyMutations(buildUpload(copy));

    expect(await fetchConflictBodies(client)).toEqual(['Lost']);
  });
});

describe('a song that was erased', () => {
  /** Returns a phone's copy of a new song, and the upload of a newer tombstone of it. */
  async function createSongAndTombstone(deletionOffsetMs: number) {
    const client = await testServer.signIn();
    const songId = await createSong(client, { body: 'Am' });
    const copy = (await client.fetchDocument(`song:${songId}`))!;
    clock.advanceTime(31 * DAY_MS);
    const tombstoneUpload = buildUpload(
      copy,
      { isErased: true, deletedAt: copy.updatedAt + deletionOffsetMs },
      { updatedAt: clock.getTime() },
    );
    return { client, songId, copy, tombstoneUpload };
  }

  test('stays erased when a copy from before its deletion is uploaded', async () => {
    const { client, songId, copy, tombstoneUpload } = await createSongAndTombstone(HOUR_MS);

    await client.applyMutations(tombstoneUpload, buildUpload(copy));

    expect(await client.fetchContent('song', songId)).toMatchObject({ isErased: true, body: '' });
  });

  test.each(['first', 'last'])('returns when a copy that undid its deletion arrives %s', async (order) => {
    const { client, songId, copy, tombstoneUpload } = await createSongAndTombstone(-HOUR_MS);
    const uploads = [buildUpload(copy), tombstoneUpload];

    await client.applyMutations(...(order === 'first' ? uploads : uploads.toReversed()));

    const stored = await client.fetchDocument(`song:${songId}`);
    expect(stored?.content).toMatchObject({ deletedAt: null, body: 'Am' });
    expect(isLostByServer(tombstoneUpload.document, stored)).toBe(false);
  });
});

test('an uploaded profile sets only the editable fields', async () => {
  const client = await testServer.signIn();
  const profile = await client.fetchDocument(`profile:${client.userId}`);
  const formerBandShares = [{ bandId: randomUUID(), bandName: 'North', songIds: [] }];

  await client.applyMutations(
    buildUpload(profile, { theme: 'dark', createdAt: 1, formerBandShares }, { updatedAt: 1 }),
  );

  expect(await client.fetchContent('profile', client.userId)).toEqual({ ...profile!.content, theme: 'dark' });
});
