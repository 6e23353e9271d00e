import { readFileSync } from 'node:fs';
import { buildSongChanges, EMPTY_SONG_FIELDS, LIMITS } from '@setlist/protocol';
import { exportLibrary } from '@setlist/song-formats';
import { buildFile, pickFiles } from '../support/import.ts';
import { rejectMutations } from '../support/request-fault.ts';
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

const SONG_VIEW = {
  transpose: 2,
  notation: 'chords',
  accidentals: null,
  playerCapoFret: null,
  assumedKey: null,
  fontSize: 18,
  sessionFontSize: null,
  scrollSpeed: 4,
} as const;

const TEN_YEARS_MS = 10 * 365 * 86_400_000;
const DELETED_TITLES = [
  'Winter Radio',
  'Samba do Último Ônibus (ao vivo no Festival do Porto)',
  'Borrowed Suit',
];

defineScreenshots('deleted songs', { user: 'new', isMainScreen: true }, async (scenario) => {
  const { page, account, tapButton, tapTab, waitForMessage, captureScreen } = scenario;
  await tapTab('common.tab.settings');
  await tapButton('recovery.deleted.title');
  await captureScreen('deleted-empty');

  for (const title of DELETED_TITLES) {
    await account.sendMutations([{ name: 'deleteSong', songId: await seedSong(account, { title }) }]);
  }
  await page.getByText('Borrowed Suit').last().waitFor();
  await captureScreen('deleted');

  await tapButton('recovery.deleted.restoreSong', { title: 'Borrowed Suit' });
  await waitForMessage('recovery.deleted.restored', { title: 'Borrowed Suit' });
  await captureScreen('deleted-restored');
});

defineScreenshots('unsent edits', { user: 'new', isMainScreen: true }, async (scenario) => {
  const { page, device, account, captureScreen } = scenario;
  const { getButton, getField, tapButton, tapRow, tapTab, waitForMessage } = scenario;
  await tapTab('common.tab.settings');
  await tapRow('recovery.unsent.title');
  await captureScreen('unsent-empty');

  const songId = await seedSong(account, { body: BODY });
  const changes = buildSongChanges(EMPTY_SONG_FIELDS, {
    body: EDITED_BODY,
    originalKey: 'A',
    writtenCapoFret: 2,
  });
  await account.sendMutations([{ name: 'updateSong', songId, changes }]);
  await device.restartApp(`/songs/${songId}`);
  await getButton('recovery.conflict.compare').waitFor();
  await captureScreen('song-banner');

  await tapButton('recovery.conflict.compare');
  await captureScreen('conflict');
  await tapButton('recovery.conflict.keep.other');
  await waitForMessage('recovery.conflict.kept.other');
  await captureScreen('conflict-undo');

  const deletedSongId = await seedSong(account, { title: 'Slow River' });
  await device.restartApp(`/songs/${deletedSongId}`);
  await tapButton('common.edit');
  await device.setOffline(true);
  await account.sendMutations([{ name: 'deleteSong', songId: deletedSongId }]);
  await getField('editor.body').fill(
    'G           D\nSlow river, carry me\nEm        C\nOut where the lanterns end',
  );
  await tapButton('common.save');
  await getButton('common.edit').waitFor();
  await device.setOffline(false);
  await waitForMessage('recovery.rejection.songEdit');
  await captureScreen('rejection-toast');

  await device.setOffline(true);
  await device.restartApp('/songs/new');
  await getField('editor.title').fill('Compass Rose');
  await tapButton('common.save');
  await scenario.returnToTab();
  await getButton('recovery.sync.view').waitFor();
  await captureScreen('library-banners');

  await tapButton('recovery.sync.view');
  await captureScreen('unsent');
  await tapButton('recovery.rejected.read', { count: 1 });
  await captureScreen('rejected-text');
  await tapButton('common.close');
  await tapButton('common.discard.confirm');
  await captureScreen('unsent-discard');
  await tapButton('common.discard.confirm');
  await tapButton('recovery.unsent.retry');
  await waitForMessage('recovery.unsent.retryFailed');
  await captureScreen('unsent-retry-failed');

  await device.restartApp();
  await page.evaluate(() => Reflect.deleteProperty(Date.prototype, 'toLocaleTimeString'));
  await tapButton('recovery.sync.view');
  await waitForMessage('recovery.crash.message');
  await captureScreen('render-error');
});

