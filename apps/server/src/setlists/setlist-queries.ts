import { buildDocumentId, type SyncDocument } from '@setlist/protocol';
import { and, eq, inArray, isNull, sql } from 'drizzle-orm';

import type { Executor } from '../database/database.ts';
import { bands, bandSetlistSongs, setlists } from '../database/schema.ts';
import { buildRevisionUpdate } from '../sync/revision.ts';

export type SetlistRow = typeof setlists.$inferSelect;
type SetlistValues = typeof setlists.$inferInsert;

export async function findSetlist(executor: Executor, setlistId: string): Promise<SetlistRow | undefined> {
  const [setlist] = await executor.select().from(setlists).where(eq(setlists.id, setlistId));
  return setlist;
}

/** Returns null for a personal setlist, and undefined for a missing one. */
export async function findSetlistBandId(
  executor: Executor,
  setlistId: string,
): Promise<string | null | undefined> {
  const [setlist] = await executor
    .select({ bandId: setlists.bandId })
    .from(setlists)
    .where(eq(setlists.id, setlistId));
  return setlist?.bandId;
}

export async function findSetlistIdsWithSong(
  executor: Executor,
  bandId: string,
  songId: string,
): Promise<string[]> {
  const rows = await executor
    .select()
    .from(bandSetlistSongs)
    .where(and(eq(bandSetlistSongs.bandId, bandId), eq(bandSetlistSongs.songId, songId)));
  return rows.map(({ setlistId }) => setlistId);
}

export async function countSetlists(executor: Executor, ownerId: string): Promise<number> {
  return executor.$count(setlists, and(eq(setlists.ownerId, ownerId), isNull(setlists.deletedAt)));
}

export async function insertSetlist(executor: Executor, setlist: SetlistValues): Promise<void> {
  await executor.insert(setlists).values(setlist);
}

export async function saveSetlist(executor: Executor, { id, ...values }: SetlistValues): Promise<void> {
  await executor.update(setlists).set(values).where(eq(setlists.id, id));
}

export async function deleteSetlistRow(executor: Executor, setlistId: string): Promise<void> {
  await executor.delete(setlists).where(eq(setlists.id, setlistId));
}

export async function insertBandSetlistSongs(
  executor: Executor,
  rows: (typeof bandSetlistSongs.$inferInsert)[],
): Promise<void> {
  await executor.insert(bandSetlistSongs).values(rows);
}

export async function deleteBandSetlistSongs(
  executor: Executor,
  setlistId: string,
  songIds: string[],
): Promise<void> {
  await executor
    .delete(bandSetlistSongs)
    .where(and(eq(bandSetlistSongs.setlistId, setlistId), inArray(bandSetlistSongs.songId, songIds)));
}

export async function transferSetlistsToBandOwners(
  executor: Executor,
  userId: string,
  now: number,
): Promise<void> {
  await executor
    .update(setlists)
    .set({ ownerId: sql`${bands.ownerId}`, ...buildRevisionUpdate(setlists, now) })
    .from(bands)
    .where(and(eq(bands.id, setlists.bandId), eq(setlists.ownerId, userId)));
}

export async function loadSetlistDocuments(
  executor: Executor,
  setlistIds: string[],
): Promise<SyncDocument[]> {
  const rows = await executor.select().from(setlists).where(inArray(setlists.id, setlistIds));
  return rows.map(
    ({
      version,
      updatedAt,
      fieldTimes,
      fieldTimesByItemId,
      removedItems,
      itemHistory,
      unlistedPerformers,
      fieldTimesByPerformerId,
      ...content
    }) => {
      const documentId = buildDocumentId('setlist', content.id);
      return { kind: 'setlist', documentId, version, updatedAt, content };
    },
  );
}
