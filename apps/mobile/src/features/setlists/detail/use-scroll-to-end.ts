import { useRef, type RefObject } from 'react';
import type { FlatList } from 'react-native';

/** A virtualized list renders new rows in batches, so its height grows more than once. */
const SCROLL_TIMEOUT_MS = 1500;

interface ScrollToEnd<Item> {
  listRef: RefObject<FlatList<Item> | null>;
  /** Call it after appending rows, to bring them into view as they render. */
  scrollToEnd: () => void;
  handleContentSizeChange: (width: number, height: number) => void;
}

export function useScrollToEnd<Item>(): ScrollToEnd<Item> {
  const listRef = useRef<FlatList<Item>>(null);
  const deadlineRef = useRef(0);
  return {
    listRef,
    scrollToEnd() {
      deadlineRef.current = Date.now() + SCROLL_TIMEOUT_MS;
    },
    handleContentSizeChange: (_width: number, height: number) => {
      if (Date.now() < deadlineRef.current)
        listRef.current?.scrollToOffset({ offset: height, animated: false });
    },
  };
}
