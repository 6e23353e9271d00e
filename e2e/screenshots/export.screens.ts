import { blockDatabaseStatements } from '../support/database-fault.ts';
import { defineScreenshots } from '../support/screenshots.ts';

defineScreenshots('export', { isMainScreen: true }, async (scenario) => {
  const { page, tapButton, tapRow, tapTab, waitForMessage, captureScreen } = scenario;
  await page.getByText('Amanhecer no Cais').tap();
  await tapButton('common.moreOptions');
  await tapButton('sheet.action.export');
  await captureScreen('song');

  // The preview's share sheet downloads through an object URL, so every further export fails.
  await page.evaluate(() => Reflect.deleteProperty(URL, 'createObjectURL'));
  await tapRow('export.text');
  await waitForMessage('export.failed');
  await captureScreen('song-failed');
  await scenario.returnToTab();

  await tapTab('common.tab.setlists');
  await page
    .getByRole('button', { name: /Harbor Festival/ })
    .first()
    .tap();
  await tapButton('common.share');
  await page.getByRole('alert').waitFor({ state: 'detached' });
  await captureScreen('setlist');
  await tapButton('common.close');
  await scenario.returnToTab();

  await tapTab('common.tab.settings');
  await tapRow('export.everything.title');
  await captureScreen('everything');
  await tapButton('export.everything.submit');
  await waitForMessage('export.failed');
  await captureScreen('everything-failed');
  await blockDatabaseStatements(page);
  await tapButton('export.everything.submit');
  await captureScreen('everything-progress');
});
