import type { Page } from '@playwright/test';
import { expect, test } from './support/fixtures.ts';
import { dragElement, pinchElement, swipeElement } from './support/gestures.ts';
import { seedBand, seedSetlist } from './support/seed.ts';
import {
  expectTitle,
  getButton,
  getCurrentPage,
  getLine,
  getScrollOffset,
  PEDAL_INTERVAL_MS,
  pressPedal,
  seedSongs,
  toggleOption,
} from './support/session.ts';

test('a 30-song setlist plays from first to last by key presses alone, with the server stopped', async ({
  server,
  createAccount,
  openDevice,
}) => {
  const account = await createAccount();
  const verseCounts = Array.from({ length: 30 }, (_, index) => (index % 10 === 0 ? 4 : 1));
  const setlistId = await seedSetlist(account, { songIds: await seedSongs(account, verseCounts) });
  const path = `/session?setlistId=${setlistId}`;
  const { page, restartApp } = await openDevice({ account, path });
  await expect(getLine(page, '1.1')).toBeVisible();
  await server.stop();
  await restartApp(path);
  // A press before the first song's layout is ignored.
  await getLine(page, '1.1').waitFor();
  await page.waitForTimeout(PEDAL_INTERVAL_MS);
  const forwardKeys = ['PageDown', 'ArrowDown', 'ArrowRight', 'Space', 'Enter'];

  for (const [index, verseCount] of verseCounts.entries()) {
    const key = forwardKeys[index % forwardKeys.length]!;
    await expect(getButton(page, `${index + 1}/30, jump to a song`)).toBeVisible();
    await expect(getLine(page, '1.1')).toBeInViewport();
    if (verseCount > 1) {
      await expect(getLine(page, '4.4')).not.toBeInViewport();
      await pressPedal(page, key);
      await pressPedal(page, key);
      await expect(getLine(page, '4.4')).toBeInViewport();
    }
    await pressPedal(page, key);
  }

  await expectTitle([page], 'Song 30 · G');
});

const bandTest = test.extend<{
  band: { leader: Page; followers: Page[]; setOffline: (isOffline: boolean) => Promise<unknown> };
}>({
  /** Two members follow a leader at "Song 1". `setOffline` applies to the second. */
  async band({ createAccount, openDevice }, provideFixture) {
    const [ana, bruno, marta] = await Promise.all([
      createAccount('Ana'),
      createAccount('Bruno'),
      createAccount('Marta'),
    ]);
    const { bandId } = await seedBand(ana, { members: [bruno, marta] });
    const setlistId = await seedSetlist(ana, { bandId, songIds: await seedSongs(ana, [1, 4, 1]) });
    const [{ page: leader }, smallDevice, device] = await Promise.all([
      openDevice({ account: ana, path: `/session?setlistId=${setlistId}` }),
      openDevice({ account: bruno, size: 'small' }),
      openDevice({ account: marta }),
    ]);
    const followers = [smallDevice.page, device.page];
    await toggleOption(leader, /Lead the band/);
    for (const page of followers) await getButton(page, 'Friday Show, Live with Ana, Join').tap();
    await expect(leader.getByText('Leading · 2 following')).toBeVisible();
    await provideFixture({ leader, followers, setOffline: device.setOffline });
  },
});

bandTest('followers take a song change', async ({ band: { leader, followers } }) => {
  await getButton(leader, 'Next song').tap();

  await expectTitle(followers, 'Song 2 · G');
});

bandTest('followers take a key change', async ({ band: { leader, followers } }) => {
  for (const name of ['Options', 'Transpose up', 'Transpose up', 'Close'])
    await getButton(leader, name).tap();

  await expectTitle(followers, 'Song 1 · A');
  await expect(getCurrentPage(followers[0]!).getByTestId('sheet-chord').nth(2)).toHaveText('F#m');
});

