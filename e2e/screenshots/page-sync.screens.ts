import { API_PATHS } from '@setlist/protocol';
import { pickFiles } from '../support/import.ts';
import { buildBlankPages, PAGE_FILES } from '../support/pages.ts';
import { defineScreenshots } from '../support/screenshots.ts';
import { seedSetlist, seedSong } from '../support/seed.ts';

defineScreenshots('page sync', { user: 'new', isMainScreen: true }, async (scenario) => {
  const {
    page,
    device,
    account,
    captureScreen,
    getButton,
    getField,
    tapButton,
    tapRow,
    tapTab,
    waitForMessage,
  } = scenario;
  const songId = await seedSong(account, { body: '', pages: buildBlankPages(3).map((image) => image.page) });
  const date = new Date(Date.now() + 86_400_000).toISOString().slice(0, 10);
  await seedSetlist(account, { songIds: [songId], date });
  await tapTab('common.tab.setlists');
  await waitForMessage('setlists.readiness.pagesNotDownloaded', { count: 3 });
  await captureScreen('not-downloaded');

  await page.route(`**${API_PATHS.missingPages}`, async (route) => {
    const response = await route.fetch();
    await route.fulfill({ response, json: { ...(await response.json()), freeBytes: 0 } });
  });
  await device.restartApp('/songs/new?field=pages');
  await pickFiles(getButton('pages.source.photos'), PAGE_FILES);
  await getButton('pages.page', { pageNumber: PAGE_FILES.length }).waitFor();
  await tapButton('common.done');
  await getField('editor.title').fill('Evening Lantern');
  await tapButton('common.save');
  await tapButton('common.moreOptions');
  await tapButton('sheet.action.export');
  await captureScreen('export');

  await device.restartApp();
  await getButton('recovery.rejected.review').waitFor();
  await captureScreen('quota-library');
  await tapButton('recovery.rejected.review');
  await captureScreen('quota-unsent');
  await scenario.returnToTab();

  await tapTab('common.tab.settings');
  await tapButton('settings.signOut');
  await captureScreen('sign-out');
  await tapButton('common.cancel');
  await tapRow('export.everything.title');
  await tapButton('export.everything.submit');
  await waitForMessage('export.everything.missingPages', { count: 3 });
  await captureScreen('backup-incomplete');
});
