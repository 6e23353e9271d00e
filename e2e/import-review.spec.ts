import type { Page } from '@playwright/test';
import { SCAN_CONTENT, buildPdf, drawSong } from './support/build-pdf.ts';
import { expect, test, type Fixtures } from './support/fixtures.ts';
import {
  blockFileRead,
  buildFile,
  buildZipFile,
  expectSelectedSongs,
  pickFiles,
  shareFile,
} from './support/import.ts';

const SHEET = 'G            D/F#\nWalking down the road\nC         G\nUnder the rain';
const RAIN_ROAD = buildFile('rain.pdf', buildPdf([drawSong('Rain Road - The Lanterns', SHEET)]));

function buildScan(pageCount: number) {
  return buildPdf(Array(pageCount).fill(SCAN_CONTENT));
}

function getButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true });
}

async function openReview(
  { createAccount, openDevice }: Pick<Fixtures, 'createAccount' | 'openDevice'>,
  files: ReturnType<typeof buildFile>[],
  size: 'phone' | 'tablet' = 'phone',
) {
  const device = await openDevice({ account: await createAccount(), path: '/import', size });
  await pickFiles(getButton(device.page, 'Choose files'), files);
  await device.page.getByRole('heading', { name: 'Review' }).waitFor();
  return device;
}

test('doubtful songs are listed first', async ({ createAccount, openDevice }) => {
  const { page } = await openReview({ createAccount, openDevice }, [
    RAIN_ROAD,
    buildFile('scan_0042.pdf', buildScan(1)),
  ]);

  await expectSelectedSongs(page, ['scan 0042', 'Rain Road']);
  await expect(getButton(page, /scan 0042.*Named after its file/)).toBeVisible();
});

test('a scan in a shared ZIP becomes a song of pages', async ({ createAccount, openDevice }) => {
  const { page } = await openDevice({ account: await createAccount() });
  await page.getByText('Add your first song').waitFor();

  await shareFile(page, buildZipFile('scans.zip', { 'Hymn.pdf': buildScan(2) }));
  await getButton(page, 'Import 1 song').tap();
  await page.getByText('Imported 1 song').waitFor();
  await getButton(page, /Hymn/).first().tap();

  await expect(page.getByRole('img', { name: 'Page 2', exact: true })).toBeVisible();
});

test('swapped names are saved', async ({ createAccount, openDevice }) => {
  const { page } = await openReview({ createAccount, openDevice }, [RAIN_ROAD]);

  await getButton(page, /Rain Road/).tap();
  await getButton(page, 'Swap title and artist').tap();
  await getButton(page, 'Done').tap();
  await getButton(page, 'Import 1 song').tap();

  await expect(getButton(page, /^G The Lanterns Rain Road/)).toBeVisible();
});

test('a sheet that keeps its pages can show them', async ({ createAccount, openDevice }) => {
  const { page } = await openReview({ createAccount, openDevice }, [RAIN_ROAD]);

  await getButton(page, /Rain Road/).tap();
  await page.getByRole('switch', { name: 'Keep the original pages' }).tap();
  await getButton(page, 'Done').tap();
  await getButton(page, 'Import 1 song').tap();
  await getButton(page, /^G Rain Road/).tap();
  await page.getByRole('radio', { name: 'Pages' }).tap();

  await expect(page.getByRole('img', { name: 'Page 1', exact: true })).toBeVisible();
});

test('a tablet shows the original beside the sheet', async ({ createAccount, openDevice }) => {
  const { page } = await openReview({ createAccount, openDevice }, [RAIN_ROAD], 'tablet');

  await getButton(page, /Rain Road/).tap();

  await expect(page.getByRole('dialog').getByText('D/F#', { exact: true })).toBeVisible();
  await expect(page.getByRole('dialog').getByRole('img', { name: 'Page 1', exact: true })).toBeVisible();
});

test('Stop returns to the review, which offers only the rest', async ({ createAccount, openDevice }) => {
  const files = [buildFile('Hymn.pdf', buildScan(2)), buildFile('Hymnal.pdf', buildScan(200))];
  const { page } = await openReview({ createAccount, openDevice }, files);
  await getButton(page, 'Import 2 songs').tap();
  await page.getByText('1 of 2', { exact: true }).waitFor();

  await getButton(page, 'Stop').tap();

  await expectSelectedSongs(page, ['Hymnal']);
});

test('after a kill during the save, a second import offers only the rest', async ({
  createAccount,
  openDevice,
}) => {
  const files = [buildFile('Hymn.pdf', buildScan(2)), buildFile('Psalm.pdf', buildScan(3))];
  const { page, restartApp } = await openReview({ createAccount, openDevice }, files);
  await blockFileRead(page, 'Psalm.pdf');
  await getButton(page, 'Import 2 songs').tap();
  await page.getByText('1 of 2', { exact: true }).waitFor();

  await restartApp('/import');
  await pickFiles(getButton(page, 'Choose files'), files);

  await expectSelectedSongs(page, ['Psalm']);
});
