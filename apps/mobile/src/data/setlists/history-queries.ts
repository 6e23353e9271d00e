import { findPerson, resolveItemKey, type Person } from '@setlist/protocol';
import {
  and,
  countDistinct,
  desc,
  eq,
  inArray,
  isNull,
  lt,
  min,
  or,
  sql,
  type SQL,
  type SQLWrapper,
} from 'drizzle-orm';

import type { Executor } from '../../database/database.ts';
import { bands, setlistItems, setlists, songs } from '../../database/view-tables.ts';
import type { DatabaseQuery } from '../database-query.ts';
import { SETLIST_TABLES } from './setlist-queries.ts';

// History is derived: a song was played when it is in a show or service whose date has passed.

export interface HistoryScope {
  /** Null is the personal setlists, and undefined is every setlist. */
  bandId?: string | null;
  /** The result of `useScheduleDate`. Events on this date have not passed. */
  scheduleDate: string;
}

/** One use of a song in a setlist. `keyOverride` counts from `originalKey`, the song's current key. */
export interface Play {
  songId: string;
  setlistId: string;
  setlistName: string;
  venue: string | null;
  date: string | null;
  singer: Person | undefined;
  originalKey: string | null;
  keyOverride: number;
  rewriteSemitones: number;
}

export interface SongHistory {
  playCount: number;
  /** Latest first. */
  plays: Play[];
}

const LOOKUP_VALUE = sql`lookup.value`;

function matchBand(bandId: HistoryScope['bandId']): SQL | undefined {
  if (bandId !== undefined) return sql`${setlistItems.bandId} is ${bandId}`;
  // The rows of a band that the user has left remain until the next sync.
  return or(isNull(setlistItems.bandId), inArray(setlistItems.bandId, sql`(select id from ${bands})`));
}

function matchPlays(songId: SQLWrapper | string, { bandId, scheduleDate }: HistoryScope): SQL | undefined {
  return and(
    sql`${setlistItems.songId} = ${songId}`,
    matchBand(bandId),
    lt(setlistItems.performanceDate, scheduleDate),
  );
}

/**
 * Runs `itemKeyQuery`, which selects setlist ids and positions, with each of `lookupValues` as `LOOKUP_VALUE`. The
 * cross joins fix the order of the loops, so the cost depends on the result and not on the length of the history.
 */
async function lookUpPlays(
  executor: Executor,
  lookupValues: readonly string[],
  itemKeyQuery: SQLWrapper,
): Promise<Play[]> {
  // SQLite has no lateral join, but the argument of a table-valued function can be correlated.
  const itemKeys = sql`(select json_group_array(json_array(setlist_id, position)) from ${itemKeyQuery})`;
  const rows = await executor
    .select({
      item: setlistItems.item,
      setlist: {
        setlistId: setlists.id,
        setlistName: setlists.name,
        venue: setlists.venue,
        date: setlists.date,
      },
      song: { originalKey: songs.originalKey, rewriteSemitones: songs.rewriteSemitones },
      rewrites: songs.rewrites,
      lineup: setlists.lineup,
      band: { members: bands.members },
    })
    .from(
      sql`json_each(${JSON.stringify(lookupValues)}) as lookup cross join json_each(${itemKeys}) as item_key`,
    )
    .crossJoin(setlistItems)
    .crossJoin(setlists)
    .crossJoin(songs)
    .leftJoin(bands, eq(bands.id, setlists.bandId))
    .where(
      and(
        eq(setlistItems.setlistId, sql`item_key.value ->> 0`),
        eq(setlistItems.position, sql`item_key.value ->> 1`),
        eq(setlists.id, setlistItems.setlistId),
        eq(songs.id, setlistItems.songId),
      ),
    )
    .orderBy(desc(setlists.date), desc(setlists.id));
  return rows.flatMap(({ item, setlist, song, rewrites, ...lineupSource }) => {
    if (item.kind !== 'song') return [];
    const { songId, keyOverride, singerId } = resolveItemKey(item, { ...song, rewrites }, setlist.date);
    return [{ ...setlist, ...song, songId, keyOverride, singer: findPerson(lineupSource, singerId) }];
  });
}

