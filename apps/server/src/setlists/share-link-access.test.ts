import {
  buildAddItems,
  buildSetConsent,
  createBand,
  createBandWithSharedSong,
  createSetlist,
  createSong,
} from '../../test/builders.ts';
import { setUpTestServer } from '../../test/set-up-test-server.ts';
import { HOUR_MS } from '../clock.ts';
import { resolveShareLink } from './share-link-access.ts';

const testServer = setUpTestServer();

async function getVisibility(token: string, songId: string) {
  const access = await resolveShareLink(testServer.database, token, testServer.clock.getTime());
  if (access!.sheetSongIds.has(songId)) return 'sheet';
  return access!.listedSongIds.has(songId) ? 'title' : 'nothing';
}

/** The band's owner creates a link to a setlist that has the song of `member`. */
async function createLinkedSetlist() {
  const band = await createBandWithSharedSong(testServer);
  const { setlistId } = await createSetlist(band.owner, band.bandId, [band.songId]);
  return { ...band, setlistId, token: await band.owner.createShareLink(setlistId) };
}

test("a link shows its creator's sheets without a consent", async () => {
  const { owner, setlistId, token } = await createLinkedSetlist();
  const songId = await createSong(owner);

  await owner.applyMutations(buildAddItems(setlistId, [songId]));

  expect(await getVisibility(token, songId)).toBe('sheet');
});

test("a link shows only the title of a bandmate's song by default", async () => {
  const { token, songId } = await createLinkedSetlist();

  expect(await getVisibility(token, songId)).toBe('title');
});

test('a link shows the sheets of a member who allowed it', async () => {
  const { member, bandId, token, songId } = await createLinkedSetlist();

  await member.applyMutations(buildSetConsent(bandId, true));

  expect(await getVisibility(token, songId)).toBe('sheet');
});

test('a consent in another band does not count', async () => {
  const { owner, member, token, songId } = await createLinkedSetlist();

  await member.applyMutations(buildSetConsent(await createBand(owner, member), true));

  expect(await getVisibility(token, songId)).toBe('title');
});

test('a withdrawal wins over an earlier consent that arrives later', async () => {
  const { member, bandId, token, songId } = await createLinkedSetlist();
  const earlierConsent = { ...buildSetConsent(bandId, true), createdAt: testServer.clock.getTime() };
  testServer.clock.advanceTime(HOUR_MS);

  await member.applyMutations(buildSetConsent(bandId, false));
  await member.applyMutations(earlierConsent);

  expect(await getVisibility(token, songId)).toBe('title');
});

test('a consent ends when its member leaves', async () => {
  const { member, bandId, token, songId } = await createLinkedSetlist();

  await member.applyMutations(buildSetConsent(bandId, true), { name: 'leaveBand', bandId });

  expect(await getVisibility(token, songId)).toBe('title');
});

test('a consent from an earlier membership has no effect', async () => {
  const { owner, member, bandId, token, songId } = await createLinkedSetlist();
  const earlierConsent = { ...buildSetConsent(bandId, true), createdAt: testServer.clock.getTime() };
  testServer.clock.advanceTime(HOUR_MS);
  await member.applyMutations({ name: 'leaveBand', bandId });
  await member.joinBand(bandId, owner);

  await member.applyMutations(earlierConsent);

  expect(await getVisibility(token, songId)).toBe('title');
});

test('a link shows nothing of a deleted song', async () => {
  const { member, bandId, token, songId } = await createLinkedSetlist();

  await member.applyMutations(buildSetConsent(bandId, true), { name: 'deleteSong', songId });

  expect(await getVisibility(token, songId)).toBe('nothing');
});

test("a personal setlist's link shows nothing of a bandmate's song, even with their consent", async () => {
  const { owner, member, bandId, songId } = await createBandWithSharedSong(testServer);
  await member.applyMutations(buildSetConsent(bandId, true));
  const ownSongId = await createSong(owner);
  const { setlistId } = await createSetlist(owner, null, [ownSongId, songId]);

  const token = await owner.createShareLink(setlistId);

  expect([await getVisibility(token, ownSongId), await getVisibility(token, songId)]).toEqual([
    'sheet',
    'nothing',
  ]);
});
