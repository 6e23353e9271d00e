import type { Page } from '@playwright/test';
import { API_PATHS } from '@setlist/protocol';

import { expect, test, type Fixtures } from './support/fixtures.ts';
import { seedBand, seedSetlist, seedSong } from './support/seed.ts';

const QUESTION = 'Show your sheets in the link?';
const BANNER_PATTERN = /^Shared by link until/;
const BRUNO_LYRIC = 'Snowfall';

function getButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true }).last();
}

async function fetchPageText(url: string) {
  return (await fetch(url)).text();
}

/** Ana and Bruno each own one song of their band's setlist. */
async function seedShow(createAccount: Fixtures['createAccount']) {
  const [ana, bruno] = [await createAccount('Ana'), await createAccount('Bruno')];
  const { bandId } = await seedBand(ana, { members: [bruno] });
  const songId = await seedSong(bruno, { title: 'Winter Radio', body: `Am\n${BRUNO_LYRIC}` });
  await bruno.sendMutations([{ name: 'addRepertoireEntry', bandId, songId }]);
  const setlistId = await seedSetlist(ana, { bandId, songIds: [await seedSong(ana), songId] });
  return { ana, bruno, setlistId, path: `/setlists/${setlistId}` };
}

test("a consent given offline survives a restart, and then opens the member's sheet in the link", async ({
  createAccount,
  openDevice,
}) => {
  const { ana, bruno, path } = await seedShow(createAccount);
  const { page: anaPage } = await openDevice({ account: ana, path });
  const brunoDevice = await openDevice({ account: bruno, path });
  const brunoPage = brunoDevice.page;

  await getButton(anaPage, 'Share').click();
  await getButton(anaPage, /^Web link/).click();
  await getButton(anaPage, 'Create link').click();
  await getButton(anaPage, 'Copy').click();
  await expect(anaPage.getByText('Link copied')).toBeVisible();
  const url = await anaPage.evaluate(() => navigator.clipboard.readText());
  await expect(anaPage.getByText('Waiting for Bruno')).toBeVisible();
  await expect(brunoPage.getByText(QUESTION)).toBeVisible();

  await brunoDevice.setOffline(true);
  await getButton(brunoPage, 'Allow').click();
  await expect(brunoPage.getByText(QUESTION)).toBeHidden();
  await brunoDevice.restartApp(path);
  await expect(brunoPage.getByText(BANNER_PATTERN)).toBeVisible();
  await expect(brunoPage.getByText(QUESTION)).toBeHidden();
  expect(await fetchPageText(url)).not.toContain(BRUNO_LYRIC);
  await brunoDevice.setOffline(false);

  await expect(anaPage.getByText('Waiting for Bruno')).toBeHidden();
  expect(await fetchPageText(url)).toContain(BRUNO_LYRIC);
});

test('a revocation fails visibly offline, and ends the link for the whole band online', async ({
  createAccount,
  openDevice,
}) => {
  const { ana, bruno, setlistId, path } = await seedShow(createAccount);
  await ana.postRequest(API_PATHS.shareLinks, { setlistId });
  const { page: anaPage } = await openDevice({ account: ana, path });
  const brunoDevice = await openDevice({ account: bruno, path });
  const brunoPage = brunoDevice.page;
  await getButton(brunoPage, 'Manage').click();
  const url = await brunoPage.getByText(/^http.*\/s\//).innerText();

  await brunoDevice.setOffline(true);
  await getButton(brunoPage, 'Revoke link').click();
  await getButton(brunoPage, 'Revoke').click();
  await expect(brunoPage.getByText('The link still works. Connect to revoke it.')).toBeVisible();
  expect(await fetchPageText(url)).toContain('Rain Road');
  await expect(anaPage.getByText(BANNER_PATTERN)).toBeVisible();

  await brunoDevice.setOffline(false);
  await getButton(brunoPage, 'Revoke link').click();
  await getButton(brunoPage, 'Revoke').click();

  await expect(brunoPage.getByText('The link no longer works')).toBeVisible();
  await expect(anaPage.getByText(BANNER_PATTERN)).toBeHidden();
  expect(await fetchPageText(url)).not.toContain('Rain Road');
});
