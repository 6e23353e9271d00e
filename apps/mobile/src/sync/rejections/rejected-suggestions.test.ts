import { randomUUID } from 'node:crypto';

import { buildDocumentId, pickSheet } from '@setlist/protocol';
import { buildSong, OTHER_USER_ID } from '../../../test/builders.ts';
import { createSyncedDevice } from '../../../test/synced-device.ts';
import { rejectedNotes, rejectedSongEdits } from '../../database/sync-tables.ts';
import { pullDocuments } from '../pull-documents.ts';
import { pushMutations } from '../push-mutations.ts';

test('a suggestion for a song that was unshared meanwhile keeps its sheet and its message', async () => {
  const song = buildSong({ ownerId: OTHER_USER_ID });
  const documentId = buildDocumentId('song', song.id);
  const device = await createSyncedDevice({ song: [song] });
  const baseSheet = pickSheet(song);
  await device.commitMutations({
    name: 'createSongSuggestion',
    suggestionId: randomUUID(),
    bandId: randomUUID(),
    songId: song.id,
    fields: { baseSheet, proposedSheet: { ...baseSheet, body: 'G Am7' }, message: 'As recorded' },
  });
  device.server.removeDocument(documentId);
  device.server.getRejection = () => 'noAccess';
  await pullDocuments(device.context, [documentId]);

  await pushMutations(device.context);

  expect(await device.readRows(rejectedSongEdits)).toMatchObject([
    { fields: { title: song.title, body: 'G Am7' } },
  ]);
  expect(await device.readRows(rejectedNotes)).toMatchObject([{ text: 'As recorded' }]);
});
