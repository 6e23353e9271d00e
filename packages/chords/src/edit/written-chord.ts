import { formatChord } from '../chord/parse-chord.ts';
import { getPitchClass } from '../chord/pitch.ts';
import { transposeChord } from '../chord/transpose-chord.ts';
import { getRelativeMajorKey, isFlatKey } from '../key/keys.ts';
import { requireKey } from '../key/parse-key.ts';
import type { Chord } from '../types.ts';

/** The roots that a major key borrows from its parallel minor, in semitones above the tonic. */
const FLAT_DEGREE_SEMITONES = [3, 8, 10];

/**
 * Returns the symbol to write in a body in `writtenKey` for `shownChord`, which is shown `semitones` higher.
 *
 * @example getWrittenSymbol(parseChord('C'), 2, 'C') // 'Bb'
 */
export function getWrittenSymbol(shownChord: Chord, semitones: number, writtenKey: string): string {
  if (getPitchClass(semitones) === 0) return formatChord(shownChord);
  const { tonic } = requireKey(getRelativeMajorKey(writtenKey));
  const isFlatDegree = FLAT_DEGREE_SEMITONES.includes(getPitchClass(shownChord.root - semitones - tonic));
  return formatChord(transposeChord(shownChord, -semitones, isFlatKey(writtenKey) || isFlatDegree));
}
