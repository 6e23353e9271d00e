import { randomUUID } from 'node:crypto';
import type { Song, SongPage } from '@setlist/protocol';
import { PageFiles } from '../src/sync/attachments/page-files.ts';
import { PageQueue } from '../src/sync/attachments/page-queue.ts';
import { compareManifest } from '../src/sync/pull-documents.ts';
import { pushMutations } from '../src/sync/push-mutations.ts';
import { buildSong } from './builders.ts';
import { nodeHashing } from './node-hashing.ts';
import { buildSongCreation, createSyncedDevice } from './synced-device.ts';

export const IMAGE_BYTES = 100;

/** Returns an image with the signature of a JPEG. Each `seed` gives another hash. */
export function buildPageImage(seed: number, byteCount = IMAGE_BYTES) {
  const bytes = new Uint8Array(byteCount).fill(seed);
  bytes.set([0xff, 0xd8, 0xff]);
  return { bytes, width: 1200, height: 1700 };
}

export async function buildPage(seed: number): Promise<SongPage> {
  const { bytes, ...size } = buildPageImage(seed);
  const hash = await nodeHashing.computeBytesSha256(bytes);
  return { id: randomUUID(), hash, byteCount: bytes.length, ...size, rotation: 0 };
}

/** Returns a device whose page queue runs only when a test asks. Its cache holds `cacheImageCount` images. */
export async function createPageDevice({ cacheImageCount = 100 } = {}) {
  const device = await createSyncedDevice();
  const { context, server, services } = device;
  const directory = services.pageStore.openDirectory(context.userId);
  const queues: PageQueue[] = [];

  function startApp() {
    const files = new PageFiles(context, directory);
    const queue = new PageQueue(context, files, services.monitoring, cacheImageCount * IMAGE_BYTES);
    queues.push(queue);
    return { files, queue };
  }

  const { files, queue } = startApp();
  return {
    ...device,
    files,
    queue,
    startApp,
    stopQueues: () => Promise.all(queues.map((startedQueue) => startedQueue.stop())),
    listPhoneHashes: directory.listHashes,
    listUploadedHashes: () =>
      [...server.pageImages.keys()]
        .filter((key) => key.startsWith(context.userId))
        .map((key) => key.split(':')[1]),
    sendOutbox: () => pushMutations(context),
    /** Creates a song on the phone with one new image for each of `seeds`. */
    async createOwnSong(...seeds: number[]) {
      const pages = [];
      for (const seed of seeds) pages.push(await files.storeImage(buildPageImage(seed)));
      const song = buildSong({ pages });
      await device.commitMutations(buildSongCreation(song));
      return song;
    },
    /** Syncs a bandmate's song whose image is on the server. */
    async receiveSharedSong(seed: number): Promise<Song> {
      const song = buildSong({ ownerId: randomUUID(), pages: [await buildPage(seed)] });
      server.putDocument('song', song);
      server.pageImages.set(`${song.ownerId}:${song.pages[0]!.hash}`, buildPageImage(seed).bytes);
      await compareManifest(context);
      return song;
    },
  };
}

export function listHashes(...songs: Song[]) {
  return songs.flatMap((song) => song.pages.map((page) => page.hash));
}
