import { buildDocumentId } from '@setlist/protocol';

import { touchProfile, type UserRow } from '../account/account-queries.ts';
import { requireUser } from '../account/current-user.ts';
import { runTransaction, type Executor } from '../database/database.ts';
import { publishChangeSet } from '../live/change-notifications.ts';
import type { WriteServices } from '../services.ts';
import { createChangeSet, type ChangeSet } from './change-set.ts';
import { lockUser } from './locks/lock-queries.ts';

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
 * It locks the user, `write` locks bands, and profiles are locked last, by id. If the user or a band is locked
 * already, the transaction is rolled back and runs again, so `write` must have no effect outside it.
 */
export async function runUserTransaction<Result>(
  services: WriteServices,
  userId: string,
  write: (context: WriteContext, user: UserRow) => Promise<Result>,
): Promise<Result> {
  const now = services.clock.getTime();
  const committed = await services.runWithLockRetries(() =>
    runTransaction(services.database, async (transaction) => {
      await lockUser(transaction, userId);
      const user = await requireUser(transaction, userId);
      const changeSet = createChangeSet();
      const result = await write({ transaction, userId, now, changeSet }, user);
      for (const profileId of [...changeSet.staleProfileIds].sort()) {
        await touchProfile(transaction, profileId, now);
        changeSet.documentIds.add(buildDocumentId('profile', profileId));
      }
      return { result, changeSet };
    }),
  );
  await publishChangeSet(services, userId, committed.changeSet);
  return committed.result;
}
