import { buildDocumentId } from '@setlist/protocol';
import { act, screen, waitFor } from '@testing-library/react-native';

import { buildPage, buildSong, OTHER_USER_ID } from '../../../test/builders.ts';
import { renderSignedInApp } from '../../../test/render-signed-in-app.ts';
import { expectChords, renderSongSheet } from '../../../test/render-song-sheet.ts';
import { buildSongCreation } from '../../../test/synced-device.ts';
import { fillField, pressButton } from '../../../test/user-actions.ts';

test('a song that stops being shared while it is open says so', async () => {
  const { server, song } = await renderSongSheet({ ownerId: OTHER_USER_ID });
  await expectChords('G D/F# Em7 C(add9)');

  await act(async () => server.removeDocument(buildDocumentId('song', song.id)));

  expect(await screen.findByRole('heading', { name: 'You no longer have access' })).toBeOnTheScreen();
});

test('a new song that the server rejects says why', async () => {
  const { server } = await renderSignedInApp({ initialUrl: '/songs/new' });
  server.getRejection = () => 'limitExceeded';
  await fillField('Title', 'Rain Road');

  await pressButton('Save');

  expect(
    await screen.findByText(
      'Your library is full. Delete a song to make room. Your text is kept on this phone.',
    ),
  ).toBeOnTheScreen();
});

test('a rejected song with pages names the page limit too', async () => {
  const song = buildSong({ pages: [buildPage()] });
  const { server, setOffline } = await renderSignedInApp({
    initialUrl: `/songs/${song.id}`,
    isOffline: true,
    unsentMutations: [buildSongCreation(song)],
  });
  server.getRejection = () => 'limitExceeded';

  await setOffline(false);

  expect(await screen.findByText(/too many pages\. Your text is kept/)).toBeOnTheScreen();
});

test('deleting a song returns to the Library', async () => {
  const { pressControl, getPathname } = await renderSongSheet();
  await pressControl('button', 'More options');

  await pressControl('button', 'Delete song');
  await pressControl('button', 'Delete');

  await waitFor(() => expect(getPathname()).toBe('/'));
});

test('a removed own song can be restored', async () => {
  const { pressControl } = await renderSongSheet({ deletedAt: Date.now() });
  await screen.findByRole('heading', { name: 'Song removed' });

  await pressControl('button', 'Restore song');

  await expectChords('G D/F# Em7 C(add9)');
});

test('a song with an empty body leads to the editor', async () => {
  const { pressControl, getPathname, song } = await renderSongSheet({ body: '' });

  await pressControl('button', 'Write the sheet');

  expect(getPathname()).toBe(`/songs/${song.id}/edit`);
});
