import type { TemporaryFiles } from '../../src/services/images/image-encoder.ts';

export const temporaryFiles: TemporaryFiles = {
  writeFile: async (bytes) => URL.createObjectURL(new Blob([bytes.slice()])),
  readFile: async (uri) => new Uint8Array(await (await fetch(uri)).arrayBuffer()),
  deleteFile: (uri) => URL.revokeObjectURL(uri),
};
