import type { Fingering } from '../fingerings/types.ts';

/** The SVG view box. The side margins hold the number of the start fret. */
export const FRETBOARD_SIZE = { width: 208, height: 192 } as const;

const GRID_TOP = 27;
const GRID_HEIGHT = 160;
const MAX_GRID_WIDTH = 136;
const MAX_STRING_SPACING = 34;
const MIN_FRET_COUNT = 4;

export interface FretboardLayout {
  /** The fret of the first row. At 1, the top edge is the nut. */
  startFret: number;
  left: number;
  right: number;
  top: number;
  bottom: number;
  fretWireYs: number[];
  getStringX: (stringIndex: number) => number;
  /** Returns the vertical center of the row of `fret`. */
  getFretY: (fret: number) => number;
}

export function getFretboardLayout(fingering: Fingering, isLeftHanded: boolean): FretboardLayout {
  const pressedFrets = fingering.fingerPositions.map((position) => position.fret);
  const highestFret = Math.max(1, ...pressedFrets);
  const startFret = highestFret <= MIN_FRET_COUNT ? 1 : Math.min(...pressedFrets);
  const fretCount = Math.max(MIN_FRET_COUNT, highestFret - startFret + 1);
  const fretSpacing = GRID_HEIGHT / fretCount;

  const lastStringIndex = fingering.frets.length - 1;
  const stringSpacing = Math.min(MAX_STRING_SPACING, MAX_GRID_WIDTH / lastStringIndex);
  const left = (FRETBOARD_SIZE.width - stringSpacing * lastStringIndex) / 2;

  return {
    startFret,
    left,
    right: FRETBOARD_SIZE.width - left,
    top: GRID_TOP,
    bottom: GRID_TOP + GRID_HEIGHT,
    fretWireYs: Array.from({ length: fretCount + 1 }, (_, index) => GRID_TOP + index * fretSpacing),
    getStringX: (stringIndex) =>
      left + stringSpacing * (isLeftHanded ? lastStringIndex - stringIndex : stringIndex),
    getFretY: (fret) => GRID_TOP + (fret - startFret + 0.5) * fretSpacing,
  };
}
