import type { Chord } from '../types.ts';
import { rankShapes } from './rank-shapes.ts';
import { getBassStringIndex } from './search-frets.ts';
import type { Fingering, FingeringOptions, Frets } from './types.ts';

const MAX_FRET = 14;
const MAX_FINGERING_COUNT = 4;

/**
 * Returns up to four shapes for `chord`, the most playable first. Returns none if its defining notes do not
 * fit the instrument.
 *
 * @example findFingerings(parseChord('C'), { instrument: 'guitar', dialect })[0].frets // [null, 3, 2, 0, 1, 0]
 */
export function findFingerings(chord: Chord, options: FingeringOptions): Fingering[] {
  const fingerings: Fingering[] = [];
  for (const { frets, fingerPositions } of rankShapes(chord, options, MAX_FRET)) {
    if (fingerings.some((fingering) => isRedundantShape(frets, fingering.frets))) continue;
    fingerings.push({ frets, fingerPositions });
    if (fingerings.length === MAX_FINGERING_COUNT) break;
  }
  return fingerings;
}

/**
 * Returns true if `frets` differs from `betterFrets` only in its muted strings. A movable shape from another
 * bass string is not redundant, because it avoids the full barre, as `xx3211` does for F.
 */
function isRedundantShape(frets: Frets, betterFrets: Frets): boolean {
  const areMovable = !frets.includes(0) && !betterFrets.includes(0);
  if (areMovable && getBassStringIndex(frets) !== getBassStringIndex(betterFrets)) return false;
  return frets.every(
    (fret, index) => fret === null || betterFrets[index] === null || betterFrets[index] === fret,
  );
}
