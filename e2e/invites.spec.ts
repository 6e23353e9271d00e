import type { Page } from '@playwright/test';
import { buildInviteLink, formatCode } from '@setlist/protocol';

import { AUTH_TOKEN_LIFETIME_MS } from '../apps/server/src/auth/auth-tokens.ts';
import { findAccessibilityViolations } from './support/accessibility.ts';
import { expect, test } from './support/fixtures.ts';
import { seedBand } from './support/seed.ts';
import type { TestServer } from './support/test-server.ts';

const LONGEST_BAND_NAME = 'W'.repeat(80);

function tapButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true }).last().tap();
}

async function submitEmail(page: Page, email: string, buttonName: string) {
  await page.getByRole('textbox', { name: 'Email' }).fill(email);
  await tapButton(page, buttonName);
  await page.getByRole('textbox', { name: 'Code', exact: true }).waitFor();
}

function enterCode(page: Page, server: TestServer, email: string) {
  return page.getByRole('textbox', { name: 'Code', exact: true }).fill(server.getSignInCode(email));
}

async function expectToJoin(page: Page) {
  await page.getByText('1 member').waitFor();
  await tapButton(page, 'Join');
  await expect(page.getByRole('heading', { name: 'North' })).toBeVisible();
}

for (const width of [320, 1280]) {
  test.describe(`the invite page without JavaScript, ${width} wide`, () => {
    test.use({ javaScriptEnabled: false, viewport: { width, height: 720 } });

    test('has the band, the link to the app and the code', async ({ page, server, createAccount }) => {
      const { inviteCode } = await seedBand(await createAccount(), { name: LONGEST_BAND_NAME });

      await page.goto(buildInviteLink(inviteCode, server.url));

      await expect(page.getByRole('heading', { name: LONGEST_BAND_NAME })).toBeInViewport({ ratio: 1 });
      await expect(page.getByRole('link', { name: 'Open in the app' })).toHaveAttribute(
        'href',
        buildInviteLink(inviteCode),
      );
      await expect(page.getByText(formatCode(inviteCode))).toBeVisible();
      await expect(page.getByRole('button', { name: 'Copy' })).toBeHidden();
    });
  });
}

test.describe('the invite page with JavaScript', () => {
  test.use({ permissions: ['clipboard-read', 'clipboard-write'] });

  test('copies the code', async ({ page, server, createAccount }) => {
    const { inviteCode } = await seedBand(await createAccount());
    await page.goto(buildInviteLink(inviteCode, server.url));

    await page.getByRole('button', { name: 'Copy' }).click();

    await expect(page.getByRole('button', { name: 'Copied' })).toBeVisible();
    expect(await page.evaluate(() => navigator.clipboard.readText())).toBe(formatCode(inviteCode));
  });

  test('has no accessibility violation in either theme', async ({ page, server, createAccount }) => {
    const { inviteCode } = await seedBand(await createAccount());

    for (const code of [inviteCode, 'unknown']) {
      await page.goto(buildInviteLink(code, server.url));
      for (const colorScheme of ['light', 'dark'] as const) {
        await page.emulateMedia({ colorScheme });
        expect(await findAccessibilityViolations(page)).toEqual([]);
      }
    }
  });
});

test('an invite survives a restart during the sign-in, and the move of the library', async ({
  server,
  createAccount,
  openDevice,
}) => {
  const email = 'bruno@example.com';
  const { inviteCode } = await seedBand(await createAccount());
  const { page, restartApp } = await openDevice();
  await tapButton(page, 'Continue without an account');
  await tapButton(page, /^Try a sample setlist/);
  await page.getByRole('button', { name: 'Start session' }).waitFor();
  await restartApp(`/bands/join?code=${inviteCode}`);
  await submitEmail(page, email, 'Send me a code');

  await restartApp();
  await submitEmail(page, email, 'I already have a code');
  await enterCode(page, server, email);
  await tapButton(page, 'Bring everything');
  await page.getByRole('textbox', { name: 'Your name' }).fill('Bruno');
  await tapButton(page, 'Continue');

  await expectToJoin(page);
});

test('an invite survives signing in again after an expired token', async ({
  server,
  createAccount,
  openDevice,
}) => {
  const { inviteCode } = await seedBand(await createAccount());
  const account = await createAccount('Bruno');
  const { page, restartApp } = await openDevice({ account });
  await page.getByText('Add your first song').waitFor();
  server.advanceClock(AUTH_TOKEN_LIFETIME_MS + 1);
  await restartApp(`/bands/join?code=${inviteCode}`);
  await page.getByText('Sign in again to join a band.').waitFor();

  await tapButton(page, 'Sign in');
  await submitEmail(page, account.credential.email, 'Send me a code');
  await enterCode(page, server, account.credential.email);

  await expectToJoin(page);
});
