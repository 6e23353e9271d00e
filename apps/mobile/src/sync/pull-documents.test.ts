import { buildDocumentId, buildSongChanges, eraseSong, hashSheet, LIMITS } from '@setlist/protocol';
import { buildArtist, buildSetlist, buildSong, OTHER_USER_ID } from '../../test/builders.ts';
import { createSyncedDevice } from '../../test/synced-device.ts';
import { outbox, syncState } from '../database/sync-tables.ts';
import { songs } from '../database/view-tables.ts';
import { BackendError } from '../services/backend/backend.ts';
import { compareManifest, pullChanges, pullDocuments } from './pull-documents.ts';
import { pushMutations } from './push-mutations.ts';

const song = buildSong();
const songDocumentId = buildDocumentId('song', song.id);

test("another user's document is dropped when it leaves the manifest", async () => {
  const device = await createSyncedDevice({ song: [{ ...song, ownerId: OTHER_USER_ID }] });

  device.server.removeDocument(songDocumentId);
  await compareManifest(device.context);

  expect(await device.readRows(songs)).toEqual([]);
});

test('a comparison fetches only changed documents', async () => {
  const device = await createSyncedDevice({ song: [song, buildSong()] });
  const queryDocuments = jest.spyOn(device.services.backend, 'queryDocuments');

  device.server.putDocument('song', { ...song, bpm: 92 });
  await compareManifest(device.context);

  expect(queryDocuments.mock.calls).toEqual([[device.context.authToken, [songDocumentId]]]);
});

test('a comparison reports its progress', async () => {
  const device = await createSyncedDevice();
  const totalCount = LIMITS.documentsPerQuery + 1;
  for (let index = 0; index < totalCount; index++) device.server.putDocument('song', buildSong());
  const onProgress = jest.fn();

  await compareManifest(device.context, { onProgress });

  expect(onProgress).toHaveBeenLastCalledWith({ downloadedCount: LIMITS.documentsPerQuery, totalCount });
});

test('a comparison downloads no manifest after a change that is already stored', async () => {
  const device = await createSyncedDevice();
  device.server.putDocument('song', song);
  await pullDocuments(device.context, [songDocumentId]);
  const fetchManifest = jest.spyOn(device.services.backend, 'fetchManifest');

  await compareManifest(device.context);

  expect(await fetchManifest.mock.results[0].value).toBeUndefined();
});

test('a document stored between two comparisons is dropped when the earlier manifest returns', async () => {
  const device = await createSyncedDevice();
  device.server.putDocument('song', { ...song, ownerId: OTHER_USER_ID });
  await pullDocuments(device.context, [songDocumentId]);

  device.server.removeDocument(songDocumentId);
  await compareManifest(device.context);

  expect(await device.readRows(songs)).toEqual([]);
});

test('a document newer than the compared manifest is replaced when that manifest returns', async () => {
  const device = await createSyncedDevice();
  device.server.putDocument('song', { ...song, ownerId: OTHER_USER_ID, bpm: 80 });
  const restoreBackup = device.server.createBackup();
  jest.spyOn(device.services.backend, 'fetchManifest').mockResolvedValueOnce(device.server.getManifest());
  device.server.putDocument('song', { ...song, ownerId: OTHER_USER_ID, bpm: 92 });
  await compareManifest(device.context);

  restoreBackup();
  await compareManifest(device.context);

  expect(await device.readRows(songs)).toMatchObject([{ bpm: 80 }]);
});

test('a comparison that finds no difference completes the first sync', async () => {
  const device = await createSyncedDevice();
  await device.context.database.write((executor) =>
    executor.update(syncState).set({ hasCompletedFirstSync: false }),
  );

  await compareManifest(device.context);

  expect(await device.readRows(syncState)).toEqual([{ hasCompletedFirstSync: true }]);
});

test('a change is pulled when the notification of the stored version arrives after its own', async () => {
  const device = await createSyncedDevice({ song: [song] });
  const storedDocument = device.server.getDocument(songDocumentId)!;
  device.server.putDocument('song', { ...song, bpm: 92 });

  await pullChanges(device.context, [device.server.getDocument(songDocumentId)!, storedDocument]);

  expect(await device.readRows(songs)).toMatchObject([{ bpm: 92 }]);
});

test('a failed query keeps the documents of the query before it', async () => {
  const device = await createSyncedDevice();
  for (let index = 0; index <= LIMITS.documentsPerQuery; index++)
    device.server.putDocument('song', buildSong());
  const { queryDocuments } = device.services.backend;
  jest
    .spyOn(device.services.backend, 'queryDocuments')
    .mockImplementationOnce(queryDocuments)
    .mockRejectedValueOnce(new BackendError('offline'));

  await expect(compareManifest(device.context)).rejects.toThrow('offline');

  expect(await device.readRows(songs)).toHaveLength(LIMITS.documentsPerQuery);
});

