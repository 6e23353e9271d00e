import type { Locator, Page } from '@playwright/test';
import { buildPageImagePath, PAGE_UPLOAD_MIME_TYPE, type SongFields } from '@setlist/protocol';
import { DEMO_PAGES } from '../../apps/server/dev/demo/pages.ts';
import { buildPngPage, type PageWithImage } from '../../apps/server/dev/page-images.ts';
import type { Account } from './account.ts';
import { buildFile } from './import.ts';
import { seedSong } from './seed.ts';
import type { TestServer } from './test-server.ts';

export const PAGE_FILES = DEMO_PAGES.map(({ bytes }, index) => buildFile(`page-${index + 1}.png`, bytes));

/** Returns `count` white images that differ in one pixel. */
export function buildBlankPages(count: number, { width = 60, height = 80 } = {}) {
  const pixels = new Uint8Array(width * height);
  return Array.from({ length: count }, (_, index) =>
    buildPngPage(pixels.fill(255).fill(0, index, index + 1), width),
  );
}

export async function uploadPages(
  server: TestServer,
  account: Account,
  songId: string,
  images: PageWithImage[],
) {
  const headers = {
    authorization: `Bearer ${account.credential.authToken}`,
    'content-type': PAGE_UPLOAD_MIME_TYPE,
  };
  for (const { page, bytes } of images) {
    const url = server.url + buildPageImagePath({ songId, hash: page.hash });
    const response = await fetch(url, { method: 'PUT', headers, body: new Uint8Array(bytes) });
    if (!response.ok) throw new Error(`PUT ${url} returned ${response.status}`);
  }
}

/** Creates a song of `images` with no text, uploads them, and returns its id. */
export async function seedPagesSong(
  server: TestServer,
  account: Account,
  { images = DEMO_PAGES, ...fields }: Partial<SongFields> & { images?: PageWithImage[] } = {},
) {
  const pages = images.map(({ page }) => page);
  const songId = await seedSong(account, { title: 'Evening Lantern', body: '', pages, ...fields });
  await uploadPages(server, account, songId, images);
  return songId;
}

/** The pages that are only preloaded are hidden from the accessibility tree. */
export function getPageImage(parent: Page | Locator, pageNumber: number) {
  return parent.getByRole('img', { name: `Page ${pageNumber}`, exact: true });
}

/** Returns the bytes that the mounted images take when decoded. */
export function measureDecodedBytes(page: Page) {
  return page.evaluate(() =>
    [...document.images].reduce((sum, image) => sum + 4 * image.naturalWidth * image.naturalHeight, 0),
  );
}
