import {
  useImperativeHandle,
  useLayoutEffect,
  useMemo,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { SPACING } from '../../../ui/tokens.ts';
import { SheetRows } from '../../sheet/chord-sheet/SheetRows.tsx';
import { useSheetLayout } from '../../sheet/chord-sheet/use-sheet-layout.ts';
import type { PlayerSheet } from '../../sheet/use-player-sheet.ts';
import type { PageControls } from './page-controls.ts';
import { COLUMNS_PER_PAGE, findPageIndex, paginateSheet } from './paginate-sheet.ts';
import { usePageFrame } from './use-page-frame.ts';

const COLUMN_GAP = 40;

interface PagedSheetProps {
  sheet: PlayerSheet;
  fontSize: number;
  header: ReactNode;
  controls: PageControls;
}

/** Shows a song as pages of two columns, which turn and do not scroll. */
export function PagedSheet({ sheet, fontSize, header, controls }: PagedSheetProps): ReactElement {
  const { handleRef, leaderLinePosition, onPageNumbersChange } = controls;
  const { padding, contentWidth } = usePageFrame();
  const width = (contentWidth - COLUMN_GAP) / COLUMNS_PER_PAGE;
  const layout = useSheetLayout({ lines: sheet.lines, notation: sheet.notation, fontSize, width });
  const [columnHeight, setColumnHeight] = useState(0);
  // A line and not a page index, so that it stays on screen when the pages are laid out again.
  const [linePosition, setLinePosition] = useState(0);
  if (leaderLinePosition !== null && leaderLinePosition !== linePosition) setLinePosition(leaderLinePosition);

  const pages = useMemo(
    () => (columnHeight > 0 ? paginateSheet(layout, columnHeight) : []),
    [layout, columnHeight],
  );
  const pageIndex = findPageIndex(pages, linePosition);
  const pageCount = Math.max(1, pages.length);
  const page = pages[pageIndex];

  useImperativeHandle(handleRef, () => ({
    turnPage(direction) {
      const adjacentPage = pages[pageIndex + direction];
      if (adjacentPage) setLinePosition(adjacentPage.linePosition);
      return adjacentPage !== undefined;
    },
    getLinePosition: () => (page && pageCount > 1 ? page.linePosition : null),
  }));

  useLayoutEffect(() => {
    onPageNumbersChange?.({ pageNumber: pageIndex + 1, pageCount });
    return () => onPageNumbersChange?.(undefined);
  }, [onPageNumbersChange, pageIndex, pageCount]);

  return (
    <View style={[styles.page, padding]}>
      <ScrollView alwaysBounceVertical={false} style={styles.header}>
        {header}
      </ScrollView>
      <View
        testID="sheet-columns"
        onLayout={({ nativeEvent }) => setColumnHeight(nativeEvent.layout.height)}
        style={styles.columns}
      >
        {page?.columns.map(({ startIndex, endIndex, height }) => (
          <View
            key={startIndex}
            testID="sheet-column"
            style={[styles.column, { height, transform: [{ scale: Math.min(1, columnHeight / height) }] }]}
          >
            <SheetRows layout={layout} startIndex={startIndex} endIndex={endIndex} />
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, paddingTop: SPACING.lg },
  header: { flexGrow: 0, maxHeight: '30%' },
  columns: { flex: 1, flexDirection: 'row', gap: COLUMN_GAP, overflow: 'hidden' },
  column: { transformOrigin: 'left top' },
});
