import { desc, eq, min, sql } from 'drizzle-orm';

import type { Executor } from '../../database/database.ts';
import { pageFiles } from '../../database/sync-tables.ts';
import { songPages, songs } from '../../database/view-tables.ts';
import { IS_SONG_PENDING, matchPinnedFiles } from './page-file-queries.ts';
import type { SongImage } from './transfer-plan.ts';

/** Sorts after every date, so that a setlist without one follows the upcoming ones. */
const NO_DATE = '9999';

const BYTE_COUNT = sql<number>`coalesce(${pageFiles.byteCount}, ${songPages.byteCount})`;

async function measureImageBytes(executor: Executor): Promise<number> {
  const images = executor
    .select({ byteCount: BYTE_COUNT.as('image_bytes') })
    .from(songPages)
    .leftJoin(pageFiles, eq(pageFiles.hash, songPages.hash))
    .groupBy(songPages.hash)
    .as('images');
  const row = await executor
    .select({ totalBytes: sql<number>`total(${images.byteCount})` })
    .from(images)
    .get();
  return row?.totalBytes ?? 0;
}

/**
 * Returns each image of the songs on this phone once, in the order of its song's pages. While all of them fit in
 * `cacheBytes`, none is evicted, so only those that need a transfer are returned.
 */
export async function listSongImages(
  executor: Executor,
  { userId, today, cacheBytes }: { userId: string; today: string; cacheBytes: number },
): Promise<SongImage[]> {
  const totalBytes = await measureImageBytes(executor);
  // Most libraries have no page, and the statement below is slow to build.
  if (totalBytes === 0) return [];
  const isOwn = eq(songPages.ownerId, userId);
  const setlistDate = sql`(
    select min(coalesce(setlists.date, ${NO_DATE})) from setlist_items
    join setlists on setlists.id = setlist_items.setlist_id
    where setlist_items.song_id = song_pages.song_id and coalesce(setlists.date, ${NO_DATE}) >= ${today})`;
  const needsTransfer = sql`${pageFiles.hash} is null or (not ${pageFiles.isUploaded} and ${isOwn})`;
  return executor
    .select({
      hash: songPages.hash,
      byteCount: BYTE_COUNT,
      usedAt: pageFiles.usedAt,
      isUploaded: pageFiles.isUploaded,
      refusal: pageFiles.refusal,
      isPinned: sql`${matchPinnedFiles(userId)}`.mapWith(Boolean),
      isOwn: sql`max(${isOwn})`.mapWith(Boolean),
      isDeleted: sql`min(${songs.deletedAt} is not null)`.mapWith(Boolean),
      uploadSongId: sql<
        string | null
      >`min(${songPages.songId}) filter (where ${isOwn} and not ${IS_SONG_PENDING})`,
      setlistDate: sql<string | null>`min(${setlistDate})`,
    })
    .from(songPages)
    .innerJoin(songs, eq(songs.id, songPages.songId))
    .leftJoin(pageFiles, eq(pageFiles.hash, songPages.hash))
    .where(totalBytes > cacheBytes ? undefined : needsTransfer)
    .groupBy(songPages.hash)
    .orderBy(min(songPages.songId), min(songPages.position));
}

export async function hasOwnPages(executor: Executor, userId: string): Promise<boolean> {
  const query = executor
    .select({ hash: songPages.hash })
    .from(songPages)
    .where(eq(songPages.ownerId, userId));
  return (await query.limit(1).get()) !== undefined;
}

/** Returns the songs from which the image `hash` may be downloaded, own songs first. */
export async function listImageSources(
  executor: Executor,
  userId: string,
  hash: string,
): Promise<{ songId: string; ownerId: string }[]> {
  return executor
    .select({ songId: songPages.songId, ownerId: songPages.ownerId })
    .from(songPages)
    .where(eq(songPages.hash, hash))
    .orderBy(desc(eq(songPages.ownerId, userId)));
}
