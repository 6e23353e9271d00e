import { useState, type ReactElement, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { COLUMN_GAP, findPageIndex } from '../../../components/chord-sheet/layout/paginate-sheet.ts';
import { SheetRows } from '../../../components/chord-sheet/SheetRows.tsx';
import { useDisplayLines, useSheetFontScale } from '../../../components/chord-sheet/use-sheet-layout.ts';
import type { PlayerSheet } from '../../../data/song-views/use-player-sheet.ts';
import { SPACING } from '../../../ui/tokens.ts';
import { fitSheet, type FitOptions, type FittedSheet } from './fit-sheet.ts';
import type { PageControls } from './page-controls.ts';
import { useFontSizeReport } from './use-font-size-report.ts';
import { usePageFrame } from './use-page-frame.ts';
import { usePageTurns } from './use-page-turns.ts';

/** A taller header scrolls. */
const MAX_HEADER_HEIGHT = '40%';

interface PagedSheetProps {
  sheet: PlayerSheet;
  minFontSize: number;
  maxFontSize: number;
  header: ReactNode;
  controls: PageControls;
}

/** Returns undefined until the page is measured. As a hook of its own, it is not recomputed by a page turn. */
function useFittedSheet(sheet: PlayerSheet, options: Omit<FitOptions, 'fontScale'>): FittedSheet | undefined {
  const { width, height, headerHeight, minFontSize, maxFontSize } = options;
  const lines = useDisplayLines(sheet);
  const fontScale = useSheetFontScale();
  if (height === 0) return undefined;
  return fitSheet(lines, { width, height, headerHeight, minFontSize, maxFontSize, fontScale });
}

/** Shows a song in the columns and size that fit it best, as pages that turn and do not scroll. */
export function PagedSheet({
  sheet,
  minFontSize,
  maxFontSize,
  header,
  controls,
}: PagedSheetProps): ReactElement {
  const { padding, contentWidth: width } = usePageFrame();
  const [height, setHeight] = useState(0);
  const [headerHeight, setHeaderHeight] = useState(0);
  const fittedSheet = useFittedSheet(sheet, { width, height, headerHeight, minFontSize, maxFontSize });
  const pages = fittedSheet?.pages ?? [];
  const pageIndex = findPageIndex(pages, controls.lineAnchor.linePosition);
  usePageTurns(controls, pages, pageIndex);
  useFontSizeReport(controls, fittedSheet?.layout.fontSize);

  return (
    <View style={[styles.page, padding]}>
      <View
        testID="sheet-columns"
        onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
        style={styles.content}
      >
        {pageIndex === 0 && (
          <ScrollView
            alwaysBounceVertical={false}
            onLayout={({ nativeEvent }) => setHeaderHeight(nativeEvent.layout.height)}
            style={styles.header}
          >
            {header}
          </ScrollView>
        )}
        <View style={styles.columns}>
          {fittedSheet?.pages[pageIndex]?.columns.map(({ scale, ...range }, columnIndex) => (
            <View key={columnIndex} testID="sheet-column" style={[styles.column, { transform: [{ scale }] }]}>
              <SheetRows layout={fittedSheet.layout} {...range} />
            </View>
          ))}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, paddingTop: SPACING.md },
  content: { flex: 1, overflow: 'hidden' },
  header: { flexGrow: 0, flexShrink: 0, maxHeight: MAX_HEADER_HEIGHT },
  columns: { flexDirection: 'row', gap: COLUMN_GAP },
  column: { transformOrigin: 'left top' },
});
