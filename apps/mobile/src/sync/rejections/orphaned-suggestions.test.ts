import { randomUUID } from 'node:crypto';

import { buildDocumentId, eraseSong, pickSheet, type SongSuggestion } from '@setlist/protocol';
import { buildSong, OTHER_USER_ID, USER_ID } from '../../../test/builders.ts';
import { createSyncedDevice } from '../../../test/synced-device.ts';
import { rejectedNotes, rejectedSongEdits } from '../../database/sync-tables.ts';
import { compareManifest } from '../pull-documents.ts';

async function createDeviceWithSuggestion(fields: Partial<SongSuggestion> = {}) {
  const song = buildSong({ ownerId: OTHER_USER_ID });
  const suggestion: SongSuggestion = {
    id: randomUUID(),
    bandId: randomUUID(),
    songId: song.id,
    authorId: USER_ID,
    baseSheet: pickSheet(song),
    proposedSheet: { ...pickSheet(song), body: 'G Am7' },
    message: 'As recorded',
    status: 'pending',
    createdAt: 0,
    deletedAt: null,
    ...fields,
  };
  const device = await createSyncedDevice({ song: [song], songSuggestion: [suggestion] });
  async function endAccess() {
    device.server.removeDocument(buildDocumentId('song', song.id));
    device.server.removeDocument(buildDocumentId('songSuggestion', suggestion.id));
    await compareManifest(device.context);
  }
  return { ...device, song, suggestion, endAccess };
}

test.each(['pending', 'declined'] as const)(
  'an own %s suggestion keeps its sheet and its message when the access ends',
  async (status) => {
    const { song, endAccess, readRows } = await createDeviceWithSuggestion({ status });

    await endAccess();

    expect(await readRows(rejectedSongEdits)).toMatchObject([
      { rejection: 'orphanedSuggestion', fields: { title: song.title, body: 'G Am7' } },
    ]);
    expect(await readRows(rejectedNotes)).toMatchObject([{ text: 'As recorded' }]);
  },
);

test("the kept suggestion has the song's title although its tombstone arrived first", async () => {
  const { song, server, context, endAccess, readRows } = await createDeviceWithSuggestion();
  server.putDocument('song', eraseSong({ ...song, deletedAt: 1 }));
  await compareManifest(context);

  await endAccess();

  expect(await readRows(rejectedSongEdits)).toMatchObject([{ fields: { title: song.title } }]);
});

test.each([
  ['an accepted suggestion', { status: 'accepted' }],
  ["a bandmate's suggestion", { authorId: OTHER_USER_ID }],
] as const)('%s is not kept', async (_description, fields) => {
  const { endAccess, readRows } = await createDeviceWithSuggestion(fields);

  await endAccess();

  expect(await readRows(rejectedSongEdits)).toEqual([]);
});

test('a suggestion with an unsent withdrawal is not kept', async () => {
  const { suggestion, commitMutations, endAccess, readRows } = await createDeviceWithSuggestion();
  const { id: suggestionId, bandId, songId } = suggestion;
  await commitMutations({ name: 'deleteSongSuggestion', suggestionId, bandId, songId });

  await endAccess();

  expect(await readRows(rejectedSongEdits)).toEqual([]);
});

test('a suggestion that becomes readable again is no longer offered', async () => {
  const { suggestion, server, context, endAccess, readRows } = await createDeviceWithSuggestion();
  await endAccess();

  server.putDocument('songSuggestion', suggestion);
  await compareManifest(context);

  expect([...(await readRows(rejectedSongEdits)), ...(await readRows(rejectedNotes))]).toEqual([]);
});
