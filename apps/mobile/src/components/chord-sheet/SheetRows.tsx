import type { DisplaySymbol } from '@setlist/chords';
import type { ReactElement } from 'react';
import { Text, View } from 'react-native';

import { useTranslate } from '../../i18n/use-translate.ts';
import { useTheme } from '../../ui/theme.ts';
import { BarsRow } from './BarsRow.tsx';
import { locateChord } from './layout/locate-chord.ts';
import type { RowContent, RowRange, SheetLayout, SheetRow } from './layout/types.ts';
import type { ChordLongPressHandler, ChordPressHandler, RowOptions } from './row-options.ts';
import { SegmentsRow } from './SegmentsRow.tsx';
import { buildSheetStyles } from './sheet-styles.ts';
import { TablatureBlock } from './TablatureBlock.tsx';

interface SheetRowsProps extends RowRange, Pick<RowOptions, 'getChordStyle'> {
  layout: SheetLayout;
  highlightsFlags?: boolean;
  /** Every row renders again when its identity changes. */
  onChordPress?: ChordPressHandler;
  onChordLongPress?: ChordLongPressHandler;
}

function renderContent(content: RowContent, options: RowOptions): ReactElement | null {
  switch (content.kind) {
    case 'segments':
      return <SegmentsRow content={content} options={options} />;
    case 'bars':
      return <BarsRow content={content} options={options} />;
    case 'tablature':
      return <TablatureBlock content={content} options={options} />;
    case 'section':
      return (
        <Text
          role="heading"
          allowFontScaling={false}
          style={[options.styles.section, content.isSegue && options.styles.segue]}
        >
          {content.text}
        </Text>
      );
    case 'comment':
      return (
        <Text allowFontScaling={false} style={options.styles.comment}>
          {content.text}
        </Text>
      );
    case 'gap':
      return null;
  }
}

interface RowProps extends Pick<SheetRow, 'content' | 'height' | 'isChorus'> {
  rowIndex: number;
  options: RowOptions;
  onLongPress: ((rowIndex: number, symbol: DisplaySymbol) => void) | undefined;
}

function Row({ content, height, isChorus, rowIndex, options, onLongPress }: RowProps): ReactElement {
  const { styles } = options;
  return (
    <View testID="sheet-row" style={[styles.row, isChorus && styles.chorusRow, { height }]}>
      {renderContent(
        content,
        onLongPress ? { ...options, onSymbolLongPress: (symbol) => onLongPress(rowIndex, symbol) } : options,
      )}
    </View>
  );
}

/** Draws the rows from `startIndex` to `endIndex`. No text scales by itself: `layout` includes the system scale. */
export function SheetRows({
  layout,
  startIndex,
  endIndex,
  highlightsFlags = false,
  onChordPress,
  onChordLongPress,
  getChordStyle,
}: SheetRowsProps): ReactElement {
  const { metrics } = layout;
  const { colors } = useTheme();
  const translate = useTranslate();
  const options = {
    metrics,
    styles: buildSheetStyles(metrics, colors),
    translate,
    highlightsFlags,
    onChordPress,
    getChordStyle,
  };
  const handleLongPress =
    onChordLongPress &&
    ((rowIndex: number, symbol: DisplaySymbol): void =>
      onChordLongPress(locateChord(layout, rowIndex, symbol)));
  return (
    <View style={{ width: layout.width }}>
      {layout.rows.slice(startIndex, endIndex).map(({ content, height, isChorus }, index) => (
        <Row
          key={startIndex + index}
          content={content}
          height={height}
          isChorus={isChorus}
          rowIndex={startIndex + index}
          options={options}
          onLongPress={handleLongPress}
        />
      ))}
    </View>
  );
}
