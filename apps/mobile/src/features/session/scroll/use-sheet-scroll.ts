import { useEffect, useEffectEvent, useImperativeHandle, useState } from 'react';
import type { ScrollViewProps } from 'react-native';
import type Animated from 'react-native-reanimated';
import { clamp, Easing, type AnimatedRef, type ScrollHandlerProcessed } from 'react-native-reanimated';

import { SPACING } from '../../../ui/tokens.ts';
import { LINE_INTERVAL_MS } from '../follow/led-session-client.ts';
import type { PageControls } from '../pages/page-controls.ts';
import { usePageFrame } from '../pages/use-page-frame.ts';
import { getPointsPerSecond, type ScrollRate } from './auto-scroll.ts';
import type { LineScale } from './line-scale.ts';
import { useScrollDriver } from './use-scroll-driver.ts';
import { useSheetTouches } from './use-sheet-touches.ts';

/** The fraction of the viewport that a pedal press scrolls. The rest keeps the line being sung in view. */
const PAGE_TURN_RATIO = 0.75;
const PAGE_TURN_TIMING = { duration: 280, easing: Easing.out(Easing.cubic) };
/** Outlasts the interval between a leader's messages, so that their steps join into one movement. */
const FOLLOW_TIMING = { duration: LINE_INTERVAL_MS * 1.25, easing: Easing.linear };
const CONTENT_PADDING = { paddingTop: SPACING.md, paddingBottom: SPACING.xxl };

interface SheetScroll {
  scrollRef: AnimatedRef<Animated.ScrollView>;
  scrollViewProps: Omit<ScrollViewProps, 'onScroll'> & { onScroll: ScrollHandlerProcessed };
}

/** Connects the scroll view of a page to auto-scroll, the pedal and the leader. */
export function useSheetScroll(controls: PageControls, lineScale: LineScale, rate: ScrollRate): SheetScroll {
  const { handleRef, isAutoScrolling, leaderLinePosition, onAutoScrollEnd, onDrag } = controls;
  const { padding } = usePageFrame();
  const [viewportHeight, setViewportHeight] = useState(0);
  const [contentHeight, setContentHeight] = useState(0);
  const maxOffset = Math.max(0, contentHeight - viewportHeight);
  const pointsPerSecond = getPointsPerSecond(rate, {
    averageLineHeight: lineScale.averageLineHeight,
    maxOffset,
  });
  const { scrollRef, scrollHandler, getOffset, animateToOffset, handleDrag } = useScrollDriver({
    isAutoScrolling,
    pointsPerSecond,
    maxOffset,
    onAutoScrollEnd,
    onDrag,
  });

  const touchProps = useSheetTouches(handleDrag);

  useImperativeHandle(handleRef, () => ({
    turnPage(direction) {
      const offset = getOffset();
      const hiddenTextHeight =
        direction > 0
          ? maxOffset - offset - CONTENT_PADDING.paddingBottom
          : offset - CONTENT_PADDING.paddingTop;
      if (hiddenTextHeight <= 0) return false;
      animateToOffset(
        clamp(offset + direction * viewportHeight * PAGE_TURN_RATIO, 0, maxOffset),
        PAGE_TURN_TIMING,
      );
      return true;
    },
    getLinePosition: () =>
      maxOffset > CONTENT_PADDING.paddingBottom
        ? lineScale.getLinePosition(clamp(getOffset() / maxOffset, 0, 1))
        : null,
  }));

  const leaderOffset =
    leaderLinePosition === null || maxOffset === 0
      ? null
      : lineScale.getProgress(leaderLinePosition) * maxOffset;
  const followOffset = useEffectEvent((offset: number) => animateToOffset(offset, FOLLOW_TIMING));
  useEffect(() => {
    if (leaderOffset !== null) followOffset(leaderOffset);
  }, [leaderOffset]);

  return {
    scrollRef,
    scrollViewProps: {
      contentContainerStyle: [padding, CONTENT_PADDING],
      showsVerticalScrollIndicator: false,
      onScroll: scrollHandler,
      onLayout: ({ nativeEvent }) => setViewportHeight(nativeEvent.layout.height),
      onContentSizeChange: (_width, height) => setContentHeight(height),
      ...touchProps,
    },
  };
}
