import { act, screen, waitFor, within } from '@testing-library/react-native';

import {
  buildArtist,
  buildBand,
  buildEntry,
  buildSetlist,
  buildSong,
  buildSongItem,
  OTHER_USER_ID,
} from '../../../test/builders.ts';
import { failDatabaseStatements } from '../../../test/database-fault.ts';
import { createFakeServices } from '../../../test/fake-services.ts';
import { renderApp } from '../../../test/render-app.tsx';
import { renderSignedInApp } from '../../../test/render-signed-in-app.ts';
import type { DocumentsByKind } from '../../../test/synced-device.ts';
import { saveCredential } from '../../data/account/credential-store.ts';
import { addDays, getCalendarDate } from '../../i18n/calendar-date.ts';

const artist = buildArtist();
const rainRoad = buildSong({ artistId: artist.id, tags: ['Rock'], body: 'Walking down the [G]quiet road' });
const cafe = buildSong({ title: 'Café e Saudade', originalKey: 'Bb' });

async function renderLibrary(documents: DocumentsByKind = {}) {
  const app = await renderSignedInApp({
    documents: { artist: [artist], song: [rainRoad, cafe], ...documents },
  });
  await screen.findAllByRole('button', { name: /^More options for/ });
  const pressButton = async (name: string | RegExp) =>
    app.user.press(await screen.findByRole('button', { name }));
  return { ...app, pressButton };
}

function listTitles() {
  return screen
    .queryAllByRole('button', { name: /^More options for/ })
    .map((button) => button.props.accessibilityLabel.replace('More options for ', ''));
}

/** Ignores the order: FlashList recycles rows, so the element order is the visual one only after mounting. */
async function expectTitles(expectedTitles: string[]) {
  await waitFor(() => expect(listTitles().sort()).toEqual([...expectedTitles].sort()));
}

