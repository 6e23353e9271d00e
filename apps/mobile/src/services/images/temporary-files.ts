import { randomUUID } from 'expo-crypto';
import { File, Paths } from 'expo-file-system';

import type { TemporaryFiles } from './image-encoder.ts';

export const temporaryFiles: TemporaryFiles = {
  async writeFile(bytes) {
    const file = new File(Paths.cache, randomUUID());
    file.create();
    await file.write(bytes);
    return file.uri;
  },
  readFile: (uri) => new File(uri).bytes(),
  deleteFile: (uri) => new File(uri).delete(),
};
