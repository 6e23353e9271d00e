import { LIMITS } from '@setlist/protocol';
import { and, eq, inArray, isNull, or } from 'drizzle-orm';

import type { Executor } from '../../database/database.ts';
import {
  bands,
  profiles,
  repertoireEntries,
  setlistItems,
  setlists,
  songs,
} from '../../database/view-tables.ts';
import type { DatabaseQuery } from '../use-database-query.ts';

export interface AdditionPlan {
  /** The songs to add. Empty when there is a `refusal`. */
  songIds: string[];
  refusal: 'alreadyAdded' | 'notShareable' | 'full' | null;
}

/** A band that can read a song. */
export interface SongShare {
  bandId: string;
  bandName: string;
  /** The user is no longer a member, so where the band uses the song is unknown. */
  isFormerBand: boolean;
  isInRepertoire: boolean;
  setlistIds: string[];
}

/** A member may share their own songs, and songs that the band already reads through a setlist. */
async function filterShareableSongIds(
  executor: Executor,
  userId: string,
  bandId: string,
  songIds: string[],
): Promise<string[]> {
  const setlistSongIds = executor
    .select({ songId: setlistItems.songId })
    .from(setlistItems)
    .innerJoin(setlists, eq(setlists.id, setlistItems.setlistId))
    .where(eq(setlists.bandId, bandId));
  const isShareable = or(eq(songs.ownerId, userId), inArray(songs.id, setlistSongIds));
  const rows = await executor
    .select({ id: songs.id })
    .from(songs)
    .where(and(inArray(songs.id, songIds), isNull(songs.deletedAt), isShareable));
  return rows.map((row) => row.id);
}

/** Returns which of `songIds` the user can add to the repertoire of `bandId`, or why none can be added. */
export async function planAddition(
  executor: Executor,
  userId: string,
  bandId: string,
  songIds: readonly string[],
): Promise<AdditionPlan> {
  const entries = await executor
    .select({ songId: repertoireEntries.songId })
    .from(repertoireEntries)
    .where(eq(repertoireEntries.bandId, bandId));
  const addedIds = new Set(entries.map((entry) => entry.songId));
  const newIds = songIds.filter((songId) => !addedIds.has(songId));
  if (newIds.length === 0) return { songIds: [], refusal: 'alreadyAdded' };
  if (addedIds.size + newIds.length > LIMITS.entriesPerRepertoire) return { songIds: [], refusal: 'full' };

  const shareableIds = await filterShareableSongIds(executor, userId, bandId, newIds);
  return { songIds: shareableIds, refusal: shareableIds.length === 0 ? 'notShareable' : null };
}

async function listCurrentShares(executor: Executor, songId: string): Promise<SongShare[]> {
  const bandRows = await executor
    .select({ bandId: bands.id, bandName: bands.name })
    .from(bands)
    .orderBy(bands.name);
  const entries = await executor.select().from(repertoireEntries).where(eq(repertoireEntries.songId, songId));
  const setlistRows = await executor
    .selectDistinct({ id: setlists.id, bandId: setlists.bandId })
    .from(setlistItems)
    .innerJoin(setlists, eq(setlists.id, setlistItems.setlistId))
    .where(eq(setlistItems.songId, songId));
  return bandRows
    .map((band) => ({
      ...band,
      isFormerBand: false,
      isInRepertoire: entries.some((entry) => entry.bandId === band.bandId),
      setlistIds: setlistRows.filter((setlist) => setlist.bandId === band.bandId).map(({ id }) => id),
    }))
    .filter((share) => share.isInRepertoire || share.setlistIds.length > 0);
}

async function listFormerShares(executor: Executor, songId: string): Promise<SongShare[]> {
  const profile = await executor.select().from(profiles).get();
  return (profile?.formerBandShares ?? [])
    .filter((share) => share.songIds.includes(songId))
    .map(({ bandId, bandName }) => ({
      bandId,
      bandName,
      isFormerBand: true,
      isInRepertoire: false,
      setlistIds: [],
    }));
}

/** Returns the bands that can read the user's song `songId`: their own bands, then those that they left. */
export async function listSongShares(executor: Executor, songId: string): Promise<SongShare[]> {
  return [...(await listCurrentShares(executor, songId)), ...(await listFormerShares(executor, songId))];
}

export function buildAdditionQuery(bandId: string, songIds: readonly string[]): DatabaseQuery<AdditionPlan> {
  return {
    key: ['repertoireAddition', bandId, songIds],
    tables: [repertoireEntries, setlistItems, setlists, songs],
    read: (executor, userId) => planAddition(executor, userId, bandId, songIds),
  };
}

export function buildSongSharesQuery(songId: string): DatabaseQuery<SongShare[]> {
  return {
    key: ['songShares', songId],
    tables: [bands, profiles, repertoireEntries, setlistItems, setlists],
    read: (executor) => listSongShares(executor, songId),
  };
}
