import type { ReactElement, ReactNode } from 'react';
import { ScrollView, Text, View, type TextStyle } from 'react-native';

import type { TablatureContent } from './layout/types.ts';
import type { RowOptions } from './row-options.ts';
import { StaffChords } from './StaffChords.tsx';

const STRING_LINE_PATTERN = /--|\|-/;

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
  return (
    // A block that fits leaves horizontal swipes to the screen around it.
    <ScrollView
      horizontal
      scrollEnabled={content.isWiderThanRow}
      tabIndex={content.isWiderThanRow ? 0 : -1}
      style={styles.tablatureBlock}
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
  );
}
