export function createFakePageStore() {
  const directories = new Map<string, Map<string, Uint8Array>>();
  return {
    directories,
    openDirectory(userId: string) {
      const files = directories.get(userId) ?? new Map<string, Uint8Array>();
      directories.set(userId, files);
      return {
        writeFile: async (hash: string, bytes: Uint8Array) => void files.set(hash, bytes),
        async readFile(hash: string) {
          const bytes = files.get(hash);
          if (!bytes) throw new Error(`Page file ${hash} does not exist`);
          return bytes;
        },
        getUri: async (hash: string) => `file:///pages/${hash}.image`,
        deleteFile: async (hash: string) => void files.delete(hash),
        listHashes: async () => [...files.keys()],
      };
    },
    deleteDirectory: async (userId: string) => void directories.delete(userId),
  };
}
