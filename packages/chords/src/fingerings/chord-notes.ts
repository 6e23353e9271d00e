import { getPitchClass, readNote, spellPitch } from '../chord/pitch.ts';
import type { Chord } from '../types.ts';
import { getChordIntervals, INTERVAL_SEMITONES, isOptionalInterval, type Interval } from './intervals.ts';
import type { Dialect } from './types.ts';

const LETTERS = 'CDEFGAB';

export interface ChordNote {
  /** From 0 (C) to 11 (B). */
  pitchClass: number;
  name: string;
  /** True if a shape may omit the note. */
  isOptional: boolean;
}

/** Returns the distinct notes of `chord` in interval order, without its slash bass. */
export function getChordNotes(chord: Chord, dialect: Dialect): ChordNote[] {
  const intervals = getChordIntervals(chord, dialect);
  const notes = intervals.map((interval) => {
    const pitchClass = getPitchClass(chord.root + INTERVAL_SEMITONES[interval]);
    return {
      pitchClass,
      name: spellNote(pitchClass, interval, chord.rootSpelling),
      isOptional: isOptionalInterval(interval, chord, intervals),
    };
  });
  return notes.filter((note) => note === notes.find(({ pitchClass }) => pitchClass === note.pitchClass));
}

/**
 * Returns the note names of `chord`, with its slash bass first.
 *
 * @example getChordNoteNames(parseChord('D/F#'), 'international') // ['F#', 'D', 'A']
 */
export function getChordNoteNames(chord: Chord, dialect: Dialect): string[] {
  const upperNames = getChordNotes(chord, dialect)
    .filter((note) => note.pitchClass !== chord.bass)
    .map((note) => note.name);
  return chord.bassSpelling ? [chord.bassSpelling, ...upperNames] : upperNames;
}

/** Takes the letter from the degree of `interval`, unless that needs a double accidental. */
function spellNote(pitchClass: number, interval: Interval, rootSpelling: string): string {
  const degree = Number(interval.replace(/[b#]/g, ''));
  const letter = LETTERS.charAt((LETTERS.indexOf(rootSpelling.charAt(0)) + degree - 1) % LETTERS.length);
  const name = [letter, `${letter}#`, `${letter}b`].find(
    (spelling) => readNote(spelling, 0)?.pitch === pitchClass,
  );
  const isDoubleFlat = readNote(letter, 0)?.pitch === getPitchClass(pitchClass + 2);
  return name ?? spellPitch(pitchClass, isDoubleFlat);
}
