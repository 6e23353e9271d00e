import { API_PATHS } from '@setlist/protocol';

import {
  buildAddItems,
  buildCreateBand,
  buildCreateSetlist,
  buildCreateSong,
  buildCreateSuggestion,
  buildReplaceSong,
  buildSetRole,
  createBand,
} from '../../apps/server/test/builders.ts';
import { setUpTestServer } from '../../apps/server/test/set-up-test-server.ts';
import { createBackup, createDevice, type TestDevice } from './test-device.ts';

const testServer = setUpTestServer();

/** Returns a band of two whose repertoire has a song of `member`, and a backup of that state. */
async function createBandWithBackup() {
  const [owner, member] = [await createDevice(testServer), await createDevice(testServer)];
  const bandId = await createBand(owner.client, member.client);
  const creation = buildCreateSong();
  const { songId } = creation;
  await member.edit(creation, { name: 'addRepertoireEntry', bandId, songId });
  await owner.sync();
  return { owner, member, bandId, songId, restoreBackup: await createBackup(testServer) };
}

async function transferBand(owner: TestDevice, bandId: string, member: TestDevice) {
  await owner.client.postJson(API_PATHS.bandTransfers, { bandId, ownerId: member.client.userId });
  await owner.sync();
  await member.sync();
}

test("an admin's rename is restored before the owner who named them returns", async () => {
  const { owner, member, bandId, restoreBackup } = await createBandWithBackup();
  await owner.edit(buildSetRole(bandId, member.client));
  await member.edit({ name: 'updateBand', bandId, changes: { name: { value: 'South', base: 'North' } } });
  await restoreBackup();

  await member.signIn();

  expect(await member.client.fetchContent('band', bandId)).toMatchObject({ name: 'South' });
});

test('a former owner who named an admin before the transfer sees no rejection', async () => {
  const { owner, member, bandId, restoreBackup } = await createBandWithBackup();
  await owner.edit(buildSetRole(bandId, member.client));
  await transferBand(owner, bandId, member);
  await restoreBackup();

  await owner.signIn();

  expect(await owner.client.fetchContent('band', bandId)).toMatchObject({ ownerId: member.client.userId });
  expect(owner.rejections).toEqual([]);
});

test('an owner who transferred the band and left is gone again, although they return first', async () => {
  const { owner, member, bandId, restoreBackup } = await createBandWithBackup();
  await transferBand(owner, bandId, member);
  await owner.edit({ name: 'leaveBand', bandId });
  await restoreBackup();

  await owner.signIn();
  await member.signIn();
  await owner.sync();

  expect((await member.client.fetchContent('band', bandId))?.members).toMatchObject([{ role: 'owner' }]);
  expect(owner.rejections).toEqual([]);
});

test("a founder who left is gone again after the replay of the band's creation", async () => {
  const [founder, member] = [await createDevice(testServer), await createDevice(testServer)];
  const restoreBackup = await createBackup(testServer);
  const creation = buildCreateBand();
  const { bandId } = creation;
  await founder.edit(creation);
  await member.client.joinBand(bandId, founder.client);
  await transferBand(founder, bandId, member);
  await founder.edit({ name: 'leaveBand', bandId });
  await restoreBackup();

  await founder.signIn();
  await member.signIn();
  await founder.sync();

  expect((await member.client.fetchContent('band', bandId))?.members).toMatchObject([
    { userId: member.client.userId, role: 'owner' },
  ]);
});

test("a transferred band outlives the repeated deletion of its former owner's account", async () => {
  const { owner, member, bandId, restoreBackup } = await createBandWithBackup();
  await transferBand(owner, bandId, member);
  await owner.client.sendRequest({ method: 'DELETE', url: API_PATHS.account });
  await restoreBackup([owner.client.userId], [bandId]);

  await member.signIn();

  expect(await member.client.fetchContent('band', bandId)).toMatchObject({ ownerId: member.client.userId });
});

test('a decision waits for its suggestion, whose author returns later', async () => {
  const { owner: author, member, bandId, songId, restoreBackup } = await createBandWithBackup();
  const creation = buildCreateSuggestion(bandId, songId);
  const { suggestionId } = creation;
  await author.edit(creation);
  await member.edit({ name: 'setSuggestionStatus', bandId, songId, suggestionId, status: 'declined' });
  await restoreBackup();

  await member.signIn();
  await author.signIn();
  await member.sync();

  expect(await author.client.fetchContent('songSuggestion', suggestionId)).toMatchObject({
    status: 'declined',
  });
});

test('a vote and an item that are replayed after a later corrected copy reach that copy', async () => {
  const { owner, member, bandId, songId, restoreBackup } = await createBandWithBackup();
  const [setlistCreation, copyCreation] = [buildCreateSetlist(bandId), buildCreateSong()];
  const [{ setlistId }, { songId: copyId }] = [setlistCreation, copyCreation];
  await member.edit(
    { name: 'setVote', bandId, songId, value: 1 },
    setlistCreation,
    buildAddItems(setlistId, [songId]),
  );
  await owner.edit(copyCreation, buildReplaceSong(bandId, songId, copyId));
  await restoreBackup();

  await owner.signIn();
  await member.signIn();

  expect(await owner.client.fetchContent('repertoireEntry', bandId, copyId)).toMatchObject({ score: 1 });
  expect((await owner.client.fetchContent('setlist', setlistId))?.items).toMatchObject([{ songId: copyId }]);
});
