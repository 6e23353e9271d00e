import { API_PATHS } from '@setlist/protocol';

import type { ApiClient } from '../../dev/api-client.ts';
import {
  buildUpdateDisplayName,
  buildUpdateNote,
  buildUpdateSong,
  buildUpload,
  createArtist,
  createBandWithSharedSong,
  createConflict,
  createSetlist,
  createSong,
} from '../../test/builders.ts';
import { setUpTestServer } from '../../test/set-up-test-server.ts';

const testServer = setUpTestServer();

async function deleteAccount(client: ApiClient) {
  expect((await client.sendRequest({ method: 'DELETE', url: API_PATHS.account })).json()).toEqual({
    ok: true,
  });
}

test("removes the user's address and all of their own text", async () => {
  const { member, songId } = await createBandWithSharedSong(testServer);
  await createSong(member, {
    title: 'Private title',
    artistId: await createArtist(member, 'Private artist'),
  });
  await member.applyMutations(
    buildUpdateDisplayName('Private name'),
    buildUpdateNote(songId, 'Private note'),
    buildUpdateSong(songId, { body: 'Private lyric', tags: ['Private tag'] }),
  );
  await createConflict(member, songId);
  expect(await testServer.dumpRows()).toContain('Private lyric');

  await deleteAccount(member);

  expect(await testServer.dumpRows()).not.toMatch(new RegExp(`Private |${member.email}`));
});

test('revokes the tokens of every device', async () => {
  const phone = await testServer.signIn();
  const tablet = await testServer.signIn(phone.email);

  await deleteAccount(phone);

  expect((await tablet.sendRequest({ url: API_PATHS.manifest })).statusCode).toBe(401);
});

test("deletes the user's bands and leaves their members' songs", async () => {
  const { owner, member, bandId, songId } = await createBandWithSharedSong(testServer);

  await deleteAccount(owner);

  expect(await member.fetchContent('band', bandId)).toBeUndefined();
  expect(await member.fetchContent('song', songId)).toMatchObject({ deletedAt: null });
});

describe.each(['member', 'former member'])("in another user's band, as a %s,", (role) => {
  async function deleteMemberAccount() {
    const { owner, member, bandId, songId } = await createBandWithSharedSong(testServer);
    const { setlistId } = await createSetlist(member, bandId, [songId]);
    await member.applyMutations({ name: 'setVote', bandId, songId, value: 1 });
    if (role === 'former member') await member.applyMutations({ name: 'leaveBand', bandId });
    await deleteAccount(member);
    return { owner, member, bandId, songId, setlistId };
  }

  test('turns shared songs into tombstones', async () => {
    const { owner, songId } = await deleteMemberAccount();

    expect(await owner.fetchContent('song', songId)).toMatchObject({
      isErased: true,
      deletedAt: testServer.clock.getTime(),
    });
  });

  test('leaves entries with no author and without the vote', async () => {
    const { owner, bandId, songId } = await deleteMemberAccount();

    expect(await owner.fetchContent('repertoireEntry', bandId, songId)).toMatchObject({
      addedBy: null,
      score: 0,
    });
  });

  test("passes setlists to the band's owner", async () => {
    const { owner, setlistId } = await deleteMemberAccount();

    expect(await owner.fetchContent('setlist', setlistId)).toMatchObject({ ownerId: owner.userId });
  });

  test('leaves no trace of the user id once no band refers to the tombstones', async () => {
    const { owner, member, bandId } = await deleteMemberAccount();
    await owner.applyMutations({ name: 'deleteBand', bandId });

    await testServer.runCleanup();

    expect(await testServer.dumpRows()).not.toContain(member.userId);
  });
});

test("gives the address a new user id each time, to which the old account's data cannot be uploaded", async () => {
  const first = await testServer.signIn();
  const song = await first.fetchDocument(`song:${await createSong(first)}`);
  await deleteAccount(first);
  const second = await testServer.signIn(first.email);
  await deleteAccount(second);

  const third = await testServer.signIn(first.email);

  expect(new Set([first.userId, second.userId, third.userId]).size).toBe(3);
  expect(await third.tryMutation(buildUpload(song))).toBe('noAccess');
});
