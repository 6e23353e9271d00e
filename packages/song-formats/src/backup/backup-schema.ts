import { INSTRUMENT_SEMITONES } from '@setlist/chords';
import {
  LIMITS,
  artistFieldsSchema,
  attendanceSchema,
  guestNameSchema,
  headingItemFieldsSchema,
  itemOrderFieldsSchema,
  partSchema as performerPartSchema,
  semitonesSchema,
  setlistFieldsSchema,
  sheetSchema,
  songFieldsSchema,
  songItemFieldsSchema,
  songNoteFieldsSchema,
  songSourceSchema,
} from '@setlist/protocol';
import { z } from 'zod';

export const BACKUP_FORMAT = 'chord-sheet-setlist';
export const BACKUP_VERSION = 2;

const MAX_RECORD_COUNT = 100_000;

/** A large library continues in more files, because one JSON text is parsed in one blocking call. */
export function getPartFileName(partIndex: number): string {
  return partIndex === 0 ? `${BACKUP_FORMAT}.json` : `parts/${partIndex + 1}.json`;
}

export function getPageFileName(hash: string, { extension }: { extension: string }): string {
  return `pages/${hash}.${extension}`;
}

export const formatSchema = z.object({ format: z.literal(BACKUP_FORMAT) });
/** The fields that every version of the format keeps. */
export const versionSchema = formatSchema.extend({ version: z.int().min(1) });

/** Records are validated one at a time, so that an invalid one does not fail the others. */
export const partSchema = versionSchema.extend({
  partCount: z.int().min(1).max(MAX_RECORD_COUNT),
  /** The number of records in all parts together. */
  recordCount: z.int().min(0).max(MAX_RECORD_COUNT),
  records: z.array(z.unknown()),
});

const songRecordSchema = songFieldsSchema.omit({ artistId: true }).extend({
  type: z.literal('song'),
  /** Links setlist items to this song. An import assigns a new id. */
  id: z.string(),
  artistName: artistFieldsSchema.shape.name.nullable(),
  source: songSourceSchema,
  note: songNoteFieldsSchema.shape.text.nullable(),
});

/** A user id means nothing in another account, so people are written as names. */
const performerRecordSchema = z.object({
  name: guestNameSchema,
  part: performerPartSchema.nullable(),
  attendance: attendanceSchema,
});

const setlistRecordSchema = setlistFieldsSchema.extend({
  type: z.literal('setlist'),
  lineup: z.array(performerRecordSchema).max(LIMITS.performersPerSetlist).optional(),
  items: z
    .array(
      z.discriminatedUnion('kind', [
        songItemFieldsSchema.extend({
          ...itemOrderFieldsSchema.partial().shape,
          kind: z.literal('song'),
          songId: z.string(),
          singerName: guestNameSchema.optional(),
        }),
        headingItemFieldsSchema.extend({ kind: z.literal('heading') }),
      ]),
    )
    .max(LIMITS.itemsPerSetlist),
});

const fontSizeSchema = z.int().min(8).max(100);

/** How the player reads a song. `transpose` counts from the key of the song in the same backup. */
const songViewRecordSchema = z.object({
  type: z.literal('songView'),
  /** The song's id in the app. A bandmate's song can have a view and no record of its own. */
  songId: z.string(),
  transpose: semitonesSchema,
  notation: z.enum(['chords', 'degrees', 'lyrics']).nullable(),
  instrumentSemitones: z.literal(INSTRUMENT_SEMITONES).nullable().default(null),
  accidentals: z.enum(['sharps', 'flats']).nullable(),
  playerCapoFret: z.int().min(LIMITS.minCapoFret).max(LIMITS.maxCapoFret).nullable(),
  assumedKey: sheetSchema.shape.originalKey,
  fontSize: fontSizeSchema,
  sessionFontSize: fontSizeSchema.nullable(),
  scrollSpeed: z.int().min(1).max(10),
  prefersPages: z.boolean().default(false),
});

export const recordSchema = z.discriminatedUnion('type', [
  artistFieldsSchema.extend({ type: z.literal('artist') }),
  songRecordSchema,
  setlistRecordSchema,
  songViewRecordSchema,
]);

export type BackupPart = z.infer<typeof partSchema>;
export type BackupRecord = z.infer<typeof recordSchema>;
export type SongRecord = z.infer<typeof songRecordSchema>;
export type SetlistRecord = z.infer<typeof setlistRecordSchema>;
export type PerformerRecord = z.infer<typeof performerRecordSchema>;
export type SongViewFields = Omit<z.infer<typeof songViewRecordSchema>, 'type' | 'songId'>;
