import crc32 from 'crc-32';
import { Inflate } from 'fflate';

import { ImportError } from '../import-error.ts';
import type { ImportFile, ZipFile } from '../types.ts';
import { getCompressedBytes, type ZipEntry } from './zip-directory.ts';

export const STORED_METHOD = 0;
export const DEFLATE_METHOD = 8;
/** DEFLATE expands at most 1,032 times, so one chunk overshoots the claimed size by at most 17 MB. */
const INFLATE_CHUNK_BYTES = 16 * 1024;

/** Inflates in chunks, and stops at the first one that goes past `byteCount`. */
function inflateAtMost(compressedBytes: Uint8Array, byteCount: number): Uint8Array {
  const bytes = new Uint8Array(byteCount);
  let writtenCount = 0;
  const inflater = new Inflate((chunk) => {
    if (writtenCount + chunk.length > byteCount) {
      throw new RangeError(`entry inflates to more than its declared ${byteCount} bytes`);
    }
    bytes.set(chunk, writtenCount);
    writtenCount += chunk.length;
  });
  for (let offset = 0; offset < compressedBytes.length; offset += INFLATE_CHUNK_BYTES) {
    const endOffset = offset + INFLATE_CHUNK_BYTES;
    inflater.push(compressedBytes.subarray(offset, endOffset), endOffset >= compressedBytes.length);
  }
  return bytes.subarray(0, writtenCount);
}

/** Returns the content of `entry`, verified against its declared size and checksum. Errors name `zip.fileName`. */
export function unpackEntry(zip: ZipFile, entry: ZipEntry, maxBytes: number): ImportFile {
  const { fileName } = zip;
  if (entry.isEncrypted) throw new ImportError('encrypted', fileName);
  if (Math.max(entry.byteCount, entry.compressedByteCount) > maxBytes)
    throw new ImportError('tooLarge', fileName, { limit: maxBytes });
  if (![STORED_METHOD, DEFLATE_METHOD].includes(entry.compressionMethod)) {
    throw new ImportError('unsupportedFormat', fileName);
  }
  const compressedBytes = getCompressedBytes(zip.bytes, entry);
  const bytes =
    entry.compressionMethod === STORED_METHOD
      ? compressedBytes
      : inflateAtMost(compressedBytes, entry.byteCount);
  // crc-32 returns a signed integer.
  if (bytes.length !== entry.byteCount || crc32.buf(bytes) >>> 0 !== entry.checksum) {
    throw new ImportError('damaged', fileName);
  }
  return { fileName, bytes };
}
