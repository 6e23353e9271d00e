import { LED_SESSION_TIMEOUT_MS, type LedSession } from '@setlist/protocol';
import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { buildEntry, buildSong, OTHER_USER_ID } from '../../../../test/builders.ts';
import {
  advanceTime,
  buildShow,
  findTitle,
  measureSheet,
  renderSession,
} from '../../../../test/render-session.ts';
import { getShownChords } from '../../../../test/sheet-queries.ts';

const LONG_BODY = Array(30).fill('Down the road').join('\n');
const BRUNO_LEASE_ID = '00000000-0000-4000-8000-00000000000b';

async function renderBandSession(show = buildShow()) {
  const session = await renderSession(show);
  const { server, band, setlist, songs } = session;
  const target = { bandId: band.id, setlistId: setlist.id };

  function getPosition(songIndex: number, semitones = 0) {
    return { itemId: setlist.items[songIndex].id, songId: songs[songIndex].id, semitones };
  }

  async function sendLedSessions(sessions: LedSession[]) {
    await act(async () => server.sendMessage({ type: 'ledSessionsChanged', bandId: band.id, sessions }));
  }

  return {
    ...session,
    target,
    getPosition,
    sendLedSessions,
    getLastMessage: () => server.receivedMessages.at(-1),
    /** Reports that Bruno leads, and is at the song `songIndex`. */
    moveLeader: (songIndex: number, overrides: Partial<LedSession> = {}) =>
      sendLedSessions([
        {
          target,
          leaseId: BRUNO_LEASE_ID,
          leaderId: OTHER_USER_ID,
          leaderName: 'Bruno',
          followerCount: 0,
          position: getPosition(songIndex),
          linePosition: 0,
          endLinePosition: 2,
          expiresInMs: LED_SESSION_TIMEOUT_MS,
          ...overrides,
        },
      ]),
  };
}

async function renderFollower(show = buildShow()) {
  const session = await renderBandSession(show);
  await session.moveLeader(0);
  await session.pressButton('Follow');
  return session;
}

async function renderLeader() {
  const session = await renderBandSession();
  await session.pressOption('switch', /Lead the band/);
  return session;
}

// Reanimated's `scrollTo` only logs a warning under Jest.
beforeEach(() => jest.spyOn(console, 'warn').mockImplementation());
afterEach(() => jest.restoreAllMocks());

test('a member who has not joined stays on their own song', async () => {
  const { moveLeader } = await renderBandSession();

  await moveLeader(2);

  expect(screen.getByText('Bruno is leading')).toBeOnTheScreen();
  expect(screen.getByText('1/3')).toBeOnTheScreen();
});

test('one tap on the tabs joins a led rehearsal at its song', async () => {
  const { server, band, songs, moveLeader, pressButton } = await renderBandSession();
  for (const song of songs) server.putDocument('repertoireEntry', buildEntry(band, song));
  await act(async () => router.replace('/'));

  await moveLeader(0, {
    target: { bandId: band.id, setlistId: null },
    position: { itemId: songs[2].id, songId: songs[2].id, semitones: 0 },
  });
  await pressButton('Rehearsal · North, Live with Bruno, Join');

  expect(await findTitle('Winter Radio · D')).toBeOnTheScreen();
});

