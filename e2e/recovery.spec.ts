import type { Page } from '@playwright/test';
import { buildSongChanges } from '@setlist/protocol';
import { importSongFile } from '@setlist/song-formats';
import { expect, test } from './support/fixtures.ts';
import { receiveSharedFile } from './support/import.ts';
import { seedSong } from './support/seed.ts';

function getBodyField(page: Page) {
  return page.getByRole('textbox', { name: 'Chords and lyrics' });
}

test('a restored draft is saved with the key that was set after the crash', async ({
  createAccount,
  openDevice,
}) => {
  const account = await createAccount();
  const songId = await seedSong(account, { body: 'G D Em C', originalKey: null });
  const { page, restartApp } = await openDevice({ account });
  await page.getByText('Rain Road').click();
  await page.getByRole('button', { name: 'Edit', exact: true }).click();
  await getBodyField(page).fill('G D Em C\nWalking down');
  await expect(page.getByText('Unsaved draft: Rain Road')).toBeAttached();
  const base = (await account.fetchContent('song', songId))!;
  await account.sendMutations([
    { name: 'updateSong', songId, changes: buildSongChanges(base, { originalKey: 'G' }) },
  ]);
  await restartApp(`/songs/${songId}`);
  await page.getByRole('button', { name: /Key G/ }).first().waitFor();

  await page.getByRole('button', { name: 'Edit', exact: true }).click();
  await page.getByRole('button', { name: 'Save' }).click();

  await expect
    .poll(() => account.fetchContent('song', songId))
    .toMatchObject({ body: 'G D Em C\nWalking down', originalKey: 'G' });
  await expect(page.getByRole('button', { name: 'Compare' })).toHaveCount(0);
});

test('a second device exports the unsent song of a deleted account', async ({
  server,
  createAccount,
  openDevice,
}) => {
  const account = await createAccount('Ana');
  const { page, restartApp } = await openDevice({ account, path: '/songs/new' });
  await getBodyField(page).fill('G D Em C');
  await account.deleteAccount();
  await page.getByRole('textbox', { name: 'Title' }).fill('Compass Rose');
  await page.getByRole('button', { name: 'Save' }).click();
  await page.getByRole('button', { name: 'Edit', exact: true }).waitFor();
  await restartApp('/sign-in-again');
  await page.getByRole('button', { name: 'Send me a code' }).click();
  const codeField = page.getByRole('textbox', { name: 'Code', exact: true });
  await codeField.waitFor();
  await codeField.fill(server.getSignInCode(account.credential.email));
  await expect(page.getByText(/with 1 change that was never sent/)).toBeVisible();

  const { buffer: bytes } = await receiveSharedFile(page.getByRole('button', { name: 'Export ZIP' }));
  await page.getByRole('button', { name: 'Go to the new account' }).click();
  await page.getByRole('button', { name: 'Delete and continue' }).click();
  await page.getByRole('textbox', { name: 'Your name' }).fill('Ana');
  await page.getByRole('button', { name: 'Continue' }).click();

  await expect(page.getByText('Add your first song')).toBeVisible();
  expect(importSongFile({ fileName: 'backup.zip', bytes }).songs).toMatchObject([{ title: 'Compass Rose' }]);
});
