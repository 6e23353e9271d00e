import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { createFakeServices } from '../../../../test/fake-services.ts';
import { renderApp } from '../../../../test/render-app.tsx';
import { renderSignedInApp } from '../../../../test/render-signed-in-app.ts';
import { pressButton } from '../../../../test/user-actions.ts';

beforeEach(() => jest.mocked(Linking.openURL).mockReset().mockResolvedValue(true));

test('sign-in opens the privacy policy', async () => {
  await renderApp();

  await pressButton('Privacy policy');

  expect(Linking.openURL).toHaveBeenCalledWith('https://example.com/privacy');
});

test.each([
  ['Privacy policy', 'https://example.com/privacy'],
  [/^Contact support/, 'mailto:support@example.com'],
])('the Settings row %s opens %s', async (name, url) => {
  await renderSignedInApp({ initialUrl: '/settings' });

  await pressButton(name);

  expect(Linking.openURL).toHaveBeenCalledWith(url);
});

test('with no mail app, the support address is copied', async () => {
  jest.mocked(Linking.openURL).mockRejectedValue(new Error('No app handles mailto:'));
  const { services } = await renderSignedInApp({ initialUrl: '/settings' });

  await pressButton(/^Contact support/);

  await screen.findByText(/The address was copied/);
  expect(await services.clipboard.readText()).toBe('support@example.com');
});

test('a build with no addresses offers only the licenses', async () => {
  const services = createFakeServices();
  services.about = { ...services.about, privacyPolicyUrl: undefined, supportEmail: undefined };

  await renderSignedInApp({ initialUrl: '/settings', services });

  await screen.findByRole('button', { name: 'Open-source licenses' });
  expect(screen.queryByRole('button', { name: /Privacy policy|Contact support/ })).toBeNull();
});

test('a license text opens offline', async () => {
  await renderSignedInApp({ initialUrl: '/settings', isOffline: true });

  await pressButton('Open-source licenses');
  await pressButton(/^react/);

  expect(await screen.findByText('Permission is granted')).toBeOnTheScreen();
});

test('licenses that fail to load can be loaded again', async () => {
  const services = createFakeServices();
  jest.spyOn(services.about, 'loadLicenses').mockRejectedValueOnce(new Error('Unreadable asset'));
  await renderSignedInApp({ initialUrl: '/settings/licenses', services });

  await pressButton('Try again');

  expect(await screen.findByText('pdfjs-dist')).toBeOnTheScreen();
});
