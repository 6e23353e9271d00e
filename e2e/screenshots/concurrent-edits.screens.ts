import { defineScreenshots } from '../support/screenshots.ts';
import { seedBand, seedSetlist, seedSong } from '../support/seed.ts';

defineScreenshots('rejected parts', { user: 'new', isMainScreen: true }, async (scenario) => {
  const { page, device, account, createAccount, captureScreen } = scenario;
  const { getField, tapButton, tapRow, waitForMessage } = scenario;
  const owner = await createAccount('Bruno');
  const titles = ['Rain Road', 'Samba do Último Ônibus', 'Slow River'];
  const songIds = await Promise.all(titles.map((title) => seedSong(owner, { title })));
  const { bandId } = await seedBand(owner, { members: [account], songIds });
  const setlistId = await seedSetlist(owner, { bandId, songIds: [songIds[0]] });
  await device.restartApp(`/setlists/${setlistId}`);

  await tapButton('common.add');
  await tapRow('setlists.add.songs');
  for (const title of titles.slice(1)) await page.getByRole('checkbox', { name: title }).tap();
  await device.setOffline(true);
  await tapButton('library.picker.add', { count: 2 });
  await owner.sendMutations([{ name: 'unshareSong', bandId, songId: songIds[1], setlistIds: [] }]);
  await device.setOffline(false);
  await waitForMessage('recovery.rejection.songNotShared');
  await captureScreen('song-not-added');

  await device.restartApp(`/setlists/${setlistId}`);
  await tapButton('common.moreOptionsFor', { name: 'Rain Road' });
  await device.setOffline(true);
  await tapButton('setlists.item.addNote');
  await getField('setlists.item.note').fill('Guitar alone until the chorus, then everyone. End on the 4.');
  await tapButton('common.save');
  await owner.sendMutations([{ name: 'deleteSetlist', setlistId }]);
  await device.setOffline(false);
  await waitForMessage('recovery.rejection.note');
  await captureScreen('note-not-saved');

  await device.restartApp();
  await tapButton('recovery.rejected.review');
  await waitForMessage('recovery.rejectedNote.copy');
  await captureScreen('rejected-note');
});
