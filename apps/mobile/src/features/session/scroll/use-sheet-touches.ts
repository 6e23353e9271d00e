import { useRef, useState } from 'react';
import type { ScrollViewProps } from 'react-native';

/** A finger moves a little during a tap, and Android reports all of that movement. */
const MIN_DRAG_DISTANCE = 8;

type TouchProps = Pick<
  ScrollViewProps,
  'scrollEnabled' | 'onTouchStart' | 'onTouchMove' | 'onTouchEnd' | 'onTouchCancel'
>;

/**
 * Returns the scroll view props that call `onDrag` for a vertical drag, and lock the view under two fingers.
 * A scroll view claims a touch sooner than a pinch does, and would cancel every pinch that is not horizontal.
 */
export function useSheetTouches(onDrag: () => void): TouchProps {
  const [isPinching, setIsPinching] = useState(false);
  const startYRef = useRef(0);

  return {
    scrollEnabled: !isPinching,
    onTouchStart: ({ nativeEvent: { touches } }) => {
      startYRef.current = touches[0]?.pageY ?? 0;
      setIsPinching(touches.length > 1);
    },
    onTouchMove: ({ nativeEvent: { touches } }) => {
      const [touch, secondTouch] = touches;
      if (touch && !secondTouch && Math.abs(touch.pageY - startYRef.current) > MIN_DRAG_DISTANCE) onDrag();
    },
    onTouchEnd: () => setIsPinching(false),
    onTouchCancel: () => setIsPinching(false),
  };
}
