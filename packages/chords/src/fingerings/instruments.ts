import type { Frets, FrettedInstrument, Instrument } from './types.ts';

export const INSTRUMENTS: readonly Instrument[] = ['guitar', 'ukulele', 'cavaquinho', 'piano'];

export interface Fretboard {
  /** MIDI note number of each open string, in the order of `Frets`. */
  tuning: readonly number[];
  /** Maximum difference between the highest and the lowest pressed fret. A shorter neck allows more. */
  maxFretSpan: number;
  /** If true, the lowest sounding note is the chord's bass. If false, every string sounds, in any inversion. */
  hasBassStrings: boolean;
}

export const FRETBOARDS: Record<FrettedInstrument, Fretboard> = {
  // E2 A2 D3 G3 B3 E4
  guitar: { tuning: [40, 45, 50, 55, 59, 64], maxFretSpan: 3, hasBassStrings: true },
  // G4 C4 E4 A4
  ukulele: { tuning: [67, 60, 64, 69], maxFretSpan: 4, hasBassStrings: false },
  // D4 G4 B4 D5
  cavaquinho: { tuning: [62, 67, 71, 74], maxFretSpan: 4, hasBassStrings: false },
};

/** Returns the MIDI note number of each string that `frets` does not mute. */
export function getSoundingPitches(frets: Frets, instrument: FrettedInstrument): number[] {
  return FRETBOARDS[instrument].tuning.flatMap((openPitch, stringIndex) => {
    const fret = frets[stringIndex];
    return typeof fret === 'number' ? openPitch + fret : [];
  });
}
