import { eq, inArray, sql } from 'drizzle-orm';

import type { BandRow } from '../../bands/band-queries.ts';
import type { Executor } from '../../database/database.ts';
import { bands, formerMemberships, memberships } from '../../database/schema.ts';
import { LockUnavailableError } from './lock-retries.ts';

// No function here waits. Each throws `LockUnavailableError`, after which `runUserTransaction` starts again.

/** Takes an advisory lock, which leaves the user's row free for a bandmate's `touchProfile`. */
export async function lockUser(transaction: Executor, userId: string): Promise<void> {
  const { rows } = await transaction.execute(
    sql`select where pg_try_advisory_xact_lock(hashtextextended(${userId}, 0))`,
  );
  if (rows.length === 0) throw new LockUnavailableError(userId);
}

export async function lockBands(transaction: Executor, bandIds: string[]): Promise<BandRow[]> {
  if (bandIds.length === 0) return [];
  const lockedBands = await transaction
    .select()
    .from(bands)
    .where(inArray(bands.id, bandIds))
    .for('update', { skipLocked: true });
  const skippedId = bandIds.find((bandId) => !lockedBands.some(({ id }) => id === bandId));
  if (skippedId) throw new LockUnavailableError(skippedId);
  return lockedBands;
}

/**
 * Locks the bands that `userId` can change, which are those that they are or were a member of: all of them, or
 * those among `bandIds`. The caller holds the user's lock, so the user cannot join another band meanwhile.
 */
export async function lockBandsOfUser(
  transaction: Executor,
  userId: string,
  bandIds?: string[],
): Promise<BandRow[]> {
  if (bandIds?.length === 0) return [];
  const rows = await transaction
    .select({ bandId: memberships.bandId })
    .from(memberships)
    .where(eq(memberships.userId, userId))
    .unionAll(
      transaction
        .select({ bandId: formerMemberships.bandId })
        .from(formerMemberships)
        .where(eq(formerMemberships.userId, userId)),
    );
  const ownIds = rows.map(({ bandId }) => bandId);
  return lockBands(transaction, bandIds ? ownIds.filter((id) => bandIds.includes(id)) : ownIds);
}

export async function lockBandByInviteCode(
  transaction: Executor,
  inviteCode: string,
): Promise<BandRow | undefined> {
  const rows = await transaction.select({ id: bands.id }).from(bands).where(eq(bands.inviteCode, inviteCode));
  const lockedBands = await lockBands(
    transaction,
    rows.map(({ id }) => id),
  );
  // The code may have been replaced between the two statements.
  return lockedBands.find((band) => band.inviteCode === inviteCode);
}
