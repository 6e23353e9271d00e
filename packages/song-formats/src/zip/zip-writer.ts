import crc32 from 'crc-32';
import { Zip, deflateSync, strToU8, type ZipInputFile } from 'fflate';

import { DEFLATE_METHOD, STORED_METHOD } from './unpack-entry.ts';

export interface ZipWriter {
  addText(path: string, text: string): void;
  addUncompressed(path: string, bytes: Uint8Array): void;
  /** Returns the bytes of the ZIP that follow those of the previous call, and does not keep them. */
  takeOutput(): Uint8Array;
  /** Ends the ZIP, and returns the bytes that were not taken. */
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

  function addEntry(path: string, bytes: Uint8Array, compression: number, packedBytes: Uint8Array): void {
    // `Zip` keeps every entry until its end, so a `ZipDeflate` per entry would keep thousands of work buffers.
    const entry: ZipInputFile = { filename: path, size: bytes.length, crc: crc32.buf(bytes), compression };
    zip.add(entry);
    entry.ondata?.(null, packedBytes as Uint8Array<ArrayBuffer>, true);
  }

  const takeOutput = (): Uint8Array => concatenateChunks(chunks.splice(0));
  return {
    addText(path, text) {
      const bytes = strToU8(text);
      addEntry(path, bytes, DEFLATE_METHOD, deflateSync(bytes));
    },
    addUncompressed: (path, bytes) => addEntry(path, bytes, STORED_METHOD, bytes),
    takeOutput,
    finish() {
      zip.end();
      return takeOutput();
    },
  };
}
