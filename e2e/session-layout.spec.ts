import type { Page } from '@playwright/test';
import { expect, test as baseTest } from './support/fixtures.ts';
import { dragElement } from './support/gestures.ts';
import { seedBand, seedSetlist } from './support/seed.ts';
import {
  expectTitle,
  getButton,
  getCurrentPage,
  getLine,
  getScrollOffset,
  pressPedal,
  seedSongs,
  toggleOption,
  toggleStageSetting,
} from './support/session.ts';

const VERSE_COUNT = 10;
const ALL_LINES = Array.from(
  { length: VERSE_COUNT * 4 },
  (_, index) => `${Math.floor(index / 4) + 1}.${(index % 4) + 1}`,
);
/** Exceeds a deferred pedal press, its animation and the leader's message interval together. */
const SETTLE_MS = 1200;

interface Band {
  leader: Page;
  follower: Page;
  setOffline: (isOffline: boolean) => Promise<unknown>;
}

const test = baseTest.extend<{ band: Band; soloPage: Page }>({
  /** A small phone follows a tablet that shows a long song as pages. */
  async band({ createAccount, openDevice }, provideFixture) {
    const [ana, bruno] = await Promise.all([createAccount('Ana'), createAccount('Bruno')]);
    const { bandId } = await seedBand(ana, { members: [bruno] });
    const setlistId = await seedSetlist(ana, { bandId, songIds: await seedSongs(ana, [VERSE_COUNT, 1]) });
    const [{ page: leader }, { page: follower, setOffline }] = await Promise.all([
      openDevice({ account: ana, size: 'tablet', path: `/session?setlistId=${setlistId}` }),
      openDevice({ account: bruno, size: 'small' }),
    ]);
    await toggleOption(leader, /Lead the band/);
    await getButton(follower, 'Friday Show, Live with Ana, Join').tap();
    await expect(getButton(follower, 'More below')).toBeVisible();
    await provideFixture({ leader, follower, setOffline });
  },

  async soloPage({ createAccount, openDevice }, provideFixture) {
    const account = await createAccount();
    const setlistId = await seedSetlist(account, { songIds: await seedSongs(account, [1, VERSE_COUNT, 1]) });
    const { page } = await openDevice({ account, path: `/session?setlistId=${setlistId}` });
    await getButton(page, 'Next song').tap();
    await expect(getLine(page, '2.1')).toBeInViewport();
    await provideFixture(page);
  },
});

/** Returns the numbers, such as "2.3", of the lyric lines that are entirely visible. */
function listVisibleLines(page: Page) {
  return getCurrentPage(page).evaluate((element) => {
    const { top, bottom } = element.getBoundingClientRect();
    return [...element.querySelectorAll('[data-testid=sheet-row]')].flatMap((row) => {
      const bounds = row.getBoundingClientRect();
      const lineNumber = /line\s(\d+\.\d)/.exec(row.textContent ?? '')?.[1];
      return lineNumber && bounds.top >= top - 1 && bounds.bottom <= bottom + 1 ? [lineNumber] : [];
    });
  });
}

async function turnPage(page: Page) {
  await page.keyboard.press('PageDown');
  await page.waitForTimeout(SETTLE_MS);
}

test.describe('a phone that follows a tablet', () => {
  test('shows every line by pedal, and keeps following', async ({ band: { leader, follower } }) => {
    const seenLines = new Set<string>();

    async function readLeaderPage() {
      const leaderLines = await listVisibleLines(leader);
      await expect.poll(() => listVisibleLines(follower)).toContain(leaderLines[0]);
      for (const line of await listVisibleLines(follower)) seenLines.add(line);
      while (await getButton(follower, 'More below').isVisible()) {
        await turnPage(follower);
        for (const line of await listVisibleLines(follower)) seenLines.add(line);
        await expect(follower.getByText('Following Ana')).toBeVisible();
      }
    }

    await readLeaderPage();
    while (await getButton(leader, 'Next page').isEnabled()) {
      await turnPage(leader);
      await readLeaderPage();
    }

    expect([...seenLines]).toEqual(ALL_LINES);
  });

  test("keeps following after a drag within the leader's lines", async ({ band: { follower } }) => {
    await dragElement(getCurrentPage(follower), { deltaY: -150, endHoldMs: 200 });

    expect(await getScrollOffset(follower)).toBeGreaterThan(100);
    await expect(follower.getByText('Following Ana')).toBeVisible();
  });

  test("stops following after a drag out of the leader's lines", async ({ band: { leader, follower } }) => {
    await turnPage(leader);

    for (let dragCount = 0; dragCount < 4; dragCount++)
      await dragElement(getCurrentPage(follower), { deltaY: 150, endHoldMs: 200 });

    await expect(getButton(follower, 'Back to leader')).toBeVisible();
  });

  test('keeps following while it auto-scrolls', async ({ band: { follower } }) => {
    await getButton(follower, 'Start scrolling').tap();

    await expect.poll(() => getScrollOffset(follower)).toBeGreaterThan(10);
    await expect(follower.getByText('Following Ana')).toBeVisible();
  });

  test('stays on its line through a lost connection', async ({ band: { follower, setOffline } }) => {
    await turnPage(follower);
    const offset = await getScrollOffset(follower);

    await setOffline(true);
    await expect(follower.getByText('On your own')).toBeVisible();
    await setOffline(false);
    await expect(follower.getByText('Following Ana')).toBeVisible();
    await follower.waitForTimeout(SETTLE_MS);

    expect(offset).toBeGreaterThan(0);
    expect(await getScrollOffset(follower)).toBe(offset);
  });
});

