import type { Song } from '@setlist/protocol';

import { DAY_MS } from '../clock.ts';
import type { WriteServices } from '../services.ts';
import { runUserTransaction, type WriteContext } from '../sync/user-transaction.ts';
import { deleteUnusedImages, findOwnersOfReleasedImages, markImagesReleased } from './page-queries.ts';

/** How long the image of a removed page stays, for an Undo on a phone that does not have the file. */
export const RELEASE_DELAY_MS = DAY_MS;

/** Schedules the erasure of the images that `stored` has and `song` does not. */
export async function releaseRemovedImages(context: WriteContext, stored: Song, song: Song): Promise<void> {
  const keptHashes = new Set(song.pages.map((page) => page.hash));
  const removedHashes = stored.pages.map((page) => page.hash).filter((hash) => !keptHashes.has(hash));
  if (removedHashes.length === 0) return;
  await markImagesReleased(context.transaction, stored.ownerId, removedHashes, context.now);
}

export async function eraseReleasedImages(services: WriteServices): Promise<void> {
  const releasedUntil = services.clock.getTime() - RELEASE_DELAY_MS;
  for (const ownerId of await findOwnersOfReleasedImages(services.database, releasedUntil)) {
    await runUserTransaction(services, ownerId, ({ transaction }) =>
      deleteUnusedImages(transaction, ownerId, releasedUntil),
    );
  }
}
