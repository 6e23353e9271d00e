import { EMPTY_SONG_FIELDS, songFieldsSchema, songPageSchema, songSourceSchema } from '@setlist/protocol';
import { z } from 'zod';

import type { EditorDraft } from './editor-draft.ts';
import { buildFormValues, type SongFormValues } from './song-form.ts';

/** Returns a schema that gives each missing field its value in `defaults` before `schema` reads the object. */
function addDefaults<Value extends object>(
  schema: z.ZodType<Value>,
  defaults: NoInfer<Value>,
): z.ZodType<Value> {
  return z.preprocess((stored: object) => ({ ...defaults, ...stored }), schema);
}

const baseSchema = songFieldsSchema.extend({ artistName: z.string().nullable() });

/** Checks only the types, because a draft holds what the user typed, valid or not. */
const valuesSchema: z.ZodType<SongFormValues> = z.object({
  title: z.string(),
  artistId: z.string().nullable(),
  artistName: z.string().nullable(),
  body: z.string(),
  originalKey: z.string().nullable(),
  writtenCapoFret: z.number(),
  bpm: z.string(),
  timeSignature: z.string().nullable(),
  duration: z.object({ minutes: z.string(), seconds: z.string() }),
  tags: z.array(z.string()),
  referenceUrl: z.string(),
  pages: z.array(songPageSchema),
  sectionOrder: z.array(z.string()).nullable(),
});

/** Reads a draft of any release. A field that it lacks is empty in both its base and its values, and so is unedited. */
export const storedDraftSchema: z.ZodType<EditorDraft> = z.object({
  songId: z.string(),
  base: addDefaults(baseSchema, { ...EMPTY_SONG_FIELDS, artistName: null }).nullable(),
  source: songSourceSchema,
  note: z.string().default(''),
  values: addDefaults(valuesSchema, buildFormValues({})),
});
