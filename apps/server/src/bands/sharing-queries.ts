import { and, eq, inArray } from 'drizzle-orm';

import { bandSongs, memberSongs } from '../database/access-views.ts';
import type { Executor } from '../database/database.ts';
import { formerMemberships, songs } from '../database/schema.ts';

/** Returns those of `songIds` that the band cannot read. */
export async function findUnsharedSongIds(
  executor: Executor,
  bandId: string,
  songIds: string[],
): Promise<string[]> {
  const rows = await executor
    .selectDistinct({ songId: bandSongs.songId })
    .from(bandSongs)
    .where(and(eq(bandSongs.bandId, bandId), inArray(bandSongs.songId, songIds)));
  const sharedIds = new Set(rows.map(({ songId }) => songId));
  return songIds.filter((songId) => !sharedIds.has(songId));
}

/** Returns the users who can read the song through a band. */
export async function findBandReaderIds(executor: Executor, songId: string): Promise<string[]> {
  const rows = await executor
    .selectDistinct({ userId: memberSongs.userId })
    .from(memberSongs)
    .where(eq(memberSongs.songId, songId));
  return rows.map(({ userId }) => userId);
}

/** Returns the band's former members who own one of `songIds`. */
export async function findFormerMembersOwningSongs(
  executor: Executor,
  bandId: string,
  songIds: string[],
): Promise<string[]> {
  const rows = await executor
    .selectDistinct({ userId: formerMemberships.userId })
    .from(formerMemberships)
    .innerJoin(songs, eq(songs.ownerId, formerMemberships.userId))
    .where(and(eq(formerMemberships.bandId, bandId), inArray(songs.id, songIds)));
  return rows.map(({ userId }) => userId);
}

/** Returns the band's former members who own a song that it can still read. */
export async function findFormerMembersWithShares(executor: Executor, bandId: string): Promise<string[]> {
  const rows = await executor
    .selectDistinct({ userId: formerMemberships.userId })
    .from(formerMemberships)
    .innerJoin(bandSongs, eq(bandSongs.bandId, formerMemberships.bandId))
    .innerJoin(songs, and(eq(songs.id, bandSongs.songId), eq(songs.ownerId, formerMemberships.userId)))
    .where(eq(formerMemberships.bandId, bandId));
  return rows.map(({ userId }) => userId);
}
