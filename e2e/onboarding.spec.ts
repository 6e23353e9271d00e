import type { Page } from '@playwright/test';

import { expect, test } from './support/fixtures.ts';
import { seedBand, seedSong } from './support/seed.ts';
import type { TestServer } from './support/test-server.ts';

const EMAIL = 'ana@example.com';

function tapButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true }).tap();
}

async function startWithSamples(page: Page) {
  await tapButton(page, 'Continue without an account');
  await tapButton(page, /^Try a sample setlist/);
  await page.getByRole('button', { name: 'Start session' }).waitFor();
}

async function signIn(page: Page, server: TestServer) {
  await page.getByRole('textbox', { name: 'Email' }).fill(EMAIL);
  await tapButton(page, 'Send me a code');
  const codeField = page.getByRole('textbox', { name: 'Code', exact: true });
  await codeField.waitFor();
  await codeField.fill(server.getSignInCode(EMAIL));
}

test('a fresh install has a sheet on stage in three taps, with no request to the server', async ({
  openDevice,
}) => {
  const { page } = await openDevice();
  const urls: string[] = [];
  page.on('request', (request) => urls.push(request.url()));
  page.on('websocket', (socket) => urls.push(socket.url()));

  await startWithSamples(page);
  await tapButton(page, 'Start session');

  await expect(page.getByRole('group', { name: /^The last bus left/ })).toBeVisible();
  expect(urls.filter((url) => url.includes('/api/'))).toEqual([]);
});

test('one tap removes the samples', async ({ openDevice }) => {
  const { page, restartApp } = await openDevice();
  await startWithSamples(page);
  await restartApp('/');

  await tapButton(page, 'Remove them');

  await expect(page.getByText('Add your first song')).toBeVisible();
});

test('"Which song?" opens the web search', async ({ openDevice }) => {
  const { page } = await openDevice();
  await tapButton(page, 'Continue without an account');

  await page.getByRole('textbox', { name: /^Which song/ }).fill('rain road');
  await page.keyboard.press('Enter');

  await expect(page).toHaveURL(/\/import\/web\?address=rain/);
});

test("the library joins an existing account's and reaches its other phone", async ({
  server,
  createAccount,
  openDevice,
}) => {
  const account = await createAccount('Ana');
  await seedSong(account, { title: 'Rain Road' });
  const { page, restartApp } = await openDevice();
  await startWithSamples(page);
  await restartApp('/settings');

  await tapButton(page, 'Sign in');
  await signIn(page, server);
  await tapButton(page, 'Bring everything');

  await expect(page.getByText('Rain Road')).toBeVisible();
  const otherPhone = await openDevice({ account });
  await expect(otherPhone.page.getByText('Porch Light')).toHaveCount(1);
  await otherPhone.restartApp('/setlists');
  await expect(otherPhone.page.getByText('Sample setlist').first()).toBeVisible();
});

test('an invitation opened without an account is offered after signing in', async ({
  server,
  createAccount,
  openDevice,
}) => {
  const { inviteCode } = await seedBand(await createAccount('Bruno'));
  const { page } = await openDevice({ path: `/bands/join?code=${inviteCode}` });
  await tapButton(page, 'Continue without an account');
  await page.getByText('Sign in to join your band').waitFor();

  await signIn(page, server);
  await page.getByRole('textbox', { name: 'Your name' }).fill('Ana');
  await tapButton(page, 'Continue');
  await tapButton(page, /^Join/);

  await expect(page.getByRole('heading', { name: 'North' })).toBeVisible();
});
