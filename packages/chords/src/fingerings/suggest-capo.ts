import { formatChord, parseChord } from '../chord/parse-chord.ts';
import { transposeChord } from '../chord/transpose-chord.ts';
import { transposeKey } from '../key/keys.ts';
import type { Chord } from '../types.ts';
import { rankShapes } from './rank-shapes.ts';
import { getBassStringIndex } from './search-frets.ts';
import type { Dialect } from './types.ts';

const CAPO_FRETS = [1, 2, 3, 4, 5, 6, 7];
const MAX_SUGGESTION_COUNT = 3;
const MAX_OPEN_SHAPE_FRET = 3;
/** Separates the open shapes that players use, such as `xx0211`, from ones such as `x10131`. */
const MAX_OPEN_SHAPE_PENALTY = 13;
/** Bounds the search time. Chords past this rank by frequency are not examined. */
const MAX_DISTINCT_CHORD_COUNT = 24;

export interface CapoOptions {
  dialect: Dialect;
  soundingKey?: string;
  preferFlats?: boolean;
}

export interface CapoSuggestion {
  fret: number;
  /** The key of the shapes at `fret`. Undefined without `soundingKey`. */
  shapeKey: string | undefined;
  /** The fraction of the chord occurrences that have an open shape at `fret`. */
  openShapeRatio: number;
}

interface ChordFrequency {
  chord: Chord;
  count: number;
}

/**
 * Returns the three capo frets that give the most open guitar shapes, the best first. A tie goes to the
 * fret with an open tonic chord, then to the lower fret. `soundingChords` has one element per occurrence, at
 * concert pitch.
 */
export function suggestCapoFrets(
  soundingChords: readonly Chord[],
  { dialect, soundingKey, preferFlats }: CapoOptions,
): CapoSuggestion[] {
  const frequencies = countChords(soundingChords).slice(0, MAX_DISTINCT_CHORD_COUNT);
  const isOpenBySymbol = new Map<string, boolean>();

  function isOpenAtFret(chord: Chord, fret: number): boolean {
    const shapeChord = transposeChord(chord, -fret, false);
    const symbol = formatChord(shapeChord);
    const isOpen = isOpenBySymbol.get(symbol) ?? hasOpenShape(shapeChord, dialect);
    isOpenBySymbol.set(symbol, isOpen);
    return isOpen;
  }

  function getTonicRank(fret: number): number {
    const tonicChord = parseChord(soundingKey ?? '');
    return tonicChord && isOpenAtFret(tonicChord, fret) ? 0 : 1;
  }

  const suggestions = CAPO_FRETS.map((fret) => {
    const openShapeCount = frequencies
      .filter(({ chord }) => isOpenAtFret(chord, fret))
      .reduce((total, { count }) => total + count, 0);
    return {
      fret,
      shapeKey: soundingKey === undefined ? undefined : transposeKey(soundingKey, -fret, preferFlats),
      openShapeRatio: openShapeCount / soundingChords.length,
    };
  });
  return suggestions
    .filter(({ openShapeRatio }) => openShapeRatio > 0)
    .sort(
      (a, b) =>
        b.openShapeRatio - a.openShapeRatio || getTonicRank(a.fret) - getTonicRank(b.fret) || a.fret - b.fret,
    )
    .slice(0, MAX_SUGGESTION_COUNT);
}

/** Returns the distinct chords, the most frequent first. */
function countChords(chords: readonly Chord[]): ChordFrequency[] {
  const frequenciesBySymbol = new Map<string, ChordFrequency>();
  for (const chord of chords) {
    const symbol = formatChord(chord);
    frequenciesBySymbol.set(symbol, { chord, count: (frequenciesBySymbol.get(symbol)?.count ?? 0) + 1 });
  }
  return [...frequenciesBySymbol.values()].sort((a, b) => b.count - a.count);
}

/** An open shape lies within the first three frets, has an open string and mutes only strings below its bass. */
function hasOpenShape(chord: Chord, dialect: Dialect): boolean {
  return rankShapes(chord, { instrument: 'guitar', dialect }, MAX_OPEN_SHAPE_FRET).some(
    ({ frets, penalty }) =>
      penalty <= MAX_OPEN_SHAPE_PENALTY &&
      frets.includes(0) &&
      frets.lastIndexOf(null) < getBassStringIndex(frets),
  );
}
