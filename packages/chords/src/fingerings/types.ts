/** The convention that decides what `C9`, `C7+` and `Cº` mean. */
export type Dialect = 'brazilian' | 'international';

export type FrettedInstrument = 'guitar' | 'ukulele' | 'cavaquinho';

export type Instrument = FrettedInstrument | 'piano';

/** One fret per string, leftmost string of a right-handed diagram first. 0 is open and `null` is muted. */
export type Frets = (number | null)[];

/** One finger that presses every string from `firstStringIndex` to `lastStringIndex` at `fret`. */
export interface FingerPosition {
  /** 1 is the index finger and 4 is the little finger. */
  finger: number;
  fret: number;
  firstStringIndex: number;
  lastStringIndex: number;
}

export interface Fingering {
  frets: Frets;
  /** In ascending finger order. A position that covers several strings is a barre. */
  fingerPositions: FingerPosition[];
}

export interface FingeringOptions {
  instrument: FrettedInstrument;
  dialect: Dialect;
}
