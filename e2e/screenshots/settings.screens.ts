import { defineScreenshots } from '../support/screenshots.ts';

const TEN_YEARS_MS = 10 * 365 * 86_400_000;

defineScreenshots(
  'settings',
  { isMainScreen: true },
  async ({ page, device, server, translate, captureScreen }) => {
    const getButton = (name: string) => page.getByRole('button', { name, exact: true });
    await page.getByText('Borrowed Suit').waitFor();
    await page.getByRole('tab', { name: translate('common.tab.settings') }).tap();
    await captureScreen('top');

    await getButton(translate('settings.deleteAccount')).scrollIntoViewIfNeeded();
    await captureScreen('bottom');

    await device.setOffline(true);
    await page.getByRole('radio', { name: translate('settings.accidentals.flats') }).tap();
    await getButton(translate('recovery.sync.view')).waitFor();
    await getButton(translate('settings.signOut')).tap();
    await captureScreen('sign-out-unsent');
    await getButton(translate('common.cancel')).tap();

    await getButton(translate('settings.deleteAccount')).tap();
    await captureScreen('delete-account');

    await getButton(translate('settings.deleteAccount.action')).tap();
    await page.getByRole('textbox').fill(translate('settings.deleteAccount.confirm.word'));
    await captureScreen('delete-account-confirm');

    await getButton(translate('settings.deleteAccount.confirm.action')).tap();
    await page.getByText(translate('auth.error.offline')).waitFor();
    await captureScreen('delete-account-offline');

    server.advanceClock(TEN_YEARS_MS);
    await device.setOffline(false);
    await device.restartApp();
    await getButton(translate('auth.code.submit')).waitFor();
    await page.getByText('Borrowed Suit').waitFor();
    await captureScreen('expired-token');

    await getButton(translate('auth.code.submit')).tap();
    await captureScreen('sign-in-again');
  },
);
