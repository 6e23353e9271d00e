import type { LedSession } from '@setlist/protocol';
import { isEqual } from 'es-toolkit/predicate/isEqual';

import { hasOverlap, isReadingAhead, type LineRange } from '../follow/line-range.ts';
import {
  getFollowedSession,
  getLeaderLineRange,
  getShownSectionOrder,
  isAtPosition,
  type Detachment,
  type StageState,
} from './stage-state.ts';
import { setLineAnchor, updateQueue } from './update-queue.ts';

/** Without a leader, a change of item ends an earlier detachment, so the next leader is followed at once. */
export function detachFromLeader(state: StageState, detachment: Detachment): StageState {
  if (!getFollowedSession(state)) return detachment === 'otherItem' ? attachToLeader(state) : state;
  return state.detachment === 'otherItem' ? state : { ...state, detachment };
}

export function attachToLeader(state: StageState): StageState {
  return { ...state, detachment: undefined, followedRange: undefined };
}

/** A follower can move anywhere within the leader's range. Only a `range` outside it detaches. */
export function detachOutsideLeaderRange(state: StageState, range: LineRange): StageState {
  const leaderRange = getLeaderLineRange(state);
  return !leaderRange || hasOverlap(range, leaderRange) ? state : detachFromLeader(state, 'withinItem');
}

/** A key change of the leader also reaches a follower who is detached within the item. */
export function updateLedSession(state: StageState, ledSession: LedSession | undefined): StageState {
  const nextState = { ...state, ledSession };
  if (!ledSession || !state.ledSession || state.detachment !== 'withinItem') return nextState;
  const { position } = ledSession;
  return position.semitones !== state.ledSession.position.semitones && isAtPosition(state.queue, position)
    ? updateQueue(nextState, { type: 'showPosition', position })
    : nextState;
}

function followQueueOrder(state: StageState, { queueWindow }: LedSession): StageState {
  return queueWindow ? updateQueue(state, { type: 'applyQueueWindow', queueWindow }) : state;
}

function followPosition(state: StageState, { position }: LedSession): StageState {
  if (state.detachment === (isAtPosition(state.queue, position) ? 'withinItem' : 'otherItem')) return state;
  return updateQueue(state.detachment ? attachToLeader(state) : state, { type: 'showPosition', position });
}

/** Each device keeps the order that it opened the song with, so the two differ after an edit in between. */
function followSectionOrder(state: StageState, { position: { sectionOrder } }: LedSession): StageState {
  const shownOrder = getShownSectionOrder(state);
  if (sectionOrder === undefined || shownOrder === undefined) return state;
  if (!getLeaderLineRange(state) || isEqual(sectionOrder, shownOrder)) return state;
  const fields = { sectionOrder: sectionOrder ?? [] };
  return { ...updateQueue(state, { type: 'setSongFields', fields }), followedRange: undefined };
}

function followLines(state: StageState, visibleRange: LineRange | null): StageState {
  const { followedRange, queue } = state;
  const leaderRange = getLeaderLineRange(state);
  if (!leaderRange || isEqual(leaderRange, followedRange)) return state;
  const nextState = { ...state, followedRange: leaderRange };
  if (followedRange && visibleRange && isReadingAhead(visibleRange, followedRange, leaderRange))
    return nextState;
  return setLineAnchor(nextState, queue.currentItem.id, leaderRange.start);
}

/** Moves a follower to the leader's queue order, item, key, section order and first line, as far as `detachment` allows. */
export function followLeader(state: StageState, visibleRange: LineRange | null): StageState {
  const session = getFollowedSession(state);
  if (!session) return state;
  const stateAtItem = followPosition(followQueueOrder(state, session), session);
  return followLines(followSectionOrder(stateAtItem, session), visibleRange);
}