test('an interrupted comparison is completed by the next', async () => {
  const device = await createSyncedDevice();
  device.server.putDocument('song', song);
  jest.spyOn(device.services.backend, 'queryDocuments').mockRejectedValueOnce(new BackendError('offline'));
  await expect(compareManifest(device.context)).rejects.toThrow('offline');

  await compareManifest(device.context);

  expect(await device.readRows(songs)).toHaveLength(1);
});

test('a manifest without the profile counts as offline', async () => {
  const device = await createSyncedDevice();
  jest.spyOn(device.services.backend, 'fetchManifest').mockResolvedValue({ login: 'required' });

  await expect(compareManifest(device.context)).rejects.toMatchObject({ code: 'offline' });
});

describe('after the server is restored from a backup', () => {
  test('missing own documents are uploaded in dependency order', async () => {
    const [artist, setlist] = [buildArtist(), buildSetlist()];
    const device = await createSyncedDevice({ setlist: [setlist], song: [song], artist: [artist] });
    const documentIds = [
      buildDocumentId('setlist', setlist.id),
      songDocumentId,
      buildDocumentId('artist', artist.id),
    ];

    for (const documentId of documentIds) {
      device.server.removeDocument(documentId);
      await compareManifest(device.context);
    }
    await pushMutations(device.context);

    expect(device.server.receivedMutations).toMatchObject(
      ['artist', 'song', 'setlist'].map((kind) => ({ document: { kind } })),
    );
  });

  test("a sheet that is not in a newer song's history is uploaded", async () => {
    const device = await createSyncedDevice({ song: [song] });

    device.server.putDocument('song', { ...song, body: 'C F' });
    await compareManifest(device.context);

    expect(await device.readRows(outbox)).toMatchObject([
      { mutation: { document: { content: { body: song.body } } } },
    ]);
  });

  test('a sheet that an edit replaced is not uploaded', async () => {
    const device = await createSyncedDevice({ song: [song] });

    device.server.putDocument('song', { ...song, body: 'C F', replacedSheetHashes: [hashSheet(song)] });
    await compareManifest(device.context);

    expect(await device.readRows(outbox)).toEqual([]);
  });

  test('a sheet that was replaced and then typed again is uploaded', async () => {
    const history = [hashSheet(song), hashSheet({ ...song, body: 'C F' })];
    const device = await createSyncedDevice({ song: [{ ...song, replacedSheetHashes: history }] });

    device.server.putDocument('song', { ...song, body: 'C F', replacedSheetHashes: [hashSheet(song)] });
    await compareManifest(device.context);

    expect(await device.readRows(outbox)).toHaveLength(1);
  });

  test('a sheet that a second restore loses is uploaded behind the pending first', async () => {
    const device = await createSyncedDevice({ song: [song] });

    for (const body of ['After the first restore', 'After the second restore']) {
      device.server.putDocument('song', { ...song, body });
      await compareManifest(device.context);
    }

    expect(await device.readRows(outbox)).toMatchObject(
      [song.body, 'After the first restore'].map((body) => ({
        mutation: { document: { content: { body } } },
      })),
    );
  });

  test('a song that was erased for a deletion which it has undone is uploaded', async () => {
    const device = await createSyncedDevice({ song: [song] });

    device.server.putDocument('song', eraseSong({ ...song, deletedAt: 1 }));
    await compareManifest(device.context);

    expect(await device.readRows(outbox)).toMatchObject([
      { mutation: { document: { content: { body: song.body } } } },
    ]);
  });

  test('an edit rejected because its song was missing runs again after the upload', async () => {
    const { server, context, commitMutations } = await createSyncedDevice({ song: [song] });
    server.removeDocument(songDocumentId);
    server.getRejection = ({ name }) =>
      name === 'updateSong' && !server.getDocument(songDocumentId) ? 'noAccess' : null;
    await commitMutations({
      name: 'updateSong',
      songId: song.id,
      changes: buildSongChanges(song, { bpm: 92 }),
    });

    await pushMutations(context);
    await pushMutations(context);

    expect(server.listContents('song')).toMatchObject([{ bpm: 92 }]);
  });

  test('a rejected upload keeps the document and does not block the outbox', async () => {
    const device = await createSyncedDevice({ song: [song] });
    device.server.removeDocument(songDocumentId);
    device.server.getRejection = () => 'limitExceeded';

    await compareManifest(device.context);
    await pushMutations(device.context);

    expect(await device.readRows(songs)).toHaveLength(1);
    expect(await device.readRows(outbox)).toEqual([]);
  });
});
