import { expect, type Page } from '@playwright/test';
import type { Account } from './account.ts';
import { seedSong } from './seed.ts';

/** Longer than the interval within which a second press cannot change the song. */
export const PEDAL_INTERVAL_MS = 350;

/** Returns the song on screen. Its neighbours are rendered too, so a query for chords must start here. */
export function getCurrentPage(page: Page) {
  return page.getByTestId('current-page');
}

export function getScrollOffset(page: Page) {
  return getCurrentPage(page)
    .getByTestId('chord-sheet')
    .evaluate((element) => element.scrollTop);
}

/** Returns a sheet in G with `verseCount` verses of four lines. Its lyrics are "Singing line 1.1" and so on. */
export function buildVerses(verseCount: number) {
  return Array.from({ length: verseCount }, (_, index) => {
    const lines = ['G', 'D', 'Em', 'C'].map(
      (chord, lineIndex) => `${chord}\nSinging line ${index + 1}.${lineIndex + 1}`,
    );
    return [`[Verse ${index + 1}]`, ...lines].join('\n');
  }).join('\n\n');
}

/** Creates "Song 1", "Song 2" and so on, with one song for each of `verseCounts`. */
export function seedSongs(account: Account, verseCounts: number[]) {
  return Promise.all(
    verseCounts.map((verseCount, index) =>
      seedSong(account, { title: `Song ${index + 1}`, body: buildVerses(verseCount) }),
    ),
  );
}

export function getButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true });
}

export function getLine(page: Page, lineNumber: string) {
  return getCurrentPage(page).getByText(`Singing line ${lineNumber}`);
}

export async function expectTitle(pages: Page[], name: string) {
  for (const page of pages) await expect(page.getByRole('heading', { name, exact: true })).toBeVisible();
}

export async function pressPedal(page: Page, key: string) {
  await page.keyboard.press(key);
  await page.waitForTimeout(PEDAL_INTERVAL_MS);
}

/** Opens the options, taps the switch `name` and closes them. */
export async function toggleStageSetting(page: Page, name: RegExp) {
  await getButton(page, 'Options').tap();
  // The row can be below the fold, and a sheet resets its scroll offset until it has finished opening.
  await page.getByRole('button', { name: /^Stage settings/ }).dispatchEvent('click');
  await page.getByRole('switch', { name }).tap();
  await getButton(page, 'Close').last().tap();
}

export async function toggleOption(page: Page, name: RegExp) {
  await getButton(page, 'Options').tap();
  await page.getByRole('switch', { name }).tap();
  await getButton(page, 'Close').tap();
}
