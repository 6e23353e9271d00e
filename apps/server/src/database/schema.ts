import type {
  Performer,
  ProfileFields,
  RecentEdit,
  RejectedPart,
  RejectionCode,
  QueueWindow,
  SessionPosition,
  SetlistItem,
  SetlistKind,
  ShareLink,
  Sheet,
  SongPage,
  SongReplacement,
  SuggestionStatus,
  SongSource,
  Rewrite,
} from '@setlist/protocol';
import { sql } from 'drizzle-orm';
import {
  bigint,
  boolean,
  check,
  date,
  doublePrecision,
  foreignKey,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  smallint,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';

import type { RoleChanges } from '../bands/role-changes.ts';
import type { ItemHistory } from '../setlists/item-history.ts';

// Every bigint column is a time in milliseconds since the Unix epoch, as in the protocol.

/** The clock-corrected time of the last edit of each field, by field name. */
export type FieldTimes = Record<string, number>;

const revisionColumns = { version: text().notNull(), updatedAt: bigint({ mode: 'number' }).notNull() };
const editableColumns = { ...revisionColumns, fieldTimes: jsonb().$type<FieldTimes>().notNull().default({}) };
const identityColumns = { id: uuid().primaryKey(), createdAt: bigint({ mode: 'number' }).notNull() };
const lifecycleColumns = { ...identityColumns, deletedAt: bigint({ mode: 'number' }) };
const sheetColumns = { body: text().notNull(), originalKey: text(), writtenCapoFret: smallint().notNull() };
const CASCADE = { onDelete: 'cascade' } as const;

export const users = pgTable('users', {
  ...identityColumns,
  email: text().notNull().unique(),
  displayName: text().notNull(),
  locale: text().$type<ProfileFields['locale']>().notNull(),
  theme: text().$type<ProfileFields['theme']>().notNull(),
  preferFlats: boolean().notNull(),
  ...editableColumns,
});

const userId = uuid()
  .notNull()
  .references(() => users.id, CASCADE);
const ownerId = uuid()
  .notNull()
  .references(() => users.id, CASCADE);

/** How many accounts of an email address were deleted. The next account's id depends on it. */
export const accountGenerations = pgTable('account_generations', {
  emailHash: text().primaryKey(),
  generation: integer().notNull(),
});

export const signInCodes = pgTable(
  'sign_in_codes',
  {
    emailHash: text().primaryKey(),
    codeHash: text().notNull(),
    attemptCount: integer().notNull(),
    expiresAt: bigint({ mode: 'number' }).notNull(),
  },
  (table) => [index().on(table.expiresAt)],
);

export const authTokens = pgTable(
  'auth_tokens',
  {
    tokenHash: text().primaryKey(),
    userId,
    expiresAt: bigint({ mode: 'number' }).notNull(),
  },
  (table) => [index().on(table.userId), index().on(table.expiresAt)],
);

export const artists = pgTable(
  'artists',
  {
    ...lifecycleColumns,
    ownerId,
    name: text().notNull(),
    ...editableColumns,
  },
  (table) => [index().on(table.ownerId)],
);

export const songs = pgTable(
  'songs',
  {
    ...lifecycleColumns,
    // No foreign key: the tombstone of a shared song outlives its owner's account.
    ownerId: uuid().notNull(),
    title: text().notNull(),
    // No foreign key: after a restore from backup, a song may be uploaded before its artist.
    artistId: uuid(),
    bpm: smallint(),
    durationSeconds: integer(),
    timeSignature: text(),
    tags: jsonb().$type<string[]>().notNull(),
    referenceUrl: text(),
    pages: jsonb().$type<SongPage[]>().notNull().default([]),
    sectionOrder: jsonb().$type<string[]>(),
    source: text().$type<SongSource>().notNull(),
    isErased: boolean().notNull(),
    ...editableColumns,
    ...sheetColumns,
    rewriteSemitones: smallint().notNull().default(0),
    rewrites: jsonb().$type<Rewrite[]>().notNull().default([]),
    replacedSheetHashes: jsonb().$type<string[]>().notNull(),
  },
  (table) => [
    // Covers the manifest, which then reads no song bodies.
    index().on(table.ownerId, table.id, table.version),
    index().on(table.artistId),
    index()
      .on(table.deletedAt)
      .where(sql`deleted_at is not null and not is_erased`),
    index('songs_with_pages_index')
      .on(table.ownerId)
      .where(sql`pages <> '[]'`),
    index('songs_erased_index')
      .on(table.ownerId)
      .where(sql`is_erased`),
  ],
);

export const songNotes = pgTable(
  'song_notes',
  {
    ownerId,
    songId: uuid().notNull(),
    text: text().notNull(),
    ...editableColumns,
  },
  (table) => [primaryKey({ columns: [table.ownerId, table.songId] }), index().on(table.songId)],
);

export const songConflicts = pgTable(
  'song_conflicts',
  {
    ...lifecycleColumns,
    ownerId,
    songId: uuid().notNull(),
    ...revisionColumns,
    ...sheetColumns,
  },
  (table) => [index().on(table.ownerId, table.songId)],
);

export const bands = pgTable(
  'bands',
  {
    ...identityColumns,
    ownerId: uuid()
      .notNull()
      .references(() => users.id),
    name: text().notNull(),
    inviteCode: text().notNull().unique('bands_invite_code_unique'),
    roleChanges: jsonb().$type<RoleChanges>().notNull().default({}),
    songReplacements: jsonb().$type<SongReplacement[]>().notNull().default([]),
    ...editableColumns,
  },
  (table) => [index().on(table.ownerId)],
);

const bandId = uuid()
  .notNull()
  .references(() => bands.id, CASCADE);
const songId = uuid()
  .notNull()
  .references(() => songs.id);

export const memberships = pgTable(
  'memberships',
  {
    bandId,
    userId,
    joinedAt: bigint({ mode: 'number' }).notNull(),
    /** When the member last entered the invite code while already a member. */
    rejoinedAt: bigint({ mode: 'number' }),
    allowsShareLinks: boolean().notNull().default(false),
    /** When the member last chose `allowsShareLinks`, or null if they have not. */
    shareLinksAnsweredAt: bigint({ mode: 'number' }),
  },
  (table) => [primaryKey({ columns: [table.bandId, table.userId] }), index().on(table.userId)],
);

/** `bandName` is the name at the time of leaving, so a former member does not see a later one. */
export const formerMemberships = pgTable(
  'former_memberships',
  { bandId, userId, bandName: text().notNull() },
  (table) => [primaryKey({ columns: [table.bandId, table.userId] }), index().on(table.userId)],
);

export const repertoireEntries = pgTable(
  'repertoire_entries',
  {
    bandId,
    songId,
    addedBy: uuid().references(() => users.id),
    addedAt: bigint({ mode: 'number' }).notNull(),
    ...revisionColumns,
  },
  (table) => [
    primaryKey({ columns: [table.bandId, table.songId] }),
    index().on(table.songId),
    index().on(table.addedBy),
  ],
);

/** A neutral vote has no row. */
export const votes = pgTable(
  'votes',
  { bandId: uuid().notNull(), songId: uuid().notNull(), userId, value: smallint().notNull() },
  (table) => [
    primaryKey({ columns: [table.bandId, table.songId, table.userId] }),
    foreignKey({
      name: 'votes_entry_fk',
      columns: [table.bandId, table.songId],
      foreignColumns: [repertoireEntries.bandId, repertoireEntries.songId],
    }).onDelete('cascade'),
    index().on(table.userId, table.bandId),
    check('votes_value_check', sql`value in (-1, 1)`),
  ],
);

/** When each user last voted on, added, removed, shared or unshared a song in a band; see bands/edit-times.ts. */
export const bandEditTimes = pgTable(
  'band_edit_times',
  {
    bandId,
    songId: uuid()
      .notNull()
      .references(() => songs.id, CASCADE),
    kind: text().notNull(),
    userId,
    editedAt: bigint({ mode: 'number' }).notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.bandId, table.songId, table.kind, table.userId] }),
    index().on(table.songId),
    index().on(table.userId),
  ],
);

