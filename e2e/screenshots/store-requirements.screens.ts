import { API_PATHS } from '@setlist/protocol';

import { deriveDemoId } from '../../apps/server/dev/demo/mutations.ts';
import { blockRequests, failNextRequest } from '../support/request-fault.ts';
import { defineScreenshots } from '../support/screenshots.ts';
import { visitDeletionStates, visitReportStates } from '../support/store-pages.ts';

const LICENSES_PATTERN = '**/licenses*.txt';

defineScreenshots('about', { user: 'none', isMainScreen: true }, async (scenario) => {
  const { page, getButton, tapButton, tapTab, waitForMessage, captureScreen } = scenario;
  await getButton('about.privacyPolicy').waitFor();
  await captureScreen('sign-in');
  await tapButton('auth.local.start');
  await tapTab('common.tab.settings');
  await getButton('about.licenses').scrollIntoViewIfNeeded();
  await captureScreen('settings');

  await page.route(LICENSES_PATTERN, (route) => route.abort(), { times: 1 });
  await tapButton('about.licenses');
  await waitForMessage('common.error.loadFailed');
  await captureScreen('licenses-error');
  await tapButton('common.retry');
  await page.getByText('async-mutex').waitFor();
  await captureScreen('licenses');
  await page.getByText('@babel/runtime').tap();
  await page.getByText('Permission is hereby granted').waitFor();
  await captureScreen('license-text');
});

defineScreenshots('reporting a song', { isMainScreen: true }, async (scenario) => {
  const { page, device, translate, getField, tapButton, waitForMessage, captureScreen } = scenario;

  async function openReport() {
    await tapButton('common.moreOptions');
    await tapButton('report.song');
  }

  const reasonRadio = page.getByRole('radio', { name: translate('report.reason.copyright') });
  await page.getByText('Amanhecer no Cais').waitFor();
  await device.restartApp(`/songs/${deriveDemoId('song', 'Winter Radio')}`);
  await tapButton('common.moreOptions');
  await waitForMessage('report.song');
  await captureScreen('song-menu');
  await tapButton('report.song');
  await captureScreen('song-report');
  await tapButton('report.send');
  await captureScreen('song-report-no-reason');

  await reasonRadio.tap();
  await getField('report.details').fill('Winter Radio, p. 42');
  await device.setOffline(true);
  await tapButton('report.send');
  await waitForMessage('auth.error.offline');
  await captureScreen('song-report-offline');
  await device.setOffline(false);
  await failNextRequest(page, API_PATHS.songReports, 'rateLimited');
  await tapButton('report.send');
  await waitForMessage('auth.error.rateLimited', { minuteCount: 1 });
  await captureScreen('song-report-rate-limited');
  await tapButton('report.send');
  await waitForMessage('report.sent');
  await captureScreen('song-report-sent');

  await blockRequests(page, API_PATHS.songReports);
  await openReport();
  await reasonRadio.tap();
  await tapButton('report.send');
  await captureScreen('song-report-sending');
});

defineScreenshots('web pages', { user: 'none', isMainScreen: true }, async (scenario) => {
  const tour = { ...scenario, onState: scenario.captureScreen };
  await visitReportStates(tour);
  await visitDeletionStates(tour);
});
