import type { Page } from '@playwright/test';
import { expect, test } from './support/fixtures.ts';
import { seedOrderedShow } from './support/seed-ordered-show.ts';
import { expectTitle, getButton, getCurrentPage, toggleOption } from './support/session.ts';

function getSectionChips(page: Page) {
  return page.getByRole('toolbar', { name: 'Sections' }).getByRole('button');
}

for (const size of ['phone', 'tablet'] as const) {
  test(`a tap on the section map of a leader's ${size} takes a follower there`, async ({
    createAccount,
    openDevice,
  }) => {
    const [ana, bruno] = await Promise.all([createAccount('Ana'), createAccount('Bruno')]);
    const { sessionPath } = await seedOrderedShow(ana, {}, [bruno]);
    const { page: leader } = await openDevice({ account: ana, size, path: sessionPath });
    const { page: follower } = await openDevice({ account: bruno, size: 'small' });
    await toggleOption(leader, /Lead the band/);
    await getButton(follower, 'Friday Show, Live with Ana, Join').tap();
    await expect(getSectionChips(follower)).toHaveText(['In', 'V1', 'C', 'V2', 'C', 'B', 'C×2']);

    await getButton(leader, 'B, Bridge').tap();

    for (const page of [leader, follower]) {
      await expect(getCurrentPage(page).getByText('Bridge', { exact: true })).toBeInViewport();
      await expect(getButton(page, 'B, Bridge')).toHaveAttribute('aria-pressed', 'true');
    }
  });
}

test("an item's order and segue are played in the session", async ({ createAccount, openDevice }) => {
  const account = await createAccount();
  const { setlistId } = await seedOrderedShow(account);
  const { page } = await openDevice({ account, path: `/setlists/${setlistId}` });
  await getButton(page, 'More options for Rain Road').tap();
  await getButton(page, 'Section order and segue').tap();
  await page.getByRole('switch', { name: /Segue into the next song/ }).tap();
  await getButton(page, 'Clear').tap();
  await getButton(page, 'Add Bridge').tap();
  await getButton(page, 'Add Intro').tap();
  await getButton(page, 'Save').tap();

  await getButton(page, 'More options for Rain Road').tap();
  await getButton(page, /^Play from/).tap();

  await expect(getSectionChips(page)).toHaveText(['B', 'In']);
  await expect(getCurrentPage(page).getByText('Segue → Slow River')).toBeInViewport();
});

test('an instrument in Bb is set once for all songs', async ({ createAccount, openDevice }) => {
  const account = await createAccount();
  const { page } = await openDevice({ account, path: (await seedOrderedShow(account)).sessionPath });
  await getButton(page, 'Options').tap();
  await page.getByRole('radio', { name: 'All songs' }).tap();
  await page.getByRole('radio', { name: 'Bb', exact: true }).tap();
  await getButton(page, 'Close').tap();
  await expectTitle([page], 'Rain Road · A (concert G)');
  await expect(getCurrentPage(page).getByText('E/G#').first()).toBeVisible();

  await getButton(page, 'Next song').tap();

  await expectTitle([page], 'Slow River · F (concert Eb)');
});

test('a header 320 points wide shows the concert key without the part key before it', async ({
  createAccount,
  openDevice,
}) => {
  const account = await createAccount();
  const { sessionPath } = await seedOrderedShow(account, { keyOverride: -3 });
  const { page } = await openDevice({ account, size: 'small', path: sessionPath });

  await getButton(page, 'Options').tap();
  await page.getByRole('radio', { name: 'Bb', exact: true }).tap();
  await getButton(page, 'Close').tap();

  await expect(page.getByText('concert E', { exact: true })).toBeVisible();
});
