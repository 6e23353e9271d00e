import { defineScreenshots } from '../support/screenshots.ts';

const EMAIL = 'marina.albuquerque@example.com';

defineScreenshots('sign-in', { user: 'none', isMainScreen: true }, async (scenario) => {
  const { page, device, server, translate, captureScreen } = scenario;
  const tapButton = (name: string) => page.getByRole('button', { name, exact: true }).tap();
  const field = page.getByRole('textbox');
  await field.waitFor();
  await captureScreen('email');

  await field.fill('marina@');
  await tapButton(translate('auth.email.submit'));
  await captureScreen('email-invalid');

  device.setServerReachable(false);
  await field.fill(EMAIL);
  await tapButton(translate('auth.email.submit'));
  await page.getByText(translate('auth.error.offline')).waitFor();
  await captureScreen('email-offline');

  device.setServerReachable(true);
  await tapButton(translate('common.retry'));
  await page.getByText(translate('auth.code.title')).waitFor();
  await captureScreen('code');

  await field.fill('K7QD 4XNP');
  await page.getByText(translate('auth.error.wrongCode')).waitFor();
  await captureScreen('code-wrong');

  server.advanceClock(11 * 60_000);
  await field.fill(server.getSignInCode(EMAIL));
  await page.getByText(translate('auth.error.expiredCode')).waitFor();
  await captureScreen('code-expired');

  await tapButton(translate('auth.code.resend'));
  await page.getByText(translate('auth.code.resent')).waitFor();
  await captureScreen('code-resent');

  await field.fill(server.getSignInCode(EMAIL));
  await page.getByRole('textbox', { name: translate('auth.name') }).fill('Marina');
  await captureScreen('name');
});