describe('a follower', () => {
  test("takes the leader's key with their own capo", async () => {
    const show = buildShow({ originalKey: 'A', writtenCapoFret: 2, body: 'G D' });
    const { moveLeader, getPosition } = await renderFollower(show);

    await moveLeader(0, { position: getPosition(0, 2) });

    expect(await findTitle('Rain Road · B')).toBeOnTheScreen();
    expect(getShownChords()).toEqual(['A', 'E']);
  });

  test("sees the leader's request", async () => {
    const show = buildShow();
    const request = buildSong({ title: 'Compass Rose', originalKey: 'Em' });
    show.songs.push(request);
    const { moveLeader } = await renderFollower(show);

    await moveLeader(0, { position: { itemId: null, songId: request.id, semitones: 0 } });

    expect(await findTitle('Compass Rose · Em')).toBeOnTheScreen();
  });

  test('can look at another song and return with one tap', async () => {
    const { moveLeader, pressButton } = await renderFollower();

    await pressButton('Next song');
    await moveLeader(2);
    expect(screen.getByText('2/3')).toBeOnTheScreen();
    await pressButton('Back to leader');

    expect(screen.getByText('3/3')).toBeOnTheScreen();
  });

  test('who went ahead follows again once the leader arrives', async () => {
    const { moveLeader, pressButton } = await renderFollower();

    await pressButton('Next song');
    await moveLeader(1);
    await moveLeader(2);

    expect(screen.getByText('3/3')).toBeOnTheScreen();
  });

  test("who scrolls past the leader's lines still follows the next song change", async () => {
    const { moveLeader, pressKey } = await renderFollower(buildShow({ body: LONG_BODY }));
    await measureSheet(1200);

    await pressKey('PageDown');
    expect(screen.getByRole('button', { name: 'Back to leader' })).toBeOnTheScreen();
    await moveLeader(1);

    expect(screen.getByText('2/3')).toBeOnTheScreen();
    expect(screen.getByText('Following Bruno')).toBeOnTheScreen();
  });

  test("pedals through the leader's lines and keeps following", async () => {
    const { moveLeader, pressKey } = await renderFollower(buildShow({ body: LONG_BODY }));
    await moveLeader(0, { endLinePosition: 7 });
    await measureSheet(1200);
    expect(screen.getByRole('button', { name: 'More below' })).toBeOnTheScreen();

    await pressKey('PageDown');

    expect(screen.queryByRole('button', { name: 'More below' })).not.toBeOnTheScreen();
    expect(screen.getByText('Following Bruno')).toBeOnTheScreen();
  });

  type Follower = Awaited<ReturnType<typeof renderFollower>>;

  test.each([
    ['the leader leaves', ({ sendLedSessions }: Follower) => sendLedSessions([])],
    ['the connection drops', ({ setOffline }: Follower) => setOffline(true)],
    ['the lease expires', () => advanceTime(LED_SESSION_TIMEOUT_MS)],
  ])('stays on the song when %s', async (_description, loseLeader) => {
    const follower = await renderFollower();
    await follower.moveLeader(1);

    await loseLeader(follower);

    expect(screen.getByText('On your own')).toBeOnTheScreen();
    expect(screen.getByText('2/3')).toBeOnTheScreen();
  });
});

describe('a leader', () => {
  test('sends the ids and the key of the song on screen', async () => {
    const { pressButton, pressOption, getLastMessage, getPosition, target } = await renderLeader();

    await pressButton('Next song');
    await pressOption('button', 'Transpose up');

    expect(getLastMessage()).toMatchObject({ type: 'leadSession', target, position: getPosition(1, 1) });
  });

  test('renews the lease before it expires', async () => {
    const { server } = await renderLeader();
    server.receivedMessages.length = 0;

    await advanceTime(LED_SESSION_TIMEOUT_MS / 2);

    expect(server.receivedMessages).toMatchObject([{ type: 'leadSession' }]);
  });

  test('sends the current song as soon as the connection returns', async () => {
    const { pressButton, setOffline, getLastMessage, getPosition } = await renderLeader();

    await setOffline(true);
    await pressButton('Next song');
    await setOffline(false);

    expect(getLastMessage()).toMatchObject({ position: getPosition(1) });
  });

  test('names the lease that they take over', async () => {
    const { pressOption, getLastMessage } = await renderFollower();

    await pressOption('switch', /Take over from Bruno/);

    expect(getLastMessage()).toMatchObject({ type: 'leadSession', lease: { replacedId: BRUNO_LEASE_ID } });
  });

  test('whose lease is refused stays on their song and can follow', async () => {
    const { server, moveLeader } = await renderLeader();
    const { lease } = server.receivedMessages.find((message) => message.type === 'leadSession')!;

    await moveLeader(2);
    await act(async () => server.sendMessage({ type: 'leaseRefused', leaseId: lease.id }));

    expect(screen.getByRole('button', { name: 'Follow' })).toBeOnTheScreen();
    expect(screen.getByText('1/3')).toBeOnTheScreen();
  });

  test('is told that the setlist was deleted', async () => {
    const { server, setlist } = await renderLeader();

    server.removeDocument(`setlist:${setlist.id}`);

    expect(await screen.findByText(/This setlist was deleted/)).toBeOnTheScreen();
    expect(screen.queryByText('Connecting to the band…')).not.toBeOnTheScreen();
  });

  test('leaves the led session on exit', async () => {
    const { pressButton, getLastMessage } = await renderLeader();

    await pressButton('Exit session');
    await pressButton('Exit session');

    expect(getLastMessage()).toEqual({ type: 'leaveSession' });
  });
});
