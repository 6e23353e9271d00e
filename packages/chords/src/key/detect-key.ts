import { getPitchClass } from '../chord/pitch.ts';
import type { Chord } from '../types.ts';
import { getKeyName, type KeyMode } from './parse-key.ts';

const SCALE_QUALITIES: Record<KeyMode, Record<number, readonly string[]>> = {
  major: { 0: ['maj'], 2: ['m'], 4: ['m'], 5: ['maj'], 7: ['maj'], 9: ['m'], 11: ['dim'] },
  minor: { 0: ['m'], 2: ['dim'], 3: ['maj'], 5: ['m'], 7: ['m', 'maj'], 8: ['maj'], 10: ['maj'] },
};

function fitsKey(chord: Chord, tonic: number, mode: KeyMode): boolean {
  const quality = chord.quality === 'm' || chord.quality === 'dim' ? chord.quality : 'maj';
  return SCALE_QUALITIES[mode][getPitchClass(chord.root - tonic)]?.includes(quality) ?? false;
}

function scoreKey(chords: readonly Chord[], tonic: number, mode: KeyMode): number {
  const fitShare = chords.filter((chord) => fitsKey(chord, tonic, mode)).length / chords.length;
  const outerTonics = [chords[0], chords.at(-1)].filter(
    (chord) => chord?.root === tonic && fitsKey(chord, tonic, mode),
  );
  return fitShare + 0.1 * outerTonics.length;
}

/** Returns the most likely written key of `chords`, or undefined if there are none. */
export function detectKey(chords: readonly Chord[]): string | undefined {
  let bestKey: string | undefined;
  let bestScore = 0;
  for (const mode of ['major', 'minor'] as const) {
    for (let tonic = 0; tonic < 12; tonic++) {
      const score = scoreKey(chords, tonic, mode);
      if (score > bestScore) [bestKey, bestScore] = [getKeyName(tonic, mode, false), score];
    }
  }
  return bestKey;
}