test('a song that was looked through opens at its first line again', async ({ soloPage: page }) => {
  await turnPage(page);
  await getButton(page, 'Previous song').tap();

  await pressPedal(page, 'ArrowDown');

  await expectTitle([page], 'Song 2 · G');
  await expect.poll(() => getScrollOffset(page)).toBe(0);
});

test.describe('the top line stays visible', () => {
  const LANDSCAPE = { width: 844, height: 390 };

  async function scrollToMiddle(page: Page, turnCount = 3) {
    // A press before the song's first layout is ignored.
    await page.waitForTimeout(SETTLE_MS);
    for (let turnIndex = 0; turnIndex < turnCount; turnIndex++) await turnPage(page);
    return (await listVisibleLines(page))[0];
  }

  // After two turns, a partly hidden line above the top line belongs to the previous page.
  for (const turnCount of [2, 3]) {
    test(`through a rotation after ${turnCount} page turns`, async ({ soloPage: page }) => {
      const topLine = await scrollToMiddle(page, turnCount);

      await page.setViewportSize(LANDSCAPE);

      await expect.poll(() => listVisibleLines(page)).toContain(topLine);
    });
  }

  test('through a change to one column and back', async ({ soloPage: page }) => {
    const topLine = await scrollToMiddle(page);
    await page.setViewportSize(LANDSCAPE);

    await toggleStageSetting(page, /Fit to screen/);
    await expect.poll(() => listVisibleLines(page)).toContain(topLine);
    await toggleStageSetting(page, /Fit to screen/);

    await expect.poll(() => listVisibleLines(page)).toContain(topLine);
  });
});

test.describe('a tablet', () => {
  const tabletTest = baseTest.extend<{ openSong: (verseCount: number) => Promise<Page> }>({
    async openSong({ createAccount, openDevice }, provideFixture) {
      await provideFixture(async (verseCount) => {
        const account = await createAccount();
        const [songId] = await seedSongs(account, [verseCount]);
        const { page } = await openDevice({ account, size: 'tablet', path: `/session?songId=${songId}` });
        await expect(getLine(page, '1.1')).toBeInViewport();
        return page;
      });
    },
  });

  tabletTest('shows a song of six verses whole', async ({ openSong }) => {
    const page = await openSong(6);

    expect(await listVisibleLines(page)).toEqual(ALL_LINES.slice(0, 24));
  });

  tabletTest('turns pages once the smallest size no longer fits', async ({ openSong }) => {
    const page = await openSong(6);

    await getButton(page, 'Options').tap();
    await page.getByRole('button', { name: /^Stage settings/ }).tap();
    for (let tapCount = 0; tapCount < 5; tapCount++) await getButton(page, 'Raise the smallest size').tap();
    await getButton(page, 'Close').tap();

    await expect(page.getByText('Page 1 of 2')).toBeVisible();
  });

  tabletTest('auto-scrolls a long song in one column, and returns to its pages', async ({ openSong }) => {
    const page = await openSong(VERSE_COUNT);

    await getButton(page, 'Start scrolling').tap();
    await expect.poll(() => getScrollOffset(page)).toBeGreaterThan(10);
    await getButton(page, 'Back to columns').tap();

    await expect(page.getByText('Page 1 of 2')).toBeVisible();
  });
});

test("a member who joins a rehearsal after a vote has the leader's order", async ({
  createAccount,
  openDevice,
}) => {
  const [ana, bruno] = await Promise.all([createAccount('Ana'), createAccount('Bruno')]);
  const songIds = await seedSongs(ana, [1, 1, 1, 1]);
  const { bandId } = await seedBand(ana, { members: [bruno], songIds });
  const { page: leader } = await openDevice({ account: ana, path: `/session?bandId=${bandId}` });
  await toggleOption(leader, /Lead the band/);
  for (const name of ['Next song', 'Next song']) await getButton(leader, name).tap();
  await bruno.sendMutations([{ name: 'setVote', bandId, songId: songIds[3]!, value: 1 }]);

  const { page: follower } = await openDevice({ account: bruno });
  await getButton(follower, /Live with Ana, Join$/).tap();

  await expectTitle([follower], 'Song 3 · G');
  await expect(getButton(follower, '3/4, jump to a song')).toBeVisible();
});
