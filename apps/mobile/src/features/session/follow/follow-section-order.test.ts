import { LIMITS } from '@setlist/protocol';

import { buildSong } from '../../../../test/builders.ts';
import { buildLedSession, FIRST_ITEM, SECOND_ITEM } from '../../../../test/stage-builders.ts';
import { orderSong } from '../../../data/songs/order-song.ts';
import { reduceStage } from '../state/reduce-stage.ts';
import { createStageState } from '../state/stage-state.ts';
import { getLeaderPosition } from './leader-position.ts';

const BODY = '[Verse]\nG\n\n[Chorus]\nC\n\n[Bridge]\nD';

function openSong({ songOrder = null, itemOrder = null }) {
  const items = [{ ...FIRST_ITEM, sectionOrder: itemOrder }, SECOND_ITEM];
  const song = buildSong({ body: BODY, sectionOrder: songOrder });
  const state = createStageState(items, { role: { kind: 'follower' } });
  return reduceStage(state, { type: 'loadSong', itemId: FIRST_ITEM.id, song });
}

function followLeader(follower, leader) {
  const ledSession = buildLedSession(FIRST_ITEM, { position: getLeaderPosition(leader) });
  return reduceStage(follower, { type: 'updateLedSession', ledSession, visibleRange: null });
}

function listSectionNames({ songSnapshot, queue }) {
  return orderSong(songSnapshot, queue.currentItem).playedSections.map(({ section }) => section.name);
}

test.each([
  ["the leader's item order", { itemOrder: ['Bridge', 'Verse'] }, ['Bridge', 'Verse']],
  ["the leader's song order", { songOrder: ['Verse', 'Bridge'] }, ['Verse', 'Bridge']],
  ['the written order, if the leader has no other', {}, ['Verse', 'Chorus', 'Bridge']],
])(
  'a follower who opened the song in another order shows %s',
  (_description, leaderOrders, expectedNames) => {
    const follower = openSong({ songOrder: ['Chorus', 'Verse'] });

    expect(listSectionNames(followLeader(follower, openSong(leaderOrders)))).toEqual(expectedNames);
  },
);

test('a follower with the same order keeps its item, so the sheet is not laid out again', () => {
  const orders = { songOrder: ['Chorus', 'Verse'] };
  const follower = openSong(orders);

  expect(followLeader(follower, openSong(orders)).queue.currentItem).toBe(follower.queue.currentItem);
});

test('a leader omits an order that would exceed the message size limit', () => {
  const songOrder = Array.from({ length: LIMITS.sectionsPerOrder }, () => 'Chorus');

  expect(getLeaderPosition(openSong({ songOrder }))).not.toHaveProperty('sectionOrder');
});
