import { LIMITS, type MutationOf, type MutationResult } from '@setlist/protocol';
import { and, arrayContains, eq, gt, inArray, max, notExists, sql } from 'drizzle-orm';

import { DAY_MS } from '../clock.ts';
import { bandSongs } from '../database/access-views.ts';
import type { Executor } from '../database/database.ts';
import { membershipChanges, restores, songUnshares, uploadedDocuments } from '../database/restore-tables.ts';
import type { WriteContext } from '../sync/user-transaction.ts';

export const REPLAY_PERIOD_MS = LIMITS.replayDays * DAY_MS;

export type MembershipChange = typeof membershipChanges.$inferSelect;

/** Returns the time of the latest restore from backup, or 0. */
export async function findRestoreTime(executor: Executor): Promise<number> {
  const [row] = await executor.select({ restoredAt: max(restores.restoredAt) }).from(restores);
  return row?.restoredAt ?? 0;
}

export async function insertRestore(
  executor: Executor,
  restore: typeof restores.$inferSelect,
): Promise<void> {
  await executor
    .insert(restores)
    .values(restore)
    .onConflictDoUpdate({ target: restores.restoredAt, set: restore });
}

/** Returns whether a restore was told that the account `userId` had been deleted. */
export async function isDeletedBeforeRestore(executor: Executor, userId: string): Promise<boolean> {
  return (await executor.$count(restores, arrayContains(restores.deletedUserIds, [userId]))) > 0;
}

export function findMembershipChanges(executor: Executor, bandIds: string[]): Promise<MembershipChange[]> {
  return executor
    .select()
    .from(membershipChanges)
    .where(inArray(membershipChanges.bandId, bandIds))
    .orderBy(membershipChanges.userId);
}

/** Replaces the user's previous change in the band. `changedAt` increases even if the clock went backwards. */
export async function saveMembershipChange(executor: Executor, change: MembershipChange): Promise<void> {
  const changedAt = sql`greatest(${change.changedAt}, ${membershipChanges.changedAt} + 1)`;
  await executor
    .insert(membershipChanges)
    .values(change)
    .onConflictDoUpdate({
      target: [membershipChanges.bandId, membershipChanges.userId],
      set: { isMember: change.isMember, changedAt },
    });
}

export async function saveUnshare(
  { transaction, userId }: WriteContext,
  { id, createdAt, bandId, songId }: MutationOf<'unshareSong'>,
): Promise<void> {
  await transaction
    .insert(songUnshares)
    .values({ userId, songId, bandId, id, createdAt })
    .onConflictDoUpdate({
      target: [songUnshares.userId, songUnshares.songId, songUnshares.bandId],
      set: { id, createdAt },
    });
}

/** Returns the user's latest unshare of each of `songIds` from each band, unless that band can read the song again. */
export async function findRecentUnshares(
  { transaction, userId, now }: WriteContext,
  songIds: string[],
): Promise<NonNullable<MutationResult['earlierUnshares']>> {
  if (songIds.length === 0) return [];
  const { id, createdAt, bandId, songId } = songUnshares;
  const sharesOfSong = transaction
    .select()
    .from(bandSongs)
    .where(and(eq(bandSongs.bandId, bandId), eq(bandSongs.songId, songId)));
  return transaction
    .select({ id, createdAt, bandId, songId })
    .from(songUnshares)
    .where(
      and(
        eq(songUnshares.userId, userId),
        inArray(songId, songIds),
        gt(createdAt, now - REPLAY_PERIOD_MS),
        notExists(sharesOfSong),
      ),
    );
}

export async function saveUpload(
  { transaction, userId }: WriteContext,
  { documentId, updatedAt, restoredAt = 0 }: { documentId: string; updatedAt: number; restoredAt?: number },
): Promise<void> {
  await transaction
    .insert(uploadedDocuments)
    .values({ userId, documentId, updatedAt, restoredAt })
    .onConflictDoUpdate({
      target: [uploadedDocuments.userId, uploadedDocuments.documentId],
      set: { updatedAt, restoredAt },
    });
}

/** Returns the uploaded copy that the stored document descends from, if there is one. */
export async function findUpload(
  { transaction, userId }: WriteContext,
  documentId: string,
): Promise<typeof uploadedDocuments.$inferSelect | undefined> {
  const [upload] = await transaction
    .select()
    .from(uploadedDocuments)
    .where(and(eq(uploadedDocuments.userId, userId), eq(uploadedDocuments.documentId, documentId)));
  return upload;
}
