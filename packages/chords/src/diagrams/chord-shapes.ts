import { formatChord } from '../chord/parse-chord.ts';
import { getPitchClass } from '../chord/pitch.ts';
import { assignFingers, listPositions } from '../fingerings/assign-fingers.ts';
import { getChordNotes } from '../fingerings/chord-notes.ts';
import { findFingerings } from '../fingerings/find-fingerings.ts';
import { FRETBOARDS, getSoundingPitches } from '../fingerings/instruments.ts';
import { getChordIntervals } from '../fingerings/intervals.ts';
import { findPianoVoicings, type PianoKey } from '../fingerings/piano-voicings.ts';
import type { Dialect, Fingering, FingeringOptions, Frets, Instrument } from '../fingerings/types.ts';
import { listChords } from '../sheet/list-tokens.ts';
import type { Chord, ParsedLine } from '../types.ts';
import type { ShapeDefinition } from './shape-definitions.ts';

/** The frets of a shape or, on piano, its MIDI note numbers. */
export type ShapeNotes = (number | null)[];

export type ChordShape = ({ fingering: Fingering } | { keys: PianoKey[] }) & {
  notes: ShapeNotes;
  /** MIDI note numbers. */
  pitches: number[];
  isDefinedBySheet: boolean;
  isPicked: boolean;
};

export interface ShapeOptions {
  instrument: Instrument;
  dialect: Dialect;
  definitions: readonly ShapeDefinition[];
  /** By `getShapeKey`. */
  pickedShapes: Readonly<Record<string, ShapeNotes>>;
}

/** The `finger` of a position in a defined shape that four fingers cannot press, such as one with the thumb. */
export const UNKNOWN_FINGER = 0;

/** Returns a key that every spelling of `chord` shares on one instrument: `A#7M` and `Bbmaj7` have the same. */
export function getShapeKey(
  chord: Chord,
  { instrument, dialect }: Pick<ShapeOptions, 'instrument' | 'dialect'>,
): string {
  return [instrument, chord.root, getChordIntervals(chord, dialect), chord.bass ?? chord.root].join(' ');
}

/** Returns each symbol of `lines` once, in order of first use. */
export function listDistinctChords(lines: readonly ParsedLine[]): Chord[] {
  return [...new Map(listChords(lines).map((chord) => [formatChord(chord), chord])).values()];
}

function buildFingering(frets: Frets): Fingering {
  const fingerPositions =
    assignFingers(frets) ?? listPositions(frets).map((position) => ({ ...position, finger: UNKNOWN_FINGER }));
  return { frets, fingerPositions };
}

/** Six frets are for guitar, in any tuning. Four are for the instrument on which they sound only the chord's notes. */
function isForInstrument(
  { chord, frets }: ShapeDefinition,
  { instrument, dialect }: FingeringOptions,
): boolean {
  if (frets.length !== FRETBOARDS[instrument].tuning.length) return false;
  if (instrument === 'guitar') return true;
  const pitchClasses = [chord.bass, ...getChordNotes(chord, dialect).map(({ pitchClass }) => pitchClass)];
  return getSoundingPitches(frets, instrument).every((pitch) => pitchClasses.includes(getPitchClass(pitch)));
}

/** Returns the shapes of `chord`: the sheet's, the ones found, then one that was picked from another sheet. */
export function listChordShapes(chord: Chord, options: ShapeOptions): ChordShape[] {
  const { instrument, dialect } = options;
  const shapeKey = getShapeKey(chord, options);
  const pickedNotes = options.pickedShapes[shapeKey];
  const isPicked = (notes: ShapeNotes): boolean => notes.join() === pickedNotes?.join();
  if (instrument === 'piano') {
    return findPianoVoicings(chord, dialect).map((keys) => {
      const pitches = keys.map(({ pitch }) => pitch);
      return { keys, notes: pitches, pitches, isDefinedBySheet: false, isPicked: isPicked(pitches) };
    });
  }

  const definedFrets = options.definitions
    .filter((definition) => getShapeKey(definition.chord, options) === shapeKey)
    .filter((definition) => isForInstrument(definition, { instrument, dialect }))
    .map(({ frets }) => frets);
  const foundFrets = findFingerings(chord, { instrument, dialect }).map(({ frets }) => frets);
  const allFrets = [...definedFrets, ...foundFrets, ...(pickedNotes ? [pickedNotes] : [])];
  return [...new Map(allFrets.map((frets) => [frets.join(), frets])).values()].map((frets) => ({
    fingering: buildFingering(frets),
    notes: frets,
    pitches: getSoundingPitches(frets, instrument),
    isDefinedBySheet: definedFrets.some((defined) => defined.join() === frets.join()),
    isPicked: isPicked(frets),
  }));
}

/** Returns the player's pick among `shapes`, else the first. */
export function getShownShape(shapes: readonly ChordShape[]): ChordShape | undefined {
  return shapes.find(({ isPicked }) => isPicked) ?? shapes[0];
}
