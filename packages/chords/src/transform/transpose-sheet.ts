import { formatChord } from '../chord/parse-chord.ts';
import { getPitchClass } from '../chord/pitch.ts';
import { transposeChord } from '../chord/transpose-chord.ts';
import { isFlatKey, transposeKey } from '../key/keys.ts';
import { memoize } from '../memoize.ts';
import type { Chord, ParsedLine } from '../types.ts';
import { getDeclaredKey, replaceDirectiveValue } from './directive-lines.ts';
import { transposeKeyComment, transposeKeyLine } from './key-lines.ts';
import { renameChords, type ChordRenamer } from './rename-chords.ts';

export interface TransposeOptions {
  /** The key of the body's shapes. Without it, `preferFlats` alone decides the spelling. */
  writtenKey?: string;
  semitones: number;
  preferFlats?: boolean;
}

function createTransposer(
  semitones: number,
  targetKey: string | undefined,
  preferFlats: boolean,
): ChordRenamer {
  const useFlats = preferFlats || (targetKey !== undefined && isFlatKey(targetKey));
  const getTransposedChord = memoize((writtenChord: Chord) => {
    const chord = transposeChord(writtenChord, semitones, useFlats);
    return { text: formatChord(chord), chord };
  });
  return (writtenChord, col) => {
    const { text, chord } = getTransposedChord(writtenChord);
    return { text, col, chord };
  };
}

/** Shifts every chord by `semitones` and spells it for `targetKey`, also when `semitones` is 0. */
export function respellSheet(
  lines: readonly ParsedLine[],
  { semitones, targetKey, preferFlats }: { semitones: number; targetKey?: string; preferFlats: boolean },
): ParsedLine[] {
  let renameChord = createTransposer(semitones, targetKey, preferFlats);
  const respelledLines: ParsedLine[] = [];
  for (const line of lines) {
    const declaredKey = line.directive && getDeclaredKey(line);
    if (declaredKey) {
      const transposedKey = transposeKey(declaredKey.name, semitones, preferFlats);
      renameChord = createTransposer(semitones, transposedKey, preferFlats);
      respelledLines.push(replaceDirectiveValue(line, transposedKey));
    } else if (line.kind === 'lyrics' || line.kind === 'section') {
      respelledLines.push(transposeKeyLine(line, semitones, preferFlats));
    } else if (line.kind === 'blank' || line.kind === 'tablature') {
      respelledLines.push(line);
    } else {
      const commentLine = line.directive && transposeKeyComment(line, semitones, preferFlats);
      respelledLines.push(commentLine ?? renameChords(line, renameChord));
    }
  }
  return respelledLines;
}

/** Shifts every chord, `{key}` line and `Tom:` line by `semitones`. With no net shift, the sheet stays as written. */
export function transposeSheet(
  lines: readonly ParsedLine[],
  { writtenKey, semitones, preferFlats = false }: TransposeOptions,
): ParsedLine[] {
  if (!Number.isInteger(semitones))
    throw new RangeError(`semitones must be an integer, received ${semitones}`);
  if (getPitchClass(semitones) === 0) return [...lines];
  const targetKey = writtenKey ? transposeKey(writtenKey, semitones, preferFlats) : undefined;
  return respellSheet(lines, { semitones, targetKey, preferFlats });
}
