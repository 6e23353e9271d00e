import { formatChord, transposeChord, type Chord } from '@setlist/chords';

/** How the chords of the mode differ from the written ones. */
export interface ShownKey {
  semitones: number;
  useFlats: boolean;
}

export function getShownChord(chord: Chord, { semitones, useFlats }: ShownKey): Chord {
  return semitones === 0 ? chord : transposeChord(chord, semitones, useFlats);
}

export function getShownText({ text, chord }: { text: string; chord?: Chord }, shownKey: ShownKey): string {
  return chord ? formatChord(getShownChord(chord, shownKey)) : text;
}
