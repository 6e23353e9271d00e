import { defineScreenshots } from '../support/screenshots.ts';

const EMAIL = 'marina.albuquerque@example.com';

defineScreenshots('without an account', { user: 'none', isMainScreen: true }, async (scenario) => {
  const { page, device, server, translate, getField, tapButton, tapRow, waitForMessage, captureScreen } =
    scenario;
  await getField('auth.email').waitFor();
  await captureScreen('start');
  await tapButton('auth.local.start');
  await waitForMessage('library.empty.title');
  await captureScreen('library-empty');

  await page.getByText(translate('library.samples.add')).tap();
  await waitForMessage('setlists.start');
  await captureScreen('sample-setlist');
  await device.restartApp('/');
  await waitForMessage('library.samples.notice');
  await captureScreen('library-samples');

  await device.restartApp('/import');
  await tapRow('import.lyrics.title');
  await waitForMessage('auth.local.lyrics.title');
  await captureScreen('lyrics');

  await device.restartApp('/bands');
  await waitForMessage('auth.local.bands');
  await captureScreen('bands');
  await tapButton('bands.join.withCode');
  await waitForMessage('auth.local.join.title');
  await captureScreen('join');

  await device.restartApp('/settings');
  await waitForMessage('auth.local.note');
  await captureScreen('settings');
  await tapButton('auth.local.signIn');
  await getField('auth.email').fill(EMAIL);
  await tapButton('auth.email.submit');
  await waitForMessage('auth.code.title');
  await getField('auth.code').fill(server.getSignInCode(EMAIL));
  await waitForMessage('auth.move.title');
  await captureScreen('move');

  device.setServerReachable(false);
  await tapButton('auth.move.accept');
  await waitForMessage('auth.move.failed.download');
  await captureScreen('move-offline');
});
