import { useRef, type RefObject } from 'react';
import type { FlatList } from 'react-native';

/** A virtualized list renders new rows in batches, so its height grows more than once. */
const FOLLOW_DURATION_MS = 1500;

interface ListEndFollower<Item> {
  listRef: RefObject<FlatList<Item> | null>;
  /** Call it after appending rows, to bring them into view as they render. */
  followEnd: () => void;
  handleContentSizeChange: (width: number, height: number) => void;
}

export function useFollowListEnd<Item>(): ListEndFollower<Item> {
  const listRef = useRef<FlatList<Item>>(null);
  const deadlineRef = useRef(0);
  return {
    listRef,
    followEnd() {
      deadlineRef.current = Date.now() + FOLLOW_DURATION_MS;
    },
    handleContentSizeChange(_width, height) {
      if (Date.now() < deadlineRef.current)
        listRef.current?.scrollToOffset({ offset: height, animated: false });
    },
  };
}
