import { LIMITS } from '@setlist/protocol';

import { countBandsOfMember } from '../../bands/membership-queries.ts';
import { countEntries } from '../../bands/repertoire-queries.ts';
import { countSetlists } from '../../setlists/setlist-queries.ts';
import { countArtists } from '../../songs/artist-queries.ts';
import { countSongs } from '../../songs/song-queries.ts';
import { MutationRejection, type MutationContext } from '../mutation-context.ts';

const ROW_COUNTERS = {
  songsPerUser: countSongs,
  artistsPerUser: countArtists,
  setlistsPerUser: countSetlists,
  bandsPerUser: countBandsOfMember,
  entriesPerRepertoire: countEntries,
};

type QuotaName = keyof typeof ROW_COUNTERS;

/**
 * Reserves one row under the limit `name` of the user or band `scopeId`, or rejects the mutation. A batch
 * counts the rows once, and again only at the limit, since it may have deleted some.
 */
export async function claimQuota(
  context: MutationContext,
  name: QuotaName,
  scopeId = context.userId,
): Promise<void> {
  const key = `${name}:${scopeId}`;
  let rowCount = context.quotaUsage.get(key);
  if (rowCount === undefined || rowCount >= LIMITS[name]) {
    rowCount = await ROW_COUNTERS[name](context.transaction, scopeId);
  }
  if (rowCount >= LIMITS[name]) throw new MutationRejection('limitExceeded');
  context.quotaUsage.set(key, rowCount + 1);
}

/** Returns whether replacing `stored` by `replacement` adds to a quota, which counts no tombstones. */
export function addsToQuota(
  stored: { deletedAt: number | null } | undefined,
  replacement: { deletedAt: number | null },
): boolean {
  return replacement.deletedAt === null && stored?.deletedAt !== null;
}
