import type { DisplaySymbol } from '@setlist/chords';
import type { ReactElement } from 'react';
import { Text, View } from 'react-native';

import type { BarsContent, SegmentsContent } from './layout/types.ts';
import type { RowOptions } from './row-options.ts';
import { SegmentsRow } from './SegmentsRow.tsx';

function buildCellContent(symbols: readonly DisplaySymbol[], symbolSpacing: number): SegmentsContent {
  const segments = symbols.map((symbol) => ({ symbol, text: '', hasJoiner: false, symbolScale: 1 }));
  return { kind: 'segments', segments, hasSymbols: true, hasLyrics: false, symbolSpacing, indent: 0 };
}

/** Equal cells between thin rules. A repeat sign is a colon beside a stronger rule. */
export function BarsRow({ content, options }: { content: BarsContent; options: RowOptions }): ReactElement {
  const { bars, cellWidth, remark } = content;
  const { metrics, styles, translate } = options;

  function renderSymbols(symbols: readonly DisplaySymbol[]): ReactElement {
    return <SegmentsRow content={buildCellContent(symbols, metrics.chordSpacing)} options={options} />;
  }

  function renderRepeatSign(side: 'repeatStart' | 'repeatEnd'): ReactElement {
    return (
      <Text
        aria-label={translate(`chordSheet.${side}`)}
        allowFontScaling={false}
        style={[styles.mark, styles[side]]}
      >
        :
      </Text>
    );
  }

  return (
    <View style={styles.horizontal}>
      {bars.map(({ symbols, startsRepeat, endsRepeat }, index) => (
        <View
          key={index}
          testID="sheet-bar"
          style={[
            styles.bar,
            (startsRepeat || bars[index - 1]?.endsRepeat) && styles.repeatRule,
            { width: cellWidth },
          ]}
        >
          {startsRepeat && renderRepeatSign('repeatStart')}
          {renderSymbols(symbols)}
          {endsRepeat && renderRepeatSign('repeatEnd')}
        </View>
      ))}
      <View style={[styles.bar, bars.at(-1)?.endsRepeat && styles.repeatRule]}>
        {remark.length > 0 && renderSymbols(remark)}
      </View>
    </View>
  );
}
