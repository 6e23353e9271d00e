import type { Fretboard } from './instruments.ts';
import type { Frets } from './types.ts';

/** What a shape must sound. Notes are pitch classes from 0 (C) to 11 (B). */
export interface ShapeConstraints {
  allowedNotes: ReadonlySet<number>;
  requiredNotes: readonly number[];
  bassNote: number;
}

/**
 * Returns every combination of frets up to `maxFret` that meets `constraints` within the fretboard's
 * `maxFretSpan`. Whether a hand can press it is left to `assignFingers`.
 */
export function searchFrets(constraints: ShapeConstraints, fretboard: Fretboard, maxFret: number): Frets[] {
  const { tuning, maxFretSpan, hasBassStrings } = fretboard;
  const allFrets = Array.from({ length: maxFret + 1 }, (_, fret) => fret);
  const optionsByString = tuning.map((openPitch) =>
    allFrets
      .map((fret) => ({ fret, pitch: openPitch + fret, note: (openPitch + fret) % 12 }))
      .filter(({ note }) => constraints.allowedNotes.has(note)),
  );
  const results: Frets[] = [];

  function extendShape(shape: PartialShape): void {
    const { frets, missingNotes, bassPitch } = shape;
    if (missingNotes.length > tuning.length - frets.length) return;
    const options = optionsByString[frets.length];
    if (!options) {
      results.push(frets);
      return;
    }

    if (hasBassStrings) extendShape({ ...shape, frets: [...frets, null] });
    if (!canSoundNextString(frets)) return;

    for (const { fret, pitch, note } of options) {
      if (fret > 0 && (fret < shape.minFret || fret > shape.maxFret)) continue;
      if (hasBassStrings && (bassPitch === undefined ? note !== constraints.bassNote : pitch <= bassPitch))
        continue;
      extendShape({
        frets: [...frets, fret],
        missingNotes: missingNotes.filter((missingNote) => missingNote !== note),
        bassPitch: bassPitch ?? pitch,
        minFret: fret > 0 ? Math.max(shape.minFret, fret - maxFretSpan) : shape.minFret,
        maxFret: fret > 0 ? Math.min(shape.maxFret, fret + maxFretSpan) : shape.maxFret,
      });
    }
  }

  extendShape({
    frets: [],
    missingNotes: constraints.requiredNotes,
    bassPitch: undefined,
    minFret: 1,
    maxFret,
  });
  return results;
}

/** The strings chosen so far, from the leftmost one. */
interface PartialShape {
  frets: Frets;
  missingNotes: readonly number[];
  /** MIDI note number of the first sounding string. */
  bassPitch: number | undefined;
  /** With `maxFret`, the range that the remaining strings may be pressed in. */
  minFret: number;
  maxFret: number;
}

/** The only string that can be muted between sounding ones is the one that the bass finger leans on. */
function canSoundNextString(frets: Frets): boolean {
  if (frets.at(-1) !== null) return true;
  const bassStringIndex = getBassStringIndex(frets);
  return bassStringIndex === -1 || (bassStringIndex === frets.length - 2 && frets[bassStringIndex] !== 0);
}

/** Returns the index of the first sounding string, or -1 if all are muted. */
export function getBassStringIndex(frets: Frets): number {
  return frets.findIndex((fret) => fret !== null);
}
