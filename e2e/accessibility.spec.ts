import type { Page } from '@playwright/test';
import { DEMO_EMAIL } from '../apps/server/dev/demo/users.ts';
import { findAccessibilityViolations } from './support/accessibility.ts';
import { signInAccount } from './support/account.ts';
import { expect, test } from './support/fixtures.ts';

function getButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true }).first();
}

/** Waits for the button `buttonName`, then checks its screen in both themes. */
async function expectAccessibleScreen(page: Page, buttonName: string | RegExp) {
  await expect(getButton(page, buttonName)).toBeVisible();
  for (const colorScheme of ['light', 'dark'] as const) {
    await page.emulateMedia({ colorScheme });
    const description = `the ${colorScheme} screen with the button ${buttonName}`;
    expect.soft(await findAccessibilityViolations(page), description).toEqual([]);
  }
}

test('the sign-in screen has no serious accessibility violation', async ({ openDevice }) => {
  const { page } = await openDevice();

  await expectAccessibleScreen(page, 'Send me a code');
});

test.describe('no serious accessibility violation in', () => {
  test.use({ shouldSeedDemoData: true });

  test('the Library, a bottom sheet, a dialog, the song sheet and the editor', async ({
    server,
    openDevice,
  }) => {
    const { page } = await openDevice({ account: await signInAccount(server, DEMO_EMAIL) });
    await expectAccessibleScreen(page, 'More options for Beira de Estrada');

    await getButton(page, 'More options for Beira de Estrada').tap();
    await expectAccessibleScreen(page, 'Delete');

    await getButton(page, 'Delete').tap();
    await expectAccessibleScreen(page, 'Cancel');

    await getButton(page, 'Cancel').tap();
    await getButton(page, /Beira de Estrada/).tap();
    await expectAccessibleScreen(page, 'Transpose up');

    await getButton(page, 'Edit').tap();
    await expectAccessibleScreen(page, 'Save');
  });

  test('Setlists, a setlist and its session', async ({ server, openDevice }) => {
    const { page } = await openDevice({
      account: await signInAccount(server, DEMO_EMAIL),
      path: '/setlists',
    });
    await expectAccessibleScreen(page, 'Start Harbor Festival');

    await getButton(page, /Harbor Festival/).tap();
    await expectAccessibleScreen(page, 'Start session');

    await getButton(page, 'Start session').tap();
    await expectAccessibleScreen(page, 'Start scrolling');
  });

  test('Settings, Bands, a band and its repertoire', async ({ server, openDevice }) => {
    const { page } = await openDevice({
      account: await signInAccount(server, DEMO_EMAIL),
      path: '/settings',
    });
    await expectAccessibleScreen(page, /^Ana/);

    await page.getByRole('tab', { name: 'Bands' }).tap();
    await expectAccessibleScreen(page, /^North/);

    await getButton(page, /^North/).tap();
    await expectAccessibleScreen(page, /^Repertoire/);

    await getButton(page, /^Repertoire/).tap();
    await expectAccessibleScreen(page, 'Vote for Rain Road');
  });
});
