import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { buildShow, advanceTime, measureSheet, renderSession } from '../../../../test/render-session.ts';
import { MAX_DOUBLE_PRESS_INTERVAL_MS } from './repeat-filter.ts';

type Session = Awaited<ReturnType<typeof renderSession>>;

/** Fits the viewport of `measureSheet`, so one press changes song. */
const SHORT_CONTENT_HEIGHT = 400;

/** Presses each of `keys` on a sheet of `contentHeight`, and returns the position indicator after each. */
async function listPositionsAfterKeys(
  { pressKey }: Session,
  keys: string[],
  contentHeight = SHORT_CONTENT_HEIGHT,
) {
  const positions = [];
  for (const key of keys) {
    await measureSheet(contentHeight);
    await pressKey(key);
    await advanceTime(2 * MAX_DOUBLE_PRESS_INTERVAL_MS);
    positions.push(screen.getByText(/^\d\/3$/).children.join(''));
  }
  return positions;
}

/** Runs `editKeys` on the pedal screen, then starts the session again. */
async function visitPedalScreen(session: Session, editKeys: () => Promise<void>) {
  await act(async () => router.replace('/settings'));
  await session.pressButton(/^Pedal/);
  await screen.findByText('Press your pedal');
  await editKeys();
  await act(async () => router.replace(`/session?setlistId=${session.setlist.id}`));
  await screen.findByTestId('chord-sheet');
}

afterEach(() => jest.restoreAllMocks());

test('forward scrolls to the end before it changes song, and back does the reverse', async () => {
  // Reanimated's `scrollTo` only logs a warning under Jest.
  jest.spyOn(console, 'warn').mockImplementation();
  const session = await renderSession();
  await session.pressButton('Next song');

  const forwardPositions = await listPositionsAfterKeys(session, ['PageDown', 'Space', 'Enter'], 1200);
  const backPositions = await listPositionsAfterKeys(
    session,
    ['PageUp', 'ArrowUp', 'ArrowLeft', 'PageUp'],
    1200,
  );

  expect(forwardPositions).toEqual(['2/3', '2/3', '3/3']);
  expect(backPositions).toEqual(['2/3', '2/3', '2/3', '1/3']);
});

test('forward does not skip a song whose sheet is not measured yet', async () => {
  const { pressKey } = await renderSession();

  await pressKey('PageDown');

  expect(screen.getByText('1/3')).toBeOnTheScreen();
});

test.each([
  ['the system repeats', { isRepeat: true, intervalMs: 500 }],
  ['the pedal repeats as separate presses', { isRepeat: false, intervalMs: 100 }],
])('a held key that %s changes song once', async (_description, { isRepeat, intervalMs }) => {
  const { pressKey } = await renderSession();
  await measureSheet(SHORT_CONTENT_HEIGHT);

  await pressKey('PageDown');
  for (let repeatCount = 0; repeatCount < 10; repeatCount++) {
    await measureSheet(SHORT_CONTENT_HEIGHT);
    await advanceTime(intervalMs);
    await pressKey('PageDown', { isRepeat });
  }

  expect(screen.getByText('2/3')).toBeOnTheScreen();
});

test('keys are ignored while the jump sheet is open, and work again after it', async () => {
  const session = await renderSession();

  await session.pressButton(/jump to a song/);
  await session.pressKey('Space');
  await session.pressButton('Close');

  expect(await listPositionsAfterKeys(session, ['Enter'])).toEqual(['2/3']);
});

describe('the pedal screen', () => {
  test('names a pressed key and its action', async () => {
    const session = await renderSession();

    await visitPedalScreen(session, async () => {
      await session.pressKey('PageUp');

      expect(screen.getByRole('status')).toHaveTextContent('Page UpIn a session: Backward');
    });
  });

  test('assigns a key', async () => {
    const session = await renderSession();

    await visitPedalScreen(session, async () => {
      await session.pressButton(/^Start or pause scrolling/);
      await session.pressKey('Space');
    });
    await session.pressKey('Space');

    expect(screen.getByRole('button', { name: 'Pause scrolling' })).toBeOnTheScreen();
  });

  test('a key that is assigned to the click starts it', async () => {
    const session = await renderSession(buildShow({ bpm: 92 }));

    await visitPedalScreen(session, async () => {
      await session.pressButton(/^Start or stop the click/);
      await session.pressKey('KeyC');
    });
    await session.pressKey('KeyC');

    expect(screen.getByRole('button', { name: 'Click, 92 BPM' })).toBeSelected();
  });

  test('removes a key', async () => {
    const session = await renderSession();

    await visitPedalScreen(session, async () => {
      for (const name of [/^Forward/, 'Remove Space', 'Close']) await session.pressButton(name);
    });

    expect(await listPositionsAfterKeys(session, ['Space', 'Enter'])).toEqual(['1/3', '2/3']);
  });
});
