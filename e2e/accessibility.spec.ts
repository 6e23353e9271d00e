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

const SONG_MENU = 'More options for Beira de Estrada';

/** Each screen of the demo data: the buttons that lead to it from `path`, and a button that it shows. */
const SCREENS = [
  { name: 'the Library', path: '/', buttons: [], shownButton: SONG_MENU },
  { name: 'a bottom sheet', path: '/', buttons: [SONG_MENU], shownButton: 'Delete' },
  { name: 'a dialog', path: '/', buttons: [SONG_MENU, 'Delete'], shownButton: 'Cancel' },
  { name: 'the song sheet', path: '/', buttons: [/Beira de Estrada/], shownButton: 'Transpose up' },
  { name: 'the editor', path: '/', buttons: [/Beira de Estrada/, 'Edit'], shownButton: 'Save' },
  { name: 'Setlists', path: '/setlists', buttons: [], shownButton: 'Start Harbor Festival' },
  { name: 'a setlist', path: '/setlists', buttons: [/Harbor Festival/], shownButton: 'Start session' },
  {
    name: 'a session',
    path: '/setlists',
    buttons: ['Start Harbor Festival'],
    shownButton: 'Start scrolling',
  },
  { name: 'Settings', path: '/settings', buttons: [], shownButton: /^Ana/ },
  { name: 'Bands', path: '/bands', buttons: [], shownButton: /^North/ },
  { name: 'a band', path: '/bands', buttons: [/^North/], shownButton: /^Repertoire/ },
  {
    name: 'a repertoire',
    path: '/bands',
    buttons: [/^North/, /^Repertoire/],
    shownButton: 'Vote for Rain Road',
  },
];

test('the sign-in screen has no serious accessibility violation', async ({ openDevice }) => {
  const { page } = await openDevice();

  await expectAccessibleScreen(page, 'Send me a code');
});

test.describe('no serious accessibility violation in', () => {
  test.use({ shouldSeedDemoData: true });

  for (const { name, path, buttons, shownButton } of SCREENS) {
    test(name, async ({ server, openDevice }) => {
      const { page } = await openDevice({ account: await signInAccount(server, DEMO_EMAIL), path });

      for (const button of buttons) await getButton(page, button).tap();

      await expectAccessibleScreen(page, shownButton);
    });
  }
});
