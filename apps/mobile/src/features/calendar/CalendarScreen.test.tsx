import { act, screen } from '@testing-library/react-native';
import { Linking, Platform } from 'react-native';

import { createFakeServices } from '../../../test/fake-services.ts';
import { renderSignedInApp } from '../../../test/render-signed-in-app.ts';
import { pressButton } from '../../../test/user-actions.ts';

const CALENDAR_PATH = '/settings/calendar';

beforeEach(() => jest.mocked(Linking.openURL).mockReset().mockResolvedValue(true));

async function renderActiveFeed() {
  const app = await renderSignedInApp({ initialUrl: CALENDAR_PATH });
  await pressButton('Get my calendar address');
  await screen.findByText('Copy address');
  return { ...app, url: app.server.calendarFeed!.url };
}

async function confirmRow(label: string, dialogTitle: string) {
  await pressButton(label);
  await screen.findByRole('heading', { name: dialogTitle });
  await pressButton(label);
}

test('opening the screen from Settings creates no address', async () => {
  const { server } = await renderSignedInApp({ initialUrl: '/settings' });

  await pressButton(/^Calendar/);

  expect(await screen.findByText('Get my calendar address')).toBeOnTheScreen();
  expect(server.calendarFeed).toBeUndefined();
});

test('Settings has no row without a public URL', async () => {
  const services = createFakeServices();
  services.backend.setFeatures({});

  await renderSignedInApp({ initialUrl: '/settings', services });

  await screen.findByText('Sign out');
  expect(screen.queryByText('Calendar')).toBeNull();
});

test("the feed gets the phone's language and time zone", async () => {
  const { server } = await renderActiveFeed();

  expect(server.calendarFeed).toMatchObject({ language: 'en', timeZone: 'America/Sao_Paulo' });
});

test('the address can be copied', async () => {
  const { services, url } = await renderActiveFeed();

  await pressButton(/^Copy address/);

  expect(await services.clipboard.readText()).toBe(url);
});

if (Platform.OS === 'ios') {
  test('Add to Calendar opens the webcal link', async () => {
    const { url } = await renderActiveFeed();

    await pressButton('Add to Calendar');

    expect(Linking.openURL).toHaveBeenLastCalledWith(url.replace('https:', 'webcal:'));
  });
} else {
  test("the address can be sent to a computer, for Google's website", async () => {
    const { services, url } = await renderActiveFeed();

    await pressButton('Send the address');

    expect(services.shareSheet.sharedTexts).toEqual([url]);
  });
}

test('replacing shows the new address', async () => {
  const { server, url } = await renderActiveFeed();

  await confirmRow('Replace address', 'Replace the address?');

  await screen.findByText('The old address no longer works');
  expect(screen.queryByText(url)).toBeNull();
  expect(screen.getByText(server.calendarFeed!.url)).toBeOnTheScreen();
});

test('turning off deletes the address', async () => {
  const { server } = await renderActiveFeed();

  await confirmRow('Turn off', 'Turn off the calendar?');

  expect(await screen.findByText('Get my calendar address')).toBeOnTheScreen();
  expect(server.calendarFeed).toBeUndefined();
});

test('a failed change shows its error and keeps the address', async () => {
  const { services, url } = await renderActiveFeed();
  await act(async () => services.backend.setFailure('offline'));

  await confirmRow('Turn off', 'Turn off the calendar?');

  expect(await screen.findByRole('alert')).toBeOnTheScreen();
  expect(screen.getByText(url)).toBeOnTheScreen();
});

test('the offline state can be retried', async () => {
  const { setOffline } = await renderSignedInApp({ initialUrl: CALENDAR_PATH, isOffline: true });
  await screen.findByText('Your calendar address needs a connection.');
  await setOffline(false);

  await pressButton('Try again');

  expect(await screen.findByText('Get my calendar address')).toBeOnTheScreen();
});
