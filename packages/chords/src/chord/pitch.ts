const SHARP_NAMES = ['C', 'C#', 'D', 'D#', 'E', 'F', 'F#', 'G', 'G#', 'A', 'A#', 'B'];
const FLAT_NAMES = ['C', 'Db', 'D', 'Eb', 'E', 'F', 'Gb', 'G', 'Ab', 'A', 'Bb', 'B'];
const DEGREE_NAMES = ['1', 'b2', '2', 'b3', '3', '4', 'b5', '5', 'b6', '6', 'b7', '7'];
const LETTER_PITCHES: Record<string, number> = { C: 0, D: 2, E: 4, F: 5, G: 7, A: 9, B: 11 };
const ACCIDENTAL_SEMITONES: Record<string, number> = { '#': 1, '♯': 1, b: -1, '♭': -1 };

export interface Note {
  pitch: number;
  spelling: string;
}

/** Returns `semitones` modulo 12, from 0 to 11. */
export function getPitchClass(semitones: number): number {
  return ((semitones % 12) + 12) % 12;
}

/** Returns the element of `names`, which has one per pitch class, for `pitch` modulo 12. */
export function getPitchName(names: readonly string[], pitch: number): string {
  const name = names[getPitchClass(pitch)];
  if (name === undefined) throw new RangeError(`pitch must be an integer, received ${pitch}`);
  return name;
}

export function spellPitch(pitch: number, useFlats: boolean): string {
  return getPitchName(useFlats ? FLAT_NAMES : SHARP_NAMES, pitch);
}

/** Returns the degree that lies `semitones` above the tonic: `b7` for 10. */
export function getDegreeName(semitones: number): string {
  return getPitchName(DEGREE_NAMES, semitones);
}

/** Reads the letter and optional accidental at `index` of `text`. */
export function readNote(text: string, index: number): Note | undefined {
  const letter = text.charAt(index);
  const pitch = LETTER_PITCHES[letter];
  if (pitch === undefined) return undefined;
  const accidental = text.charAt(index + 1);
  const semitones = ACCIDENTAL_SEMITONES[accidental];
  if (semitones === undefined) return { pitch, spelling: letter };
  return { pitch: getPitchClass(pitch + semitones), spelling: letter + accidental };
}
