import { API_PATHS } from '@setlist/protocol';

import { blockRequests, failNextRequest } from '../support/request-fault.ts';
import { defineScreenshots } from '../support/screenshots.ts';

const CALENDAR_PATH = '/settings/calendar';

defineScreenshots('calendar feed', { user: 'new', isMainScreen: true }, async (scenario) => {
  const { page, device, translate, tapButton, tapRow, tapTab, waitForMessage, captureScreen } = scenario;
  await tapTab('common.tab.settings');
  await page.getByText(translate('calendar.settingsHint')).scrollIntoViewIfNeeded();
  await captureScreen('settings-row');
  await tapRow('calendar.title');
  await waitForMessage('calendar.off.title');
  await captureScreen('off');
  await tapButton('calendar.turnOn');
  await waitForMessage('calendar.apple.title');
  await captureScreen('apple');
  await page.getByRole('radio', { name: translate('calendar.app.google') }).tap();
  await captureScreen('google');

  await tapButton('calendar.replace');
  await captureScreen('replace');
  await tapButton('common.cancel');
  await tapButton('calendar.turnOff');
  await waitForMessage('calendar.turnOff.title');
  await captureScreen('turn-off');
  await device.setOffline(true);
  await tapButton('calendar.turnOff');
  await waitForMessage('auth.error.offline');
  await captureScreen('change-failed');
});

defineScreenshots('calendar feed not loaded', { user: 'new' }, async (scenario) => {
  const { page, device, tapButton, waitForMessage, captureScreen } = scenario;
  await device.setOffline(true);
  await device.restartApp(CALENDAR_PATH);
  await waitForMessage('calendar.error.offline');
  await captureScreen('offline');
  await device.setOffline(false);

  await failNextRequest(page, API_PATHS.calendarFeed, 'serverError');
  await tapButton('common.retry');
  await waitForMessage('auth.error.server');
  await captureScreen('error');

  await failNextRequest(page, API_PATHS.calendarFeed, 'unauthorized');
  await tapButton('common.retry');
  await waitForMessage('calendar.error.unauthorized');
  await captureScreen('expired-token');

  await blockRequests(page, API_PATHS.calendarFeed);
  await device.restartApp(CALENDAR_PATH);
  await waitForMessage('calendar.title');
  await captureScreen('loading');
});
