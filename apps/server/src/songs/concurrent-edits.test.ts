import { hashSheet, LIMITS, type SongFields } from '@setlist/protocol';

import {
  buildUpdateNote,
  buildUpdateSong,
  createSong,
  fetchConflictBodies,
  SONG_FIELDS,
} from '../../test/builders.ts';
import { setUpTestServer } from '../../test/set-up-test-server.ts';
import { HOUR_MS } from '../clock.ts';

const testServer = setUpTestServer();

const BODY = 'G C\nRain road\n\nD Em\nSlow river';
const BODY_IN_A = 'A D\nRain road\n\nE F#m\nSlow river';

/** Sends the edits in this order from devices that all held the same song. Each is an hour later than the last. */
async function editConcurrently(...edits: Partial<SongFields>[]) {
  const client = await testServer.signIn();
  const base = { body: BODY, tags: ['folk'] };
  const songId = await createSong(client, base);
  for (const [index, edited] of edits.entries()) {
    const createdAt = testServer.clock.getTime() - (edits.length - index) * HOUR_MS;
    await client.applyMutations({ ...buildUpdateSong(songId, edited, base), createdAt });
  }
  return {
    client,
    songId,
    song: await client.fetchContent('song', songId),
    conflictBodies: await fetchConflictBodies(client),
  };
}

describe('a sheet', () => {
  test('keeps new lyrics when an offline phone sets the key afterwards', async () => {
    const body = BODY.replace('Rain road', 'Dust lane');

    const { song, conflictBodies } = await editConcurrently({ body }, { originalKey: 'Em' });

    expect(song).toMatchObject({ body, originalKey: 'Em' });
    expect(conflictBodies).toEqual([]);
  });

  describe('after a late key edit whose base has the stored key and other lyrics', () => {
    const body = BODY.replace('Rain road', 'Dust lane');

    async function sendLateKeyEdit(initialKey: string) {
      const client = await testServer.signIn();
      const base = { body: BODY, originalKey: initialKey };
      const songId = await createSong(client, base);
      await client.applyMutations(buildUpdateSong(songId, { body, originalKey: 'Em' }, base));
      await client.applyMutations({
        ...buildUpdateSong(songId, { originalKey: 'Am' }, { body: BODY, originalKey: 'Em' }),
        notBefore: 0,
        createdAt: testServer.clock.getTime() - HOUR_MS,
      });
      return client.fetchContent('song', songId);
    }

    test('keeps the key that a later edit chose', async () => {
      expect(await sendLateKeyEdit('G')).toMatchObject({ body, originalKey: 'Em' });
    });

    test('takes its key if the later edit changed only the lyrics', async () => {
      expect(await sendLateKeyEdit('Em')).toMatchObject({ body, originalKey: 'Am' });
    });
  });

  test('keeps edits of separate verses', async () => {
    const { song, conflictBodies } = await editConcurrently(
      { body: BODY.replace('Rain', 'Dust') },
      { body: BODY.replace('Slow', 'Deep') },
    );

    expect(song?.body).toBe('G C\nDust road\n\nD Em\nDeep river');
    expect(conflictBodies).toEqual([]);
  });

  test('keeps a rewrite in another key, and offers a later key that was set for the old chords', async () => {
    const { song, conflictBodies } = await editConcurrently(
      { body: BODY_IN_A, originalKey: 'A' },
      { originalKey: 'Em' },
    );

    expect(song).toMatchObject({ body: BODY_IN_A, originalKey: 'A' });
    expect(conflictBodies).toEqual([BODY]);
  });

  test('is not merged with an edit of a text that became a conflict', async () => {
    const losingBody = BODY.replace('Rain', 'Dust');
    const winningBody = BODY.replace('Rain', 'Snow');
    const { client, songId } = await editConcurrently({ body: losingBody }, { body: winningBody });
    const body = losingBody.replace('Slow', 'Deep');

    await client.applyMutations(buildUpdateSong(songId, { body }, { body: losingBody }));

    expect(await client.fetchContent('song', songId)).toMatchObject({ body });
    expect(await fetchConflictBodies(client)).toContain(winningBody);
  });

  test('becomes a conflict when the concurrent edit has only the hash of its base', async () => {
    const tabletBody = BODY.replace('Rain', 'Dust');
    const { client, songId } = await editConcurrently({ body: tabletBody });
    const value = { body: BODY.replace('Slow', 'Deep'), originalKey: 'G', writtenCapoFret: 0 };

    await client.applyMutations({
      name: 'updateSong',
      songId,
      changes: { sheet: { value, base: hashSheet({ ...SONG_FIELDS, body: BODY }) } },
    });

    expect(await client.fetchContent('song', songId)).toMatchObject(value);
    expect(await fetchConflictBodies(client)).toEqual([tabletBody]);
  });

  test('records the interval of a rewrite', async () => {
    const { song } = await editConcurrently({ body: BODY_IN_A, originalKey: 'A' });

    expect(song).toMatchObject({ rewriteSemitones: 2, rewrites: [{ semitones: 2 }] });
  });

  test('records the way back when an edit in the old key replaces a rewrite', async () => {
    const { song } = await editConcurrently(
      { body: BODY_IN_A, originalKey: 'A' },
      { body: BODY.replace('Rain', 'Dust') },
    );

    expect(song).toMatchObject({ originalKey: 'G', rewriteSemitones: 0 });
  });
});

test('a tag added on each of two devices is kept', async () => {
  const { song } = await editConcurrently({ tags: ['folk', 'live'] }, { tags: ['folk', 'duo'] });

  expect(song?.tags).toEqual(['folk', 'live', 'duo']);
});

describe('a private note', () => {
  test('keeps the text of two devices, the earlier first', async () => {
    const client = await testServer.signIn();
    const songId = await createSong(client);
    await client.applyMutations(buildUpdateNote(songId, 'Capo 2'));

    await client.applyMutations({
      ...buildUpdateNote(songId, 'Start slow'),
      createdAt: testServer.clock.getTime() - HOUR_MS,
    });

    expect(await client.fetchContent('songNote', songId)).toMatchObject({ text: 'Start slow\nCapo 2' });
  });

  test('reports the text that does not fit beside the other, also on a retry', async () => {
    const client = await testServer.signIn();
    const songId = await createSong(client);
    const text = 'a'.repeat(LIMITS.songNoteLength);
    await client.applyMutations(buildUpdateNote(songId, text));
    const edit = { ...buildUpdateNote(songId, 'Capo 2'), id: songId };

    const results = [...(await client.sendBatch([edit])), ...(await client.sendBatch([edit]))];

    const expected = { rejectedParts: [{ partId: 'text', rejection: 'limitExceeded' }] };
    expect(results).toMatchObject([expected, expected]);
    expect(await client.fetchContent('songNote', songId)).toMatchObject({ text });
  });
});
