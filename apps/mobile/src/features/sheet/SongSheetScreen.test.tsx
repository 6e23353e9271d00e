import { screen, waitFor } from '@testing-library/react-native';
import { PixelRatio } from 'react-native';

import { OTHER_USER_ID, USER_ID } from '../../../test/builders.ts';
import { failDatabaseStatements } from '../../../test/database-fault.ts';
import { renderApp } from '../../../test/render-app.tsx';
import { expectChords, renderSongSheet } from '../../../test/render-song-sheet.ts';
import { getShownChords } from '../../../test/sheet-queries.ts';

test('two taps on transpose up raise the song by a tone', async () => {
  const { pressControl } = await renderSongSheet();

  await pressControl('button', 'Transpose up');
  await pressControl('button', 'Transpose up');

  await expectChords('A E/G# F#m7 D(add9)');
  expect(screen.getByRole('button', { name: 'Key A, +2' })).toBeOnTheScreen();
});

test('reset returns to the original key', async () => {
  const { pressControl } = await renderSongSheet();
  await pressControl('button', 'Transpose down');

  await pressControl('button', 'Reset to G');

  await expectChords('G D/F# Em7 C(add9)');
});

test('the view is remembered after a restart', async () => {
  const { pressControl, song, services, unmount } = await renderSongSheet();
  await pressControl('button', 'Key G');
  await pressControl('radio', 'C');

  await unmount();
  await renderApp({ initialUrl: `/songs/${song.id}`, services });

  await expectChords('C G/B Am7 F(add9)');
});

test('a suggested capo changes the shapes and keeps the key', async () => {
  const { pressControl } = await renderSongSheet({ originalKey: 'Bb', body: 'Bb F/A Gm7 Eb' });
  await pressControl('button', 'Key Bb');

  await pressControl('button', '3 · G shapes');
  await pressControl('button', 'Close');

  await expectChords('G D/F# Em7 C');
  expect(screen.getByRole('button', { name: 'Key Bb' })).toBeOnTheScreen();
});

test('a song without a capo has no capo chip', async () => {
  await renderSongSheet();

  await expectChords('G D/F# Em7 C(add9)');

  expect(screen.queryByRole('button', { name: /capo/i })).not.toBeOnTheScreen();
});

test('a song that is written for a capo keeps its chip when the player removes the capo', async () => {
  const { pressControl } = await renderSongSheet({ originalKey: 'Bb', writtenCapoFret: 3 });
  await pressControl('button', 'Capo 3 · G shapes');

  await pressControl('button', 'None');
  await pressControl('button', 'Close');

  expect(await screen.findByRole('button', { name: 'No capo' })).toBeOnTheScreen();
});

test('without a band, "Add to band repertoire" is in the menu instead of the header', async () => {
  const { pressControl } = await renderSongSheet();
  await expectChords('G D/F# Em7 C(add9)');
  expect(screen.queryByRole('button', { name: 'Add to band repertoire' })).not.toBeOnTheScreen();

  await pressControl('button', 'More options');
  await pressControl('button', 'Add to band repertoire');

  expect(await screen.findByRole('button', { name: 'New band' })).toBeOnTheScreen();
});

test('the sharps/flats toggle respells the chords', async () => {
  const { pressControl } = await renderSongSheet();

  await pressControl('button', 'Sharps or flats, #/b: Sharps');

  await expectChords('G D/Gb Em7 C(add9)');
});

test('"As written" undoes the sharps/flats toggle', async () => {
  const { pressControl } = await renderSongSheet({ originalKey: 'Am', body: 'F#m7(b5) Bb7M' });
  await pressControl('button', 'Sharps or flats, #/b: Sharps');
  await pressControl('button', 'Sharps or flats, #/b: Flats');
  await expectChords('F#m7(b5) A#7M');

  await pressControl('button', 'As written');

  await expectChords('F#m7(b5) Bb7M');
});

