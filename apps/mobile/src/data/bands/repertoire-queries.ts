import { and, count, desc, eq, gt, isNull, sql, type SQL } from 'drizzle-orm';

import type { Executor } from '../../database/database.ts';
import {
  repertoireEntries,
  repertoireOrder,
  repertoireVotes,
  setlistItems,
  songs,
} from '../../database/view-tables.ts';
import type { DatabaseQuery, PagedQuery } from '../database-query.ts';
import { selectSetlistSongIds } from '../song-list/song-filter.ts';
import { buildMatchQueries, matchesNames, matchesSearchText } from '../song-list/song-search.ts';
import {
  getRepertoireOrder,
  isSortedByPlays,
  selectEntryPlayedDate,
  type RepertoireSort,
} from './repertoire-sort.ts';
import { VOTE_COLUMNS, type EntryVotes } from './vote-queries.ts';

export interface EntrySummary extends EntryVotes {
  id: string;
  bandId: string;
  songId: string;
  addedBy: string | null;
  addedAt: number;
  isSongRemoved: boolean;
  title: string;
  artistName: string | null;
  originalKey: string | null;
  /** Present when the entries are sorted by it. Null for a song that the band has not played. */
  lastPlayedDate?: string | null;
}

export interface RepertoireCounts {
  songCount: number;
  /** The songs that another member added since the last visit, and that have no vote of the user's. */
  newCount: number;
}

export interface RepertoireSummary {
  /** The songs that match the search. Deleted songs are not counted. */
  songCount: number;
  /** Null when the repertoire is empty. */
  latestAddedAt: number | null;
}

export interface EntryListOptions {
  bandId: string;
  sort: RepertoireSort;
  searchText: string;
}

const SONG_JOIN = eq(songs.id, repertoireEntries.songId);
const PLAYABLE_SONG_JOIN = and(SONG_JOIN, isNull(songs.deletedAt));
const VOTES_JOIN = eq(repertoireVotes.entryId, repertoireEntries.id);

/**
 * Returns a condition on `repertoireOrder`: an entry of the band that matches `searchText`. The list keeps its
 * order instead of ranking the matches, so lyrics are searched only when no title or artist matches.
 */
async function buildEntryFilter(
  executor: Executor,
  bandId: string,
  searchText: string,
): Promise<SQL | undefined> {
  const isInBand = eq(repertoireOrder.bandId, bandId);
  const queries = buildMatchQueries(searchText);
  if (!queries) return isInBand;
  const hasSong = (condition: SQL | undefined): SQL | undefined =>
    and(
      isInBand,
      sql`${repertoireOrder.songId} in (select ${songs.id} from ${songs} where ${and(condition, isNull(songs.deletedAt))})`,
    );
  const nameFilter = hasSong(matchesNames(queries.prefixes));
  const hasNameMatch = (await executor.$count(repertoireOrder, nameFilter)) > 0;
  return hasNameMatch ? nameFilter : hasSong(matchesSearchText(searchText));
}

/**
 * Narrows `filter` to the entries that can be among the first `limit` by date of play. That date has no index, but a
 * song in no setlist has none, so only the first `limit` of those by title need sorting.
 */
function narrowToPlayCandidates(bandId: string, filter: SQL | undefined, limit: number): SQL {
  const { songId, isSongRemoved, sortTitle } = repertoireOrder;
  const key = sql`${songId}, ${repertoireOrder.bandId}`;
  const matches = sql`select ${key} from ${repertoireOrder} where ${filter}`;
  const isInSetlist = sql`${songId} in (${selectSetlistSongIds(bandId)})`;
  return sql`(${key}) in (
    select * from (
      ${matches} and ${isInSetlist}
      union all
      select * from (${matches} and not ${isInSetlist} order by ${isSongRemoved}, ${sortTitle}, ${songId} limit ${limit})
    )
  )`;
}

