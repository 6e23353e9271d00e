import type { Page } from '@playwright/test';
import type { Account } from './support/account.ts';
import { getCdpSession } from './support/cdp-session.ts';
import { expect, test } from './support/fixtures.ts';
import { dragElement } from './support/gestures.ts';
import { seedSetlist, seedSong } from './support/seed.ts';

const TITLES = ['Rain Road', 'Slow River', 'Compass Rose'];
const HOLD_MS = 300;

async function seedThreeSongs(account: Account) {
  const songIds = await Promise.all(TITLES.map((title) => seedSong(account, { title })));
  return { songIds, setlistId: await seedSetlist(account, { songIds }) };
}

async function fetchSongIds(account: Account, setlistId: string) {
  const setlist = await account.fetchContent('setlist', setlistId);
  return setlist?.items.map((item) => item.kind === 'song' && item.songId);
}

function getSongRows(page: Page) {
  return page.getByRole('button', { name: /^\d/ });
}

test('dragging a song by its handle reorders the setlist', async ({ createAccount, openDevice }) => {
  const account = await createAccount('Ana');
  const { songIds, setlistId } = await seedThreeSongs(account);
  const { page } = await openDevice({ account, path: `/setlists/${setlistId}` });

  await dragElement(page.getByTestId('drag-handle').first(), { deltaY: 135, holdMs: HOLD_MS });

  await expect(getSongRows(page)).toHaveText(['1Slow River', '2Compass Rose', '3Rain Road']);
  await expect.poll(() => fetchSongIds(account, setlistId)).toEqual([songIds[1], songIds[2], songIds[0]]);
});

test('a row released exactly on its new slot is moved too', async ({ createAccount, openDevice }) => {
  const account = await createAccount('Ana');
  const { songIds, setlistId } = await seedThreeSongs(account);
  const { page } = await openDevice({ account, path: `/setlists/${setlistId}` });
  const handles = page.getByTestId('drag-handle');
  const rowHeight = (await handles.nth(1).boundingBox())!.y - (await handles.first().boundingBox())!.y;

  await dragElement(handles.first(), { deltaY: rowHeight, holdMs: HOLD_MS });

  await expect.poll(() => fetchSongIds(account, setlistId)).toEqual([songIds[1], songIds[0], songIds[2]]);
});

test('a date picked east of the date line is the same day west of it', async ({
  createAccount,
  openDevice,
}) => {
  const account = await createAccount('Ana');
  const setlistId = await seedSetlist(account);
  const { page, restartApp } = await openDevice({ account, path: `/setlists/${setlistId}/edit` });
  const cdpSession = await getCdpSession(page);
  await cdpSession.send('Emulation.setTimezoneOverride', { timezoneId: 'Pacific/Kiritimati' });

  await page.getByRole('button', { name: 'Date: No date' }).click();
  await page.getByRole('textbox', { name: 'Date' }).fill('2031-01-01');
  await page.getByRole('button', { name: 'Done' }).click();
  await page.getByRole('button', { name: 'Save' }).click();
  await expect.poll(() => account.fetchContent('setlist', setlistId)).toMatchObject({ date: '2031-01-01' });
  await cdpSession.send('Emulation.setTimezoneOverride', { timezoneId: 'Pacific/Pago_Pago' });
  await restartApp(`/setlists/${setlistId}/edit`);

  await expect(page.getByRole('button', { name: 'Date: Wed, Jan 1, 2031' })).toBeVisible();
});
