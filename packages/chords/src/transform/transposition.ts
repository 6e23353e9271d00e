import { getPitchClass } from '../chord/pitch.ts';
import { getSemitonesBetweenKeys, listKeys } from '../key/keys.ts';
import { arrangeSheet, type Accidentals } from './arrange-sheet.ts';

const OCTAVE_SEMITONES = 12;

export interface Transposition {
  semitones: number;
  /** The resulting key, or the signed shift for a song with no key. */
  label: string;
}

/** Returns "+2", "−1" or "0". */
export function formatSemitones(semitones: number): string {
  if (semitones === 0) return '0';
  return `${semitones > 0 ? '+' : '−'}${Math.abs(semitones)}`;
}

/**
 * Returns the sounding key, else the shift of a transposed song that has no key, else null. `accidentals` is the
 * sharps/flats toggle of the song, which overrides `preferFlats`.
 */
export function formatShiftedKey(
  originalKey: string | null,
  semitones: number,
  preferFlats: boolean,
  accidentals?: Accidentals,
): string | null {
  if (!originalKey) return semitones === 0 ? null : formatSemitones(semitones);
  return (
    arrangeSheet([], { originalKey, transpose: semitones, preferFlats, accidentals }).soundingKey ?? null
  );
}

/** Adds `step` to `semitones`. A full octave is the original key again, so the result is from -11 to 11. */
export function stepSemitones(semitones: number, step: 1 | -1): number {
  return Math.abs(semitones + step) === OCTAVE_SEMITONES ? 0 : semitones + step;
}

export function isSameShift(firstSemitones: number, secondSemitones: number): boolean {
  return getPitchClass(firstSemitones) === getPitchClass(secondSemitones);
}

/** Returns the 12 shortest shifts, ordered by the resulting key from C, or from -5 to 6 with no `originalKey`. */
export function listTranspositions(
  originalKey: string | null,
  preferFlats: boolean,
  accidentals?: Accidentals,
): Transposition[] {
  const shifts = listKeys('major').map((key) => getSemitonesBetweenKeys(originalKey ?? 'C', key));
  if (!originalKey) shifts.sort((first, second) => first - second);
  return shifts.map((semitones) => ({
    semitones,
    label: formatShiftedKey(originalKey, semitones, preferFlats, accidentals) ?? formatSemitones(semitones),
  }));
}
