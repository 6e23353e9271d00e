import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { Dimensions, PixelRatio } from 'react-native';

import { buildSongItem } from '../../../test/builders.ts';
import { fireGesture } from '../../../test/fire-gesture.ts';
import {
  advanceTime,
  buildShow,
  findTitle,
  measureSheet,
  renderSession,
} from '../../../test/render-session.ts';
import { getShownChords } from '../../../test/sheet-queries.ts';

afterEach(() => jest.restoreAllMocks());

describe("the player's view", () => {
  test('a second finger locks the scroll view for a pinch', async () => {
    await renderSession();
    const sheet = screen.getByTestId('chord-sheet');

    await fireEvent(sheet, 'touchStart', { nativeEvent: { touches: [{ pageY: 200 }, { pageY: 400 }] } });

    expect(sheet).toHaveProp('scrollEnabled', false);
  });

  test("shows the item's key and note, the private note and the next song", async () => {
    const show = buildShow();
    show.setlist.items[0] = buildSongItem(show.songs[0], { keyOverride: 2, note: 'Guitar alone' });
    const { server } = await renderSession(show);

    server.putDocument('songNote', { songId: show.songs[0].id, text: 'Watch Sam' });

    expect(await screen.findByText('Watch Sam')).toBeOnTheScreen();
    expect(screen.getByText('Guitar alone')).toBeOnTheScreen();
    expect(getShownChords()).toEqual(['A', 'E/G#', 'F#m7', 'D(add9)']);
    expect(screen.getByLabelText('Next: Slow River · C')).toBeOnTheScreen();
  });

  test('shows degrees', async () => {
    const { pressOption } = await renderSession();

    await pressOption('radio', 'Degrees');

    expect(getShownChords()).toEqual(['1', '5/7', '6m7', '4(add9)']);
  });

  test('a capo changes the shapes and not the key', async () => {
    const { pressButton } = await renderSession(
      buildShow({ originalKey: 'Bb', writtenCapoFret: 3, body: 'G D/F#' }),
    );

    for (const name of ['Options', /All keys and capo/, 'None', 'Close']) await pressButton(name);

    expect(getShownChords()).toEqual(['Bb', 'F/A']);
    expect(await findTitle('Rain Road · Bb')).toBeOnTheScreen();
  });

  test("the key is spelled with the song's sharps or flats toggle", async () => {
    const { pressButton, songs } = await renderSession(buildShow({ originalKey: 'F#', body: 'F# C#' }));

    await act(() => router.push(`/songs/${songs[0].id}`));
    await pressButton(/Sharps or flats/);
    await act(() => router.back());

    expect(await findTitle('Rain Road · Gb')).toBeOnTheScreen();
    expect(getShownChords()).toEqual(['Gb', 'Db']);
  });

  test('a song with no key shows the key that the player assumed', async () => {
    const { pressButton, songs } = await renderSession(buildShow({ originalKey: null, body: 'G C D G' }));

    await act(() => router.push(`/songs/${songs[0].id}`));
    for (const name of ['Key', 'Set the original key', 'Use G']) await pressButton(name);
    await act(() => router.back());

    expect(await findTitle('Rain Road · G')).toBeOnTheScreen();
  });

  test('a pinched size, at most 40, can be used for all songs', async () => {
    const show = buildShow();
    show.songs[1].body = 'Cottonwood seed';
    const { pressButton, pressOption } = await renderSession(show);

    await fireGesture('session-pinch', { scale: 5 });
    await pressOption('button', /Use for all songs/);
    await pressButton('Next song');

    expect(screen.getByText(/Cottonwood/)).toHaveStyle({ fontSize: 40 * PixelRatio.getFontScale() });
  });

  test('a tap turns a page', async () => {
    jest.spyOn(Dimensions, 'get').mockReturnValue({ width: 700, height: 400, scale: 2, fontScale: 1 });
    await renderSession(buildShow({ body: 'Line 1\nLine 2\nLine 3' }));
    await fireEvent(screen.getByTestId('sheet-columns'), 'layout', {
      nativeEvent: { layout: { height: 40 } },
    });

    await fireGesture('session-tap', { x: 600 });

    expect(screen.getByText('Page 2 of 2')).toBeOnTheScreen();
    expect(screen.getByTestId('sheet-row')).toHaveTextContent('Line 3');
  });
});

describe('auto-scroll', () => {
  test('the speed belongs to one song', async () => {
    const { pressButton } = await renderSession();

    for (const name of ['Start scrolling', 'Scroll faster', 'Next song', 'Start scrolling'])
      await pressButton(name);
    expect(await screen.findByText('Speed 4')).toBeOnTheScreen();
    for (const name of ['Previous song', 'Start scrolling']) await pressButton(name);

    expect(await screen.findByText('Speed 5')).toBeOnTheScreen();
  });

  test('it stops at the end of the song', async () => {
    // Reanimated's `scrollTo` only logs a warning under Jest.
    jest.spyOn(console, 'warn').mockImplementation();
    const { user, pressButton } = await renderSession(buildShow({ durationSeconds: 5 }));
    await pressButton('Options');
    await user.press(await screen.findByRole('button', { name: /^Stage settings/ }));
    await user.press(await screen.findByRole('switch', { name: /Scroll by duration/ }));
    await pressButton('Close');
    await measureSheet(1000);

    await pressButton('Start scrolling');
    await advanceTime(4000);
    expect(screen.getByRole('button', { name: 'Pause scrolling' })).toBeOnTheScreen();
    await advanceTime(1000);

    expect(screen.getByRole('button', { name: 'Start scrolling' })).toBeOnTheScreen();
    expect(screen.getByText('1/3')).toBeOnTheScreen();
  });
});
