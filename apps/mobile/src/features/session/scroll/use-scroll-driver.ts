import { useEffect } from 'react';
import type Animated from 'react-native-reanimated';
import {
  cancelAnimation,
  scrollTo,
  useAnimatedReaction,
  useAnimatedRef,
  useAnimatedScrollHandler,
  useFrameCallback,
  useSharedValue,
  withTiming,
  type AnimatedRef,
  type ScrollHandlerProcessed,
  type WithTimingConfig,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { advanceScroll, START_DELAY_MS } from './auto-scroll.ts';

/** Auto-scroll continues this long after a drag and its momentum end. */
const RESUME_DELAY_MS = 600;
/** A scroll event within this distance of `offset` is the rounded or late report of a `scrollTo`. */
const OFFSET_TOLERANCE = 8;
/** Limits the jump after the app was in the background. */
const MAX_FRAME_MS = 250;

interface ScrollDriverOptions {
  isAutoScrolling: boolean;
  pointsPerSecond: number;
  maxOffset: number;
  onAutoScrollEnd: () => void;
  onDrag: () => void;
}

interface ScrollDriver {
  scrollRef: AnimatedRef<Animated.ScrollView>;
  scrollHandler: ScrollHandlerProcessed;
  /** Returns the offset, or the target of the animation in progress. */
  getOffset: () => number;
  animateToOffset: (offset: number, timing: WithTimingConfig) => void;
  /** Gives a drag priority over an animation and over auto-scroll. */
  handleDrag: () => void;
}

/** Moves a scroll view on the UI thread. No frame of auto-scroll or of an animation involves React. */
export function useScrollDriver(options: ScrollDriverOptions): ScrollDriver {
  const { isAutoScrolling, pointsPerSecond, maxOffset, onAutoScrollEnd, onDrag } = options;
  const scrollRef = useAnimatedRef<Animated.ScrollView>();
  const offset = useSharedValue(0);
  const delayMs = useSharedValue(0);
  const animationTarget = useSharedValue<number | null>(null);
  const isDragging = useSharedValue(false);

  const handleDrag = (): void => {
    'worklet';
    cancelAnimation(offset);
    animationTarget.set(null);
    delayMs.set(RESUME_DELAY_MS);
    scheduleOnRN(onDrag);
  };

  const scrollHandler = useAnimatedScrollHandler({
    onBeginDrag: () => {
      isDragging.set(true);
      handleDrag();
    },
    onEndDrag: () => isDragging.set(false),
    onScroll: ({ contentOffset }) => {
      if (animationTarget.get() !== null) return;
      const isAdvancing = isAutoScrolling && delayMs.get() === 0;
      if (isAdvancing && Math.abs(contentOffset.y - offset.get()) <= OFFSET_TOLERANCE) return;
      offset.set(contentOffset.y);
      delayMs.set(RESUME_DELAY_MS);
    },
  });

  useAnimatedReaction(
    () => (animationTarget.get() === null ? null : offset.get()),
    (animatedOffset) => {
      if (animatedOffset !== null) scrollTo(scrollRef, 0, animatedOffset, false);
    },
  );

  const frameCallback = useFrameCallback(({ timeSincePreviousFrame }) => {
    'worklet';
    if (isDragging.get() || animationTarget.get() !== null) return;
    const elapsedMs = Math.min(timeSincePreviousFrame ?? 0, MAX_FRAME_MS);
    const state = advanceScroll({ offset: offset.get(), delayMs: delayMs.get() }, elapsedMs, pointsPerSecond);
    delayMs.set(state.delayMs);
    if (state.delayMs > 0) return;
    offset.set(Math.min(state.offset, maxOffset));
    scrollTo(scrollRef, 0, offset.get(), false);
    if (state.offset >= maxOffset) scheduleOnRN(onAutoScrollEnd);
  }, false);

  useEffect(() => {
    if (isAutoScrolling) {
      delayMs.set(offset.get() < 1 ? START_DELAY_MS : 0);
      // A drag that another gesture cancels may have no end event.
      isDragging.set(false);
    }
    frameCallback.setActive(isAutoScrolling);
  }, [delayMs, frameCallback, isAutoScrolling, isDragging, offset]);

  function animateToOffset(target: number, timing: WithTimingConfig): void {
    animationTarget.set(target);
    offset.set(
      withTiming(target, timing, (isFinished) => {
        if (!isFinished) return;
        scrollTo(scrollRef, 0, target, false);
        animationTarget.set(null);
      }),
    );
  }

  return {
    scrollRef,
    scrollHandler,
    getOffset: () => animationTarget.get() ?? offset.get(),
    animateToOffset,
    handleDrag,
  };
}
