import { and, eq, getTableColumns, inArray, sql, type SQL } from 'drizzle-orm';

import type { Executor } from '../../database/database.ts';
import { songNotes, songs, type SongRow } from '../../database/view-tables.ts';
import type { DatabaseQuery } from '../database-query.ts';
import { isOwnSong } from '../song-list/song-filter.ts';

export type LibrarySong = Omit<SongRow, 'lyrics'> & { note: string | null };

async function listLibrarySongs(executor: Executor, userId: string, condition: SQL): Promise<LibrarySong[]> {
  const { lyrics, ...columns } = getTableColumns(songs);
  return executor
    .select({ ...columns, note: songNotes.text })
    .from(songs)
    .leftJoin(songNotes, eq(songNotes.songId, songs.id))
    .where(and(isOwnSong(userId), condition));
}

export function listSongsByTitle(
  executor: Executor,
  userId: string,
  foldedTitles: string[],
): Promise<LibrarySong[]> {
  return listLibrarySongs(executor, userId, inArray(songs.foldedTitle, foldedTitles));
}

/** Returns the songs whose first page has one of `hashes`. */
export function listSongsByFirstPage(
  executor: Executor,
  userId: string,
  hashes: string[],
): Promise<LibrarySong[]> {
  return listLibrarySongs(executor, userId, inArray(sql`json_extract(${songs.pages}, '$[0].hash')`, hashes));
}

export function buildSongsByTitleQuery(foldedTitle: string): DatabaseQuery<LibrarySong[]> {
  return {
    key: ['songsByTitle', foldedTitle],
    tables: [songs, songNotes],
    read: (executor, userId) => listSongsByTitle(executor, userId, [foldedTitle]),
    isDiscardedWhenUnused: true,
  };
}
