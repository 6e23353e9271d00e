import { resolveItemKey, type Band } from '@setlist/protocol';
import {
  and,
  between,
  count,
  eq,
  getTableColumns,
  inArray,
  isNotNull,
  isNull,
  ne,
  notExists,
  or,
  sql,
} from 'drizzle-orm';

import type { Executor } from '../../database/database.ts';
import {
  bands,
  repertoireEntries,
  setlistItems,
  setlists,
  songs,
  type SetlistRow,
  type SongRow,
} from '../../database/view-tables.ts';
import type { DatabaseQuery } from '../database-query.ts';
import type { SetlistDetail, SetlistItemDetail } from './setlist-items.ts';
import type { Timing } from './setlist-timing.ts';

export const SETLIST_TABLES = [setlists, setlistItems, songs, bands];

/** It omits `shareLink`, so that no export, which starts from a summary, can hold a token. */
export interface SetlistSummary extends Omit<SetlistRow, 'recentEdits' | 'shareLink'>, Timing {
  bandName: string | null;
  band: Band | null;
  /** The songs that are on this phone and not deleted. */
  playableCount: number;
  removedCount: number;
}

/** The rows of a band that the user has left remain until the next sync. */
const isAccessible = or(isNull(setlists.bandId), isNotNull(bands.id));
const isPlayable = and(isNotNull(songs.id), isNull(songs.deletedAt));

/**
 * A band can always read the songs of its setlists, if only as tombstones, so there a song with no row has not
 * been downloaded yet. A personal setlist grants no access, so there it is no longer shared.
 */
const isRemoved = or(
  isNotNull(songs.deletedAt),
  and(isNotNull(setlistItems.songId), isNull(songs.id), isNull(setlists.bandId)),
);

const songDuration = sql`case when ${isPlayable} then ${songs.durationSeconds} end`;
const hasOnlyPages = sql`${songs.pages} <> '[]' and trim(${songs.body}, char(9, 10, 13, 32)) = ''`.mapWith(
  Boolean,
);
const headingDuration = sql`json_extract(${setlistItems.item}, '$.durationSeconds')`;

export async function listSetlistSummaries(executor: Executor): Promise<SetlistSummary[]> {
  const { recentEdits, shareLink, ...setlistColumns } = getTableColumns(setlists);
  const summaryQuery = executor
    .select({
      ...setlistColumns,
      bandName: bands.name,
      songCount: count(setlistItems.songId),
      playableCount: sql<number>`count(*) filter (where ${isPlayable})`,
      removedCount: sql<number>`count(*) filter (where ${isRemoved})`,
      untimedCount: sql<number>`count(*) filter (where ${and(isPlayable, isNull(songs.durationSeconds))})`,
      durationSeconds: sql<number>`total(coalesce(${songDuration}, ${headingDuration}))`,
    })
    .from(setlists)
    .leftJoin(bands, eq(bands.id, setlists.bandId))
    .leftJoin(setlistItems, eq(setlistItems.setlistId, setlists.id))
    .leftJoin(songs, eq(songs.id, setlistItems.songId))
    .where(isAccessible)
    .groupBy(setlists.id);
  const [rows, bandRows] = await Promise.all([summaryQuery, executor.select().from(bands)]);
  return rows.map((row) => ({ ...row, band: bandRows.find(({ id }) => id === row.bandId) ?? null }));
}

async function listItems(executor: Executor, setlistId: string): Promise<SetlistItemDetail[]> {
  const { id, ownerId, title, artistName, originalKey, bpm, durationSeconds } = getTableColumns(songs);
  const rows = await executor
    .select({
      item: setlistItems.item,
      song: { id, ownerId, title, artistName, originalKey, bpm, durationSeconds, hasOnlyPages },
      rewriteHistory: { rewriteSemitones: songs.rewriteSemitones, rewrites: songs.rewrites },
      date: setlistItems.date,
      isRemoved: sql`${isRemoved}`.mapWith(Boolean),
    })
    .from(setlistItems)
    .innerJoin(setlists, eq(setlists.id, setlistItems.setlistId))
    .leftJoin(songs, eq(songs.id, setlistItems.songId))
    .where(eq(setlistItems.setlistId, setlistId))
    .orderBy(setlistItems.position);
  return rows.map(({ item, song, rewriteHistory, date, isRemoved }) => {
    if (item.kind === 'heading') return item;
    if (isRemoved || !rewriteHistory) return { ...item, song: null, isRemoved };
    return {
      ...resolveItemKey(item, rewriteHistory, date),
      song,
      isRemoved,
      hasNoChosenKey: item.keyOverride === 0,
    };
  });
}

