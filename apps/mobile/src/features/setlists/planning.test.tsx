import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';

import {
  buildBand,
  buildHeadingItem,
  buildSetlist,
  buildSong,
  buildSongItem,
  OTHER_USER_ID,
  USER_ID,
} from '../../../test/builders.ts';
import { renderSetlist } from '../../../test/render-setlist.ts';

const band = buildBand();
const rainRoad = buildSong({ title: 'Rain Road' });
const slowRiver = buildSong({ title: 'Slow River' });
const lastShow = buildSetlist({
  name: 'Garden wedding',
  bandId: band.id,
  date: '2020-03-07',
  items: [buildSongItem(rainRoad, { keyOverride: 2, singerId: OTHER_USER_ID })],
});
const documents = { band: [band], song: [rainRoad, slowRiver], setlist: [lastShow] };
const ownPerformer = { id: USER_ID, guestName: null, part: 'Guitar', attendance: 'pending' } as const;

async function renderBandSetlist(overrides) {
  const app = await renderSetlist({ bandId: band.id, ...overrides }, documents);
  const findSetlist = () => app.server.listContents('setlist').find(({ id }) => id === app.setlist.id);
  return {
    ...app,
    expectSetlist: (expected) => waitFor(() => expect(findSetlist()).toMatchObject(expected)),
  };
}

test('one tap answers for the user', async () => {
  const { pressButton, expectSetlist } = await renderBandSetlist({ lineup: [ownPerformer] });

  await pressButton('I’m in');

  await expectSetlist({ lineup: [{ attendance: 'accepted' }] });
});

test('adds a guest with a part', async () => {
  const { pressButton, expectSetlist } = await renderBandSetlist({});
  await pressButton('Add');
  await pressButton(/Who plays/);
  await pressButton('Add a guest');

  await fireEvent.changeText(await screen.findByLabelText('Name'), 'Davi');
  await pressButton('Drums');
  await pressButton('Save');

  await expectSetlist({ lineup: [{ guestName: 'Davi', part: 'Drums' }] });
});

test('a member who has left stays in the lineup without a name or an answer', async () => {
  const formerMember = { ...ownPerformer, id: rainRoad.id, part: 'Bass', attendance: 'accepted' };

  await renderBandSetlist({ lineup: [formerMember] });

  expect(screen.getByRole('button', { name: /^Former member\s*Bass$/ })).toBeOnTheScreen();
});

test("naming a singer takes that singer's last key", async () => {
  const { pressButton, expectSetlist } = await renderBandSetlist({ items: [buildSongItem(rainRoad)] });
  await pressButton('Key of Rain Road: G');

  await pressButton('Bruno');

  await expectSetlist({ items: [{ singerId: OTHER_USER_ID, keyOverride: 2 }] });
});

test("an added song offers the band's last key", async () => {
  const { user, pressButton, expectSetlist } = await renderBandSetlist({});
  await pressButton('Add songs');
  await user.press(await screen.findByRole('radio', { name: 'My library' }));
  await user.press(await screen.findByRole('checkbox', { name: /Rain Road/ }));
  await pressButton('Add 1 song');

  await pressButton('Use A');

  await expectSetlist({ items: [{ keyOverride: 2 }] });
});

test('asks before adding a song that the setlist has', async () => {
  const { addSongs } = await renderSetlist({ items: [buildSongItem(rainRoad)] }, { song: [rainRoad] });

  await addSongs('Rain Road');

  expect(await screen.findByText('Add “Rain Road” again?')).toBeOnTheScreen();
});

test("a heading's menu adds songs at the end of its set", async () => {
  const items = [buildHeadingItem(), buildSongItem(rainRoad), buildHeadingItem({ title: 'Set 2' })];
  const { user, pressButton, expectItems } = await renderSetlist({ items }, { song: [rainRoad, slowRiver] });
  await pressButton(/Set 1/);
  await pressButton('Add songs here');

  await user.press(await screen.findByRole('checkbox', { name: /Slow River/ }));
  await pressButton('Add 1 song');

  await expectItems([items[0], items[1], { songId: slowRiver.id }, items[2]]);
});

test('the shared text names the singers and everyone who has not declined', async () => {
  const { pressButton, services } = await renderBandSetlist({
    venue: 'Chapel',
    lineup: [ownPerformer, { ...ownPerformer, id: OTHER_USER_ID, attendance: 'declined' }],
    items: [buildSongItem(rainRoad, { singerId: USER_ID })],
  });
  const shareText = jest.spyOn(services.shareSheet, 'shareText');
  await pressButton('Share');

  await pressButton(/^Send as text/);

  await waitFor(() =>
    expect(shareText).toHaveBeenCalledWith(
      '*Harbor Festival*\nNorth · Chapel\n\n*Lineup*\nAna (Guitar)\n\n1. Rain Road — *G*\n    _Ana sings_',
    ),
  );
});

describe('a song that is opened from its row', () => {
  const items = [buildSongItem(rainRoad, { keyOverride: 3 })];

  test("is in the setlist's key", async () => {
    const { pressButton } = await renderBandSetlist({ items });

    await pressButton(/^1 Rain Road/);

    expect(await screen.findByRole('button', { name: /Bb, \+3/ })).toBeOnTheScreen();
  });

  test("does not keep a transposition as the player's own", async () => {
    const { pressButton } = await renderBandSetlist({ items });
    await pressButton(/^1 Rain Road/);
    await pressButton(/^Transpose up/);
    await screen.findByRole('button', { name: /B, \+4/ });

    await act(async () => router.push(`/songs/${rainRoad.id}`));

    expect(await screen.findByRole('button', { name: /^Key\W+G$/ })).toBeOnTheScreen();
  });
});

test('Repeat next week keeps the headings and an unanswered lineup, and no song', async () => {
  const details = { kind: 'service', startTime: '09:30', venue: 'Chapel' } as const;
  const { pressButton, server } = await renderBandSetlist({
    ...details,
    date: '2999-01-06',
    lineup: [{ ...ownPerformer, attendance: 'accepted' }],
    items: [buildHeadingItem(), buildSongItem(rainRoad)],
  });
  await pressButton('More options');

  await pressButton(/Repeat next week/);

  await waitFor(() =>
    expect(server.listContents('setlist').find(({ date }) => date === '2999-01-13')).toMatchObject({
      ...details,
      bandId: band.id,
      lineup: [ownPerformer],
      items: [{ kind: 'heading' }],
    }),
  );
});

test('deleting a past show says that its history goes too', async () => {
  const { pressButton } = await renderBandSetlist({ date: '2020-03-14', items: [buildSongItem(rainRoad)] });
  await pressButton('More options');

  await pressButton('Delete setlist');

  expect(await screen.findByText(/erased from the songs’ history/)).toBeOnTheScreen();
});

test('a new setlist starts with the last band and type', async () => {
  await renderBandSetlist({ kind: 'service', createdAt: lastShow.createdAt + 1 });

  await act(async () => router.push('/setlists/new'));

  expect(await screen.findByRole('button', { name: 'Band: North' })).toBeOnTheScreen();
  expect(screen.getByRole('radio', { name: 'Service' })).toBeChecked();
});
