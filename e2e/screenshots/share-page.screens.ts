import { defineScreenshots } from '../support/screenshots.ts';
import { seedSharedSetlist, seedShareLink } from '../support/seed-shared-setlist.ts';
import { seedSetlist } from '../support/seed.ts';

defineScreenshots('share page', { user: 'none', isMainScreen: true }, async (scenario) => {
  const { page, server, captureScreen } = scenario;
  const { owner, url } = await seedSharedSetlist(server);
  const chips = page.getByRole('navigation').getByRole('link');
  const capoSong = page.getByRole('article').nth(1);
  await page.goto(url);
  await captureScreen('top');

  await chips.nth(1).click();
  await capoSong.locator('.key a').last().click();
  await captureScreen('capo-and-own-key');
  await capoSong.locator('.segments a').nth(1).click();
  await captureScreen('degrees');
  await page.getByRole('article').first().locator('.segments a').last().click();
  await captureScreen('lyrics');
  await chips.nth(2).click();
  await captureScreen('without-sheets');
  await page.getByRole('img').last().scrollIntoViewIfNeeded();
  await captureScreen('rotated-page');

  await page.goto((await seedShareLink(server, owner, await seedSetlist(owner))).url);
  await captureScreen('empty');
  await page.goto(`${server.url}/s/unknown`);
  await captureScreen('unavailable');
  await page.goto(`${server.url}/missing`);
  await captureScreen('not-found');
});
