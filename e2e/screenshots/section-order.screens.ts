import { defineScreenshots } from '../support/screenshots.ts';
import { seedOrderedShow } from '../support/seed-ordered-show.ts';

defineScreenshots('on stage', { user: 'new', isMainScreen: true }, async (scenario) => {
  const { page, device, account, translate, tapButton, captureScreen } = scenario;
  await device.restartApp((await seedOrderedShow(account, { hasSegue: true })).sessionPath);
  await page.getByRole('button', { name: 'C×2, Chorus' }).waitFor();
  await captureScreen('map');

  await tapButton('session.options');
  await page.getByRole('radio', { name: translate('part.scope.all') }).tap();
  await page.getByRole('radio', { name: 'Bb', exact: true }).tap();
  await captureScreen('options');
  await tapButton('common.close');
  await page.getByRole('button', { name: 'C×2, Chorus' }).tap();
  await captureScreen('segue-in-bb');
});

defineScreenshots('editing an order', { user: 'new' }, async (scenario) => {
  const { page, device, account, tapButton, tapRow, waitForMessage, captureScreen } = scenario;
  const itemFields = { hasSegue: true, sectionOrder: ['Intro', 'Verse 1', 'Solo', 'Chorus'] };
  const { setlistId, songId, sessionPath } = await seedOrderedShow(account, itemFields);
  await device.restartApp(sessionPath);
  await waitForMessage('order.missing', { names: 'Solo' });
  await captureScreen('missing-section');

  await device.restartApp(`/setlists/${setlistId}`);
  await waitForMessage('order.segue.mark');
  await captureScreen('setlist');
  await tapButton('common.moreOptionsFor', { name: 'Rain Road' });
  await tapRow('order.item.action');
  await tapButton('order.entry', { position: 3, title: 'Solo' });
  await captureScreen('item');

  await device.restartApp(`/songs/${songId}/edit`);
  await tapRow('order.title');
  await page.getByRole('button', { name: '1. Intro' }).waitFor();
  await captureScreen('song');
});

defineScreenshots('my part', { user: 'new' }, async (scenario) => {
  const { page, device, account, tapButton, tapRow, captureScreen } = scenario;
  await device.restartApp(`/songs/${(await seedOrderedShow(account)).songId}`);
  await tapButton('sheet.display');
  await page.getByRole('radio', { name: 'Eb', exact: true }).tap();
  await captureScreen('view');
  await tapButton('common.close');
  await captureScreen('sheet-in-eb');
  await tapButton('common.moreOptions');
  await tapRow('sheet.action.export');
  await tapRow('part.export.title');
  await captureScreen('export');
});
