import type { Page } from '@playwright/test';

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
