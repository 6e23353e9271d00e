import type { Chord } from '../types.ts';
import { assignFingers } from './assign-fingers.ts';
import { getChordNotes } from './chord-notes.ts';
import { FRETBOARDS, getSoundingPitches, type Fretboard } from './instruments.ts';
import { searchFrets, type ShapeConstraints } from './search-frets.ts';
import { getShapePenalty } from './shape-penalty.ts';
import type { Dialect, Fingering, FingeringOptions } from './types.ts';

interface RankedShape extends Fingering {
  penalty: number;
}

/** Returns every shape of `chord` up to `maxFret` that one hand can press, by ascending penalty. */
export function rankShapes(
  chord: Chord,
  { instrument, dialect }: FingeringOptions,
  maxFret: number,
): RankedShape[] {
  const fretboard = FRETBOARDS[instrument];
  const constraints = getShapeConstraints(chord, dialect, fretboard);
  const shapes: RankedShape[] = [];

  for (const frets of searchFrets(constraints, fretboard, maxFret)) {
    const fingerPositions = assignFingers(frets);
    if (!fingerPositions) continue;
    const pitches = getSoundingPitches(frets, instrument);
    const shape = {
      frets,
      fingerPositions,
      pitches,
      lowestFret: fingerPositions[0]?.fret ?? 0,
      highestFret: fingerPositions.at(-1)?.fret ?? 0,
      root: chord.root,
      chordNoteCount: constraints.allowedNotes.size,
    };
    shapes.push({ frets, fingerPositions, penalty: getShapePenalty(shape, instrument) });
  }
  return shapes.sort((a, b) => a.penalty - b.penalty);
}

function getShapeConstraints(chord: Chord, dialect: Dialect, fretboard: Fretboard): ShapeConstraints {
  const notes = getChordNotes(chord, dialect);
  const bassNote = chord.bass ?? chord.root;
  const requiredNotes = new Set(notes.filter((note) => !note.isOptional).map((note) => note.pitchClass));
  // If the defining notes take every string, the slash bass is left to another instrument.
  if (chord.bass !== undefined && requiredNotes.size < fretboard.tuning.length) requiredNotes.add(chord.bass);

  return {
    allowedNotes: new Set([bassNote, ...notes.map((note) => note.pitchClass)]),
    requiredNotes: [...requiredNotes],
    bassNote,
  };
}
