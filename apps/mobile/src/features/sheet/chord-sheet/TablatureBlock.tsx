import type { ReactElement } from 'react';
import { ScrollView, Text, View } from 'react-native';

import type { TablatureContent } from '../layout/types.ts';
import type { RowOptions } from './row-options.ts';

/** JetBrains Mono joins `|-` and `--` into ligatures, and React Native on a phone cannot turn them off. */
function replaceStringHyphens(text: string): string {
  return /--|\|-/.test(text) ? text.replaceAll('-', '─') : text;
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
        {content.lines.map(({ text, isChordLine }, index) => (
          <Text
            key={index}
            allowFontScaling={false}
            style={[styles.tablature, isChordLine && styles.tablatureChords]}
          >
            {replaceStringHyphens(text)}
          </Text>
        ))}
      </View>
    </ScrollView>
  );
}
