import { ImportError } from '../import-error.ts';
import type { ZipFile } from '../types.ts';

// fflate's own unzip functions expose neither an entry's checksum nor its encryption flag, and cut an entry
// at the size that its header claims. So the directory is read here, and fflate only inflates.
// The offsets are those of PKWARE's APPNOTE, section 4.3.

export interface ZipEntry {
  path: string;
  isEncrypted: boolean;
  compressionMethod: number;
  checksum: number;
  /** The unpacked size that the directory claims. */
  byteCount: number;
  compressedByteCount: number;
  headerOffset: number;
}

const MAX_DIRECTORY_LENGTH = 32 * 1024 * 1024;
const END_SIGNATURE = 0x06054b50;
const END_LENGTH = 22;
const MAX_COMMENT_LENGTH = 0xffff;
const ENTRY_SIGNATURE = 0x02014b50;
const ENTRY_LENGTH = 46;
const LOCAL_HEADER_LENGTH = 30;
const ZIP64_LOCATOR_SIGNATURE = 0x07064b50;
const ZIP64_LOCATOR_LENGTH = 20;
const ZIP64_PLACEHOLDER = 0xffffffff;
const ZIP64_FIELD_ID = 0x0001;
const UNICODE_PATH_FIELD_ID = 0x7075;
const UNICODE_PATH_PREFIX_LENGTH = 5;

/** Reads a little-endian unsigned integer. */
function readInteger(bytes: ZipFile['bytes'], offset: number, byteCount: number): number {
  if (offset < 0 || offset + byteCount > bytes.length) {
    throw new RangeError(`offset ${offset} is outside the ${bytes.length} bytes of the ZIP record`);
  }
  return bytes.subarray(offset, offset + byteCount).reduceRight((value, byte) => value * 256 + byte, 0);
}

export function isZip(bytes: Uint8Array): boolean {
  return ['PK\x03\x04', 'PK\x05\x06'].includes(String.fromCharCode(...bytes.subarray(0, 4)));
}

function locateDirectory({ fileName, bytes }: ZipFile): { offset: number; entryCount: number } {
  const tailOffset = Math.max(0, bytes.length - END_LENGTH - MAX_COMMENT_LENGTH);
  const tail = bytes.subarray(tailOffset, bytes.length);
  let endIndex = tail.length - END_LENGTH;
  while (endIndex >= 0 && readInteger(tail, endIndex, 4) !== END_SIGNATURE) endIndex--;
  if (endIndex < 0) throw new ImportError('damaged', fileName);

  const endOffset = tailOffset + endIndex;
  const locatorOffset = endOffset - ZIP64_LOCATOR_LENGTH;
  if (locatorOffset < 0 || readInteger(bytes, locatorOffset, 4) !== ZIP64_LOCATOR_SIGNATURE) {
    return {
      offset: readInteger(bytes, endOffset + 16, 4),
      entryCount: readInteger(bytes, endOffset + 10, 2),
    };
  }
  const zip64Offset = readInteger(bytes, locatorOffset + 8, 8);
  return {
    offset: readInteger(bytes, zip64Offset + 48, 8),
    entryCount: readInteger(bytes, zip64Offset + 32, 8),
  };
}

function findExtraField(extraBytes: Uint8Array, fieldId: number): Uint8Array | undefined {
  for (let offset = 0; offset + 4 <= extraBytes.length;) {
    const endOffset = offset + 4 + readInteger(extraBytes, offset + 2, 2);
    if (readInteger(extraBytes, offset, 2) === fieldId) return extraBytes.subarray(offset + 4, endOffset);
    offset = endOffset;
  }
  return undefined;
}

function parseEntry(record: Uint8Array): ZipEntry {
  const extraOffset = ENTRY_LENGTH + readInteger(record, 28, 2);
  const extraBytes = record.subarray(extraOffset, extraOffset + readInteger(record, 30, 2));
  const pathBytes =
    findExtraField(extraBytes, UNICODE_PATH_FIELD_ID)?.subarray(UNICODE_PATH_PREFIX_LENGTH) ??
    record.subarray(ENTRY_LENGTH, extraOffset);
  const entry: ZipEntry = {
    path: new TextDecoder().decode(pathBytes).replaceAll('\\', '/').normalize('NFC'),
    isEncrypted: readInteger(record, 8, 2) % 2 === 1,
    compressionMethod: readInteger(record, 10, 2),
    checksum: readInteger(record, 16, 4),
    compressedByteCount: readInteger(record, 20, 4),
    byteCount: readInteger(record, 24, 4),
    headerOffset: readInteger(record, 42, 4),
  };

  // The ZIP64 field holds, in this order, only the values whose 32-bit field is a placeholder.
  const zip64Bytes = findExtraField(extraBytes, ZIP64_FIELD_ID);
  if (!zip64Bytes) return entry;
  const zip64Names = (['byteCount', 'compressedByteCount', 'headerOffset'] as const).filter(
    (name) => entry[name] === ZIP64_PLACEHOLDER,
  );
  for (const [index, name] of zip64Names.entries()) entry[name] = readInteger(zip64Bytes, index * 8, 8);
  return entry;
}

export function countZipEntries(file: ZipFile): number {
  return locateDirectory(file).entryCount;
}

/** Lists the entries of `file` without unpacking any. */
export function listZipEntries(file: ZipFile): ZipEntry[] {
  const { offset, entryCount } = locateDirectory(file);
  const entries: ZipEntry[] = [];
  let records = file.bytes.subarray(offset, offset + MAX_DIRECTORY_LENGTH);
  while (entries.length < entryCount) {
    if (readInteger(records, 0, 4) !== ENTRY_SIGNATURE) throw new ImportError('damaged', file.fileName);
    entries.push(parseEntry(records));
    const variableLength =
      readInteger(records, 28, 2) + readInteger(records, 30, 2) + readInteger(records, 32, 2);
    records = records.subarray(ENTRY_LENGTH + variableLength);
  }
  return entries;
}

export function getCompressedBytes(zipBytes: ZipFile['bytes'], entry: ZipEntry): Uint8Array {
  const header = zipBytes.subarray(entry.headerOffset, entry.headerOffset + LOCAL_HEADER_LENGTH);
  const dataOffset =
    entry.headerOffset + LOCAL_HEADER_LENGTH + readInteger(header, 26, 2) + readInteger(header, 28, 2);
  return zipBytes.subarray(dataOffset, dataOffset + entry.compressedByteCount);
}
