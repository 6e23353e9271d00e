import { foldText, sanitizeText } from '@setlist/protocol';
import { and, eq, inArray, sql, type SQL } from 'drizzle-orm';

import type { Executor } from '../../database/database.ts';
import { artists, songs } from '../../database/view-tables.ts';
import type { DatabaseQuery } from '../database-query.ts';
import { isOwnSong } from '../song-list/song-filter.ts';

export interface NamedArtist {
  id: string;
  name: string;
}

/** Stands for all of the user's artists with one name, which two offline devices can each create. */
export interface ArtistSummary extends NamedArtist {
  songCount: number;
}

/** Returns every artist of `userId` that has one of `names`, ignoring case and accents. */
export async function findArtistsByName(
  executor: Executor,
  userId: string,
  names: readonly string[],
): Promise<NamedArtist[]> {
  return executor
    .select({ id: artists.id, name: artists.name })
    .from(artists)
    .where(and(eq(artists.ownerId, userId), inArray(artists.foldedName, [...new Set(names.map(foldText))])));
}

function selectSongCount(userId: string): SQL<number> {
  const isArtistSong = and(isOwnSong(userId), eq(songs.foldedArtistName, artists.foldedName));
  return sql<number>`(select count(*) from ${songs} where ${isArtistSong})`;
}

/** Returns the first `limit` artists by name. A search puts the names that start with `searchText` first. */
export async function listArtists(
  executor: Executor,
  userId: string,
  searchText: string,
  limit: number,
): Promise<ArtistSummary[]> {
  const foldedText = foldText(sanitizeText(searchText));
  const matchPosition = sql`instr(${artists.foldedName}, ${foldedText})`;
  const isSearch = foldedText !== '';
  return (
    executor
      // SQLite takes `name` from the row that has the minimum.
      .select({ id: sql<string>`min(${artists.id})`, name: artists.name, songCount: selectSongCount(userId) })
      .from(artists)
      .where(and(eq(artists.ownerId, userId), isSearch ? sql`${matchPosition} > 0` : undefined))
      .groupBy(artists.sortName, artists.foldedName)
      .orderBy(...(isSearch ? [sql`${matchPosition} > 1`] : []), artists.sortName, artists.foldedName)
      .limit(limit)
  );
}

/** Returns null when `artistId` is deleted or is not an artist of `userId`. */
export async function readArtist(
  executor: Executor,
  userId: string,
  artistId: string,
): Promise<ArtistSummary | null> {
  const artist = await executor
    .select({ id: artists.id, name: artists.name, songCount: selectSongCount(userId) })
    .from(artists)
    .where(and(eq(artists.ownerId, userId), eq(artists.id, artistId)))
    .get();
  return artist ?? null;
}

export function buildArtistQuery(artistId: string): DatabaseQuery<ArtistSummary | null> {
  return {
    key: ['artist', artistId],
    tables: [artists, songs],
    read: (executor, userId) => readArtist(executor, userId, artistId),
  };
}
