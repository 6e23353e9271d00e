import { DAY_MS, LIMITS } from '@setlist/protocol';
import { and, desc, eq, isNotNull, sql } from 'drizzle-orm';

import type { Executor } from '../../database/database.ts';
import { songs, type SongRow } from '../../database/view-tables.ts';
import type { DatabaseQuery } from '../database-query.ts';

export interface DeletedSong extends Pick<SongRow, 'id' | 'title' | 'artistName'> {
  remainingDayCount: number;
}

/** Clamped, because `now` is by the phone's clock and only the server decides when a song is erased. */
function countRemainingDays(deletedAt: number, now: number): number {
  const dayCount = Math.ceil(LIMITS.songRestoreDays - (now - deletedAt) / DAY_MS);
  return Math.min(Math.max(dayCount, 1), LIMITS.songRestoreDays);
}

/** Returns the user's songs that can be restored, the last deleted first. */
export async function listDeletedSongs(
  executor: Executor,
  userId: string,
  now = Date.now(),
): Promise<DeletedSong[]> {
  const rows = await executor
    .select({
      id: songs.id,
      title: songs.title,
      artistName: songs.artistName,
      deletedAt: sql<number>`${songs.deletedAt}`,
    })
    .from(songs)
    .where(and(eq(songs.ownerId, userId), isNotNull(songs.deletedAt), eq(songs.isErased, false)))
    .orderBy(desc(songs.deletedAt), songs.sortTitle);
  return rows.map(({ deletedAt, ...song }) => ({
    ...song,
    remainingDayCount: countRemainingDays(deletedAt, now),
  }));
}

export const DELETED_SONGS_QUERY: DatabaseQuery<DeletedSong[]> = {
  key: ['deletedSongs'],
  tables: [songs],
  read: listDeletedSongs,
};
