import { randomUUID } from 'node:crypto';
import { EMPTY_SONG_FIELDS } from '@setlist/protocol';
import { expect, test } from './support/fixtures.ts';
import { longPressElement } from './support/gestures.ts';
import { seedSong } from './support/seed.ts';

test('scrolling reaches the last song of a library of several pages', async ({
  createAccount,
  openDevice,
}) => {
  const account = await createAccount();
  await account.sendMutations(
    Array.from({ length: 70 }, (_, index) => ({
      name: 'createSong',
      songId: randomUUID(),
      source: 'manual',
      fields: { ...EMPTY_SONG_FIELDS, title: `Hymn ${101 + index}` },
    })),
  );
  const { page } = await openDevice({ account });
  await page.getByText('Hymn 101').hover();

  await expect(async () => {
    await page.mouse.wheel(0, 2000);
    await expect(page.getByText('Hymn 170')).toBeInViewport({ timeout: 500 });
  }).toPass();
});

test('the A–Z index jumps to a letter whose songs are not loaded yet', async ({
  createAccount,
  openDevice,
}) => {
  const account = await createAccount();
  await account.sendMutations(
    Array.from({ length: 99 }, (_, index) => ({
      name: 'createSong',
      songId: randomUUID(),
      source: 'manual',
      fields: { ...EMPTY_SONG_FIELDS, title: `${['Autumn', 'Blue', 'Compass'][index % 3]} ${index}` },
    })),
  );
  const { page } = await openDevice({ account });
  await page.getByRole('button', { name: 'All 99' }).waitFor();

  await page.getByRole('slider', { name: 'Jump to a letter' }).tap({ position: { x: 10, y: 50 } });

  await expect(page.getByText('Compass 2', { exact: true })).toBeInViewport();
});

test('a long press leads to deleting the song', async ({ createAccount, openDevice }) => {
  const account = await createAccount();
  const songId = await seedSong(account);
  const { page } = await openDevice({ account });

  await longPressElement(page.getByText('Rain Road'));
  await page.getByRole('dialog').getByRole('button', { name: 'Delete' }).tap();
  await page.getByRole('alertdialog').getByRole('button', { name: 'Delete' }).tap();

  await expect(page.getByText('Add your first song')).toBeVisible();
  await expect
    .poll(async () => (await account.fetchContent('song', songId))?.deletedAt)
    .toEqual(expect.any(Number));
});
