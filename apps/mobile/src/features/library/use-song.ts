import type { UseQueryResult } from '@tanstack/react-query';
import { eq } from 'drizzle-orm';
import { songs, type SongRow } from '../../database/view-tables.ts';
import { useDatabaseQuery } from '../account/use-database-query.ts';

/** Returns the song `songId`, even a deleted one, or null when it is not on this phone. */
export function useSong(songId: string): UseQueryResult<SongRow | null> {
  return useDatabaseQuery({
    key: ['song', songId],
    tables: [songs],
    read: async (executor) => (await executor.select().from(songs).where(eq(songs.id, songId)).get()) ?? null,
  });
}
