import { outbox } from '../../apps/mobile/src/database/sync-tables.ts';
import { setlistItems, songs } from '../../apps/mobile/src/database/view-tables.ts';
import {
  buildAddItems,
  buildCreateSetlist,
  buildCreateSong,
  buildUpdateDisplayName,
  buildUpdateSong,
  fetchConflictBodies,
  fetchItemIds,
} from '../../apps/server/test/builders.ts';
import { setUpTestServer } from '../../apps/server/test/set-up-test-server.ts';
import { createBackup, createDevice, PAST_REPLAY_PERIOD_MS, type TestDevice } from './test-device.ts';

const testServer = setUpTestServer();

async function createLibrary() {
  const phone = await createDevice(testServer);
  const creation = buildCreateSong({ body: 'First' });
  await phone.edit(creation);
  return { phone, tablet: await createDevice(testServer, phone), songId: creation.songId };
}

async function editSong(device: TestDevice, songId: string, fields: object) {
  await device.edit(buildUpdateSong(songId, fields, await device.client.fetchContent('song', songId)));
}

describe("a stale tablet's rename keeps the phone's twelve items", () => {
  async function createStaleTablet(isSetlistInBackup: boolean) {
    const { phone, tablet, songId } = await createLibrary();
    const creation = buildCreateSetlist(null, { name: 'Friday' });
    const { setlistId } = creation;
    if (isSetlistInBackup) await phone.edit(creation);
    const restoreBackup = await createBackup(testServer);
    if (!isSetlistInBackup) await phone.edit(creation);
    await tablet.sync();
    await phone.edit(buildAddItems(setlistId, Array(12).fill(songId)));
    await restoreBackup();
    await tablet.signIn();
    await tablet.edit({
      name: 'updateSetlist',
      setlistId,
      changes: { name: { base: 'Friday', value: 'Saturday' } },
    });
    return { phone, tablet, setlistId, restoreBackup };
  }

  test.each([true, false])('when the backup holds the setlist: %s', async (isSetlistInBackup) => {
    const { phone, setlistId } = await createStaleTablet(isSetlistInBackup);

    await phone.signIn();

    expect(await phone.client.fetchContent('setlist', setlistId)).toMatchObject({ name: 'Saturday' });
    expect(await phone.readRows(setlistItems)).toHaveLength(12);
  });

  test.each(['phone', 'tablet'])('after a second restore, when the %s returns first', async (firstName) => {
    const { phone, tablet, setlistId, restoreBackup } = await createStaleTablet(false);
    await restoreBackup();

    for (const device of firstName === 'phone' ? [phone, tablet] : [tablet, phone]) await device.signIn();

    expect(await phone.client.fetchContent('setlist', setlistId)).toMatchObject({ name: 'Saturday' });
    expect(await fetchItemIds(phone.client, setlistId)).toHaveLength(12);
  });
});

test("a stale tablet's edit reverts neither the title nor the tags", async () => {
  const { phone, tablet, songId } = await createLibrary();
  const restoreBackup = await createBackup(testServer);
  await editSong(phone, songId, { title: 'Slow River', tags: ['folk'] });
  await restoreBackup();
  await editSong(await tablet.signIn(), songId, { bpm: 92 });

  await phone.signIn();

  expect(await phone.readRows(songs)).toMatchObject([{ title: 'Slow River', tags: ['folk'], bpm: 92 }]);
});

test('a replay keeps its original time, so an edit after the restore wins', async () => {
  const { phone, tablet, songId } = await createLibrary();
  const restoreBackup = await createBackup(testServer);
  await editSong(phone, songId, { title: 'Earlier' });
  await restoreBackup();
  await editSong(await tablet.signIn(), songId, { title: 'Later' });

  await phone.signIn();

  expect(await phone.readRows(songs)).toMatchObject([{ title: 'Later' }]);
});

test('replays precede the edits that were still unsent', async () => {
  const { phone, songId } = await createLibrary();
  const restoreBackup = await createBackup(testServer);
  await phone.edit({ name: 'deleteSong', songId });
  await phone.editOffline({ name: 'restoreSong', songId });
  await restoreBackup();

  await phone.signIn();

  expect(await phone.client.fetchContent('song', songId)).toMatchObject({ deletedAt: null });
});

test('replayed mutations survive a second restore', async () => {
  const { phone, songId } = await createLibrary();
  const restoreBackup = await createBackup(testServer);
  await editSong(phone, songId, { title: 'Slow River' });
  await restoreBackup();
  await phone.signIn();
  await restoreBackup();

  await phone.signIn();

  expect(await phone.client.fetchContent('song', songId)).toMatchObject({ title: 'Slow River' });
});

test('an item that was removed between two restores stays removed, when the second is of an older backup', async () => {
  const { phone, songId } = await createLibrary();
  const restoreOlderBackup = await createBackup(testServer);
  const creation = buildCreateSetlist(null);
  const { setlistId } = creation;
  const addition = buildAddItems(setlistId, [songId]);
  await phone.edit(creation);
  await phone.edit(addition);
  const restoreNewerBackup = await createBackup(testServer);
  await restoreNewerBackup();
  await phone.signIn();
  await phone.edit({ name: 'removeSetlistItems', setlistId, itemIds: [addition.items[0].id] });
  await restoreOlderBackup();

  await phone.signIn();

  expect(await fetchItemIds(phone.client, setlistId)).toEqual([]);
});

test.each([
  ['is in the backup', false],
  ['was created after the backup', true],
])(
  'a song that %s ends as its last sheet, with no conflict, when a reader returns first',
  async (_title, isNew) => {
    const library = await createLibrary();
    const { phone, tablet } = library;
    const restoreBackup = await createBackup(testServer);
    const creation = buildCreateSong();
    if (isNew) await phone.edit(creation);
    const { songId } = isNew ? creation : library;
    for (const body of ['Second', 'Third']) await editSong(phone, songId, { body });
    await tablet.sync();
    await restoreBackup();

    for (const device of [tablet, phone, tablet]) await device.signIn();

    expect(await tablet.client.fetchContent('song', songId)).toMatchObject({ body: 'Third' });
    expect(await fetchConflictBodies(tablet.client)).toEqual([]);
    expect(await tablet.readRows(outbox)).toEqual([]);
  },
);

describe("when the author's phone never returns", () => {
  test('another device recovers an account and a song that the backup lacks', async () => {
    const restoreBackup = await createBackup(testServer);
    const { phone, tablet, songId } = await createLibrary();
    await phone.edit(buildUpdateDisplayName('Ana'));
    await tablet.sync();
    await restoreBackup();

    const { client } = await tablet.signIn();

    expect(await client.fetchContent('song', songId)).toMatchObject({ body: 'First' });
    expect(await client.fetchContent('profile', client.userId)).toMatchObject({ displayName: 'Ana' });
  });

  test("another device's newer sheet is recovered after the replay period", async () => {
    const { phone, tablet, songId } = await createLibrary();
    const restoreBackup = await createBackup(testServer);
    await editSong(phone, songId, { body: 'Second' });
    await tablet.sync();
    await restoreBackup();
    await tablet.signIn();

    testServer.clock.advanceTime(PAST_REPLAY_PERIOD_MS);
    await tablet.sync();

    expect(await tablet.readRows(songs)).toMatchObject([{ body: 'Second' }]);
  });
});

test('an account that was created and deleted after the backup does not get its id again', async () => {
  const restoreBackup = await createBackup(testServer);
  const { userId, email } = await testServer.signIn();
  await restoreBackup([userId]);

  expect((await testServer.signIn(email)).userId).not.toBe(userId);
});