test('in a flat key the sharps/flats toggle says why it has no effect', async () => {
  const { pressControl } = await renderSongSheet({ originalKey: 'F', body: 'F Bb C' });

  await pressControl('button', 'Sharps or flats, #/b: Flats');

  expect(await screen.findByText(/F is a flat key/)).toBeOnTheScreen();
});

test('degrees with no key save the suggested key in an own song', async () => {
  const { pressControl, server } = await renderSongSheet({ originalKey: null });

  await pressControl('switch', 'Degrees');
  await pressControl('button', 'Use G');

  await expectChords('1 5/7 6m7 4(add9)');
  await waitFor(() => expect(server.listContents('song')).toMatchObject([{ originalKey: 'G' }]));
});

test('degrees with no key leave a bandmate’s song unchanged', async () => {
  const { pressControl, server } = await renderSongSheet({ originalKey: null, ownerId: OTHER_USER_ID });

  await pressControl('switch', 'Degrees');
  await pressControl('button', 'Use G');

  await expectChords('1 5/7 6m7 4(add9)');
  expect(server.listContents('song')).toMatchObject([{ originalKey: null }]);
});

test('lyrics only hides the chords', async () => {
  const { pressControl } = await renderSongSheet({ body: '[G]Walking [D]down' });
  await pressControl('button', 'View');

  await pressControl('radio', 'Lyrics');
  await pressControl('button', 'Close');

  expect(await screen.findByText('Walking down')).toBeOnTheScreen();
  expect(getShownChords()).toEqual([]);
});

test('larger text enlarges the lyrics', async () => {
  const { pressControl } = await renderSongSheet({ body: 'Walking down' });
  await pressControl('button', 'View');

  await pressControl('button', 'Larger text');
  await pressControl('button', 'Close');

  expect(await screen.findByText('Walking down')).toHaveStyle({ fontSize: 20 * PixelRatio.getFontScale() });
});

test('a tap on a chord opens its diagram', async () => {
  const { pressControl } = await renderSongSheet();

  await pressControl('button', 'Em7');

  expect(await screen.findByRole('heading', { name: 'Em7' })).toBeOnTheScreen();
});

test('a private note on a bandmate’s song is shown and synced', async () => {
  const { pressControl, user, server } = await renderSongSheet({ ownerId: OTHER_USER_ID });
  await pressControl('button', 'More options');
  await pressControl('button', 'Add a private note');

  await user.paste(await screen.findByLabelText('Note'), 'Slowly');
  await pressControl('button', 'Save');

  expect(await screen.findByRole('button', { name: 'Private note: Slowly' })).toBeOnTheScreen();
  await waitFor(() => expect(server.listContents('songNote')).toMatchObject([{ text: 'Slowly' }]));
});

test('a failed save of a private note shows an error and keeps the text', async () => {
  const { pressControl, user } = await renderSongSheet();
  await pressControl('button', 'More options');
  await pressControl('button', 'Add a private note');
  await user.paste(await screen.findByLabelText('Note'), 'Slowly');
  const fault = failDatabaseStatements();

  await pressControl('button', 'Save');

  expect(await screen.findByText('Could not save. Try again.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Note')).toHaveDisplayValue('Slowly');
  fault.mockRestore();
});

test('copying a bandmate’s song opens a copy that can be edited', async () => {
  const { pressControl, server } = await renderSongSheet({ ownerId: OTHER_USER_ID });

  await pressControl('button', 'More options');
  await pressControl('button', /^Copy to my library/);

  expect(await screen.findByRole('button', { name: 'Edit' })).toBeOnTheScreen();
  await waitFor(() => expect(server.listContents('song').map(({ ownerId }) => ownerId)).toContain(USER_ID));
});

test('Play starts a session in the transposed key', async () => {
  const { pressControl, getPathname } = await renderSongSheet();
  await pressControl('button', 'Transpose up');

  await pressControl('button', 'Play');

  expect(getPathname()).toBe('/session');
  await expectChords('Ab Eb/G Fm7 Db(add9)');
});
