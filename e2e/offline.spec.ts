import type { Page } from '@playwright/test';
import type { Account } from './support/account.ts';
import { expect, test } from './support/fixtures.ts';
import { seedSetlist, seedSong } from './support/seed.ts';
import { getCurrentPage } from './support/session.ts';

/** Replaces the body of the song whose sheet is open. */
async function editSongBody(page: Page, body: string) {
  await page.getByRole('button', { name: 'Edit', exact: true }).click();
  await page.getByRole('textbox', { name: 'Chords and lyrics' }).fill(body);
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByRole('button', { name: 'Play', exact: true })).toBeVisible();
}

function getSongRow(page: Page) {
  return page.getByRole('button', { name: /^G Rain Road/ });
}

test.describe('a restarted app without the server', () => {
  async function seedShow(account: Account) {
    const songIds = [await seedSong(account), await seedSong(account, { title: 'Slow River', body: 'Em C' })];
    await seedSetlist(account, { songIds });
    return songIds;
  }

  test('plays a whole setlist', async ({ server, createAccount, openDevice }) => {
    const account = await createAccount();
    await seedShow(account);
    const { page, restartApp } = await openDevice({ account, path: '/setlists' });
    await expect(page.getByText('Friday Show')).toBeVisible();
    await server.stop();
    await restartApp('/setlists');

    await page.getByText('Friday Show').click();
    await page.getByRole('button', { name: 'Start session' }).click();

    await expect(getCurrentPage(page).getByTestId('sheet-chord')).toHaveText(['G', 'D/F#', 'Em7', 'C(add9)']);
    await page.getByRole('button', { name: 'Next song' }).click();
    await expect(getCurrentPage(page).getByTestId('sheet-chord')).toHaveText(['Em', 'C']);
  });

  test('keeps an edit through another restart', async ({ server, createAccount, openDevice }) => {
    const account = await createAccount();
    await seedSong(account);
    const { page, restartApp } = await openDevice({ account });
    await getSongRow(page).waitFor();
    await server.stop();
    await restartApp();
    await getSongRow(page).click();
    await editSongBody(page, 'G Bm Am7');

    await restartApp();

    await expect(page.getByText('Offline. 1 change will sync later.')).toBeVisible();
    await getSongRow(page).click();
    await expect(page.getByTestId('sheet-chord')).toHaveText(['G', 'Bm', 'Am7']);
  });

  test('sends its edit to a second device once the server is back', async ({
    server,
    createAccount,
    openDevice,
  }) => {
    const account = await createAccount();
    const path = `/songs/${await seedSong(account)}`;
    const { page, restartApp } = await openDevice({ account, path });
    const { page: secondPage } = await openDevice({ account, path });
    for (const openPage of [page, secondPage]) await openPage.getByTestId('sheet-chord').first().waitFor();
    await server.stop();
    await editSongBody(page, 'G Bm Am7');
    await restartApp();

    await server.start();

    await expect(secondPage.getByTestId('sheet-chord')).toHaveText(['G', 'Bm', 'Am7']);
  });
});

test('a Wi-Fi login page counts as offline and loses no edit', async ({ createAccount, openDevice }) => {
  const account = await createAccount();
  const songId = await seedSong(account);
  const { page, setServerReachable } = await openDevice({ account });
  await getSongRow(page).click();
  await page.route('**/api/**', (route) =>
    route.fulfill({ contentType: 'text/html', body: '<h1>Log in to Venue Wi-Fi</h1>' }),
  );
  setServerReachable(false);

  await editSongBody(page, 'G Bm Am7');
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(page.getByText('Offline. 1 change will sync later.')).toBeVisible();
  await page.unrouteAll();
  setServerReachable(true);

  await expect.poll(() => account.fetchContent('song', songId)).toMatchObject({ body: 'G Bm Am7' });
});

test('an offline edit that loses to another device is offered and can be kept', async ({
  createAccount,
  openDevice,
}) => {
  const account = await createAccount();
  const path = `/songs/${await seedSong(account)}`;
  const { page, setOffline } = await openDevice({ account, path });
  const { page: secondPage } = await openDevice({ account, path });
  await expect(page.getByRole('heading', { name: 'Rain Road' })).toBeVisible();
  await setOffline(true);
  await editSongBody(page, 'G Bm');
  await editSongBody(secondPage, 'G Am');

  await setOffline(false);
  await page.getByRole('button', { name: 'Compare' }).click();
  await page.getByRole('button', { name: 'Keep other' }).click();

  await expect(secondPage.getByTestId('sheet-chord')).toHaveText(['G', 'Bm']);
  await expect(secondPage.getByRole('button', { name: 'Compare' })).toHaveCount(0);
});
