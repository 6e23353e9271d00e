import type { Page } from '@playwright/test';
import { defineScreenshots } from '../support/screenshots.ts';

const DIAGRAM_SEARCH_DURATION_MS = 1000;

function tapText(page: Page, text: string) {
  return page.getByText(text, { exact: true }).filter({ visible: true }).last().tap();
}

defineScreenshots('library', { isTabletScreen: true }, async (scenario) => {
  const { page, tapButton, captureScreen } = scenario;
  await page.getByRole('searchbox').waitFor();
  await captureScreen('library');

  await page.getByRole('searchbox').fill('ra');
  await tapText(page, 'Rain Road');
  await page.getByTestId('sheet-row').first().waitFor();
  await captureScreen('library-song');
  await tapButton('diagrams.strip.show');
  await page.waitForTimeout(DIAGRAM_SEARCH_DURATION_MS);
  await captureScreen('library-song-diagrams');

  await tapButton('panes.hideList');
  await captureScreen('song-without-list');

  await tapButton('common.edit');
  await captureScreen('editor');
});

defineScreenshots('tabs', { isTabletScreen: true }, async (scenario) => {
  const { page, device, tapTab, tapRow, captureScreen } = scenario;
  await page.getByRole('searchbox').waitFor();
  await tapTab('common.tab.setlists');
  await tapText(page, 'Harbor Festival');
  await captureScreen('setlist');
  await tapText(page, 'Rain Road');
  await page.getByTestId('sheet-row').first().waitFor();
  await captureScreen('setlist-song');

  await tapTab('common.tab.bands');
  await tapText(page, 'North');
  await captureScreen('band');
  await tapRow('repertoire.title');
  await captureScreen('repertoire');

  await tapTab('common.tab.settings');
  await tapRow('session.pedal.title');
  await device.setOffline(true);
  await captureScreen('settings-offline');
});

defineScreenshots('empty library', { user: 'new', isTabletScreen: true }, async (scenario) => {
  await scenario.page.getByRole('textbox').waitFor();
  await scenario.captureScreen('empty-library');
});

defineScreenshots('sign-in', { user: 'none', isTabletScreen: true }, async (scenario) => {
  const { getField, tapButton, captureScreen } = scenario;
  await getField('auth.email').waitFor();
  await captureScreen('sign-in');

  await getField('auth.email').fill('ana@example.com');
  await tapButton('auth.email.hasCode');
  await captureScreen('sign-in-code');
});
