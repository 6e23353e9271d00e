import { artistFieldsSchema, songFieldsSchema, type SongFields } from '@setlist/protocol';
import type { UseFormReturn } from 'react-hook-form';
import { z } from 'zod';

import { SECONDS_PER_MINUTE, splitDuration } from '../../i18n/duration.ts';

const HOST_NAME_START_PATTERN = /^[\w-]+(\.[\w-]+)+([/?#]|$)/;

const { shape: fieldSchemas } = songFieldsSchema;

function addMissingScheme(url: string): string {
  return HOST_NAME_START_PATTERN.test(url) ? `https://${url}` : url;
}

/** Returns NaN unless `text` is digits or blank. `Number` alone would also accept "3.45" and "1e2". */
function parseDigits(text: string): number {
  return /^\d*$/.test(text.trim()) ? Number(text) : NaN;
}

/** Converts the text of the form's fields, then validates it with the protocol's schemas. */
export const songFormSchema = songFieldsSchema
  .omit({ durationSeconds: true })
  .extend({
    artistName: artistFieldsSchema.shape.name.nullable(),
    bpm: z
      .string()
      .trim()
      .transform((text) => (text === '' ? null : parseDigits(text)))
      .pipe(fieldSchemas.bpm),
    duration: z
      .object({ minutes: z.string(), seconds: z.string() })
      .transform(({ minutes, seconds }) => parseDigits(minutes) * SECONDS_PER_MINUTE + parseDigits(seconds))
      .transform((seconds) => (seconds === 0 ? null : seconds))
      .pipe(fieldSchemas.durationSeconds),
    referenceUrl: z
      .string()
      .trim()
      .transform((text) => addMissingScheme(text) || null)
      .pipe(fieldSchemas.referenceUrl),
    pages: fieldSchemas.pages.unwrap(),
    sectionOrder: fieldSchemas.sectionOrder.unwrap(),
  })
  .transform(({ duration, ...fields }) => ({ ...fields, durationSeconds: duration }));

/** What the user typed, valid or not. */
export type SongFormValues = z.input<typeof songFormSchema>;

/** A name with no `artistId` may be a new artist, which is created only when the song is saved. */
export type EditedSong = SongFields & { artistName: string | null };

export type SongForm = UseFormReturn<SongFormValues, unknown, EditedSong>;

/** A text input counts CRLF as one character or two, depending on the platform, which would move the cursor. */
export function normalizeLineEndings(body: string): string {
  return body.replaceAll('\r\n', '\n');
}

export function buildFormValues(song: Partial<EditedSong>): SongFormValues {
  return {
    title: song.title ?? '',
    artistId: song.artistId ?? null,
    artistName: song.artistName ?? null,
    body: normalizeLineEndings(song.body ?? ''),
    originalKey: song.originalKey ?? null,
    writtenCapoFret: song.writtenCapoFret ?? 0,
    bpm: String(song.bpm ?? ''),
    timeSignature: song.timeSignature ?? null,
    duration: song.durationSeconds ? splitDuration(song.durationSeconds) : { minutes: '', seconds: '' },
    tags: song.tags ?? [],
    referenceUrl: song.referenceUrl ?? '',
    pages: song.pages ?? [],
    sectionOrder: song.sectionOrder ?? null,
  };
}
