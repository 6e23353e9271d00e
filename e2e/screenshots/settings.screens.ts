import { defineScreenshots } from '../support/screenshots.ts';

const TEN_YEARS_MS = 10 * 365 * 86_400_000;

defineScreenshots('settings', { isMainScreen: true }, async (scenario) => {
  const { page, device, server, translate, captureScreen } = scenario;
  const { getButton, tapButton, tapRow, tapTab, waitForMessage } = scenario;

  async function fillDeletionDialog() {
    await tapButton('settings.deleteAccount.action');
    await page.getByRole('textbox').fill(translate('settings.deleteAccount.confirm.word'));
  }

  await page.getByText('Amanhecer no Cais').waitFor();
  await tapTab('common.tab.settings');
  await captureScreen('top');

  await tapRow('part.title');
  await captureScreen('part');
  await tapButton('common.close');
  await page.getByText(translate('session.pedal.settingsHint')).scrollIntoViewIfNeeded();
  await captureScreen('playing');

  await getButton('settings.deleteAccount').scrollIntoViewIfNeeded();
  await captureScreen('bottom');

  await device.setOffline(true);
  await tapRow('settings.accidentals');
  await captureScreen('spelling');
  await page.getByRole('radio', { name: translate('settings.accidentals.flats') }).tap();
  await getButton('recovery.sync.view').waitFor();
  await tapButton('settings.signOut');
  await captureScreen('sign-out-unsent');
  await tapButton('common.cancel');

  await tapButton('settings.deleteAccount');
  await captureScreen('delete-account');
  await fillDeletionDialog();
  await captureScreen('delete-account-confirm');
  await tapButton('settings.deleteAccount.confirm.action');
  await waitForMessage('auth.error.offline');
  await captureScreen('delete-account-offline');

  server.advanceClock(TEN_YEARS_MS);
  await device.setOffline(false);
  await fillDeletionDialog();
  await tapButton('settings.deleteAccount.confirm.action');
  await waitForMessage('settings.deleteAccount.error.unauthorized');
  await captureScreen('delete-account-expired-token');

  await device.restartApp();
  await getButton('auth.code.submit').waitFor();
  await page.getByText('Amanhecer no Cais').waitFor();
  await captureScreen('expired-token');
  await tapButton('auth.code.submit');
  await captureScreen('sign-in-again');
});

defineScreenshots('profile', { user: 'new' }, async (scenario) => {
  const { page, translate, getField, tapButton, tapRow, tapTab, captureScreen } = scenario;
  await tapTab('common.tab.settings');
  await page.getByRole('button', { name: translate('settings.profile.edit') }).tap();
  await captureScreen('rename');
  await getField('auth.name').fill('Maria Aparecida dos Santos Albuquerque de Oliveira Neta');
  await tapButton('common.save');
  await captureScreen('long-name');

  await tapRow('diagrams.instrument');
  await captureScreen('instrument');
  await tapButton('common.close');
  await tapButton('settings.signOut');
  await captureScreen('sign-out');
});
