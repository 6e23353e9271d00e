import { sortBy } from 'es-toolkit/array/sortBy';
import { buildSortKey, foldText, sanitizeText } from '@setlist/protocol';
import { and, between, desc, notInArray, sql, type SQL } from 'drizzle-orm';

import type { Executor } from '../../database/database.ts';
import { songs } from '../../database/view-tables.ts';
import { getMatchingLine, MATCH_END, MATCH_START, type TextSpan } from './matching-line.ts';
import { buildSongFilter, type SongFilter } from './song-filter.ts';
import { buildMatchQueries, matchesNames } from './song-search.ts';

export const SONG_SORTS = ['title', 'artist', 'recent'] as const;
export type SongSort = (typeof SONG_SORTS)[number];

export interface SongListOptions extends SongFilter {
  searchText?: string;
  /** Defaults to title. Search results are ordered by relevance instead. */
  sort?: SongSort;
}

export interface SongSummary {
  id: string;
  ownerId: string;
  title: string;
  artistName: string | null;
  originalKey: string | null;
  /** Set when a search found the song by its lyrics. */
  matchingLine?: TextSpan[];
}

const SUMMARY_COLUMNS = {
  id: songs.id,
  ownerId: songs.ownerId,
  title: songs.title,
  artistName: songs.artistName,
  originalKey: songs.originalKey,
};

/** Each order is that of an index, so a page costs the same in a library of any size. */
const SORT_ORDERS: Record<SongSort, SQL> = {
  title: sql`${songs.sortTitle}`,
  artist: sql`${songs.sortArtistName} nulls last, ${songs.sortTitle}`,
  recent: desc(songs.updatedAt),
};

const LAST_CODE_POINT = '\u{10ffff}';
/** Enough for the whole line around a match. */
const SNIPPET_WORD_COUNT = 32;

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
  const sortKey = buildSortKey(foldedText);
  return [
    createSortedReader(executor, 'title', between(songs.sortTitle, sortKey, sortKey + LAST_CODE_POINT)),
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
  const { searchText = '', sort = 'title', songIds } = options;
  const filter = buildSongFilter(userId, options);
  if (searchText.trim() === '') {
    const sortedSongs = await createSortedReader(executor, sort)(filter, limit);
    return songIds ? sortBy(sortedSongs, [({ id }) => songIds.indexOf(id)]) : sortedSongs;
  }

  const foundSongs: SongSummary[] = [];
  for (const readSongs of createSearchReaders(executor, searchText)) {
    if (foundSongs.length === limit) break;
    const foundIds = foundSongs.map((song) => song.id);
    const remainingCount = limit - foundSongs.length;
    foundSongs.push(...(await readSongs(and(filter, notInArray(songs.id, foundIds)), remainingCount)));
  }
  return foundSongs;
}
