import { outbox } from '../../apps/mobile/src/database/sync-tables.ts';
import { setlists } from '../../apps/mobile/src/database/view-tables.ts';
import {
  buildAddItems,
  buildCreateBand,
  buildCreateSetlist,
  buildCreateSong,
  buildUpdateSong,
  fetchItemIds,
} from '../../apps/server/test/builders.ts';
import { setUpTestServer } from '../../apps/server/test/set-up-test-server.ts';
import { createBackup, createDevice, PAST_REPLAY_PERIOD_MS, type TestDevice } from './test-device.ts';

const testServer = setUpTestServer();

async function joinBand(device: TestDevice, bandId: string, member: TestDevice) {
  await device.client.joinBand(bandId, member.client);
  await device.sync();
  await member.sync();
}

/** Returns a band of three, in whose repertoire `author` has a song. */
async function createBand() {
  const [owner, author, member] = [
    await createDevice(testServer),
    await createDevice(testServer),
    await createDevice(testServer),
  ] as const;
  const [bandCreation, songCreation] = [buildCreateBand(), buildCreateSong({ body: 'Shared' })];
  const [{ bandId }, { songId }] = [bandCreation, songCreation];
  await owner.edit(bandCreation);
  await joinBand(author, bandId, owner);
  await joinBand(member, bandId, owner);
  await author.edit(songCreation, { name: 'addRepertoireEntry', bandId, songId });
  await member.sync();
  const writePrivateText = buildUpdateSong(songId, { body: 'Private' }, { body: 'Shared' });
  return { owner, author, member, bandId, songId, writePrivateText };
}

async function isMember(device: TestDevice, bandId: string) {
  return (await device.client.fetchContent('band', bandId)) !== undefined;
}

describe('a band setlist that was made after the backup', () => {
  async function loseSetlist() {
    const band = await createBand();
    const restoreBackup = await createBackup(testServer);
    const creation = buildCreateSetlist(band.bandId);
    await band.owner.edit(creation);
    await band.member.sync();
    return { ...band, restoreBackup, setlistId: creation.setlistId };
  }

  test("returns to every phone with a bandmate's items, when that bandmate replays first", async () => {
    const { owner, member, songId, setlistId, restoreBackup } = await loseSetlist();
    await member.edit(buildAddItems(setlistId, [songId]));
    await restoreBackup();

    await member.signIn();
    await owner.signIn();
    await member.sync();

    expect(await member.readRows(setlists)).toHaveLength(1);
    expect(await fetchItemIds(owner.client, setlistId)).toHaveLength(1);
    expect(member.rejections).toEqual([]);
  });

  test('receives an edit that was unsent at the restore', async () => {
    const { owner, member, songId, setlistId, restoreBackup } = await loseSetlist();
    await member.editOffline(buildAddItems(setlistId, [songId]));
    await restoreBackup();

    await member.signIn();
    await owner.signIn();
    await member.sync();

    expect(await fetchItemIds(owner.client, setlistId)).toHaveLength(1);
  });

  test('blocks no other replay while it is missing', async () => {
    const { member, bandId, songId, setlistId, restoreBackup } = await loseSetlist();
    await member.edit(buildAddItems(setlistId, [songId]), { name: 'setVote', bandId, songId, value: 1 });
    await restoreBackup();

    const { client } = await member.signIn();

    expect(await client.fetchContent('repertoireEntry', bandId, songId)).toMatchObject({ score: 1 });
  });

  test('has its edits reported if it is still missing after the replay period', async () => {
    const { member, songId, setlistId, restoreBackup } = await loseSetlist();
    await member.edit(buildAddItems(setlistId, [songId]));
    await restoreBackup();
    await member.signIn();

    testServer.clock.advanceTime(PAST_REPLAY_PERIOD_MS);
    await member.sync();

    expect(member.rejections).toMatchObject([{ rejection: 'noAccess' }]);
    expect(await member.readRows(outbox)).toEqual([]);
  });
});

test('a vote waits for an entry that another phone replays later', async () => {
  const { owner, member, bandId } = await createBand();
  const restoreBackup = await createBackup(testServer);
  const creation = buildCreateSong();
  const { songId } = creation;
  await owner.edit(creation, { name: 'addRepertoireEntry', bandId, songId });
  await member.edit({ name: 'setVote', bandId, songId, value: 1 });
  await restoreBackup();

  for (const device of [member, owner, member]) await device.signIn();

  expect(await owner.client.fetchContent('repertoireEntry', bandId, songId)).toMatchObject({ score: 1 });
});

