import { buildDocumentId, type MutationInput } from '@setlist/protocol';
import { buildSetlist, buildSong } from '../../../test/builders.ts';
import { createSyncedDevice } from '../../../test/synced-device.ts';
import { rejectedNotes } from '../../database/sync-tables.ts';
import { pullDocuments } from '../pull-documents.ts';
import { pushMutations } from '../push-mutations.ts';

const song = buildSong();
const setlist = buildSetlist({ name: 'Harbor Festival' });

function buildNotesEdit(value: string | null, base: string | null = null): MutationInput {
  return { name: 'updateSetlist', setlistId: setlist.id, changes: { notes: { value, base } } };
}

test('an accepted note is not kept', async () => {
  const device = await createSyncedDevice({ setlist: [setlist] });
  await device.commitMutations(buildNotesEdit('Wear black'));

  await pushMutations(device.context);

  expect(await device.readRows(rejectedNotes)).toEqual([]);
});

test('a note on a setlist that is gone is kept with the name of the setlist', async () => {
  const device = await createSyncedDevice({ setlist: [setlist] });
  const documentId = buildDocumentId('setlist', setlist.id);
  await device.commitMutations(buildNotesEdit('Wear black'));
  device.server.removeDocument(documentId);
  device.server.getRejection = () => 'noAccess';
  await pullDocuments(device.context, [documentId]);

  await pushMutations(device.context);

  expect(await device.readRows(rejectedNotes)).toMatchObject([
    { documentName: 'Harbor Festival', rejection: 'noAccess', text: 'Wear black' },
  ]);
});

test('a note that is the rejected part of an accepted mutation is kept', async () => {
  const device = await createSyncedDevice({ song: [song] });
  device.server.getRejectedParts = () => [{ partId: 'text', rejection: 'limitExceeded' }];
  await device.commitMutations({
    name: 'updateSongNote',
    songId: song.id,
    changes: { text: { value: 'Capo 2', base: '' } },
  });

  await pushMutations(device.context);

  expect(await device.readRows(rejectedNotes)).toMatchObject([{ documentName: song.title, text: 'Capo 2' }]);
});

test('of consecutive rejected edits of a note only the last is kept', async () => {
  const device = await createSyncedDevice({ setlist: [setlist] });
  device.server.getRejection = () => 'storageFull';
  await device.commitMutations(buildNotesEdit('Wear'), buildNotesEdit('Wear black', 'Wear'));

  await pushMutations(device.context);

  expect(await device.readRows(rejectedNotes)).toMatchObject([{ text: 'Wear black' }]);
});
