import { screen, waitFor } from '@testing-library/react-native';
import { buildProfile } from '../../../test/builders.ts';
import { renderApp } from '../../../test/render-app.tsx';
import { renderSignedInApp } from '../../../test/render-signed-in-app.ts';

test('a signed-out user is sent to sign-in', async () => {
  const { getPathname } = await renderApp();

  await waitFor(() => expect(getPathname()).toBe('/sign-in'));
});

test('a signed-in user reaches the tabs with no network', async () => {
  await renderSignedInApp({ isOffline: true });

  expect(await screen.findByRole('tab', { name: 'Library' })).toBeOnTheScreen();
});

test('the language follows a profile change from another device', async () => {
  const { server } = await renderSignedInApp();

  server.putDocument('profile', buildProfile({ locale: 'pt' }));

  expect(await screen.findByRole('tab', { name: 'Biblioteca' })).toBeOnTheScreen();
});

test("the system bars follow the profile's theme", async () => {
  const { server, services } = await renderSignedInApp();

  server.putDocument('profile', buildProfile({ theme: 'dark' }));

  await waitFor(() => expect(services.systemBars.themePreference).toBe('dark'));
});
