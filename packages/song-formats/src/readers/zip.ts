import { getPartFileName } from '../backup/backup-schema.ts';
import { readBackup } from '../backup/read-backup.ts';
import { getExtension } from '../draft/file-name.ts';
import { decodeUtf8 } from '../draft/source-text.ts';
import { ImportError } from '../import-error.ts';
import { IMPORT_LIMITS, checkSongCount, hasZipExtension } from '../import-limits.ts';
import { catchFailure, runItemReaders, type ImportStep } from '../import-step.ts';
import type { ImportFile, ZipFile } from '../types.ts';
import { unpackEntry } from '../zip/unpack-entry.ts';
import { countZipEntries, isZip, listZipEntries, type ZipEntry } from '../zip/zip-directory.ts';
import { DOCX_ENTRY_PATTERN, splitDocxSongs } from './docx.ts';
import { checkFileType, isPdf, isReadableFileType } from './file-type.ts';
import { SONGBOOKPRO_ENTRY_NAME, listSongbookProReaders } from './songbookpro.ts';
import { readTextFile } from './text.ts';
import { readSongs, readUnpackedFile } from './unpacked-file.ts';

/** What a picked ZIP and the ZIP files inside it have used of the limits that they share. */
interface ZipUsage {
  pickedFileName: string;
  unpackedByteCount: number;
  songCount: number;
}

/** Enough for a Word document, which is a ZIP, in a ZIP that a download wrapped in another. */
const MAX_ZIP_DEPTH = 3;
/** macOS adds a metadata entry per file, and directories are entries too. */
const MAX_ENTRIES_PER_SONG = 4;
/** Directories, hidden files, Word's lock files, and the metadata files of macOS and Windows. */
const IGNORED_PATH_PATTERN = /\/$|(?:^|\/)(?:__MACOSX\/|\.[^./]|~\$|Thumbs\.db$|desktop\.ini$|Icon\r$)/i;

function createUsage({ fileName }: ZipFile): ZipUsage {
  return { pickedFileName: fileName, unpackedByteCount: 0, songCount: 0 };
}

function checkUsage({ pickedFileName, unpackedByteCount, songCount }: ZipUsage): void {
  if (unpackedByteCount > IMPORT_LIMITS.unpackedBytes) {
    throw new ImportError('unpackedTooLarge', pickedFileName, { limit: IMPORT_LIMITS.unpackedBytes });
  }
  checkSongCount(songCount, pickedFileName);
}

/** Counts `entries` before any is unpacked. `unpackEntry` holds each to the size that is counted here. */
function reserveBytes(entries: readonly ZipEntry[], usage: ZipUsage): void {
  for (const { path, byteCount, compressedByteCount } of entries) {
    // A PDF is compressed already, and an archive of scans is large, so only what a PDF grows by counts.
    usage.unpackedByteCount +=
      getExtension(path) === 'pdf' ? Math.max(0, byteCount - compressedByteCount) : byteCount;
  }
  checkUsage(usage);
}

function unpackText(zip: ZipFile, entry: ZipEntry, maxBytes: number, usage: ZipUsage): string {
  reserveBytes([entry], usage);
  return decodeUtf8(unpackEntry(zip, entry, maxBytes));
}

/** Reads only the JSON files and page images of a backup, since its ChordPro files hold the same songs. */
function readBackupEntries(
  zip: ZipFile,
  entries: readonly ZipEntry[],
  firstEntry: ZipEntry,
): Iterable<ImportStep> {
  const directory = firstEntry.path.slice(0, firstEntry.path.lastIndexOf('/') + 1);
  const entriesByPath = new Map(entries.map((entry) => [entry.path, entry]));
  return readBackup(unpackEntry(zip, firstEntry, IMPORT_LIMITS.fileBytes), (partFileName) => {
    const entry = entriesByPath.get(directory + partFileName);
    return entry && unpackEntry(zip, entry, IMPORT_LIMITS.fileBytes);
  });
}

function* readEntries(
  zip: ZipFile,
  entries: readonly ZipEntry[],
  usage: ZipUsage,
  depth: number,
): Generator<ImportStep, void> {
  if (entries.length === 0) throw new ImportError('empty', zip.fileName);
  checkSongCount(entries.length, zip.fileName);
  reserveBytes(
    entries.filter((entry) => isReadableFileType(entry.path)),
    usage,
  );

  for (const [index, entry] of entries.entries()) {
    const steps = catchFailure(entry.path, () => {
      checkFileType(entry.path);
      const file = unpackEntry({ fileName: entry.path, bytes: zip.bytes }, entry, IMPORT_LIMITS.fileBytes);
      return readFile(file, usage, depth + 1);
    });
    for (const step of steps) {
      if (depth === 1 && step.kind === 'song') usage.songCount++;
      checkUsage(usage);
      const completedCount = step.completedCount === step.totalCount ? index + 1 : index;
      yield { ...step, completedCount, totalCount: entries.length };
    }
  }
}

function readZip(zip: ZipFile, usage: ZipUsage, depth: number): Iterable<ImportStep> {
  const { fileName } = zip;
  if (depth > MAX_ZIP_DEPTH) throw new ImportError('unsupportedFormat', fileName);
  if (zip.bytes.length > IMPORT_LIMITS.zipBytes) {
    throw new ImportError('tooLarge', fileName, { limit: IMPORT_LIMITS.zipBytes });
  }
  checkSongCount(countZipEntries(zip) / MAX_ENTRIES_PER_SONG, fileName);
  const entries = listZipEntries(zip).filter((entry) => !IGNORED_PATH_PATTERN.test(entry.path));

  const backupEntry = entries.find((entry) => `/${entry.path}`.endsWith(`/${getPartFileName(0)}`));
  if (backupEntry) return readBackupEntries(zip, entries, backupEntry);

  const docxEntry = entries.find((entry) => DOCX_ENTRY_PATTERN.test(entry.path));
  if (docxEntry) {
    const documentXml = unpackText(zip, docxEntry, IMPORT_LIMITS.markupBytes, usage);
    return readSongs(splitDocxSongs(documentXml, fileName), fileName, readTextFile);
  }

  const songbookProEntry = entries.find((entry) => entry.path === SONGBOOKPRO_ENTRY_NAME);
  if (songbookProEntry) {
    const dataText = unpackText(zip, songbookProEntry, IMPORT_LIMITS.fileBytes, usage);
    return runItemReaders(fileName, listSongbookProReaders(dataText, fileName));
  }
  return readEntries(zip, entries, usage, depth);
}

function readFile(file: ImportFile, usage: ZipUsage, depth: number): Iterable<ImportStep> {
  if (file.bytes.length === 0) throw new ImportError('empty', file.fileName);
  if (isPdf(file)) return runItemReaders(file.fileName, [() => ({ kind: 'pdf', file })]);
  if (isZip(file.bytes)) return readZip(file, usage, depth);
  if (hasZipExtension(file.fileName)) throw new ImportError('damaged', file.fileName);
  return readUnpackedFile(file);
}

/** Reads a picked file, unpacking it if it is a ZIP of songs, a backup, a Word document or a SongbookPro file. */
export function readPickedFile(file: ImportFile): Iterable<ImportStep> {
  checkFileType(file.fileName);
  return readFile(file, createUsage(file), 1);
}

/** Like `readPickedFile`, for a file that can only be a ZIP. */
export function readPickedZip(zip: ZipFile): Iterable<ImportStep> {
  return readZip(zip, createUsage(zip), 1);
}
