import { END_LINE_POSITION, MAX_LINE_CHECKSUM_COUNT } from '@setlist/protocol';

import { buildSong } from '../../../../test/builders.ts';
import { buildLedSession, FIRST_ITEM, QUEUE_ITEMS } from '../../../../test/stage-builders.ts';
import { reduceStage } from '../state/reduce-stage.ts';
import { createStageState, getLeaderLineRange, getLineAnchor } from '../state/stage-state.ts';
import { getLeaderPosition } from './leader-position.ts';
import { FIRST_IMAGE_POSITION } from './line-range.ts';

const LEADER_ROLE = { kind: 'leader', lease: { id: 'lease', replacedId: null } } as const;

// Each stanza has three lines.
const VERSE = 'G  D\nWalking down the road\n';
const NEW_VERSE = 'G  D\nCounting every stone\n';
const CHORUS = 'Em  C\nUnder the rain\n';
const BRIDGE = 'Am  D\nI know where I go\n';

function openSong(role, songFields, showsPages = false) {
  const actions = [
    { type: 'loadSong', itemId: FIRST_ITEM.id, song: buildSong(songFields) },
    { type: 'setShowsPages', showsPages },
  ];
  return actions.reduce(reduceStage, createStageState(QUEUE_ITEMS, { role }));
}

function followLeader(follower, leader, linePosition, endLinePosition) {
  const position = getLeaderPosition(leader);
  const ledSession = buildLedSession(FIRST_ITEM, { position, linePosition, endLinePosition });
  return reduceStage(follower, { type: 'updateLedSession', ledSession, visibleRange: null });
}

function followStanzas(leaderStanzas, followerStanzas, start, end = END_LINE_POSITION) {
  const leader = openSong(LEADER_ROLE, { body: leaderStanzas.join('\n') });
  const follower = openSong({ kind: 'follower' }, { body: followerStanzas.join('\n') });
  return followLeader(follower, leader, start, end);
}

test.each([
  ['has one more verse', [VERSE, CHORUS], [VERSE, NEW_VERSE, CHORUS], 3, 6],
  ['lacks a verse', [VERSE, NEW_VERSE, CHORUS], [VERSE, CHORUS], 6, 3],
  [
    'has a corrected word in that line',
    [VERSE, CHORUS],
    [NEW_VERSE, VERSE, CHORUS.replace('rain', 'sun')],
    4,
    7,
  ],
  ['is also in another key', [VERSE, CHORUS], [NEW_VERSE, VERSE, CHORUS.replace('Em  C', 'F#m D')], 3, 6],
  ['has the chorus twice too', [CHORUS, BRIDGE, CHORUS], [VERSE, CHORUS, BRIDGE, CHORUS], 6, 9],
  ['starts with a new verse, while the leader is at the top', [VERSE], [NEW_VERSE, VERSE], 0, 0],
])(
  "a follower whose sheet %s moves to the leader's text",
  (_description, leaderStanzas, followerStanzas, leaderPosition, linePosition) => {
    const follower = followStanzas(leaderStanzas, followerStanzas, leaderPosition);

    expect(getLineAnchor(follower, FIRST_ITEM)).toEqual({ linePosition });
  },
);

test("a follower who lacks the leader's verse moves to the blank line before the next stanza", () => {
  const follower = followStanzas([VERSE, NEW_VERSE, CHORUS], [VERSE, CHORUS], 4);

  expect(getLineAnchor(follower, FIRST_ITEM)).toEqual({ linePosition: 2 });
});

test("both ends of the leader's range keep their fraction of a line", () => {
  const follower = followStanzas([VERSE, CHORUS, BRIDGE], [NEW_VERSE, VERSE, CHORUS, BRIDGE], 3.5, 7.25);

  expect(getLeaderLineRange(follower)).toEqual({ start: 6.5, end: 10.25 });
});

test('the end of the song stays the end', () => {
  const follower = followStanzas([VERSE, CHORUS], [NEW_VERSE, VERSE, CHORUS], 3);

  expect(getLeaderLineRange(follower)?.end).toBe(END_LINE_POSITION);
});

test("a follower with one more page image turns to the leader's page", () => {
  const [cover, first, second] = ['cover', 'first', 'second'].map((id) => ({ id }));
  const leader = openSong(LEADER_ROLE, { pages: [first, second] }, true);
  const follower = openSong({ kind: 'follower' }, { pages: [cover, first, second] }, true);

  const state = followLeader(follower, leader, FIRST_IMAGE_POSITION + 1, END_LINE_POSITION);

  expect(getLineAnchor(state, FIRST_ITEM)).toEqual({ linePosition: FIRST_IMAGE_POSITION + 2 });
});

test('a leader omits checksums that would exceed the message size limit', () => {
  const leader = openSong(LEADER_ROLE, { body: '\n'.repeat(MAX_LINE_CHECKSUM_COUNT) });

  expect(getLeaderPosition(leader).lineChecksums).toBeUndefined();
});
