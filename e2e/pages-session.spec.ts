import { randomUUID } from 'node:crypto';
import type { Page } from '@playwright/test';
import { LIMITS } from '@setlist/protocol';
import { expect, test } from './support/fixtures.ts';
import { dragElement, pinchElement, swipeElement } from './support/gestures.ts';
import { buildBlankPages, getPageImage, seedPagesSong } from './support/pages.ts';
import { seedBand, seedSetlist, seedSong } from './support/seed.ts';
import {
  buildVerses,
  getButton,
  getCurrentPage,
  getScrollOffset,
  pressPedal,
  toggleOption,
} from './support/session.ts';

async function chooseOption(page: Page, name: string) {
  await getButton(page, 'Options').tap();
  await page.getByRole('radio', { name }).tap();
  await getButton(page, 'Close').tap();
}

test('a tap and the pedal turn pages, and only the pedal goes on to the next song', async ({
  server,
  createAccount,
  openDevice,
}) => {
  const account = await createAccount();
  const songIds = [
    await seedPagesSong(server, account, { images: buildBlankPages(3) }),
    await seedSong(account),
  ];
  const { page } = await openDevice({
    account,
    path: `/session?setlistId=${await seedSetlist(account, { songIds })}`,
  });
  await getPageImage(page, 1).waitFor();

  await pressPedal(page, 'PageDown');
  await expect(getPageImage(page, 2)).toBeVisible();
  await getCurrentPage(page).tap();
  await getCurrentPage(page).tap();
  await expect(getPageImage(page, 3)).toBeVisible();
  await pressPedal(page, 'PageDown');

  await expect(page.getByRole('heading', { name: /Rain Road/ })).toBeVisible();
});

test("a small phone shows the next song's whole title together with the page controls", async ({
  server,
  createAccount,
  openDevice,
}) => {
  const account = await createAccount();
  const songIds = [
    await seedPagesSong(server, account),
    await seedSong(account, { title: 'Amanhecer no Cais' }),
  ];
  const setlistId = await seedSetlist(account, { songIds });
  const { page } = await openDevice({ account, path: `/session?setlistId=${setlistId}`, size: 'small' });
  await getButton(page, 'Next page').waitFor();

  const title = page.getByRole('group', { name: /^Next:/ }).getByText('Amanhecer no Cais');

  expect(await title.evaluate((element) => element.scrollWidth - element.clientWidth)).toBe(0);
});

test('a page at full width scrolls to its end before it turns', async ({
  server,
  createAccount,
  openDevice,
}) => {
  const account = await createAccount();
  const songId = await seedPagesSong(server, account);
  const { page } = await openDevice({ account, path: `/session?songId=${songId}`, size: 'tablet' });
  await chooseOption(page, 'Full width');
  const viewer = (await page.getByTestId('page-viewer').boundingBox())!;

  await pressPedal(page, 'PageDown');
  await pressPedal(page, 'PageDown');

  await expect
    .poll(async () => {
      const { y, height } = (await getPageImage(page, 1).boundingBox())!;
      return y + height - (viewer.y + viewer.height);
    })
    .toBeCloseTo(0, 0);
  await pressPedal(page, 'PageDown');
  await expect(getPageImage(page, 2)).toBeVisible();
});

test('a swipe pans a pinched page, and changes the song only when the page fits', async ({
  server,
  createAccount,
  openDevice,
}) => {
  const account = await createAccount();
  const songIds = [await seedPagesSong(server, account), await seedSong(account)];
  const { page } = await openDevice({
    account,
    path: `/session?setlistId=${await seedSetlist(account, { songIds })}`,
  });
  const getBox = async () => (await getPageImage(page, 1).boundingBox())!;
  const fittedBox = await getBox();

  await pinchElement(getCurrentPage(page), { startDistance: 60, endDistance: 240 });
  await expect.poll(async () => (await getBox()).width).toBeGreaterThan(2 * fittedBox.width);
  const zoomedBox = await getBox();
  await dragElement(getCurrentPage(page), { deltaX: -150 });
  await expect.poll(async () => (await getBox()).x).toBeLessThan(zoomedBox.x - 100);
  await pinchElement(getCurrentPage(page), { startDistance: 360, endDistance: 40 });
  await expect.poll(getBox).toEqual(fittedBox);
  await swipeElement(getCurrentPage(page), 'left');

  await expect(page.getByRole('heading', { name: /Rain Road/ })).toBeVisible();
});

