import type { MessageKey } from '../../apps/mobile/src/i18n/messages.ts';
import { defineScreenshots } from '../support/screenshots.ts';

defineScreenshots('export', { isMainScreen: true }, async ({ page, translate, captureScreen }) => {
  const tapButton = (key: MessageKey) =>
    page
      .getByRole('button', { name: translate(key), exact: true })
      .last()
      .tap();
  const tapTab = (key: MessageKey) => page.getByRole('tab', { name: translate(key) }).tap();

  await page.getByText('Amanhecer no Cais').tap();
  await tapButton('common.moreOptions');
  await tapButton('sheet.action.export');
  await captureScreen('song');
  await tapButton('common.close');
  await tapButton('common.back');

  await tapTab('common.tab.setlists');
  await page.getByText('Harbor Festival').first().tap();
  await tapButton('common.share');
  await captureScreen('setlist');
  await tapButton('common.close');
  await tapButton('common.back');

  await tapTab('common.tab.settings');
  await page.getByRole('button', { name: translate('export.everything.title') }).tap();
  await captureScreen('everything');
});
