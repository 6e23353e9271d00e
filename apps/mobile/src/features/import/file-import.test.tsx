import { act, screen, waitFor } from '@testing-library/react-native';
import { DeviceEventEmitter, Platform } from 'react-native';

import { buildSong } from '../../../test/builders.ts';
import { buildPickedFile } from '../../../test/fake-import-services.ts';
import { createFakeServices } from '../../../test/fake-services.ts';
import { renderSignedInApp } from '../../../test/render-signed-in-app.ts';
import { getShownChords } from '../../../test/sheet-queries.ts';
import { findButton } from '../../../test/user-actions.ts';
import type { IncomingShare } from '../../services/files/incoming-shares.ts';

const SHEET = 'G        D\nWalking down\nC         G\nThe quiet road';
const LAST_TRAIN_FILE = buildPickedFile('train.cho', '{title: Last Train}\n[C]Platform [G]two');

describe('files', () => {
  async function reviewFiles() {
    const app = await renderSignedInApp({ initialUrl: '/import', documents: { song: [buildSong()] } });
    app.services.filePicker.files = [
      LAST_TRAIN_FILE,
      buildPickedFile('Rain Road.txt', SHEET),
      buildPickedFile('Slow River.txt', SHEET),
    ];
    await app.user.press(await findButton('Choose files'));
    await screen.findByRole('heading', { name: 'Review' });
    const listSyncedTitles = () => app.server.listContents('song').map((song) => song.title);
    return { ...app, listSyncedTitles };
  }

  test('a song can be previewed before it is saved', async () => {
    const { user } = await reviewFiles();

    await user.press(await findButton(/Last Train/));

    expect(getShownChords()).toEqual(['C', 'G']);
  });

  test('a song that is renamed to one of the library is deselected', async () => {
    const { user } = await reviewFiles();
    await user.press(await findButton(/Slow River/));
    await user.press(await findButton('Edit title and artist'));

    await user.paste(await screen.findByLabelText('Title'), 'Rain Road');
    await user.press(await findButton('Save'));
    await user.press(await findButton('Done'));

    expect(await findButton('Import 1 song')).toBeEnabled();
  });

  test('Cancel returns to the import choices', async () => {
    const { user } = await reviewFiles();

    await user.press(await findButton('Cancel'));

    expect(await findButton('Choose files')).toBeOnTheScreen();
  });

  if (Platform.OS === 'android') {
    test('the back button returns to the import choices', async () => {
      await reviewFiles();

      await act(() => DeviceEventEmitter.emit('hardwareBackPress'));

      expect(await findButton('Choose files')).toBeOnTheScreen();
    });
  }

  test('a deselected song is not saved', async () => {
    const { user, listSyncedTitles } = await reviewFiles();

    await user.press(screen.getByRole('checkbox', { name: /Slow River/ }));
    await user.press(await findButton('Import 1 song'));

    await waitFor(() => expect(listSyncedTitles()).toEqual(['Rain Road', 'Last Train']));
  });

  test('a duplicate is added to the import when it is selected', async () => {
    const { user } = await reviewFiles();

    await user.press(screen.getByRole('tab', { name: /Duplicates/ }));
    await user.press(screen.getByRole('checkbox', { name: /Rain Road/, checked: false }));

    expect(await findButton('Import 3 songs')).toBeEnabled();
  });

  test('songs saved in several transactions are synced in full batches', async () => {
    const { user, services, server } = await renderSignedInApp({ initialUrl: '/import' });
    const sendMutations = jest.spyOn(services.backend, 'sendMutations');
    services.filePicker.files = Array.from({ length: 120 }, (_, index) =>
      buildPickedFile('song.cho', `{title: Song ${index}}\n[G]La`),
    );

    await user.press(await findButton('Choose files'));
    await user.press(await findButton('Import 120 songs'));

    await waitFor(() => expect(server.listContents('song')).toHaveLength(120));
    expect(sendMutations.mock.calls.map(([, batch]) => batch.mutations.length)).toEqual([100, 20]);
  });

  test('a failed save returns to the review with the same selection', async () => {
    const { user, services } = await reviewFiles();
    await user.press(screen.getByRole('checkbox', { name: /Slow River/ }));
    jest.spyOn(services.ids, 'createId').mockReturnValueOnce('invalid id');

    await user.press(await findButton('Import 1 song'));

    expect(await screen.findByText('Could not save. Try again.')).toBeOnTheScreen();
    expect(await findButton('Import 1 song')).toBeEnabled();
  });
});

describe('a share that starts the app', () => {
  function startWithShare(share: IncomingShare | null) {
    const services = createFakeServices();
    services.incomingShares.share = share;
    return renderSignedInApp({ initialUrl: '/import/share?receivedAt=1', services });
  }

  test('opens files in the review', async () => {
    await startWithShare({ kind: 'files', files: [LAST_TRAIN_FILE] });

    expect(await screen.findByRole('checkbox', { name: /Last Train/ })).toBeChecked();
  });

  test('ends in the Library after its files are saved', async () => {
    const { user, getPathname } = await startWithShare({ kind: 'files', files: [LAST_TRAIN_FILE] });

    await user.press(await findButton('Import 1 song'));

    await waitFor(() => expect(getPathname()).toBe('/'));
  });

  test('opens a link in the browser, which imports its page', async () => {
    const { user, services } = await startWithShare({ kind: 'text', text: 'https://chords.example/rain' });
    services.WebView.html = `<title>Rain Road</title><pre>${SHEET}</pre>`;

    await user.press(await findButton('Import this song'));

    expect(await screen.findByLabelText('Title')).toHaveDisplayValue('Rain Road');
  });

  test('keeps the percent-encoding of a link', async () => {
    await startWithShare({ kind: 'text', text: 'https://chords.example/rain%20road?artist=A%26B' });

    expect(await screen.findByDisplayValue('chords.example/rain%20road?artist=A%26B')).toBeOnTheScreen();
  });

  test('offers the file picker when it has no content', async () => {
    await startWithShare(null);

    expect(await screen.findByRole('heading', { name: 'Nothing came through' })).toBeOnTheScreen();
    expect(await findButton('Choose files')).toBeEnabled();
  });
});
