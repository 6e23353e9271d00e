import { hashSheet, LIMITS } from '@setlist/protocol';

import {
  buildUpdateSong,
  createArtist,
  createBandWithSharedSong,
  createConflict,
  createSong,
  fetchConflictBodies,
  SONG_FIELDS,
} from '../../test/builders.ts';
import { setUpTestServer } from '../../test/set-up-test-server.ts';
import { DAY_MS, HOUR_MS } from '../clock.ts';

const testServer = setUpTestServer();
const { clock } = testServer;

async function signInWithSong() {
  const client = await testServer.signIn();
  return { client, songId: await createSong(client) };
}

/** Returns `mutation` as a phone sends it after `ageMs` offline. */
function backdateMutation<Input>(mutation: Input, ageMs = HOUR_MS) {
  return { ...mutation, createdAt: clock.getTime() - ageMs };
}

describe('concurrent edits', () => {
  test('of different fields both apply', async () => {
    const { client, songId } = await signInWithSong();

    await client.applyMutations(
      buildUpdateSong(songId, { title: 'Renamed' }),
      backdateMutation(buildUpdateSong(songId, { bpm: 92 })),
    );

    expect(await client.fetchContent('song', songId)).toMatchObject({ title: 'Renamed', bpm: 92 });
  });

  describe.each([0, 365 * DAY_MS, -365 * DAY_MS])(
    "of one field, with the phone's clock off by %i ms,",
    (clockErrorMs) => {
      test.each([
        ['earlier', 2 * HOUR_MS, 'Tablet'],
        ['later', HOUR_MS / 2, 'Phone'],
      ])("keep the later edit when the phone's is %s", async (_title, queuedMs, expectedTitle) => {
        const { client, songId } = await signInWithSong();
        await client.applyMutations(buildUpdateSong(songId, { title: 'Tablet' }));
        clock.advanceTime(HOUR_MS);
        const sentAt = clock.getTime() + clockErrorMs;

        await client.sendBatch(
          [{ ...buildUpdateSong(songId, { title: 'Phone' }), createdAt: sentAt - queuedMs }],
          sentAt,
        );

        expect(await client.fetchContent('song', songId)).toMatchObject({ title: expectedTitle });
      });
    },
  );

  test('are not won by an edit that is dated in the future', async () => {
    const { client, songId } = await signInWithSong();
    await client.applyMutations(backdateMutation(buildUpdateSong(songId, { title: 'Future' }), -DAY_MS));
    clock.advanceTime(1);

    await client.applyMutations(buildUpdateSong(songId, { title: 'Later' }));

    expect(await client.fetchContent('song', songId)).toMatchObject({ title: 'Later' });
  });
});

test('an earlier edit applies when its base still matches', async () => {
  const { client, songId } = await signInWithSong();
  await client.applyMutations(buildUpdateSong(songId, { title: 'Second' }));

  await client.applyMutations(
    backdateMutation(buildUpdateSong(songId, { title: 'Third' }, { title: 'Second' })),
  );

  expect(await client.fetchContent('song', songId)).toMatchObject({ title: 'Third' });
});

describe('a sheet', () => {
  test('that is edited from its current text is replaced with no conflict', async () => {
    const { client, songId } = await signInWithSong();

    await client.applyMutations(buildUpdateSong(songId, { body: 'Am' }));

    expect(await client.fetchContent('song', songId)).toMatchObject({
      body: 'Am',
      replacedSheetHashes: [hashSheet(SONG_FIELDS)],
    });
    expect(await fetchConflictBodies(client)).toEqual([]);
  });

  test.each(['first', 'last'])(
    'that loses a concurrent edit and arrives %s becomes a conflict',
    async (order) => {
      const { client, songId } = await signInWithSong();
      const edits = [
        backdateMutation(buildUpdateSong(songId, { body: 'Earlier' })),
        buildUpdateSong(songId, { body: 'Later' }),
      ];

      for (const edit of order === 'first' ? edits : edits.toReversed()) await client.applyMutations(edit);

      expect(await fetchConflictBodies(client)).toEqual(['Earlier']);
      expect(await client.fetchContent('song', songId)).toMatchObject({
        body: 'Later',
        replacedSheetHashes: expect.not.arrayContaining([hashSheet({ ...SONG_FIELDS, body: 'Earlier' })]),
      });
    },
  );

  test('keeps its body, key and capo together', async () => {
    const { client, songId } = await signInWithSong();

    await client.applyMutations(
      backdateMutation(
        buildUpdateSong(songId, { body: 'E B/D# C#m7 A', originalKey: 'A', writtenCapoFret: 5 }),
      ),
      buildUpdateSong(songId, { body: 'G C' }),
    );

    expect(await client.fetchContent('song', songId)).toMatchObject({
      body: 'G C',
      originalKey: 'G',
      writtenCapoFret: 0,
    });
  });

  test('that two devices edit to the same text has no conflict', async () => {
    const { client, songId } = await signInWithSong();

    await client.applyMutations(
      buildUpdateSong(songId, { body: 'Am' }),
      buildUpdateSong(songId, { body: 'Am' }),
    );

    expect(await fetchConflictBodies(client)).toEqual([]);
  });
});

