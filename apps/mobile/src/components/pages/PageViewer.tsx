import type { SongPage } from '@setlist/protocol';
import { useImperativeHandle, useState, type ReactElement, type Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';

import type { Size } from '../../services/images/image-size.ts';
import { layOutSpread, type PageFit, type SpreadLayout } from './page-layout.ts';
import { SongPageImage } from './SongPageImage.tsx';
import { usePageTransform, useZoom, type Zoom } from './use-page-zoom.ts';

/** From the current spread. Its neighbours are decoded in advance, and no other page is in memory. */
const MOUNTED_OFFSETS = [-1, 0, 1];

export interface PageViewerHandle {
  /** Scrolls most of a screen of a page that does not fit. Returns false at that end of the page. */
  scrollScreen(direction: 1 | -1): boolean;
}

interface SpreadProps {
  ref?: Ref<PageViewerHandle>;
  layout: SpreadLayout;
  firstPageIndex: number;
  /** From the current spread. */
  offset: number;
  viewport: Size;
  zoom: Zoom;
  isInverted: boolean;
}

/** The pages that are on screen together. */
function Spread({
  ref,
  layout,
  firstPageIndex,
  offset,
  viewport,
  zoom,
  isInverted,
}: SpreadProps): ReactElement {
  const { pages, ...contentStyle } = layout;
  const { gesture, style, scrollScreen } = usePageTransform(zoom, layout, viewport, offset < 0);
  useImperativeHandle(ref, () => ({ scrollScreen }));
  return (
    <View aria-hidden={offset !== 0} style={[StyleSheet.absoluteFill, offset !== 0 && styles.hidden]}>
      <GestureDetector gesture={gesture}>
        <View collapsable={false} style={StyleSheet.absoluteFill}>
          <Animated.View style={[styles.spread, contentStyle, style]}>
            {pages.map(({ page, size }, index) => (
              <SongPageImage
                key={page.id}
                page={page}
                pageNumber={firstPageIndex + index + 1}
                size={size}
                isInverted={isInverted}
                isZoomable
              />
            ))}
          </Animated.View>
        </View>
      </GestureDetector>
    </View>
  );
}

interface PageViewerProps {
  ref?: Ref<PageViewerHandle>;
  pages: SongPage[];
  pageIndex: number;
  /** The number of pages side by side. */
  columnCount?: number;
  fit?: PageFit;
  isInverted?: boolean;
  preloadsNeighbours?: boolean;
}

/** Fills its parent with page `pageIndex`, which can be pinched and panned. The caller turns the pages. */
export function PageViewer(props: PageViewerProps): ReactElement {
  const {
    ref,
    pages,
    pageIndex,
    columnCount = 1,
    fit = 'page',
    isInverted = false,
    preloadsNeighbours = true,
  } = props;
  const [viewport, setViewport] = useState<Size>();
  const zoom = useZoom();

  function renderSpread(offset: number): ReactElement | null {
    const firstPageIndex = (Math.floor(pageIndex / columnCount) + offset) * columnCount;
    if (!viewport || !pages[firstPageIndex] || (offset !== 0 && !preloadsNeighbours)) return null;
    return (
      <Spread
        key={firstPageIndex}
        ref={offset === 0 ? ref : undefined}
        layout={layOutSpread(
          pages.slice(firstPageIndex, firstPageIndex + columnCount),
          viewport,
          fit,
          columnCount,
        )}
        firstPageIndex={firstPageIndex}
        offset={offset}
        viewport={viewport}
        zoom={zoom}
        isInverted={isInverted}
      />
    );
  }

  return (
    <View
      testID="page-viewer"
      onLayout={({ nativeEvent: { layout } }) => setViewport({ width: layout.width, height: layout.height })}
      style={styles.viewer}
    >
      {MOUNTED_OFFSETS.map(renderSpread)}
    </View>
  );
}

const styles = StyleSheet.create({
  viewer: { flex: 1, overflow: 'hidden' },
  hidden: { opacity: 0, pointerEvents: 'none' },
  spread: {
    position: 'absolute',
    flexDirection: 'row',
    alignItems: 'flex-start',
    transformOrigin: 'left top',
  },
});
