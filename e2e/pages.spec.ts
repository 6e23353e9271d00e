import type { Page } from '@playwright/test';
import { buildPageImagePath } from '@setlist/protocol';
import { DEMO_PAGES } from '../apps/server/dev/demo/pages.ts';
import { buildPdf, drawSong } from './support/build-pdf.ts';
import { expect, test } from './support/fixtures.ts';
import { swipeElement } from './support/gestures.ts';
import { buildFile, pickFiles, shareFile } from './support/import.ts';
import { getPageImage, PAGE_FILES, seedPagesSong, uploadPages } from './support/pages.ts';
import { seedSong } from './support/seed.ts';
import { getButton } from './support/session.ts';

const LOCATION = '23.5505S 46.6333W';
/** A TIFF directory of one entry: orientation 6, which asks for a clockwise quarter turn. */
const EXIF_HEADER = Buffer.from('4578696600004d4d002a00000008000101120003000000010006000000000000', 'hex');

/** Returns a JPEG of 4,000 by 3,000 pixels whose Exif segment holds an orientation and `LOCATION`. */
async function buildCameraPhoto(page: Page) {
  const dataUrl = await page.evaluate(() =>
    Object.assign(document.createElement('canvas'), { width: 4000, height: 3000 }).toDataURL('image/jpeg'),
  );
  const jpeg = Buffer.from(dataUrl.split(',')[1]!, 'base64');
  const exif = Buffer.concat([EXIF_HEADER, Buffer.from(LOCATION)]);
  return Buffer.concat([
    jpeg.subarray(0, 2),
    Buffer.of(0xff, 0xe1, 0, exif.length + 2),
    exif,
    jpeg.subarray(2),
  ]);
}

test('a photo reaches the server upright, scaled and without its metadata', async ({
  server,
  createAccount,
  openDevice,
}) => {
  const account = await createAccount();
  const songId = await seedSong(account);
  const { page } = await openDevice({ account, path: `/songs/${songId}` });
  await getButton(page, 'Edit').tap();
  await getButton(page, 'Pages').tap();

  await pickFiles(getButton(page, 'Photos'), [buildFile('IMG_0042.jpg', await buildCameraPhoto(page))]);
  await getButton(page, 'Page 1').waitFor();
  await getButton(page, 'Done').tap();
  const upload = page.waitForResponse((response) => response.request().method() === 'PUT');
  await getButton(page, 'Save').tap();
  await upload;

  const [savedPage] = (await account.fetchContent('song', songId))!.pages;
  const response = await fetch(server.url + buildPageImagePath({ songId, hash: savedPage!.hash }), {
    headers: { authorization: `Bearer ${account.credential.authToken}` },
  });
  const content = Buffer.from(await response.arrayBuffer()).toString('latin1');
  expect(savedPage).toMatchObject({ width: 1732, height: 2309, byteCount: content.length });
  expect([content.includes('Exif'), content.includes(LOCATION)]).toEqual([false, false]);
});

test('pages of a book survive a kill in the editor, offline, and then reach another device', async ({
  createAccount,
  openDevice,
}) => {
  const account = await createAccount();
  const { page, setOffline, restartApp } = await openDevice({ account, path: '/import' });
  await getButton(page, /^Photo or scan/).tap();
  await setOffline(true);
  const book = buildPdf(Array.from({ length: 30 }, (_, index) => drawSong(`Hymn ${index + 1}`, '')));
  await pickFiles(getButton(page, 'PDF'), [buildFile('hymnal.pdf', book)]);
  await page.getByRole('textbox', { name: 'First page' }).fill('17');
  await page.getByRole('textbox', { name: 'Last page' }).fill('18');
  await getButton(page, 'Add 2 pages').tap();
  await getButton(page, 'Done').tap();
  await page.getByRole('textbox', { name: 'Title' }).fill('Hymn 17');
  // Longer than the draft's write delay.
  await page.waitForTimeout(1000);

  await restartApp();
  await getButton(page, 'Continue').tap();
  await getButton(page, 'Save').tap();
  await expect(getPageImage(page, 1)).toBeVisible();
  await setOffline(false);

  const { page: otherPage } = await openDevice({ account });
  await getButton(otherPage, 'Hymn 17').tap();
  await expect(getPageImage(otherPage, 2)).toBeAttached();
});

test('a shared picture becomes a song that search finds', async ({ createAccount, openDevice }) => {
  const { page } = await openDevice({ account: await createAccount() });
  await page.getByText('Add your first song').waitFor();

  await shareFile(page, { ...PAGE_FILES[0]!, name: 'Evening Lantern.png' });
  await getButton(page, 'Import 1 song').tap();
  await page.getByRole('searchbox').fill('lantern');
  await getButton(page, 'Evening Lantern').tap();

  await expect(getPageImage(page, 1)).toBeVisible();
});

test('a tapped page opens in full screen, where a swipe turns it', async ({
  server,
  createAccount,
  openDevice,
}) => {
  const account = await createAccount();
  const { page } = await openDevice({ account, path: `/songs/${await seedPagesSong(server, account)}` });
  await getPageImage(page, 1).tap();

  await swipeElement(page.getByTestId('page-viewer'), 'left');

  await expect(getPageImage(page.getByRole('dialog'), 2)).toBeVisible();
});

test('a page that is not uploaded yet appears once it is', async ({ server, createAccount, openDevice }) => {
  const account = await createAccount();
  const songId = await seedSong(account, { body: '', pages: [DEMO_PAGES[0]!.page] });
  const { page } = await openDevice({ account, path: `/songs/${songId}` });
  await expect(page.getByText('Not uploaded yet')).toBeVisible();

  await uploadPages(server, account, songId, DEMO_PAGES.slice(0, 1));

  await expect(getPageImage(page, 1)).toBeVisible();
});