test('dismissing a conflict leaves a tombstone with no text', async () => {
  const { client, songId } = await signInWithSong();
  const conflictId = await createConflict(client, songId);

  await client.applyMutations({ name: 'dismissSongConflict', conflictId });

  expect(await client.fetchContent('songConflict', conflictId)).toMatchObject({
    body: '',
    deletedAt: clock.getTime(),
  });
});

describe('a deleted song', () => {
  const RESTORE_PERIOD_MS = LIMITS.songRestoreDays * DAY_MS;

  test('keeps its content for its owner only', async () => {
    const { owner, member, songId } = await createBandWithSharedSong(testServer);

    await member.applyMutations({ name: 'deleteSong', songId });

    expect(await member.fetchContent('song', songId)).toMatchObject({
      body: SONG_FIELDS.body,
      isErased: false,
      deletedAt: clock.getTime(),
    });
    expect(await owner.fetchContent('song', songId)).toMatchObject({
      title: '',
      body: '',
      artistId: null,
      isErased: true,
    });
  });

  test('rejects an edit', async () => {
    const { client, songId } = await signInWithSong();
    await client.applyMutations({ name: 'deleteSong', songId });

    expect(await client.tryMutation(buildUpdateSong(songId, { body: 'Am' }))).toBe('deleted');
  });

  test('can be restored for 30 days after the deletion reached the server', async () => {
    const { client, songId } = await signInWithSong();
    await client.applyMutations(backdateMutation({ name: 'deleteSong', songId } as const, 40 * DAY_MS));
    clock.advanceTime(RESTORE_PERIOD_MS);
    await testServer.runCleanup();

    await client.applyMutations({ name: 'restoreSong', songId });

    expect(await client.fetchContent('song', songId)).toMatchObject({ ...SONG_FIELDS, deletedAt: null });
  });

  test('is erased with its conflicts after 30 days, and leaves a tombstone', async () => {
    const { client, songId } = await signInWithSong();
    await createConflict(client, songId);
    await client.applyMutations({ name: 'deleteSong', songId });
    clock.advanceTime(RESTORE_PERIOD_MS + 1);

    await testServer.runCleanup();

    expect(await client.fetchContent('song', songId)).toMatchObject({ title: '', body: '', isErased: true });
    expect(await fetchConflictBodies(client)).toEqual(['']);
    expect(await client.tryMutation({ name: 'restoreSong', songId })).toBe('deleted');
  });

  test("is erased without its owner's other songs and conflicts", async () => {
    const { client, songId } = await signInWithSong();
    await createConflict(client, songId);
    await client.applyMutations({ name: 'deleteSong', songId: await createSong(client) });
    clock.advanceTime(RESTORE_PERIOD_MS + 1);

    await testServer.runCleanup();

    expect(await client.fetchContent('song', songId)).toMatchObject({ isErased: false });
    expect(await fetchConflictBodies(client)).toEqual([SONG_FIELDS.body]);
  });
});

describe('an artist', () => {
  test('may have the name of another', async () => {
    const client = await testServer.signIn();

    const artistIds = [await createArtist(client, 'North'), await createArtist(client, 'North')];

    expect((await client.queryDocuments(artistIds.map((id) => `artist:${id}`))).documents).toHaveLength(2);
  });

  test('is renamed', async () => {
    const client = await testServer.signIn();
    const artistId = await createArtist(client, 'North');

    await client.applyMutations({
      name: 'updateArtist',
      artistId,
      changes: { name: { value: 'South', base: 'North' } },
    });

    expect(await client.fetchContent('artist', artistId)).toMatchObject({ name: 'South' });
  });

  test('leaves a tombstone when deleted', async () => {
    const client = await testServer.signIn();
    const artistId = await createArtist(client);

    await client.applyMutations({ name: 'deleteArtist', artistId });

    expect(await client.fetchContent('artist', artistId)).toMatchObject({ deletedAt: clock.getTime() });
  });
});
