import type { Page } from '@playwright/test';
import { DEMO_PAGES } from '../apps/server/dev/demo/pages.ts';
import { expect, test } from './support/fixtures.ts';
import { buildFile, pickFiles, receiveSharedFile } from './support/import.ts';
import { buildBlankPages, getPageImage, seedPagesSong } from './support/pages.ts';
import { seedBand, seedSetlist, seedSong } from './support/seed.ts';

const IMAGE_URL_PATTERN = '**/api/songs/*/pages/*';
const TOMORROW = new Date(Date.now() + 86_400_000).toISOString().slice(0, 10);

function getButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true }).last();
}

test('pages that are added offline reach a bandmate after a kill in the middle of their upload', async ({
  createAccount,
  openDevice,
}) => {
  const [ana, bruno] = [await createAccount(), await createAccount('Bruno')];
  const songId = await seedSong(ana, { body: '' });
  const { bandId } = await seedBand(ana, { members: [bruno] });
  await seedSetlist(ana, { bandId, songIds: [songId], date: TOMORROW });
  const member = await openDevice({ account: bruno, path: '/setlists' });
  const owner = await openDevice({ account: ana, path: `/songs/${songId}` });
  await getButton(owner.page, 'Edit').tap();
  await owner.setOffline(true);
  await getButton(owner.page, 'Pages').tap();
  const files = buildBlankPages(3).map(({ bytes }, index) => buildFile(`${index}.png`, bytes));
  await pickFiles(getButton(owner.page, 'Photos'), files);
  await getButton(owner.page, 'Page 3').waitFor();
  await getButton(owner.page, 'Done').tap();
  await getButton(owner.page, 'Save').tap();
  await getPageImage(owner.page, 1).waitFor();

  // The second upload stays in flight until the app is killed.
  const uploadUrls: string[] = [];
  await owner.page.route(IMAGE_URL_PATTERN, (route) =>
    uploadUrls.push(route.request().url()) === 2 ? undefined : route.continue(),
  );
  await owner.setOffline(false);
  await expect(member.page.getByText('2 pages not downloaded')).toBeVisible({ timeout: 15_000 });
  await member.setOffline(true);
  await owner.restartApp('/settings/unsent-edits');
  await expect(owner.page.getByText('Everything is sent')).toBeVisible();
  await member.setOffline(false);

  await expect(member.page.getByText('Ready offline')).toBeVisible();
  expect(uploadUrls.map((url) => uploadUrls.indexOf(url))).toEqual([0, 1, 1, 3]);
  await member.setOffline(true);
  await member.restartApp(`/songs/${songId}`);
  await expect(getPageImage(member.page, 1)).toHaveJSProperty('naturalWidth', 60);
});

test('an upload that stalls does not delay the outbox', async ({ createAccount, openDevice }) => {
  const account = await createAccount();
  const { page } = await openDevice({ account, path: '/songs/new?field=pages' });
  await page.route(IMAGE_URL_PATTERN, () => undefined);
  await pickFiles(getButton(page, 'Photos'), [buildFile('page.png', DEMO_PAGES[0]!.bytes)]);
  await getButton(page, 'Page 1').waitFor();
  await getButton(page, 'Done').tap();
  await page.getByRole('textbox', { name: 'Title' }).fill('Hymn 12');
  const upload = page.waitForRequest(IMAGE_URL_PATTERN);
  await getButton(page, 'Save').tap();
  const songId = /songs\/([\w-]+)/.exec((await upload).url())![1]!;

  await getButton(page, 'Edit').tap();
  await page.getByRole('textbox', { name: 'Title' }).fill('Hymn 13');
  await getButton(page, 'Save').tap();

  await expect.poll(async () => (await account.fetchContent('song', songId))?.title).toBe('Hymn 13');
});

test('a copy that is made offline keeps its pages after the original is unshared', async ({
  server,
  createAccount,
  openDevice,
}) => {
  const [ana, bruno] = [await createAccount(), await createAccount('Bruno')];
  const songId = await seedPagesSong(server, ana, { images: buildBlankPages(1) });
  const { bandId } = await seedBand(ana, { members: [bruno], songIds: [songId] });
  const phone = await openDevice({ account: bruno, path: `/songs/${songId}` });
  await expect(getPageImage(phone.page, 1)).toHaveJSProperty('naturalWidth', 60);
  await phone.setOffline(true);
  await getButton(phone.page, 'More options').tap();
  await getButton(phone.page, /^Copy to my library/).tap();
  await phone.page.getByText('Copied to your library').waitFor();

  await ana.sendMutations([{ name: 'unshareSong', bandId, songId, setlistIds: [] }]);
  await phone.setOffline(false);

  const tablet = await openDevice({ account: bruno });
  await tablet.page.getByText('Evening Lantern').tap();
  await expect(getPageImage(tablet.page, 1)).toHaveJSProperty('naturalWidth', 60, { timeout: 15_000 });
});

test("a backup brings a song's pages to another account", async ({ server, createAccount, openDevice }) => {
  const ana = await createAccount();
  await seedPagesSong(server, ana, { images: buildBlankPages(1) });
  const { page } = await openDevice({ account: ana });
  await page.getByText('Evening Lantern').waitFor();
  await page.getByRole('tab', { name: 'Settings' }).tap();
  await getButton(page, /^Export everything/).tap();
  const backup = await receiveSharedFile(getButton(page, 'Export ZIP'));
  const other = await openDevice({ account: await createAccount('Bruno'), path: '/import' });

  await pickFiles(getButton(other.page, 'Choose files'), [backup]);
  const upload = other.page.waitForResponse(IMAGE_URL_PATTERN);
  await getButton(other.page, /^Import 1 song/).tap();

  expect((await upload).ok()).toBe(true);
});
