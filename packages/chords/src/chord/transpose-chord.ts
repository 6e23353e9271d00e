import type { Chord } from '../types.ts';
import { getPitchClass, spellPitch } from './pitch.ts';

const LEADING_ALTERATION_PATTERN = /^[#b]\d+/;

/** Shifts the root and the bass of `chord` by `semitones`. The suffix stays as written. */
export function transposeChord(chord: Chord, semitones: number, useFlats: boolean): Chord {
  const root = getPitchClass(chord.root + semitones);
  const transposedChord = { ...chord, root, rootSpelling: spellPitch(root, useFlats) };
  // `Ebb5` shifted by 1 is `E(b5)`, because `Eb5` is another chord.
  if (chord.suffix[0] === 'b' || chord.suffix[0] === '#') {
    transposedChord.suffix = chord.suffix.replace(LEADING_ALTERATION_PATTERN, '($&)');
  }
  if (chord.bass !== undefined) {
    transposedChord.bass = getPitchClass(chord.bass + semitones);
    transposedChord.bassSpelling = spellPitch(transposedChord.bass, useFlats);
  }
  return transposedChord;
}
