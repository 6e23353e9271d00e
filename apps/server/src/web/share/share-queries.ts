import type { RewriteHistory, SongFields } from '@setlist/protocol';
import { and, eq, inArray, isNull, sql } from 'drizzle-orm';

import type { Executor } from '../../database/database.ts';
import { artists, songs } from '../../database/schema.ts';

/** What a link shows of a song whose owner has not allowed its sheet. */
export interface ListedSong extends RewriteHistory {
  id: string;
  title: string;
  originalKey: string | null;
}

export interface SharedSong
  extends
    ListedSong,
    Pick<SongFields, 'body' | 'writtenCapoFret' | 'bpm' | 'timeSignature' | 'sectionOrder' | 'pages'> {
  artistName: string | null;
  /** The hashes in `pages` whose images the server has. */
  uploadedHashes: string[];
  updatedAt: number;
}

const LISTED_COLUMNS = {
  id: songs.id,
  title: songs.title,
  originalKey: songs.originalKey,
  rewriteSemitones: songs.rewriteSemitones,
  rewrites: songs.rewrites,
};

export function findListedSongs(executor: Executor, songIds: string[]): Promise<ListedSong[]> {
  return executor
    .select(LISTED_COLUMNS)
    .from(songs)
    .where(and(inArray(songs.id, songIds), isNull(songs.deletedAt)));
}

export function findSharedSongs(executor: Executor, songIds: string[]): Promise<SharedSong[]> {
  const { body, writtenCapoFret, bpm, timeSignature, sectionOrder, pages, updatedAt } = songs;
  const uploadedHashes = sql<string[]>`array(
    select hash from jsonb_array_elements(${pages}) as page
    join page_images on page_images.owner_id = ${songs.ownerId} and hash = page ->> 'hash')`;
  return executor
    .select({
      ...LISTED_COLUMNS,
      body,
      writtenCapoFret,
      bpm,
      timeSignature,
      sectionOrder,
      pages,
      updatedAt,
      uploadedHashes,
      artistName: artists.name,
    })
    .from(songs)
    .leftJoin(
      artists,
      and(eq(artists.id, songs.artistId), eq(artists.ownerId, songs.ownerId), isNull(artists.deletedAt)),
    )
    .where(and(inArray(songs.id, songIds), isNull(songs.deletedAt)));
}