describe('without songs', () => {
  async function renderBeforeFirstSync(initialUrl = '/') {
    const services = createFakeServices();
    const server = services.backend.createAccount('ana@example.com');
    server.putDocument('song', cafe);
    await saveCredential(services, services.backend.createCredential(server));
    services.backend.setFailure('offline');
    return renderApp({ initialUrl, services });
  }

  test('an empty library offers Import and New song', async () => {
    await renderSignedInApp();

    expect(await screen.findByText('Add your first song')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Import' })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'New song' })).toBeOnTheScreen();
  });

  test('a library that has never synced is not called empty', async () => {
    await renderBeforeFirstSync();

    expect(await screen.findByText(/Connect to the internet once/)).toBeOnTheScreen();
    expect(screen.queryByText('Add your first song')).not.toBeOnTheScreen();
  });

  test.each([
    { screenName: 'a song sheet', initialUrl: `/songs/${cafe.id}` },
    { screenName: 'the Setlists tab', initialUrl: '/setlists' },
    { screenName: 'a setlist', initialUrl: `/setlists/${buildSetlist().id}` },
    { screenName: 'a session', initialUrl: `/session?songId=${cafe.id}` },
  ])('$screenName says that the first sync failed', async ({ initialUrl }) => {
    await renderBeforeFirstSync(initialUrl);

    expect(await screen.findByText(/Connect to the internet once/)).toBeOnTheScreen();
  });

  test('retrying a failed first sync downloads the songs', async () => {
    const { user, services } = await renderBeforeFirstSync();
    const retryButton = await screen.findByRole('button', { name: 'Try again' });

    services.backend.setFailure(null);
    await user.press(retryButton);

    await expectTitles(['Café e Saudade']);
  });
});

describe('finding a song', () => {
  test('a row shows the key, title and artist', async () => {
    await renderLibrary();

    expect(screen.getByRole('button', { name: /^G\s*Rain Road\s*The Lanterns$/ })).toBeOnTheScreen();
  });

  test('a song from another device appears in the list', async () => {
    const { server } = await renderLibrary();

    await act(async () => server.putDocument('song', buildSong({ title: 'Maré Cheia' })));

    await expectTitles(['Café e Saudade', 'Maré Cheia', 'Rain Road']);
  });

  test('a lyric search shows the matching line', async () => {
    const { user } = await renderLibrary();

    await user.type(screen.getByRole('searchbox'), 'the qui');

    await expectTitles(['Rain Road']);
    expect(screen.getByText('Walking down the quiet road')).toBeOnTheScreen();
  });

  test('a search without results quotes the text', async () => {
    const { user } = await renderLibrary();

    await user.paste(screen.getByRole('searchbox'), '"zebra" OR *');

    expect(await screen.findByText('No title, artist or lyrics match “"zebra" OR *”.')).toBeOnTheScreen();
  });

  test('the key filter lists only songs in that key', async () => {
    const { user, pressButton } = await renderLibrary();

    await pressButton('Filters');
    await user.press(await screen.findByRole('radio', { name: 'Bb, 1 song' }));

    await expectTitles(['Café e Saudade']);
  });

  test('the chip of a tag filter removes it', async () => {
    const { pressButton } = await renderLibrary();
    await pressButton('Filters');
    await pressButton('Rock, 1 song');
    await expectTitles(['Rain Road']);

    await pressButton('Remove filter Rock');

    await expectTitles(['Café e Saudade', 'Rain Road']);
  });

  test('the sort order survives a restart', async () => {
    const { user, pressButton, services, unmount } = await renderLibrary();
    await pressButton('Filters');
    await user.press(await screen.findByRole('radio', { name: /Artist/ }));

    await unmount();
    await renderApp({ services });

    await waitFor(() => expect(listTitles()).toEqual(['Rain Road', 'Café e Saudade']));
  });
});

test('the next event shows only within a week of its date', async () => {
  const setlist = buildSetlist({ date: addDays(getCalendarDate(new Date()), 3) });
  const { server } = await renderLibrary({ setlist: [setlist] });
  await screen.findByRole('button', { name: /Harbor Festival/ });

  await act(async () => server.putDocument('setlist', { ...setlist, date: addDays(setlist.date, 30) }));

  await waitFor(() => expect(screen.queryByText('Harbor Festival')).not.toBeOnTheScreen());
});

test('Recent lists the songs that were opened', async () => {
  const { pressButton } = await renderLibrary();
  await pressButton(/^G\s*Rain Road/);
  await screen.findByRole('button', { name: 'Transpose up' });
  await pressButton('Back');

  await pressButton('Recent');

  await expectTitles(['Rain Road']);
});

describe("a bandmate's song", () => {
  const band = buildBand();
  const slowRiver = buildSong({ title: 'Slow River', ownerId: OTHER_USER_ID });
  const documents = { song: [cafe, slowRiver], band: [band], repertoireEntry: [buildEntry(band, slowRiver)] };

  test('is listed with its owner for a member who has no song', async () => {
    await renderLibrary({ ...documents, song: [slowRiver] });

    expect(await screen.findByLabelText('Bruno’s song')).toBeOnTheScreen();
  });

  test.each([
    { chip: 'Mine', expectedTitle: 'Café e Saudade' },
    { chip: 'North', expectedTitle: 'Slow River' },
  ])('the $chip chip lists only $expectedTitle', async ({ chip, expectedTitle }) => {
    const { pressButton } = await renderLibrary(documents);

    await pressButton(chip);

    await expectTitles([expectedTitle]);
  });

  test('is left out of a deletion', async () => {
    const { pressButton } = await renderLibrary(documents);
    await pressButton('Select');
    await pressButton('Select all');
    await screen.findByText('2 selected');

    await pressButton('Delete');

    expect(await screen.findByText('Delete “Café e Saudade”?')).toBeOnTheScreen();
  });

  test('is copied a second time only after a notice', async () => {
    const { pressButton } = await renderLibrary({
      ...documents,
      song: [slowRiver, buildSong({ title: 'Slow River' })],
    });
    await pressButton('North');
    await expectTitles(['Slow River']);
    await pressButton('More options for Slow River');

    await pressButton('Copy to my library');

    expect(await screen.findByText('Already in your library')).toBeOnTheScreen();
  });
});

describe('deleting a song', () => {
  async function openConfirmation(documents?: DocumentsByKind) {
    const app = await renderLibrary(documents);
    await app.user.longPress(screen.getByText('Rain Road'));
    await app.pressButton('Delete');
    return { ...app, dialog: within(await screen.findByLabelText('Delete “Rain Road”?')) };
  }

  test('a failed read is reported', async () => {
    const { user, pressButton } = await renderLibrary();
    await user.longPress(screen.getByText('Rain Road'));
    const databaseFault = failDatabaseStatements();

    await pressButton('Delete');

    expect(await screen.findByText('Could not save. Try again.')).toBeOnTheScreen();
    databaseFault.mockRestore();
  });

  test('cancelling keeps the song', async () => {
    const { pressButton } = await openConfirmation();

    await pressButton('Cancel');

    await expectTitles(['Café e Saudade', 'Rain Road']);
  });

  test('Undo restores a deleted song', async () => {
    const { pressButton } = await openConfirmation();
    await pressButton('Delete');
    await expectTitles(['Café e Saudade']);

    await pressButton('Undo');

    await expectTitles(['Café e Saudade', 'Rain Road']);
  });

  test('the confirmation counts the band uses', async () => {
    const band = buildBand();
    const buildBandSetlist = () => buildSetlist({ bandId: band.id, items: [buildSongItem(rainRoad)] });

    const { dialog } = await openConfirmation({
      band: [band],
      repertoireEntry: [buildEntry(band, rainRoad)],
      setlist: [buildBandSetlist(), buildBandSetlist()],
    });

    expect(dialog.getByText(/It is used in 1 band repertoire and 2 band setlists\./)).toBeOnTheScreen();
  });
});

describe('Select mode', () => {
  async function selectAllSongs(documents?: DocumentsByKind) {
    const app = await renderLibrary(documents);
    await app.pressButton('Select');
    await app.pressButton('Select all');
    await screen.findByRole('button', { name: 'Clear selection' });
    return app;
  }

  test('Select all includes songs beyond the first page', async () => {
    await selectAllSongs({ song: Array.from({ length: 100 }, () => buildSong()) });

    expect(screen.getByText('100 selected')).toBeOnTheScreen();
  });

  test('a search clears the selection', async () => {
    const { user, pressButton } = await renderLibrary();
    await pressButton('Select');
    await user.press(screen.getByRole('checkbox', { name: /Rain Road/ }));

    await user.paste(screen.getByRole('searchbox'), 'cafe');
    await user.press(screen.getByRole('checkbox', { name: /Café/ }));

    expect(screen.getByText('1 selected')).toBeOnTheScreen();
  });

  test('saving adds typed tags to every song, the unfinished one included', async () => {
    const { user, server, pressButton } = await selectAllSongs();

    await pressButton('Edit tags');
    await user.type(await screen.findByLabelText('Tags'), 'Slow, Wedding');
    await pressButton('Save');

    await waitFor(() =>
      expect(server.listContents('song').map((song) => song.tags)).toEqual([
        ['Rock', 'Slow', 'Wedding'],
        ['Slow', 'Wedding'],
      ]),
    );
  });

  test('the selected songs can be added to a setlist', async () => {
    const { server, pressButton } = await selectAllSongs({ setlist: [buildSetlist()] });

    await pressButton('Add to setlist');
    await pressButton(/Harbor Festival/);

    const expectedItems = [{ songId: cafe.id }, { songId: rainRoad.id }];
    await waitFor(() => expect(server.listContents('setlist')[0].items).toMatchObject(expectedItems));
  });

  test('the selected songs can be added to a band', async () => {
    const { server, pressButton } = await selectAllSongs({ band: [buildBand()] });

    await pressButton('Add to band repertoire');
    await pressButton(/North/);

    await waitFor(() => expect(server.listContents('repertoireEntry')).toHaveLength(2));
  });

  test('the selected songs can be added to several bands at once', async () => {
    const { server, pressButton } = await selectAllSongs({
      band: [buildBand(), buildBand({ name: 'South' })],
    });
    await pressButton('Add to band repertoire');
    await screen.findByRole('checkbox', { name: /South/ });

    await pressButton('Select all');
    await pressButton('Add to 2 bands');

    await waitFor(() => expect(server.listContents('repertoireEntry')).toHaveLength(4));
  });

  test('deleting every song shows the empty state', async () => {
    const { pressButton } = await selectAllSongs();

    await pressButton('Delete');
    await screen.findByText('Delete 2 songs?');
    await pressButton('Delete');

    expect(await screen.findByText('Add your first song')).toBeOnTheScreen();
  });
});
