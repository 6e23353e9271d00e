import {
  formatChord,
  getShownShape,
  listChordShapes,
  listDistinctChords,
  type Chord,
  type ParsedLine,
} from '@setlist/chords';
import type { ExportDiagrams } from '@setlist/song-formats/writers';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useEffect, useState, type ReactElement } from 'react';
import { FlatList, View, type StyleProp, type ViewStyle } from 'react-native';

import { useTranslate } from '../../i18n/use-translate.ts';
import { IconButton } from '../../ui/IconButton.tsx';
import { Text } from '../../ui/Text.tsx';
import { createThemedStyles } from '../../ui/theme.ts';
import { COMPACT_FONT_SCALE_LIMIT, RADIUS, SPACING } from '../../ui/tokens.ts';
import { Touchable } from '../../ui/Touchable.tsx';
import { ShapeDiagram } from './ShapeDiagram.tsx';

const FRETBOARD_BOX = { width: 74, height: 70 };
const KEYBOARD_BOX = { width: 132, height: 58, marginHorizontal: SPACING.xs };
const INITIAL_CARD_COUNT = 5;
/** No search starts while the screen opens, or between quick taps on transpose. */
const FIRST_SEARCH_DELAY_MS = 250;
/** A search takes up to 30 ms, so each card has its own task, and touches are handled between two. */
const SEARCH_INTERVAL_MS = 50;

interface ChordProps {
  chord: Chord;
  options: ExportDiagrams;
}

function ShownShape({ chord, options, width }: ChordProps & { width: number }): ReactElement {
  const styles = useStyles();
  const translate = useTranslate();
  const shape = getShownShape(listChordShapes(chord, options));
  if (shape) return <ShapeDiagram shape={shape} isLeftHanded={options.isLeftHanded} width={width} />;
  return (
    <Text preset="caption" color="textMuted" maxFontSizeMultiplier={1} style={styles.centeredText}>
      {translate('diagrams.strip.noShape')}
    </Text>
  );
}

interface DiagramCardProps extends ChordProps {
  delayMs: number;
  onPress: (chord: Chord) => void;
}

/** Shows the symbol at once, and searches for its shape `delayMs` after it mounts. */
function DiagramCard({ chord, options, delayMs, onPress }: DiagramCardProps): ReactElement {
  const styles = useStyles();
  const translate = useTranslate();
  const [isDelayOver, setIsDelayOver] = useState(false);
  useEffect(() => {
    const timeoutId = setTimeout(() => setIsDelayOver(true), delayMs);
    return () => clearTimeout(timeoutId);
  }, [delayMs]);

  const symbol = formatChord(chord);
  const box = options.instrument === 'piano' ? KEYBOARD_BOX : FRETBOARD_BOX;
  return (
    <Touchable
      accessibilityHint={translate('chordSheet.showDiagram', { chord: symbol })}
      onPress={() => onPress(chord)}
      style={styles.card}
    >
      <Text preset="secondaryStrong" color="accent" maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}>
        {symbol}
      </Text>
      <View aria-hidden style={[styles.drawing, box]}>
        {isDelayOver && <ShownShape chord={chord} options={options} width={box.width} />}
      </View>
    </Touchable>
  );
}

interface DiagramStripProps {
  lines: readonly ParsedLine[];
  options: ExportDiagrams;
  onChordPress: (chord: Chord) => void;
  onCollapse: () => void;
  style?: StyleProp<ViewStyle>;
}

/** One row with the diagram of each chord of `lines`. */
export function DiagramStrip({
  lines,
  options,
  onChordPress,
  onCollapse,
  style,
}: DiagramStripProps): ReactElement | null {
  const styles = useStyles();
  const translate = useTranslate();
  const chords = listDistinctChords(lines);
  if (chords.length === 0) return null;
  return (
    <View style={[styles.strip, style]}>
      <FlatList
        // Any change of the chords mounts new cards, which wait for their delay again.
        key={`${options.instrument} ${chords.map(formatChord).join(' ')}`}
        horizontal
        data={chords}
        keyExtractor={formatChord}
        initialNumToRender={INITIAL_CARD_COUNT}
        maxToRenderPerBatch={1}
        windowSize={3}
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.cards}
        renderItem={({ item, index }) => (
          <DiagramCard
            chord={item}
            options={options}
            delayMs={FIRST_SEARCH_DELAY_MS + Math.min(index, INITIAL_CARD_COUNT) * SEARCH_INTERVAL_MS}
            onPress={onChordPress}
          />
        )}
      />
      <IconButton
        icon={ChevronUp}
        color="textMuted"
        label={translate('diagrams.strip.hide')}
        onPress={onCollapse}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  strip: {
    flexDirection: 'row',
    marginBottom: SPACING.lg,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: RADIUS.card,
    backgroundColor: colors.surface,
    overflow: 'hidden',
  },
  cards: { paddingLeft: SPACING.xs, paddingVertical: SPACING.sm },
  card: { alignItems: 'center', gap: 2 },
  drawing: { justifyContent: 'center' },
  centeredText: { textAlign: 'center' },
}));
