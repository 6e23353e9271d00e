import { randomUUID } from 'node:crypto';
import {
  blockDatabaseStatements,
  failDatabaseStatements,
  failTableReadsAfterRestart,
} from '../support/database-fault.ts';
import { buildFile, pickFiles } from '../support/import.ts';
import { defineScreenshots } from '../support/screenshots.ts';
import { seedSong } from '../support/seed.ts';

defineScreenshots('full disk', { user: 'new' }, async (scenario) => {
  const { page, getField, tapButton, waitForMessage, captureScreen } = scenario;
  await tapButton('library.newSong');
  await getField('editor.title').fill('Compass Rose');
  await failDatabaseStatements(page, 'database or disk is full');

  await getField('editor.body').fill('[Em]North of [C]nowhere');
  await waitForMessage('editor.draft.writeFailed');
  await captureScreen('draft-failed');
  await tapButton('common.save');
  await waitForMessage('common.error.diskFull');
  await captureScreen('save-failed');
});

defineScreenshots('failed reads', { user: 'new' }, async (scenario) => {
  const { page, device, account, captureScreen } = scenario;
  const { getButton, tapButton, tapRow, tapTab, waitForMessage } = scenario;

  async function captureErrorState(stateName: string) {
    await getButton('common.retry').waitFor();
    await captureScreen(stateName);
  }

  await seedSong(account);
  await tapTab('common.tab.settings');
  await waitForMessage('diagrams.instrument');
  await tapTab('common.tab.library');
  await page.getByText('Rain Road').waitFor();
  await failDatabaseStatements(page, 'disk I/O error');

  await page.getByText('Rain Road').tap();
  await captureErrorState('song-error');
  await tapButton('common.back');
  await tapButton('artists.title');
  await captureErrorState('artists-error');
  await tapButton('common.back');
  await tapButton('import.title');
  await pickFiles(getButton('import.files.choose'), [buildFile('Last Train.cho', '[C]Platform two')]);
  await captureErrorState('import-error');
  await tapButton('common.back');

  await tapTab('common.tab.setlists');
  await captureErrorState('setlists-error');
  await tapTab('common.tab.settings');
  await tapRow('recovery.unsent.title');
  await captureErrorState('unsent-error');
  await tapButton('common.back');
  await tapButton('recovery.deleted.title');
  await captureErrorState('deleted-error');
  await tapButton('common.back');
  await tapButton('settings.signOut');
  await waitForMessage('settings.signOut.unknownCount');
  await captureScreen('sign-out-error');

  await failTableReadsAfterRestart(page, 'bands');
  await device.restartApp('/bands');
  await captureErrorState('bands-error');
  await device.restartApp(`/bands/${randomUUID()}`);
  await captureErrorState('band-error');

  await failTableReadsAfterRestart(page, 'song_conflicts');
  await device.restartApp(`/conflicts/${randomUUID()}`);
  await captureErrorState('conflict-error');

  await failTableReadsAfterRestart(page, 'songs');
  await device.restartApp();
  await captureErrorState('library-error');
});

defineScreenshots('slow disk', { user: 'new' }, async (scenario) => {
  const { page, account, tapButton, tapTab, captureScreen } = scenario;

  async function captureLoadingState(stateName: string) {
    await page.getByRole('progressbar').last().waitFor();
    await captureScreen(stateName);
  }

  await seedSong(account);
  await page.getByText('Rain Road').waitFor();
  await blockDatabaseStatements(page);

  await page.getByText('Rain Road').tap();
  await captureLoadingState('song-loading');
  await tapButton('common.back');
  await tapButton('artists.title');
  await captureLoadingState('artists-loading');
  await tapButton('common.back');
  await tapTab('common.tab.setlists');
  await captureLoadingState('setlists-loading');
  await tapTab('common.tab.settings');
  await tapButton('recovery.deleted.title');
  await captureLoadingState('deleted-loading');
});
