import type { Page } from '@playwright/test';
import { SCAN_CONTENT, buildPdf, drawSong } from './support/build-pdf.ts';
import { expect, test } from './support/fixtures.ts';
import { buildFile, buildZipFile, expectSelectedSongs, pickFiles, shareFile } from './support/import.ts';

const SHEET = 'G            D/F#\nWalking down the road\nC         G\nUnder the rain';
const RAIN_ROAD = buildPdf([drawSong('Rain Road - Tom: G', SHEET)]);

function getButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true });
}

test('a shared PDF becomes a sheet that transposes, without the server', async ({
  createAccount,
  openDevice,
}) => {
  const { page, setServerReachable } = await openDevice({ account: await createAccount() });
  await page.getByText('Add your first song').waitFor();
  await setServerReachable(false);

  await shareFile(page, buildFile('sheet.pdf', RAIN_ROAD));
  await getButton(page, 'Import 1 song').tap();
  await getButton(page, 'G Rain Road').tap();
  await getButton(page, 'Transpose up').tap();

  await expect(page.getByText('Eb/G', { exact: true })).toBeVisible();
});

test('each PDF that fails names its cause, and the others are read', async ({
  createAccount,
  openDevice,
}) => {
  const { page } = await openDevice({ account: await createAccount(), path: '/import' });

  await pickFiles(getButton(page, 'Choose files'), [
    buildFile('locked.pdf', buildPdf([''], { isLocked: true })),
    buildFile('cut.pdf', RAIN_ROAD.subarray(0, 200)),
    buildZipFile('songs.zip', {
      'hymnal.pdf': buildPdf(Array(201).fill(SCAN_CONTENT)),
      'book.pdf': buildPdf([drawSong('Slow River', SHEET), drawSong('Coração', SHEET)]),
    }),
  ]);

  await expectSelectedSongs(page, ['Slow River', 'Coração']);
  await page.getByRole('tab', { name: '3 Failed' }).tap();
  for (const text of [/locked\.pdf.*password/, /cut\.pdf.*damaged/, /hymnal\.pdf.*scanned book/]) {
    await expect(page.getByText(text)).toBeVisible();
  }
});

test('Cancel stops a long PDF, and the next one is read', async ({ createAccount, openDevice }) => {
  const { page } = await openDevice({ account: await createAccount(), path: '/import' });
  const book = buildPdf(
    Array.from({ length: 1000 }, (_, index) => drawSong(`Song ${index}`, `${SHEET}\n`.repeat(12))),
  );
  await pickFiles(getButton(page, 'Choose files'), [buildFile('book.pdf', book)]);
  await page.getByTitle('PDF reader').waitFor({ state: 'attached' });

  await getButton(page, 'Cancel').tap();
  await pickFiles(getButton(page, 'Choose files'), [buildFile('sheet.pdf', RAIN_ROAD)]);

  await expectSelectedSongs(page, ['Rain Road']);
});
