import type { LedSession } from '@setlist/protocol';

import type { SongRow } from '../../../database/view-tables.ts';
import type { SessionRole } from '../follow/session-role.ts';
import type { PageNumbers } from '../pages/page-controls.ts';
import { reduceQueue, type QueueAction } from '../queue/queue-state.ts';
import {
  getFollowedSession,
  getLeaderLinePosition,
  isAtPosition,
  type BottomSheetName,
  type Detachment,
  type StageState,
} from './stage-state.ts';

export type StageAction =
  | Extract<QueueAction, { type: 'updateSource' | 'showItem' | 'changeKey' }>
  | { type: 'loadSong'; itemId: string; song: SongRow }
  | { type: 'setRole'; role: SessionRole }
  | { type: 'updateLedSession'; ledSession: LedSession | undefined }
  | { type: 'returnToLeader' }
  | { type: 'scrollManually' }
  | { type: 'toggleAutoScroll' }
  | { type: 'stopAutoScroll' }
  | { type: 'setPageNumbers'; pageNumbers: PageNumbers | undefined }
  | { type: 'setBottomSheet'; name: BottomSheetName | undefined };

/** Applies `action` to the queue. A change of item resets the state that belongs to one item. */
function updateQueue(state: StageState, action: QueueAction): StageState {
  const queue = reduceQueue(state.queue, action);
  if (queue === state.queue) return state;
  const { currentItem } = queue;
  if (currentItem.id === state.queue.currentItem.id) return { ...state, queue };
  const hasSong = currentItem.kind === 'song' && currentItem.title !== null;
  return {
    ...state,
    queue,
    songSnapshot: undefined,
    autoScrollStatus: 'stopped',
    openBottomSheet: state.openBottomSheet === 'key' && !hasSong ? undefined : state.openBottomSheet,
  };
}

function detachFromLeader(state: StageState, detachment: Detachment): StageState {
  return getFollowedSession(state) && state.detachment !== 'otherItem' ? { ...state, detachment } : state;
}

/** A leader whose screen fits the whole song sends no line, so a scroll does not detach their followers. */
function scrollManually(state: StageState): StageState {
  return getLeaderLinePosition(state) === null ? state : detachFromLeader(state, 'withinItem');
}

function loadSong(state: StageState, itemId: string, song: SongRow): StageState {
  if (state.songSnapshot || itemId !== state.queue.currentItem.id) return state;
  const { title, originalKey } = song;
  return {
    ...updateQueue(state, { type: 'setSongFields', title, originalKey }),
    songSnapshot: song,
    lastSongId: song.id,
  };
}

/** A key change of the leader also reaches a follower who is detached within the item. */
function updateLedSession(state: StageState, ledSession: LedSession | undefined): StageState {
  const nextState = { ...state, ledSession };
  if (!ledSession || state.detachment !== 'withinItem') return nextState;
  const { position } = ledSession;
  return position.semitones !== state.ledSession?.position.semitones && isAtPosition(state.queue, position)
    ? updateQueue(nextState, { type: 'showPosition', position })
    : nextState;
}

function applyAction(state: StageState, action: StageAction): StageState {
  switch (action.type) {
    case 'updateSource':
      return updateQueue(state, action);
    case 'showItem':
      return updateQueue(detachFromLeader(state, 'otherItem'), action);
    case 'changeKey':
      return updateQueue(detachFromLeader(state, 'withinItem'), action);
    case 'loadSong':
      return loadSong(state, action.itemId, action.song);
    case 'setRole':
      return { ...state, role: action.role };
    case 'updateLedSession':
      return updateLedSession(state, action.ledSession);
    case 'returnToLeader':
      return { ...state, detachment: undefined };
    case 'scrollManually':
      return scrollManually(state);
    case 'toggleAutoScroll':
      return {
        ...scrollManually(state),
        autoScrollStatus: state.autoScrollStatus === 'running' ? 'paused' : 'running',
      };
    case 'stopAutoScroll':
      return { ...state, autoScrollStatus: 'stopped' };
    case 'setPageNumbers':
      return { ...state, pageNumbers: action.pageNumbers };
    case 'setBottomSheet':
      return { ...state, openBottomSheet: action.name };
  }
}

/** Moves a follower to the leader's position, unless a detachment is still in force. */
function followLeader(state: StageState): StageState {
  const session = getFollowedSession(state);
  const attachedState = state.detachment ? { ...state, detachment: undefined } : state;
  if (!session) return attachedState;
  const { position } = session;
  if (state.detachment === (isAtPosition(state.queue, position) ? 'withinItem' : 'otherItem')) return state;
  return updateQueue(attachedState, { type: 'showPosition', position });
}

function stopUnavailableAutoScroll(state: StageState): StageState {
  const canAutoScroll = state.songSnapshot && !state.pageNumbers && getLeaderLinePosition(state) === null;
  return canAutoScroll || state.autoScrollStatus === 'stopped'
    ? state
    : { ...state, autoScrollStatus: 'stopped' };
}

/** The state machine of a running session. */
export function reduceStage(state: StageState, action: StageAction): StageState {
  return stopUnavailableAutoScroll(followLeader(applyAction(state, action)));
}