defineScreenshots('full library', { user: 'new' }, async (scenario) => {
  const { page, getField, tapButton, waitForMessage, captureScreen } = scenario;
  await rejectMutations(page, 'limitExceeded');
  await tapButton('library.newSong');
  await getField('editor.title').fill('Compass Rose');
  await getField('editor.body').fill('[Em]North of [C]nowhere');
  await tapButton('common.save');
  await waitForMessage('recovery.limit.songsPerUser', { limit: LIMITS.songsPerUser });
  await captureScreen('library-full-toast');

  await tapButton('common.back');
  await tapButton('recovery.rejected.review');
  await captureScreen('library-full');
});

defineScreenshots('errors', { user: 'new' }, async (scenario) => {
  const { page, device, tapButton, waitForMessage, captureScreen } = scenario;
  await device.restartApp('/conflicts/resolved');
  await waitForMessage('recovery.conflict.resolved.title');
  await captureScreen('conflict-resolved');

  await device.restartApp('/no/such/route');
  await waitForMessage('recovery.notFound.title');
  await captureScreen('not-found');

  await page.evaluate(() => localStorage.setItem('sqliteSlots', 'unreadable'));
  await device.restartApp();
  await waitForMessage('recovery.database.title');
  await captureScreen('database-error');
  await tapButton('recovery.database.reset');
  await captureScreen('database-reset');
});

defineScreenshots('expired token', { user: 'new' }, async (scenario) => {
  const { device, server, getButton, getField, tapButton, waitForMessage, captureScreen } = scenario;
  await tapButton('library.newSong');
  server.advanceClock(TEN_YEARS_MS);
  await getField('editor.title').fill('Compass Rose');
  await tapButton('common.save');
  await getButton('common.edit').waitFor();
  await device.restartApp('/settings/unsent-edits');
  await waitForMessage('recovery.unsent.failure.unauthorized');
  await captureScreen('unsent-expired-token');
});

defineScreenshots('deleted account', { user: 'new', isMainScreen: true }, async (scenario) => {
  const { device, server, account, getButton, getField, tapButton, waitForMessage, captureScreen } = scenario;
  await tapButton('library.newSong');
  await account.deleteAccount();
  await getField('editor.title').fill('Compass Rose');
  await tapButton('common.save');
  await getButton('common.edit').waitFor();
  await device.restartApp('/settings');
  await waitForMessage('recovery.sync.unauthorized', { count: 1 });
  await tapButton('settings.signOut');
  await captureScreen('sign-out-unauthorized');

  await device.restartApp('/sign-in-again');
  await waitForMessage('auth.expired.message');
  await captureScreen('sign-in-again');
  await tapButton('auth.email.submit');
  await getField('auth.code').waitFor();
  await getField('auth.code').fill(server.getSignInCode(account.credential.email));
  await waitForMessage('recovery.deletedAccount.title');
  await captureScreen('deleted-account');
  await tapButton('recovery.deletedAccount.continue');
  await captureScreen('deleted-account-discard');
});

defineScreenshots('song views in a backup', { user: 'new' }, async (scenario) => {
  const { page, device, account, getButton, tapButton, waitForMessage, captureScreen } = scenario;
  const song = { ...EMPTY_SONG_FIELDS, title: 'Rain Road', body: BODY, source: 'manual' } as const;
  const id = await seedSong(account, song);
  const songViews = [{ ...SONG_VIEW, songId: id }];
  const zip = exportLibrary({
    artists: [],
    songs: [{ ...song, id }],
    songNotes: [],
    setlists: [],
    songViews,
    versions: [],
  });
  await page.getByText('Rain Road').waitFor();
  await device.restartApp('/import');
  await pickFiles(getButton('import.files.choose'), [buildFile('backup.zip', zip)]);
  await getButton('import.review.submitViews').waitFor();
  await captureScreen('restore-song-views');
  await tapButton('import.review.submitViews');
  await waitForMessage('import.files.viewsSaved');
});
