import type { SongPage } from '@setlist/protocol';
import {
  useEffectEvent,
  useImperativeHandle,
  useLayoutEffect,
  useRef,
  type ReactElement,
  type ReactNode,
} from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { PageViewer, type PageViewerHandle } from '../../../components/pages/PageViewer.tsx';
import { SPACING } from '../../../ui/tokens.ts';
import type { PageControls } from '../pages/page-controls.ts';
import { usePageFrame } from '../pages/use-page-frame.ts';
import type { SessionSettings } from '../session-settings.ts';
import { findSpread, getAdjacentSpread } from './spreads.ts';

interface ImagePagesProps {
  pages: SongPage[];
  header: ReactNode;
  settings: SessionSettings;
  controls: PageControls;
}

/** Shows a song's page images. A turn first scrolls through a page that does not fit. */
export function ImagePages({ pages, header, settings, controls }: ImagePagesProps): ReactElement {
  const { handleRef, lineAnchor, onLineChange, onLineRangeChange, onPageNumbersChange } = controls;
  const insets = useSafeAreaInsets();
  const { padding, fitsTwoColumns } = usePageFrame();
  const viewerRef = useRef<PageViewerHandle>(null);
  const isCurrent = handleRef !== undefined;
  const pageCount = pages.length;
  // Pages side by side must be whole, because scrolling both at once would skip the top of the second.
  const canShowTwoPages = fitsTwoColumns && settings.pageFit === 'page' && pageCount > 1;
  const columnCount = settings.usesTwoColumns && canShowTwoPages ? 2 : 1;
  const spread = findSpread(lineAnchor.linePosition, { pageCount, columnCount });
  const { firstIndex, lastIndex } = spread;

  useImperativeHandle(handleRef, () => ({
    turnPage(direction) {
      if (viewerRef.current?.scrollScreen(direction)) return spread.range;
      const adjacentSpread = getAdjacentSpread(spread, direction, { pageCount, columnCount });
      if (!adjacentSpread) return null;
      onLineChange(adjacentSpread.range.start);
      return adjacentSpread.range;
    },
  }));

  const reportSpread = useEffectEvent(() => {
    onLineRangeChange?.(spread.range);
    onPageNumbersChange?.({ pageNumber: firstIndex + 1, lastPageNumber: lastIndex + 1, pageCount });
    return () => onPageNumbersChange?.(undefined);
  });
  useLayoutEffect(() => reportSpread(), [isCurrent, firstIndex, lastIndex, pageCount]);

  return (
    <View style={styles.container}>
      <ScrollView alwaysBounceVertical={false} style={styles.header} contentContainerStyle={padding}>
        {header}
      </ScrollView>
      <View style={[styles.viewer, { marginLeft: insets.left, marginRight: insets.right }]}>
        <PageViewer
          ref={viewerRef}
          pages={pages}
          pageIndex={firstIndex}
          columnCount={columnCount}
          fit={settings.pageFit}
          isInverted={settings.invertsPages}
          preloadsNeighbours={isCurrent}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, paddingTop: SPACING.sm },
  header: { flexGrow: 0, flexShrink: 0, maxHeight: '30%' },
  viewer: { flex: 1 },
});
