import { resolveItemKey, type SetlistItem } from '@setlist/protocol';
import type { ExportLibrary } from '@setlist/song-formats';
import { and, eq, getTableColumns, inArray, isNull } from 'drizzle-orm';

import type { Executor } from '../../database/database.ts';
import {
  artists,
  replacedSongs,
  setlistItems,
  songNotes,
  songs,
  type SongRow,
} from '../../database/view-tables.ts';
import { isOwnSong } from '../song-list/song-filter.ts';

export type ExportedSong = Omit<SongRow, 'lyrics'>;

export async function listLibrarySongIds(executor: Executor, userId: string): Promise<string[]> {
  const rows = await executor
    .select({ id: songs.id })
    .from(songs)
    .where(isOwnSong(userId))
    .orderBy(songs.sortTitle);
  return rows.map(({ id }) => id);
}

/** Returns those of `songIds` that are on this phone and not deleted, ordered by title. */
export async function listSongsById(executor: Executor, songIds: string[]): Promise<ExportedSong[]> {
  const { lyrics, ...columns } = getTableColumns(songs);
  return executor
    .select(columns)
    .from(songs)
    .where(and(inArray(songs.id, songIds), isNull(songs.deletedAt)))
    .orderBy(songs.sortTitle);
}

/** Each `keyOverride` counts from the song's current key, so a file needs no `rewriteSemitones`. */
export async function listSetlistItems(executor: Executor, setlistId: string): Promise<SetlistItem[]> {
  const rows = await executor
    .select({
      item: setlistItems.item,
      date: setlistItems.date,
      song: { rewriteSemitones: songs.rewriteSemitones, rewrites: songs.rewrites },
    })
    .from(setlistItems)
    .leftJoin(songs, eq(songs.id, setlistItems.songId))
    .where(eq(setlistItems.setlistId, setlistId))
    .orderBy(setlistItems.position);
  return rows.map(({ item, date, song }) =>
    item.kind === 'song' && song
      ? { ...resolveItemKey(item, song, date), rewriteSemitones: undefined }
      : item,
  );
}

export async function listSongNotes(executor: Executor): Promise<ExportLibrary['songNotes']> {
  const inheritedNotes = await executor
    .select({ songId: replacedSongs.replacementId, text: songNotes.text })
    .from(replacedSongs)
    .innerJoin(songNotes, eq(songNotes.songId, replacedSongs.songId))
    .orderBy(replacedSongs.replacedAt);
  const notes = [...inheritedNotes, ...(await executor.select().from(songNotes))];
  return [...new Map(notes.map((note) => [note.songId, note])).values()].filter(({ text }) => text !== '');
}

export async function listReadableArtists(executor: Executor): Promise<(typeof artists.$inferSelect)[]> {
  return executor.select().from(artists).orderBy(artists.sortName);
}
