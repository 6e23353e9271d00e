import { findPerson } from '@setlist/protocol';
import type { ExportLibrary } from '@setlist/song-formats';

import { splitIntoChunks } from '../../database/chunks.ts';
import type { Account } from '../account/account.ts';
import { listNamedPerformers } from '../setlists/lineup.ts';
import { listSongIds } from '../setlists/setlist-items.ts';
import { listSetlistSummaries } from '../setlists/setlist-queries.ts';
import { listBackupSongViews } from '../song-views/song-view-queries.ts';
import {
  listLibrarySongIds,
  listReadableArtists,
  listSetlistItems,
  listSongNotes,
  listSongsById,
  type ExportedSong,
} from './export-queries.ts';
import { listSongVersions, type VersionLabels } from './song-versions.ts';

/** Converting one query's rows blocks the screen, so the bodies are read in chunks. */
const SONGS_PER_QUERY = 200;

/**
 * Reads all that "Export everything" writes: the user's songs, artists and notes, their own and their bands'
 * setlists, and the bandmates' songs that a setlist or a note refers to, the player's song views, and each
 * version of a song that is not its current one.
 */
export function readLibrary(
  { database, userId }: Pick<Account, 'database' | 'userId'>,
  labels: VersionLabels,
): Promise<ExportLibrary> {
  return database.read(async (executor) => {
    const songNotes = await listSongNotes(executor);
    const setlists = [];
    for (const setlist of await listSetlistSummaries(executor)) {
      const items = (await listSetlistItems(executor, setlist.id)).map((item) =>
        item.kind === 'song'
          ? { ...item, singerName: findPerson(setlist, item.singerId)?.name || undefined }
          : item,
      );
      setlists.push({ ...setlist, lineup: listNamedPerformers(setlist), items });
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
    const versions = await listSongVersions(executor, userId, labels);
    const songViews = await listBackupSongViews(executor);
    return { artists, songs, songNotes, setlists, songViews, versions };
  });
}
