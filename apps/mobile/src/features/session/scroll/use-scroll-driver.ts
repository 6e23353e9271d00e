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
/** A smaller difference between two offsets is a rounding error. */
const MIN_SCROLL_DISTANCE = 1;
/** A drag that another gesture cancels may have no end event, so it also ends this long after its last movement. */
const DRAG_TIMEOUT_MS = 1000;
/** Limits the jump after the app was in the background. */
const MAX_FRAME_MS = 250;

interface ScrollDriverOptions {
  isAutoScrolling: boolean;
  pointsPerSecond: number;
  maxOffset: number;
  /** Auto-scroll waits at this offset, and ends only at `maxOffset`. */
  maxAutoScrollOffset: number;
  onAutoScrollEnd: () => void;
  /** Called for the movement of a drag, its momentum and auto-scroll, and not for that of `animateToOffset`. */
  onScroll: (offset: number, isManual: boolean) => void;
}

interface ScrollDriver {
  scrollRef: AnimatedRef<Animated.ScrollView>;
  scrollHandler: ScrollHandlerProcessed;
  /** Returns the offset, or the target of the animation in progress. */
  getOffset: () => number;
  animateToOffset: (offset: number, timing: WithTimingConfig) => void;
  /** Gives a drag priority over an animation and over auto-scroll. */
  handleDrag: () => void;
  isBeingDragged: () => boolean;
}

/** Moves a scroll view on the UI thread. No frame of auto-scroll or of an animation involves React. */
export function useScrollDriver(options: ScrollDriverOptions): ScrollDriver {
  const { isAutoScrolling, pointsPerSecond, maxOffset, maxAutoScrollOffset, onAutoScrollEnd, onScroll } =
    options;
  const scrollRef = useAnimatedRef<Animated.ScrollView>();
  const offset = useSharedValue(0);
  const delayMs = useSharedValue(0);
  const animationTarget = useSharedValue<number | null>(null);
  const isDragging = useSharedValue(false);
  const lastFrameTime = useSharedValue<number | null>(null);
  const lastDragTime = useSharedValue(0);

  const handleDrag = (): void => {
    'worklet';
    cancelAnimation(offset);
    animationTarget.set(null);
    delayMs.set(RESUME_DELAY_MS);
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
      if (Math.abs(contentOffset.y - offset.get()) < MIN_SCROLL_DISTANCE) return;
      if (isDragging.get()) lastDragTime.set(Date.now());
      scheduleOnRN(onScroll, contentOffset.y, true);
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

  const frameCallback = useFrameCallback(({ timestamp }) => {
    'worklet';
    // `timeSincePreviousFrame` is null after every change of this callback, which would slow the scroll.
    const elapsedMs = Math.min(timestamp - (lastFrameTime.get() ?? timestamp), MAX_FRAME_MS);
    lastFrameTime.set(timestamp);
    if (isDragging.get() || animationTarget.get() !== null) return;
    const state = advanceScroll({ offset: offset.get(), delayMs: delayMs.get() }, elapsedMs, pointsPerSecond);
    delayMs.set(state.delayMs);
    if (state.delayMs > 0) return;
    const previousOffset = offset.get();
    const nextOffset = Math.min(state.offset, Math.max(previousOffset, maxAutoScrollOffset), maxOffset);
    offset.set(nextOffset);
    if (Math.round(nextOffset) !== Math.round(previousOffset)) scheduleOnRN(onScroll, nextOffset, false);
    scrollTo(scrollRef, 0, offset.get(), false);
    if (nextOffset >= maxOffset) scheduleOnRN(onAutoScrollEnd);
  }, false);

  useEffect(() => {
    if (isAutoScrolling) {
      delayMs.set(offset.get() < 1 ? START_DELAY_MS : 0);
      lastFrameTime.set(null);
      isDragging.set(false);
    }
    frameCallback.setActive(isAutoScrolling);
  }, [delayMs, frameCallback, isAutoScrolling, isDragging, lastFrameTime, offset]);

  function getOffset(): number {
    return animationTarget.get() ?? offset.get();
  }

  function animateToOffset(target: number, timing: WithTimingConfig): void {
    if (Math.abs(target - getOffset()) < MIN_SCROLL_DISTANCE) return;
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
    getOffset,
    isBeingDragged: () => isDragging.get() && Date.now() - lastDragTime.get() < DRAG_TIMEOUT_MS,
    animateToOffset,
    handleDrag,
  };
}
