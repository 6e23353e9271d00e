import { defineScreenshots } from '../support/screenshots.ts';

defineScreenshots('pedal', { user: 'new', isMainScreen: true }, async (scenario) => {
  const { page, device, translate, waitForMessage, captureScreen } = scenario;
  await device.restartApp('/settings/pedal');
  await waitForMessage('session.pedal.waiting.title');
  await captureScreen('waiting');
  await page.keyboard.press('b');
  await captureScreen('unassigned-key');

  await page.getByRole('button', { name: translate('session.pedal.action.back') }).tap();
  await captureScreen('assign');
  await page.keyboard.press('b');
  await captureScreen('assigned-key');

  await page.getByRole('button', { name: translate('session.pedal.restore') }).tap();
  await captureScreen('restored');
});
