import { formatSymbol, splitRaisedSuffix, type DisplaySymbol, type BarSymbol } from '@setlist/chords';
import type { ReactElement } from 'react';
import { Text, View, type Insets, type TextStyle } from 'react-native';

import { MIN_TOUCH_SIZE } from '../../ui/tokens.ts';
import { Touchable } from '../../ui/Touchable.tsx';
import type { SheetMetrics } from './layout/sheet-metrics.ts';
import { measureSymbol } from './layout/text-width.ts';
import type { RowOptions } from './row-options.ts';

interface ChordSymbolProps {
  symbol: BarSymbol;
  scale: number;
  marginRight: number;
  options: RowOptions;
}

function scaleFont(style: TextStyle, scale: number): TextStyle {
  if (scale === 1) return style;
  return { ...style, fontSize: Math.max(1, Math.floor((style.fontSize ?? 0) * scale)) };
}

/** The target grows mostly rightwards and over its own lyrics, so that it never covers the previous chord. */
function getHitSlop(symbol: DisplaySymbol, metrics: SheetMetrics): Insets {
  const missingWidth = Math.max(0, MIN_TOUCH_SIZE - measureSymbol(symbol, metrics));
  const missingHeight = Math.max(0, MIN_TOUCH_SIZE - metrics.chord.lineHeight);
  const left = Math.min(missingWidth / 2, metrics.chordSpacing);
  const top = Math.min(missingHeight / 2, metrics.lineSpacing);
  return { left, right: missingWidth - left, top, bottom: missingHeight - top };
}

export function ChordSymbol({ symbol, scale, marginRight, options }: ChordSymbolProps): ReactElement {
  const { metrics, styles, highlightsFlags, onChordPress, onSymbolLongPress } = options;
  const { chord } = symbol;
  const containerStyle = [styles.symbol, { marginRight }];

  function renderText(text: string, style: TextStyle, testID?: string): ReactElement | null {
    return text === '' ? null : (
      <Text testID={testID} allowFontScaling={false} style={scaleFont(style, scale)}>
        {text}
      </Text>
    );
  }

  if (!chord) {
    const isHighlighted = symbol.isFlagged && highlightsFlags;
    return (
      <View
        testID={isHighlighted ? 'sheet-flag' : undefined}
        style={[containerStyle, isHighlighted && styles.flag]}
      >
        {renderText(formatSymbol(symbol), isHighlighted ? styles.flagText : styles.mark)}
      </View>
    );
  }

  const raisedParts = splitRaisedSuffix(symbol);
  const markStyle = options.getChordStyle?.(symbol.source ?? symbol);
  const chordStyle = markStyle ? { ...styles.chord, ...markStyle } : styles.chord;
  // Most chords on stage are one text, which needs no view around it.
  if (!onChordPress && !raisedParts && symbol.textBefore === '' && symbol.textAfter === '') {
    return (
      <Text
        testID="sheet-chord"
        allowFontScaling={false}
        style={[scaleFont(chordStyle, scale), styles.loneChord, { marginRight }]}
      >
        {symbol.text}
      </Text>
    );
  }

  const content = (
    <>
      {renderText(symbol.textBefore, styles.mark)}
      {raisedParts ? (
        // React Native cannot shift the baseline of nested text, so the suffix is a shorter sibling at the top.
        <View testID="sheet-chord" style={styles.symbol}>
          {renderText(raisedParts.root, styles.chord)}
          {renderText(raisedParts.suffix, styles.raisedSuffix)}
          {renderText(raisedParts.bass, styles.chord)}
        </View>
      ) : (
        renderText(symbol.text, chordStyle, 'sheet-chord')
      )}
      {renderText(symbol.textAfter, styles.mark)}
    </>
  );
  if (!onChordPress) return <View style={containerStyle}>{content}</View>;
  return (
    <Touchable
      style={[containerStyle, styles.chordButton]}
      hitSlop={getHitSlop(symbol, metrics)}
      onPress={() => onChordPress(chord)}
      onLongPress={onSymbolLongPress && (() => onSymbolLongPress(symbol))}
    >
      {content}
    </Touchable>
  );
}
