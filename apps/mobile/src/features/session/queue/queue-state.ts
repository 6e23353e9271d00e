import { getShortestShift, isSameShift } from '@setlist/chords';
import { MAX_QUEUE_WINDOW_LENGTH, type QueueWindow, type SessionPosition } from '@setlist/protocol';
import { omit } from 'es-toolkit/object/omit';

import {
  applyQueueWindow,
  isRequest,
  preserveOrder,
  resolvePosition,
  type Direction,
  type QueueItem,
  type QueueSong,
} from '../../../data/session/queue-items.ts';
import { createTemporaryKey, resolveTemporaryKey, type TemporaryKey } from './temporary-key.ts';

export interface QueueState {
  /** The latest items of the setlist, repertoire or song. */
  sourceItems: readonly QueueItem[];
  /** `sourceItems`, with `currentItem` even if the source has changed or removed it. */
  items: readonly QueueItem[];
  /** The item on screen, as it was when it appeared. */
  currentItem: QueueItem;
  /** The pager slot of `currentItem`. Only a step changes it, so a reordered source moves nothing on screen. */
  slotIndex: number;
  /** Temporary key changes, which last until the session ends. */
  keysByItemId: Readonly<Record<string, TemporaryKey>>;
}

export type SongFields = Partial<Omit<QueueSong, 'kind' | 'id'>>;

export type QueueAction =
  | { type: 'updateSource'; sourceItems: readonly QueueItem[]; preservesOrder: boolean }
  | { type: 'showItem'; item: QueueItem }
  | { type: 'showPosition'; position: SessionPosition }
  | { type: 'applyQueueWindow'; queueWindow: QueueWindow }
  | { type: 'setSongFields'; fields: SongFields }
  | { type: 'convertRequest'; itemId: string }
  | { type: 'changeKey'; semitones: number };

function findItemIndex(items: readonly QueueItem[], item: QueueItem | undefined): number {
  return items.findIndex(({ id }) => id === item?.id);
}

/** Returns `items` with `item` replacing the element with its id, or else inserted after `precedingItem`. */
function upsertItem(items: readonly QueueItem[], item: QueueItem, precedingItem?: QueueItem): QueueItem[] {
  if (findItemIndex(items, item) >= 0) return items.map((other) => (other.id === item.id ? item : other));
  const index = findItemIndex(items, precedingItem) + 1;
  return [...items.slice(0, index), item, ...items.slice(index)];
}

/** Rebuilds `items` from `sourceItems`. A `currentItem` that they lack follows its last remaining predecessor. */
function rebuildItems(state: QueueState): QueueState {
  const { sourceItems, items, currentItem } = state;
  const sourceIds = new Set(sourceItems.map(({ id }) => id));
  const precedingItem = items
    .slice(0, findItemIndex(items, currentItem))
    .findLast(({ id }) => sourceIds.has(id));
  return { ...state, items: upsertItem(sourceItems, currentItem, precedingItem) };
}

/** An `item` that the queue lacks is inserted after `precedingItem`. */
function showItem(state: QueueState, item: QueueItem, precedingItem = state.currentItem): QueueState {
  if (item.id === state.currentItem.id) return state;
  const items = upsertItem(state.items, item, precedingItem);
  const distance = findItemIndex(items, item) - findItemIndex(items, state.currentItem);
  const slotIndex = state.slotIndex + (Math.abs(distance) === 1 ? distance : 0);
  return rebuildItems({ ...state, items, currentItem: item, slotIndex });
}

function changeKey(state: QueueState, semitones: number): QueueState {
  const item = state.currentItem;
  if (item.kind !== 'song' || semitones === getSemitones(state, item)) return state;
  return {
    ...state,
    keysByItemId: { ...state.keysByItemId, [item.id]: createTemporaryKey(item, semitones) },
  };
}

/** Returns the shift that gives `item` the sounding key of `position`, also if one of their sheets is rewritten. */
function getPositionShift({ semitones, rewriteSemitones }: SessionPosition, item: QueueItem): number {
  if (item.kind !== 'song' || rewriteSemitones === undefined || item.rewriteSemitones === undefined)
    return semitones;
  const difference = rewriteSemitones - item.rewriteSemitones;
  return difference === 0 ? semitones : getShortestShift(semitones + difference);
}

function showPosition(state: QueueState, position: SessionPosition): QueueState {
  const item = resolvePosition(state.items, position);
  if (!item) return state;
  const precedingItem = resolvePosition(state.items, { itemId: position.afterItemId ?? null, songId: null });
  const nextState = showItem(state, item, precedingItem);
  return changeKey(nextState, getPositionShift(position, nextState.currentItem));
}

