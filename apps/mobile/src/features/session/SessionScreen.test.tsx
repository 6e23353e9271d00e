import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { Dimensions, PixelRatio } from 'react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { buildHeadingItem, buildSetlist, buildSong, buildSongItem } from '../../../test/builders.ts';
import {
  advanceTime,
  buildShow,
  findTitle,
  measureSheet,
  renderSession,
} from '../../../test/render-session.ts';
import { renderSignedInApp } from '../../../test/render-signed-in-app.ts';
import { getShownChords } from '../../../test/sheet-queries.ts';
import { EXIT_CONFIRMATION_TIMEOUT_MS } from './controls/use-exit-confirmation.ts';

async function fireGesture(testId: string, event: object) {
  const events = [State.BEGAN, State.ACTIVE, State.ACTIVE, State.END].map((state) => ({ ...event, state }));
  await act(async () => fireGestureHandler(getByGestureTestId(testId), events));
  await advanceTime(0);
}

function swipePage(translationX: number) {
  return fireGesture('session-swipe', { translationX, velocityX: 0 });
}

afterEach(() => jest.restoreAllMocks());

describe('navigation', () => {
  test('swipes reach the last song and stop there', async () => {
    await renderSession();

    for (let swipeCount = 0; swipeCount < 3; swipeCount++) await swipePage(-200);

    expect(screen.getByText('3/3')).toBeOnTheScreen();
  });

  test('a short swipe does not change the song', async () => {
    await renderSession();

    await swipePage(-30);

    expect(screen.getByText('1/3')).toBeOnTheScreen();
  });

  test('a song change plays a haptic effect', async () => {
    const { pressButton, services } = await renderSession();

    await pressButton('Next song');

    expect(services.haptics.playedEffects).toEqual(['impactLight']);
  });

  test('the next song is rendered before it is shown', async () => {
    const { pressButton } = await renderSession();
    const hiddenChord = await screen.findByText('F', { includeHiddenElements: true });

    await pressButton('Next song');

    expect(screen.getByText('F')).toBe(hiddenChord);
  });

  test('a break has its own page and is not counted', async () => {
    const show = buildShow();
    show.setlist.items.splice(1, 0, buildHeadingItem({ title: 'Break', durationSeconds: 900 }));
    const { pressButton } = await renderSession(show);

    await pressButton('Next song');

    expect(screen.getByText('15 min')).toBeOnTheScreen();
    expect(screen.getByText('–/3')).toBeOnTheScreen();
  });

  test('a deleted song shows as removed', async () => {
    const show = buildShow();
    show.songs[1].deletedAt = 1;
    const { pressButton } = await renderSession(show);

    await pressButton('Next song');

    expect(await screen.findByText(/deleted or is no longer shared/)).toBeOnTheScreen();
  });

  test('a removed song is cleaned up from its page', async () => {
    const show = buildShow();
    show.songs[1].deletedAt = 1;
    const { pressButton, server } = await renderSession(show);
    await pressButton('Next song');

    await pressButton('Remove from setlist');

    await screen.findByText('Removed from the setlist');
    expect(server.listContents('setlist')[0].items).toEqual(
      show.setlist.items.filter((item) => item.kind !== 'song' || item.songId !== show.songs[1].id),
    );
  });

  test('the jump sheet goes to any song', async () => {
    const { pressButton } = await renderSession();

    await pressButton(/jump to a song/);
    await pressButton(/Winter Radio/);

    expect(await findTitle('Winter Radio · D')).toBeOnTheScreen();
  });

  test('the jump sheet goes to a break', async () => {
    const show = buildShow();
    show.setlist.items.push(buildHeadingItem({ title: 'Break', durationSeconds: 900 }));
    const { pressButton } = await renderSession(show);

    await pressButton(/jump to a song/);
    await pressButton(/^Break/);

    expect(await screen.findByText('–/3')).toBeOnTheScreen();
  });

  test('a request plays and returns to the interrupted song', async () => {
    const show = buildShow();
    show.songs.push(buildSong({ title: 'Café e Saudade', originalKey: 'Bb' }));
    const { user, pressButton } = await renderSession(show);

    await pressButton(/jump to a song/);
    await user.paste(screen.getByRole('searchbox'), 'cafe');
    await pressButton(/Café e Saudade/);
    await findTitle('Café e Saudade · Bb');
    await pressButton('Back to the list');

    expect(await findTitle('Rain Road · G')).toBeOnTheScreen();
  });

  test('a searched song of the setlist opens at its position', async () => {
    const { playSearchResult } = await renderSession();

    await playSearchResult('Winter Radio');

    expect(await screen.findByRole('button', { name: '3/3, jump to a song' })).toBeOnTheScreen();
  });

  test('a setlist with no song does not start', async () => {
    const setlist = buildSetlist({ items: [buildHeadingItem()] });

    await renderSignedInApp({
      initialUrl: `/session?setlistId=${setlist.id}`,
      documents: { setlist: [setlist] },
    });

    expect(await findTitle('No songs to play yet')).toBeOnTheScreen();
  });
});

describe('exit', () => {
  test('the screen stays awake and full until a double tap exits', async () => {
    const { pressButton, services } = await renderSession();
    const getStageMode = () => [services.keepAwake.isActive, services.systemBars.isHidden];

    await pressButton('Exit session');
    expect(getStageMode()).toEqual([true, true]);
    await pressButton('Exit session');

    expect(getStageMode()).toEqual([false, false]);
  });

  test('a link that opens over the session shows the system bars again', async () => {
    const { services } = await renderSession();

    await act(() => router.push('/bands/join'));

    expect(services.systemBars.isHidden).toBe(false);
  });

  test('a second tap after the timeout only shows the hint again', async () => {
    const { pressButton } = await renderSession();

    await pressButton('Exit session');
    await advanceTime(EXIT_CONFIRMATION_TIMEOUT_MS);
    await pressButton('Exit session');

    expect(screen.getByText('Tap again to exit')).toBeOnTheScreen();
  });
});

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
    const { pressButton, pressOption } = await renderSession(buildShow({ durationSeconds: 5 }));
    await pressOption('switch', /Scroll by duration/);
    await measureSheet(1000);

    await pressButton('Start scrolling');
    await advanceTime(4000);
    expect(screen.getByRole('button', { name: 'Pause scrolling' })).toBeOnTheScreen();
    await advanceTime(1000);

    expect(screen.getByRole('button', { name: 'Start scrolling' })).toBeOnTheScreen();
    expect(screen.getByText('1/3')).toBeOnTheScreen();
  });
});
