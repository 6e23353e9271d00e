import type { Chord } from '../types.ts';
import { getPitchClass, spellPitch } from './pitch.ts';

/** Shifts the root and the bass of `chord` by `semitones`. The suffix stays as written. */
export function transposeChord(chord: Chord, semitones: number, useFlats: boolean): Chord {
  const root = getPitchClass(chord.root + semitones);
  const transposedChord = { ...chord, root, rootSpelling: spellPitch(root, useFlats) };
  if (chord.bass !== undefined) {
    transposedChord.bass = getPitchClass(chord.bass + semitones);
    transposedChord.bassSpelling = spellPitch(transposedChord.bass, useFlats);
  }
  return transposedChord;
}
