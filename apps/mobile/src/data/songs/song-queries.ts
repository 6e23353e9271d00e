import { count, eq, inArray } from 'drizzle-orm';

import type { Executor } from '../../database/database.ts';
import {
  bands,
  repertoireEntries,
  setlistItems,
  setlists,
  songs,
  type SongRow,
} from '../../database/view-tables.ts';
import { isInLibrary } from '../song-list/song-list-queries.ts';
import type { DatabaseQuery } from '../database-query.ts';
import type { TaggedSong } from './tags.ts';

export interface BandUses {
  repertoireCount: number;
  setlistCount: number;
}

export async function countSongs(executor: Executor, userId: string): Promise<number> {
  const row = await executor.select({ songCount: count() }).from(songs).where(isInLibrary(userId)).get();
  return row?.songCount ?? 0;
}

async function readSongTags(executor: Executor, songIds: readonly string[]): Promise<TaggedSong[]> {
  return executor.select({ id: songs.id, tags: songs.tags }).from(songs).where(inArray(songs.id, songIds));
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
  return (await executor.select().from(songs).where(eq(songs.id, songId)).get()) ?? null;
}

export function buildSongTagsQuery(songIds: readonly string[]): DatabaseQuery<TaggedSong[]> {
  return {
    key: ['songTags', songIds],
    tables: [songs],
    read: (executor) => readSongTags(executor, songIds),
  };
}

export const SONG_COUNT_QUERY: DatabaseQuery<number> = {
  key: ['librarySongCount'],
  tables: [songs],
  read: countSongs,
};
