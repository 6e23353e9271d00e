import { blockDatabaseStatements, failDatabaseStatements } from '../support/database-fault.ts';
import { longPressElement } from '../support/gestures.ts';
import { defineScreenshots } from '../support/screenshots.ts';
import { seedBand, seedSetlist, seedSong } from '../support/seed.ts';

defineScreenshots('repertoire', { isMainScreen: true }, async (scenario) => {
  const { page, device, tapButton, tapRow, tapTab, waitForMessage, captureScreen } = scenario;
  await tapTab('common.tab.bands');
  await waitForMessage('common.songCount', { count: 16 });
  await page.getByRole('button', { name: /^North/ }).tap();
  await tapRow('repertoire.title');
  await captureScreen('list');
  await tapRow('repertoire.sort');
  await captureScreen('sort');
  await tapButton('common.close');
  await longPressElement(page.getByRole('button', { name: /^G Rain Road/ }));
  await captureScreen('menu');
  await tapButton('common.close');
  await tapButton('common.edit');
  await captureScreen('editing');
  await tapButton('common.done');

  await tapButton('common.search');
  await page.getByRole('searchbox').fill('ma');
  await captureScreen('search');
  await page.getByRole('searchbox').fill('zebra');
  await captureScreen('no-results');
  await tapButton('repertoire.closeSearch');

  await device.setOffline(true);
  await tapButton('repertoire.vote.against', { title: 'Compass Rose' });
  await tapButton('repertoire.vote.for', { title: 'Winter Radio' });
  await captureScreen('offline');
});

defineScreenshots('sharing', { user: 'new' }, async (scenario) => {
  const { device, account, tapButton, waitForMessage, captureScreen } = scenario;
  const owner = await scenario.createAccount('Bruno');
  const songId = await seedSong(account, { title: 'The Long and Winding Ballad of the Last Ferry Home' });
  const deletedSongIds = [await seedSong(account), await seedSong(account)];
  const { bandId } = await seedBand(owner, { members: [account] });
  const formerBand = await seedBand(owner, { name: 'Trio Maré', members: [account] });
  const emptyBand = await seedBand(account, {
    name: 'Ministério de Louvor da Comunidade Nova Esperança do Jardim das Oliveiras',
  });
  await seedSetlist(account, { bandId, songIds: [...deletedSongIds, songId] });
  await account.sendMutations([
    ...[songId, ...deletedSongIds].map((id) => ({ name: 'addRepertoireEntry' as const, bandId, songId: id })),
    ...deletedSongIds.map((id) => ({ name: 'deleteSong' as const, songId: id })),
    { name: 'addRepertoireEntry', bandId: formerBand.bandId, songId },
    { name: 'leaveBand', bandId: formerBand.bandId },
  ]);

  await device.restartApp(`/songs/${songId}`);
  await tapButton('sheet.action.addToBand');
  await waitForMessage('repertoire.add.alreadyAdded');
  await captureScreen('add-to-band');
  await tapButton('common.close');
  await tapButton('common.moreOptions');
  await tapButton('sheet.action.sharing');
  await captureScreen('song-sharing');

  await device.restartApp(`/bands/${emptyBand.bandId}/repertoire`);
  await waitForMessage('repertoire.empty.title');
  await captureScreen('empty');
  await device.restartApp(`/bands/${bandId}/repertoire`);
  await waitForMessage('repertoire.removedSong');
  await captureScreen('removed-songs');
});

defineScreenshots('storage faults', {}, async (scenario) => {
  const { page, tapButton, tapRow, tapTab, waitForMessage, captureScreen } = scenario;
  await tapTab('common.tab.bands');
  await waitForMessage('common.songCount', { count: 16 });
  await page.getByRole('button', { name: /^North/ }).tap();
  await waitForMessage('repertoire.rehearsal');

  await failDatabaseStatements(page, 'disk I/O error');
  await tapRow('repertoire.title');
  await captureScreen('error');
  await blockDatabaseStatements(page);
  await tapButton('common.retry');
  await page.getByRole('progressbar').waitFor();
  await captureScreen('loading');
});
