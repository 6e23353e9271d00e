import type { ExportLibrary } from '@setlist/song-formats';

import { splitIntoChunks } from '../../database/chunks.ts';
import type { Account } from '../account/account.ts';
import { listSongIds } from '../setlists/setlist-items.ts';
import { listSetlistSummaries } from '../setlists/setlist-queries.ts';
import {
  listLibrarySongIds,
  listReadableArtists,
  listSetlistItems,
  listSongNotes,
  listSongsById,
  type ExportedSong,
} from './export-queries.ts';

/** Converting one query's rows blocks the screen, so the bodies are read in chunks. */
const SONGS_PER_QUERY = 200;

/**
 * Reads all that "Export everything" writes: the user's songs, artists and notes, their own and their bands'
 * setlists, and the bandmates' songs that a setlist or a note refers to.
 */
export function readLibrary({
  database,
  userId,
}: Pick<Account, 'database' | 'userId'>): Promise<ExportLibrary> {
  return database.read(async (executor) => {
    const songNotes = await listSongNotes(executor);
    const setlists = [];
    for (const setlist of await listSetlistSummaries(executor)) {
      setlists.push({ ...setlist, items: await listSetlistItems(executor, setlist.id) });
    }

    const songIds = new Set([
      ...(await listLibrarySongIds(executor, userId)),
      ...setlists.flatMap(({ items }) => listSongIds(items)),
      ...songNotes.map((note) => note.songId),
    ]);
    const songs: ExportedSong[] = [];
    for (const chunk of splitIntoChunks([...songIds], SONGS_PER_QUERY)) {
      songs.push(...(await listSongsById(executor, chunk)));
    }

    const songArtistIds = new Set(songs.map((song) => song.artistId));
    const artists = (await listReadableArtists(executor)).filter(
      ({ id, ownerId }) => ownerId === userId || songArtistIds.has(id),
    );
    return { artists, songs, songNotes, setlists };
  });
}
