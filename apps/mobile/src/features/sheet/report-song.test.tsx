import { screen, userEvent } from '@testing-library/react-native';

import { buildSong, OTHER_USER_ID, USER_ID } from '../../../test/builders.ts';
import { createFakeServices } from '../../../test/fake-services.ts';
import { renderSignedInApp } from '../../../test/render-signed-in-app.ts';
import { doublePressButton, fillField, pressButton } from '../../../test/user-actions.ts';
import { BackendError } from '../../services/backend/backend.ts';

async function openSongMenu({ ownerId = OTHER_USER_ID, ...options } = {}) {
  const song = buildSong({ ownerId });
  const app = await renderSignedInApp({
    initialUrl: `/songs/${song.id}`,
    documents: { song: [song] },
    ...options,
  });
  await pressButton('More options');
  await screen.findByRole('button', { name: /private note/ });
  return { ...app, song };
}

async function fillReport() {
  await pressButton('Report song');
  await userEvent.press(await screen.findByRole('radio', { name: 'It infringes copyright' }));
  await fillField('Details (optional)', 'It is from my songbook');
}

test("a bandmate's song is reported once, also by a double tap", async () => {
  const { services, song } = await openSongMenu();
  await fillReport();

  await doublePressButton('Send report');

  await screen.findByText('Report sent. Thank you.');
  expect(services.backend.songReports).toEqual([
    { songId: song.id, reason: 'copyright', details: 'It is from my songbook' },
  ]);
});

test('a report needs a reason', async () => {
  const { services } = await openSongMenu();
  await pressButton('Report song');

  await pressButton('Send report');

  await screen.findByText('Choose a reason.');
  expect(services.backend.songReports).toEqual([]);
});

test('a report that fails offline keeps its text, and can be sent later', async () => {
  const { services, setOffline } = await openSongMenu({ isOffline: true });
  await fillReport();
  await pressButton('Send report');
  await screen.findByRole('alert', { name: /No connection/ });

  await setOffline(false);
  await pressButton('Send report');

  await screen.findByText('Report sent. Thank you.');
  expect(services.backend.songReports).toMatchObject([{ details: 'It is from my songbook' }]);
});

test.each([
  [new BackendError('rateLimited', { retryAfterSeconds: 600 }), /Wait 10 minutes/],
  [new BackendError('unauthorized'), /Sign in again/],
  [new BackendError('notFound'), /can no longer be reported/],
])('the refusal %s is explained', async (error, name) => {
  const { services } = await openSongMenu();
  jest.spyOn(services.backend, 'reportSong').mockRejectedValue(error);
  await fillReport();

  await pressButton('Send report');

  expect(await screen.findByRole('alert', { name })).toBeOnTheScreen();
});

test('closing a report with details asks first', async () => {
  await openSongMenu();
  await fillReport();

  await pressButton('Close');

  expect(await screen.findByRole('button', { name: 'Discard' })).toBeOnTheScreen();
});

test("the user's own song has no report", async () => {
  await openSongMenu({ ownerId: USER_ID });

  expect(screen.queryByRole('button', { name: 'Report song' })).toBeNull();
});

test('a server that takes no reports offers none', async () => {
  const services = createFakeServices();
  services.backend.setFeatures({});

  await openSongMenu({ services });

  expect(screen.queryByRole('button', { name: 'Report song' })).toBeNull();
});
