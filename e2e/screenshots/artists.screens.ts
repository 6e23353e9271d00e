import { defineScreenshots } from '../support/screenshots.ts';

const LONG_ARTIST_NAME =
  'Orquestra Filarmônica de Violas da Associação dos Moradores de São Sebastião do Paraíso e Convidados';

defineScreenshots('artists', { isMainScreen: true }, async (scenario) => {
  const { page, translate, tapButton, captureScreen } = scenario;
  await tapButton('artists.title');
  await page.getByRole('button', { name: /^The Lanterns/ }).waitFor();
  await captureScreen('list');

  await page.getByRole('searchbox', { name: translate('artists.search') }).fill('Zabumba');
  await captureScreen('no-results');
  await tapButton('common.clearSearch');

  await page.getByRole('button', { name: /^The Lanterns/ }).tap();
  await captureScreen('songs');

  await tapButton('common.moreOptions');
  await captureScreen('menu');
  await tapButton('common.delete');
  await captureScreen('delete');
  await tapButton('common.cancel');

  await tapButton('common.moreOptions');
  await tapButton('common.rename');
  await captureScreen('rename');
});

defineScreenshots('no artists', { user: 'new' }, async (scenario) => {
  const { page, device, getField, tapButton, waitForMessage, captureScreen } = scenario;
  await device.restartApp('/artists/unknown');
  await waitForMessage('artists.missing.title');
  await captureScreen('not-found');

  await tapButton('artists.missing.action');
  await captureScreen('empty');

  await tapButton('artists.new');
  await getField('artists.name').fill(LONG_ARTIST_NAME);
  await captureScreen('create');

  await tapButton('common.create');
  await waitForMessage('artists.created', { name: LONG_ARTIST_NAME });
  await captureScreen('created');

  await page.getByRole('button', { name: /^Orquestra/ }).tap();
  await waitForMessage('artists.noSongs.title');
  await page.getByRole('status').waitFor({ state: 'detached' });
  await captureScreen('no-songs');
});
