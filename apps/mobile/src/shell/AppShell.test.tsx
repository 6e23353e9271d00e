import type { RejectionCode } from '@setlist/protocol';
import { act, screen, waitFor } from '@testing-library/react-native';
import * as splashScreen from 'expo-splash-screen';
import { buildProfile, buildSong, USER_ID } from '../../test/builders.ts';
import { createFakeServices } from '../../test/fake-services.ts';
import { renderApp } from '../../test/render-app.tsx';
import { renderSignedInApp } from '../../test/render-signed-in-app.ts';
import { buildSongCreation } from '../../test/synced-device.ts';
import { fillField, pressButton } from '../../test/user-actions.ts';
import { MIGRATIONS } from '../database/migrations.ts';

jest.mock('expo-splash-screen', () => ({ hide: jest.fn() }));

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

test('the splash screen stays until the first screen is ready', async () => {
  jest.mocked(splashScreen.hide).mockClear();
  const services = createFakeServices();
  const keychainRead = Promise.withResolvers<null>();
  services.secureStorage.getItem = () => keychainRead.promise;
  await renderApp({ services });
  expect(splashScreen.hide).not.toHaveBeenCalled();

  keychainRead.resolve(null);

  await screen.findByLabelText('Email');
  expect(splashScreen.hide).toHaveBeenCalled();
});

test('an unknown link leads back to the Library', async () => {
  await renderSignedInApp({ initialUrl: '/no/such/route' });

  await pressButton('Go to Library');

  expect(await screen.findByRole('tab', { name: 'Library' })).toBeSelected();
});

test('the offline indicator counts unsent changes until they are sent', async () => {
  const { setOffline } = await renderSignedInApp({
    isOffline: true,
    unsentMutations: [buildSongCreation(buildSong())],
  });
  await screen.findByText('Offline. 1 change will sync later.');

  await setOffline(false);

  await waitFor(() => expect(screen.queryByText(/Offline/)).toBeNull());
});

test.each<[RejectionCode, string]>([
  ['noAccess', 'You no longer have access'],
  ['limitExceeded', 'Your library is full: it holds up to 20,000 songs.'],
])('mutations rejected as %s show one toast', async (rejection, expectedMessage) => {
  const { server, setOffline } = await renderSignedInApp({
    isOffline: true,
    unsentMutations: [buildSong(), buildSong()].map(buildSongCreation),
  });
  await screen.findByRole('tab', { name: 'Library' });
  server.getRejection = () => rejection;

  await setOffline(false);

  expect(await screen.findAllByText(expectedMessage)).toHaveLength(1);
});

describe('a database that fails to open', () => {
  async function restartWithUnreadableDatabase() {
    const { services, unmount } = await renderSignedInApp({ documents: { song: [buildSong()] } });
    await screen.findByText('Rain Road');
    await unmount();
    async function setSchemaVersion(version: number) {
      const connection = await services.sqlite.openConnection(`user-${USER_ID}.sqlite`);
      await connection.executeRaw(`pragma user_version = ${version}`, []);
    }
    await setSchemaVersion(MIGRATIONS.length + 1);
    await renderApp({ services });
    await screen.findByText('Could not open your library');
    return { setSchemaVersion };
  }

  test('opens on a retry once the cause is gone', async () => {
    const { setSchemaVersion } = await restartWithUnreadableDatabase();

    await setSchemaVersion(MIGRATIONS.length);
    await pressButton('Try again');

    expect(await screen.findByText('Rain Road')).toBeOnTheScreen();
  });

  test('can be downloaded again', async () => {
    await restartWithUnreadableDatabase();

    await pressButton('Download it again');
    await pressButton('Delete and download');

    expect(await screen.findByText('Rain Road')).toBeOnTheScreen();
  });
});

describe('a full disk', () => {
  const LONG_BODY = 'Walking down the quiet road '.repeat(1500);

  /** Makes SQLite itself refuse to grow the open database. */
  async function renderWithFullDisk(initialUrl: string) {
    const services = createFakeServices();
    const openConnection = jest.spyOn(services.sqlite, 'openConnection');
    const app = await renderSignedInApp({ initialUrl, services });
    await screen.findAllByRole('button');
    const connection = await openConnection.mock.results.at(-1)!.value;
    await connection.executeRaw('pragma max_page_count = 1', []);
    return app;
  }

  test('is reported on a save, and the text stays in the editor', async () => {
    await renderWithFullDisk('/songs/new');
    await fillField('Title', 'Rain Road');
    await fillField('Chords and lyrics', LONG_BODY);

    await pressButton('Save');

    expect(await screen.findByText(/this phone is out of space/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Chords and lyrics')).toHaveDisplayValue(LONG_BODY);
  });

  test('is reported when a download cannot be stored', async () => {
    const { server } = await renderWithFullDisk('/');

    await act(async () => server.putDocument('song', buildSong({ body: LONG_BODY })));

    expect(await screen.findByRole('alert', { name: /Could not sync/ })).toBeOnTheScreen();
  });
});
