import { useCallback, useRef, useState } from 'react';
import {
  reorderItems,
  type ReorderableListDragEndEvent,
  type ReorderableListProps,
} from 'react-native-reorderable-list';
import { scheduleOnRN } from 'react-native-worklets';
import useLatestCallback from 'use-latest-callback';

import type { SetlistItemDetail } from '../../../data/setlists/setlist-items.ts';
import { useServices } from '../../../services/services-context.tsx';
import type { ItemActions } from './use-item-actions.ts';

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
  const [snapshot, setSnapshot] = useState<SetlistItemDetail[] | null>(null);
  const [remountCount, setRemountCount] = useState(0);
  const currentDragRef = useRef({ isReordered: false });
  const data = snapshot ?? items;

  const startDrag = useLatestCallback(() => {
    currentDragRef.current = { isReordered: false };
    setSnapshot(data);
    haptics.playEffect('impactLight');
  });
  // Every row renders again when the identity of `onDragStart` changes.
  const onDragStart = useCallback(() => {
    'worklet';
    scheduleOnRN(startDrag);
  }, [startDrag]);

  // The move is stored here because the list skips `onReorder` for a row that is released exactly on its slot.
  // Its cells then keep their translations until they remount.
  async function finishDrag(fromIndex: number, toIndex: number): Promise<void> {
    const drag = currentDragRef.current;
    const dropAnimation = new Promise((resolve) => setTimeout(resolve, DROP_TIMEOUT_MS));
    await Promise.all([moveItem(data, fromIndex, toIndex), dropAnimation]);
    if (fromIndex !== toIndex && !drag.isReordered) setRemountCount((count) => count + 1);
    if (currentDragRef.current === drag) setSnapshot(null);
  }

  return {
    data,
    animationDuration: ANIMATION_DURATION_MS,
    keyExtractor: useCallback((item: SetlistItemDetail) => `${item.id}:${remountCount}`, [remountCount]),
    onDragStart,
    onDragEnd: ({ from, to }: ReorderableListDragEndEvent) => {
      'worklet';
      scheduleOnRN(finishDrag, from, to);
    },
    onReorder: ({ from, to }) => {
      currentDragRef.current.isReordered = true;
      setSnapshot((current) => current && reorderItems(current, from, to));
    },
  };
}
