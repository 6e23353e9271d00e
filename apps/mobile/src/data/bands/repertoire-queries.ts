import type { RepertoireEntry } from '@setlist/protocol';
import { and, count, eq, getTableName, gt, isNotNull, isNull, sql, type SQL } from 'drizzle-orm';

import type { Database, Executor } from '../../database/database.ts';
import { isInList, prepareSelect } from '../../database/prepared-statements.ts';
import { repertoireEntries, repertoireVotes, setlistItems, songs } from '../../database/view-tables.ts';
import type { DatabaseQuery } from '../database-query.ts';
import { buildMatchQueries, matchesNames, matchesSearchText } from '../song-list/song-search.ts';
import {
  getRepertoireOrder,
  isSortedByPlays,
  selectEntryPlayedDate,
  type RepertoireSort,
} from './repertoire-sort.ts';

export type EntryVotes = Pick<RepertoireEntry, 'score' | 'ownVote'>;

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
  unvotedCount: number;
}

const SONG_JOIN = eq(songs.id, repertoireEntries.songId);
const PLAYABLE_SONG_JOIN = and(SONG_JOIN, isNull(songs.deletedAt));
const VOTES_JOIN = eq(repertoireVotes.entryId, repertoireEntries.id);
const VOTE_COLUMNS = { score: repertoireVotes.score, ownVote: repertoireVotes.ownVote };

/** Omits an entry whose song has not been downloaded yet. A deleted song has a tombstone. */
export async function listEntries(
  executor: Executor,
  bandId: string,
  sort: RepertoireSort,
): Promise<EntrySummary[]> {
  return executor
    .select({
      id: repertoireEntries.id,
      bandId: repertoireEntries.bandId,
      songId: repertoireEntries.songId,
      addedBy: repertoireEntries.addedBy,
      addedAt: repertoireEntries.addedAt,
      isSongRemoved: isNotNull(songs.deletedAt).mapWith(Boolean),
      title: songs.title,
      artistName: songs.artistName,
      originalKey: songs.originalKey,
      ...VOTE_COLUMNS,
      ...(isSortedByPlays(sort) && { lastPlayedDate: selectEntryPlayedDate() }),
    })
    .from(repertoireEntries)
    .innerJoin(repertoireVotes, VOTES_JOIN)
    .innerJoin(songs, SONG_JOIN)
    .where(eq(repertoireEntries.bandId, bandId))
    .orderBy(...getRepertoireOrder(sort));
}

/** Prepared, because each vote runs it for every row on screen. */
const selectVotes = prepareSelect((executor) =>
  executor.select(VOTE_COLUMNS).from(repertoireVotes).where(isInList(repertoireVotes.entryId)),
);

/** Returns null when the entry no longer exists. */
export async function readEntryVotes(executor: Executor, entryId: string): Promise<EntryVotes | null> {
  const [votes] = await selectVotes(executor, [entryId]);
  return votes ?? null;
}

/** Deleted songs are not counted. */
export async function countEntries(
  executor: Executor,
  userId: string,
  bandId: string,
  visitedAt: number,
): Promise<RepertoireCounts> {
  const isNew = sql`${gt(repertoireEntries.addedAt, visitedAt)} and ${repertoireEntries.addedBy} is not ${userId}`;
  const counts = await executor
    .select({
      songCount: count(),
      unvotedCount: sql<number>`count(*) filter (where ${repertoireVotes.ownVote} = 0 and ${isNew})`,
    })
    .from(repertoireEntries)
    .innerJoin(repertoireVotes, VOTES_JOIN)
    .innerJoin(songs, PLAYABLE_SONG_JOIN)
    .where(eq(repertoireEntries.bandId, bandId))
    .get();
  return counts ?? { songCount: 0, unvotedCount: 0 };
}

async function listSongIds(
  executor: Executor,
  bandId: string,
  condition: SQL | undefined,
): Promise<Set<string>> {
  const rows = await executor
    .select({ id: songs.id })
    .from(repertoireEntries)
    .innerJoin(songs, PLAYABLE_SONG_JOIN)
    .where(and(eq(repertoireEntries.bandId, bandId), condition));
  return new Set(rows.map((row) => row.id));
}

/**
 * Returns the band's songs whose title or artist matches `searchText`, or null when it has no words. The list
 * keeps its order instead of ranking them, so lyrics are searched only when no title or artist matches.
 */
export async function findSongIds(
  executor: Executor,
  bandId: string,
  searchText: string,
): Promise<Set<string> | null> {
  const queries = buildMatchQueries(searchText);
  if (!queries) return null;
  const nameMatchIds = await listSongIds(executor, bandId, matchesNames(queries.prefixes));
  return nameMatchIds.size > 0 ? nameMatchIds : listSongIds(executor, bandId, matchesSearchText(searchText));
}

export function buildRepertoireSearchQuery(
  bandId: string,
  searchText: string,
): DatabaseQuery<Set<string> | null> {
  return {
    key: ['repertoireSearch', bandId, searchText],
    tables: [repertoireEntries, songs],
    read: (executor) => findSongIds(executor, bandId, searchText),
    keepsPreviousData: true,
    isDiscardedWhenUnused: true,
  };
}

export function buildRepertoireQuery(bandId: string, sort: RepertoireSort): DatabaseQuery<EntrySummary[]> {
  return {
    key: ['repertoire', bandId, sort],
    // Without `repertoireVotes`, so that a vote does not reload the list.
    tables: [repertoireEntries, songs, setlistItems],
    read: (executor) => listEntries(executor, bandId, sort),
    keepsPreviousData: true,
    isDiscardedWhenUnused: true,
  };
}

export function buildEntryVotesQuery(entryId: string): DatabaseQuery<EntryVotes | null> {
  return {
    key: ['entryVotes', entryId],
    tables: [repertoireVotes],
    read: (executor) => readEntryVotes(executor, entryId),
  };
}

/** Calls `listener` after each commit that changes a vote, and returns the function that unsubscribes. */
export function subscribeToVotes(database: Database, listener: () => void): () => void {
  return database.subscribe((tableNames) => {
    if (tableNames.has(getTableName(repertoireVotes))) listener();
  });
}
