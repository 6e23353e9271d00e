import { ERASED_SONG_FIELDS } from '@setlist/protocol';
import { and, eq, inArray, isNull, lt, not, notExists, sql, type SQL } from 'drizzle-orm';

import { bandSongs } from '../database/access-views.ts';
import type { Executor } from '../database/database.ts';
import { songConflicts, songs, songSuggestions, users } from '../database/schema.ts';
import { buildRevisionUpdate } from '../sync/revision.ts';

function matchExpiredSongs(deletedBefore: number): SQL | undefined {
  return and(lt(songs.deletedAt, deletedBefore), not(songs.isErased));
}

function matchUnsharedSongs(executor: Executor): SQL {
  return notExists(executor.select().from(bandSongs).where(eq(bandSongs.songId, songs.id)));
}

export async function findOwnersOfExpiredSongs(executor: Executor, deletedBefore: number): Promise<string[]> {
  const rows = await executor
    .selectDistinct({ ownerId: songs.ownerId })
    .from(songs)
    .where(matchExpiredSongs(deletedBefore));
  return rows.map(({ ownerId }) => ownerId);
}

/**
 * Turns songs of `ownerId` and their conflicts into tombstones with no content: all of them, or those
 * deleted before `deletedBefore`. Their suggestions are deleted, since each holds the sheet.
 */
export async function eraseSongsOfOwner(
  executor: Executor,
  ownerId: string,
  now: number,
  deletedBefore?: number,
): Promise<void> {
  const isOwnSong = eq(songs.ownerId, ownerId);
  await executor
    .update(songs)
    .set({
      ...ERASED_SONG_FIELDS,
      deletedAt: sql`coalesce(${songs.deletedAt}, ${now})`,
      ...buildRevisionUpdate(songs, now),
    })
    .where(deletedBefore === undefined ? isOwnSong : and(isOwnSong, matchExpiredSongs(deletedBefore)));

  const erasedSongIds = executor.select({ id: songs.id }).from(songs).where(and(isOwnSong, songs.isErased));
  await executor.delete(songSuggestions).where(inArray(songSuggestions.songId, erasedSongIds));
  await executor
    .update(songConflicts)
    .set({ body: '', deletedAt: now, ...buildRevisionUpdate(songConflicts, now) })
    .where(
      and(
        eq(songConflicts.ownerId, ownerId),
        isNull(songConflicts.deletedAt),
        inArray(songConflicts.songId, erasedSongIds),
      ),
    );
}

export async function deleteUnsharedSongs(executor: Executor, ownerId: string): Promise<void> {
  await executor.delete(songs).where(and(eq(songs.ownerId, ownerId), matchUnsharedSongs(executor)));
}

/** Deletes the tombstones of deleted accounts that no band refers to any more. */
export async function deleteOrphanedTombstones(executor: Executor): Promise<void> {
  const hasNoOwner = notExists(executor.select().from(users).where(eq(users.id, songs.ownerId)));
  await executor.delete(songs).where(and(songs.isErased, hasNoOwner, matchUnsharedSongs(executor)));
}
