import { act, screen, waitFor } from '@testing-library/react-native';

import { buildBand, buildEntry, buildSetlist, buildSong, OTHER_USER_ID } from '../../../test/builders.ts';
import { createFakeServices } from '../../../test/fake-services.ts';
import { renderApp } from '../../../test/render-app.tsx';
import { cafe, expectTitles, listTitles, renderLibrary } from '../../../test/render-library.ts';
import { renderSignedInApp } from '../../../test/render-signed-in-app.ts';
import { saveCredential } from '../../data/account/credential-store.ts';
import { addDays, getCalendarDate } from '../../i18n/calendar-date.ts';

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

describe('Recent', () => {
  async function renderAfterOpeningSong(songCount: number) {
    const otherSongs = Array.from({ length: songCount - 1 }, () => buildSong({ title: 'Slow River' }));
    const app = await renderLibrary({ song: [buildSong(), ...otherSongs] });
    await app.pressButton(/^G\s*Rain Road/);
    await screen.findByRole('button', { name: 'Transpose up' });
    await app.pressButton('Back');
    return app;
  }

  test('lists the songs that were opened', async () => {
    const { pressButton } = await renderAfterOpeningSong(15);

    await pressButton('Recent');

    await expectTitles(['Rain Road']);
  });

  test('is not offered under 15 songs', async () => {
    await renderAfterOpeningSong(14);

    expect(await screen.findByRole('button', { name: 'All 14' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Recent' })).not.toBeOnTheScreen();
  });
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
