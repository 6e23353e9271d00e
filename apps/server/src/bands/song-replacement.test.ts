import { buildPageImagePath } from '@setlist/protocol';

import { buildUploadRequest } from '../../dev/page-images.ts';
import {
  buildAddItems,
  buildReplaceSong,
  createBandWithSharedSong,
  createSetlist,
  createSong,
} from '../../test/builders.ts';
import { setUpTestServer } from '../../test/set-up-test-server.ts';
import { buildTestImage } from '../../test/test-images.ts';

const testServer = setUpTestServer();

/** Returns a band whose setlist and repertoire hold the song of `member`, and the owner's copy of it. */
async function createBandWithCopy() {
  const band = await createBandWithSharedSong(testServer);
  const { owner, bandId, songId } = band;
  const { setlistId, itemIds } = await createSetlist(owner, bandId, [songId]);
  const copyId = await createSong(owner);
  return {
    ...band,
    setlistId,
    itemId: itemIds[0]!,
    copyId,
    replaceSong: () => owner.applyMutations(buildReplaceSong(bandId, songId, copyId)),
    fetchItems: async () => (await owner.fetchContent('setlist', setlistId))?.items,
  };
}

test('the copy takes over the entry with its votes', async () => {
  const { member, bandId, songId, copyId, replaceSong } = await createBandWithCopy();
  await member.applyMutations({ name: 'setVote', bandId, songId, value: 1 });

  await replaceSong();

  expect(await member.fetchContent('repertoireEntry', bandId, copyId)).toMatchObject({
    score: 1,
    ownVote: 1,
  });
  expect(await member.fetchContent('repertoireEntry', bandId, songId)).toBeUndefined();
});

test('an item keeps its id, key and note', async () => {
  const { member, setlistId, itemId, copyId, replaceSong, fetchItems } = await createBandWithCopy();
  const changes = { keyOverride: { value: 2, base: 0 }, note: { value: 'Slow', base: null } };
  await member.applyMutations({ name: 'updateSetlistItem', setlistId, itemId, changes });

  await replaceSong();

  expect(await fetchItems()).toMatchObject([{ id: itemId, songId: copyId, keyOverride: 2, note: 'Slow' }]);
});

test('the band reads the copy in place of the replaced song', async () => {
  const { owner, member, songId, copyId, replaceSong } = await createBandWithCopy();

  await replaceSong();

  expect(await member.fetchContent('song', copyId)).toBeDefined();
  expect(await owner.fetchContent('song', songId)).toBeUndefined();
});

test('a vote that names the replaced song counts for the copy', async () => {
  const { owner, bandId, songId, copyId, replaceSong } = await createBandWithCopy();
  await replaceSong();

  await owner.applyMutations({ name: 'setVote', bandId, songId, value: -1 });

  expect(await owner.fetchContent('repertoireEntry', bandId, copyId)).toMatchObject({ score: -1 });
});

test('an item that the owner of the song added before the replacement gets the copy when it arrives', async () => {
  const { member, setlistId, songId, copyId, replaceSong, fetchItems } = await createBandWithCopy();
  testServer.clock.advanceTime(1_000);
  const createdAt = testServer.clock.getTime();
  testServer.clock.advanceTime(1_000);
  await replaceSong();

  await member.applyMutations({ ...buildAddItems(setlistId, [songId]), createdAt });

  expect(await fetchItems()).toMatchObject([{ songId: copyId }, { songId: copyId }]);
});

describe('a replacement that arrives after an item which was added later', () => {
  async function replaceSongAfterAddition(authorName: 'member' | 'owner') {
    const band = await createBandWithCopy();
    const { owner, bandId, setlistId, songId, copyId } = band;
    testServer.clock.advanceTime(1_000);
    const createdAt = testServer.clock.getTime();
    testServer.clock.advanceTime(1_000);
    await band[authorName].applyMutations(buildAddItems(setlistId, [songId], band.itemId));
    await owner.applyMutations({ ...buildReplaceSong(bandId, songId, copyId), createdAt });
    return band;
  }

  test("leaves that item if the song's owner added it", async () => {
    const { songId, copyId, fetchItems } = await replaceSongAfterAddition('member');

    expect(await fetchItems()).toMatchObject([{ songId: copyId }, { songId }]);
  });

  test("keeps the song readable if the song's owner added it", async () => {
    const { owner, songId } = await replaceSongAfterAddition('member');

    expect(await owner.fetchContent('song', songId)).toBeDefined();
  });

  test('gives that item the copy if a bandmate added it', async () => {
    const { copyId, fetchItems } = await replaceSongAfterAddition('owner');

    expect(await fetchItems()).toMatchObject([{ songId: copyId }, { songId: copyId }]);
  });
});

test('the owner of the replaced song can share it again', async () => {
  const { owner, member, bandId, songId, replaceSong } = await createBandWithCopy();
  await replaceSong();
  testServer.clock.advanceTime(1_000);

  await member.applyMutations({ name: 'addRepertoireEntry', bandId, songId });

  expect(await owner.fetchContent('repertoireEntry', bandId, songId)).toBeDefined();
});

test('a member replaces the song of an entry that they added', async () => {
  const { member, bandId, songId } = await createBandWithCopy();

  expect(await member.tryMutation(buildReplaceSong(bandId, songId, await createSong(member)))).toBe(
    'accepted',
  );
});

test("another user's private song cannot be the copy", async () => {
  const { owner, member, bandId, songId } = await createBandWithCopy();
  const replacement = buildReplaceSong(bandId, songId, await createSong(member));

  expect(await owner.tryMutation(replacement)).toBe('noAccess');
});

test('the copy has the page images, which its owner never uploaded', async () => {
  const { owner, member, bandId } = await createBandWithSharedSong(testServer);
  const image = buildTestImage();
  const songId = await createSong(member, { pages: [image.page] });
  await member.sendRequest(buildUploadRequest(songId, image));
  await member.applyMutations({ name: 'addRepertoireEntry', bandId, songId });
  const copyId = await createSong(owner, { pages: [image.page] });

  await owner.applyMutations(buildReplaceSong(bandId, songId, copyId));

  const url = buildPageImagePath({ songId: copyId, hash: image.page.hash });
  expect((await member.sendRequest({ url })).statusCode).toBe(200);
});

test('an edit that names the replaced song does not share a copy that was unshared', async () => {
  const { owner, bandId, songId, copyId, replaceSong } = await createBandWithCopy();
  await replaceSong();
  await owner.applyMutations({ name: 'unshareSong', bandId, songId: copyId, setlistIds: [] });

  expect(await owner.tryMutation({ name: 'addRepertoireEntry', bandId, songId })).toBe('noAccess');
});
