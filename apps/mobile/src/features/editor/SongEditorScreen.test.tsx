import { LIMITS } from '@setlist/protocol';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { buildSong } from '../../../test/builders.ts';
import { setKeyboardHeight } from '../../../test/keyboard.ts';
import { BODY_LABEL, renderEditor } from '../../../test/render-editor.ts';
import { doublePressButton } from '../../../test/user-actions.ts';

beforeEach(() => setKeyboardHeight(0));

test('a new song is saved with its detected key and leads to its sheet', async () => {
  const { fillField, pressButton, expectSyncedSongs } = await renderEditor();
  await fillField('Title', 'Rain Road');
  await fillField(BODY_LABEL, 'G D/F# Em7 C(add9)');
  await screen.findByText('Key of G, from the chords');

  await pressButton('Save');

  expect(await screen.findByRole('button', { name: 'Transpose up' })).toBeOnTheScreen();
  await expectSyncedSongs([{ title: 'Rain Road', originalKey: 'G', body: 'G D/F# Em7 C(add9)' }]);
});

test('a song needs a title', async () => {
  const { pressButton } = await renderEditor();

  await pressButton('Save');

  expect(await screen.findByRole('alert', { name: 'Give the song a title' })).toBeOnTheScreen();
});

test('with a capo the offered key is the sounding key', async () => {
  await renderEditor(buildSong({ originalKey: null, writtenCapoFret: 3 }));

  expect(await screen.findByRole('button', { name: 'Use Bb' })).toBeOnTheScreen();
});

test('Show and Next select the flagged tokens in turn', async () => {
  const { pressButton } = await renderEditor(buildSong({ body: 'G  Cx9\nD  Ax7' }));

  await pressButton('Show');
  await pressButton('Next');

  expect(screen.getByText('Line 2: “Ax7” is not a known chord (2/2)')).toBeOnTheScreen();
  expect(screen.getByLabelText(BODY_LABEL).props.selection).toMatchObject({ start: 10, end: 13 });
});

test('the fields make room for the body while a tall keyboard is open', async () => {
  setKeyboardHeight(Dimensions.get('window').height - 500);
  await renderEditor();

  await fireEvent(await screen.findByLabelText(BODY_LABEL), 'focus', { nativeEvent: {} });

  expect(screen.queryByLabelText('Title')).toBeNull();
  expect(screen.getByRole('button', { name: 'Hide keyboard' })).toBeOnTheScreen();
});

test('a paste past the limit is kept whole and is not saved', async () => {
  const { fillField, pressButton } = await renderEditor(buildSong());
  const body = 'Walking down\n'.repeat(5000).slice(0, LIMITS.songBodyLength + 7);

  await fillField(BODY_LABEL, body);
  await pressButton('Save');

  expect(await screen.findByRole('alert', { name: /remove 7 to save/ })).toBeOnTheScreen();
  expect(screen.getByLabelText(BODY_LABEL).props.value).toBe(body);
});

test('the body converts to inline chords', async () => {
  const { pressButton, user } = await renderEditor(buildSong({ body: 'G       D\nWalking down' }));
  await pressButton('Convert');

  await user.press(await screen.findByRole('button', { name: /Chords in brackets/ }));

  expect(await screen.findByDisplayValue('[G]Walking [D]down')).toBeOnTheScreen();
});

test('rewriting in another key changes the chords and the key', async () => {
  const song = buildSong({ body: '[G]Walking [D/F#]down', originalKey: 'G' });
  const { pressButton, user, expectSyncedSongs } = await renderEditor(song);
  await pressButton('Convert');
  await user.press(await screen.findByRole('button', { name: /Rewrite in another key/ }));

  await user.press(await screen.findByRole('radio', { name: 'Bb' }));
  await pressButton('Save');

  await expectSyncedSongs([{ body: '[Bb]Walking [F/A]down', originalKey: 'Bb' }]);
});

test('a tag that is too long stays in the field with its error', async () => {
  const { pressButton, fillField } = await renderEditor();
  await pressButton('Tags');

  await fillField('Tags', `Opener,${'a'.repeat(LIMITS.tagLength + 1)},`);

  expect(await screen.findByText(/^A tag can have up to/)).toBeOnTheScreen();
});

test('tap tempo fills in the BPM', async () => {
  const { pressButton } = await renderEditor();
  await pressButton('Tempo');
  const pad = await screen.findByRole('button', { name: /^Tap tempo/ });

  await fireEvent.press(pad);
  await act(() => jest.advanceTimersByTimeAsync(500));
  await fireEvent.press(pad);

  expect(screen.getByLabelText('BPM')).toHaveDisplayValue('120');
});

test('saving reopens the sheet of an invalid field', async () => {
  const { pressButton, fillField } = await renderEditor(buildSong());
  await pressButton('Duration');
  await fillField('Minutes', '400');
  await pressButton('Close');

  await pressButton('Save');

  expect(await screen.findByRole('alert', { name: /up to 360 minutes/ })).toBeOnTheScreen();
});

test('a duration is saved in seconds', async () => {
  const { pressButton, fillField, expectSyncedSongs } = await renderEditor(buildSong());
  await pressButton('Duration');
  await fillField('Minutes', '3');
  await fillField('Seconds', '5');
  await pressButton('Done');

  await pressButton('Save');

  await expectSyncedSongs([{ durationSeconds: 185 }]);
});

test('a save on a full disk is reported and can be repeated', async () => {
  const { fillField, pressButton, expectSyncedSongs, disk } = await renderEditor();
  await fillField('Title', 'Rain Road');
  disk.isFull = true;
  await pressButton('Save');
  expect(await screen.findByText(/this phone is out of space/)).toBeOnTheScreen();

  disk.isFull = false;
  await pressButton('Save');

  await expectSyncedSongs([{ title: 'Rain Road' }]);
});

test('a song that is deleted elsewhere can be saved as new', async () => {
  const song = buildSong();
  const { fillField, pressButton, expectSyncedSongs, server } = await renderEditor(song);
  await fillField(BODY_LABEL, 'Am F');
  await act(async () => server.putEditedSong({ ...song, deletedAt: Date.now() }));

  await pressButton('Save as new');

  await expectSyncedSongs([{ id: song.id }, { body: 'Am F', deletedAt: null }]);
});

test('a double tap on Save creates the song once', async () => {
  const { server, fillField, expectSyncedSongs } = await renderEditor();
  await fillField('Title', 'Rain Road');

  await doublePressButton('Save');

  await expectSyncedSongs([{ title: 'Rain Road' }]);
  expect(server.receivedMutations).toHaveLength(1);
});

test('editing a song again starts from the saved text', async () => {
  const { fillField, pressButton } = await renderEditor(buildSong());
  await pressButton('Cancel');
  await pressButton('Edit');
  await fillField('Chords and lyrics', 'Am F');
  await pressButton('Save');

  await pressButton('Edit');

  expect(await screen.findByLabelText('Chords and lyrics')).toHaveDisplayValue('Am F');
});
