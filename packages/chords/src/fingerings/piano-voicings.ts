import { getPitchClass } from '../chord/pitch.ts';
import type { Chord } from '../types.ts';
import { getChordNotes, type ChordNote } from './chord-notes.ts';
import type { Dialect } from './types.ts';

const MIDDLE_C = 60;
const MAX_INVERTED_NOTE_COUNT = 4;

type NamedNote = Pick<ChordNote, 'pitchClass' | 'name'>;

export interface PianoKey {
  /** MIDI note number. */
  pitch: number;
  name: string;
}

/**
 * Returns the root position of `chord` and, for up to four notes, its inversions. Each voicing ascends from
 * the octave of middle C, and a slash bass is its lowest key.
 */
export function findPianoVoicings(chord: Chord, dialect: Dialect): PianoKey[][] {
  const notes = getChordNotes(chord, dialect);
  const inversions =
    notes.length <= MAX_INVERTED_NOTE_COUNT ? notes.slice(1).map((note) => sortFromNote(notes, note)) : [];
  const { bass, bassSpelling } = chord;
  const bassNotes = bass !== undefined && bassSpelling ? [{ pitchClass: bass, name: bassSpelling }] : [];

  return [notes, ...inversions].map((upperNotes) => stackNotes([...bassNotes, ...upperNotes]));
}

function sortFromNote(notes: readonly NamedNote[], lowestNote: NamedNote): NamedNote[] {
  const getDistance = (note: NamedNote): number => getPitchClass(note.pitchClass - lowestNote.pitchClass);
  return [...notes].sort((a, b) => getDistance(a) - getDistance(b));
}

/** Puts each note on its nearest key above the previous note. */
function stackNotes(notes: readonly NamedNote[]): PianoKey[] {
  let minPitch = MIDDLE_C;
  return notes.map(({ pitchClass, name }) => {
    const pitch = minPitch + getPitchClass(pitchClass - minPitch);
    minPitch = pitch + 1;
    return { pitch, name };
  });
}
