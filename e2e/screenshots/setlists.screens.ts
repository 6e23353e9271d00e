import type { Page } from '@playwright/test';
import { failDatabaseStatements } from '../support/database-fault.ts';
import { defineScreenshots } from '../support/screenshots.ts';
import { seedLongestShow } from '../support/seed-show.ts';
import { seedBand, seedSetlist, seedSong } from '../support/seed.ts';

function pressButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true }).first().click();
}

defineScreenshots('setlists', { isMainScreen: true }, async (scenario) => {
  const { page, device, translate, tapButton, tapTab, waitForMessage, captureScreen } = scenario;
  await tapTab('common.tab.setlists');
  await waitForMessage('setlists.readiness.ready');
  await captureScreen('list');
  await device.setOffline(true);
  await captureScreen('offline');
  await device.setOffline(false);

  await tapButton('setlists.new');
  await tapButton('common.create');
  await captureScreen('new-invalid');
  await pressButton(page, new RegExp(`^${translate('setlists.form.band')}:`));
  await captureScreen('band-picker');
  await page.getByRole('radio', { name: /North/ }).click();
  await tapButton('common.cancel');
  await captureScreen('discard');
  await tapButton('common.discard.confirm');

  await pressButton(page, /New material/);
  await tapButton('common.moreOptions');
  await tapButton('setlists.edit');
  await captureScreen('edit');
  await tapButton('common.cancel');
  await tapButton('common.moreOptions');
  await tapButton('setlists.duplicate');
  await captureScreen('duplicate');
  await tapButton('common.cancel');

  await pressButton(page, /^\d Winter Radio/);
  await tapButton('setlists.add.title');
  await page.getByRole('button', { name: /Sunday morning/ }).waitFor();
  await captureScreen('add-to-setlist');
  await pressButton(page, /Sunday morning/);
  await page.getByRole('alertdialog').waitFor();
  await captureScreen('copy-offer');
  await tapButton('setlists.copy.decline');
  await waitForMessage('setlists.add.done', { name: 'Sunday morning', count: 1 });
  await captureScreen('added');
  await tapButton('setlists.add.title');
  await pressButton(page, /Noite de bossa/);
  await page.getByRole('alertdialog').waitFor();
  await captureScreen('copy-required');
});

defineScreenshots('first setlists', { user: 'new', isMainScreen: true }, async (scenario) => {
  const { page, account, translate, tapButton, tapTab, waitForMessage, captureScreen } = scenario;
  await seedSong(account);
  await pressButton(page, /Rain Road/);
  await tapButton('setlists.add.title');
  await captureScreen('add-to-setlist-empty');
  await tapButton('setlists.new');
  await captureScreen('add-to-new-setlist');
  await tapButton('common.close');
  await scenario.returnToTab();

  await tapTab('common.tab.setlists');
  await waitForMessage('setlists.empty.action');
  await captureScreen('empty');
  await seedBand(account);
  // The Library's chip for the band is under this tab.
  await page.getByRole('button', { name: 'North', exact: true }).last().click();
  await captureScreen('no-results');
  await tapButton('setlists.filter.all');

  await seedLongestShow(account);
  await waitForMessage('setlists.readiness.ready');
  await captureScreen('longest');
  await seedSetlist(account, { date: new Date().toISOString().slice(0, 10) });
  await waitForMessage('setlists.readiness.empty');
  await captureScreen('next-event-empty');

  await tapButton('setlists.new');
  await page.getByRole('textbox', { name: translate('setlists.form.name') }).fill('Open mic');
  await failDatabaseStatements(page, 'disk I/O error');
  await tapButton('common.create');
  await waitForMessage('common.error.saveFailed');
  await captureScreen('save-failed');
});
