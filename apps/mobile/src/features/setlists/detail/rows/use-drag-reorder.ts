import { useReducer } from 'react';
import type { ReorderableListDragEndEvent, ReorderableListProps } from 'react-native-reorderable-list';
import { scheduleOnRN } from 'react-native-worklets';

import type { SetlistItemDetail } from '../../../../data/setlists/setlist-items.ts';
import { useServices } from '../../../../services/services-context.tsx';
import type { ItemActions } from '../use-item-actions.ts';
import { IDLE_DRAG, reduceDrag } from './drag-state.ts';

const ANIMATION_DURATION_MS = 200;
const DROP_TIMEOUT_MS = ANIMATION_DURATION_MS + 100;

type DragProps = Pick<
  ReorderableListProps<SetlistItemDetail>,
  'data' | 'keyExtractor' | 'animationDuration' | 'onDragStart' | 'onDragEnd' | 'onReorder'
>;

/**
 * Returns the list props that reorder `items` by dragging. From the start of a drag until its move is stored,
 * `data` is a snapshot, so that a bandmate's edit cannot shift the indexes and the old order never flashes back.
 */
export function useDragReorder(items: SetlistItemDetail[], moveItem: ItemActions['moveItem']): DragProps {
  const { haptics } = useServices();
  const [{ snapshot, remountCount }, dispatch] = useReducer(reduceDrag, IDLE_DRAG);
  const data = snapshot ?? items;

  function startDrag(): void {
    dispatch({ type: 'started', items });
    haptics.playEffect('impactLight');
  }

  // The move is stored here because the list skips `onReorder` for a row that is released exactly on its slot.
  async function finishDrag(fromIndex: number, toIndex: number): Promise<void> {
    dispatch({ type: 'dropped', fromIndex, toIndex });
    const dropAnimation = new Promise((resolve) => setTimeout(resolve, DROP_TIMEOUT_MS));
    await Promise.all([moveItem(data, fromIndex, toIndex), dropAnimation]);
    dispatch({ type: 'settled' });
  }

  return {
    data,
    animationDuration: ANIMATION_DURATION_MS,
    keyExtractor: (item) => `${item.id}:${remountCount}`,
    onDragStart: () => {
      'worklet';
      scheduleOnRN(startDrag);
    },
    onDragEnd: ({ from, to }: ReorderableListDragEndEvent) => {
      'worklet';
      scheduleOnRN(finishDrag, from, to);
    },
    onReorder: ({ from, to }) => dispatch({ type: 'reordered', fromIndex: from, toIndex: to }),
  };
}
