import { defineScreenshots } from '../support/screenshots.ts';
import { seedShow } from '../support/seed-show.ts';
import { seedBand, seedSetlist } from '../support/seed.ts';
import { getCurrentPage, seedSongs, toggleOption } from '../support/session.ts';

defineScreenshots('edits on stage', { user: 'new', isMainScreen: true }, async (scenario) => {
  const { page, device, account, tapButton, tapRow, waitForMessage, captureScreen } = scenario;
  await device.restartApp(await seedShow(account));
  await getCurrentPage(page).getByTestId('sheet-row').first().waitFor();

  await tapButton('session.options');
  await tapRow('sheet.key');
  await captureScreen('unchanged-key');
  await page.getByRole('radio', { name: 'B', exact: true }).tap();
  await captureScreen('keep-key');
  await tapButton('session.key.keep', { keyName: 'B' });
  await waitForMessage('session.savedInSetlist');
  await captureScreen('key-kept');
  await tapButton('common.close');

  await tapButton('session.options');
  await captureScreen('options');
  await tapRow('session.note.item');
  await page.getByRole('textbox').fill('Stop on the last chord');
  await captureScreen('note');
  await tapButton('common.save');

  await tapButton('session.jump.open', { position: '2/5' });
  await page.getByRole('searchbox').fill('sa');
  await page.getByRole('button', { name: 'Café e Saudade' }).tap();
  await tapButton('session.options');
  await captureScreen('add-request');
});

defineScreenshots('following a tablet', { user: 'new', isMainScreen: true }, async (scenario) => {
  const { page, account, createAccount, openDevice, translate, waitForMessage, captureScreen } = scenario;
  const bruno = await createAccount('Bruno');
  const { bandId } = await seedBand(bruno, { members: [account] });
  const setlistId = await seedSetlist(bruno, { bandId, songIds: await seedSongs(bruno, [10, 1]) });
  const { page: leader } = await openDevice({
    account: bruno,
    size: 'tablet',
    path: `/session?setlistId=${setlistId}`,
  });
  await toggleOption(leader, /Lead the band/);

  await page.getByRole('button', { name: translate('session.live.with', { name: 'Bruno' }) }).tap();
  await waitForMessage('session.band.following', { name: 'Bruno' });
  await captureScreen('more-below');

  await bruno.sendMutations([{ name: 'deleteSetlist', setlistId }]);
  await waitForMessage('session.band.carryOn');
  await captureScreen('setlist-deleted');
});
