import { buildDocumentId, type SyncDocument } from '@setlist/protocol';
import { and, eq, inArray, isNull } from 'drizzle-orm';

import type { Executor } from '../database/database.ts';
import { artists } from '../database/schema.ts';

export type ArtistRow = typeof artists.$inferSelect;
type ArtistValues = typeof artists.$inferInsert;

export async function findArtist(executor: Executor, artistId: string): Promise<ArtistRow | undefined> {
  const [artist] = await executor.select().from(artists).where(eq(artists.id, artistId));
  return artist;
}

export async function countArtists(executor: Executor, ownerId: string): Promise<number> {
  return executor.$count(artists, and(eq(artists.ownerId, ownerId), isNull(artists.deletedAt)));
}

export async function insertArtist(executor: Executor, artist: ArtistValues): Promise<void> {
  await executor.insert(artists).values(artist);
}

export async function saveArtist(executor: Executor, { id, ...values }: ArtistValues): Promise<void> {
  await executor.update(artists).set(values).where(eq(artists.id, id));
}

export async function loadArtistDocuments(executor: Executor, artistIds: string[]): Promise<SyncDocument[]> {
  const rows = await executor.select().from(artists).where(inArray(artists.id, artistIds));
  return rows.map(({ version, updatedAt, fieldTimes, ...content }) => {
    return { kind: 'artist', documentId: buildDocumentId('artist', content.id), version, updatedAt, content };
  });
}
