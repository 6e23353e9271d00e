import { LIMITS } from '@setlist/protocol';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';

import { buildBand, buildHeadingItem, buildSong, buildSongItem } from '../../../../test/builders.ts';
import { failDatabaseStatements } from '../../../../test/database-fault.ts';
import { renderSetlist } from '../../../../test/render-setlist.ts';
import { doublePressButton } from '../../../../test/user-actions.ts';

const rainRoad = buildSong({ title: 'Rain Road', durationSeconds: 245 });
const slowRiver = buildSong({ title: 'Slow River', durationSeconds: 300 });
const untimedSong = buildSong({ title: 'Compass Rose' });
const documents = { song: [rainRoad, slowRiver, untimedSong] };
const firstItem = buildSongItem(rainRoad);
const secondItem = buildSongItem(slowRiver, { keyOverride: 2, note: 'Sam sings' });
const thirdItem = buildSongItem(untimedSong);
const items = [firstItem, secondItem, thirdItem];

afterEach(() => jest.restoreAllMocks());

test('a setlist with no song cannot start a session', async () => {
  await renderSetlist({ items: [buildHeadingItem()] });

  expect(screen.getByRole('button', { name: 'Start session' })).toBeDisabled();
});

test('a double tap on Start session opens one session', async () => {
  const { setlist, getPathname } = await renderSetlist({ items }, documents);
  await doublePressButton('Start session');
  await screen.findByText('1/3');

  await act(async () => router.back());

  expect(getPathname()).toBe(`/setlists/${setlist.id}`);
});

test('appends several songs in the order that they were picked', async () => {
  const { addSongs, expectItems } = await renderSetlist({ items: [thirdItem] }, documents);

  await addSongs('Slow River', 'Rain Road');

  await expectItems([thirdItem, { songId: slowRiver.id }, { songId: rainRoad.id }]);
});

test('refuses songs past the item limit', async () => {
  const headings = Array.from({ length: LIMITS.itemsPerSetlist - 1 }, () => buildHeadingItem());
  const { addSongs, expectItems } = await renderSetlist({ items: headings }, documents);

  await addSongs('Slow River', 'Rain Road');

  expect(
    await screen.findByText(/up to 500 songs and headings, and this one has room for 1 more/),
  ).toBeOnTheScreen();
  await expectItems(headings);
});

test('Move down in the menu swaps a song with the next one', async () => {
  const { pressButton, expectItems } = await renderSetlist({ items }, documents);

  await pressButton('More options for Rain Road');
  await pressButton('Move down');

  await expectItems([secondItem, firstItem, thirdItem]);
});

test('a screen reader action moves a song up', async () => {
  const { expectItems } = await renderSetlist({ items }, documents);

  await fireEvent(screen.getByRole('button', { name: /^\d Compass Rose/ }), 'accessibilityAction', {
    nativeEvent: { actionName: 'moveUp' },
  });

  await expectItems([firstItem, thirdItem, secondItem]);
});

test('Undo restores a removed song with its position, key and note', async () => {
  const { pressButton, expectItems } = await renderSetlist({ items }, documents);
  await pressButton('More options for Slow River');
  await pressButton('Remove from setlist');
  await expectItems([firstItem, thirdItem]);

  await pressButton('Undo');

  await expectItems(items);
});

test("picking a key stores the item's override", async () => {
  const { user, pressButton, expectItems } = await renderSetlist({ items: [firstItem] }, documents);

  await pressButton('Key of Rain Road: G');
  await user.press(await screen.findByRole('radio', { name: 'Bb' }));

  expect(await screen.findByRole('button', { name: 'Key of Rain Road: Bb' })).toBeVisible();
  await expectItems([{ keyOverride: 3 }]);
});

test('a key that could not be stored is not shown', async () => {
  const { user, pressButton } = await renderSetlist({ items: [firstItem] }, documents);
  await pressButton('Key of Rain Road: G');
  failDatabaseStatements();

  await user.press(await screen.findByRole('radio', { name: 'Bb' }));
  await screen.findByText('Could not save. Try again.');

  expect(await screen.findByRole('button', { name: 'Key of Rain Road: G' })).toBeVisible();
});

test("saves an item's note", async () => {
  const { pressButton, expectItems } = await renderSetlist({ items: [firstItem] }, documents);
  await pressButton('More options for Rain Road');
  await pressButton('Add note');

  await fireEvent.changeText(await screen.findByLabelText('Note'), 'Guitar alone');
  await pressButton('Save');

  await expectItems([{ note: 'Guitar alone' }]);
});

test('each set shows its own total, marked when a duration is unknown', async () => {
  const sets = [
    buildHeadingItem(),
    firstItem,
    secondItem,
    buildHeadingItem({ title: 'Set 2' }),
    buildSongItem(rainRoad),
    thirdItem,
  ];
  await renderSetlist({ items: sets }, documents);

  expect(screen.getByRole('button', { name: /Set 1/ })).toHaveTextContent(/9 min$/);
  expect(screen.getByRole('button', { name: /Set 2/ })).toHaveTextContent(/4 min\+$/);
});

test('a new break counts in the total time', async () => {
  const { pressButton } = await renderSetlist({ items: [secondItem] }, documents);
  await pressButton('Add');
  await pressButton(/Add break/);

  await fireEvent.changeText(await screen.findByLabelText('Minutes'), '20');
  await pressButton('Save');

  expect(await screen.findByText('Personal · 1 song · 25 min')).toBeVisible();
});

test('inserts a heading above a song', async () => {
  const { pressButton, expectItems } = await renderSetlist({ items }, documents);
  await pressButton('More options for Slow River');

  await pressButton('Add heading above');
  await pressButton('Save');

  await expectItems([firstItem, { title: 'Set 2', durationSeconds: null }, secondItem, thirdItem]);
});

test('deletes the setlist after a confirmation', async () => {
  const { server, pressButton, getPathname } = await renderSetlist({ items }, documents);
  await pressButton('More options');
  await pressButton('Delete setlist');

  await pressButton('Delete');

  await waitFor(() =>
    expect(server.listContents('setlist')).toMatchObject([{ deletedAt: expect.any(Number) }]),
  );
  expect(getPathname()).toBe('/setlists');
});

test('long notes are shown whole after Show more', async () => {
  const { pressButton } = await renderSetlist({ notes: 'Amp\nCapo\nCables\nStand\nTuner' });
  expect(screen.queryByText(/Tuner/)).not.toBeOnTheScreen();

  await pressButton('Show more');

  expect(screen.getByText(/Tuner/)).toBeOnTheScreen();
});

describe('a failed read', () => {
  test.each([
    { action: 'adding', setupButtons: ['Add', /Add break/], button: 'Save' },
    { action: 'removing', setupButtons: ['More options for Rain Road'], button: 'Remove from setlist' },
    {
      action: 'undoing',
      setupButtons: ['More options for Rain Road', 'Remove from setlist'],
      button: 'Undo',
    },
    { action: 'duplicating', setupButtons: ['More options', 'Duplicate'], button: 'Create' },
  ])('shows an error when $action', async ({ setupButtons, button }) => {
    const band = buildBand();
    const { pressButton } = await renderSetlist({ items, bandId: band.id }, { ...documents, band: [band] });
    for (const name of setupButtons) await pressButton(name);
    await screen.findByRole('button', { name: button });
    failDatabaseStatements();

    await pressButton(button);

    expect(await screen.findByText('Could not save. Try again.')).toBeOnTheScreen();
  });
});
