import { getPitchClass } from '../chord/pitch.ts';
import { isBarre } from './assign-fingers.ts';
import { getBassStringIndex } from './search-frets.ts';
import type { Fingering } from './types.ts';

/** The input of the rules in this file. Each rule counts its violations in one shape. */
export interface Shape extends Fingering {
  /** With `highestFret`, the range of pressed frets. Both are 0 if no string is pressed. */
  lowestFret: number;
  highestFret: number;
  /** MIDI note numbers of the sounding strings, from the leftmost one. */
  pitches: number[];
  /** Pitch class of the chord's root. */
  root: number;
  /** Number of distinct notes in the chord, with its bass. */
  chordNoteCount: number;
}

const OPEN_POSITION_FRET_COUNT = 3;
const MAX_UNPENALIZED_FRET_SPAN = 2;
const MAJOR_SECOND = 2;
const MINOR_THIRD = 3;
const TRITONE = 6;
const MINOR_NINTH = 13;
const DIMINISHED_SEVENTH_NOTE_COUNT = 4;
/** MIDI note number of A2. */
const LOW_REGISTER_MAX_PITCH = 45;
/** Semitones from the root to itself, its thirds and its fifth. */
const TRIAD_SEMITONES = [0, 3, 4, 7];

export function countFretsFromNut({ highestFret }: Shape): number {
  return highestFret;
}

export function countFingers({ fingerPositions }: Shape): number {
  return fingerPositions.length;
}

export function countBarres({ fingerPositions }: Shape): number {
  return fingerPositions.filter(isBarre).length;
}

/** A barre is harder with any finger other than the index. */
export function countWeakFingerBarres({ fingerPositions }: Shape): number {
  return fingerPositions.filter((position) => position.finger > 1 && isBarre(position)).length;
}

export function countStretchedFrets({ lowestFret, highestFret }: Shape): number {
  return Math.max(0, highestFret - lowestFret - MAX_UNPENALIZED_FRET_SPAN);
}

/** Counts the pairs of fingers that spread wider than one finger per fret. */
export function countFingerStretches({ fingerPositions }: Shape): number {
  return fingerPositions.filter((position, index) => {
    const previous = fingerPositions[index - 1];
    return previous && position.fret - previous.fret > position.finger - previous.finger;
  }).length;
}

/**
 * Fingers that reach from a low fret on a bass string to a higher fret on a treble string lie flat and
 * touch the open strings between them, as in `x10331`.
 */
export function countAwkwardOpenStrings({ frets, lowestFret, highestFret }: Shape): number {
  if (highestFret - lowestFret < MAX_UNPENALIZED_FRET_SPAN) return 0;
  return frets.slice(frets.indexOf(lowestFret), frets.lastIndexOf(highestFret)).filter((fret) => fret === 0)
    .length;
}

/** Power chords and shapes above the open position are usually movable. An open bass string is exempt. */
export function countOpenStringsOutOfPosition(shape: Shape): number {
  if (shape.highestFret <= OPEN_POSITION_FRET_COUNT && !isPowerChord(shape)) return 0;
  return shape.frets.filter((fret) => fret !== null).filter((fret, index) => index > 0 && fret === 0).length;
}

export function countMutedBassStrings({ frets }: Shape): number {
  return getBassStringIndex(frets);
}

export function countMutedInnerStrings(shape: Shape): number {
  return getLastSoundingIndex(shape) + 1 - countMutedBassStrings(shape) - shape.pitches.length;
}

/** A strum can start at any string, but it is hard to stop before the last one. */
export function countMutedTrebleStrings(shape: Shape): number {
  return isPowerChord(shape) ? 0 : shape.frets.length - 1 - getLastSoundingIndex(shape);
}

/** Counts the fingers that reach past the tip of a barring index finger to a lower string, as in `x43121`. */
export function countFingersPastBarre({
  fingerPositions: [indexPosition, ...otherPositions],
}: Shape): number {
  if (!indexPosition || !isBarre(indexPosition)) return 0;
  return otherPositions.filter((position) => position.firstStringIndex < indexPosition.firstStringIndex)
    .length;
}

