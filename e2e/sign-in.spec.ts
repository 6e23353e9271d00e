import type { Page } from '@playwright/test';
import { formatCode } from '@setlist/protocol';
import { signInAccount } from './support/account.ts';
import { expect, test } from './support/fixtures.ts';
import { seedBand, seedSong } from './support/seed.ts';
import type { TestServer } from './support/test-server.ts';

const EMAIL = 'ana@example.com';
const MINUTE_MS = 60_000;

function getCodeField(page: Page) {
  return page.getByRole('textbox', { name: 'Code', exact: true });
}

async function requestCode(page: Page, email: string) {
  await page.getByRole('textbox', { name: 'Email' }).fill(email);
  await page.getByRole('button', { name: 'Send me a code' }).click();
  await getCodeField(page).waitFor();
}

async function signIn(page: Page, server: TestServer, email: string) {
  await requestCode(page, email);
  await getCodeField(page).pressSequentially(formatCode(server.getSignInCode(email)).toLowerCase());
}

async function enterName(page: Page, name: string) {
  await page.getByRole('textbox', { name: 'Your name' }).fill(name);
  await page.getByRole('button', { name: 'Continue' }).click();
}

test('a new user signs in with an emailed code and stays signed in', async ({ server, openDevice }) => {
  const { page, restartApp } = await openDevice();

  await signIn(page, server, EMAIL);
  await enterName(page, 'Ana Lima');
  await expect(page.getByText('Add your first song')).toBeVisible();
  await restartApp('/settings');

  await expect(page.getByText('Ana Lima')).toBeVisible();
});

test('an invitation opened while signed out is offered after the name step', async ({
  server,
  createAccount,
  openDevice,
}) => {
  const { inviteCode } = await seedBand(await createAccount('Bruno'));
  const { page } = await openDevice({ path: `/bands/join?code=${inviteCode}` });

  await signIn(page, server, EMAIL);
  await enterName(page, 'Ana');
  await page.getByRole('button', { name: /^Join/ }).click();

  await expect(page.getByRole('heading', { name: 'North' })).toBeVisible();
});

test('an expired code is refused and a new one works', async ({ server, createAccount, openDevice }) => {
  await seedSong(await createAccount('Ana'));
  const { page } = await openDevice();
  await requestCode(page, EMAIL);

  server.advanceClock(11 * MINUTE_MS);
  await getCodeField(page).fill(server.getSignInCode(EMAIL));
  await expect(page.getByText('That code has expired')).toBeVisible();
  await page.getByRole('button', { name: 'Send a new code' }).click();
  await expect(page.getByText('New code sent')).toBeVisible();
  await getCodeField(page).fill(server.getSignInCode(EMAIL));

  await expect(page.getByText('Rain Road')).toBeVisible();
});

test('after a sign-out, the next user sees only their own songs', async ({
  server,
  createAccount,
  openDevice,
}) => {
  const account = await createAccount('Ana');
  await seedSong(account);
  await seedSong(await createAccount('Bruno'), { title: 'Slow River' });
  const { page } = await openDevice({ account });
  await expect(page.getByText('Rain Road')).toBeVisible();

  await page.getByRole('tab', { name: 'Settings' }).click();
  await page.getByRole('button', { name: 'Sign out' }).click();
  await page.getByRole('alertdialog').getByRole('button', { name: 'Sign out' }).click();
  await signIn(page, server, 'bruno@example.com');

  await expect(page.getByText('Slow River')).toBeVisible();
  await expect(page.getByText('Rain Road')).toHaveCount(0);
});

test('a transposition and No capo outlive a sign-out', async ({ server, createAccount, openDevice }) => {
  const account = await createAccount('Ana');
  const songId = await seedSong(account, { body: 'G D', originalKey: 'A', writtenCapoFret: 2 });
  const { page } = await openDevice({ account, path: `/songs/${songId}` });
  await page.getByRole('button', { name: 'Transpose up' }).click();
  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('tab', { name: 'Settings' }).click();
  await page.getByRole('switch', { name: /No capo/ }).click();

  await page.getByRole('button', { name: 'Sign out' }).click();
  await page.getByRole('alertdialog').getByRole('button', { name: 'Sign out' }).click();
  await signIn(page, server, EMAIL);

  await page.getByText('Rain Road').click();
  await expect(page.getByTestId('sheet-chord')).toHaveText(['Bb', 'F']);
});

test('deleting the account signs out and removes its songs', async ({
  server,
  createAccount,
  openDevice,
}) => {
  const account = await createAccount('Ana');
  const songId = await seedSong(account);
  const { page } = await openDevice({ account, path: '/settings/delete-account' });

  await page.getByRole('button', { name: 'Delete my account' }).click();
  await page.getByRole('textbox', { name: 'Type “delete” to confirm' }).fill('delete');
  await page.getByRole('button', { name: 'Delete for good' }).click();

  await expect(page.getByRole('textbox', { name: 'Email' })).toBeVisible();
  const newAccount = await signInAccount(server, EMAIL);
  expect(await newAccount.fetchContent('song', songId)).toBeUndefined();
});
