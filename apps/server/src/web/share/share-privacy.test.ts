import {
  buildAnswer,
  buildSetConsent,
  buildSongItem,
  buildUpdateNote,
  createArtist,
  createBand,
  createSong,
} from '../../../test/builders.ts';
import { setUpTestServer } from '../../../test/set-up-test-server.ts';
import { fetchPage, shareSetlist, shareSong } from '../../../test/shared-page.ts';
import { buildTestImage, createSongWithImage } from '../../../test/test-images.ts';
import { buildUploadRequest } from '../../../dev/page-images.ts';
import { generateShareToken } from '../../auth/secrets.ts';
import { DAY_MS } from '../../clock.ts';
import { buildSharedImagePath } from './share-routes.ts';

const testServer = setUpTestServer();

/** The band's owner shares a setlist with one song of a member, which has a sheet, an artist and an image. */
async function shareMemberSong({ isPersonal = false } = {}) {
  const [owner, member] = await Promise.all([testServer.signIn(), testServer.signIn()]);
  const bandId = await createBand(owner, member);
  const image = buildTestImage();
  const artistId = await createArtist(member, 'SheetArtist');
  const songId = await createSong(member, {
    title: 'MemberTitle',
    body: 'SheetLyric',
    artistId,
    pages: [image.page],
  });
  await member.sendRequest(buildUploadRequest(songId, image));
  await member.applyMutations({ name: 'addRepertoireEntry', bandId, songId });
  const link = await shareSetlist(owner, [buildSongItem(songId)], isPersonal ? null : bandId);
  const imagePath = buildSharedImagePath(link.token, { songId, hash: image.page.hash });
  return { owner, member, bandId, songId, image, imagePath, ...link };
}

function requestImage(url: string, headers = {}) {
  return testServer.server.inject({ url, headers });
}

async function expectNothingOfSong({ path, imagePath }: { path: string; imagePath: string }) {
  const { response, listTexts } = await fetchPage(testServer, path);
  expect(response.statusCode).toBe(200);
  expect(response.body).not.toMatch(/MemberTitle|SheetLyric|SheetArtist/);
  expect(listTexts('img')).toEqual([]);
  expect((await requestImage(imagePath)).statusCode).toBe(404);
}

test('a song that waits for consent shows only its title and key', async () => {
  const { path, imagePath } = await shareMemberSong();

  const { listTexts } = await fetchPage(testServer, path);

  expect(listTexts('article')).toEqual([
    '1 MemberTitle G Key This sheet is not shared through the link. Ask whoever sent it.',
  ]);
  expect((await requestImage(imagePath)).statusCode).toBe(404);
});

test("a member's consent shows their sheet and pages", async () => {
  const { member, bandId, path, image, imagePath } = await shareMemberSong();
  await member.applyMutations(buildSetConsent(bandId, true));

  const { text, elements } = await fetchPage(testServer, path);

  expect(text).toMatch(/SheetArtist.*SheetLyric/);
  expect(elements.find(({ name }) => name === 'img')!.attribs.src).toBe(imagePath);
  expect((await requestImage(imagePath)).rawPayload).toEqual(image.bytes);
});

test("a personal setlist shows nothing of a bandmate's song", async () => {
  const scenario = await shareMemberSong({ isPersonal: true });
  await scenario.member.applyMutations(buildSetConsent(scenario.bandId, true));

  await expectNothingOfSong(scenario);
});

test('a deleted song shows nothing', async () => {
  const scenario = await shareMemberSong();
  const { member, bandId, songId } = scenario;
  await member.applyMutations(buildSetConsent(bandId, true), { name: 'deleteSong', songId });

  await expectNothingOfSong(scenario);
});

test('a song that is no longer shared with the band shows nothing', async () => {
  const scenario = await shareMemberSong();
  const { member, bandId, songId } = scenario;
  await member.applyMutations(buildSetConsent(bandId, true), {
    name: 'unshareSong',
    bandId,
    songId,
    setlistIds: [],
  });

  await expectNothingOfSong(scenario);
});

test('the page has no private note, address, user id, invite code or lineup', async () => {
  const { owner, member, bandId, songId, setlistId, path } = await shareMemberSong();
  await member.applyMutations(buildSetConsent(bandId, true), buildUpdateNote(songId, 'PrivateNote'));
  await owner.applyMutations(
    buildUpdateNote(songId, 'PrivateNote'),
    { name: 'updateLineup', setlistId, edits: [{ id: owner.userId, isListed: true, part: 'PrivatePart' }] },
    buildAnswer(setlistId, owner.userId),
  );
  const { inviteCode } = (await owner.fetchContent('band', bandId))!;

  const { body } = (await fetchPage(testServer, path)).response;

  const secrets = ['Private', 'accepted', owner.email, member.email, owner.userId, member.userId, inviteCode];
  expect(body).not.toMatch(new RegExp(secrets.join('|')));
});

test("a token gives no image of its creator's other songs", async () => {
  const { client, songId, token } = await shareSong(testServer);
  const otherSong = await createSongWithImage(client);
  const { hash } = otherSong.image.page;

  for (const id of [songId, otherSong.songId]) {
    expect((await requestImage(buildSharedImagePath(token, { songId: id, hash }))).statusCode).toBe(404);
  }
});

test('a cached image is confirmed until the link is revoked', async () => {
  const { owner, member, bandId, setlistId, token, imagePath } = await shareMemberSong();
  await member.applyMutations(buildSetConsent(bandId, true));
  const { etag, 'cache-control': cacheControl } = (await requestImage(imagePath)).headers;
  expect(cacheControl).toBe('private, no-cache');
  expect((await requestImage(imagePath, { 'if-none-match': etag })).statusCode).toBe(304);

  await owner.revokeShareLink(setlistId, token);

  expect((await requestImage(imagePath, { 'if-none-match': etag })).statusCode).toBe(404);
});

test('an expired, a revoked, an unknown and a malformed link get the same response', async () => {
  const expired = await shareSong(testServer);
  testServer.clock.advanceTime(31 * DAY_MS);
  const revoked = await shareSong(testServer);
  await revoked.client.revokeShareLink(revoked.setlistId, revoked.token);

  const responses = [];
  for (const path of [expired.path, revoked.path, `/s/${generateShareToken()}`, '/s/cut']) {
    const { statusCode, headers, body } = (await fetchPage(testServer, path)).response;
    responses.push({ statusCode, headers: { ...headers, date: undefined }, body });
  }

  expect(responses[0]).toMatchObject({
    statusCode: 404,
    body: expect.stringContaining('This link is not active'),
  });
  expect(responses).toEqual(Array(4).fill(responses[0]));
});

test('the log has no token', async () => {
  const { token, path, imagePath } = await shareMemberSong();

  for (const url of [path, imagePath, `${path}/pages/x/y`, `${path}/missing`]) await requestImage(url);

  expect(testServer.logLines.join()).toContain('"route":"/s/:token"');
  expect(testServer.logLines.join()).not.toContain(token);
});
