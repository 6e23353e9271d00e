import { useState, type ReactElement, type ReactNode } from 'react';
import { ScrollView, Text, View, type NativeScrollEvent, type TextStyle } from 'react-native';

import { FadedEdge } from './FadedEdge.tsx';
import { TABLATURE_PADDING } from './layout/sheet-metrics.ts';
import type { TablatureContent } from './layout/types.ts';
import { STRING_LINE_PATTERN } from './layout/wrap-tablature.ts';
import type { RowOptions } from './row-options.ts';
import { StaffChords } from './StaffChords.tsx';

function isScrolledToEnd({ contentOffset, contentSize, layoutMeasurement }: NativeScrollEvent): boolean {
  return contentOffset.x + layoutMeasurement.width >= contentSize.width - TABLATURE_PADDING;
}

/**
 * Draws the hyphens of a string as one faint line. JetBrains Mono joins `|-` and `--` into ligatures, and React
 * Native on a phone cannot turn them off.
 */
function renderLine(text: string, stringStyle: TextStyle): ReactNode {
  if (!STRING_LINE_PATTERN.test(text)) return text;
  return text.split(/(-+)/).map((part, index) =>
    part.startsWith('-') ? (
      <Text key={index} allowFontScaling={false} style={stringStyle}>
        {'─'.repeat(part.length)}
      </Text>
    ) : (
      part
    ),
  );
}

export function TablatureBlock({
  content,
  options,
}: {
  content: TablatureContent;
  options: RowOptions;
}): ReactElement {
  const { styles, translate } = options;
  const [isAtEnd, setIsAtEnd] = useState(false);
  return (
    <View style={styles.tablatureBlock}>
      {/* A block that fits leaves horizontal swipes to the screen around it. */}
      <ScrollView
        horizontal
        scrollEnabled={content.isWiderThanRow}
        tabIndex={content.isWiderThanRow ? 0 : -1}
        scrollEventThrottle={16}
        onScroll={({ nativeEvent }) => setIsAtEnd(isScrolledToEnd(nativeEvent))}
      >
        <View role="group" aria-label={translate('chordSheet.tablature')} style={styles.tablatureContent}>
          {content.lines.map(({ text, symbols }, index) =>
            symbols ? (
              <StaffChords key={index} symbols={symbols} options={options} />
            ) : (
              <Text key={index} allowFontScaling={false} style={styles.tablature}>
                {renderLine(text, styles.tablatureString)}
              </Text>
            ),
          )}
        </View>
      </ScrollView>
      {content.isWiderThanRow && !isAtEnd && <FadedEdge />}
    </View>
  );
}
