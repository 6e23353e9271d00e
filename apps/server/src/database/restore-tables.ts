import { bigint, boolean, index, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';

import { bands, users } from './schema.ts';

// What the recovery from a restore from backup needs; see src/restore.

const CASCADE = { onDelete: 'cascade' } as const;
const userId = uuid()
  .notNull()
  .references(() => users.id, CASCADE);
const bandId = uuid()
  .notNull()
  .references(() => bands.id, CASCADE);

export const restores = pgTable('restores', {
  restoredAt: bigint({ mode: 'number' }).primaryKey(),
  /** The accounts that were deleted after the backup, which may not hold them. */
  deletedUserIds: uuid().array().notNull().default([]),
});

/** Each user's latest join or departure in each band. */
export const membershipChanges = pgTable(
  'membership_changes',
  {
    bandId,
    // No foreign key: after a restore, a bandmate may report a user whose account does not exist again yet.
    userId: uuid().notNull(),
    isMember: boolean().notNull(),
    changedAt: bigint({ mode: 'number' }).notNull(),
  },
  (table) => [primaryKey({ columns: [table.bandId, table.userId] })],
);

/** The `id` and `createdAt` of the latest unshareSong mutation of each song and band. */
export const songUnshares = pgTable(
  'song_unshares',
  {
    userId,
    songId: uuid().notNull(),
    bandId,
    id: uuid().notNull(),
    createdAt: bigint({ mode: 'number' }).notNull(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.songId, table.bandId] }), index().on(table.bandId)],
);

/** The `updatedAt` and `restoredAt` of each uploaded copy that became the stored document. */
export const uploadedDocuments = pgTable(
  'uploaded_documents',
  {
    userId,
    documentId: text().notNull(),
    updatedAt: bigint({ mode: 'number' }).notNull(),
    restoredAt: bigint({ mode: 'number' }).notNull(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.documentId] })],
);
