import { LIMITS } from '@setlist/protocol';

import { eraseReleasedImages, RELEASE_DELAY_MS } from '../attachments/page-erasure.ts';
import { deleteUnusedImages } from '../attachments/page-queries.ts';
import { DAY_MS, HOUR_MS } from '../clock.ts';
import type { Services } from '../services.ts';
import {
  deleteOrphanedTombstones,
  eraseSongsOfOwner,
  findOwnersOfExpiredSongs,
} from '../songs/song-erasure-queries.ts';
import { runUserTransaction } from '../sync/user-transaction.ts';
import { deleteExcessResults, deleteExpiredRows, MAX_MUTATION_RESULTS_PER_USER } from './cleanup-queries.ts';

export const CLEANUP_INTERVAL_MS = HOUR_MS;

async function eraseExpiredSongs(services: Services): Promise<void> {
  const deletedBefore = services.clock.getTime() - LIMITS.songRestoreDays * DAY_MS;
  for (const ownerId of await findOwnersOfExpiredSongs(services.database, deletedBefore)) {
    await runUserTransaction(services, ownerId, async ({ transaction, now, changeSet }) => {
      await eraseSongsOfOwner(transaction, ownerId, now, deletedBefore);
      await deleteUnusedImages(transaction, ownerId, now - RELEASE_DELAY_MS);
      changeSet.accessChangedUserIds.add(ownerId);
    });
  }
}

/** Removes all that has expired. Several instances may run it at the same time. */
export async function runCleanup(services: Services): Promise<void> {
  const now = services.clock.getTime();
  await deleteExpiredRows(services.database, now);
  await eraseExpiredSongs(services);
  await eraseReleasedImages(services);
  await deleteOrphanedTombstones(services.database);
  await deleteExcessResults(services.database, MAX_MUTATION_RESULTS_PER_USER, now - 2 * CLEANUP_INTERVAL_MS);
}
