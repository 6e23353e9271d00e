import type { ApiClient } from '../../dev/api-client.ts';
import {
  buildAddItems,
  buildUpdateSong,
  createArtist,
  createBand,
  createBandWithSharedSong,
  createSetlist,
  createSong,
  fetchItemIds,
} from '../../test/builders.ts';
import { setUpTestServer } from '../../test/set-up-test-server.ts';

const testServer = setUpTestServer();

async function canRead(client: ApiClient, documentId: string) {
  return (await client.fetchDocument(documentId)) !== undefined;
}

describe('a shared song', () => {
  test('cannot be passed on to another band', async () => {
    const { owner, songId } = await createBandWithSharedSong(testServer);
    const bandId = await createBand(owner);
    const { setlistId } = await createSetlist(owner, bandId);

    expect(await owner.tryMutation({ name: 'addRepertoireEntry', bandId, songId })).toBe('forbidden');
    expect(await owner.tryMutation(buildAddItems(setlistId, [songId]))).toBe('forbidden');
  });

  test('stays readable through a second band', async () => {
    const { owner, member, bandId, songId } = await createBandWithSharedSong(testServer);
    const secondBandId = await createBand(member, owner);
    await member.applyMutations({ name: 'addRepertoireEntry', bandId: secondBandId, songId });

    await owner.applyMutations({ name: 'deleteBand', bandId });
    expect(await canRead(owner, `song:${songId}`)).toBe(true);

    await owner.applyMutations({ name: 'leaveBand', bandId: secondBandId });
    expect(await canRead(owner, `song:${songId}`)).toBe(false);
  });

  test('is readable until its last reference is removed', async () => {
    const { owner, member, bandId, songId } = await createBandWithSharedSong(testServer);
    const { setlistId, itemIds } = await createSetlist(owner, bandId, [songId, songId]);

    await member.applyMutations(
      { name: 'removeRepertoireEntry', bandId, songId },
      { name: 'removeSetlistItems', setlistId, itemIds: itemIds.slice(1) },
    );
    expect(await canRead(owner, `song:${songId}`)).toBe(true);

    await member.applyMutations({ name: 'removeSetlistItems', setlistId, itemIds });
    expect(await canRead(owner, `song:${songId}`)).toBe(false);
  });

  test('is not kept readable by a personal setlist', async () => {
    const { owner, bandId, songId } = await createBandWithSharedSong(testServer);
    await createSetlist(owner, null, [songId]);

    await owner.applyMutations({ name: 'removeRepertoireEntry', bandId, songId });

    expect(await canRead(owner, `song:${songId}`)).toBe(false);
  });

  test('may be removed from the repertoire by any member once it is deleted', async () => {
    const { owner, member, bandId, songId } = await createBandWithSharedSong(testServer);
    const thirdMember = await testServer.signIn();
    await thirdMember.joinBand(bandId, owner);

    await member.applyMutations({ name: 'deleteSong', songId });

    expect(await thirdMember.tryMutation({ name: 'removeRepertoireEntry', bandId, songId })).toBe('accepted');
  });
});

test('a deleted song cannot be added to a repertoire', async () => {
  const owner = await testServer.signIn();
  const [bandId, songId] = [await createBand(owner), await createSong(owner)];
  await owner.applyMutations({ name: 'deleteSong', songId });

  expect(await owner.tryMutation({ name: 'addRepertoireEntry', bandId, songId })).toBe('deleted');
});

describe("a shared song's artist", () => {
  test('is readable in place of its former artist', async () => {
    const { owner, member, songId, artistId } = await createBandWithSharedSong(testServer);
    const newArtistId = await createArtist(member);

    await member.applyMutations(buildUpdateSong(songId, { artistId: newArtistId }));

    expect(await canRead(owner, `artist:${newArtistId}`)).toBe(true);
    expect(await canRead(owner, `artist:${artistId}`)).toBe(false);
  });

  test('is unreadable while the song is deleted', async () => {
    const { owner, member, songId, artistId } = await createBandWithSharedSong(testServer);

    await member.applyMutations({ name: 'deleteSong', songId });
    expect(await canRead(owner, `artist:${artistId}`)).toBe(false);

    await member.applyMutations({ name: 'restoreSong', songId });
    expect(await canRead(owner, `artist:${artistId}`)).toBe(true);
  });

  test("is unreadable when it belongs to someone other than the song's owner", async () => {
    const { owner, member, songId } = await createBandWithSharedSong(testServer);
    const artistId = await createArtist(await testServer.signIn());

    await member.applyMutations(buildUpdateSong(songId, { artistId }));

    expect(await canRead(member, `artist:${artistId}`)).toBe(false);
    expect(await canRead(owner, `artist:${artistId}`)).toBe(false);
  });
});

describe('a former member', () => {
  async function createFormerMember() {
    const band = await createBandWithSharedSong(testServer);
    await band.member.applyMutations({ name: 'leaveBand', bandId: band.bandId });
    return band;
  }

  async function fetchFormerShares(client: ApiClient) {
    return (await client.fetchContent('profile', client.userId))!.formerBandShares;
  }

  test('leaves their shared songs readable', async () => {
    const { owner, songId } = await createFormerMember();

    expect(await canRead(owner, `song:${songId}`)).toBe(true);
  });

  test("sees only their own shared songs, under the band's name at the time of leaving", async () => {
    const { owner, member, bandId, songId } = await createFormerMember();

    await owner.applyMutations(
      { name: 'updateBand', bandId, changes: { name: { value: 'South', base: 'North' } } },
      { name: 'addRepertoireEntry', bandId, songId: await createSong(owner) },
    );

    expect(await owner.fetchContent('band', bandId)).toMatchObject({ name: 'South' });
    expect(await fetchFormerShares(member)).toEqual([{ bandId, bandName: 'North', songIds: [songId] }]);
  });

  test('stops sharing a song, also in setlists that they never saw', async () => {
    const { owner, member, bandId, songId } = await createFormerMember();
    const { setlistId, itemIds } = await createSetlist(owner, bandId, [songId, await createSong(owner)]);

    const results = await member.sendBatch([{ name: 'unshareSong', bandId, songId, setlistIds: [] }]);

    expect(await canRead(owner, `song:${songId}`)).toBe(false);
    expect(await fetchItemIds(owner, setlistId)).toEqual([itemIds[1]]);
    expect(await fetchFormerShares(member)).toEqual([]);
    expect(JSON.stringify(results)).not.toContain(setlistId);
  });

  test('has no former shares after joining again', async () => {
    const { owner, member, bandId } = await createFormerMember();

    await member.joinBand(bandId, owner);

    expect(await fetchFormerShares(member)).toEqual([]);
  });
});
