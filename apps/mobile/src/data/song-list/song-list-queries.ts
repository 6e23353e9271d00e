import { foldText, sanitizeText } from '@setlist/protocol';
import { and, between, desc, eq, isNull, notInArray, sql, type SQL } from 'drizzle-orm';

import type { Executor } from '../../database/database.ts';
import { repertoireEntries, songs, songTags } from '../../database/view-tables.ts';
import { getMatchingLine, MATCH_END, MATCH_START, type TextSpan } from './matching-line.ts';
import { buildMatchQueries, matchesNames } from './song-search.ts';

export const SONG_SORTS = ['title', 'artist', 'recent'] as const;
export type SongSort = (typeof SONG_SORTS)[number];

export interface SongListOptions {
  /** Lists that band's repertoire instead of the user's own songs. */
  bandId?: string;
  /** Lists every song that the user can read instead of only their own. */
  includesSharedSongs?: boolean;
  searchText?: string;
  originalKey?: string;
  tag?: string;
  artistName?: string;
  /** Defaults to title. Search results are ordered by relevance instead. */
  sort?: SongSort;
}

export interface SongSummary {
  id: string;
  title: string;
  artistName: string | null;
  originalKey: string | null;
  /** Set when a search found the song by its lyrics. */
  matchingLine?: TextSpan[];
}

const SUMMARY_COLUMNS = {
  id: songs.id,
  title: songs.title,
  artistName: songs.artistName,
  originalKey: songs.originalKey,
};

/** Each order is that of an index, so a page costs the same in a library of any size. */
const SORT_ORDERS: Record<SongSort, SQL> = {
  title: sql`${songs.foldedTitle}`,
  artist: sql`${songs.foldedArtistName} nulls last, ${songs.foldedTitle}`,
  recent: desc(songs.updatedAt),
};

const LAST_CODE_POINT = '\u{10ffff}';
/** Enough for the whole line around a match. */
const SNIPPET_WORD_COUNT = 32;

/** Returns a condition on `songs`: it belongs to `userId` and is not deleted. */
export function isInLibrary(userId: string): SQL | undefined {
  return and(eq(songs.ownerId, userId), isNull(songs.deletedAt));
}

function isInRepertoire(bandId: string): SQL | undefined {
  const songIds = sql`select ${repertoireEntries.songId} from ${repertoireEntries} where ${eq(repertoireEntries.bandId, bandId)}`;
  return and(sql`${songs.id} in (${songIds})`, isNull(songs.deletedAt));
}

function hasTag(tag: string): SQL {
  const songIds = sql`select ${songTags.songId} from ${songTags} where ${eq(songTags.foldedTag, foldText(tag))}`;
  return sql`${songs.id} in (${songIds})`;
}

function buildFilter(userId: string, options: SongListOptions): SQL | undefined {
  const { bandId, includesSharedSongs, originalKey, tag, artistName } = options;
  const isListed = includesSharedSongs ? isNull(songs.deletedAt) : isInLibrary(userId);
  return and(
    bandId ? isInRepertoire(bandId) : isListed,
    originalKey ? eq(songs.originalKey, originalKey) : undefined,
    tag ? hasTag(tag) : undefined,
    artistName ? eq(songs.foldedArtistName, foldText(artistName)) : undefined,
  );
}

type SongReader = (filter: SQL | undefined, limit: number) => PromiseLike<SongSummary[]>;

function createSortedReader(executor: Executor, sort: SongSort, condition?: SQL): SongReader {
  return (filter, limit) =>
    executor
      .select(SUMMARY_COLUMNS)
      .from(songs)
      .where(and(filter, condition))
      .orderBy(SORT_ORDERS[sort])
      .limit(limit);
}

/**
 * A common word matches nearly every song, so these rows are not sorted or ranked: the cross join reads them
 * in the order of the full-text index and stops at the limit.
 */
function createLyricsReader(executor: Executor, query: string): SongReader {
  const snippet = sql<string>`snippet(song_search, 2, ${MATCH_START}, ${MATCH_END}, '…', ${SNIPPET_WORD_COUNT})`;
  return async (filter, limit) => {
    const rows = await executor
      .select({ ...SUMMARY_COLUMNS, snippet })
      .from(sql`song_search(${query})`)
      .crossJoin(songs)
      .where(and(sql`${songs.searchId} = song_search.rowid`, filter))
      .orderBy(sql`song_search.rowid`)
      .limit(limit);
    return rows.map(({ snippet: text, ...song }) => ({ ...song, matchingLine: getMatchingLine(text) }));
  };
}

/** Returns one reader for each kind of match, the most relevant first. */
function createSearchReaders(executor: Executor, searchText: string): SongReader[] {
  const foldedText = foldText(sanitizeText(searchText));
  const queries = buildMatchQueries(searchText);
  // The full-text index holds no punctuation or symbols.
  if (!queries)
    return [createSortedReader(executor, 'title', sql`instr(${songs.foldedTitle}, ${foldedText})`)];
  return [
    createSortedReader(
      executor,
      'title',
      between(songs.foldedTitle, foldedText, foldedText + LAST_CODE_POINT),
    ),
    createSortedReader(executor, 'title', matchesNames(queries.prefixes)),
    ...[...new Set([queries.phrase, queries.words])].map((query) => createLyricsReader(executor, query)),
  ];
}

/** Returns the first `limit` songs that match `options`. */
export async function listSongs(
  executor: Executor,
  userId: string,
  options: SongListOptions,
  limit: number,
): Promise<SongSummary[]> {
  const { searchText = '', sort = 'title' } = options;
  const filter = buildFilter(userId, options);
  if (searchText.trim() === '') return createSortedReader(executor, sort)(filter, limit);

  const foundSongs: SongSummary[] = [];
  for (const readSongs of createSearchReaders(executor, searchText)) {
    if (foundSongs.length === limit) break;
    const foundIds = foundSongs.map((song) => song.id);
    const remainingCount = limit - foundSongs.length;
    foundSongs.push(...(await readSongs(and(filter, notInArray(songs.id, foundIds)), remainingCount)));
  }
  return foundSongs;
}
