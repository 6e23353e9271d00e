import type { Page } from '@playwright/test';
import type { Account } from './support/account.ts';
import { expect, test } from './support/fixtures.ts';
import { dragElement, pinchElement, swipeElement } from './support/gestures.ts';
import { seedBand, seedSetlist, seedSong } from './support/seed.ts';
import { buildVerses, getCurrentPage, getScrollOffset } from './support/session.ts';

/** Longer than the interval within which a second press counts as a held pedal. */
const PEDAL_INTERVAL_MS = 350;

/** Creates "Song 1", "Song 2" and so on, with one song for each of `verseCounts`. */
function seedSongs(account: Account, verseCounts: number[]) {
  return Promise.all(
    verseCounts.map((verseCount, index) =>
      seedSong(account, { title: `Song ${index + 1}`, body: buildVerses(verseCount) }),
    ),
  );
}

function getButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true });
}

function getLine(page: Page, lineNumber: string) {
  return getCurrentPage(page).getByText(`Singing line ${lineNumber}`);
}

async function expectTitle(pages: Page[], name: string) {
  for (const page of pages) await expect(page.getByRole('heading', { name, exact: true })).toBeVisible();
}

async function pressPedal(page: Page, key: string) {
  await page.keyboard.press(key);
  await page.waitForTimeout(PEDAL_INTERVAL_MS);
}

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

test('a leader and two followers stay together through a song change, a key change and a dropped connection', async ({
  createAccount,
  openDevice,
}) => {
  const [ana, bruno, marta] = await Promise.all([
    createAccount('Ana'),
    createAccount('Bruno'),
    createAccount('Marta'),
  ]);
  const { bandId } = await seedBand(ana, { members: [bruno, marta] });
  const setlistId = await seedSetlist(ana, { bandId, songIds: await seedSongs(ana, [1, 4, 1]) });
  const [{ page: leader }, { page: smallFollower }, droppedDevice] = await Promise.all([
    openDevice({ account: ana, path: `/session?setlistId=${setlistId}` }),
    openDevice({ account: bruno, size: 'small' }),
    openDevice({ account: marta }),
  ]);
  const followers = [smallFollower, droppedDevice.page];

  await test.step('the followers join with one tap', async () => {
    await getButton(leader, 'Options').tap();
    await leader.getByRole('switch', { name: /Lead the band/ }).tap();
    await getButton(leader, 'Close').tap();
    for (const page of followers) await getButton(page, 'Friday Show, Live with Ana, Join').tap();
    await expect(leader.getByText('Leading · 2 following')).toBeVisible();
  });

  await test.step('they follow a song change', async () => {
    await getButton(leader, 'Next song').tap();
    await expectTitle(followers, 'Song 2 · G');
  });

  await test.step('they follow a key change', async () => {
    await getButton(leader, 'Options').tap();
    await getButton(leader, 'Transpose up').tap();
    await getButton(leader, 'Transpose up').tap();
    await getButton(leader, 'Close').tap();
    await expectTitle(followers, 'Song 2 · A');
    await expect(getCurrentPage(smallFollower).getByTestId('sheet-chord').nth(2)).toHaveText('F#m');
  });

  await test.step('they follow to the last line, on a smaller screen too', async () => {
    await pressPedal(leader, 'PageDown');
    await pressPedal(leader, 'PageDown');
    for (const page of followers) await expect(getLine(page, '4.4')).toBeInViewport();
  });

  await test.step('a disconnected follower carries on, then catches up', async () => {
    await droppedDevice.setOffline(true);
    await expect(droppedDevice.page.getByText('On your own')).toBeVisible();
    await getButton(leader, 'Next song').tap();
    await expectTitle([smallFollower], 'Song 3 · G');
    await expectTitle([droppedDevice.page], 'Song 2 · A');
    await droppedDevice.setOffline(false);
    await expectTitle(followers, 'Song 3 · G');
    await expect(leader.getByText('Leading · 2 following')).toBeVisible();
  });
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

test('auto-scroll and touch gestures move the sheet', async ({ createAccount, openDevice }) => {
  const account = await createAccount();
  const [songId] = await seedSongs(account, [8]);
  const { page, restartApp } = await openDevice({ account });
  await page.addInitScript(installCommitCounter);
  await restartApp(`/session?songId=${songId}`);

  await test.step('auto-scroll causes no React render per frame', async () => {
    await getButton(page, 'Start scrolling').tap();
    await expect.poll(() => getScrollOffset(page)).toBeGreaterThan(0);
    const startOffset = await getScrollOffset(page);
    const { countBefore, countAfter } = await page.evaluate(countCommitsAroundFrames, 90);
    expect(await getScrollOffset(page)).toBeGreaterThan(startOffset);
    expect(countBefore).toBeGreaterThan(0);
    expect(countAfter).toBe(countBefore);
  });

  await test.step('it continues from where a drag ends', async () => {
    await dragElement(getCurrentPage(page), { deltaY: -200, endHoldMs: 200 });
    const draggedOffset = await getScrollOffset(page);
    expect(draggedOffset).toBeGreaterThan(150);
    await expect.poll(() => getScrollOffset(page)).toBeGreaterThan(draggedOffset + 2);
  });

  await test.step('a tap on the sheet pauses it', async () => {
    await getCurrentPage(page).tap();
    await expect(getButton(page, 'Start scrolling')).toBeVisible();
  });

  await test.step('a pinch resizes the text', async () => {
    await pinchElement(getCurrentPage(page), { startDistance: 60, endDistance: 300 });
    await expect(getLine(page, '2.1')).toHaveCSS('font-size', '40px');
  });
});
