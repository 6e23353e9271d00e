import { buildDocumentId, parseDocuments } from '@setlist/protocol';
import { buildSetlist, buildSong } from '../../test/builders.ts';
import { createSyncedDevice } from '../../test/synced-device.ts';
import { outbox, unreadableDocuments } from '../database/sync-tables.ts';
import { setlists, songs } from '../database/view-tables.ts';
import { compareManifest } from './pull-documents.ts';
import { pushMutations } from './push-mutations.ts';

const setlist = buildSetlist({ kind: 'show' });

/** Returns a device whose server has given its setlist a kind that the app does not know, and added a song. */
async function createOutdatedDevice() {
  const device = await createSyncedDevice({ setlist: [setlist] });
  const { queryDocuments } = device.services.backend;
  jest.spyOn(device.services.backend, 'queryDocuments').mockImplementation(async (...parameters) => {
    const result = await queryDocuments(...parameters);
    return { ...result, ...parseDocuments(result.documents) };
  });
  device.server.putDocument('setlist', { ...setlist, kind: 'festival' as never });
  device.server.putDocument('song', buildSong());
  await compareManifest(device.context);
  return device;
}

test('an unreadable document does not stop the others', async () => {
  expect(await (await createOutdatedDevice()).readRows(songs)).toHaveLength(1);
});

test('an unreadable document is kept, and its last readable copy is shown', async () => {
  const { readRows } = await createOutdatedDevice();

  expect(await readRows(unreadableDocuments)).toMatchObject([
    { document: { content: { kind: 'festival' } } },
  ]);
  expect(await readRows(setlists)).toMatchObject([{ kind: 'show' }]);
});

test('the manifest is not downloaded again for an unreadable document or an unknown kind', async () => {
  const { services, server, context } = await createOutdatedDevice();
  const document = { documentId: 'lineup:1', version: '1', updatedAt: 0, kind: 'lineup', content: {} };
  const manifest = { ...server.getManifest(), [document.documentId]: document.version };
  jest.spyOn(server, 'getManifest').mockReturnValue(manifest);
  jest.spyOn(server, 'getDocument').mockReturnValueOnce(document as never);
  await compareManifest(context);
  const fetchManifest = jest.spyOn(services.backend, 'fetchManifest');

  await compareManifest(context);

  expect(await fetchManifest.mock.results[0].value).toBeUndefined();
});

test('an edit of an unreadable document leaves the outbox', async () => {
  const { context, commitMutations, readRows } = await createOutdatedDevice();
  const changes = { name: { base: setlist.name, value: 'Saturday' } };
  await commitMutations({ name: 'updateSetlist', setlistId: setlist.id, changes });

  await pushMutations(context);

  expect(await readRows(outbox)).toEqual([]);
});

test.each(['readable', 'missing'])('an unreadable document is dropped when it is %s again', async (state) => {
  const { server, context, readRows } = await createOutdatedDevice();
  if (state === 'readable') server.putDocument('setlist', setlist);
  else server.removeDocument(buildDocumentId('setlist', setlist.id));

  await compareManifest(context);

  expect(await readRows(unreadableDocuments)).toEqual([]);
});