export const songSuggestions = pgTable(
  'song_suggestions',
  {
    ...lifecycleColumns,
    bandId,
    songId: uuid()
      .notNull()
      .references(() => songs.id, CASCADE),
    // The storage quota counts a row for the user in its `owner_id`.
    authorId: uuid('owner_id')
      .notNull()
      .references(() => users.id, CASCADE),
    baseSheet: jsonb().$type<Sheet>().notNull(),
    proposedSheet: jsonb().$type<Sheet>().notNull(),
    message: text(),
    status: text().$type<SuggestionStatus>().notNull(),
    ...editableColumns,
  },
  (table) => [index().on(table.bandId), index().on(table.songId), index().on(table.authorId)],
);

export const setlists = pgTable(
  'setlists',
  {
    ...lifecycleColumns,
    ownerId,
    bandId: uuid().references(() => bands.id, CASCADE),
    name: text().notNull(),
    kind: text().$type<SetlistKind>().notNull(),
    date: date({ mode: 'string' }),
    startTime: text(),
    venue: text(),
    notes: text(),
    ...editableColumns,
    items: jsonb().$type<SetlistItem[]>().notNull(),
    /** The latest removed items, oldest first, so that an undo restores them with other members' edits. */
    removedItems: jsonb().$type<SetlistItem[]>().notNull().default([]),
    /** Null until the items are edited. */
    itemHistory: jsonb().$type<ItemHistory>(),
    fieldTimesByItemId: jsonb().$type<Record<string, FieldTimes>>().notNull().default({}),
    recentEdits: jsonb().$type<RecentEdit[]>().notNull().default([]),
    lineup: jsonb().$type<Performer[]>().notNull().default([]),
    /** Performers who were removed, or whose addition has not arrived yet. */
    unlistedPerformers: jsonb().$type<Performer[]>().notNull().default([]),
    fieldTimesByPerformerId: jsonb().$type<Record<string, FieldTimes>>().notNull().default({}),
    shareLink: jsonb().$type<ShareLink>(),
  },
  (table) => [
    index().on(table.ownerId),
    index().on(table.bandId),
    uniqueIndex('setlists_share_token_index').on(sql`(share_link ->> 'token')`),
  ],
);

