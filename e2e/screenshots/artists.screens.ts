import { defineScreenshots } from '../support/screenshots.ts';

defineScreenshots('artists', { isMainScreen: true }, async ({ page, translate, captureScreen }) => {
  const tapButton = (name: string) => page.getByRole('button', { name, exact: true }).tap();
  await tapButton(translate('artists.title'));
  await captureScreen('list');

  await page.getByRole('searchbox', { name: translate('artists.search') }).fill('Zabumba');
  await captureScreen('no-results');
  await tapButton(translate('common.clearSearch'));

  await page.getByRole('button', { name: /^The Lanterns/ }).tap();
  await captureScreen('songs');

  await tapButton(translate('common.moreOptions'));
  await tapButton(translate('common.delete'));
  await captureScreen('delete');
  await tapButton(translate('common.cancel'));

  await tapButton(translate('common.moreOptions'));
  await tapButton(translate('common.rename'));
  await captureScreen('rename');
});

defineScreenshots('no artists', { user: 'new' }, async ({ page, device, translate, captureScreen }) => {
  await device.restartApp('/artists/unknown');
  await page.getByText(translate('artists.missing.title')).waitFor();
  await captureScreen('not-found');

  await page.getByRole('button', { name: translate('artists.missing.action') }).tap();
  await captureScreen('empty');

  await page
    .getByRole('button', { name: translate('artists.new') })
    .first()
    .tap();
  await page.getByRole('textbox', { name: translate('artists.name') }).fill('Os Faróis');
  await captureScreen('create');

  await page.getByRole('button', { name: translate('common.create') }).tap();
  await page.getByRole('button', { name: /^Os Faróis/ }).tap();
  await page.getByText(translate('artists.noSongs.title')).waitFor();
  await captureScreen('no-songs');
});
