import type { Setlist } from '@setlist/protocol';
import { screen, waitFor } from '@testing-library/react-native';

import {
  buildArtist,
  buildBand,
  buildEntry,
  buildSetlist,
  buildSong,
  OTHER_USER_ID,
} from '../../../test/builders.ts';
import { renderSignedInApp } from '../../../test/render-signed-in-app.ts';
import { doublePressButton, pressButton } from '../../../test/user-actions.ts';

describe('SongPickerBottomSheet', () => {
  const band = buildBand();
  const rainRoad = buildSong();
  const cafe = buildSong({ title: 'Café e Saudade', originalKey: 'Bb' });
  const sharedSong = buildSong({ title: 'Slow River', ownerId: OTHER_USER_ID });

  async function openSongPicker(overrides: Partial<Setlist> = {}) {
    const setlist = buildSetlist(overrides);
    const { user, server } = await renderSignedInApp({
      initialUrl: `/setlists/${setlist.id}`,
      documents: {
        song: [rainRoad, cafe, sharedSong],
        band: [band],
        repertoireEntry: [buildEntry(band, sharedSong)],
        setlist: [setlist],
      },
    });
    await user.press(await screen.findByRole('button', { name: 'Add songs' }));
    return { user, listItems: () => server.listContents('setlist')[0].items };
  }

  test('adds songs in the order that they were tapped', async () => {
    const { user, listItems } = await openSongPicker();

    await user.press(await screen.findByRole('checkbox', { name: /Rain Road/ }));
    await user.press(screen.getByRole('checkbox', { name: /Café/ }));
    await user.press(screen.getByRole('button', { name: 'Add 2 songs' }));

    await waitFor(() => expect(listItems()).toMatchObject([{ songId: rainRoad.id }, { songId: cafe.id }]));
  });

  test('Select all picks every song that matches the filter', async () => {
    const { user, listItems } = await openSongPicker();
    await pressButton('Filters');
    await user.press(await screen.findByRole('radio', { name: 'Bb, 1 song' }));

    await pressButton('Select all');
    await pressButton('Add 1 song');

    await waitFor(() => expect(listItems()).toMatchObject([{ songId: cafe.id }]));
  });

  test('asks before discarding a selection', async () => {
    const { user } = await openSongPicker();
    await user.press(await screen.findByRole('checkbox', { name: /Rain Road/ }));

    await pressButton('Close');
    await pressButton('Keep editing');

    expect(screen.getByRole('button', { name: 'Add 1 song' })).toBeOnTheScreen();
  });

  test('adds a song once for a double tap', async () => {
    const { user, listItems } = await openSongPicker();
    await user.press(await screen.findByRole('checkbox', { name: /Rain Road/ }));

    await doublePressButton('Add 1 song');

    await waitFor(() => expect(listItems()).not.toHaveLength(0));
    expect(listItems()).toHaveLength(1);
  });

  test('keeps the selection when switching from the repertoire to the library', async () => {
    const { user, listItems } = await openSongPicker({ bandId: band.id });

    await user.press(await screen.findByRole('checkbox', { name: /Slow River/ }));
    await user.press(screen.getByRole('radio', { name: 'My library' }));
    await user.press(await screen.findByRole('checkbox', { name: /Café/ }));
    await user.press(screen.getByRole('button', { name: 'Add 2 songs' }));

    await waitFor(() => expect(listItems()).toMatchObject([{ songId: sharedSong.id }, { songId: cafe.id }]));
  });
});

describe('ArtistPickerBottomSheet', () => {
  async function searchArtists(searchText: string) {
    const { user } = await renderSignedInApp({
      initialUrl: '/songs/new',
      documents: { artist: [buildArtist({ name: 'Trio Maré' })] },
    });
    await user.press(await screen.findByRole('button', { name: 'Artist' }));
    await user.paste(await screen.findByRole('searchbox', { name: 'Artist name' }), searchText);
    return user;
  }

  test('offers an existing artist instead of a new spelling of its name', async () => {
    await searchArtists('trio mare');

    expect(await screen.findByRole('radio', { name: /Trio Maré/ })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Add “trio mare”' })).not.toBeOnTheScreen();
  });

  test('returns a new name to the form', async () => {
    const user = await searchArtists('North ');

    await user.press(screen.getByRole('button', { name: 'Add “North”' }));

    expect(await screen.findByText('North')).toBeOnTheScreen();
  });
});
