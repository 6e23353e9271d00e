import { screen, waitFor } from '@testing-library/react-native';

import { failDatabaseStatements } from '../../../test/database-fault.ts';
import { advanceTime, buildShow, renderSession } from '../../../test/render-session.ts';
import { getShownChords } from '../../../test/sheet-queries.ts';
import * as layoutModule from '../../components/chord-sheet/layout/lay-out-sheet.ts';

afterEach(() => jest.restoreAllMocks());

describe('the song on screen', () => {
  const ORIGINAL_CHORDS = ['G', 'D/F#', 'Em7', 'C(add9)'];

  test('shows an edit only after the player has left it', async () => {
    const { server, songs, pressButton } = await renderSession();

    server.putDocument('song', { ...songs[0], body: 'G C' });
    server.putDocument('song', { ...songs[1], title: 'Fast River' });
    await screen.findByLabelText('Next: Fast River · C');
    expect(getShownChords()).toEqual(ORIGINAL_CHORDS);
    await pressButton('Next song');
    await pressButton('Previous song');

    expect(getShownChords()).toEqual(['G', 'C']);
  });

  test('outlasts lost access to the band', async () => {
    const { server, songs, setlist, band } = await renderSession();

    server.removeDocument(`band:${band.id}`);
    server.removeDocument(`setlist:${setlist.id}`);
    for (const { id } of songs) server.removeDocument(`song:${id}`);
    await screen.findByText('Not on this phone', { includeHiddenElements: true });

    expect(getShownChords()).toEqual(ORIGINAL_CHORDS);
  });

  test('outlasts an expired token', async () => {
    const { services, setOffline } = await renderSession();

    services.backend.accountsByToken.clear();
    await setOffline(true);
    await setOffline(false);
    await advanceTime(5000);

    expect(getShownChords()).toEqual(ORIGINAL_CHORDS);
  });

  test('falls back to plain text after a render error, and the session continues', async () => {
    const { pressButton, pressOption } = await renderSession();
    await screen.findByText('F', { includeHiddenElements: true });
    jest.spyOn(console, 'error').mockImplementation();
    jest.spyOn(layoutModule, 'layOutSheet').mockImplementation(() => {
      throw new Error('layout failed');
    });

    await pressOption('button', 'Larger text');
    expect(screen.getByText('G D/F# Em7 C(add9)')).toBeOnTheScreen();
    await pressButton('Next song');

    await waitFor(() => expect(getShownChords()).toEqual(['C', 'F']));
  });
});

describe('a database failure', () => {
  test('in the clean-up of a removed song is shown on its page', async () => {
    const show = buildShow();
    show.songs[1].deletedAt = 1;
    const { pressButton } = await renderSession(show);
    await pressButton('Next song');
    await screen.findByText('A', { includeHiddenElements: true });
    failDatabaseStatements();

    await pressButton('Remove from setlist');

    expect(await screen.findByRole('alert')).toHaveTextContent('Could not save. Try again.');
  });

  test('in the read of the next song leaves the current song on screen', async () => {
    jest.spyOn(console, 'error').mockImplementation();
    const { pressButton } = await renderSession();
    await screen.findByText('F', { includeHiddenElements: true });
    failDatabaseStatements();

    await pressButton('Next song');
    await screen.findByText('Something went wrong', { includeHiddenElements: true });

    expect(getShownChords()).toEqual(['C', 'F']);
  });

  test('in the read of the next song is retried when the song appears', async () => {
    jest.spyOn(console, 'error').mockImplementation();
    const { pressButton } = await renderSession();
    await screen.findByText('F', { includeHiddenElements: true });
    const failure = failDatabaseStatements();
    await pressButton('Next song');
    await screen.findByText('Something went wrong', { includeHiddenElements: true });
    failure.mockRestore();

    await pressButton('Next song');

    await waitFor(() => expect(getShownChords()).toEqual(['D', 'A']));
  });

  test('in the read of a song can be retried on its page', async () => {
    jest.spyOn(console, 'error').mockImplementation();
    const { pressButton } = await renderSession();
    const failure = failDatabaseStatements();
    await pressButton(/jump to a song/);
    await pressButton(/Winter Radio/);
    await screen.findByText('Could not open this. Try again.');
    failure.mockRestore();

    await pressButton('Try again');

    await waitFor(() => expect(getShownChords()).toEqual(['D', 'A']));
  });
});
