import { foldText, songFieldsSchema, type SongFields } from '@setlist/protocol';

import { splitIntoChunks } from '../../database/chunks.ts';
import type { Executor } from '../../database/database.ts';
import { listSongsByTitle, type LibrarySong } from '../songs/duplicate-queries.ts';
import { isLive, type LibraryContent } from './library-content.ts';

const TITLES_PER_QUERY = 200;

/** Returns a text that is equal for two songs whose fields differ only in the ids of their artist and pages. */
function serializeSong(song: SongFields & { artistName: string | null }): string {
  const fields = songFieldsSchema.parse(song);
  const pages = fields.pages.map(({ hash, rotation }) => [hash, rotation]);
  return JSON.stringify({ ...fields, artistId: foldText(song.artistName ?? ''), pages });
}

/**
 * Maps the id of each song of `content` to an identical song of `userId`, one to one. A song that is deleted, has a
 * draft, or has another note than the account's song is not identical.
 */
export async function findIdenticalSongs(
  executor: Executor,
  userId: string,
  content: LibraryContent,
): Promise<Map<string, LibrarySong>> {
  const draftIds = new Set(content.draftRows.map((row) => row.songId));
  const localSongs = content.songs.filter((song) => isLive(song) && !draftIds.has(song.id));
  const foldedTitles = [...new Set(localSongs.map((song) => foldText(song.title)))];

  const candidatesByText = new Map<string, LibrarySong[]>();
  for (const chunk of splitIntoChunks(foldedTitles, TITLES_PER_QUERY)) {
    for (const song of await listSongsByTitle(executor, userId, chunk)) {
      if (song.ownerId !== userId) continue;
      const text = serializeSong(song);
      candidatesByText.set(text, [...(candidatesByText.get(text) ?? []), song]);
    }
  }

  const songsByLocalId = new Map<string, LibrarySong>();
  for (const song of localSongs) {
    const candidates = candidatesByText.get(serializeSong(song)) ?? [];
    const match = candidates.find(({ note }) => !note || !song.note || note === song.note);
    if (!match) continue;
    candidates.splice(candidates.indexOf(match), 1);
    songsByLocalId.set(song.id, match);
  }
  return songsByLocalId;
}
