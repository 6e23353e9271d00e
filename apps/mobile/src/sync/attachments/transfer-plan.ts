import { orderBy } from 'es-toolkit/array/orderBy';

/** An image that one or more songs on this phone have. */
export interface SongImage {
  hash: string;
  byteCount: number;
  /** This and `isUploaded` are null while the image is not on this phone. */
  usedAt: number | null;
  isUploaded: boolean | null;
  refusal: string | null;
  /** The server may not have the image, so its file must stay. */
  isPinned: boolean;
  isOwn: boolean;
  /** True if only deleted songs have the image. */
  isDeleted: boolean;
  /** An own song with the image and with no mutation in the outbox, which the server therefore has. */
  uploadSongId: string | null;
  /** The date of the first setlist with the image that is not past. */
  setlistDate: string | null;
}

export type Transfer =
  | { direction: 'download'; hash: string }
  | { direction: 'upload'; hash: string; songId: string; byteCount: number; refusal: string | null };

interface PlanOptions {
  cacheBytes: number;
  /** The images on screen. */
  watchedHashes: ReadonlySet<string>;
  /** The images of own songs that the server lacks. A copy of a bandmate's song gets them only through this phone. */
  missingHashes: ReadonlySet<string>;
}

/** In the order in which images are downloaded and kept. */
const Priority = { watched: 0, missing: 1, inSetlist: 2, onPhone: 3, own: 4, shared: 5, deleted: 6 } as const;

function getPriority(image: SongImage, { watchedHashes, missingHashes }: PlanOptions): number {
  if (watchedHashes.has(image.hash)) return Priority.watched;
  if (missingHashes.has(image.hash)) return Priority.missing;
  if (image.isDeleted) return Priority.deleted;
  if (image.setlistDate !== null) return Priority.inSetlist;
  if (image.usedAt !== null) return Priority.onPhone;
  return image.isOwn ? Priority.own : Priority.shared;
}

function planUpload({ hash, byteCount, isUploaded, uploadSongId: songId, refusal }: SongImage): Transfer[] {
  return isUploaded === false && songId ? [{ direction: 'upload', hash, songId, byteCount, refusal }] : [];
}

/**
 * Fills `cacheBytes` with `images` in order of priority. A pinned image is outside that limit, and one on screen may
 * exceed it. Uploads follow the downloads that the user is about to need, and precede the others.
 */
export function planTransfers(
  images: readonly SongImage[],
  options: PlanOptions,
): { transfers: Transfer[]; evictedHashes: string[] } {
  const rankedImages = orderBy(
    images.map((image) => ({ ...image, priority: getPriority(image, options) })),
    ['priority', (image) => image.setlistDate ?? '', (image) => image.usedAt ?? 0],
    ['asc', 'asc', 'desc'],
  );
  const urgentDownloads: Transfer[] = [];
  const otherDownloads: Transfer[] = [];
  const evictedHashes: string[] = [];
  let cachedBytes = 0;
  for (const { hash, byteCount, usedAt, priority } of rankedImages.filter((image) => !image.isPinned)) {
    // An image that the server lacks may never arrive, so it must not displace another.
    if (priority !== Priority.missing) cachedBytes += byteCount;
    const isKept = cachedBytes <= options.cacheBytes || priority <= Priority.missing;
    if (usedAt !== null && !isKept) evictedHashes.push(hash);
    if (usedAt === null && isKept && priority !== Priority.deleted)
      (priority <= Priority.inSetlist ? urgentDownloads : otherDownloads).push({
        direction: 'download',
        hash,
      });
  }
  const uploads = orderBy(images, [(image) => image.setlistDate === null], ['asc']).flatMap(planUpload);
  return { transfers: [...urgentDownloads, ...uploads, ...otherDownloads], evictedHashes };
}