/** Returns up to `limitPerSong` plays of each song, latest first. A reprise in one setlist counts once. */
export function listPlays(
  executor: Executor,
  songIds: readonly string[],
  scope: HistoryScope,
  limitPerSong: number,
): Promise<Play[]> {
  const { setlistId, position, performanceDate } = setlistItems;
  const itemKeyQuery = executor
    .select({ setlistId, position: min(position).as('position') })
    .from(setlistItems)
    .where(matchPlays(LOOKUP_VALUE, scope))
    .groupBy(performanceDate, setlistId)
    .orderBy(desc(performanceDate), desc(setlistId))
    .limit(limitPerSong);
  return lookUpPlays(executor, songIds, itemKeyQuery);
}

export async function readSongHistory(
  executor: Executor,
  songId: string,
  scope: HistoryScope,
  limit: number,
): Promise<SongHistory> {
  const countQuery = executor
    .select({ playCount: countDistinct(setlistItems.setlistId) })
    .from(setlistItems)
    .where(matchPlays(songId, scope));
  const [row, plays] = await Promise.all([countQuery.get(), listPlays(executor, [songId], scope, limit)]);
  return { playCount: row?.playCount ?? 0, plays };
}

interface SingerKeyFilter {
  songId: string;
  bandId: string | null;
  singerIds: readonly string[];
  ignoredItemId: string;
}

/** Returns each singer's latest other item of the song by date, in a setlist of any type, past or upcoming. */
export function listSingerKeys(
  executor: Executor,
  { songId, bandId, singerIds, ignoredItemId }: SingerKeyFilter,
): Promise<Play[]> {
  const itemKeyQuery = executor
    .select({ setlistId: setlistItems.setlistId, position: setlistItems.position })
    .from(setlistItems)
    .where(
      and(
        eq(setlistItems.songId, songId),
        matchBand(bandId),
        eq(setlistItems.singerId, LOOKUP_VALUE),
        sql`json_extract(${setlistItems.item}, '$.id') <> ${ignoredItemId}`,
      ),
    )
    .orderBy(desc(setlistItems.date))
    .limit(1);
  return lookUpPlays(executor, singerIds, itemKeyQuery);
}

/** Returns a subquery for the date on which the band in the column `bandId` last played the song in `songId`. */
export function selectLastPlayedDate(
  songId: SQLWrapper,
  bandId: SQLWrapper,
  scheduleDate: string,
): SQL<string | null> {
  const { performanceDate } = setlistItems;
  return sql`(select max(${performanceDate}) from ${setlistItems}
    where ${setlistItems.songId} = ${songId} and ${setlistItems.bandId} = ${bandId} and ${performanceDate} < ${scheduleDate})`;
}

export function buildLastPlaysQuery(songIds: readonly string[], scope: HistoryScope): DatabaseQuery<Play[]> {
  return {
    key: ['lastPlays', songIds, scope],
    tables: SETLIST_TABLES,
    read: (executor) => listPlays(executor, songIds, scope, 1),
    keepsPreviousData: true,
    isPaused: songIds.length === 0,
  };
}

export function buildSongHistoryQuery(
  songId: string,
  scope: HistoryScope,
  limit: number,
): DatabaseQuery<SongHistory> {
  return {
    key: ['songHistory', songId, scope, limit],
    tables: SETLIST_TABLES,
    read: (executor) => readSongHistory(executor, songId, scope, limit),
    keepsPreviousData: true,
  };
}

export function buildSingerKeysQuery(filter: SingerKeyFilter): DatabaseQuery<Play[]> {
  return {
    key: ['singerKeys', filter],
    tables: SETLIST_TABLES,
    read: (executor) => listSingerKeys(executor, filter),
  };
}
