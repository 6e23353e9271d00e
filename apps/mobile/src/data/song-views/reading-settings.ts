import { INSTRUMENTS } from '@setlist/chords';
import { z } from 'zod';

import type { LocalValue } from '../../database/local-values.ts';
import { useLocalValue } from '../use-local-value.ts';

const readingSettingsSchema = z.object({
  prefersNoCapo: z.boolean(),
  instrument: z.enum(INSTRUMENTS),
  isLeftHanded: z.boolean(),
});

type ReadingSettings = z.infer<typeof readingSettingsSchema>;

const READING_SETTINGS: LocalValue<ReadingSettings> = {
  key: 'readingSettings',
  schema: readingSettingsSchema,
  defaultValue: { prefersNoCapo: false, instrument: 'guitar', isLeftHanded: false },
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
