import { buildSongChanges } from '@setlist/protocol';
import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';

import { buildSong, buildSongConflict } from '../../../test/builders.ts';
import { renderSignedInApp } from '../../../test/render-signed-in-app.ts';
import { getShownChords } from '../../../test/sheet-queries.ts';
import { doublePressButton, fillField, pressButton } from '../../../test/user-actions.ts';
import * as textField from '../../ui/forms/TextField.tsx';
import * as emptyLibrary from '../library/EmptyLibrary.tsx';

const song = buildSong({ body: '[G]Walking down\n[D]the quiet road' });

describe('a conflict', () => {
  const conflict = buildSongConflict(song, { body: '[G]Walking down\n[Bm]the quiet road' });

  async function renderComparison(initialUrl = '/') {
    const app = await renderSignedInApp({
      initialUrl,
      documents: { song: [song], songConflict: [conflict] },
    });
    await pressButton('Compare');
    await screen.findByText(/1 difference is marked/);
    return app;
  }

  test('marks only the lines that differ', async () => {
    await renderComparison();

    expect(getShownChords(within(screen.getByTestId('difference-current')))).toEqual(['D']);
    expect(getShownChords(within(screen.getByTestId('difference-other')))).toEqual(['Bm']);
  });

  test('keeping the other version returns to the sheet, which shows it', async () => {
    await renderComparison(`/songs/${song.id}`);

    await pressButton('Keep other');

    await waitFor(() => expect(getShownChords()).toEqual(['G', 'Bm']));
  });

  test('Undo after keeping the other version brings back the current one', async () => {
    await renderComparison(`/songs/${song.id}`);
    await pressButton('Keep other');

    await pressButton('Undo');

    await screen.findByText('Both versions are in your library');
    await waitFor(() => expect(getShownChords()).toEqual(['G', 'D']));
  });

  test('keeping both adds a song to the Library', async () => {
    await renderComparison();

    await pressButton('Keep both');

    expect(await screen.findByText('Rain Road (other version)')).toBeOnTheScreen();
  });

  test('a double tap on Keep both adds one song', async () => {
    const { server } = await renderComparison();

    await doublePressButton('Keep both');

    await screen.findAllByText('Rain Road (other version)');
    await waitFor(() => expect(server.listContents('song')).toHaveLength(2));
  });

  test('says so when another device has resolved it', async () => {
    const { server } = await renderComparison();

    await act(async () => server.putDocument('songConflict', { ...conflict, deletedAt: Date.now() }));

    expect(await screen.findByText('Nothing to compare')).toBeOnTheScreen();
  });
});

test('a deleted song can be restored', async () => {
  const { server } = await renderSignedInApp({
    initialUrl: '/settings',
    documents: { song: [buildSong({ deletedAt: Date.now() })] },
  });
  await pressButton('Recently deleted');

  await pressButton('Restore Rain Road');

  expect(await screen.findByText('Nothing to restore')).toBeOnTheScreen();
  await waitFor(() => expect(server.listContents('song')).toMatchObject([{ deletedAt: null }]));
});

describe('an offline song edit', () => {
  async function renderUnsentEdit() {
    const app = await renderSignedInApp({
      documents: { song: [song] },
      unsentMutations: [
        { name: 'updateSong', songId: song.id, changes: buildSongChanges(song, { body: 'Am F' }) },
      ],
      isOffline: true,
    });
    await screen.findByText(/Offline/);
    return app;
  }

  async function renderRejectedEdit() {
    const app = await renderUnsentEdit();
    app.server.getRejection = ({ name }) => (name === 'updateSong' ? 'deleted' : null);
    await app.setOffline(false);
    await pressButton('Review');
    return app;
  }

  test('is listed with its song', async () => {
    await renderUnsentEdit();

    await pressButton('View');

    expect(await screen.findByText(/^Song edited · /)).toBeOnTheScreen();
    expect(screen.getByText('Rain Road')).toBeOnTheScreen();
  });

  test('is sent by "Send now"', async () => {
    const { services, server } = await renderUnsentEdit();
    await pressButton('View');
    const sendButton = await screen.findByRole('button', { name: 'Send now' });
    services.backend.setFailure(null);

    await fireEvent.press(sendButton);

    expect(server.listContents('song')).toMatchObject([{ body: 'Am F' }]);
  });

  test('that was rejected can be saved as a new song', async () => {
    const { server } = await renderRejectedEdit();

    await pressButton('Save as new song');

    expect(await screen.findByText('Everything is sent')).toBeOnTheScreen();
    expect(server.listContents('song')).toMatchObject([song, { title: 'Rain Road', body: 'Am F' }]);
  });

  test('that was rejected twice has one card, which shows both texts', async () => {
    const app = await renderSignedInApp({
      documents: { song: [song] },
      unsentMutations: ['Am F', 'Dm G'].map((body) => ({
        name: 'updateSong',
        songId: song.id,
        changes: buildSongChanges(song, { body }),
      })),
      isOffline: true,
    });
    app.server.getRejection = () => 'storageFull';
    await app.setOffline(false);
    await pressButton('Review');

    await pressButton('Read the 2 versions');

    expect(await screen.findByText('Am F')).toBeOnTheScreen();
  });

  test('that was rejected can be discarded', async () => {
    const { server } = await renderRejectedEdit();

    await pressButton('Discard');
    await screen.findByRole('heading', { name: 'Discard this edit of “Rain Road”?' });
    await pressButton('Discard');

    expect(await screen.findByText('Everything is sent')).toBeOnTheScreen();
    expect(server.listContents('song')).toEqual([song]);
  });
});

describe('a render error', () => {
  const renderError = new Error('render failed');

  function throwRenderError(): never {
    throw renderError;
  }

  // React logs every error that a boundary catches.
  beforeEach(() => void jest.spyOn(console, 'error').mockImplementation(() => {}));
  afterEach(() => void jest.restoreAllMocks());

  test('in a screen is reported and leaves the tabs usable', async () => {
    jest.spyOn(emptyLibrary, 'EmptyLibrary').mockImplementation(throwRenderError);

    const { services } = await renderSignedInApp();

    await screen.findByText(/This screen stopped working/);
    expect(services.monitoring.reportedErrors).toEqual([renderError]);
    expect(screen.getByRole('tab', { name: 'Setlists' })).toBeOnTheScreen();
  });

  test('in a screen ends with a successful retry', async () => {
    const component = jest.spyOn(emptyLibrary, 'EmptyLibrary').mockImplementation(throwRenderError);
    await renderSignedInApp();
    await screen.findByText(/This screen stopped working/);

    component.mockRestore();
    await pressButton('Try again');

    expect(await screen.findByText('Add your first song')).toBeOnTheScreen();
  });

  test('in a bottom sheet restarts the interface on a retry', async () => {
    jest.spyOn(textField, 'TextField').mockImplementation(throwRenderError);
    await renderSignedInApp({ initialUrl: '/settings' });
    await pressButton(/Change your name/);

    await pressButton('Try again');

    expect(await screen.findByRole('tab', { name: 'Library' })).toBeOnTheScreen();
  });
});

test('saving a song reports its unrecognized chord', async () => {
  const { services } = await renderSignedInApp({ initialUrl: '/songs/new' });
  await fillField('Title', 'Rain Road');
  await fillField('Chords and lyrics', '[G]Walking [Cx9]down');

  await pressButton('Save');

  await waitFor(() => expect(services.monitoring.reportedChords).toEqual(['Cx9']));
});