function setSongFields(state: QueueState, fields: SongFields): QueueState {
  const item = state.currentItem;
  if (item.kind !== 'song') return state;
  const keysByItemId = 'semitones' in fields ? omit(state.keysByItemId, [item.id]) : state.keysByItemId;
  return rebuildItems({ ...state, currentItem: { ...item, ...fields }, keysByItemId });
}

/** Turns the current request into the item `itemId`, which `sourceItems` may not have yet. */
function convertRequest(state: QueueState, itemId: string): QueueState {
  const request = state.currentItem;
  if (request.kind !== 'song' || !request.isRequest) return state;
  const currentItem = { ...request, id: itemId, isRequest: false, semitones: getSemitones(state, request) };
  const items = state.items
    .filter(({ id }) => id !== itemId)
    .map((item) => (item === request ? currentItem : item));
  return rebuildItems({ ...state, items, currentItem });
}

export function reduceQueue(state: QueueState, action: QueueAction): QueueState {
  switch (action.type) {
    case 'updateSource': {
      const { sourceItems, preservesOrder } = action;
      if (sourceItems === state.sourceItems) return state;
      return rebuildItems({
        ...state,
        sourceItems: preservesOrder ? preserveOrder(sourceItems, state.sourceItems) : sourceItems,
      });
    }
    case 'showItem':
      return showItem(state, action.item);
    case 'showPosition':
      return showPosition(state, action.position);
    case 'applyQueueWindow':
      return rebuildItems({ ...state, sourceItems: applyQueueWindow(state.sourceItems, action.queueWindow) });
    case 'setSongFields':
      return setSongFields(state, action.fields);
    case 'convertRequest':
      return convertRequest(state, action.itemId);
    case 'changeKey':
      return changeKey(state, action.semitones);
  }
}

/** Starts at `position`, or at the first song. `sourceItems` must hold a song. */
export function createQueueState(sourceItems: readonly QueueItem[], position?: SessionPosition): QueueState {
  const currentItem = sourceItems.find(({ kind }) => kind === 'song');
  if (!currentItem) throw new RangeError('sourceItems must contain an item of kind "song"');
  const state = { sourceItems, items: sourceItems, currentItem, slotIndex: 0, keysByItemId: {} };
  return position ? reduceQueue(state, { type: 'showPosition', position }) : state;
}

export function getAdjacentItem(
  { items, currentItem }: QueueState,
  direction: Direction,
): QueueItem | undefined {
  return items[findItemIndex(items, currentItem) + direction];
}

export function getSemitones({ keysByItemId }: QueueState, item: QueueItem): number {
  return item.kind === 'song' ? resolveTemporaryKey(item, keysByItemId[item.id]) : 0;
}

export function hasTemporaryKey(state: QueueState): boolean {
  const item = state.currentItem;
  return item.kind === 'song' && !isSameShift(getSemitones(state, item), item.semitones);
}

export function getItemPosition(item: QueueItem): SessionPosition {
  if (item.kind === 'headings') return { itemId: item.id, songId: null, semitones: 0 };
  const { id, songId, semitones, rewriteSemitones } = item;
  return { itemId: item.isRequest ? null : id, songId, semitones, rewriteSemitones };
}

/** Returns the id of the song item or the last heading before the current item. */
export function getPrecedingItemId(state: QueueState): string | undefined {
  const item = getAdjacentItem(state, -1);
  return item?.kind === 'headings' ? item.headings.at(-1)?.id : item?.id;
}

export function getCurrentPosition(state: QueueState): SessionPosition {
  const { currentItem } = state;
  return {
    ...getItemPosition(currentItem),
    semitones: getSemitones(state, currentItem),
    afterItemId: isRequest(currentItem) ? getPrecedingItemId(state) : undefined,
  };
}

/** Returns the whole order of a queue that fits in a window, and otherwise the items around the current one. */
export function getQueueWindow({ sourceItems, items, currentItem }: QueueState): QueueWindow {
  const centeredIndex = findItemIndex(items, currentItem) - Math.floor(MAX_QUEUE_WINDOW_LENGTH / 2);
  const startIndex = Math.max(0, Math.min(centeredIndex, sourceItems.length - MAX_QUEUE_WINDOW_LENGTH));
  const itemIds = sourceItems.slice(startIndex, startIndex + MAX_QUEUE_WINDOW_LENGTH).map(({ id }) => id);
  return { startIndex, itemIds };
}
