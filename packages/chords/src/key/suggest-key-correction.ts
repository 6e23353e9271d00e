import { formatChord } from '../chord/parse-chord.ts';
import { listChords } from '../sheet/list-tokens.ts';
import type { Chord, ParsedLine } from '../types.ts';
import { detectKey, scoreKey } from './detect-key.ts';
import { getRelativeMajorKey, getSemitonesBetweenKeys, getWrittenKey, transposeKey } from './keys.ts';
import { parseKey, requireKey } from './parse-key.ts';

/** Fewer chords fit too many keys. */
const MIN_DISTINCT_CHORD_COUNT = 3;
/** Key detection errs by a few points between related keys, so a smaller lead is no contradiction. */
const MIN_SCORE_LEAD = 7;

/** Returns the chords before the first change of key. */
function listOpeningChords(lines: readonly ParsedLine[]): Chord[] {
  const firstChordIndex = lines.findIndex(({ tokens }) => tokens.some(({ chord }) => chord));
  const keyChangeIndex = lines.findIndex(
    ({ directive }, index) => index > firstChordIndex && directive?.name === 'key',
  );
  return listChords(keyChangeIndex === -1 ? lines : lines.slice(0, keyChangeIndex));
}

function hasSameNotes(firstKey: string, secondKey: string): boolean {
  return getSemitonesBetweenKeys(getRelativeMajorKey(firstKey), getRelativeMajorKey(secondKey)) === 0;
}

function getKeyScore(chords: readonly Chord[], key: string): number {
  const { tonic, mode } = requireKey(key);
  return scoreKey(chords, tonic, mode);
}

/**
 * Returns the key that `lines` sound in at `writtenCapoFret` if their chords contradict `originalKey`, else undefined.
 *
 * @example suggestKeyCorrection(parseSheet('G C D G'), { originalKey: 'G', writtenCapoFret: 3 }) // 'Bb'
 */
export function suggestKeyCorrection(
  lines: readonly ParsedLine[],
  { originalKey, writtenCapoFret }: { originalKey: string; writtenCapoFret: number },
): string | undefined {
  const chords = listOpeningChords(lines);
  if (!parseKey(originalKey) || new Set(chords.map(formatChord)).size < MIN_DISTINCT_CHORD_COUNT)
    return undefined;
  const detectedKey = detectKey(chords);
  const writtenKey = getWrittenKey(originalKey, writtenCapoFret);
  if (!detectedKey || hasSameNotes(detectedKey, writtenKey)) return undefined;
  // The user named the key of the shapes, and not the one that the capo produces.
  if (hasSameNotes(detectedKey, originalKey)) return transposeKey(originalKey, writtenCapoFret);
  const scoreLead = getKeyScore(chords, detectedKey) - getKeyScore(chords, writtenKey);
  return scoreLead >= MIN_SCORE_LEAD ? transposeKey(detectedKey, writtenCapoFret) : undefined;
}
