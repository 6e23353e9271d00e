import { act, screen } from '@testing-library/react-native';

import { buildSong } from '../../../test/builders.ts';
import { BODY_LABEL, renderEditor } from '../../../test/render-editor.ts';

test('the sheet of a song leads back to its draft', async () => {
  const song = buildSong();
  const { fillField, pressButton, restartApp } = await renderEditor(song);
  await fillField(BODY_LABEL, 'Am F');
  await restartApp(`/songs/${song.id}`);

  await pressButton('Resume');

  expect(await screen.findByLabelText(BODY_LABEL)).toHaveDisplayValue('Am F');
});

test('a restored draft keeps its base, so it does not undo another device’s edit', async () => {
  const song = buildSong();
  const { fillField, pressButton, restartApp, expectSyncedSongs, server } = await renderEditor(song);
  await fillField(BODY_LABEL, 'Am F');
  await act(async () => server.putEditedSong({ ...song, bpm: 120 }));

  await restartApp();
  await pressButton('Save');

  await expectSyncedSongs([{ body: 'Am F', bpm: 120 }]);
});

test('Cancel asks first, and keeps the text if the user declines', async () => {
  const { fillField, pressButton } = await renderEditor();
  await fillField('Title', 'Rain Road');

  await pressButton('Cancel');
  await pressButton('Keep editing');

  expect(await screen.findByDisplayValue('Rain Road')).toBeOnTheScreen();
});

test('a discarded draft is not restored', async () => {
  const { fillField, pressButton, restartApp } = await renderEditor();
  await fillField('Title', 'Rain Road');
  await act(() => jest.advanceTimersByTimeAsync(1000));
  await pressButton('Cancel');
  await pressButton('Discard');

  await restartApp('/');

  await screen.findByRole('heading', { name: 'Library' });
  expect(screen.queryByText(/^Unsaved draft/)).toBeNull();
});

test('discarding a restored draft shows the saved song', async () => {
  const { fillField, pressButton, restartApp } = await renderEditor(buildSong());
  await fillField('Title', 'Rain');
  await restartApp();

  await pressButton('Discard');
  await pressButton('Discard');

  expect(await screen.findByDisplayValue('Rain Road')).toBeOnTheScreen();
});

test('a draft that cannot be written is reported', async () => {
  const { fillField, disk } = await renderEditor();
  await screen.findByLabelText('Title');
  disk.isFull = true;

  await fillField('Title', 'Rain Road');

  expect(await screen.findByRole('alert', { name: /Could not keep a draft/ })).toBeOnTheScreen();
});