/** Omits an entry whose song has not been downloaded yet. A deleted song has a tombstone. */
export async function listEntries(
  executor: Executor,
  { bandId, sort, searchText }: EntryListOptions,
  limit: number,
): Promise<EntrySummary[]> {
  const filter = await buildEntryFilter(executor, bandId, searchText);
  return executor
    .select({
      id: repertoireEntries.id,
      bandId: repertoireEntries.bandId,
      songId: repertoireEntries.songId,
      addedBy: repertoireEntries.addedBy,
      addedAt: repertoireEntries.addedAt,
      isSongRemoved: repertoireOrder.isSongRemoved,
      title: songs.title,
      artistName: songs.artistName,
      originalKey: songs.originalKey,
      ...VOTE_COLUMNS,
      ...(isSortedByPlays(sort) && { lastPlayedDate: selectEntryPlayedDate() }),
    })
    .from(repertoireOrder)
    .innerJoin(repertoireEntries, eq(repertoireEntries.id, repertoireOrder.entryId))
    .innerJoin(repertoireVotes, VOTES_JOIN)
    .innerJoin(songs, SONG_JOIN)
    .where(isSortedByPlays(sort) ? narrowToPlayCandidates(bandId, filter, limit) : filter)
    .orderBy(...getRepertoireOrder(sort))
    .limit(limit);
}

export async function readRepertoireSummary(
  executor: Executor,
  bandId: string,
  searchText: string,
): Promise<RepertoireSummary> {
  const filter = await buildEntryFilter(executor, bandId, searchText);
  const songCount = await executor.$count(
    repertoireOrder,
    and(filter, eq(repertoireOrder.isSongRemoved, false)),
  );
  const latestEntry = await executor
    .select({ addedAt: repertoireEntries.addedAt })
    .from(repertoireEntries)
    .innerJoin(songs, SONG_JOIN)
    .where(eq(repertoireEntries.bandId, bandId))
    .orderBy(desc(repertoireEntries.addedAt))
    .limit(1)
    .get();
  return { songCount, latestAddedAt: latestEntry?.addedAt ?? null };
}

/** Reads only the entries added after `visitedAt`. See `RepertoireCounts.newCount`. */
async function countNewEntries(
  executor: Executor,
  userId: string,
  bandId: string,
  visitedAt: number,
): Promise<number> {
  const row = await executor
    .select({ newCount: count() })
    .from(repertoireEntries)
    .innerJoin(repertoireVotes, VOTES_JOIN)
    .innerJoin(songs, PLAYABLE_SONG_JOIN)
    .where(
      and(
        eq(repertoireEntries.bandId, bandId),
        gt(repertoireEntries.addedAt, visitedAt),
        sql`${repertoireEntries.addedBy} is not ${userId}`,
        eq(repertoireVotes.ownVote, 0),
      ),
    )
    .get();
  return row?.newCount ?? 0;
}

/** Deleted songs are not counted. */
export async function countEntries(
  executor: Executor,
  userId: string,
  bandId: string,
  visitedAt: number,
): Promise<RepertoireCounts> {
  const { songCount } = await readRepertoireSummary(executor, bandId, '');
  return { songCount, newCount: await countNewEntries(executor, userId, bandId, visitedAt) };
}

export function buildRepertoireQuery(options: EntryListOptions): PagedQuery<EntrySummary> {
  return {
    key: ['repertoire', options],
    // Without `repertoireVotes`, so that a vote does not reload the list.
    tables: [repertoireEntries, songs, setlistItems],
    read: (executor, _userId, limit) => listEntries(executor, options, limit),
    isDiscardedWhenUnused: true,
  };
}

export function buildRepertoireSummaryQuery(
  bandId: string,
  searchText: string,
): DatabaseQuery<RepertoireSummary> {
  return {
    key: ['repertoireSummary', bandId, searchText],
    tables: [repertoireEntries, songs],
    read: (executor) => readRepertoireSummary(executor, bandId, searchText),
    keepsPreviousData: true,
  };
}

export function buildNewEntryCountQuery(bandId: string, visitedAt: number): DatabaseQuery<number> {
  return {
    key: ['newEntryCount', bandId, visitedAt],
    tables: [repertoireEntries, repertoireVotes, songs],
    read: (executor, userId) => countNewEntries(executor, userId, bandId, visitedAt),
  };
}

export function buildRepertoireSongIdsQuery(bandId: string): DatabaseQuery<string[]> {
  return {
    key: ['repertoireSongIds', bandId],
    tables: [repertoireEntries],
    read: async (executor) => {
      const rows = await executor
        .select({ songId: repertoireEntries.songId })
        .from(repertoireEntries)
        .where(eq(repertoireEntries.bandId, bandId));
      return rows.map(({ songId }) => songId);
    },
  };
}
