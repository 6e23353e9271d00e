import { useLayoutEffect, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { View, useWindowDimensions, type LayoutChangeEvent, type ScrollViewProps } from 'react-native';
import Animated, {
  useAnimatedRef,
  useAnimatedScrollHandler,
  useComposedEventHandler,
  useSharedValue,
  type AnimatedRef,
  type ScrollHandlerProcessed,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { buildSheetFlow, getFlowLinePosition, getFlowOffset } from './layout/sheet-flow.ts';
import { findRowRange } from './layout/sheet-position.ts';
import type { SheetLayout } from './layout/types.ts';
import type { ChordLongPressHandler, ChordPressHandler } from './row-options.ts';
import { SheetColumns } from './SheetColumns.tsx';
import { SheetRows } from './SheetRows.tsx';

/** The render window moves, and React renders, once per this many points of scrolling. */
const WINDOW_STEP = 320;
/** Rendered below the viewport at step 0. It covers the first frames of a drag, until step 1 has rendered. */
const TOP_OVERSCAN = 80;

/** Step 0 is the very top, where a sheet usually is when it opens or is transposed. */
function getStepIndex(scrollOffset: number): number {
  'worklet';
  return Math.max(0, Math.ceil(scrollOffset / WINDOW_STEP));
}

/** Returns the offsets, within the rows, between which they are rendered. */
function getRenderWindow(stepIndex: number, viewportHeight: number, rowsOffset: number): [number, number] {
  // The viewport is anywhere within the step. One more on each side lets a scroll by one screen show no blank.
  return [
    Math.max(0, stepIndex - 1) * WINDOW_STEP - viewportHeight - rowsOffset,
    stepIndex * WINDOW_STEP + 2 * viewportHeight - rowsOffset,
  ];
}

/** The line that the sheet last scrolled to by itself. It outlasts a layout that is too short to show it at the top. */
interface ScrollAnchor {
  linePosition: number;
  offset: number;
}

interface ChordSheetProps extends Omit<ScrollViewProps, 'children' | 'onScroll'> {
  layout: SheetLayout;
  /** `layout` has the width of one column. */
  columnCount?: number;
  /** The height of the scroll view, or more. Defaults to that of the window. */
  viewportHeight?: number;
  /** A page turn can scroll by a whole screen at once, so that screen is rendered even at the very top. */
  canTurnPage?: boolean;
  header?: ReactNode;
  footer?: ReactNode;
  scrollRef?: AnimatedRef<Animated.ScrollView>;
  /** The result of `useAnimatedScrollHandler`. */
  onScroll?: ScrollHandlerProcessed;
  onChordPress?: ChordPressHandler;
  /** Needs `onChordPress`, which makes the chords buttons. */
  onChordLongPress?: ChordLongPressHandler;
  highlightsFlags?: boolean;
}

/**
 * A scrolling sheet that renders only the rows near the viewport. When `layout` changes, the line at the top stays
 * there, so give each song its own `key`.
 */
export function ChordSheet({
  layout,
  columnCount = 1,
  viewportHeight: providedViewportHeight,
  canTurnPage = false,
  header,
  footer,
  scrollRef: providedScrollRef,
  onScroll,
  onChordPress,
  onChordLongPress,
  highlightsFlags,
  ...scrollViewProps
}: ChordSheetProps): ReactElement {
  const { height: windowHeight } = useWindowDimensions();
  const viewportHeight = providedViewportHeight ?? windowHeight;
  const ownScrollRef = useAnimatedRef<Animated.ScrollView>();
  const scrollRef = providedScrollRef ?? ownScrollRef;
  const scrollOffset = useSharedValue(0);
  const maxScrollOffset = useSharedValue(Infinity);
  const [stepIndex, setStepIndex] = useState(0);
  const [rowsOffset, setRowsOffset] = useState(0);
  const flow = buildSheetFlow(layout, columnCount, viewportHeight);
  const previousFlowRef = useRef(flow);
  const anchorRef = useRef<ScrollAnchor>(undefined);

  const windowScrollHandler = useAnimatedScrollHandler(
    ({ contentOffset, contentSize, layoutMeasurement }) => {
      const previousStepIndex = getStepIndex(scrollOffset.get());
      const nextStepIndex = getStepIndex(contentOffset.y);
      scrollOffset.set(contentOffset.y);
      maxScrollOffset.set(Math.max(0, contentSize.height - layoutMeasurement.height));
      if (nextStepIndex !== previousStepIndex) scheduleOnRN(setStepIndex, nextStepIndex);
    },
  );
  const scrollHandler = useComposedEventHandler([windowScrollHandler, onScroll ?? null]);

  useLayoutEffect(() => {
    const previousFlow = previousFlowRef.current;
    previousFlowRef.current = flow;
    const offset = scrollOffset.get();
    const anchor = anchorRef.current;
    const isAtAnchor =
      anchor !== undefined && Math.abs(Math.min(anchor.offset, maxScrollOffset.get()) - offset) < 1;
    if (!isAtAnchor && (previousFlow === flow || offset <= rowsOffset)) return;
    const linePosition = isAtAnchor
      ? anchor.linePosition
      : getFlowLinePosition(previousFlow, offset - rowsOffset);
    const nextOffset = rowsOffset + getFlowOffset(flow, linePosition);
    anchorRef.current = { linePosition, offset: nextOffset };
    // The last scroll to the anchor may have stopped short of it with no event, so `offset` cannot skip this one.
    if (!isAtAnchor && Math.abs(nextOffset - offset) < 1) return;
    scrollRef.current?.scrollTo({ y: nextOffset, animated: false });
    // A pinch can change `layout` again before the scroll event arrives.
    scrollOffset.set(nextOffset);
    maxScrollOffset.set(Infinity);
    setStepIndex(getStepIndex(nextOffset));
  }, [flow, rowsOffset, scrollOffset, maxScrollOffset, scrollRef]);

  function handleRowsLayout({ nativeEvent }: LayoutChangeEvent): void {
    setRowsOffset(nativeEvent.layout.y);
  }

  const [startOffset, endOffset] =
    stepIndex === 0 && !canTurnPage
      ? [0, viewportHeight + TOP_OVERSCAN - rowsOffset]
      : getRenderWindow(stepIndex, viewportHeight, rowsOffset);
  const { startIndex, endIndex } = findRowRange(layout, startOffset, endOffset);
  const rowsProps = { layout, highlightsFlags, onChordPress, onChordLongPress };
  return (
    <Animated.ScrollView
      testID="chord-sheet"
      tabIndex={0}
      {...scrollViewProps}
      ref={scrollRef}
      onScroll={scrollHandler}
    >
      {header}
      <View
        onLayout={handleRowsLayout}
        style={{ height: flow.height, paddingTop: flow.pages ? 0 : layout.rows[startIndex]?.offset }}
      >
        {flow.pages ? (
          flow.pages.map(
            (page, pageIndex) =>
              page.offset < endOffset &&
              page.offset + page.height > startOffset && (
                <SheetColumns key={pageIndex} page={page} {...rowsProps} />
              ),
          )
        ) : (
          <SheetRows startIndex={startIndex} endIndex={endIndex} {...rowsProps} />
        )}
      </View>
      {footer}
    </Animated.ScrollView>
  );
}
