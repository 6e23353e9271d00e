import type { ParsedLine } from '../types.ts';
import { arrangeSheet, getShapeShift, type Accidentals, type ArrangeOptions } from './arrange-sheet.ts';

/**
 * Returns the song's `accidentals` after one tap on the sharps/flats toggle, where undefined shows the sheet as
 * written. A shifted sheet alternates between the two. An unshifted one goes to the spelling that its author did not
 * start with, then to the other one if the author mixed them, and then back to as written.
 */
export function getNextAccidentals(
  lines: readonly ParsedLine[],
  options: ArrangeOptions,
): Accidentals | undefined {
  const arrange = (accidentals: Accidentals | undefined): ReturnType<typeof arrangeSheet> =>
    arrangeSheet(lines, { ...options, notation: 'chords', simplificationDialect: undefined, accidentals });
  const currentSheet = arrange(options.accidentals);
  const otherAccidentals = currentSheet.accidentals === 'flats' ? 'sharps' : 'flats';
  if (getShapeShift(options) !== 0)
    return currentSheet.areFlatsForced ? options.accidentals : otherAccidentals;
  if (currentSheet.areFlatsForced) return undefined;
  if (!options.accidentals) return otherAccidentals;

  const writtenSheet = arrange(undefined);
  if (options.accidentals === writtenSheet.accidentals) return undefined;
  const isMixed = arrange(otherAccidentals).lines.some(({ tokens }, lineIndex) =>
    tokens.some(({ text }, tokenIndex) => text !== lines[lineIndex]?.tokens[tokenIndex]?.text),
  );
  return isMixed ? otherAccidentals : undefined;
}
