import { LIMITS, type PageAddress, type Song } from '@setlist/protocol';
import { BackendError } from '../src/services/backend/backend.ts';

/** The page images that the server has for the songs that `userId` can read. */
export function createInMemoryPages(userId: string, listSongs: () => Song[]) {
  /** By `ownerId:hash`. */
  const pageImages = new Map<string, Uint8Array>();
  const pageQuota = { freeBytes: LIMITS.pageBytesPerUser as number };

  function getImageKey({ songId, hash }: PageAddress) {
    const song = listSongs().find(
      ({ id, pages }) => id === songId && pages.some((page) => page.hash === hash),
    );
    if (!song) throw new BackendError('notFound');
    return `${song.ownerId}:${hash}`;
  }

  return {
    pageImages,
    pageQuota,
    listMissingPages: () => ({
      ...pageQuota,
      hashes: listSongs()
        .filter((song) => song.ownerId === userId)
        .flatMap((song) => song.pages.map((page) => page.hash))
        .filter((hash) => !pageImages.has(`${userId}:${hash}`)),
    }),
    putImage(address: PageAddress, bytes: Uint8Array) {
      const key = getImageKey(address);
      if (bytes.length > pageQuota.freeBytes) throw new BackendError('limitExceeded');
      pageImages.set(key, bytes);
    },
    getImage(address: PageAddress) {
      const bytes = pageImages.get(getImageKey(address));
      if (!bytes) throw new BackendError('notFound');
      return bytes;
    },
  };
}
