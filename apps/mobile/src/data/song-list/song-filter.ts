import { foldText } from '@setlist/protocol';
import { and, eq, inArray, isNull, or, sql, type SQL } from 'drizzle-orm';

import { bands, repertoireEntries, setlistItems, songs, songTags } from '../../database/view-tables.ts';

/** Separates the spellings of one key in `SongFilter.originalKey`. */
export const KEY_SPELLING_SEPARATOR = '/';

/** Which songs a list starts from. With no field, the user's own. */
export interface SongScope {
  /** The songs of that band's repertoire and setlists. */
  bandId?: string;
  /** The user's own songs and those of all their bands. */
  includesSharedSongs?: boolean;
  /** Only these songs. A list shows them in this order. */
  songIds?: readonly string[];
}

export interface SongFilter extends SongScope {
  /** One key, or its enharmonic spellings, such as `F#/Gb`. */
  originalKey?: string;
  tag?: string;
  artistName?: string;
}

/** Every table that `buildSongFilter` can read. */
export const SONG_FILTER_TABLES = [songs, songTags, bands, repertoireEntries, setlistItems];

/** Returns a condition on `songs`: it belongs to `userId` and is not deleted. */
export function isOwnSong(userId: string): SQL | undefined {
  return and(eq(songs.ownerId, userId), isNull(songs.deletedAt));
}

/**
 * Tests each song with an index search, which suits a list that holds most of `songs`. The rows of a band that the
 * user has left remain until the next sync, so this joins `bands`.
 */
const IS_IN_ANY_BAND = sql`exists (
  select 1 from (
    select ${repertoireEntries.bandId} from ${repertoireEntries} where ${eq(repertoireEntries.songId, songs.id)}
    union all
    select ${setlistItems.bandId} from ${setlistItems} where ${eq(setlistItems.songId, songs.id)}
  ) join ${bands} on ${bands.id} = band_id
)`;

/**
 * Selects the songs of the band's setlists with one index search per distinct song. A plain `distinct` would read
 * every item, and a band's items grow with each week that it plays.
 */
export function selectSetlistSongIds(bandId: string): SQL {
  const firstSongId = sql`select min(${setlistItems.songId}) from ${setlistItems} where ${eq(setlistItems.bandId, bandId)}`;
  return sql`with recursive found(song_id) as (
    ${firstSongId}
    union all
    select (${firstSongId} and ${setlistItems.songId} > found.song_id) from found where found.song_id is not null
  ) select song_id from found where song_id is not null`;
}

/** Starts from the songs of the band, which can be a small part of `songs`. */
function isInBand(bandId: string): SQL {
  return sql`${songs.id} in (
    select song_id from (
      ${selectSetlistSongIds(bandId)}
      union all
      select ${repertoireEntries.songId} from ${repertoireEntries} where ${eq(repertoireEntries.bandId, bandId)}
    ) join ${bands} on ${eq(bands.id, bandId)}
  )`;
}

function isInScope(userId: string, { bandId, includesSharedSongs }: SongScope): SQL | undefined {
  if (bandId) return isInBand(bandId);
  return or(eq(songs.ownerId, userId), includesSharedSongs ? IS_IN_ANY_BAND : undefined);
}

function hasTag(tag: string): SQL {
  const songIds = sql`select ${songTags.songId} from ${songTags} where ${eq(songTags.foldedTag, foldText(tag))}`;
  return sql`${songs.id} in (${songIds})`;
}

/** Returns a condition on `songs`: it is not deleted and matches `filter`. */
export function buildSongFilter(userId: string, filter: SongFilter): SQL | undefined {
  const { songIds, originalKey, tag, artistName } = filter;
  return and(
    isNull(songs.deletedAt),
    isInScope(userId, filter),
    songIds && inArray(songs.id, songIds),
    originalKey ? inArray(songs.originalKey, originalKey.split(KEY_SPELLING_SEPARATOR)) : undefined,
    tag ? hasTag(tag) : undefined,
    artistName ? eq(songs.foldedArtistName, foldText(artistName)) : undefined,
  );
}
