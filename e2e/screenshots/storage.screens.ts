import { blockDatabaseStatements, failDatabaseStatements } from '../support/database-fault.ts';
import { defineScreenshots } from '../support/screenshots.ts';
import { seedSong } from '../support/seed.ts';

defineScreenshots('full disk', { user: 'new' }, async ({ page, account, translate, captureScreen }) => {
  const tapButton = (name: string) => page.getByRole('button', { name, exact: true }).tap();
  const retryButton = page.getByRole('button', { name: translate('common.retry') }).first();
  await seedSong(account);
  await page.getByText('Rain Road').waitFor();
  await tapButton(translate('library.newSong'));
  await page.getByRole('textbox', { name: translate('editor.title') }).fill('Compass Rose');
  await failDatabaseStatements(page, 'database or disk is full');

  await page.getByRole('textbox', { name: translate('editor.body') }).fill('[Em]North of [C]nowhere');
  await page.getByText(translate('editor.draft.writeFailed')).waitFor();
  await captureScreen('draft-failed');
  await tapButton(translate('common.save'));
  await page.getByText(translate('common.error.diskFull')).waitFor();
  await captureScreen('save-failed');
  await tapButton(translate('common.cancel'));
  await tapButton(translate('common.discard.confirm'));

  await page.getByText('Rain Road').tap();
  await retryButton.waitFor();
  await captureScreen('song-error');
  await tapButton(translate('common.back'));
  await page.getByRole('tab', { name: translate('common.tab.setlists') }).tap();
  await retryButton.waitFor();
  await captureScreen('setlists-error');
});

defineScreenshots('slow disk', { user: 'new' }, async ({ page, account, translate, captureScreen }) => {
  await seedSong(account);
  await page.getByText('Rain Road').waitFor();
  await blockDatabaseStatements(page);

  await page.getByText('Rain Road').tap();
  await page.getByRole('progressbar').waitFor();
  await captureScreen('song-loading');
  await page.getByRole('button', { name: translate('common.back') }).tap();
  await page.getByRole('tab', { name: translate('common.tab.setlists') }).tap();
  await page.getByRole('progressbar').waitFor();
  await captureScreen('setlists-loading');
});