/** A power chord takes three strings. Any other chord sounds thin on fewer than four. */
export function countMissingOrExtraStrings(shape: Shape): number {
  const stringCount = shape.pitches.length;
  return isPowerChord(shape) ? Math.abs(stringCount - 3) : Math.max(0, 4 - stringCount);
}

export function countOmittedNotes({ pitches, chordNoteCount }: Shape): number {
  return chordNoteCount - countPitchClasses(pitches);
}

/** Counts the strings that sound in unison with, or below, the previous string. */
export function countNonAscendingStrings({ pitches }: Shape): number {
  return pitches.filter((pitch, index) => pitch <= (pitches[index - 1] ?? 0)).length;
}

/** A triad is strummed through the last string, and a larger chord is plucked up to the one before it. */
export function countMissingTopStrings(shape: Shape): number {
  return Math.max(0, countMutedTrebleStrings(shape) - (shape.chordNoteCount === 3 ? 0 : 1));
}

/** A minor ninth between two notes above the bass is harsh, as E and F are in `132211`. */
export function countMinorNinths({ pitches }: Shape): number {
  return pitches.filter((pitch, index) => index > 0 && pitches.includes(pitch + MINOR_NINTH)).length;
}

/** The bass is indistinct under a second, or under any note in the low register. */
export function countNarrowBassIntervals({ pitches: [bassPitch = 0, nextPitch = 0] }: Shape): number {
  return nextPitch - bassPitch <= MAJOR_SECOND || nextPitch <= LOW_REGISTER_MAX_PITCH ? 1 : 0;
}

/** A seventh, a suspension or a tension should sound once. */
export function countDoubledTensions({ pitches, root }: Shape): number {
  const tensions = pitches.filter((pitch) => !TRIAD_SEMITONES.includes(getPitchClass(pitch - root)));
  return tensions.length - countPitchClasses(tensions);
}

/** Over a bass on the fifth or sixth string, a diminished chord ends on the second: `x3434x`, `3x332x`. */
export function countDiminishedTopStrings(shape: Shape): number {
  const hasLowBass = countMutedBassStrings(shape) < 2;
  return isDiminishedSeventh(shape) && hasLowBass && countMutedTrebleStrings(shape) !== 1 ? 1 : 0;
}

/** The usual diminished shapes are compact: their notes lie within a fret of the bass. */
export function countScatteredDiminishedNotes(shape: Shape): number {
  if (!isDiminishedSeventh(shape)) return 0;
  const [bassFret = 0, ...otherFrets] = shape.frets.filter((fret) => fret !== null);
  return otherFrets.filter((fret) => Math.abs(fret - bassFret) > 1).length;
}

/** A samba strum is damped by releasing the fingers, which has no effect on an open string. */
export function countOpenStrings({ frets }: Shape): number {
  return frets.filter((fret) => fret === 0).length;
}

/** A close voicing stays within an octave of its first note. */
export function countNotesBeyondOctave({ pitches: [firstPitch = 0, ...otherPitches] }: Shape): number {
  return otherPitches.filter((pitch) => pitch - firstPitch > 12).length;
}

function isDiminishedSeventh({ pitches, root, chordNoteCount }: Shape): boolean {
  const hasInterval = (semitones: number): boolean =>
    pitches.some((pitch) => getPitchClass(pitch - root) === semitones);
  return chordNoteCount === DIMINISHED_SEVENTH_NOTE_COUNT && hasInterval(MINOR_THIRD) && hasInterval(TRITONE);
}

function isPowerChord({ chordNoteCount }: Shape): boolean {
  return chordNoteCount === 2;
}

function countPitchClasses(pitches: readonly number[]): number {
  return new Set(pitches.map(getPitchClass)).size;
}

function getLastSoundingIndex({ frets }: Shape): number {
  return frets.findLastIndex((fret) => fret !== null);
}
