import { randomUUID } from 'node:crypto';

import { buildUpload, createSetlist, createSong } from '../../test/builders.ts';
import { setUpTestServer } from '../../test/set-up-test-server.ts';
import { HOUR_MS } from '../clock.ts';

const testServer = setUpTestServer();
const { clock } = testServer;

const GUEST = { id: randomUUID(), guestName: 'Lia', part: 'Vocals', attendance: 'pending' };
const ITEM_FIELDS = { singerId: GUEST.id, isKeyManual: true, rewriteSemitones: 2 };
const UNKNOWN_SETLIST_FIELDS = { venue: undefined, startTime: undefined, lineup: undefined };

/** Uploads the server's copy of `documentId` with `changes`, dated an hour later. An undefined value is not sent. */
async function uploadNewerCopy(client, documentId: string, changes: object) {
  const document = await client.fetchDocument(documentId);
  clock.advanceTime(HOUR_MS);
  await client.applyMutations(buildUpload(document, changes, { updatedAt: clock.getTime() }));
}

/** Creates a setlist with a venue, a lineup and one item that has `ITEM_FIELDS`. `item` is that item without them. */
async function createPlannedSetlist() {
  const client = await testServer.signIn();
  const songId = await createSong(client);
  const { setlistId, itemIds } = await createSetlist(client, null, [songId]);
  const item = { id: itemIds[0], kind: 'song', songId, keyOverride: 3, note: null };
  const uploadSetlist = (changes) => uploadNewerCopy(client, `setlist:${setlistId}`, changes);
  await uploadSetlist({ venue: 'Pier', lineup: [GUEST], items: [{ ...item, ...ITEM_FIELDS }] });
  return { item, uploadSetlist, fetchSetlist: () => client.fetchContent('setlist', setlistId) };
}

describe("an older app's upload", () => {
  test("keeps a song's pages", async () => {
    const client = await testServer.signIn();
    const pages = [
      { id: randomUUID(), hash: 'a'.repeat(64), byteCount: 9, width: 3, height: 3, rotation: 0 as const },
    ];
    const songId = await createSong(client, { pages });

    await uploadNewerCopy(client, `song:${songId}`, { title: 'Newer', pages: undefined });

    expect(await client.fetchContent('song', songId)).toMatchObject({ title: 'Newer', pages });
  });

  test("keeps a setlist's venue and lineup", async () => {
    const { uploadSetlist, fetchSetlist } = await createPlannedSetlist();

    await uploadSetlist({ ...UNKNOWN_SETLIST_FIELDS, name: 'Newer' });

    expect(await fetchSetlist()).toMatchObject({ name: 'Newer', venue: 'Pier', lineup: [GUEST] });
  });

  test("keeps an item's singer and the base of its key", async () => {
    const { item, uploadSetlist, fetchSetlist } = await createPlannedSetlist();
    const newItem = { ...item, id: randomUUID() };

    await uploadSetlist({ ...UNKNOWN_SETLIST_FIELDS, items: [newItem, { ...item, note: 'Slowly' }] });

    expect((await fetchSetlist()).items).toEqual([newItem, { ...item, note: 'Slowly', ...ITEM_FIELDS }]);
  });
});

test("a current app's upload removes the optional fields that it omits from an item", async () => {
  const { item, uploadSetlist, fetchSetlist } = await createPlannedSetlist();

  await uploadSetlist({ items: [item] });

  expect((await fetchSetlist()).items).toEqual([item]);
});
