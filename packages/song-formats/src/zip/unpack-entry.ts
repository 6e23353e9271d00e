import crc32 from 'crc-32';
import { Inflate } from 'fflate';

import { ImportError } from '../import-error.ts';
import type { ImportFile, ZipFile } from '../types.ts';
import { getCompressedBytes, type ZipEntry } from './zip-directory.ts';

export const STORED_METHOD = 0;
export const DEFLATE_METHOD = 8;
/** DEFLATE expands at most 1,032 times, so one chunk unpacks to at most 4 MB. */
const INFLATE_CHUNK_BYTES = 4 * 1024;

function* inflateInChunks(compressedBytes: Uint8Array): Generator<Uint8Array, void> {
  const chunks: Uint8Array[] = [];
  const inflater = new Inflate((chunk) => chunks.push(chunk));
  for (let offset = 0; offset < compressedBytes.length; offset += INFLATE_CHUNK_BYTES) {
    const endOffset = offset + INFLATE_CHUNK_BYTES;
    inflater.push(compressedBytes.subarray(offset, endOffset), endOffset >= compressedBytes.length);
    yield* chunks.splice(0);
  }
}

/** Stops at the first chunk that goes past the declared size, and checks the checksum after the last. */
function* verifyChunks(
  chunks: Iterable<Uint8Array>,
  entry: ZipEntry,
  fileName: string,
): Generator<Uint8Array, void> {
  let byteCount = 0;
  let checksum = 0;
  for (const chunk of chunks) {
    byteCount += chunk.length;
    if (byteCount > entry.byteCount) throw new ImportError('damaged', fileName);
    checksum = crc32.buf(chunk, checksum);
    yield chunk;
  }
  // crc-32 returns a signed integer.
  if (byteCount !== entry.byteCount || checksum >>> 0 !== entry.checksum)
    throw new ImportError('damaged', fileName);
}

/** Returns the content of `entry` in chunks. It is verified only once the last has been read. */
export function streamEntry(zip: ZipFile, entry: ZipEntry, maxBytes: number): Iterable<Uint8Array> {
  const { fileName } = zip;
  if (entry.isEncrypted) throw new ImportError('encrypted', fileName);
  if (Math.max(entry.byteCount, entry.compressedByteCount) > maxBytes)
    throw new ImportError('tooLarge', fileName, { limit: maxBytes });
  if (![STORED_METHOD, DEFLATE_METHOD].includes(entry.compressionMethod)) {
    throw new ImportError('unsupportedFormat', fileName);
  }
  const compressedBytes = getCompressedBytes(zip.bytes, entry);
  const chunks =
    entry.compressionMethod === STORED_METHOD ? [compressedBytes] : inflateInChunks(compressedBytes);
  return verifyChunks(chunks, entry, fileName);
}

/** Returns the content of `entry`, verified against its declared size and checksum. Errors name `zip.fileName`. */
export function unpackEntry(zip: ZipFile, entry: ZipEntry, maxBytes: number): ImportFile {
  const chunks = streamEntry(zip, entry, maxBytes);
  const bytes = new Uint8Array(entry.byteCount);
  let offset = 0;
  for (const chunk of chunks) {
    bytes.set(chunk, offset);
    offset += chunk.length;
  }
  return { fileName: zip.fileName, bytes };
}
