import type { Page } from '@playwright/test';
import { failDatabaseStatements } from '../support/database-fault.ts';
import { defineScreenshots } from '../support/screenshots.ts';
import { seedLongestShow } from '../support/seed-show.ts';
import { seedBand, seedSetlist, seedSong } from '../support/seed.ts';

function pressButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true }).first().click();
}

defineScreenshots('setlists', { isMainScreen: true }, async ({ page, device, translate, captureScreen }) => {
  await page.getByRole('tab', { name: translate('common.tab.setlists') }).click();
  await page.getByText(translate('setlists.readiness.ready')).waitFor();
  await captureScreen('list');
  await device.setOffline(true);
  await captureScreen('offline');
  await device.setOffline(false);

  await pressButton(page, translate('setlists.new'));
  await pressButton(page, translate('common.create'));
  await captureScreen('new-invalid');
  await pressButton(page, new RegExp(`^${translate('setlists.form.band')}:`));
  await captureScreen('band-picker');
  await page.getByRole('radio', { name: /North/ }).click();
  await pressButton(page, translate('common.cancel'));
  await captureScreen('discard');
  await pressButton(page, translate('common.discard.confirm'));

  await pressButton(page, /New material/);
  await pressButton(page, translate('common.moreOptions'));
  await pressButton(page, translate('setlists.edit'));
  await captureScreen('edit');
  await pressButton(page, translate('common.cancel'));
  await pressButton(page, translate('common.moreOptions'));
  await pressButton(page, translate('setlists.duplicate'));
  await captureScreen('duplicate');
  await pressButton(page, translate('common.cancel'));

  await pressButton(page, /Winter Radio/);
  await pressButton(page, translate('setlists.item.open'));
  await pressButton(page, translate('setlists.add.title'));
  await page.getByRole('button', { name: /Sunday morning/ }).waitFor();
  await captureScreen('add-to-setlist');
  await pressButton(page, /Sunday morning/);
  await page.getByRole('alertdialog').waitFor();
  await captureScreen('copy-offer');
  await pressButton(page, translate('setlists.copy.decline'));
  await captureScreen('added');
  await pressButton(page, translate('setlists.add.title'));
  await pressButton(page, /Noite de bossa/);
  await page.getByRole('alertdialog').waitFor();
  await captureScreen('copy-required');
});

defineScreenshots('first setlists', { user: 'new', isMainScreen: true }, async (scenario) => {
  const { page, account, translate, captureScreen } = scenario;
  await seedSong(account);
  await pressButton(page, /Rain Road/);
  await pressButton(page, translate('setlists.add.title'));
  await captureScreen('add-to-setlist-empty');
  await pressButton(page, translate('setlists.new'));
  await captureScreen('add-to-new-setlist');
  await pressButton(page, translate('common.close'));
  await pressButton(page, translate('common.back'));

  await page.getByRole('tab', { name: translate('common.tab.setlists') }).click();
  await page.getByText(translate('setlists.empty.action')).waitFor();
  await captureScreen('empty');
  await seedBand(account);
  await pressButton(page, 'North');
  await captureScreen('no-results');
  await pressButton(page, translate('setlists.filter.all'));

  await seedLongestShow(account);
  await page.getByText(translate('setlists.readiness.ready')).waitFor();
  await captureScreen('longest');
  await seedSetlist(account, { date: new Date().toISOString().slice(0, 10) });
  await page.getByText(translate('setlists.readiness.empty')).waitFor();
  await captureScreen('next-event-empty');

  await pressButton(page, translate('setlists.new'));
  await page.getByRole('textbox', { name: translate('setlists.form.name') }).fill('Open mic');
  await failDatabaseStatements(page, 'disk I/O error');
  await pressButton(page, translate('common.create'));
  await page.getByText(translate('common.error.saveFailed')).waitFor();
  await captureScreen('save-failed');
});
