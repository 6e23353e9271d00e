import type {
  Mutation,
  RejectionCode,
  Replay,
  SongFields,
  SyncDocument,
  UnreadableDocument,
} from '@setlist/protocol';
import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

// The state of the sync loop. Keys and indexes are in migrations.ts.

/** Each document as the server last sent it. */
export const serverDocuments = sqliteTable('server_documents', {
  documentId: text().notNull(),
  version: text().notNull(),
  document: text({ mode: 'json' }).$type<SyncDocument>().notNull(),
});

/** Documents from a newer server, kept for a later app. `serverDocuments` keeps the last readable copy of each. */
export const unreadableDocuments = sqliteTable('unreadable_documents', {
  documentId: text().notNull(),
  version: text().notNull(),
  document: text({ mode: 'json' }).$type<UnreadableDocument>().notNull(),
});

/** The formats that the view tables and each kind of document are stored in. */
export const storedFormats = sqliteTable('stored_formats', {
  name: text().notNull(),
  description: text().notNull(),
});

/** The mutations that the server has not answered, sent in order of `priority`, then `sequence`. */
export const outbox = sqliteTable('outbox', {
  sequence: integer().primaryKey(),
  priority: integer().notNull(),
  mutationId: text().notNull(),
  name: text().$type<Mutation['name']>().notNull(),
  mutation: text({ mode: 'json' }).$type<Mutation>().notNull(),
  /** Set for a mutation that the server had accepted, and lost in a restore from backup. */
  replay: text({ mode: 'json' }).$type<Replay>(),
});

/** The mutations that the server accepted recently, in that order. A known `mutationId` is not inserted again. */
export const acceptedMutations = sqliteTable('accepted_mutations', {
  sequence: integer().primaryKey(),
  mutationId: text().notNull(),
  /** By the phone's clock. */
  acceptedAt: integer().notNull(),
  mutation: text({ mode: 'json' }).$type<Mutation>().notNull(),
  replay: text({ mode: 'json' }).$type<Replay>().notNull(),
});

/** Has at most one row: the token with which the server was last asked for lost mutations. */
export const verifiedTokens = sqliteTable('verified_tokens', { tokenHash: text().notNull() });

/** The documents that each mutation in the outbox addresses. */
export const outboxDocuments = sqliteTable('outbox_documents', {
  documentId: text().notNull(),
  mutationId: text().notNull(),
});

/** Has exactly one row. */
export const syncState = sqliteTable('sync_state', {
  hasCompletedFirstSync: integer({ mode: 'boolean' }).notNull(),
});

/** Why typed text is only on this phone: the server rejected it, or a suggestion's song became unreadable. */
export type RejectionReason = RejectionCode | 'orphanedSuggestion';

/** A song as the user saved it in a mutation that the server rejected, kept until they save or discard it. */
export const rejectedSongEdits = sqliteTable('rejected_song_edits', {
  mutationId: text().notNull(),
  songId: text().notNull(),
  rejection: text().$type<RejectionReason>().notNull(),
  editedAt: integer().notNull(),
  fields: text({ mode: 'json' }).$type<SongFields>().notNull(),
});

/** A note that the server did not save, kept until its author discards it. */
export const rejectedNotes = sqliteTable('rejected_notes', {
  mutationId: text().notNull(),
  /** The song or setlist that the note is on. */
  documentId: text().notNull(),
  documentName: text(),
  rejection: text().$type<RejectionReason>().notNull(),
  editedAt: integer().notNull(),
  text: text().notNull(),
});

/** The last title or name of each document that was erased or, by a trigger, that left `serverDocuments`. For messages. */
export const formerNames = sqliteTable('former_names', {
  documentId: text().notNull(),
  name: text().notNull(),
});

/** The page images that are on this phone. */
export const pageFiles = sqliteTable('page_files', {
  hash: text().notNull(),
  byteCount: integer().notNull(),
  /** True if the server has the image for this user's own songs. */
  isUploaded: integer({ mode: 'boolean' }).notNull(),
  /** When the image was last stored or shown, to within a day. */
  usedAt: integer().notNull(),
  /** Set while no song, draft or rejected edit has the image. */
  unusedSince: integer(),
  /** Why the server did not take the image. Null once it is uploaded. */
  refusal: text({ enum: ['storageFull', 'invalid'] }),
});
