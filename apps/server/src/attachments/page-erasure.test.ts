import { API_PATHS, LIMITS } from '@setlist/protocol';

import { buildUpdateSong, createSong } from '../../test/builders.ts';
import { setUpTestServer } from '../../test/set-up-test-server.ts';
import { createSongWithImage } from '../../test/test-images.ts';
import { DAY_MS } from '../clock.ts';
import { RELEASE_DELAY_MS } from './page-erasure.ts';

const testServer = setUpTestServer();

async function createStoredImage() {
  const client = await testServer.signIn();
  const { songId, image } = await createSongWithImage(client);
  const pages = [image.page];
  return {
    client,
    songId,
    pages,
    removePage: () => client.applyMutations(buildUpdateSong(songId, { pages: [] }, { pages })),
    async isStoredAfter(durationMs: number) {
      testServer.clock.advanceTime(durationMs);
      await testServer.runCleanup();
      return (
        (await testServer.queryRows('select from page_images where hash = $1', [image.page.hash])).length > 0
      );
    },
  };
}

test('the image of a removed page is erased after the release delay', async () => {
  const { removePage, isStoredAfter } = await createStoredImage();

  await removePage();

  expect(await isStoredAfter(RELEASE_DELAY_MS - 1)).toBe(true);
  expect(await isStoredAfter(1)).toBe(false);
});

test('the image of a removed page stays while another song has it', async () => {
  const { client, pages, removePage, isStoredAfter } = await createStoredImage();
  await createSong(client, { pages });

  await removePage();

  expect(await isStoredAfter(RELEASE_DELAY_MS)).toBe(true);
});

test('the image of a deleted song stays for as long as the song can be restored', async () => {
  const { client, songId, isStoredAfter } = await createStoredImage();

  await client.applyMutations({ name: 'deleteSong', songId });

  expect(await isStoredAfter(LIMITS.songRestoreDays * DAY_MS)).toBe(true);
  expect(await isStoredAfter(1)).toBe(false);
});

test('deleting an account erases its images', async () => {
  const { client, isStoredAfter } = await createStoredImage();

  await client.sendRequest({ method: 'DELETE', url: API_PATHS.account });

  expect(await isStoredAfter(0)).toBe(false);
});
