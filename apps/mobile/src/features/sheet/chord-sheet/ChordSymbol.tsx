import { formatSymbol, splitRaisedSuffix, type DisplaySymbol } from '@setlist/chords';
import type { ReactElement } from 'react';
import { Text, View, type TextStyle } from 'react-native';

import { Touchable } from '../../../ui/Touchable.tsx';
import { MIN_TOUCH_SIZE } from '../../../ui/tokens.ts';
import { measureSymbol } from '../layout/lay-out-sheet.ts';
import { RAISED_SUFFIX_SCALE } from '../layout/sheet-metrics.ts';
import type { RowOptions } from './row-options.ts';

interface ChordSymbolProps {
  symbol: DisplaySymbol;
  scale: number;
  marginRight: number;
  options: RowOptions;
}

function renderText(text: string, style: TextStyle): ReactElement | null {
  return text === '' ? null : (
    <Text allowFontScaling={false} style={style}>
      {text}
    </Text>
  );
}

export function ChordSymbol({ symbol, scale, marginRight, options }: ChordSymbolProps): ReactElement {
  const { metrics, styles, highlightsFlags, onChordPress } = options;
  const { chord } = symbol;
  const fontSize = Math.max(1, Math.floor(metrics.chord.fontSize * scale));
  const markStyle = { ...styles.mark, fontSize };
  const containerStyle = [styles.symbol, { marginRight }];

  if (!chord) {
    const isHighlighted = symbol.isFlagged && highlightsFlags;
    return (
      <View
        testID={isHighlighted ? 'sheet-flag' : undefined}
        style={[containerStyle, isHighlighted && styles.flag]}
      >
        {renderText(formatSymbol(symbol), isHighlighted ? { ...styles.flagText, fontSize } : markStyle)}
      </View>
    );
  }

  const chordStyle = { ...styles.chord, fontSize };
  const raisedParts = splitRaisedSuffix(symbol);
  const content = (
    <>
      {renderText(symbol.textBefore, markStyle)}
      {raisedParts ? (
        // React Native cannot shift the baseline of nested text, so the suffix is a shorter sibling at the top.
        <View testID="sheet-chord" style={styles.symbol}>
          {renderText(raisedParts.root, chordStyle)}
          {renderText(raisedParts.suffix, {
            ...chordStyle,
            fontSize: fontSize * RAISED_SUFFIX_SCALE,
            lineHeight: metrics.raisedSuffixLineHeight,
          })}
          {renderText(raisedParts.bass, chordStyle)}
        </View>
      ) : (
        <Text testID="sheet-chord" allowFontScaling={false} style={chordStyle}>
          {symbol.text}
        </Text>
      )}
      {renderText(symbol.textAfter, markStyle)}
    </>
  );
  if (!onChordPress) return <View style={containerStyle}>{content}</View>;

  const missingWidth = Math.max(0, MIN_TOUCH_SIZE - measureSymbol(symbol, metrics));
  const missingHeight = Math.max(0, MIN_TOUCH_SIZE - metrics.chord.lineHeight);
  // The target grows mostly rightwards and over its own lyrics, so that it never covers the previous chord.
  const left = Math.min(missingWidth / 2, metrics.chordSpacing);
  const top = Math.min(missingHeight / 2, metrics.lineSpacing);
  return (
    <Touchable
      style={[containerStyle, styles.chordButton]}
      hitSlop={{ left, right: missingWidth - left, top, bottom: missingHeight - top }}
      onPress={() => onChordPress(chord)}
    >
      {content}
    </Touchable>
  );
}
