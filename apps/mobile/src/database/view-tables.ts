import type {
  BandMember,
  Performer,
  Profile,
  RecentEdit,
  Rewrite,
  SetlistItem,
  SetlistKind,
  ShareLink,
  Sheet,
  SongPage,
  SongReplacement,
  SuggestionStatus,
  SongSource,
  VoteValue,
} from '@setlist/protocol';
import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

// What screens read: the server's documents with the outbox replayed. Only src/sync writes these tables.
// Their keys and indexes are in view-schema.ts. A change needs no migration, because the tables are rebuilt.

/** Has one row, the signed-in user's. */
export const profiles = sqliteTable('profiles', {
  id: text().notNull(),
  displayName: text().notNull(),
  locale: text().$type<Profile['locale']>().notNull(),
  theme: text().$type<Profile['theme']>().notNull(),
  preferFlats: integer({ mode: 'boolean' }).notNull(),
  createdAt: integer().notNull(),
  formerBandShares: text({ mode: 'json' }).$type<Profile['formerBandShares']>().notNull(),
});

/** Own artists and those of shared songs. A deleted artist has no row. */
export const artists = sqliteTable('artists', {
  id: text().notNull(),
  ownerId: text().notNull(),
  name: text().notNull(),
  /** `foldText(name)`. Artists with the same value are shown as one. */
  foldedName: text().notNull(),
  /** `buildSortKey(name)` */
  sortName: text().notNull(),
  createdAt: integer().notNull(),
});

/** Own and shared songs, deleted ones included. */
export const songs = sqliteTable('songs', {
  /** The rowid in the full-text tables `song_search` and `song_name_search`. */
  searchId: integer().primaryKey(),
  id: text().notNull(),
  ownerId: text().notNull(),
  title: text().notNull(),
  foldedTitle: text().notNull(),
  /** `buildSortKey(title)` */
  sortTitle: text().notNull(),
  artistId: text(),
  /** Copied from `artists`; null when the song has no artist or its artist is deleted. */
  artistName: text(),
  foldedArtistName: text(),
  sortArtistName: text(),
  originalKey: text(),
  writtenCapoFret: integer().notNull(),
  rewriteSemitones: integer().notNull(),
  rewrites: text({ mode: 'json' }).$type<Rewrite[]>().notNull(),
  bpm: integer(),
  durationSeconds: integer(),
  timeSignature: text(),
  tags: text({ mode: 'json' }).$type<string[]>().notNull(),
  referenceUrl: text(),
  pages: text({ mode: 'json' }).$type<SongPage[]>().notNull(),
  sectionOrder: text({ mode: 'json' }).$type<string[]>(),
  source: text().$type<SongSource>().notNull(),
  createdAt: integer().notNull(),
  updatedAt: integer().notNull(),
  deletedAt: integer(),
  isErased: integer({ mode: 'boolean' }).notNull(),
  body: text().notNull(),
  /** The body without chords, labels and tablature, followed by its joined spellings. Only search reads it. */
  lyrics: text().notNull(),
});

/** The tags of songs that are not deleted. */
export const songTags = sqliteTable('song_tags', {
  songId: text().notNull(),
  foldedTag: text().notNull(),
  tag: text().notNull(),
});

/** The images that each song has, deleted songs included. `position` is the index of an image's first page. */
export const songPages = sqliteTable('song_pages', {
  songId: text().notNull(),
  ownerId: text().notNull(),
  hash: text().notNull(),
  byteCount: integer().notNull(),
  position: integer().notNull(),
});

/** A cleared note has a row with empty `text`, which hides the note of a song that this one replaced. */
export const songNotes = sqliteTable('song_notes', {
  songId: text().notNull(),
  text: text().notNull(),
});

/** A dismissed conflict has no row. */
export const songConflicts = sqliteTable('song_conflicts', {
  id: text().notNull(),
  songId: text().notNull(),
  createdAt: integer().notNull(),
  originalKey: text(),
  writtenCapoFret: integer().notNull(),
  body: text().notNull(),
});

