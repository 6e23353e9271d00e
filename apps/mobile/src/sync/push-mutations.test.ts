import { buildChanges, buildDocumentId, buildSongChanges, LIMITS } from '@setlist/protocol';
import { buildArtist, buildSong } from '../../test/builders.ts';
import { buildSongCreation, createSyncedDevice } from '../../test/synced-device.ts';
import { outbox, rejectedSongEdits } from '../database/sync-tables.ts';
import { songs } from '../database/view-tables.ts';
import { BackendError } from '../services/backend/backend.ts';
import { pullDocuments } from './pull-documents.ts';
import { pushMutations } from './push-mutations.ts';

const song = buildSong();
const renameSong = {
  name: 'updateSong',
  songId: song.id,
  changes: buildSongChanges(song, { title: 'Slow River' }),
} as const;

test('a mutation shows before it is sent', async () => {
  const device = await createSyncedDevice({ song: [song] });

  await device.commitMutations(renameSong);

  expect(await device.readRows(songs)).toMatchObject([{ title: 'Slow River' }]);
});

test('a pending mutation is replayed on a newer document', async () => {
  const device = await createSyncedDevice({ song: [song] });
  await device.commitMutations(renameSong);

  device.server.putDocument('song', { ...song, bpm: 92 });
  await pullDocuments(device.context, [buildDocumentId('song', song.id)]);

  expect(await device.readRows(songs)).toMatchObject([{ title: 'Slow River', bpm: 92 }]);
});

test('renaming an artist updates the artist name of its songs', async () => {
  const artist = buildArtist();
  const device = await createSyncedDevice({ artist: [artist], song: [{ ...song, artistId: artist.id }] });

  await device.commitMutations({
    name: 'updateArtist',
    artistId: artist.id,
    changes: buildChanges(artist, { name: 'Trio Maré' }),
  });

  expect(await device.readRows(songs)).toMatchObject([
    { artistName: 'Trio Maré', foldedArtistName: 'trio mare' },
  ]);
});

test('an accepted mutation leaves the outbox', async () => {
  const device = await createSyncedDevice({ song: [song] });
  await device.commitMutations(renameSong);

  await pushMutations(device.context);

  expect(await device.readRows(outbox)).toEqual([]);
  expect(await device.readRows(songs)).toMatchObject([{ title: 'Slow River' }]);
});

test('a mutation stays in the outbox until its documents are stored', async () => {
  const device = await createSyncedDevice({ song: [song] });
  await device.commitMutations(renameSong);
  jest.spyOn(device.services.backend, 'queryDocuments').mockRejectedValue(new BackendError('offline'));

  await expect(pushMutations(device.context)).rejects.toThrow('offline');

  expect(await device.readRows(outbox)).toHaveLength(1);
});

test('the query after a batch names its accepted mutations', async () => {
  const device = await createSyncedDevice({ song: [song] });
  device.server.getRejection = ({ name }) => (name === 'createSong' ? 'limitExceeded' : null);
  await device.commitMutations(renameSong, buildSongCreation(buildSong()));
  const queryDocuments = jest.spyOn(device.services.backend, 'queryDocuments');

  await pushMutations(device.context);

  expect(queryDocuments.mock.lastCall?.[2]).toEqual([device.server.receivedMutations[0].id]);
});

test.each(['offline', 'timeout', 'unauthorized', 'rateLimited', 'serverError'] as const)(
  'the error %s keeps the outbox',
  async (code) => {
    const device = await createSyncedDevice({ song: [song] });
    await device.commitMutations(renameSong);
    device.services.backend.setFailure(code);

    await expect(pushMutations(device.context)).rejects.toThrow(code);

    expect(await device.readRows(outbox)).toHaveLength(1);
  },
);

test('a rejected mutation is rolled back and does not block the next', async () => {
  const device = await createSyncedDevice({ song: [song] });
  device.server.getRejection = ({ name }) => (name === 'updateSong' ? 'forbidden' : null);
  await device.commitMutations(renameSong, buildSongCreation(buildSong({ title: 'Luz da Manhã' })));

  await pushMutations(device.context);

  expect(await device.readRows(outbox)).toEqual([]);
  expect(await device.readRows(songs)).toMatchObject([{ title: 'Rain Road' }, { title: 'Luz da Manhã' }]);
});

test('a rejected song edit is kept whole', async () => {
  const device = await createSyncedDevice({ song: [song] });
  device.server.getRejection = () => 'deleted';
  await device.commitMutations(renameSong);

  await pushMutations(device.context);

  expect(await device.readRows(rejectedSongEdits)).toMatchObject([
    { rejection: 'deleted', fields: { title: 'Slow River', body: song.body } },
  ]);
});

test('an edit of a song whose creation was rejected is kept whole', async () => {
  const device = await createSyncedDevice();
  device.server.getRejection = () => 'limitExceeded';
  await device.commitMutations(buildSongCreation(song), renameSong);

  await pushMutations(device.context);

  expect((await device.readRows(rejectedSongEdits)).at(-1)).toMatchObject({
    fields: { title: 'Slow River', body: song.body },
  });
});

test('NUL characters and lone surrogates are removed before they reach the outbox', async () => {
  const device = await createSyncedDevice();

  await device.commitMutations(buildSongCreation(buildSong({ body: 'G\0 D\ud800 🎸' })));

  expect(await device.readRows(outbox)).toMatchObject([{ mutation: { fields: { body: 'G D 🎸' } } }]);
});

test('a batch is bounded by count', async () => {
  const device = await createSyncedDevice();
  await device.commitMutations(
    ...Array.from({ length: LIMITS.mutationsPerBatch + 1 }, () => buildSongCreation(buildSong())),
  );

  expect(await pushMutations(device.context)).toHaveLength(LIMITS.mutationsPerBatch);
});

test('a batch is bounded by bytes', async () => {
  const device = await createSyncedDevice();
  const body = '♭'.repeat(LIMITS.songBodyLength);
  await device.commitMutations(...Array.from({ length: 20 }, () => buildSongCreation(buildSong({ body }))));

  await pushMutations(device.context);

  expect(new Blob([JSON.stringify(device.server.receivedMutations)]).size).toBeLessThan(LIMITS.requestBytes);
});
