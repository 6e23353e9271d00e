import { resolveShift, type SessionPosition } from '@setlist/protocol';

import {
  preserveOrder,
  resolvePosition,
  type Direction,
  type QueueItem,
  type QueueSong,
} from '../../../data/session/queue-items.ts';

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
  keysByItemId: Readonly<Record<string, Pick<QueueSong, 'semitones' | 'rewriteSemitones'>>>;
}

export type QueueAction =
  | { type: 'updateSource'; sourceItems: readonly QueueItem[]; preservesOrder: boolean }
  | { type: 'showItem'; item: QueueItem }
  | { type: 'showPosition'; position: SessionPosition }
  | { type: 'setSongFields'; title: string; originalKey: string | null }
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

function showItem(state: QueueState, item: QueueItem | undefined): QueueState {
  if (!item || item.id === state.currentItem.id) return state;
  const items = upsertItem(state.items, item, state.currentItem);
  const distance = findItemIndex(items, item) - findItemIndex(items, state.currentItem);
  const slotIndex = state.slotIndex + (Math.abs(distance) === 1 ? distance : 0);
  return rebuildItems({ ...state, items, currentItem: item, slotIndex });
}

function changeKey(state: QueueState, semitones: number): QueueState {
  const item = state.currentItem;
  if (item.kind !== 'song' || semitones === getSemitones(state, item)) return state;
  const key = { semitones, rewriteSemitones: item.rewriteSemitones };
  return { ...state, keysByItemId: { ...state.keysByItemId, [item.id]: key } };
}

/** Copies the loaded song's fields to `currentItem`. A leader's request, or a song that arrives late, lacks them. */
function setSongFields(state: QueueState, title: string, originalKey: string | null): QueueState {
  const item = state.currentItem;
  if (item.kind !== 'song' || (item.title === title && item.originalKey === originalKey)) return state;
  return rebuildItems({ ...state, currentItem: { ...item, title, originalKey } });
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
    case 'showPosition': {
      const item = resolvePosition(state.items, action.position);
      return item ? changeKey(showItem(state, item), action.position.semitones) : state;
    }
    case 'setSongFields':
      return setSongFields(state, action.title, action.originalKey);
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
  if (item.kind !== 'song') return 0;
  const key = keysByItemId[item.id];
  return key
    ? resolveShift(key.semitones, key.rewriteSemitones ?? 0, item.rewriteSemitones ?? 0)
    : item.semitones;
}

export function getItemPosition(item: QueueItem): SessionPosition {
  if (item.kind === 'headings') return { itemId: item.id, songId: null, semitones: 0 };
  return { itemId: item.isRequest ? null : item.id, songId: item.songId, semitones: item.semitones };
}

export function getCurrentPosition(state: QueueState): SessionPosition {
  return { ...getItemPosition(state.currentItem), semitones: getSemitones(state, state.currentItem) };
}
