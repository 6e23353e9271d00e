import { Directory, File, Paths } from 'expo-file-system';

/** Image components detect the format from the content. */
const EXTENSION = '.image';

/** One user's page images on this phone, each named by its SHA-256. */
export interface PageDirectory {
  /** Writes the whole file or none of it. */
  writeFile(hash: string, bytes: Uint8Array): Promise<void>;
  readFile(hash: string): Promise<Uint8Array>;
  /** Returns a URI for an image component. The file must exist. */
  getUri(hash: string): Promise<string>;
  /** Does nothing if the file does not exist. */
  deleteFile(hash: string): Promise<void>;
  listHashes(): Promise<string[]>;
}

export interface PageStore {
  openDirectory(userId: string): PageDirectory;
  deleteDirectory(userId: string): Promise<void>;
}

/** Not in the cache directory, which the system may empty while a page is not uploaded or is needed offline. */
function getUserDirectory(userId: string): Directory {
  return new Directory(Paths.document, 'pages', userId);
}

function openDirectory(userId: string): PageDirectory {
  const directory = getUserDirectory(userId);
  directory.create({ intermediates: true, idempotent: true });
  const getFile = (hash: string): File => new File(directory, hash + EXTENSION);
  return {
    async writeFile(hash, bytes) {
      const partialFile = new File(directory, `${hash}.partial`);
      partialFile.create({ overwrite: true });
      await partialFile.write(bytes);
      await partialFile.move(getFile(hash), { overwrite: true });
    },
    readFile: (hash) => getFile(hash).bytes(),
    getUri: async (hash) => getFile(hash).uri,
    async deleteFile(hash) {
      const file = getFile(hash);
      if (file.exists) file.delete();
    },
    listHashes: async () =>
      directory.list().flatMap(({ name }) => (name.endsWith(EXTENSION) ? name.replace(EXTENSION, '') : [])),
  };
}

export const pageStore: PageStore = {
  openDirectory,
  async deleteDirectory(userId) {
    const directory = getUserDirectory(userId);
    if (directory.exists) directory.delete();
  },
};
