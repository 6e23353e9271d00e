import type { ParsedLine } from '@setlist/chords';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View, useWindowDimensions } from 'react-native';

import { useTranslate } from '../../i18n/use-translate.ts';
import { Text } from '../../ui/Text.tsx';
import { SCREEN_MARGIN, SPACING } from '../../ui/tokens.ts';
import { SheetRows } from './SheetRows.tsx';
import { useSheetLayout } from './use-sheet-layout.ts';

const DEFAULT_MAX_ROW_COUNT = 80;
const FONT_SIZE = 17;

interface SheetPreviewProps {
  lines: readonly ParsedLine[];
  maxRowCount?: number;
}

/** The start of a sheet. It does not scroll, fills its parent's width and highlights flagged tokens. */
export function SheetPreview({
  lines,
  maxRowCount = DEFAULT_MAX_ROW_COUNT,
}: SheetPreviewProps): ReactElement {
  const translate = useTranslate();
  const { width: windowWidth } = useWindowDimensions();
  const [width, setWidth] = useState(windowWidth - 2 * SCREEN_MARGIN);
  const layout = useSheetLayout({ lines, fontSize: FONT_SIZE, width });
  return (
    <View style={styles.preview} onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width || width)}>
      <SheetRows layout={layout} startIndex={0} endIndex={maxRowCount} highlightsFlags />
      {layout.rows.length > maxRowCount && (
        <Text preset="secondary" color="textMuted">
          {translate('chordSheet.previewRange', {
            firstLine: (layout.rows[0]?.sourceLineIndex ?? 0) + 1,
            lastLine: layout.rows[maxRowCount]?.sourceLineIndex ?? lines.length,
            lineCount: lines.length,
          })}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ preview: { gap: SPACING.lg } });
