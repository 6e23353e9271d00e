import { formatChord, parseChord, transposeChord, type Chord, type Dialect } from '@setlist/chords';
import { useState, type ReactElement } from 'react';
import { ScrollView } from 'react-native';

import { useTranslate } from '../../../i18n/use-translate.ts';
import { Text } from '../../../ui/Text.tsx';
import { createThemedStyles } from '../../../ui/theme.ts';
import { COMPACT_FONT_SCALE_LIMIT, MIN_TOUCH_SIZE, RADIUS, SPACING } from '../../../ui/tokens.ts';
import { Touchable } from '../../../ui/Touchable.tsx';
import { setBass, SUFFIXES, toggleSuffix } from './chord-suffixes.ts';

/** The bass notes above the root, the most usual first: third, fifth and seventh. */
const BASS_SEMITONES = [4, 3, 7, 10, 11, 2, 5, 9, 0, 1, 6, 8];

interface PaletteKey {
  text: string;
  label: string;
  isSelected?: boolean;
  /** Undefined disables the key. */
  onPress: (() => void) | undefined;
}

function KeyRow({ keys, isAccented }: { keys: readonly PaletteKey[]; isAccented?: boolean }): ReactElement {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      scrollEnabled={keys.some(({ onPress }) => onPress)}
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={styles.row}
    >
      {keys.map(({ text, label, isSelected, onPress }) => (
        <Touchable
          key={text}
          aria-label={label}
          isSelected={isSelected}
          disabled={!onPress}
          onPress={onPress}
          style={[styles.key, (isAccented || isSelected) && styles.accentedKey]}
        >
          <Text
            preset={isAccented ? 'chord' : 'secondaryStrong'}
            color={isAccented || isSelected ? 'accent' : 'text'}
            maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
          >
            {text}
          </Text>
        </Touchable>
      ))}
    </ScrollView>
  );
}

interface ChordPaletteProps {
  symbols: readonly string[];
  /** The selected chord as it is shown, which the suffixes and the bass change. */
  chord: Chord | undefined;
  dialect: Dialect;
  useFlats: boolean;
  /** Undefined while nothing is selected. */
  onPick: ((symbol: string) => void) | undefined;
}

/** A row of chords, or of bass notes, above a row of suffixes. */
export function ChordPalette({ symbols, chord, dialect, useFlats, onPick }: ChordPaletteProps): ReactElement {
  const translate = useTranslate();
  const [isPickingBass, setIsPickingBass] = useState(false);
  const showsBassNotes = isPickingBass && chord !== undefined;

  function createPickHandler(symbol: string | undefined): (() => void) | undefined {
    if (!onPick || !symbol || !parseChord(symbol)) return undefined;
    return () => {
      setIsPickingBass(false);
      onPick(symbol);
    };
  }

  function listBassKeys(selectedChord: Chord): PaletteKey[] {
    return BASS_SEMITONES.map((semitones) => {
      const note = semitones === 0 ? selectedChord : transposeChord(selectedChord, semitones, useFlats);
      const symbol = setBass(selectedChord, note.rootSpelling);
      return {
        text: symbol,
        label: translate('editor.chords.put', { symbol }),
        onPress: createPickHandler(symbol),
      };
    });
  }

  const chordKeys = symbols.map((symbol) => ({
    text: symbol,
    label: translate('editor.chords.put', { symbol }),
    isSelected: chord && formatChord(chord) === symbol,
    onPress: createPickHandler(symbol),
  }));
  const suffixKeys = SUFFIXES[dialect].map((suffix) => ({
    text: suffix,
    label: translate('editor.chords.suffix', { suffix }),
    onPress: createPickHandler(chord && toggleSuffix(chord, suffix)),
  }));
  const bassKey = {
    text: translate('editor.chords.bass'),
    label: translate('editor.chords.bass.label'),
    isSelected: showsBassNotes,
    onPress: chord && (() => setIsPickingBass(!isPickingBass)),
  };
  return (
    <>
      <KeyRow
        key={String(showsBassNotes)}
        keys={showsBassNotes ? listBassKeys(chord) : chordKeys}
        isAccented
      />
      <KeyRow keys={[...suffixKeys, bassKey]} />
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: { flexGrow: 1, gap: 6, paddingHorizontal: SPACING.lg },
  key: {
    flexGrow: 1,
    minWidth: 48,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.sm,
    borderRadius: RADIUS.badge,
    backgroundColor: colors.surfaceMuted,
  },
  accentedKey: { backgroundColor: colors.accentMuted },
}));