/** Returns null when the setlist is deleted or the user is no longer in its band. */
export async function readSetlist(executor: Executor, setlistId: string): Promise<SetlistDetail | null> {
  const setlistQuery = executor
    .select({ setlist: setlists, band: bands })
    .from(setlists)
    .leftJoin(bands, eq(bands.id, setlists.bandId))
    .where(and(eq(setlists.id, setlistId), isAccessible));
  const [row, items] = await Promise.all([setlistQuery.get(), listItems(executor, setlistId)]);
  return row ? { ...row.setlist, band: row.band, items } : null;
}

export async function countOwnSetlists(executor: Executor, userId: string): Promise<number> {
  const row = await executor
    .select({ setlistCount: count() })
    .from(setlists)
    .where(eq(setlists.ownerId, userId))
    .get();
  return row?.setlistCount ?? 0;
}

/** Returns the ids of the setlists that hold every one of `songIds`, which must be distinct. */
export async function listSetlistIdsWithSongs(
  executor: Executor,
  songIds: readonly string[],
): Promise<string[]> {
  const rows = await executor
    .select({ setlistId: setlistItems.setlistId })
    .from(setlistItems)
    .where(inArray(setlistItems.songId, [...songIds]))
    .groupBy(setlistItems.setlistId)
    .having(sql`count(distinct ${setlistItems.songId}) = ${songIds.length}`);
  return rows.map(({ setlistId }) => setlistId);
}

interface UnsharedSongFilter {
  userId: string;
  songIds: readonly string[];
  /** Null for a personal setlist, which shares nothing. */
  bandId: string | null;
  /** A setlist whose items do not count as sharing. */
  ignoredSetlistId?: string;
}

/** Returns those of `songIds` that belong to other users and are not shared with `bandId`. */
export async function listUnsharedSongs(
  executor: Executor,
  { userId, songIds, bandId, ignoredSetlistId }: UnsharedSongFilter,
): Promise<SongRow[]> {
  const isOwnedByOtherUser = and(inArray(songs.id, songIds), ne(songs.ownerId, userId));
  if (bandId === null) return executor.select().from(songs).where(isOwnedByOtherUser);

  const repertoireUses = executor
    .select({ songId: repertoireEntries.songId })
    .from(repertoireEntries)
    .where(and(eq(repertoireEntries.songId, songs.id), eq(repertoireEntries.bandId, bandId)));
  const setlistUses = executor
    .select({ songId: setlistItems.songId })
    .from(setlistItems)
    .innerJoin(setlists, eq(setlists.id, setlistItems.setlistId))
    .where(
      and(
        eq(setlistItems.songId, songs.id),
        eq(setlists.bandId, bandId),
        ignoredSetlistId ? ne(setlists.id, ignoredSetlistId) : undefined,
      ),
    );
  return executor
    .select()
    .from(songs)
    .where(and(isOwnedByOtherUser, notExists(repertoireUses), notExists(setlistUses)));
}

export function buildSetlistIdsWithSongsQuery(songIds: readonly string[]): DatabaseQuery<string[]> {
  return {
    key: ['setlistIdsWithSongs', songIds],
    tables: [setlistItems],
    read: (executor) => listSetlistIdsWithSongs(executor, songIds),
  };
}

/** The earliest setlist from `firstDate` to `lastDate`, or null. */
export function buildFirstEventQuery(firstDate: string, lastDate: string): DatabaseQuery<SetlistRow | null> {
  return {
    key: ['firstEvent', firstDate, lastDate],
    tables: [setlists, bands],
    read: async (executor) =>
      (await executor
        .select(getTableColumns(setlists))
        .from(setlists)
        .leftJoin(bands, eq(bands.id, setlists.bandId))
        .where(and(isAccessible, between(setlists.date, firstDate, lastDate)))
        .orderBy(setlists.date, setlists.startTime, setlists.createdAt)
        .limit(1)
        .get()) ?? null,
  };
}
