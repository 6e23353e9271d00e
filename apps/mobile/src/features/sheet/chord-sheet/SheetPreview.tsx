import type { ParsedLine } from '@setlist/chords';
import { memo, useState, type ReactElement } from 'react';
import { StyleSheet, View, useWindowDimensions } from 'react-native';

import { useTranslate } from '../../../i18n/use-translate.ts';
import { Text } from '../../../ui/Text.tsx';
import { SCREEN_MARGIN, SPACING } from '../../../ui/tokens.ts';
import { findRowRangeAroundLine } from '../layout/sheet-position.ts';
import { SheetRows } from './SheetRows.tsx';
import { useSheetLayout } from './use-sheet-layout.ts';

const MAX_ROW_COUNT = 80;
const DEFAULT_FONT_SIZE = 17;

interface SheetPreviewProps {
  lines: readonly ParsedLine[];
  /** The source line that has the cursor. A long body shows only the rows around it. */
  focusLineIndex?: number;
  fontSize?: number;
}

/** A sheet that does not scroll, fills its parent's width and highlights flagged tokens. */
export const SheetPreview = memo(function SheetPreview({
  lines,
  focusLineIndex = 0,
  fontSize = DEFAULT_FONT_SIZE,
}: SheetPreviewProps): ReactElement {
  const translate = useTranslate();
  const { width: windowWidth } = useWindowDimensions();
  const [width, setWidth] = useState(windowWidth - 2 * SCREEN_MARGIN);
  const layout = useSheetLayout({ lines, fontSize, width });
  const range = findRowRangeAroundLine(layout, focusLineIndex, MAX_ROW_COUNT);
  return (
    <View style={styles.preview} onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width || width)}>
      <SheetRows layout={layout} {...range} highlightsFlags />
      {layout.rows.length > MAX_ROW_COUNT && (
        <Text preset="secondary" color="textMuted">
          {translate('chordSheet.previewRange', {
            firstLine: (layout.rows[range.startIndex]?.sourceLineIndex ?? 0) + 1,
            lastLine: layout.rows[range.endIndex]?.sourceLineIndex ?? lines.length,
            lineCount: lines.length,
          })}
        </Text>
      )}
    </View>
  );
});

const styles = StyleSheet.create({ preview: { gap: SPACING.lg } });
