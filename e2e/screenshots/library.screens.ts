import { randomUUID } from 'node:crypto';
import { API_PATHS, EMPTY_SONG_FIELDS } from '@setlist/protocol';
import { failDatabaseStatements } from '../support/database-fault.ts';
import { defineScreenshots } from '../support/screenshots.ts';
import { seedBand, seedSetlist, seedSong } from '../support/seed.ts';

defineScreenshots('finding a song', { isMainScreen: true }, async ({ page, translate, captureScreen }) => {
  const tapButton = (name: string) => page.getByRole('button', { name, exact: true }).tap();
  await page.getByText('Amanhecer no Cais').waitFor();
  await captureScreen('songs');

  await page.getByRole('searchbox').fill('night');
  await page.getByText('night', { exact: true }).first().waitFor();
  await captureScreen('search');
  await page.getByRole('searchbox').fill('zabumba elétrica');
  await page.getByText(translate('library.noResults.title')).waitFor();
  await captureScreen('no-results');
  await tapButton(translate('common.clearSearch'));

  await tapButton(translate('library.filter'));
  await page.getByRole('radio', { name: /^G,/ }).waitFor();
  await captureScreen('filters');
  await page.getByRole('radio', { name: /^G,/ }).tap();
  await captureScreen('filtered');
});

defineScreenshots('song actions', { isMainScreen: true }, async ({ page, translate, captureScreen }) => {
  const tapButton = (name: string) => page.getByRole('button', { name, exact: true }).tap();
  await tapButton(translate('common.moreOptionsFor', { name: 'Borrowed Suit' }));
  await captureScreen('row-menu');

  await tapButton(translate('library.select'));
  await page.getByRole('checkbox', { name: 'Amanhecer no Cais' }).tap();
  await captureScreen('select');

  await tapButton(translate('library.addToBand'));
  await page.getByRole('checkbox', { name: /^North/ }).waitFor();
  await captureScreen('bands');
  await tapButton(translate('common.close'));

  await tapButton(translate('library.tags.edit'));
  await page.getByRole('textbox', { name: translate('library.tags') }).fill('Encore,');
  await captureScreen('edit-tags');
  await tapButton(translate('common.save'));

  await page.getByRole('searchbox').fill('rain road');
  await tapButton(translate('common.moreOptionsFor', { name: 'Rain Road' }));
  await tapButton(translate('common.delete'));
  await page.getByRole('alertdialog').waitFor();
  await captureScreen('delete');
});

defineScreenshots(
  'new library',
  { user: 'new', isMainScreen: true },
  async ({ page, account, translate, captureScreen }) => {
    await page.getByText(translate('library.empty.title')).waitFor();
    await captureScreen('empty');

    const artistId = randomUUID();
    const name = 'Orquestra Popular de Cordas e Sopros da Serra da Mantiqueira com Convidados Especiais';
    await account.sendMutations([{ name: 'createArtist', artistId, fields: { name } }]);
    await seedSong(account, { title: 'Sketch', originalKey: null });
    await seedSong(account, {
      title: 'A Longa Balada do Pescador que Perdeu o Último Barco (ao vivo, versão estendida)',
      artistId,
      originalKey: 'G#m',
    });
    await page.getByText(name).waitFor();
    await captureScreen('long-names');

    await account.sendMutations(
      Array.from({ length: 52 }, (_, index) => ({
        name: 'createSong',
        songId: randomUUID(),
        source: 'manual',
        fields: {
          ...EMPTY_SONG_FIELDS,
          title: `${String.fromCharCode(65 + (index % 26))}la ${index}`,
          originalKey: 'G',
        },
      })),
    );
    await page.getByRole('slider').tap();
    await page.getByText('Ola 40').waitFor();
    await captureScreen('index');
  },
);

defineScreenshots(
  'first sync',
  { user: 'none' },
  async ({ page, device, account, translate, captureScreen }) => {
    await account.sendMutations(
      Array.from({ length: 240 }, (_, index) => ({
        name: 'createSong',
        songId: randomUUID(),
        source: 'manual',
        fields: {
          ...EMPTY_SONG_FIELDS,
          title: `Hymn ${101 + index}`,
          originalKey: 'CDEFGA'.charAt(index % 6),
        },
      })),
    );
    device.setServerReachable(false);
    await page.evaluate(
      (json) => localStorage.setItem('credential', json),
      JSON.stringify(account.credential),
    );
    await device.restartApp();
    await page.getByText(translate('library.firstSync.failed.title')).waitFor();
    await captureScreen('first-sync-offline');
    await page.getByRole('tab', { name: translate('common.tab.setlists') }).tap();
    await captureScreen('first-sync-offline-setlists');
    await page.getByRole('tab', { name: translate('common.tab.library') }).tap();

    // Only the first batch of documents gets a response, so the download stays in progress.
    await page.route(`**${API_PATHS.documentQuery}`, () => undefined);
    await page.route(`**${API_PATHS.documentQuery}`, (route) => route.continue(), { times: 1 });
    device.setServerReachable(true);
    await page.getByText('Hymn').first().waitFor();
    await captureScreen('first-sync');
  },
);

defineScreenshots('pickers', {}, async ({ page, device, account, translate, captureScreen }) => {
  const tapButton = (name: string) => page.getByRole('button', { name, exact: true }).tap();
  await page.getByText('Amanhecer no Cais').waitFor();
  await tapButton(translate('library.newSong'));
  await tapButton(translate('artists.artist'));
  await page.getByRole('radio', { name: 'Coral do Vale' }).waitFor();
  await captureScreen('artist-picker');
  await page.getByRole('searchbox', { name: translate('artists.name') }).fill('Trio');
  await captureScreen('artist-picker-search');

  const { bandId } = await seedBand(account, { name: 'Duo' });
  await device.restartApp(`/setlists/${await seedSetlist(account, { bandId })}`);
  await tapButton(translate('setlists.add.songs'));
  await page.getByText(translate('library.picker.empty.repertoire')).waitFor();
  await captureScreen('song-picker-empty');
  await tapButton(translate('library.picker.empty.showLibrary'));
  await page.getByRole('checkbox', { name: 'Borrowed Suit' }).tap();
  await captureScreen('song-picker');
});

defineScreenshots('storage faults', {}, async ({ page, tapButton, waitForMessage, captureScreen }) => {
  await page.getByText('Amanhecer no Cais').waitFor();
  await failDatabaseStatements(page, 'disk I/O error');
  await page.getByRole('searchbox').fill('night');
  await waitForMessage('common.retry');
  await captureScreen('read-error');
  await tapButton('library.filter');
  await captureScreen('filter-error');
});
