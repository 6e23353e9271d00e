import { and, getTableColumns, inArray } from 'drizzle-orm';

import type { Executor } from '../../database/database.ts';
import { songs, type SongRow } from '../../database/view-tables.ts';
import { isInLibrary } from '../song-list/song-list-queries.ts';

export type LibrarySong = Pick<
  SongRow,
  'id' | 'foldedTitle' | 'foldedArtistName' | 'originalKey' | 'writtenCapoFret' | 'rewriteSemitones' | 'body'
>;

export async function listSongsByTitle(
  executor: Executor,
  userId: string,
  foldedTitles: string[],
): Promise<LibrarySong[]> {
  const { id, foldedTitle, foldedArtistName, originalKey, writtenCapoFret, rewriteSemitones, body } =
    getTableColumns(songs);
  return executor
    .select({ id, foldedTitle, foldedArtistName, originalKey, writtenCapoFret, rewriteSemitones, body })
    .from(songs)
    .where(and(isInLibrary(userId), inArray(foldedTitle, foldedTitles)));
}
