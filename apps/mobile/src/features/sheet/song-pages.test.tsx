import { screen } from '@testing-library/react-native';

import { buildSong, buildPage } from '../../../test/builders.ts';
import { renderApp } from '../../../test/render-app.tsx';
import { renderSignedInApp } from '../../../test/render-signed-in-app.ts';

async function renderSong(fields, options = {}) {
  const song = buildSong({ pages: [buildPage()], ...fields });
  const initialUrl = `/songs/${song.id}`;
  return {
    initialUrl,
    ...(await renderSignedInApp({ initialUrl, documents: { song: [song] }, ...options })),
  };
}

test('a song of pages has no key control', async () => {
  await renderSong({ body: '' });

  expect(await screen.findByText('Pages do not change key.')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Transpose up' })).toBeNull();
});

test('the choice of pages over text is remembered', async () => {
  const { user, services, initialUrl, unmount } = await renderSong({ body: '[G]Rain' });
  await user.press(await screen.findByRole('radio', { name: 'Pages' }));

  await unmount();
  await renderApp({ initialUrl, services });

  expect(await screen.findByTestId('page-list')).toBeOnTheScreen();
});

test('a page that the server lacks says that it is not uploaded yet', async () => {
  await renderSong({ body: '' });

  expect(await screen.findByText('Not uploaded yet')).toBeOnTheScreen();
});

test('a page that is not downloaded says so offline', async () => {
  await renderSong({ body: '' }, { isOffline: true });

  expect(await screen.findByText('Not on this phone yet')).toBeOnTheScreen();
});
