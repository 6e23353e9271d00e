import { getAdjacentItem, reduceQueue, type QueueAction } from '../queue/queue-state.ts';
import type { StageState } from './stage-state.ts';

export function setLineAnchor(state: StageState, itemId: string, linePosition: number): StageState {
  return { ...state, lineAnchorsByItemId: { ...state.lineAnchorsByItemId, [itemId]: { linePosition } } };
}

/** Applies `action` to the queue. A change of item resets the state that belongs to one item. */
export function updateQueue(state: StageState, action: QueueAction): StageState {
  const queue = reduceQueue(state.queue, action);
  if (queue === state.queue) return state;
  const { currentItem } = queue;
  if (currentItem.id === state.queue.currentItem.id) return { ...state, queue };
  const hasSong = currentItem.kind === 'song' && currentItem.title !== null;
  const nextState: StageState = {
    ...state,
    queue,
    songSnapshot: undefined,
    showsPages: false,
    followedRange: undefined,
    autoScrollStatus: 'stopped',
    scrollsInOneColumn: false,
    openBottomSheet: state.openBottomSheet === 'key' && !hasSong ? undefined : state.openBottomSheet,
  };
  const isStepBack = currentItem.id === getAdjacentItem(state.queue, -1)?.id;
  const hasAnchor = currentItem.id in state.lineAnchorsByItemId;
  return isStepBack && hasAnchor ? nextState : setLineAnchor(nextState, currentItem.id, 0);
}
