import type { Page } from '@playwright/test';
import { expect, test } from './support/fixtures.ts';
import { seedSong } from './support/seed.ts';

function getBodyField(page: Page) {
  return page.getByRole('textbox', { name: 'Chords and lyrics' });
}

test('the chord row inserts at the cursor, and typing continues after the chord', async ({
  createAccount,
  openDevice,
}) => {
  const { page } = await openDevice({ account: await createAccount(), path: '/songs/new' });
  await getBodyField(page).pressSequentially('Walking down');
  await page.keyboard.press('Control+ArrowLeft');

  await page.getByRole('button', { name: 'Insert Am', exact: true }).click();
  await page.keyboard.type('on ');

  await expect(getBodyField(page)).toHaveValue('Walking [Am]on down');
});

test('a long line does not wrap', async ({ createAccount, openDevice }) => {
  const { page } = await openDevice({ account: await createAccount(), path: '/songs/new', size: 'small' });

  await getBodyField(page).fill(`G\t\tD 🎸 ${'Walking down the road '.repeat(10)}\n`.repeat(40));

  expect(await getBodyField(page).evaluate((field) => field.scrollHeight - field.clientHeight)).toBe(0);
});

test('Show scrolls the text and the preview to a distant flagged token', async ({
  createAccount,
  openDevice,
}) => {
  const { page } = await openDevice({ account: await createAccount(), path: '/songs/new' });
  await getBodyField(page).fill(`${'G\nWalking down\n'.repeat(200)}G${' '.repeat(80)}Cx9`);
  await page.getByRole('button', { name: 'Preview' }).click();

  await page.getByRole('button', { name: 'Show', exact: true }).click();

  await expect(page.getByTestId('sheet-flag')).toBeInViewport();
  const { x, y } = (await getBodyField(page).boundingBox())!;
  expect(x).toBeLessThan(-300);
  expect(y).toBeLessThan(-8000);
});

test('after a crash the Library leads back to the draft', async ({ createAccount, openDevice }) => {
  const { page, restartApp } = await openDevice({ account: await createAccount() });
  await page.getByRole('heading', { name: 'Add your first song' }).waitFor();
  await page.getByRole('button', { name: 'New song', exact: true }).last().click();
  await getBodyField(page).fill('G D Em C');
  await page.getByRole('textbox', { name: 'Title' }).fill('Rain Road');
  // The Library, below the editor in the stack, renders its banner once the draft is stored.
  await expect(page.getByText('Unsaved draft: Rain Road')).toBeAttached();

  await restartApp();
  await page.getByRole('button', { name: 'Continue' }).click();

  await expect(getBodyField(page)).toHaveValue('G D Em C');
});

test('Save returns to the song sheet that opened the editor', async ({ createAccount, openDevice }) => {
  const account = await createAccount();
  const { page } = await openDevice({ account, path: `/songs/${await seedSong(account)}` });
  await page.getByRole('button', { name: 'Edit', exact: true }).click();
  await getBodyField(page).fill('G C D');

  await page.getByRole('button', { name: 'Save' }).click();

  await expect(page.getByTestId('sheet-chord')).toHaveText(['G', 'C', 'D']);
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(page).toHaveURL('/');
});

test('a held chord is fixed in the key on screen and saved in the written key', async ({
  createAccount,
  openDevice,
}) => {
  const account = await createAccount();
  const songId = await seedSong(account, {
    body: `${'G\nUnder the rain\n'.repeat(2)}G       D\nWalking down`,
  });
  const { page } = await openDevice({ account, path: `/songs/${songId}` });
  await page.getByRole('button', { name: 'Transpose up' }).click({ clickCount: 2, delay: 50 });
  await expect(page.getByTestId('sheet-chord')).toHaveText(['A', 'A', 'A', 'E']);

  await page.getByTestId('sheet-chord').last().click({ delay: 800 });
  await expect(page.getByRole('button', { name: 'E, down', pressed: true })).toBeVisible();
  await page.getByRole('button', { name: 'Put F#m' }).click();
  await page.getByRole('button', { name: 'Save' }).click();

  await expect(page.getByTestId('sheet-chord')).toHaveText(['A', 'A', 'A', 'F#m']);
});

test('a chord is dragged to a syllable of another line', async ({ createAccount, openDevice }) => {
  const account = await createAccount();
  const songId = await seedSong(account, { body: '[G]Rain and [D]wind\nSun on sand' });
  const { page } = await openDevice({ account, path: `/songs/${songId}` });
  await page.getByRole('button', { name: 'Edit', exact: true }).click();
  await page.getByRole('radio', { name: 'Chords' }).click();

  await page.getByRole('button', { name: 'D, wind' }).hover();
  await page.mouse.down();
  await expect(page.getByRole('button', { name: 'D, wind', pressed: true })).toBeVisible();
  const { x, y } = (await page.getByRole('button', { name: 'sand', exact: true }).boundingBox())!;
  await page.mouse.move(x + 10, y + 10, { steps: 5 });
  await page.mouse.up();

  await page.getByRole('radio', { name: 'Text' }).click();
  await expect(getBodyField(page)).toHaveValue('[G]Rain and wind\nSun on [D]sand');
});

test('Chords mode opens scrolled to a chord far down the song', async ({ createAccount, openDevice }) => {
  const account = await createAccount();
  const verses = 'G\nUnder the rain\n'.repeat(40);
  const songId = await seedSong(account, { body: `${verses}G       D\nWalking down\n${verses}` });
  const { page, restartApp } = await openDevice({ account, path: `/songs/${songId}` });
  await page.getByRole('button', { name: 'Edit', exact: true }).waitFor();

  await restartApp(`/songs/${songId}/edit?line=80&chord=1`);

  await expect(page.getByRole('button', { name: 'D, down', pressed: true })).toBeInViewport();
});
