import { readFileSync } from 'node:fs';
import { buildSongChanges, EMPTY_SONG_FIELDS } from '@setlist/protocol';
import { defineScreenshots } from '../support/screenshots.ts';
import { seedSong } from '../support/seed.ts';

const BODY = readFileSync(
  new URL('../../apps/server/dev/demo/sheets/rain-road.txt', import.meta.url),
  'utf8',
);
const EDITED_BODY = BODY.replace(
  'Em7               C(add9)\nUnder the falling',
  'Bm7               Cmaj7\nUnder the summer',
).replace('Em7            D/F#\nI know where I go\n', '');

defineScreenshots('recovery', { user: 'new', isMainScreen: true }, async (scenario) => {
  const { page, device, account, translate, captureScreen } = scenario;
  const getButton = (name: string) => page.getByRole('button', { name, exact: true });
  await page.getByRole('tab', { name: translate('common.tab.settings') }).tap();
  await getButton(translate('recovery.deleted.title')).tap();
  await captureScreen('deleted-empty');

  for (const title of [
    'Winter Radio',
    'Samba do Último Ônibus (ao vivo no Festival do Porto)',
    'Borrowed Suit',
  ]) {
    await account.sendMutations([{ name: 'deleteSong', songId: await seedSong(account, { title }) }]);
  }
  await page.getByText('Borrowed Suit').last().waitFor();
  await captureScreen('deleted');

  await getButton(translate('common.back')).tap();
  await page.getByRole('button', { name: translate('recovery.unsent.title') }).tap();
  await captureScreen('unsent-empty');

  const songId = await seedSong(account, { body: BODY });
  const changes = buildSongChanges(EMPTY_SONG_FIELDS, {
    body: EDITED_BODY,
    originalKey: 'A',
    writtenCapoFret: 2,
  });
  await account.sendMutations([{ name: 'updateSong', songId, changes }]);
  await device.restartApp(`/songs/${songId}`);
  await getButton(translate('recovery.conflict.compare')).waitFor();
  await captureScreen('song-banner');

  await getButton(translate('recovery.conflict.compare')).tap();
  await captureScreen('conflict');
  await page.getByText(translate('recovery.conflict.missingLines')).scrollIntoViewIfNeeded();
  await captureScreen('conflict-scrolled');
  await getButton(translate('common.back')).tap();

  const deletedSongId = await seedSong(account, { title: 'Slow River' });
  await device.restartApp(`/songs/${deletedSongId}`);
  await getButton(translate('common.edit')).tap();
  await device.setOffline(true);
  await account.sendMutations([{ name: 'deleteSong', songId: deletedSongId }]);
  await page
    .getByRole('textbox', { name: translate('editor.body') })
    .fill('G           D\nSlow river, carry me\nEm        C\nOut where the lanterns end');
  await getButton(translate('common.save')).tap();
  await getButton(translate('common.edit')).waitFor();
  await device.setOffline(false);
  await page.getByText(translate('recovery.rejection.songEdit')).waitFor();
  await captureScreen('rejection-toast');

  await device.setOffline(true);
  await device.restartApp('/songs/new');
  await page.getByRole('textbox', { name: translate('editor.title') }).fill('Compass Rose');
  await getButton(translate('common.save')).tap();
  await getButton(translate('common.back')).tap();
  await getButton(translate('recovery.sync.view')).waitFor();
  await captureScreen('library-banners');

  await getButton(translate('recovery.rejected.review')).tap();
  await captureScreen('unsent');

  await getButton(translate('common.back')).tap();
  await page.evaluate(() => Reflect.deleteProperty(Date.prototype, 'toLocaleTimeString'));
  await getButton(translate('recovery.rejected.review')).tap();
  await page.getByText(translate('recovery.crash.message')).waitFor();
  await captureScreen('render-error');
});

defineScreenshots('errors', { user: 'new' }, async ({ page, device, translate, captureScreen }) => {
  await device.restartApp('/conflicts/resolved');
  await page.getByText(translate('recovery.conflict.resolved.title')).waitFor();
  await captureScreen('conflict-resolved');

  await device.restartApp('/no/such/route');
  await page.getByText(translate('recovery.notFound.title')).waitFor();
  await captureScreen('not-found');

  await page.evaluate(() => localStorage.setItem('sqliteSlots', 'unreadable'));
  await device.restartApp();
  await page.getByText(translate('recovery.database.title')).waitFor();
  await captureScreen('database-error');
});
