import type { SetlistItem } from '@setlist/protocol';
import type { ExportLibrary } from '@setlist/song-formats';
import { and, eq, getTableColumns, inArray, isNull } from 'drizzle-orm';

import type { Executor } from '../../database/database.ts';
import { artists, setlistItems, songNotes, songs, type SongRow } from '../../database/view-tables.ts';
import { isInLibrary } from '../song-list/song-list-queries.ts';

export type ExportedSong = Omit<SongRow, 'lyrics'>;

export async function listLibrarySongIds(executor: Executor, userId: string): Promise<string[]> {
  const rows = await executor
    .select({ id: songs.id })
    .from(songs)
    .where(isInLibrary(userId))
    .orderBy(songs.foldedTitle);
  return rows.map(({ id }) => id);
}

/** Returns those of `songIds` that are on this phone and not deleted, ordered by title. */
export async function listSongsById(executor: Executor, songIds: string[]): Promise<ExportedSong[]> {
  const { lyrics, ...columns } = getTableColumns(songs);
  return executor
    .select(columns)
    .from(songs)
    .where(and(inArray(songs.id, songIds), isNull(songs.deletedAt)))
    .orderBy(songs.foldedTitle);
}

export async function listSetlistItems(executor: Executor, setlistId: string): Promise<SetlistItem[]> {
  const rows = await executor
    .select({ item: setlistItems.item })
    .from(setlistItems)
    .where(eq(setlistItems.setlistId, setlistId))
    .orderBy(setlistItems.position);
  return rows.map(({ item }) => item);
}

export async function listSongNotes(executor: Executor): Promise<ExportLibrary['songNotes']> {
  return executor.select().from(songNotes);
}

export async function listReadableArtists(executor: Executor): Promise<(typeof artists.$inferSelect)[]> {
  return executor.select().from(artists).orderBy(artists.foldedName);
}
