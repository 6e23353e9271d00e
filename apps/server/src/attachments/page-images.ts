import { hash as computeHash } from 'node:crypto';

import { buildDocumentId, detectPageFormat, LIMITS, type PageAddress } from '@setlist/protocol';
import { imageMeta } from 'image-meta';

import type { Executor } from '../database/database.ts';
import { ApiError } from '../http/errors.ts';
import type { Services } from '../services.ts';
import { findReadableIds } from '../sync/access-queries.ts';
import { runUserTransaction, type WriteContext } from '../sync/user-transaction.ts';
import {
  deleteUnusedImages,
  findSongWithImage,
  hasImage,
  insertImage,
  loadImage,
  measureImages,
} from './page-queries.ts';

/** Returns the owner of the song. A user who may not read the page cannot tell it from one that does not exist. */
async function requireReadablePage(
  executor: Executor,
  userId: string,
  address: PageAddress,
): Promise<string> {
  const readableIds = await findReadableIds(executor, userId, [buildDocumentId('song', address.songId)]);
  const song = readableIds.length > 0 && (await findSongWithImage(executor, address.songId, address.hash));
  // As in its document, only the owner gets the content of a deleted song.
  if (song && (song.deletedAt === null || song.ownerId === userId)) return song.ownerId;
  throw new ApiError('notFound', 'songId is not a readable song with a page of this hash');
}

function hasValidSize(bytes: Buffer): boolean {
  try {
    const { width, height } = imageMeta(bytes);
    return [width, height].every((side) => side && side <= LIMITS.pageSidePixels);
  } catch {
    // `imageMeta` throws for a damaged header.
    return false;
  }
}

function validateImage(bytes: Buffer, hash: string): void {
  if (computeHash('sha256', bytes) !== hash)
    throw new ApiError('invalidRequest', 'hash must be the SHA-256 of the body');
  if (!detectPageFormat(bytes) || !hasValidSize(bytes))
    throw new ApiError(
      'invalidRequest',
      `body must be a JPEG or PNG of at most ${LIMITS.pageSidePixels} pixels a side`,
    );
}

/** When the quota is reached, released images are erased early, so that removing pages makes room at once. */
async function makeRoom(
  { transaction, userId, now }: WriteContext,
  maxStoredBytes: number,
): Promise<boolean> {
  if ((await measureImages(transaction, userId)).totalBytes <= maxStoredBytes) return true;
  await deleteUnusedImages(transaction, userId, now);
  return (await measureImages(transaction, userId)).totalBytes <= maxStoredBytes;
}

/** Stores the image of a page that the user's own song lists. Storing it again does nothing. */
export async function storePageImage(
  services: Services,
  userId: string,
  address: PageAddress,
  bytes: Buffer,
): Promise<void> {
  const { hash } = address;
  validateImage(bytes, hash);
  await runUserTransaction(services, userId, async (context) => {
    const { transaction } = context;
    if ((await requireReadablePage(transaction, userId, address)) !== userId)
      throw new ApiError('forbidden', "only a song's owner may upload its pages");
    if (await hasImage(transaction, userId, hash)) return;
    if (!(await makeRoom(context, LIMITS.pageBytesPerUser - bytes.length)))
      throw new ApiError(
        'limitExceeded',
        `the page images of a user are limited to ${LIMITS.pageBytesPerUser} bytes`,
      );
    await insertImage(transaction, { ownerId: userId, hash, byteCount: bytes.length, bytes });
  });
}

export async function readPageImage(
  executor: Executor,
  userId: string,
  address: PageAddress,
): Promise<Buffer> {
  const ownerId = await requireReadablePage(executor, userId, address);
  const bytes = await loadImage(executor, ownerId, address.hash);
  if (!bytes) throw new ApiError('notFound', 'the image of this page has not been uploaded');
  return bytes;
}
