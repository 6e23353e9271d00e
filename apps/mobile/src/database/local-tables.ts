import type { InstrumentSemitones } from '@setlist/chords';
import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

// Data that stays on this phone.

/** How this player reads a song. A song with no row uses the defaults. */
export const songViews = sqliteTable('song_views', {
  songId: text().notNull(),
  transpose: integer().notNull(),
  accidentals: text({ enum: ['sharps', 'flats'] }),
  playerCapoFret: integer(),
  /** Used as the original key of a bandmate's song that has none. */
  assumedKey: text(),
  fontSize: integer().notNull(),
  /** Null uses the size that the player set for all songs. */
  sessionFontSize: integer(),
  scrollSpeed: integer().notNull(),
  /** The song's `rewriteSemitones` when `transpose` was set. Read both with `resolveShift`. */
  rewriteSemitones: integer().notNull().default(0),
  /** Whether a song that has both text and pages shows its pages. */
  prefersPages: integer({ mode: 'boolean' }).notNull().default(false),
  /** Null uses the player's default, as in `instrumentSemitones`. */
  notation: text({ enum: ['chords', 'degrees', 'lyrics'] }),
  instrumentSemitones: integer().$type<InstrumentSemitones>(),
});

/** Settings and drafts by key; see local-values.ts. */
export const localValues = sqliteTable('local_values', {
  key: text().notNull(),
  json: text().notNull(),
});

/** The unsaved state of each song editor; see data/drafts/editor-draft.ts. */
export const songDrafts = sqliteTable('song_drafts', {
  songId: text().notNull(),
  title: text().notNull(),
  isNewSong: integer({ mode: 'boolean' }).notNull(),
  updatedAt: integer().notNull(),
  draft: text({ mode: 'json' }).notNull(),
});

/** Each band setlist as this player last saw it; see data/setlists/setlist-changes.ts. */
export const seenSetlists = sqliteTable('seen_setlists', {
  setlistId: text().notNull(),
  seenAt: integer().notNull(),
  snapshot: text({ mode: 'json' }).notNull(),
});
