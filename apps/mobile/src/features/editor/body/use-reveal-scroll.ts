import { useRef, useState, type ComponentRef, type RefObject } from 'react';
import type { ScrollView, ScrollViewProps } from 'react-native';

import { getRevealingOffset, type TextRange } from './body-geometry.ts';

interface RevealScroll {
  scrollProps: ScrollViewProps & { ref: RefObject<ComponentRef<typeof ScrollView> | null> };
  viewportLength: number;
  /** Scrolls as little as needed to show `range`, which is in points. */
  revealRange: (range: TextRange) => void;
}

/** Tracks a `ScrollView` that scrolls along `axis`. */
export function useRevealScroll(axis: 'x' | 'y'): RevealScroll {
  const scrollRef = useRef<ComponentRef<typeof ScrollView>>(null);
  const offsetRef = useRef(0);
  const [viewportLength, setViewportLength] = useState(0);

  function revealRange(range: TextRange): void {
    const offset = getRevealingOffset(range, offsetRef.current, viewportLength);
    if (offset !== offsetRef.current) scrollRef.current?.scrollTo({ [axis]: offset, animated: false });
  }

  return {
    viewportLength,
    revealRange,
    scrollProps: {
      ref: scrollRef,
      horizontal: axis === 'x',
      keyboardShouldPersistTaps: 'always',
      nestedScrollEnabled: true,
      scrollEventThrottle: 16,
      onLayout: ({ nativeEvent: { layout } }) =>
        setViewportLength(axis === 'x' ? layout.width : layout.height),
      onScroll: ({ nativeEvent }) => {
        offsetRef.current = nativeEvent.contentOffset[axis];
      },
    },
  };
}
