import crc32 from 'crc-32';
import { Zip, deflateSync, strToU8, type ZipInputFile } from 'fflate';

import { DEFLATE_METHOD } from './unpack-entry.ts';

export interface ZipWriter {
  addText(path: string, text: string): void;
  finish(): Uint8Array;
}

function concatenateChunks(chunks: readonly Uint8Array[]): Uint8Array {
  const bytes = new Uint8Array(chunks.reduce((byteCount, chunk) => byteCount + chunk.length, 0));
  let offset = 0;
  for (const chunk of chunks) {
    bytes.set(chunk, offset);
    offset += chunk.length;
  }
  return bytes;
}

/** Returns a writer that compresses each entry when it is added. */
export function createZipWriter(): ZipWriter {
  const chunks: Uint8Array[] = [];
  const zip = new Zip((error, chunk) => {
    if (error) throw error;
    chunks.push(chunk);
  });
  return {
    addText(path, text) {
      const bytes = strToU8(text);
      // `Zip` keeps every entry until its end, so a `ZipDeflate` per entry would keep thousands of work buffers.
      const entry: ZipInputFile = {
        filename: path,
        size: bytes.length,
        crc: crc32.buf(bytes),
        compression: DEFLATE_METHOD,
      };
      zip.add(entry);
      entry.ondata?.(null, deflateSync(bytes), true);
    },
    finish() {
      zip.end();
      return concatenateChunks(chunks);
    },
  };
}
