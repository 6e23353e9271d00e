import { hash } from 'node:crypto';

import { API_PATHS, LIMITS, rotatePage } from '@setlist/protocol';

import { UNLIMITED_RATE_LIMITS } from '../../dev/dev-server.ts';
import { buildDownloadRequest, buildUploadRequest } from '../../dev/page-images.ts';
import { buildUpdateSong, createBand, createSong } from '../../test/builders.ts';
import { setUpTestServer } from '../../test/set-up-test-server.ts';
import { buildTestImage, createSongWithImage } from '../../test/test-images.ts';

const testServer = setUpTestServer();

function buildImageOfBytes(bytes: Buffer) {
  return { page: { ...buildTestImage().page, hash: hash('sha256', bytes) }, bytes };
}

async function createSharedSongWithImage() {
  const [owner, member] = await Promise.all([testServer.signIn(), testServer.signIn()]);
  const bandId = await createBand(owner, member);
  const { songId, image } = await createSongWithImage(owner);
  await owner.applyMutations({ name: 'addRepertoireEntry', bandId, songId });
  return { owner, member, bandId, songId, image };
}

describe('an upload', () => {
  test('is downloaded by a bandmate with the same bytes and its type', async () => {
    const { member, songId, image } = await createSharedSongWithImage();

    const response = await member.sendRequest(buildDownloadRequest(songId, image));

    expect(response.headers['content-type']).toBe('image/png');
    expect(response.rawPayload).toEqual(image.bytes);
  });

  test.each([
    ['has another hash', () => ({ ...buildTestImage(), bytes: buildTestImage().bytes }), 400],
    ['is an SVG', () => buildImageOfBytes(Buffer.from('<svg width="9" height="9"></svg>')), 400],
    ['has only the signature of a JPEG', () => buildImageOfBytes(Buffer.from('ffd8ffe0', 'hex')), 400],
    ['is too wide', () => buildImageOfBytes(buildTestImage(LIMITS.pageSidePixels + 1, 1).bytes), 400],
    ['is too large', () => buildImageOfBytes(buildTestImage(1_500, 1_500).bytes), 413],
  ])('is refused if it %s', async (_, buildImage, expectedStatus) => {
    const { uploadResponse } = await createSongWithImage(await testServer.signIn(), buildImage());

    expect(uploadResponse.statusCode).toBe(expectedStatus);
  });

  test('is refused if the song does not list its hash', async () => {
    const client = await testServer.signIn();

    const response = await client.sendRequest(buildUploadRequest(await createSong(client), buildTestImage()));

    expect(response.statusCode).toBe(404);
  });

  test('removes its hash from the missing pages, and its size from the free bytes', async () => {
    const client = await testServer.signIn();
    const { page } = buildTestImage();
    await createSong(client, { pages: [page] });
    const { image } = await createSongWithImage(client);

    expect((await client.sendRequest({ url: API_PATHS.missingPages })).json()).toEqual({
      hashes: [page.hash],
      freeBytes: LIMITS.pageBytesPerUser - image.bytes.length,
    });
  });
});

describe('access', () => {
  test("listing another user's hash in an own song does not give its image", async () => {
    const { image } = await createSongWithImage(await testServer.signIn());
    const nonMember = await testServer.signIn();
    const songId = await createSong(nonMember, { pages: [image.page] });

    expect((await nonMember.sendRequest(buildDownloadRequest(songId, image))).statusCode).toBe(404);
  });

  test("a shared song does not give the images of its owner's other songs", async () => {
    const { owner, member, songId } = await createSharedSongWithImage();
    const { image } = await createSongWithImage(owner);

    expect((await member.sendRequest(buildDownloadRequest(songId, image))).statusCode).toBe(404);
  });

  test('ends when the song is unshared', async () => {
    const { owner, member, bandId, songId, image } = await createSharedSongWithImage();

    await owner.applyMutations({ name: 'unshareSong', bandId, songId, setlistIds: [] });

    expect((await member.sendRequest(buildDownloadRequest(songId, image))).statusCode).toBe(404);
  });

  test("to a deleted song's image is only its owner's", async () => {
    const { owner, member, songId, image } = await createSharedSongWithImage();

    await owner.applyMutations({ name: 'deleteSong', songId });

    expect((await member.sendRequest(buildDownloadRequest(songId, image))).statusCode).toBe(404);
    expect((await owner.sendRequest(buildDownloadRequest(songId, image))).statusCode).toBe(200);
  });
});

describe('at the quota', () => {
  async function fillQuota() {
    const client = await testServer.signIn();
    const stored = await createSongWithImage(client);
    const statement = 'update page_images set byte_count = $1 where owner_id = $2';
    await testServer.queryRows(statement, [LIMITS.pageBytesPerUser, client.userId]);
    return { client, ...stored };
  }

  test('a new image is refused', async () => {
    const { client } = await fillQuota();

    expect((await createSongWithImage(client)).uploadResponse.json().code).toBe('limitExceeded');
  });

  test('a stored image is accepted again', async () => {
    const { client, image } = await fillQuota();

    expect((await createSongWithImage(client, image)).uploadResponse.statusCode).toBe(200);
  });

  test('removing a page makes room at once', async () => {
    const { client, songId, image } = await fillQuota();

    await client.applyMutations(buildUpdateSong(songId, { pages: [] }, { pages: [image.page] }));

    expect((await createSongWithImage(client)).uploadResponse.statusCode).toBe(200);
  });
});

test('concurrent edits of the pages both apply', async () => {
  const client = await testServer.signIn();
  const [first, second, third] = [buildTestImage().page, buildTestImage().page, buildTestImage().page];
  const base = { pages: [first] };
  const songId = await createSong(client, base);

  await client.applyMutations(
    buildUpdateSong(songId, { pages: [first, second] }, base),
    buildUpdateSong(songId, { pages: [rotatePage(first), third] }, base),
  );

  expect((await client.fetchContent('song', songId))?.pages).toEqual([rotatePage(first), second, third]);
});

test('transfers do not count against the request limit of the sync', async () => {
  const rateLimits = { ...UNLIMITED_RATE_LIMITS, requestsPerUser: { maxCount: 1, windowSeconds: 60 } };

  await testServer.runSecondInstance(
    async (instance) => {
      const client = await instance.signIn();
      await client.sendRequest({ url: API_PATHS.missingPages });

      expect((await client.postBatch([])).statusCode).toBe(200);
    },
    { rateLimits },
  );
});