bandTest('a disconnected follower stays on their song, then catches up', async ({ band }) => {
  const { leader, followers, setOffline } = band;
  const [connectedPage, droppedPage] = followers as [Page, Page];

  await setOffline(true);
  await expect(droppedPage.getByText('On your own')).toBeVisible();
  await getButton(leader, 'Next song').tap();
  await expectTitle([connectedPage], 'Song 2 · G');
  await expectTitle([droppedPage], 'Song 1 · G');
  await setOffline(false);

  await expectTitle(followers, 'Song 2 · G');
  await expect(leader.getByText('Leading · 2 following')).toBeVisible();
});

test('after a restart the app offers to resume at the same song', async ({ createAccount, openDevice }) => {
  const account = await createAccount();
  const setlistId = await seedSetlist(account, { songIds: await seedSongs(account, [4, 4, 4]) });
  const { page, restartApp } = await openDevice({ account, path: `/session?setlistId=${setlistId}` });
  await expect(getLine(page, '1.1')).toBeVisible();
  await swipeElement(getCurrentPage(page), 'left');
  // The database runs statements in order, so the resume point is saved once the new neighbour has been read.
  await expect(page.getByTestId('chord-sheet')).toHaveCount(3);

  await restartApp();
  await getButton(page, 'Song 2, Friday Show, Resume').tap();

  await expect(getButton(page, '2/3, jump to a song')).toBeVisible();
});

/** Runs in the page. React reports every commit to the DevTools hook, in a production build too. */
function installCommitCounter() {
  const counter = { commitCount: 0 };
  const hook = { supportsFiber: true, inject: () => 1, onCommitFiberRoot: () => (counter.commitCount += 1) };
  Object.assign(window, { counter, __REACT_DEVTOOLS_GLOBAL_HOOK__: hook });
}

/** Runs in the page. Returns the commit counts before and after `frameCount` frames. */
async function countCommitsAroundFrames(frameCount: number) {
  const { counter } = window as unknown as { counter: { commitCount: number } };
  const countBefore = counter.commitCount;
  for (let index = 0; index < frameCount; index++) await new Promise(requestAnimationFrame);
  return { countBefore, countAfter: counter.commitCount };
}

const scrollTest = test.extend<{ scrollingPage: Page }>({
  /** A one-song session whose auto-scroll has started to move. */
  async scrollingPage({ createAccount, openDevice }, provideFixture) {
    const account = await createAccount();
    const [songId] = await seedSongs(account, [8]);
    const { page, restartApp } = await openDevice({ account });
    await page.addInitScript(installCommitCounter);
    await restartApp(`/session?songId=${songId}`);
    await getButton(page, 'Start scrolling').tap();
    await expect.poll(() => getScrollOffset(page)).toBeGreaterThan(0);
    await provideFixture(page);
  },
});

scrollTest('auto-scroll causes no React render per frame', async ({ scrollingPage: page }) => {
  const startOffset = await getScrollOffset(page);

  const { countBefore, countAfter } = await page.evaluate(countCommitsAroundFrames, 90);

  expect(await getScrollOffset(page)).toBeGreaterThan(startOffset);
  expect(countBefore).toBeGreaterThan(0);
  expect(countAfter).toBe(countBefore);
});

scrollTest('auto-scroll continues from where a drag ends', async ({ scrollingPage: page }) => {
  await dragElement(getCurrentPage(page), { deltaY: -200, endHoldMs: 200 });

  const draggedOffset = await getScrollOffset(page);
  expect(draggedOffset).toBeGreaterThan(150);
  await expect.poll(() => getScrollOffset(page)).toBeGreaterThan(draggedOffset + 2);
});

scrollTest('a tap on the sheet pauses auto-scroll', async ({ scrollingPage: page }) => {
  await getCurrentPage(page).tap();

  await expect(getButton(page, 'Start scrolling')).toBeVisible();
});

scrollTest('a pinch resizes the text', async ({ scrollingPage: page }) => {
  await pinchElement(getCurrentPage(page), { startDistance: 60, endDistance: 300 });

  await expect(getLine(page, '2.1')).toHaveCSS('font-size', '40px');
});
