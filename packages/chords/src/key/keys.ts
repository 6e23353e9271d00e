import { getPitchClass, spellPitch } from '../chord/pitch.ts';
import { getKeyName, requireKey, type KeyMode } from './parse-key.ts';

const FLAT_KEY_NAMES = ['F', 'Bb', 'Eb', 'Ab', 'Db', 'Gb', 'Cb', 'Dm', 'Gm', 'Cm', 'Fm', 'Bbm', 'Ebm', 'Abm'];

/** The triads of each scale: the suffix, by semitones above the tonic. */
const DIATONIC_TRIADS: Record<KeyMode, Record<number, string>> = {
  major: { 0: '', 2: 'm', 4: 'm', 5: '', 7: '', 9: 'm', 11: 'dim' },
  minor: { 0: 'm', 2: 'dim', 3: '', 5: 'm', 7: 'm', 8: '', 10: '' },
};

/** Returns whether `key` has flats in its signature, so that its chords are always spelled with flats. */
export function isFlatKey(key: string): boolean {
  return FLAT_KEY_NAMES.includes(requireKey(key).name);
}

/** Shifts `key`. The result is Gb or Ebm, not F# or D#m, if `preferFlats` is set or `key` is a flat key. */
export function transposeKey(key: string, semitones: number, preferFlats = false): string {
  const { name, tonic, mode } = requireKey(key);
  if (getPitchClass(semitones) === 0) return name;
  return getKeyName(tonic + semitones, mode, preferFlats || FLAT_KEY_NAMES.includes(name));
}

/** Returns the 12 keys of `mode`, ascending from C. */
export function listKeys(mode: KeyMode, preferFlats = false): string[] {
  return Array.from({ length: 12 }, (_, tonic) => getKeyName(tonic, mode, preferFlats));
}

/** Returns the shift from -5 to 6 that gives the same key as `semitones`. */
export function getShortestShift(semitones: number): number {
  const upwardShift = getPitchClass(semitones);
  return upwardShift > 6 ? upwardShift - 12 : upwardShift;
}

/** Returns the shortest shift, from -5 to 6, from the tonic of `fromKey` to the tonic of `toKey`. */
export function getSemitonesBetweenKeys(fromKey: string, toKey: string): number {
  return getShortestShift(requireKey(toKey).tonic - requireKey(fromKey).tonic);
}

/** Returns the major key that has the notes of `key`: C for both C and Am. */
export function getRelativeMajorKey(key: string): string {
  const { name, tonic, mode } = requireKey(key);
  return mode === 'major' ? name : getKeyName(tonic + 3, 'major', isFlatKey(name));
}

/** Returns the symbols of the seven triads of `key`: G, Am, Bm, C, D, Em and F#dim for G. */
export function getDiatonicChords(key: string): string[] {
  const { tonic, mode } = requireKey(key);
  const useFlats = isFlatKey(key);
  return Object.entries(DIATONIC_TRIADS[mode]).map(
    ([semitones, suffix]) => spellPitch(tonic + Number(semitones), useFlats) + suffix,
  );
}

/** Returns the key of the body's shapes, for a song that sounds in `originalKey`. */
export function getWrittenKey(originalKey: string, writtenCapoFret: number): string {
  return transposeKey(originalKey, -writtenCapoFret);
}
