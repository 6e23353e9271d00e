import type { InstrumentSemitones, Notation } from '@setlist/chords';

/** What a player reads. It has a default for all songs, which a song can override. */
export interface Part {
  notation: Notation;
  instrumentSemitones: InstrumentSemitones;
}

/** A null field follows the default. */
export type PartOverrides = { [Name in keyof Part]: Part[Name] | null };

export function resolvePart(overrides: Partial<PartOverrides> | undefined, defaults: Part): Part {
  return {
    notation: overrides?.notation ?? defaults.notation,
    instrumentSemitones: overrides?.instrumentSemitones ?? defaults.instrumentSemitones,
  };
}

/** Returns `changes` as a song stores them. A value that equals its default is null, so it follows a later default. */
export function buildPartOverrides(changes: Partial<Part>, defaults: Part): Partial<PartOverrides> {
  const overrides: Partial<PartOverrides> = { ...changes };
  if (changes.notation === defaults.notation) overrides.notation = null;
  if (changes.instrumentSemitones === defaults.instrumentSemitones) overrides.instrumentSemitones = null;
  return overrides;
}
