import { z } from 'zod';

import { LIMITS } from './limits.ts';
import { sanitizeText } from './text.ts';

// The fields that users edit. Forms, the outbox and the server all validate with these schemas.

function buildTextSchema(maxLength: number): z.ZodString {
  return z.string().overwrite(sanitizeText).max(maxLength);
}

function buildNameSchema(maxLength: number): z.ZodString {
  return z.string().overwrite(sanitizeText).trim().min(1).max(maxLength);
}

/** Lower case only: PostgreSQL returns a UUID in lower case, and ids are compared as text. */
export const idSchema = z.uuid().lowercase();

const MAX_TIMESTAMP = Date.UTC(9999, 0);
/** Milliseconds since the Unix epoch. */
export const timestampSchema = z.int().min(0).max(MAX_TIMESTAMP);

export const emailSchema = z.string().trim().toLowerCase().max(LIMITS.emailLength).pipe(z.email());
export const languageSchema = z.enum(['en', 'pt']);
export const semitonesSchema = z.int().min(-LIMITS.maxSemitones).max(LIMITS.maxSemitones);
export const tagSchema = buildNameSchema(LIMITS.tagLength);
const durationSecondsSchema = z.int().min(1).max(LIMITS.maxDurationSeconds);

export const profileFieldsSchema = z.object({
  displayName: buildNameSchema(LIMITS.displayNameLength),
  locale: z.enum(['system', ...languageSchema.options]),
  theme: z.enum(['system', 'light', 'dark']),
  preferFlats: z.boolean(),
});

export const artistFieldsSchema = z.object({ name: buildNameSchema(LIMITS.artistNameLength) });

/** The three song fields that are only correct together, so they sync as one. */
export const sheetSchema = z.object({
  body: buildTextSchema(LIMITS.songBodyLength),
  /** The sounding key. */
  originalKey: z
    .string()
    .regex(/^[A-G][#b]?m?$/)
    .nullable(),
  writtenCapoFret: z.int().min(LIMITS.minCapoFret).max(LIMITS.maxCapoFret),
});

/** The SHA-256 of a page's image, as lower-case hexadecimal. */
export const pageHashSchema = z.string().regex(/^[0-9a-f]{64}$/);
const pageSideSchema = z.int().min(1).max(LIMITS.pageSidePixels);

/** A JPEG or PNG image in a song. `width` and `height` are the image's own, before `rotation`. */
export const songPageSchema = z.object({
  /** Unique within its song, which may have one image twice. */
  id: idSchema,
  hash: pageHashSchema,
  byteCount: z.int().min(1).max(LIMITS.pageBytes),
  width: pageSideSchema,
  height: pageSideSchema,
  /** Clockwise, in degrees. */
  rotation: z.literal([0, 90, 180, 270]),
});

/** The names of a sheet's sections in the order that they are played, with repeats. Null means no order of its own. */
export const sectionOrderSchema = z
  .array(buildNameSchema(LIMITS.sectionNameLength))
  .min(1)
  .max(LIMITS.sectionsPerOrder)
  .nullable();

export const songDetailsSchema = z.object({
  title: buildNameSchema(LIMITS.songTitleLength),
  artistId: idSchema.nullable(),
  bpm: z.int().min(LIMITS.minBpm).max(LIMITS.maxBpm).nullable(),
  durationSeconds: durationSecondsSchema.nullable(),
  timeSignature: z
    .string()
    .regex(/^[1-9]\d?\/(1|2|4|8|16|32)$/)
    .nullable(),
  tags: z.array(tagSchema).max(LIMITS.tagsPerSong),
  referenceUrl: buildNameSchema(LIMITS.referenceUrlLength)
    .regex(/^https?:\/\/[^\s/]\S*$/i)
    .nullable(),
  pages: z
    .array(songPageSchema)
    .max(LIMITS.pagesPerSong)
    .refine((pages) => new Set(pages.map((page) => page.id)).size === pages.length, 'page ids must be unique')
    .default([]),
  sectionOrder: sectionOrderSchema.default(null),
});

export const songFieldsSchema = z.object({ ...songDetailsSchema.shape, ...sheetSchema.shape });
export const songSourceSchema = z.enum(['manual', 'lyrics_lookup', 'paste', 'file', 'web']);
export const songNoteFieldsSchema = z.object({ text: buildTextSchema(LIMITS.songNoteLength) });

export const suggestionFieldsSchema = z.object({
  /** The song's sheet when the author opened the editor. */
  baseSheet: sheetSchema,
  proposedSheet: sheetSchema,
  message: buildNameSchema(LIMITS.suggestionMessageLength).nullable(),
});

export const bandFieldsSchema = z.object({ name: buildNameSchema(LIMITS.bandNameLength) });

export const setlistFieldsSchema = z.object({
  name: buildNameSchema(LIMITS.setlistNameLength),
  kind: z.enum(['show', 'rehearsal', 'service']),
  /** A calendar date (YYYY-MM-DD) with no time zone. */
  date: z.iso.date().nullable(),
  /** HH:MM at the venue, with no time zone. */
  startTime: z.iso.time({ precision: -1 }).nullable().default(null),
  venue: buildNameSchema(LIMITS.venueLength).nullable().default(null),
  notes: buildTextSchema(LIMITS.setlistNotesLength).nullable(),
});

export const guestNameSchema = buildNameSchema(LIMITS.displayNameLength);
/** What a performer plays, such as "Bass". */
export const partSchema = buildNameSchema(LIMITS.partLength);
export const attendanceSchema = z.enum(['pending', 'accepted', 'declined']);

export const songItemFieldsSchema = z.object({
  keyOverride: semitonesSchema,
  note: buildTextSchema(LIMITS.setlistItemNoteLength).nullable(),
});

/** How a song item is played. An item stored before these fields existed lacks them. */
export const itemOrderFieldsSchema = z.object({
  /** Replaces the song's `sectionOrder`. */
  sectionOrder: sectionOrderSchema,
  /** Whether the next song follows without a pause. */
  hasSegue: z.boolean(),
});

export const headingItemFieldsSchema = z.object({
  title: buildNameSchema(LIMITS.headingTitleLength),
  durationSeconds: durationSecondsSchema.nullable(),
});

export type Language = z.infer<typeof languageSchema>;
export type ProfileFields = z.infer<typeof profileFieldsSchema>;
export type Sheet = z.infer<typeof sheetSchema>;
export type SongPage = z.infer<typeof songPageSchema>;
export type SongFields = z.infer<typeof songFieldsSchema>;
export type SuggestionFields = z.infer<typeof suggestionFieldsSchema>;
export type SongSource = z.infer<typeof songSourceSchema>;
export type SetlistFields = z.infer<typeof setlistFieldsSchema>;
export type ItemOrderFields = z.infer<typeof itemOrderFieldsSchema>;
export type Attendance = z.infer<typeof attendanceSchema>;
export type SetlistKind = SetlistFields['kind'];

/** The values of a new song form. `title` must be filled in before they are valid. */
export const EMPTY_SONG_FIELDS: SongFields = {
  title: '',
  artistId: null,
  bpm: null,
  durationSeconds: null,
  timeSignature: null,
  tags: [],
  referenceUrl: null,
  pages: [],
  sectionOrder: null,
  body: '',
  originalKey: null,
  writtenCapoFret: 0,
};
