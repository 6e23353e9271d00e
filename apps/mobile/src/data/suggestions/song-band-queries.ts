import { getBandRole, hasBandPermission } from '@setlist/protocol';
import { and, eq, exists, isNull, or, type SQL } from 'drizzle-orm';
import type { SQLiteColumn } from 'drizzle-orm/sqlite-core';

import type { Executor } from '../../database/database.ts';
import { bands, repertoireEntries, setlistItems, setlists, songs } from '../../database/view-tables.ts';
import { findMemberName } from '../bands/band-members.ts';
import type { DatabaseQuery } from '../database-query.ts';

/** One of the user's bands that reads a song. */
export interface SongBand {
  bandId: string;
  bandName: string;
  /** Null when the song's owner has left the band, and so gets none of its suggestions. */
  songOwnerName: string | null;
  /** Whether the user may replace the song by a corrected copy in this band. */
  canReplaceSong: boolean;
}

export const SONG_BAND_TABLES = [bands, repertoireEntries, setlistItems, setlists, songs];

/** Matches when the repertoire or a setlist of the band holds the song. */
export function isSongInBand(
  executor: Executor,
  bandId: SQLiteColumn,
  songId: SQLiteColumn,
): SQL | undefined {
  const entries = executor
    .select({ songId: repertoireEntries.songId })
    .from(repertoireEntries)
    .where(and(eq(repertoireEntries.songId, songId), eq(repertoireEntries.bandId, bandId)));
  const items = executor
    .select({ songId: setlistItems.songId })
    .from(setlistItems)
    .innerJoin(setlists, eq(setlists.id, setlistItems.setlistId))
    .where(and(eq(setlistItems.songId, songId), eq(setlists.bandId, bandId)));
  return or(exists(entries), exists(items));
}

/** Returns the bands that read `songId`, those with its owner first. A deleted song has none. */
export async function listSongBands(executor: Executor, userId: string, songId: string): Promise<SongBand[]> {
  const rows = await executor
    .select({ bandId: bands.id, bandName: bands.name, members: bands.members, songOwnerId: songs.ownerId })
    .from(bands)
    .innerJoin(songs, and(eq(songs.id, songId), isNull(songs.deletedAt)))
    .where(isSongInBand(executor, bands.id, songs.id))
    .orderBy(bands.name);
  const ownEntries = await executor
    .select()
    .from(repertoireEntries)
    .where(and(eq(repertoireEntries.songId, songId), eq(repertoireEntries.addedBy, userId)));
  return rows
    .map(({ bandId, bandName, members, songOwnerId }) => ({
      bandId,
      bandName,
      songOwnerName: findMemberName(members, songOwnerId),
      canReplaceSong:
        ownEntries.some((entry) => entry.bandId === bandId) ||
        hasBandPermission(getBandRole({ members }, userId), 'replaceAnySong'),
    }))
    .sort((first, second) => Number(first.songOwnerName === null) - Number(second.songOwnerName === null));
}

export function buildSongBandsQuery(songId: string): DatabaseQuery<SongBand[]> {
  return {
    key: ['songBands', songId],
    tables: SONG_BAND_TABLES,
    read: (executor, userId) => listSongBands(executor, userId, songId),
  };
}
