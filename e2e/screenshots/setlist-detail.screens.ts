import type { Page } from '@playwright/test';
import { LIMITS } from '@setlist/protocol';
import { blockDatabaseStatements, failDatabaseStatements } from '../support/database-fault.ts';
import { blockSongDownload } from '../support/request-fault.ts';
import { defineScreenshots } from '../support/screenshots.ts';
import { seedLongestShow } from '../support/seed-show.ts';
import { seedBand, seedSetlist, seedSong } from '../support/seed.ts';

function getButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true }).first();
}

defineScreenshots('editing a setlist', { isMainScreen: true }, async (scenario) => {
  const { page, translate, tapButton, tapRow, tapTab, waitForMessage, captureScreen } = scenario;
  const pressButton = (name: string | RegExp) => getButton(page, name).click();
  const closeBottomSheet = () => tapButton('common.close');

  await tapTab('common.tab.setlists');
  await waitForMessage('setlists.readiness.ready');
  await pressButton(/Sunday morning/);
  await captureScreen('service');
  await pressButton(/Sermon/);
  await captureScreen('break-menu');
  await closeBottomSheet();
  await scenario.returnToTab();

  await pressButton(/Harbor Festival/);
  await getButton(page, /Rain Road/).waitFor();
  await captureScreen('show');

  await page.getByTestId('drag-handle').first().hover();
  const handleBox = (await page.getByTestId('drag-handle').first().boundingBox())!;
  const rowBox = (await getButton(page, /^2 Beira de Estrada/).boundingBox())!;
  await page.mouse.down();
  await page.waitForTimeout(200);
  await page.mouse.move(handleBox.x, rowBox.y + rowBox.height / 3, { steps: 8 });
  await captureScreen('dragging');
  await page.mouse.up();
  await getButton(page, /^1 Beira de Estrada/).waitFor();

  await tapButton('common.moreOptionsFor', { name: 'Rain Road' });
  await captureScreen('song-menu');
  await tapButton('setlists.item.changeSingerAndKey');
  await captureScreen('key');
  await closeBottomSheet();
  await tapButton('common.moreOptionsFor', { name: 'Rain Road' });
  await tapButton('setlists.item.editNote');
  await captureScreen('note');
  await closeBottomSheet();

  await tapButton('common.add');
  await captureScreen('add-menu');
  await tapRow('setlists.add.songs');
  await page.getByRole('checkbox').first().click();
  await captureScreen('add-songs');
  await closeBottomSheet();
  await tapButton('common.discard.confirm');
  await tapButton('common.add');
  await tapRow('setlists.add.break');
  await captureScreen('break-form');
  await page.getByRole('textbox', { name: translate('setlists.heading.minutes') }).fill('999');
  await tapButton('common.save');
  await captureScreen('break-invalid');
  await closeBottomSheet();
  await tapButton('common.discard.confirm');

  await tapButton('common.moreOptions');
  await captureScreen('menu');
  await tapButton('setlists.delete.action');
  await captureScreen('delete');
  await tapButton('common.cancel');

  await tapButton('common.moreOptionsFor', { name: 'Rain Road' });
  await tapButton('setlists.item.remove');
  await waitForMessage('common.undo');
  await captureScreen('undo');
});

defineScreenshots("a bandmate's setlist", { user: 'new', isMainScreen: true }, async (scenario) => {
  const { page, account, createAccount, tapButton, tapTab, waitForMessage, captureScreen } = scenario;
  const pressButton = (name: string | RegExp) => getButton(page, name).click();
  const owner = await createAccount('Bruno');
  const removedSongId = await seedSong(owner);
  const pendingSongId = await seedSong(owner);
  const songIds = [
    await seedSong(owner, { title: 'The Long Way Home', originalKey: 'F#m', durationSeconds: 305 }),
    removedSongId,
    pendingSongId,
    await seedSong(owner, { title: 'Kitchen Table Sketch', originalKey: null }),
  ];
  await blockSongDownload(page, pendingSongId);
  const { bandId } = await seedBand(owner, { members: [account] });
  const date = new Date(Date.now() + 3 * 86_400_000).toISOString().slice(0, 10);
  const setlistId = await seedSetlist(owner, { date, bandId, songIds });
  await owner.sendMutations([{ name: 'deleteSong', songId: removedSongId }]);

  await tapTab('common.tab.setlists');
  await waitForMessage('setlists.readiness.notDownloaded', { count: 1 });
  await captureScreen('not-ready');
  await pressButton(/Friday Show/);
  await waitForMessage('setlists.cleanUp.action');
  await captureScreen('missing-songs');
  await tapButton('common.moreOptionsFor', { name: 'The Long Way Home' });
  await tapButton('setlists.item.remove');
  await page.getByRole('alertdialog').waitFor();
  await captureScreen('remove-last-use');
  await tapButton('common.cancel');
  await tapButton('common.moreOptions');
  await captureScreen('member-menu');

  await owner.sendMutations([{ name: 'deleteSetlist', setlistId }]);
  await waitForMessage('setlists.unavailable.action');
  await captureScreen('access-lost');
});

defineScreenshots('empty and full setlists', { user: 'new', isMainScreen: true }, async (scenario) => {
  const { page, device, account, tapButton, tapRow, waitForMessage, captureScreen } = scenario;
  await device.restartApp(`/setlists/${await seedSetlist(account)}`);
  await waitForMessage('setlists.add.songs');
  await captureScreen('empty');

  await device.restartApp(`/setlists/${await seedLongestShow(account)}`);
  await getButton(page, /Words of welcome/).waitFor();
  await captureScreen('longest');
  await tapButton('setlists.showMore');
  await captureScreen('notes-expanded');
  await tapButton('common.add');
  await tapRow('setlists.add.heading');
  await tapButton('common.save');
  await waitForMessage('setlists.limit.items', { limit: LIMITS.itemsPerSetlist, count: 0 });
  await captureScreen('item-limit');
});

defineScreenshots('unreadable setlist', { user: 'new' }, async (scenario) => {
  const { page, device, account, waitForMessage, captureScreen } = scenario;
  const setlistRow = getButton(page, /Friday Show/);
  await seedSetlist(account);
  await device.restartApp('/setlists');
  await setlistRow.waitFor();
  await blockDatabaseStatements(page);
  await setlistRow.click();
  await captureScreen('loading');

  await device.restartApp('/setlists');
  await setlistRow.waitFor();
  await failDatabaseStatements(page, 'disk I/O error');
  await setlistRow.click();
  await waitForMessage('common.retry');
  await captureScreen('error');
});
