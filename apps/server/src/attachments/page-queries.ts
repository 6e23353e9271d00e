import { LIMITS } from '@setlist/protocol';
import { and, eq, inArray, isNull, lte, or, sql, type SQL } from 'drizzle-orm';

import type { Executor } from '../database/database.ts';
import { pageImages } from '../database/page-tables.ts';
import { songs } from '../database/schema.ts';

/** Selects `hash` for each page of the live and restorable songs of `ownerId`. An erased song has no pages. */
function selectUsedHashes(ownerId: string): SQL {
  return sql`
    select page ->> 'hash' as hash from ${songs}, jsonb_array_elements(${songs.pages}) as page
    where ${songs.ownerId} = ${ownerId} and ${songs.pages} <> '[]'`;
}

function matchImage(ownerId: string, hash: string): SQL | undefined {
  return and(eq(pageImages.ownerId, ownerId), eq(pageImages.hash, hash));
}

/** Returns the owner and state of `songId`, if one of its pages has the image `hash`. */
export async function findSongWithImage(
  executor: Executor,
  songId: string,
  hash: string,
): Promise<{ ownerId: string; deletedAt: number | null } | undefined> {
  const [song] = await executor
    .select({ ownerId: songs.ownerId, deletedAt: songs.deletedAt })
    .from(songs)
    .where(and(eq(songs.id, songId), sql`${songs.pages} @> ${JSON.stringify([{ hash }])}`));
  return song;
}

export async function loadImage(
  executor: Executor,
  ownerId: string,
  hash: string,
): Promise<Buffer | undefined> {
  const [image] = await executor
    .select({ bytes: pageImages.bytes })
    .from(pageImages)
    .where(matchImage(ownerId, hash));
  return image?.bytes;
}

export async function hasImage(executor: Executor, ownerId: string, hash: string): Promise<boolean> {
  return (await executor.$count(pageImages, matchImage(ownerId, hash))) > 0;
}

export async function insertImage(executor: Executor, image: typeof pageImages.$inferInsert): Promise<void> {
  await executor.insert(pageImages).values(image);
}

/** Gives `toOwnerId` those images of `fromOwnerId` among `hashes` that they lack. Returns how many it copied. */
export async function copyImages(
  executor: Executor,
  fromOwnerId: string,
  toOwnerId: string,
  hashes: string[],
): Promise<number> {
  if (hashes.length === 0) return 0;
  const { rowCount } = await executor.execute(sql`
    insert into ${pageImages} (owner_id, hash, byte_count, bytes)
    select ${toOwnerId}::uuid, hash, byte_count, bytes from ${pageImages}
    where owner_id = ${fromOwnerId} and hash in ${hashes}
    on conflict do nothing`);
  return rowCount ?? 0;
}

export async function measureImages(
  executor: Executor,
  ownerId: string,
): Promise<{ totalBytes: number; releasedBytes: number }> {
  const [row] = await executor
    .select({
      totalBytes: sql`sum(${pageImages.byteCount})`.mapWith(Number),
      releasedBytes:
        sql`sum(${pageImages.byteCount}) filter (where ${pageImages.releasedAt} is not null)`.mapWith(Number),
    })
    .from(pageImages)
    .where(eq(pageImages.ownerId, ownerId));
  return { totalBytes: row?.totalBytes ?? 0, releasedBytes: row?.releasedBytes ?? 0 };
}

/** Returns the hashes that the songs of `ownerId` list and that have no image. */
export async function findMissingHashes(executor: Executor, ownerId: string): Promise<string[]> {
  const { rows } = await executor.execute<{ hash: string }>(sql`
    ${selectUsedHashes(ownerId)}
    except select ${pageImages.hash} from ${pageImages} where ${pageImages.ownerId} = ${ownerId}
    limit ${LIMITS.missingPagesPerQuery}`);
  return rows.map((row) => row.hash);
}

export async function markImagesReleased(
  executor: Executor,
  ownerId: string,
  hashes: string[],
  now: number,
): Promise<void> {
  await executor
    .update(pageImages)
    .set({ releasedAt: now })
    .where(and(eq(pageImages.ownerId, ownerId), inArray(pageImages.hash, hashes)));
}

export async function findOwnersOfReleasedImages(
  executor: Executor,
  releasedUntil: number,
): Promise<string[]> {
  const rows = await executor
    .selectDistinct({ ownerId: pageImages.ownerId })
    .from(pageImages)
    .where(lte(pageImages.releasedAt, releasedUntil));
  return rows.map(({ ownerId }) => ownerId);
}

/** Deletes the images that no song of `ownerId` has, except those released after `releasedUntil`. */
export async function deleteUnusedImages(
  executor: Executor,
  ownerId: string,
  releasedUntil: number,
): Promise<void> {
  const isOwnImage = eq(pageImages.ownerId, ownerId);
  const isDue = lte(pageImages.releasedAt, releasedUntil);
  const isUnused = sql`not exists (select from (${selectUsedHashes(ownerId)}) as used where used.hash = ${pageImages.hash})`;
  await executor
    .delete(pageImages)
    .where(and(isOwnImage, or(isNull(pageImages.releasedAt), isDue), isUnused));
  await executor.update(pageImages).set({ releasedAt: null }).where(and(isOwnImage, isDue));
}