describe('later text stays unreadable', () => {
  test("to a removed member, when the text's author returns before the band's owner", async () => {
    const { owner, author, member, bandId, songId, writePrivateText } = await createBand();
    const restoreBackup = await createBackup(testServer);
    await owner.edit({ name: 'removeBandMember', bandId, userId: member.client.userId });
    await author.edit(writePrivateText);
    await restoreBackup();

    for (const device of [member, author, member]) await device.signIn();

    expect(await author.client.fetchContent('song', songId)).toMatchObject({ body: 'Private' });
    expect(await member.client.fetchContent('song', songId)).toBeUndefined();
  });

  test.each(['the same', 'another'])(
    'to a band that %s device unshared the song from',
    async (deviceName) => {
      const { author, member, bandId, songId, writePrivateText } = await createBand();
      const unsharingDevice = deviceName === 'another' ? await createDevice(testServer, author) : author;
      const restoreBackup = await createBackup(testServer);
      await unsharingDevice.edit({ name: 'unshareSong', bandId, songId, setlistIds: [] });
      await author.edit(writePrivateText);
      await restoreBackup();

      for (const device of [author, member]) await device.signIn();

      expect(await author.client.fetchContent('song', songId)).toMatchObject({ body: 'Private' });
      expect(await member.client.fetchContent('song', songId)).toBeUndefined();
    },
  );

  test('when one batch edited the song, shared it again and unshared it', async () => {
    const { author, member, bandId, songId, writePrivateText } = await createBand();
    const restoreBackup = await createBackup(testServer);
    await author.edit(
      writePrivateText,
      { name: 'addRepertoireEntry', bandId, songId },
      { name: 'unshareSong', bandId, songId, setlistIds: [] },
    );
    await restoreBackup();

    for (const device of [author, member]) await device.signIn();

    expect(await member.client.fetchContent('song', songId)).toBeUndefined();
  });

  test('when a device that only read it returns first', async () => {
    const { author, member, bandId, songId, writePrivateText } = await createBand();
    const tablet = await createDevice(testServer, author);
    const restoreBackup = await createBackup(testServer);
    await author.edit({ name: 'unshareSong', bandId, songId, setlistIds: [] }, writePrivateText);
    await tablet.sync();
    await restoreBackup();

    for (const device of [tablet, member]) await device.signIn();

    expect(await member.client.fetchContent('song', songId)).toMatchObject({ body: 'Shared' });
  });
});

describe('a user who joined after the backup', () => {
  async function loseJoin() {
    const band = await createBand();
    const restoreBackup = await createBackup(testServer);
    const newMember = await createDevice(testServer);
    await joinBand(newMember, band.bandId, band.owner);
    return { ...band, newMember, restoreBackup };
  }

  test('is a member again, with no invite code and no other phone', async () => {
    const { newMember, bandId, restoreBackup } = await loseJoin();
    await restoreBackup();

    expect(await isMember(await newMember.signIn(), bandId)).toBe(true);
  });

  test('and was then removed does not return with an older receipt', async () => {
    const { owner, newMember, bandId, restoreBackup } = await loseJoin();
    await owner.edit({ name: 'removeBandMember', bandId, userId: newMember.client.userId });
    await restoreBackup();

    for (const device of [owner, newMember]) await device.signIn();

    expect(await isMember(newMember, bandId)).toBe(false);
  });
});

test('a band that was created after the backup returns with its members', async () => {
  const restoreBackup = await createBackup(testServer);
  const { owner, author, member, songId } = await createBand();
  await restoreBackup();

  for (const device of [member, author, owner, author, member]) await device.signIn();

  expect(await member.client.fetchContent('song', songId)).toMatchObject({ body: 'Shared' });
});

test('a member who left stays out', async () => {
  const { owner, member, bandId } = await createBand();
  const restoreBackup = await createBackup(testServer);
  await member.edit({ name: 'leaveBand', bandId });
  await restoreBackup();

  for (const device of [member, owner]) await device.signIn();

  expect(await isMember(member, bandId)).toBe(false);
});

test('a member who left and joined again stays in', async () => {
  const { owner, member, bandId } = await createBand();
  const restoreBackup = await createBackup(testServer);
  await member.edit({ name: 'leaveBand', bandId });
  await joinBand(member, bandId, owner);
  await restoreBackup();

  expect(await isMember(await member.signIn(), bandId)).toBe(true);
});

test('a member whose leaving was unsent when they joined again stays in', async () => {
  const { owner, member, bandId } = await createBand();
  const tablet = await createDevice(testServer, member);
  const restoreBackup = await createBackup(testServer);
  await tablet.editOffline({ name: 'leaveBand', bandId });
  await joinBand(member, bandId, owner);
  await restoreBackup();

  for (const device of [member, tablet]) await device.signIn();

  expect(await isMember(member, bandId)).toBe(true);
});

test.each([0, PAST_REPLAY_PERIOD_MS])(
  'an unsent removal also ends a join that returns %i ms after the restore',
  async (delayMs) => {
    const { owner, bandId } = await createBand();
    const restoreBackup = await createBackup(testServer);
    const newMember = await createDevice(testServer);
    await newMember.client.joinBand(bandId, owner.client);
    await newMember.sync();
    await owner.editOffline({ name: 'removeBandMember', bandId, userId: newMember.client.userId });
    await restoreBackup();
    testServer.clock.advanceTime(delayMs);

    for (const device of [owner, newMember]) await device.signIn();

    expect(await isMember(newMember, bandId)).toBe(false);
  },
);
