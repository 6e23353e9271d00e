import { and, count, eq, inArray } from 'drizzle-orm';

import type { Executor } from '../../database/database.ts';
import { isInList, prepareSelect } from '../../database/prepared-statements.ts';
import {
  bands,
  repertoireEntries,
  setlistItems,
  setlists,
  songs,
  type SongRow,
} from '../../database/view-tables.ts';
import type { DatabaseQuery } from '../database-query.ts';
import { buildSongFilter, SONG_FILTER_TABLES, type SongFilter } from '../song-list/song-filter.ts';
import type { TaggedSong } from './tags.ts';

export interface BandUses {
  repertoireCount: number;
  setlistCount: number;
}

const selectSongs = prepareSelect((executor) => executor.select().from(songs).where(isInList(songs.id)));

export async function countSongs(
  executor: Executor,
  userId: string,
  filter: SongFilter = {},
): Promise<number> {
  const row = await executor
    .select({ songCount: count() })
    .from(songs)
    .where(buildSongFilter(userId, filter))
    .get();
  return row?.songCount ?? 0;
}

async function readSongTags(executor: Executor, songIds: readonly string[]): Promise<TaggedSong[]> {
  return executor.select({ id: songs.id, tags: songs.tags }).from(songs).where(inArray(songs.id, songIds));
}

/** Returns those of `songIds` that `userId` owns. */
export async function filterOwnSongIds(
  executor: Executor,
  userId: string,
  songIds: readonly string[],
): Promise<string[]> {
  const rows = await executor
    .select({ id: songs.id })
    .from(songs)
    .where(and(inArray(songs.id, songIds), eq(songs.ownerId, userId)));
  return rows.map(({ id }) => id);
}

/** Counts the repertoires and the band setlists that hold at least one of `songIds`. */
export async function countBandUses(executor: Executor, songIds: readonly string[]): Promise<BandUses> {
  const repertoireRows = await executor
    .selectDistinct({ bandId: bands.id })
    .from(repertoireEntries)
    .innerJoin(bands, eq(bands.id, repertoireEntries.bandId))
    .where(inArray(repertoireEntries.songId, songIds));
  const setlistRows = await executor
    .selectDistinct({ setlistId: setlists.id })
    .from(setlistItems)
    .innerJoin(setlists, eq(setlists.id, setlistItems.setlistId))
    .innerJoin(bands, eq(bands.id, setlists.bandId))
    .where(inArray(setlistItems.songId, songIds));
  return { repertoireCount: repertoireRows.length, setlistCount: setlistRows.length };
}

/** Returns the title of one of `songIds`, or an empty string when none is on this phone. */
export async function readFirstTitle(executor: Executor, songIds: readonly string[]): Promise<string> {
  const row = await executor
    .select({ title: songs.title })
    .from(songs)
    .where(inArray(songs.id, songIds))
    .limit(1)
    .get();
  return row?.title ?? '';
}

/** Returns the song `songId`, even a deleted one, or null when it is not on this phone. */
export async function readSong(executor: Executor, songId: string): Promise<SongRow | null> {
  const [song] = await selectSongs(executor, [songId]);
  return song ?? null;
}

export function buildSongTagsQuery(songIds: readonly string[]): DatabaseQuery<TaggedSong[]> {
  return {
    key: ['songTags', songIds],
    tables: [songs],
    read: (executor) => readSongTags(executor, songIds),
  };
}

/** The songs that the Library lists, those of bandmates included. */
export const SONG_COUNT_QUERY: DatabaseQuery<number> = {
  key: ['librarySongCount'],
  tables: SONG_FILTER_TABLES,
  read: (executor, userId) => countSongs(executor, userId, { includesSharedSongs: true }),
};
