import { END_LINE_POSITION } from '@setlist/protocol';
import { useEffectEvent, useImperativeHandle, useLayoutEffect, useRef, useState } from 'react';
import type { LayoutChangeEvent, ScrollViewProps } from 'react-native';
import type Animated from 'react-native-reanimated';
import {
  Easing,
  type AnimatedRef,
  type ScrollHandlerProcessed,
  type WithTimingConfig,
} from 'react-native-reanimated';

import { LINE_INTERVAL_MS } from '../follow/led-session-client.ts';
import type { PageControls } from '../pages/page-controls.ts';
import { usePageFrame } from '../pages/use-page-frame.ts';
import { getPointsPerSecond, type ScrollRate } from './auto-scroll.ts';
import type { LineScale } from './line-scale.ts';
import {
  CONTENT_PADDING,
  getOffsetWithLineAtBottom,
  getOffsetWithLineAtTop,
  getPageTurnOffset,
  getTopLinePosition,
  getVisibleRange,
} from './scroll-geometry.ts';
import { useScrollDriver } from './use-scroll-driver.ts';
import { useSheetTouches } from './use-sheet-touches.ts';

const PAGE_TURN_TIMING = { duration: 280, easing: Easing.out(Easing.cubic) };
/** Outlasts the interval between a leader's messages, so that their steps join into one movement. */
const ANCHOR_TIMING = { duration: LINE_INTERVAL_MS * 1.25, easing: Easing.linear };
const IMMEDIATE_TIMING = { duration: 0 };

interface SheetScroll {
  scrollRef: AnimatedRef<Animated.ScrollView>;
  scrollViewProps: Omit<ScrollViewProps, 'onScroll'> & { onScroll: ScrollHandlerProcessed };
  /** For the view that holds everything above the first line. */
  onHeaderLayout: (event: LayoutChangeEvent) => void;
}

/** Connects the scroll view of a page to `controls`. */
export function useSheetScroll(controls: PageControls, lineScale: LineScale, rate: ScrollRate): SheetScroll {
  const { handleRef, lineAnchor, isAutoScrolling, autoScrollEndLine = END_LINE_POSITION } = controls;
  const { padding } = usePageFrame();
  const [viewportHeight, setViewportHeight] = useState(0);
  const [contentHeight, setContentHeight] = useState(0);
  const [headerHeight, setHeaderHeight] = useState(0);
  /** True until the player or auto-scroll moves away from `lineAnchor`. */
  const isAtAnchorRef = useRef(true);
  const isMeasured = viewportHeight > 0 && contentHeight > 0;
  const maxOffset = isMeasured ? Math.max(0, contentHeight - viewportHeight) : 0;
  const geometry = {
    lineScale,
    textOffset: CONTENT_PADDING.paddingTop + headerHeight,
    viewportHeight,
    maxOffset,
  };

  function reportRange(offset: number): void {
    if (isMeasured) controls.onLineRangeChange?.(getVisibleRange(geometry, offset));
  }

  const driver = useScrollDriver({
    isAutoScrolling,
    pointsPerSecond: getPointsPerSecond(rate, { averageLineHeight: lineScale.averageLineHeight, maxOffset }),
    maxOffset,
    maxAutoScrollOffset: getOffsetWithLineAtBottom(geometry, autoScrollEndLine),
    onAutoScrollEnd: () => controls.onAutoScrollEnd?.(),
    onScroll(offset, isManual) {
      isAtAnchorRef.current = false;
      reportRange(offset);
      if (isManual && isMeasured) controls.onManualScroll?.(getVisibleRange(geometry, offset));
    },
  });
  const touchProps = useSheetTouches(driver.handleDrag);

  function scrollToOffset(offset: number, timing: WithTimingConfig): void {
    driver.animateToOffset(offset, timing);
    reportRange(offset);
  }

  useImperativeHandle(handleRef, () => ({
    turnPage(direction) {
      const offset = getPageTurnOffset(geometry, driver.getOffset(), direction);
      if (offset === null) return null;
      isAtAnchorRef.current = false;
      scrollToOffset(offset, PAGE_TURN_TIMING);
      return getVisibleRange(geometry, offset);
    },
  }));

  const showAnchor = useEffectEvent(() => {
    if (driver.isBeingDragged()) return;
    isAtAnchorRef.current = true;
    scrollToOffset(getOffsetWithLineAtTop(geometry, lineAnchor.linePosition), ANCHOR_TIMING);
  });
  useLayoutEffect(() => showAnchor(), [lineAnchor]);

  // The sizes arrive in separate events, and each can change the offset of `lineAnchor` and the visible range.
  const handleResize = useEffectEvent(() => {
    if (isAtAnchorRef.current)
      scrollToOffset(getOffsetWithLineAtTop(geometry, lineAnchor.linePosition), IMMEDIATE_TIMING);
    else reportRange(driver.getOffset());
  });
  const isCurrent = handleRef !== undefined;
  useLayoutEffect(() => handleResize(), [isCurrent, viewportHeight, contentHeight, headerHeight]);

  const keepLine = useEffectEvent(() => {
    if (!isAtAnchorRef.current) controls.onLineChange(getTopLinePosition(geometry, driver.getOffset()));
  });
  useLayoutEffect(() => () => keepLine(), []);

  return {
    scrollRef: driver.scrollRef,
    onHeaderLayout: ({ nativeEvent }) => setHeaderHeight(nativeEvent.layout.height),
    scrollViewProps: {
      contentContainerStyle: [padding, CONTENT_PADDING],
      showsVerticalScrollIndicator: false,
      onScroll: driver.scrollHandler,
      onLayout: ({ nativeEvent }) => setViewportHeight(nativeEvent.layout.height),
      onContentSizeChange: (_width, height) => setContentHeight(height),
      ...touchProps,
    },
  };
}
