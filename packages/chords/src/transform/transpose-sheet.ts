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

  function respellDirective(line: ParsedLine): ParsedLine {
    const declaredKey = getDeclaredKey(line);
    if (!declaredKey)
      return transposeKeyComment(line, semitones, preferFlats) ?? renameChords(line, renameChord);
    const transposedKey = transposeKey(declaredKey.name, semitones, preferFlats);
    renameChord = createTransposer(semitones, transposedKey, preferFlats);
    return replaceDirectiveValue(line, transposedKey);
  }

  const respelledLines: ParsedLine[] = [];
  for (const line of lines) {
    const { kind } = line;
    if (kind === 'chords' || kind === 'inline') {
      respelledLines.push(renameChords(line, renameChord));
    } else if (kind === 'lyrics' || kind === 'section') {
      respelledLines.push(transposeKeyLine(line, semitones, preferFlats));
    } else if (kind === 'directive') {
      respelledLines.push(respellDirective(line));
    } else {
      respelledLines.push(line);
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
