import { INSTRUMENT_SEMITONES, INSTRUMENTS, NOTATIONS } from '@setlist/chords';
import { z } from 'zod';

import type { LocalValue } from '../../database/local-values.ts';
import { useLocalValue } from '../use-local-value.ts';

const readingSettingsSchema = z.object({
  notation: z.enum(NOTATIONS),
  instrumentSemitones: z.literal(INSTRUMENT_SEMITONES),
  prefersNoCapo: z.boolean(),
  instrument: z.enum(INSTRUMENTS),
  isLeftHanded: z.boolean(),
  showsDiagrams: z.boolean(),
  simplifiesChords: z.boolean(),
  /** By `getShapeKey`. */
  pickedShapes: z.record(z.string(), z.array(z.int().nullable())),
});

type ReadingSettings = z.infer<typeof readingSettingsSchema>;

const READING_SETTINGS: LocalValue<ReadingSettings> = {
  key: 'readingSettings',
  schema: readingSettingsSchema,
  defaultValue: {
    notation: 'chords',
    instrumentSemitones: 0,
    prefersNoCapo: false,
    instrument: 'guitar',
    isLeftHanded: false,
    showsDiagrams: false,
    simplifiesChords: false,
    pickedShapes: {},
  },
};

interface ReadingSettingsState extends ReadingSettings {
  updateSettings: (changes: Partial<ReadingSettings>) => void;
}

/** Returns the player's choices that apply to every song. */
export function useReadingSettings(): ReadingSettingsState {
  const [settings, updateValue] = useLocalValue(READING_SETTINGS);
  return {
    ...settings,
    updateSettings: (changes) => updateValue((currentSettings) => ({ ...currentSettings, ...changes })),
  };
}
