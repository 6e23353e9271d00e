import type { Chord } from '../types.ts';
import { rankShapes } from './rank-shapes.ts';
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
    if (fingerings.some((fingering) => differsOnlyByMuting(fingering.frets, frets))) continue;
    fingerings.push({ frets, fingerPositions });
    if (fingerings.length === MAX_FINGERING_COUNT) break;
  }
  return fingerings;
}

function differsOnlyByMuting(frets: Frets, otherFrets: Frets): boolean {
  return frets.every(
    (fret, index) => fret === null || otherFrets[index] === null || otherFrets[index] === fret,
  );
}
