import { getDegreeName } from '../chord/pitch.ts';
import { requireKey } from '../key/parse-key.ts';
import type { Chord, Degree, ParsedLine } from '../types.ts';
import { getDeclaredKey } from './directive-lines.ts';
import { renameChords, type ChordRenamer } from './rename-chords.ts';

const MINOR_SPELLING_PATTERN = /^(?:minor|min|mi|[-−])/i;

function getDegree(chord: Chord, tonic: number): Degree {
  const root = getDegreeName(chord.root - tonic);
  const suffix = chord.quality === 'm' ? chord.suffix.replace(MINOR_SPELLING_PATTERN, 'm') : chord.suffix;
  if (chord.bass === undefined) return { root, suffix };
  return { root, suffix, bass: getDegreeName(chord.bass - tonic) };
}

function createDegreeRenamer(tonic: number): ChordRenamer {
  return (chord, col) => {
    const degree = getDegree(chord, tonic);
    return { text: degree.root + degree.suffix + (degree.bass ? `/${degree.bass}` : ''), col, chord, degree };
  };
}

/**
 * Rewrites each chord as its degree in `writtenKey`, or in the key of the last `{key}` line before it:
 * `D/F#` in G is `5/7`. Chords that have neither key stay as they are.
 */
export function convertSheetToDegrees(
  lines: readonly ParsedLine[],
  writtenKey: string | undefined,
): ParsedLine[] {
  let renameChord = writtenKey ? createDegreeRenamer(requireKey(writtenKey).tonic) : undefined;
  return lines.map((line) => {
    const declaredKey = getDeclaredKey(line);
    if (declaredKey) renameChord = createDegreeRenamer(declaredKey.tonic);
    return renameChord ? renameChords(line, renameChord) : line;
  });
}
