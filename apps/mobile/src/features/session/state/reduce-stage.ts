import type { LedSession } from '@setlist/protocol';

import type { SongRow } from '../../../database/view-tables.ts';
import type { LineRange } from '../follow/line-range.ts';
import type { SessionRole } from '../follow/session-role.ts';
import type { PageNumbers } from '../pages/page-controls.ts';
import { reduceQueue, type QueueAction, type SongFields } from '../queue/queue-state.ts';
import {
  attachToLeader,
  detachFromLeader,
  detachOutsideLeaderRange,
  followLeader,
  updateLedSession,
} from './follow-leader.ts';
import { canAutoScroll, type BottomSheetName, type NoteEdit, type StageState } from './stage-state.ts';
import { setLineAnchor, updateQueue } from './update-queue.ts';

export type StageAction =
  | Extract<QueueAction, { type: 'updateSource' | 'showItem' | 'changeKey' }>
  | { type: 'loadSong'; itemId: string; song: SongRow }
  /** The player has saved `fields` of the item. Unlike a bandmate's edit, they show at once. */
  | { type: 'saveItem'; itemId: string; fields: SongFields }
  /** The player has added the request `requestId` to the setlist as `itemId`. */
  | { type: 'saveRequest'; requestId: string; itemId: string; linePosition: number }
  | { type: 'setShowsPages'; showsPages: boolean }
  | { type: 'setRole'; role: SessionRole }
  | { type: 'updateLedSession'; ledSession: LedSession | undefined; visibleRange: LineRange | null }
  | { type: 'returnToLeader' }
  /** The player jumps to a line. */
  | { type: 'showLine'; itemId: string; linePosition: number }
  /** A page records the line that it already shows. */
  | { type: 'keepLine'; itemId: string; linePosition: number }
  | { type: 'scrollManually'; range: LineRange }
  | { type: 'toggleAutoScroll' }
  | { type: 'stopAutoScroll' }
  | { type: 'returnToColumns' }
  | { type: 'setShownFontSize'; fontSize: number | undefined }
  | { type: 'setPageNumbers'; pageNumbers: PageNumbers | undefined }
  | { type: 'editNote'; noteEdit: NoteEdit | undefined }
  | { type: 'setBottomSheet'; name: BottomSheetName | undefined };

/** Also copies the song's fields to the item. A leader's request, or a song that arrives late, lacks them. */
function loadSong(state: StageState, itemId: string, song: SongRow): StageState {
  const item = state.queue.currentItem;
  if (state.songSnapshot || item.kind !== 'song' || item.id !== itemId) return state;
  const rewriteSemitones = item.rewriteSemitones ?? song.rewriteSemitones;
  const fields = { title: song.title, originalKey: song.originalKey, rewriteSemitones };
  return {
    ...updateQueue(state, { type: 'setSongFields', fields }),
    songSnapshot: song,
    lastSongId: song.id,
  };
}

/** The item id changes and the song does not, so the state of the song is kept. */
function saveRequest(state: StageState, itemId: string, linePosition: number): StageState {
  const queue = reduceQueue(state.queue, { type: 'convertRequest', itemId });
  return setLineAnchor({ ...state, queue }, itemId, linePosition);
}

/** The position of a page image is past the last line, so a change to the text starts at its first line. */
function setShowsPages(state: StageState, showsPages: boolean): StageState {
  if (showsPages === state.showsPages) return state;
  const nextState = { ...state, showsPages, followedRange: undefined };
  return showsPages ? nextState : setLineAnchor(nextState, state.queue.currentItem.id, 0);
}

function showLine(state: StageState, itemId: string, linePosition: number): StageState {
  const range = { start: linePosition, end: linePosition + 1 };
  return setLineAnchor(detachOutsideLeaderRange(state, range), itemId, linePosition);
}

function toggleAutoScroll(state: StageState): StageState {
  if (!canAutoScroll(state)) return state;
  const autoScrollStatus = state.autoScrollStatus === 'running' ? 'paused' : 'running';
  return { ...state, autoScrollStatus, scrollsInOneColumn: true };
}

function applyAction(state: StageState, action: StageAction): StageState {
  const currentItemId = state.queue.currentItem.id;
  switch (action.type) {
    case 'updateSource':
      return updateQueue(state, action);
    case 'showItem':
      return updateQueue(detachFromLeader(state, 'otherItem'), action);
    case 'changeKey':
      return updateQueue(detachFromLeader(state, 'withinItem'), action);
    case 'loadSong':
      return loadSong(state, action.itemId, action.song);
    case 'saveItem':
      return action.itemId === currentItemId
        ? updateQueue(state, { type: 'setSongFields', fields: action.fields })
        : state;
    case 'saveRequest':
      return action.requestId === currentItemId
        ? saveRequest(state, action.itemId, action.linePosition)
        : state;
    case 'setShowsPages':
      return setShowsPages(state, action.showsPages);
    case 'setRole':
      return { ...attachToLeader(state), role: action.role };
    case 'updateLedSession':
      return updateLedSession(state, action.ledSession);
    case 'returnToLeader':
      return attachToLeader(state);
    case 'showLine':
      return showLine(state, action.itemId, action.linePosition);
    case 'keepLine':
      return setLineAnchor(state, action.itemId, action.linePosition);
    case 'scrollManually':
      return detachOutsideLeaderRange(state, action.range);
    case 'toggleAutoScroll':
      return toggleAutoScroll(state);
    case 'stopAutoScroll':
      return { ...state, autoScrollStatus: 'stopped' };
    case 'returnToColumns':
      return { ...state, autoScrollStatus: 'stopped', scrollsInOneColumn: false };
    case 'setShownFontSize':
      return { ...state, shownFontSize: action.fontSize };
    case 'setPageNumbers':
      return { ...state, pageNumbers: action.pageNumbers };
    case 'editNote':
      return { ...state, noteEdit: action.noteEdit, openBottomSheet: undefined };
    case 'setBottomSheet':
      return { ...state, openBottomSheet: action.name };
  }
}

function stopUnavailableAutoScroll(state: StageState): StageState {
  return canAutoScroll(state) || state.autoScrollStatus === 'stopped'
    ? state
    : { ...state, autoScrollStatus: 'stopped' };
}

/** The state machine of a running session. */
export function reduceStage(state: StageState, action: StageAction): StageState {
  const visibleRange = action.type === 'updateLedSession' ? action.visibleRange : null;
  return stopUnavailableAutoScroll(followLeader(applyAction(state, action), visibleRange));
}
