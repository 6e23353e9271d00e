import type { UseQueryResult } from '@tanstack/react-query';
import { songs, type SongRow } from '../../database/view-tables.ts';
import type { DatabaseQuery } from '../database-query.ts';
import { useDatabaseQuery } from '../use-database-query.ts';
import { readSong } from './song-queries.ts';

function buildSongQuery(songId: string): DatabaseQuery<SongRow | null> {
  return { key: ['song', songId], tables: [songs], read: (executor) => readSong(executor, songId) };
}

/** Returns the song `songId`, even a deleted one, or null when it is not on this phone. */
export function useSong(songId: string): UseQueryResult<SongRow | null> {
  return useDatabaseQuery(buildSongQuery(songId));
}
