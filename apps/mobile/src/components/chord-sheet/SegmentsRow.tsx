import type { Chord, DisplaySymbol } from '@setlist/chords';
import type { ReactElement, ReactNode } from 'react';
import { Text, View, type ViewProps } from 'react-native';

import { ChordSymbol } from './ChordSymbol.tsx';
import type { RowSegment, SegmentsContent } from './layout/types.ts';
import type { RowOptions } from './row-options.ts';
import type { SheetStyles } from './sheet-styles.ts';

const EDIT_ACTION_NAME = 'editChords';
const NO_BREAK_SPACE = '\u00a0';

/** A screen reader says `#` as "number sign" and `57` as "fifty-seven". */
function getSpokenName({ text, chord, degree }: DisplaySymbol): string {
  if (!chord) return text;
  const name = degree?.suffix ? `${degree.root} ${text.slice(degree.root.length)}` : text;
  return name.replaceAll('#', '♯').replaceAll('b', '♭');
}

function getRowLabel(segments: readonly RowSegment[], { translate }: RowOptions): string {
  const lyrics = segments
    .map((segment) => segment.text)
    .join('')
    .trim();
  const chords = segments.flatMap(({ symbol }) => (symbol ? getSpokenName(symbol) : [])).join(', ');
  return [lyrics, chords && translate('chordSheet.chordsLabel', { chords })].filter(Boolean).join('. ');
}

/** The row is one element for a screen reader, so its chord buttons are offered as actions. */
function getChordActionProps(
  segments: readonly RowSegment[],
  { translate, onChordPress, onSymbolLongPress }: RowOptions,
): ViewProps {
  if (!onChordPress) return {};
  const chordsByName = new Map<string, Chord>();
  for (const { symbol } of segments) {
    if (symbol?.chord) chordsByName.set(getSpokenName(symbol), symbol.chord);
  }
  const firstSymbol = segments.find(({ symbol }) => symbol?.chord)?.symbol;
  const actions = [...chordsByName.keys()].map((name) => ({
    name,
    label: translate('chordSheet.showDiagram', { chord: name }),
  }));
  if (firstSymbol && onSymbolLongPress)
    actions.push({ name: EDIT_ACTION_NAME, label: translate('chordSheet.editChords') });
  return {
    accessibilityActions: actions,
    onAccessibilityAction: ({ nativeEvent }) => {
      const chord = chordsByName.get(nativeEvent.actionName);
      if (chord) onChordPress(chord);
      else if (firstSymbol && nativeEvent.actionName === EDIT_ACTION_NAME) onSymbolLongPress?.(firstSymbol);
    },
  };
}

interface LyricsProps extends Pick<RowSegment, 'text' | 'hasJoiner'> {
  styles: SheetStyles;
}

function Lyrics({ text, hasJoiner, styles }: LyricsProps): ReactElement {
  // An ordinary space at the end of a text view may be left out of its measured width.
  const lyrics = (
    <Text allowFontScaling={false} style={styles.lyrics}>
      {text.replaceAll(' ', NO_BREAK_SPACE)}
    </Text>
  );
  if (!hasJoiner) return lyrics;
  return (
    <View style={styles.horizontal}>
      {lyrics}
      <View style={styles.joiner} />
    </View>
  );
}

/** Each segment is a column as wide as the wider of its chord and its lyrics. */
export function SegmentsRow({
  content,
  options,
}: {
  content: SegmentsContent;
  options: RowOptions;
}): ReactElement {
  const { segments, hasLyrics, symbolSpacing, indent } = content;
  const { styles } = options;

  function renderSegment({ symbol, symbolScale, text, hasJoiner }: RowSegment, index: number): ReactNode {
    const lyrics = hasLyrics && <Lyrics key={index} text={text} hasJoiner={hasJoiner} styles={styles} />;
    if (!symbol) return lyrics;
    const marginRight = index === segments.length - 1 ? 0 : symbolSpacing;
    return (
      <View key={index}>
        <ChordSymbol symbol={symbol} scale={symbolScale} marginRight={marginRight} options={options} />
        {lyrics}
      </View>
    );
  }

  return (
    <View
      accessible
      role="group"
      aria-label={getRowLabel(segments, options)}
      style={[styles.segments, { paddingLeft: indent }]}
      {...getChordActionProps(segments, options)}
    >
      {segments.map(renderSegment)}
    </View>
  );
}
