import { screen, waitFor } from '@testing-library/react-native';
import { Keyboard } from 'react-native';

import { buildSong } from '../../../test/builders.ts';
import { setKeyboardHeight } from '../../../test/keyboard.ts';
import { renderSignedInApp } from '../../../test/render-signed-in-app.ts';
import { findButton } from '../../../test/user-actions.ts';

const SHEET = 'G        D\nWalking down\nC         G\nThe quiet road';

beforeEach(() => setKeyboardHeight(0));

describe('paste', () => {
  async function pasteText(text: string) {
    const app = await renderSignedInApp({ initialUrl: '/import/paste' });
    await app.services.clipboard.writeText(text);
    await app.user.press(await findButton('Paste what I copied'));
    return app;
  }

  test('saves the title, artist, key, capo and BPM of the text', async () => {
    const { user, server } = await pasteText(`Rain Road\nThe Lanterns\nKey: A\nCapo 2\nBPM: 92\n\n${SHEET}`);

    await user.press(await findButton('Continue'));
    await user.press(await findButton('Save'));

    await waitFor(() => expect(server.listContents('song')).toHaveLength(1));
    expect(server.listContents('artist')).toMatchObject([{ name: 'The Lanterns' }]);
    expect(server.listContents('song')).toMatchObject([
      { title: 'Rain Road', originalKey: 'A', writtenCapoFret: 2, bpm: 92, body: SHEET, source: 'paste' },
    ]);
  });

  test('says that a song is already in the library, and opens it', async () => {
    const song = buildSong({ title: 'Rain Road', body: SHEET });
    const { user } = await renderSignedInApp({ initialUrl: '/import/paste', documents: { song: [song] } });
    await user.paste(await screen.findByLabelText('Chord sheet'), `Rain Road\n\n${SHEET}`);

    expect(await screen.findByText('This song is already in your library.')).toBeOnTheScreen();
    await user.press(await findButton('Open'));
    await waitFor(() => expect(screen).toHavePathname(`/songs/${song.id}`));
  });

  test('refuses text over the limit with its reason', async () => {
    await pasteText('la '.repeat(20_000));

    expect(await screen.findByRole('alert', { name: /limit is 50,000 characters/ })).toBeOnTheScreen();
    expect(await findButton('Continue')).toBeDisabled();
  });

  test('has a button that hides the keyboard', async () => {
    setKeyboardHeight(300);
    const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');
    const { user } = await renderSignedInApp({ initialUrl: '/import/paste' });

    await user.press(await findButton('Hide keyboard'));

    expect(dismissKeyboard).toHaveBeenCalledTimes(1);
  });

  test('asks before discarding the text', async () => {
    const { user } = await pasteText(SHEET);

    await user.press(await findButton('Back'));

    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });
});

describe('lyrics lookup', () => {
  async function lookUpLyrics(title: string, failure: 'offline' | 'timeout' | null = null) {
    const app = await renderSignedInApp({ initialUrl: '/import/lyrics' });
    app.services.lyrics.failure = failure;
    await app.user.paste(await screen.findByLabelText('Artist'), 'The Lanterns');
    await app.user.paste(screen.getByLabelText('Title'), title);
    await app.user.press(await findButton('Find lyrics'));
    return app;
  }

  test('opens the found lyrics in the editor’s Chords mode', async () => {
    await lookUpLyrics('Rain Road');

    expect(await findButton('“Wal” in “Walking”')).toBeOnTheScreen();
  });

  test.each([
    ['Not found', null],
    ['Offline', 'offline'],
    ['Timeout', 'timeout'],
  ] as const)('"%s" keeps the form filled', async (message, failure) => {
    await lookUpLyrics('Paper Moon', failure);

    expect(await screen.findByRole('alert', { name: new RegExp(`^${message}`) })).toBeOnTheScreen();
    expect(screen.getByLabelText('Artist')).toHaveDisplayValue('The Lanterns');
    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Paper Moon');
  });

  test('"Not found" offers a web search for the song', async () => {
    const { user } = await lookUpLyrics('Paper Moon');

    await user.press(await findButton('Find it on the web'));

    expect(
      await screen.findByDisplayValue('duckduckgo.com/?q=The+Lanterns+Paper+Moon+chords'),
    ).toBeOnTheScreen();
  });
});
