import type { AuthTokenRequest } from '@setlist/protocol';

import { deleteSignInCode } from '../auth/auth-queries.ts';
import { consumeEmailCode } from '../auth/email-codes.ts';
import { hashEmail } from '../auth/secrets.ts';
import { destroyBand, endMembership } from '../bands/membership.ts';
import { clearEntryAuthor } from '../bands/repertoire-queries.ts';
import { runTransaction } from '../database/database.ts';
import { publishEvents } from '../live/live-events.ts';
import type { Services, WriteServices } from '../services.ts';
import { transferSetlistsToBandOwners } from '../setlists/setlist-queries.ts';
import { deleteUnsharedSongs, eraseSongsOfOwner } from '../songs/song-erasure-queries.ts';
import { lockBandsOfUser } from '../sync/locks/lock-queries.ts';
import { runUserTransaction } from '../sync/user-transaction.ts';
import { deleteUser, findUserByEmail, incrementAccountGeneration } from './account-queries.ts';

/**
 * Deletes the user's data and the bands that they own. In other bands, their songs become tombstones with
 * no content and their setlists pass to the band's owner.
 */
export async function deleteAccount(services: WriteServices, userId: string): Promise<void> {
  await runUserTransaction(services, userId, async (context, user) => {
    const { transaction, now } = context;
    for (const band of await lockBandsOfUser(transaction, userId)) {
      if (band.ownerId === userId) await destroyBand(context, band.id);
      else await endMembership(context, band, userId);
    }
    await transferSetlistsToBandOwners(transaction, userId, now);
    await clearEntryAuthor(transaction, userId, now);
    await deleteUnsharedSongs(transaction, userId);
    await eraseSongsOfOwner(transaction, userId, now);

    const emailHash = hashEmail(services.authSecret, user.email);
    await deleteSignInCode(transaction, emailHash);
    await incrementAccountGeneration(transaction, emailHash);
    await deleteUser(transaction, userId);
  });
  await publishEvents(services, [{ type: 'authTokenRevoked', userId }]);
}

/** Logs the id, because a restore from backup brings the account back and the operator deletes it again by that id. */
export async function deleteOwnAccount(services: Services, userId: string): Promise<void> {
  await deleteAccount(services, userId);
  services.log.warn({ deletedUserId: userId }, 'account deleted');
}

/** Throws unless `request` has the deletion code that was mailed. An address with no account succeeds too. */
export async function deleteAccountWithCode(services: Services, request: AuthTokenRequest): Promise<void> {
  const refusal = await runTransaction(services.database, (transaction) =>
    consumeEmailCode(transaction, services, 'deletionCode', request),
  );
  if (refusal) throw refusal;
  const user = await findUserByEmail(services.database, request.email);
  if (user) await deleteOwnAccount(services, user.id);
}
