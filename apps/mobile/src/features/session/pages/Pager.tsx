import { useEffect, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';

import type { QueueItem } from '../../../data/session/queue-items.ts';
import { getAdjacentItem, type QueueState } from '../queue/queue-state.ts';
import { SLIDE_TIMING, usePagerGesture, type PagerGestureProps } from './use-pager-gesture.ts';

/** Relative to the current item. */
const SLOT_OFFSETS = [-1, 0, 1];

interface SlotProps {
  slotIndex: number;
  slotPosition: SharedValue<number>;
  isCurrent: boolean;
  children: ReactNode;
}

function Slot({ slotIndex, slotPosition, isCurrent, children }: SlotProps): ReactElement {
  const { width } = useWindowDimensions();
  const translation = useAnimatedStyle(() => ({
    transform: [{ translateX: (slotIndex - slotPosition.get()) * width }],
  }));
  return (
    <Animated.View
      testID={isCurrent ? 'current-page' : 'adjacent-page'}
      aria-hidden={!isCurrent}
      style={[StyleSheet.absoluteFill, translation]}
    >
      {children}
    </Animated.View>
  );
}

interface PagerProps extends PagerGestureProps {
  queue: QueueState;
  renderPage: (item: QueueItem, isCurrent: boolean) => ReactNode;
}

/** Shows the current item, and renders its two neighbours off screen. */
export function Pager({ queue, renderPage, ...gestureProps }: PagerProps): ReactElement {
  const { currentItem, slotIndex } = queue;
  const previousItem = getAdjacentItem(queue, -1);
  const nextItem = getAdjacentItem(queue, 1);
  const slotPosition = useSharedValue(slotIndex);
  const gesture = usePagerGesture({
    ...gestureProps,
    slotIndex,
    slotPosition,
    hasPrevious: previousItem !== undefined,
    hasNext: nextItem !== undefined,
  });

  useEffect(() => {
    slotPosition.set(withTiming(slotIndex, SLIDE_TIMING));
  }, [slotIndex, slotPosition]);

  function renderSlot(offset: number): ReactElement | null {
    const item = queue.items[queue.items.indexOf(currentItem) + offset];
    if (!item) return null;
    return (
      <Slot key={item.id} slotIndex={slotIndex + offset} slotPosition={slotPosition} isCurrent={offset === 0}>
        {renderPage(item, offset === 0)}
      </Slot>
    );
  }

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View collapsable={false} style={styles.pager}>
        {SLOT_OFFSETS.map(renderSlot)}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({ pager: { flex: 1, overflow: 'hidden' } });
