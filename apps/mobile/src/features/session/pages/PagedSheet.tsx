import { useState, type ReactElement, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { SheetRows } from '../../../components/chord-sheet/SheetRows.tsx';
import { useSheetLayout } from '../../../components/chord-sheet/use-sheet-layout.ts';
import type { PlayerSheet } from '../../../data/song-views/use-player-sheet.ts';
import { SPACING } from '../../../ui/tokens.ts';
import type { PageControls } from './page-controls.ts';
import { COLUMNS_PER_PAGE, findPageIndex, paginateSheet } from './paginate-sheet.ts';
import { usePageFrame } from './use-page-frame.ts';
import { usePageTurns } from './use-page-turns.ts';

const COLUMN_GAP = 40;

interface PagedSheetProps {
  sheet: PlayerSheet;
  fontSize: number;
  header: ReactNode;
  controls: PageControls;
}

/** Shows a song as pages of two columns, which turn and do not scroll. */
export function PagedSheet({ sheet, fontSize, header, controls }: PagedSheetProps): ReactElement {
  const { padding, contentWidth } = usePageFrame();
  const width = (contentWidth - COLUMN_GAP) / COLUMNS_PER_PAGE;
  const layout = useSheetLayout({ lines: sheet.lines, notation: sheet.notation, fontSize, width });
  const [columnHeight, setColumnHeight] = useState(0);
  const [headerHeight, setHeaderHeight] = useState(0);
  const pages = columnHeight > 0 ? paginateSheet(layout, columnHeight, headerHeight) : [];
  const pageIndex = findPageIndex(pages, controls.lineAnchor.linePosition);
  const page = pages[pageIndex];
  usePageTurns(controls, pages, pageIndex);

  return (
    <View style={[styles.page, padding]}>
      <View
        testID="sheet-columns"
        onLayout={({ nativeEvent }) => setColumnHeight(nativeEvent.layout.height)}
        style={styles.columns}
      >
        {page?.columns.map(({ height, ...range }, columnIndex) => (
          <View key={columnIndex} style={{ width }}>
            {pageIndex === 0 && columnIndex === 0 && (
              <ScrollView
                alwaysBounceVertical={false}
                onLayout={({ nativeEvent }) => setHeaderHeight(nativeEvent.layout.height)}
                style={[styles.header, { maxHeight: columnHeight }]}
              >
                {header}
              </ScrollView>
            )}
            <View style={[styles.rows, { transform: [{ scale: Math.min(1, columnHeight / height) }] }]}>
              <SheetRows layout={layout} {...range} />
            </View>
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, paddingTop: SPACING.md },
  columns: { flex: 1, flexDirection: 'row', gap: COLUMN_GAP, overflow: 'hidden' },
  header: { flexGrow: 0, flexShrink: 0 },
  rows: { transformOrigin: 'left top' },
});
