import { buildSongChanges } from '@setlist/protocol';
import { readDemoSheet } from '../../apps/server/dev/demo/songs.ts';
import { defineScreenshots } from '../support/screenshots.ts';
import { seedBand, seedSong, seedSuggestion } from '../support/seed.ts';

const BODY = readDemoSheet('Rain Road');
const FIXED_BODY = BODY.replace('C(add9)\nUnder', 'Am7\nUnder').replace(
  'D/F#\nDown the rain',
  'D7\nDown the rain',
);

defineScreenshots('review a fix', { user: 'new', isMainScreen: true }, async (scenario) => {
  const { page, device, account, createAccount, captureScreen, tapButton, waitForMessage } = scenario;
  const marco = await createAccount('Marco');
  const songId = await seedSong(account, { body: BODY });
  const { bandId } = await seedBand(account, { members: [marco], songIds: [songId] });
  await seedBand(account, { name: 'Sunday Team', songIds: [songId] });
  await seedSuggestion(marco, {
    bandId,
    songId,
    body: FIXED_BODY,
    message: 'The recording goes to Am7 here.',
  });
  await device.restartApp();
  await waitForMessage('suggestions.review');
  await captureScreen('library');
  await tapButton('suggestions.review');
  await waitForMessage('suggestions.decline');
  await captureScreen('changes');
  await tapButton('suggestions.readWholeSong');
  await captureScreen('whole-song');
  await tapButton('common.close');

  const body = BODY.replace('C(add9)\nUnder', 'C7\nUnder');
  const changes = buildSongChanges((await account.fetchContent('song', songId))!, { body });
  await account.sendMutations([{ name: 'updateSong', songId, changes }]);
  await waitForMessage('suggestions.conflict.own');
  await captureScreen('conflict');

  await seedSuggestion(marco, { bandId, songId, originalKey: 'A', writtenCapoFret: 2 });
  await device.restartApp(`/bands/${bandId}`);
  await waitForMessage('suggestions.count', { count: 2 });
  await captureScreen('band');
  await tapButton('suggestions.review');
  await captureScreen('list');
  await page
    .getByRole('button', { name: /^Rain Road/ })
    .last()
    .tap();
  await waitForMessage('suggestions.decline');
  await captureScreen('key-change');
});

defineScreenshots('suggest a fix', { user: 'new', isMainScreen: true }, async (scenario) => {
  const { page, device, account, createAccount, captureScreen, tapButton, waitForMessage } = scenario;
  const bruno = await createAccount('Bruno');
  const songId = await seedSong(bruno, { body: BODY });
  const { bandId } = await seedBand(account, { members: [bruno] });
  await bruno.sendMutations([{ name: 'addRepertoireEntry', bandId, songId }]);
  await seedBand(bruno, { name: 'Sunday Team', members: [account], songIds: [songId] });
  await device.restartApp(`/songs/${songId}`);
  await tapButton('suggestions.suggest');
  await page.getByRole('textbox').last().fill(FIXED_BODY);
  await captureScreen('editor');
  await tapButton('suggestions.send');
  await captureScreen('send');
  await tapButton('suggestions.send.submit');
  await waitForMessage('suggestions.summary.own.pending');
  await captureScreen('sent');
  await tapButton('suggestions.see');
  await waitForMessage('suggestions.withdraw');
  await captureScreen('pending');

  const suggestionId = page.url().split('/').at(-1)!;
  await bruno.sendMutations([
    { name: 'setSuggestionStatus', bandId, songId, suggestionId, status: 'declined' },
  ]);
  await waitForMessage('suggestions.status.declined');
  await captureScreen('declined');
  await tapButton('suggestions.correctCopy');
  await captureScreen('confirm-copy');
  await tapButton('suggestions.copy.confirm');
  await waitForMessage('suggestions.copy.done', { bandName: 'North' });
  await device.restartApp(`/songs/${songId}`);
  await waitForMessage('suggestions.copy.open');
  await captureScreen('replaced-song');
  await device.restartApp(`/suggestions/${suggestionId}`);
  await waitForMessage('suggestions.missing.title');
  await captureScreen('missing');
});

defineScreenshots('fix of an unshared song', { user: 'new' }, async (scenario) => {
  const { device, account, createAccount, captureScreen, tapButton, waitForMessage } = scenario;
  const bruno = await createAccount('Bruno');
  const songId = await seedSong(bruno, { body: BODY });
  const { bandId } = await seedBand(bruno, { members: [account], songIds: [songId] });
  await seedSuggestion(account, { bandId, songId, body: FIXED_BODY, message: 'It goes to Am7 here.' });
  await device.restartApp(`/songs/${songId}`);
  await waitForMessage('suggestions.summary.own.pending');

  await bruno.sendMutations([{ name: 'unshareSong', bandId, songId, setlistIds: [] }]);
  await waitForMessage('recovery.rejected.review');
  await captureScreen('song');
  await tapButton('recovery.rejected.review');
  await waitForMessage('recovery.rejected.reason.orphanedSuggestion');
  await captureScreen('kept');
});

defineScreenshots('admins and transfer', { user: 'new' }, async (scenario) => {
  const { page, device, account, createAccount, captureScreen, tapButton, tapRow, waitForMessage } = scenario;
  const members = [await createAccount('Bruno'), await createAccount('Marta')];
  const { bandId } = await seedBand(account, { members });
  await device.restartApp('/settings/delete-account');
  await waitForMessage('bands.transfer.beforeDeletion', { count: 1 });
  await captureScreen('delete-account');

  await device.restartApp(`/bands/${bandId}/settings`);
  await page.getByRole('button', { name: /Marta$/ }).tap();
  await captureScreen('member-menu');
  await tapRow('bands.setRole.admin');
  await captureScreen('settings-owner');
  await tapRow('bands.transfer');
  await captureScreen('choose-owner');
  await page.getByRole('radio', { name: /^Bruno/ }).tap();
  await captureScreen('confirm-transfer');
  await tapButton('bands.transfer.confirm');
  await waitForMessage('bands.leave.hint');
  await captureScreen('settings-admin');
  await page.getByRole('button', { name: /Marta$/ }).tap();
  await captureScreen('member-menu-admin');
});