test('the session says that pages stay in their key when the setlist has another', async ({
  server,
  createAccount,
  openDevice,
}) => {
  const account = await createAccount();
  const songId = await seedPagesSong(server, account);
  const setlistId = await seedSetlist(account);
  const item = { id: randomUUID(), kind: 'song' as const, songId, keyOverride: 2, note: null };
  await account.sendMutations([{ name: 'addSetlistItems', setlistId, items: [item] }]);

  const { page } = await openDevice({ account, path: `/session?setlistId=${setlistId}` });

  await expect(page.getByText('Play in A. These pages do not change key, and are still in G.')).toBeVisible();
});

test('the session says that pages stay in their key for an instrument in Bb', async ({
  server,
  createAccount,
  openDevice,
}) => {
  const account = await createAccount();
  const songIds = [await seedSong(account), await seedPagesSong(server, account)];
  const { page } = await openDevice({
    account,
    path: `/session?setlistId=${await seedSetlist(account, { songIds })}`,
  });
  await getButton(page, 'Options').tap();
  for (const name of ['All songs', 'Bb']) await page.getByRole('radio', { name, exact: true }).tap();
  await getButton(page, 'Close').tap();

  await getButton(page, 'Next song').tap();

  await expect(
    page.getByText('Play in A. These pages do not change key, and are still in G.'),
  ).toBeInViewport();
});

test('a song of pages names the song and key of its segue', async ({ server, createAccount, openDevice }) => {
  const account = await createAccount();
  const songId = await seedPagesSong(server, account);
  const setlistId = await seedSetlist(account, { songIds: [await seedSong(account)] });
  const item = {
    id: randomUUID(),
    kind: 'song' as const,
    songId,
    keyOverride: 0,
    note: null,
    hasSegue: true,
  };
  await account.sendMutations([{ name: 'addSetlistItems', setlistId, afterItemId: null, items: [item] }]);

  const { page } = await openDevice({ account, path: `/session?setlistId=${setlistId}` });

  await expect(page.getByText('Segue → Rain Road · Key G')).toBeInViewport();
});

test('a follower on pages turns with the leader, and one on the text is left alone', async ({
  server,
  createAccount,
  openDevice,
}) => {
  const [ana, bruno, marta] = await Promise.all([
    createAccount('Ana'),
    createAccount('Bruno'),
    createAccount('Marta'),
  ]);
  const { bandId } = await seedBand(ana, { members: [bruno, marta] });
  const songId = await seedPagesSong(server, ana, { body: buildVerses(6) });
  const setlistId = await seedSetlist(ana, { bandId, songIds: [songId] });
  const [{ page: leader }, { page: pagesFollower }, { page: textFollower }] = await Promise.all([
    openDevice({ account: ana, path: `/session?setlistId=${setlistId}` }),
    openDevice({ account: bruno }),
    openDevice({ account: marta }),
  ]);
  await chooseOption(leader, 'Pages');
  await toggleOption(leader, /Lead the band/);
  for (const page of [pagesFollower, textFollower]) await getButton(page, /Live with Ana, Join/).tap();
  await chooseOption(pagesFollower, 'Pages');

  await pressPedal(leader, 'PageDown');

  await expect(getPageImage(pagesFollower, 2)).toBeVisible();
  expect(await getScrollOffset(textFollower)).toBe(0);
});

test('only the current page of 200 and its neighbours are mounted', async ({
  server,
  createAccount,
  openDevice,
}) => {
  const account = await createAccount();
  const songId = await seedPagesSong(server, account, { images: buildBlankPages(LIMITS.pagesPerSong) });
  const { page } = await openDevice({ account, path: `/session?songId=${songId}` });

  for (let turnCount = 0; turnCount < 5; turnCount++) await getButton(page, 'Next page').tap();

  await expect(getPageImage(page, 6)).toBeVisible();
  await expect(page.getByTestId('page-viewer').locator('img')).toHaveCount(3);
});
