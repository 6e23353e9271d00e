import { API_PATHS } from '@setlist/protocol';
import { blockRequests, failNextRequest } from '../support/request-fault.ts';
import { defineScreenshots } from '../support/screenshots.ts';

const EMAIL = 'marina.albuquerque@example.com';

defineScreenshots('sign-in', { user: 'none', isMainScreen: true }, async (scenario) => {
  const { page, device, server, getField, tapButton, waitForMessage, captureScreen } = scenario;
  const field = page.getByRole('textbox');
  await field.waitFor();
  await captureScreen('email');

  await field.fill('marina@');
  await tapButton('auth.email.submit');
  await captureScreen('email-invalid');

  device.setServerReachable(false);
  await field.fill(EMAIL);
  await tapButton('auth.email.submit');
  await waitForMessage('auth.error.offline');
  await captureScreen('email-offline');

  device.setServerReachable(true);
  await tapButton('common.retry');
  await waitForMessage('auth.code.title');
  await captureScreen('code');

  await field.fill('K7QD 4XNP');
  await waitForMessage('auth.error.wrongCode');
  await captureScreen('code-wrong');

  server.advanceClock(11 * 60_000);
  await field.fill(server.getSignInCode(EMAIL));
  await waitForMessage('auth.error.expiredCode');
  await captureScreen('code-expired');

  await tapButton('auth.code.resend');
  await waitForMessage('auth.code.resent');
  await captureScreen('code-resent');

  await field.fill(server.getSignInCode(EMAIL));
  await getField('auth.name').fill('Marina');
  await captureScreen('name');
});

defineScreenshots('busy server', { user: 'none' }, async (scenario) => {
  const { page, getField, tapButton, waitForMessage, captureScreen } = scenario;
  await getField('auth.email').fill(EMAIL);
  await tapButton('auth.email.submit');
  await failNextRequest(page, API_PATHS.authTokens, 'rateLimited');
  await getField('auth.code').fill('K7QD 4XNP');
  await waitForMessage('common.retry');
  await captureScreen('code-rate-limited');

  await blockRequests(page, API_PATHS.authTokens);
  await tapButton('common.retry');
  await captureScreen('code-submitting');
});
