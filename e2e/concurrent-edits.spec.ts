import { buildSongChanges } from '@setlist/protocol';
import type { Page } from '@playwright/test';
import { expect, test, type Fixtures } from './support/fixtures.ts';
import { seedBand, seedSetlist, seedSong } from './support/seed.ts';

function getSongRows(page: Page) {
  return page.getByRole('button', { name: /^\d/ });
}

/** Bruno is a member of a band whose repertoire holds two songs of Ana, its owner. */
async function seedSharedSongs(createAccount: Fixtures['createAccount']) {
  const [ana, bruno] = [await createAccount('Ana'), await createAccount('Bruno')];
  const songIds = [await seedSong(ana), await seedSong(ana, { title: 'Slow River' })];
  const band = await seedBand(ana, { members: [bruno], songIds });
  return { ana, bruno, songIds, ...band };
}

test('a song that is unshared while the picker is open is named, and the other is added', async ({
  createAccount,
  openDevice,
}) => {
  const { ana, bruno, bandId, songIds } = await seedSharedSongs(createAccount);
  const setlistId = await seedSetlist(ana, { bandId });
  const { page } = await openDevice({ account: bruno, path: `/setlists/${setlistId}` });
  await page.getByRole('button', { name: 'Add songs' }).click();
  await page.getByRole('checkbox', { name: /Rain Road/ }).click();
  await page.getByRole('checkbox', { name: /Slow River/ }).click();
  await ana.sendMutations([{ name: 'unshareSong', bandId, songId: songIds[0], setlistIds: [] }]);
  await expect(page.getByRole('checkbox', { name: /Rain Road/ })).toBeHidden();

  await page.getByRole('button', { name: 'Add 2 songs' }).click();

  await expect(page.getByText('“Rain Road”', { exact: true })).toBeVisible();
  await expect(getSongRows(page)).toHaveText([/^1Slow River/]);
});

test("a setlist's key stays when the song's owner rewrites it in that key", async ({
  createAccount,
  openDevice,
}) => {
  const { ana, bruno, bandId, songIds } = await seedSharedSongs(createAccount);
  const [songId] = songIds;
  const setlistId = await seedSetlist(ana, { bandId, songIds: [songId] });
  const { page } = await openDevice({ account: bruno, path: `/setlists/${setlistId}` });
  await page.getByRole('button', { name: 'Key of Rain Road: G' }).click();
  await page.getByRole('radio', { name: 'A', exact: true }).click();

  const rewrite = { title: 'Rain Road II', body: 'A E/G# F#m7 D(add9)', originalKey: 'A' };
  const changes = buildSongChanges((await ana.fetchContent('song', songId))!, rewrite);
  await ana.sendMutations([{ name: 'updateSong', songId, changes }]);

  await expect(page.getByRole('button', { name: 'Key of Rain Road II: A' })).toBeVisible();
});

test('a member who leaves offline and joins again before that is sent stays in the band', async ({
  createAccount,
  openDevice,
}) => {
  const { bruno, bandId, inviteCode } = await seedSharedSongs(createAccount);
  const { page } = await openDevice({ account: bruno, path: `/bands/${bandId}/settings` });
  await page.route('**/api/mutations', (route) => route.abort());
  await page.getByRole('button', { name: /^Leave band/ }).click();
  await page
    .getByRole('button', { name: /^Leave/ })
    .last()
    .click();
  await page.getByRole('button', { name: /^Join/ }).first().click();
  await page.getByRole('textbox', { name: 'Invite code' }).fill(inviteCode);
  await page.route('**/api/memberships', async (route) => {
    const response = await route.fetch();
    await page.unroute('**/api/mutations');
    await route.fulfill({ response });
  });

  await page.getByRole('button', { name: 'Join', exact: true }).last().click();

  await expect(page.getByText('Welcome to the band')).toBeVisible();
  await expect(page.getByRole('heading', { name: 'North' })).toBeVisible();
  expect(await bruno.fetchContent('band', bandId)).toBeDefined();
});
