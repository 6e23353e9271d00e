import { findUser } from '../account/account-queries.ts';
import { deleteAccount } from '../account/delete-account.ts';
import { generateCode } from '../auth/secrets.ts';
import { touchBand } from '../bands/band-queries.ts';
import { resetShareLinkConsents } from '../bands/membership-queries.ts';
import { calendarFeeds } from '../database/calendar-tables.ts';
import { runTransaction, type Executor } from '../database/database.ts';
import { authTokens, bands, ledSessions, signInCodes } from '../database/schema.ts';
import type { WriteServices } from '../services.ts';
import { deleteAllShareLinks } from '../setlists/share-link-queries.ts';
import { insertRestore } from './restore-queries.ts';
import { assignInterimOwner } from './restore-roles.ts';

/** Revokes everything that grants access to whoever holds it, since it may have been revoked after the backup. */
async function revokeCredentials(transaction: Executor, now: number): Promise<void> {
  await transaction.delete(authTokens);
  await transaction.delete(signInCodes);
  await transaction.delete(ledSessions);
  await transaction.delete(calendarFeeds);
  await deleteAllShareLinks(transaction, now);
  await resetShareLinkConsents(transaction);
  for (const { id } of await transaction.select({ id: bands.id }).from(bands)) {
    await touchBand(transaction, id, now, { inviteCode: generateCode() });
  }
}

/**
 * Prepares a database that was restored from a backup, before any server uses it. `deletedUserIds` are the accounts
 * that were deleted after the backup, and `transferredBandIds` the bands that changed owner. Returns how many of those
 * accounts it held.
 */
export async function finishRestore(
  services: WriteServices,
  deletedUserIds: string[] = [],
  transferredBandIds: string[] = [],
): Promise<number> {
  const now = services.clock.getTime();
  await runTransaction(services.database, async (transaction) => {
    await revokeCredentials(transaction, now);
    await insertRestore(transaction, { restoredAt: now, deletedUserIds });
    for (const bandId of transferredBandIds)
      await assignInterimOwner(transaction, bandId, deletedUserIds, now);
  });

  let deletedCount = 0;
  for (const userId of deletedUserIds) {
    if (!(await findUser(services.database, userId))) continue;
    await deleteAccount(services, userId);
    deletedCount += 1;
  }
  return deletedCount;
}
