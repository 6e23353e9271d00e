import { screen, waitFor, within } from '@testing-library/react-native';

import { buildBand, buildEntry, buildSetlist, buildSong, buildSongItem } from '../../../test/builders.ts';
import { failDatabaseStatements } from '../../../test/database-fault.ts';
import { cafe, expectTitles, rainRoad, renderLibrary } from '../../../test/render-library.ts';
import type { DocumentsByKind } from '../../../test/synced-device.ts';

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
