import { LIMITS, sortByText } from '@setlist/protocol';
import { and, eq, inArray, isNull, like, or, sql } from 'drizzle-orm';

import type { Executor } from '../../database/database.ts';
import { outbox, outboxDocuments, serverDocuments } from '../../database/sync-tables.ts';
import {
  bands,
  profiles,
  repertoireEntries,
  setlistItems,
  setlists,
  songs,
} from '../../database/view-tables.ts';
import type { DatabaseQuery } from '../database-query.ts';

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

/** Returns the bands that the user has left in a mutation that is not sent yet. The profile does not list them. */
function listBandsBeingLeft(executor: Executor): Promise<Pick<SongShare, 'bandId' | 'bandName'>[]> {
  return executor
    .selectDistinct({
      bandId: sql<string>`json_extract(${serverDocuments.document}, '$.content.id')`,
      bandName: sql<string>`json_extract(${serverDocuments.document}, '$.content.name')`,
    })
    .from(outbox)
    .innerJoin(outboxDocuments, eq(outboxDocuments.mutationId, outbox.mutationId))
    .innerJoin(serverDocuments, eq(serverDocuments.documentId, outboxDocuments.documentId))
    .where(and(eq(outbox.name, 'leaveBand'), like(serverDocuments.documentId, 'band:%')));
}

/** Returns the shares with the bands whose repertoire and setlists are on this phone. */
async function listStoredShares(executor: Executor, songId: string): Promise<SongShare[]> {
  const bandRows = await executor.select({ bandId: bands.id, bandName: bands.name }).from(bands);
  const entries = await executor.select().from(repertoireEntries).where(eq(repertoireEntries.songId, songId));
  const setlistRows = await executor
    .selectDistinct({ id: setlists.id, bandId: setlists.bandId })
    .from(setlistItems)
    .innerJoin(setlists, eq(setlists.id, setlistItems.setlistId))
    .where(eq(setlistItems.songId, songId));
  const leftBands = await listBandsBeingLeft(executor);
  return [...sortByText(bandRows, ({ bandName }) => bandName), ...leftBands]
    .map((band) => ({
      ...band,
      isFormerBand: leftBands.includes(band),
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
  const storedShares = await listStoredShares(executor, songId);
  const formerShares = await listFormerShares(executor, songId);
  return [
    ...storedShares,
    ...formerShares.filter(({ bandId }) => !storedShares.some((share) => share.bandId === bandId)),
  ];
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
