import type { Page } from '@playwright/test';
import { blockDatabaseStatements, failDatabaseStatements } from '../support/database-fault.ts';
import { blockSongDownload } from '../support/download-fault.ts';
import { defineScreenshots } from '../support/screenshots.ts';
import { seedLongestShow } from '../support/seed-show.ts';
import { seedBand, seedSetlist, seedSong } from '../support/seed.ts';

function getButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true }).first();
}

defineScreenshots('editing a setlist', { isMainScreen: true }, async ({ page, translate, captureScreen }) => {
  const pressButton = (name: string | RegExp) => getButton(page, name).click();
  const closeSheet = () => pressButton(translate('common.close'));

  await page.getByRole('tab', { name: translate('common.tab.setlists') }).click();
  await page.getByText(translate('setlists.readiness.ready')).waitFor();
  await pressButton(/Sunday morning/);
  await captureScreen('service');
  await pressButton(/Sermon/);
  await captureScreen('break-menu');
  await closeSheet();
  await pressButton(translate('common.back'));

  await pressButton(/Harbor Festival/);
  await getButton(page, /Rain Road/).waitFor();
  await captureScreen('show');

  await page.getByTestId('drag-handle').first().hover();
  const handleBox = (await page.getByTestId('drag-handle').first().boundingBox())!;
  await page.mouse.down();
  await page.waitForTimeout(200);
  await page.mouse.move(handleBox.x, handleBox.y + 70, { steps: 8 });
  await captureScreen('dragging');
  await page.mouse.up();
  await getButton(page, /^1 Beira de Estrada/).waitFor();

  await pressButton(/Rain Road/);
  await captureScreen('song-menu');
  await pressButton(translate('setlists.item.changeKey'));
  await captureScreen('key');
  await closeSheet();
  await pressButton(/Rain Road/);
  await pressButton(translate('setlists.item.editNote'));
  await captureScreen('note');
  await closeSheet();

  await pressButton(translate('common.add'));
  await captureScreen('add-menu');
  await pressButton(new RegExp(translate('setlists.add.songs')));
  await page.getByRole('checkbox').first().click();
  await captureScreen('add-songs');
  await closeSheet();
  await pressButton(translate('common.add'));
  await pressButton(new RegExp(translate('setlists.add.break')));
  await captureScreen('break-form');
  await page.getByRole('textbox', { name: translate('setlists.heading.minutes') }).fill('999');
  await pressButton(translate('common.save'));
  await captureScreen('break-invalid');
  await closeSheet();
  await pressButton(translate('common.discard.confirm'));

  await pressButton(translate('common.moreOptions'));
  await captureScreen('menu');
  await pressButton(translate('setlists.delete.action'));
  await captureScreen('delete');
  await pressButton(translate('common.cancel'));

  await pressButton(/Rain Road/);
  await pressButton(translate('setlists.item.remove'));
  await getButton(page, translate('common.undo')).waitFor();
  await captureScreen('undo');
});

defineScreenshots("a bandmate's setlist", { user: 'new', isMainScreen: true }, async (scenario) => {
  const { page, translate, captureScreen, account, createAccount } = scenario;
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

  await page.getByRole('tab', { name: translate('common.tab.setlists') }).click();
  await page.getByText(translate('setlists.readiness.notDownloaded', { count: 1 })).waitFor();
  await captureScreen('not-ready');
  await pressButton(/Friday Show/);
  await getButton(page, translate('setlists.cleanUp.action')).waitFor();
  await captureScreen('missing-songs');
  await pressButton(/The Long Way Home/);
  await pressButton(translate('setlists.item.remove'));
  await page.getByRole('alertdialog').waitFor();
  await captureScreen('remove-last-use');
  await pressButton(translate('common.cancel'));
  await pressButton(translate('common.moreOptions'));
  await captureScreen('member-menu');

  await owner.sendMutations([{ name: 'deleteSetlist', setlistId }]);
  await getButton(page, translate('setlists.unavailable.action')).waitFor();
  await captureScreen('access-lost');
});

defineScreenshots('empty and full setlists', { user: 'new', isMainScreen: true }, async (scenario) => {
  const { page, device, account, translate, captureScreen } = scenario;
  await device.restartApp(`/setlists/${await seedSetlist(account)}`);
  await getButton(page, translate('setlists.add.songs')).waitFor();
  await captureScreen('empty');

  await device.restartApp(`/setlists/${await seedLongestShow(account)}`);
  await getButton(page, /Words of welcome/).waitFor();
  await captureScreen('longest');
  await getButton(page, /^3 The Long Way/).scrollIntoViewIfNeeded();
  await captureScreen('longest-rows');
  await getButton(page, translate('common.add')).click();
  await getButton(page, new RegExp(translate('setlists.add.heading'))).click();
  await getButton(page, translate('common.save')).click();
  await captureScreen('item-limit');
});

defineScreenshots('unreadable setlist', { user: 'new' }, async (scenario) => {
  const { page, device, account, translate, captureScreen } = scenario;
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
  await getButton(page, translate('common.retry')).waitFor();
  await captureScreen('error');
});