export const bands = sqliteTable('bands', {
  id: text().notNull(),
  name: text().notNull(),
  ownerId: text().notNull(),
  inviteCode: text(),
  createdAt: integer().notNull(),
  members: text({ mode: 'json' }).$type<BandMember[]>().notNull(),
  songReplacements: text({ mode: 'json' }).$type<SongReplacement[]>().notNull(),
});

/** Each song that a corrected copy replaced in a band, directly or through earlier copies. */
export const replacedSongs = sqliteTable('replaced_songs', {
  bandId: text().notNull(),
  replacementId: text().notNull(),
  songId: text().notNull(),
  replacedAt: integer().notNull(),
});

/** A withdrawn suggestion has no row. Like `repertoireEntries`, a suggestion is shown only with its band. */
export const songSuggestions = sqliteTable('song_suggestions', {
  id: text().notNull(),
  bandId: text().notNull(),
  songId: text().notNull(),
  authorId: text().notNull(),
  status: text().$type<SuggestionStatus>().notNull(),
  createdAt: integer().notNull(),
  updatedAt: integer().notNull(),
  message: text(),
  baseSheet: text({ mode: 'json' }).$type<Sheet>().notNull(),
  proposedSheet: text({ mode: 'json' }).$type<Sheet>().notNull(),
});

/** Rows of a band that the user has just left remain until the next sync, so a query joins `bands`. */
export const repertoireEntries = sqliteTable('repertoire_entries', {
  /** `bandId:songId` */
  id: text().notNull(),
  bandId: text().notNull(),
  songId: text().notNull(),
  addedBy: text(),
  addedAt: integer().notNull(),
});

/** One row per entry. It is a separate table so that a vote does not rerun the queries that list entries. */
export const repertoireVotes = sqliteTable('repertoire_votes', {
  entryId: text().notNull(),
  score: integer().notNull(),
  ownVote: integer().$type<VoteValue>().notNull(),
});

/**
 * What a repertoire is sorted by, so that its first rows are a range of one index. Triggers copy it from the
 * entry, its votes and its song. An entry whose song has not been downloaded has no row.
 */
export const repertoireOrder = sqliteTable('repertoire_order', {
  entryId: text().notNull(),
  bandId: text().notNull(),
  songId: text().notNull(),
  isSongRemoved: integer({ mode: 'boolean' }).notNull(),
  score: integer().notNull(),
  sortTitle: text().notNull(),
});

/** A deleted setlist has no row. Like `repertoireEntries`, a band's setlist is shown only with its band. */
export const setlists = sqliteTable('setlists', {
  id: text().notNull(),
  ownerId: text().notNull(),
  bandId: text(),
  name: text().notNull(),
  kind: text().$type<SetlistKind>().notNull(),
  date: text(),
  startTime: text(),
  venue: text(),
  notes: text(),
  lineup: text({ mode: 'json' }).$type<Performer[]>().notNull(),
  recentEdits: text({ mode: 'json' }).$type<RecentEdit[]>().notNull(),
  shareLink: text({ mode: 'json' }).$type<ShareLink>(),
  createdAt: integer().notNull(),
  updatedAt: integer().notNull(),
});

export const setlistItems = sqliteTable('setlist_items', {
  setlistId: text().notNull(),
  position: integer().notNull(),
  /** Null for a heading. The song may have no row in `songs`. */
  songId: text(),
  item: text({ mode: 'json' }).$type<SetlistItem>().notNull(),
  // Copied from the item and its setlist, so that a song's history is a range of an index.
  singerId: text(),
  bandId: text(),
  date: text(),
  /** The date of a show or service, and null for a rehearsal. */
  performanceDate: text(),
});

export type SongRow = typeof songs.$inferSelect;
export type SetlistRow = typeof setlists.$inferSelect;
