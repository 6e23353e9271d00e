import { buildDocumentId, eraseSong, type SyncDocument } from '@setlist/protocol';
import { and, eq, inArray, isNull } from 'drizzle-orm';

import type { Executor } from '../database/database.ts';
import { songs } from '../database/schema.ts';

export type SongRow = typeof songs.$inferSelect;
type SongValues = typeof songs.$inferInsert;

export async function findSong(executor: Executor, songId: string): Promise<SongRow | undefined> {
  const [song] = await executor.select().from(songs).where(eq(songs.id, songId));
  return song;
}

/** Returns those of `songIds` that `ownerId` owns. */
export async function findOwnSongIds(
  executor: Executor,
  ownerId: string,
  songIds: string[],
): Promise<string[]> {
  const rows = await executor
    .select({ id: songs.id })
    .from(songs)
    .where(and(eq(songs.ownerId, ownerId), inArray(songs.id, songIds)));
  return rows.map(({ id }) => id);
}

export async function findUndeletedSongIds(executor: Executor, songIds: string[]): Promise<string[]> {
  const rows = await executor
    .select({ id: songs.id })
    .from(songs)
    .where(and(inArray(songs.id, songIds), isNull(songs.deletedAt)));
  return rows.map(({ id }) => id);
}

export async function countSongs(executor: Executor, ownerId: string): Promise<number> {
  return executor.$count(songs, and(eq(songs.ownerId, ownerId), isNull(songs.deletedAt)));
}

export async function insertSong(executor: Executor, song: SongValues): Promise<void> {
  await executor.insert(songs).values(song);
}

export async function saveSong(executor: Executor, { id, ...values }: SongValues): Promise<void> {
  await executor.update(songs).set(values).where(eq(songs.id, id));
}

/** Only its owner gets the content of a deleted song. */
export async function loadSongDocuments(
  executor: Executor,
  songIds: string[],
  userId: string,
): Promise<SyncDocument[]> {
  const rows = await executor.select().from(songs).where(inArray(songs.id, songIds));
  return rows.map(({ version, updatedAt, fieldTimes, ...song }) => {
    const content = song.deletedAt === null || song.ownerId === userId ? song : eraseSong(song);
    return { kind: 'song', documentId: buildDocumentId('song', song.id), version, updatedAt, content };
  });
}
