import type { PageDirectory, PageStore } from '../../src/services/files/page-store.ts';

function getCacheName(userId: string): string {
  return `pages-${userId}`;
}

function openDirectory(userId: string): PageDirectory {
  const openedCache = caches.open(getCacheName(userId));
  const urisByHash = new Map<string, string>();

  async function readResponse(hash: string): Promise<Response> {
    const response = await (await openedCache).match(`/${hash}`);
    if (!response) throw new Error(`Page file ${hash} does not exist`);
    return response;
  }

  return {
    async writeFile(hash, bytes) {
      await (await openedCache).put(`/${hash}`, new Response(bytes.slice()));
    },
    readFile: async (hash) => (await readResponse(hash)).bytes(),
    async getUri(hash) {
      const uri = urisByHash.get(hash) ?? URL.createObjectURL(await (await readResponse(hash)).blob());
      urisByHash.set(hash, uri);
      return uri;
    },
    async deleteFile(hash) {
      urisByHash.delete(hash);
      await (await openedCache).delete(`/${hash}`);
    },
    async listHashes() {
      const requests = await (await openedCache).keys();
      return requests.map(({ url }) => new URL(url).pathname.slice(1));
    },
  };
}

/** Keeps the images in the browser's Cache Storage, which is on disk and survives a reload. */
export const pageStore: PageStore = {
  openDirectory,
  async deleteDirectory(userId) {
    await caches.delete(getCacheName(userId));
  },
};