/** The leader of a band setlist or rehearsal. An expired row has no effect. */
export const ledSessions = pgTable(
  'led_sessions',
  {
    bandId: uuid().notNull(),
    /** The id of the setlist, or the nil UUID for the rehearsal. */
    targetId: uuid().notNull(),
    leaseId: uuid().notNull(),
    leaderId: uuid().notNull(),
    connectionId: uuid().notNull(),
    position: jsonb().$type<SessionPosition>().notNull(),
    linePosition: doublePrecision(),
    endLinePosition: doublePrecision(),
    queueWindow: jsonb().$type<QueueWindow>(),
    /** The user id of each following socket, by connection id. */
    followers: jsonb().$type<Record<string, string>>().notNull().default({}),
    expiresAt: bigint({ mode: 'number' }).notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.bandId, table.targetId] }),
    foreignKey({
      name: 'led_sessions_membership_fk',
      columns: [table.bandId, table.leaderId],
      foreignColumns: [memberships.bandId, memberships.userId],
    }).onDelete('cascade'),
    index().on(table.expiresAt),
  ],
);

/** The distinct songs in the `items` of each band setlist, indexed for the access views. */
export const bandSetlistSongs = pgTable(
  'band_setlist_songs',
  {
    setlistId: uuid()
      .notNull()
      .references(() => setlists.id, CASCADE),
    bandId,
    songId,
  },
  (table) => [
    primaryKey({ columns: [table.setlistId, table.songId] }),
    index().on(table.bandId, table.songId),
    index().on(table.songId),
  ],
);

export const mutationResults = pgTable(
  'mutation_results',
  {
    userId,
    mutationId: uuid().notNull(),
    rejection: text().$type<RejectionCode>(),
    rejectedParts: jsonb().$type<RejectedPart[]>(),
    documentIds: jsonb().$type<string[]>().notNull(),
    receivedAt: bigint({ mode: 'number' }).notNull(),
    editedAt: bigint({ mode: 'number' }),
  },
  (table) => [primaryKey({ columns: [table.userId, table.mutationId] }), index().on(table.receivedAt)],
);

export const lyrics = pgTable(
  'lyrics',
  { artistKey: text().notNull(), titleKey: text().notNull(), text: text().notNull() },
  (table) => [primaryKey({ columns: [table.artistKey, table.titleKey] })],
);

/** rate-limiter-flexible requires these columns, in this order. */
export const rateLimitCounters = pgTable(
  'rate_limit_counters',
  {
    key: text().primaryKey(),
    points: integer().notNull().default(0),
    expire: bigint({ mode: 'number' }),
  },
  (table) => [index().on(table.expire)],
);
