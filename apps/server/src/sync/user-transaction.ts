import { buildDocumentId } from '@setlist/protocol';

import { lockUser, touchProfile, type UserRow } from '../account/account-queries.ts';
import { requireUser } from '../account/current-user.ts';
import { runTransaction, type Executor } from '../database/database.ts';
import { publishChangeSet } from '../live/change-notifications.ts';
import type { Services } from '../services.ts';
import { createChangeSet, type ChangeSet } from './change-set.ts';

export interface WriteContext {
  transaction: Executor;
  userId: string;
  now: number;
  changeSet: ChangeSet;
}

/**
 * Runs `write` in a transaction that is serialized with the user's other writes, then notifies the readers
 * of what changed. Every write of a document goes through here.
 *
 * To prevent deadlocks, locks are taken in one order: the user, then bands by id, then profiles by id.
 */
export async function runUserTransaction<Result>(
  services: Services,
  userId: string,
  write: (context: WriteContext, user: UserRow) => Promise<Result>,
): Promise<Result> {
  const now = services.clock.getTime();
  const changeSet = createChangeSet();
  const committedResult = await runTransaction(services.database, async (transaction) => {
    await lockUser(transaction, userId);
    const user = await requireUser(transaction, userId);
    const result = await write({ transaction, userId, now, changeSet }, user);
    for (const profileId of [...changeSet.staleProfileIds].sort()) {
      await touchProfile(transaction, profileId, now);
      changeSet.documentIds.add(buildDocumentId('profile', profileId));
    }
    return result;
  });
  await publishChangeSet(services, userId, changeSet);
  return committedResult;
}
