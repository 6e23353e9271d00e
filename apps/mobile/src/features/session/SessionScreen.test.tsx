import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { buildHeadingItem, buildSetlist, buildSong } from '../../../test/builders.ts';
import { fireGesture } from '../../../test/fire-gesture.ts';
import { advanceTime, buildShow, findTitle, renderSession } from '../../../test/render-session.ts';
import { renderSignedInApp } from '../../../test/render-signed-in-app.ts';
import { EXIT_CONFIRMATION_TIMEOUT_MS } from './controls/use-exit-confirmation.ts';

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
