import { getPartFileName } from '../backup/backup-schema.ts';
import { readBackup } from '../backup/read-backup.ts';
import { getExtension } from '../draft/file-name.ts';
import { decodeUtf8 } from '../draft/source-text.ts';
import { ImportError } from '../import-error.ts';
import { hasImageExtension } from '../import-image.ts';
import { IMPORT_LIMITS, checkSongCount, hasZipExtension } from '../import-limits.ts';
import { catchFailure, runItemReaders, type ImportStep } from '../import-step.ts';
import type { ImportFile, ZipFile } from '../types.ts';
import { streamEntry, unpackEntry } from '../zip/unpack-entry.ts';
import { countZipEntries, isZip, listZipEntries, type ZipEntry } from '../zip/zip-directory.ts';
import { checkFileType, isPdf, isReadableFileType } from './file-type.ts';
import { SONGBOOKPRO_ENTRY_NAME, listSongbookProReaders } from './songbookpro.ts';
import { readTextFile } from './text.ts';
import { findAndReadSongs, readUnpackedFile } from './unpacked-file.ts';
import { DOCX_ENTRY_PATTERN, splitDocxSongs } from './word/docx.ts';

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
/** The files that a backup has beside its first, and the directory that they would share with it. */
const BACKUP_FILE_PATTERN = /^(.*\/|)(?:parts\/\d+\.json|songs\/[^/]+\.cho|pages\/[\da-f]{64}\.\w+)$/;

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
    // A PDF or an image is compressed already, and an archive of scans is large, so only its growth counts.
    const isCompressed = getExtension(path) === 'pdf' || hasImageExtension(path);
    usage.unpackedByteCount += isCompressed ? Math.max(0, byteCount - compressedByteCount) : byteCount;
  }
  checkUsage(usage);
}

function unpackText(zip: ZipFile, entry: ZipEntry, maxBytes: number, usage: ZipUsage): string {
  reserveBytes([entry], usage);
  return decodeUtf8(unpackEntry(zip, entry, maxBytes));
}

/** Returns the directory of a backup, with its slash, if `entry` is that backup's first file. */
function getBackupDirectory({ path }: ZipEntry): string | undefined {
  const firstFileName = getPartFileName(0);
  return `/${path}`.endsWith(`/${firstFileName}`) ? path.slice(0, -firstFileName.length) : undefined;
}

/** Reads only the JSON files and page images of a backup, since its ChordPro files hold the same songs. */
function readBackupEntries(
  zip: ZipFile,
  entriesByPath: ReadonlyMap<string, ZipEntry>,
  firstEntry: ZipEntry,
): Iterable<ImportStep> {
  const directory = getBackupDirectory(firstEntry) ?? '';
  return readBackup(unpackEntry(zip, firstEntry, IMPORT_LIMITS.fileBytes), (partFileName) => {
    const entry = entriesByPath.get(directory + partFileName);
    return entry && unpackEntry(zip, entry, IMPORT_LIMITS.fileBytes);
  });
}

/** Reads a ZIP of files. An unpacked backup among them counts as one file, its first. */
function* readEntries(
  zip: ZipFile,
  entriesByPath: ReadonlyMap<string, ZipEntry>,
  usage: ZipUsage,
  depth: number,
): Generator<ImportStep, void> {
  const backupDirectories = new Set([...entriesByPath.values()].map(getBackupDirectory));
  const entries = [...entriesByPath.values()].filter(({ path }) => {
    const directory = BACKUP_FILE_PATTERN.exec(path)?.[1];
    return directory === undefined || !backupDirectories.has(directory);
  });
  const isBackup = (entry: ZipEntry): boolean => getBackupDirectory(entry) !== undefined;
  const [firstEntry] = entries;
  if (!firstEntry) throw new ImportError('empty', zip.fileName);
  if (entries.length === 1 && isBackup(firstEntry))
    return yield* readBackupEntries(zip, entriesByPath, firstEntry);
  checkSongCount(entries.length, zip.fileName);
  reserveBytes(
    entries.filter((entry) => isReadableFileType(entry.path)),
    usage,
  );

  for (const [index, entry] of entries.entries()) {
    const entryZip = { fileName: entry.path, bytes: zip.bytes };
    const unpack = (): ImportFile => unpackEntry(entryZip, entry, IMPORT_LIMITS.fileBytes);
    const steps = catchFailure(entry.path, () => {
      if (isBackup(entry)) return readBackupEntries(entryZip, entriesByPath, entry);
      checkFileType(entry.path);
      return readFile(unpack(), usage, depth + 1, unpack);
    });
    for (const step of steps) {
      if (depth === 1 && step.kind === 'song') usage.songCount++;
      checkUsage(usage);
      yield {
        ...step,
        completedCount: index + step.completedCount / step.totalCount,
        totalCount: entries.length,
      };
    }
  }
}

function readDocx(
  zip: ZipFile,
  entriesByPath: ReadonlyMap<string, ZipEntry>,
  documentEntry: ZipEntry,
  usage: ZipUsage,
): Iterable<ImportStep> {
  const { fileName } = zip;
  const { path, byteCount } = documentEntry;
  const chunks = streamEntry(zip, documentEntry, IMPORT_LIMITS.wordBytes);
  reserveBytes([documentEntry], usage);
  const readEntry = (entryPath: string): string | undefined => {
    const entry = entriesByPath.get(entryPath);
    return entry && unpackText(zip, entry, IMPORT_LIMITS.markupBytes, usage);
  };
  const search = splitDocxSongs({ fileName, path, xml: { chunks, byteCount }, readEntry });
  return findAndReadSongs(search, fileName, (song) => readTextFile(song.text, fileName, song.headerFields));
}

function readSongbookPro(
  zip: ZipFile,
  entries: readonly ZipEntry[],
  dataEntry: ZipEntry,
  usage: ZipUsage,
): Iterable<ImportStep> {
  const dataText = unpackText(zip, dataEntry, IMPORT_LIMITS.fileBytes, usage);
  const pdfEntries = entries.filter(({ path }) => getExtension(path) === 'pdf');
  reserveBytes(pdfEntries, usage);
  const pdfs = pdfEntries.map((entry) => ({
    path: entry.path,
    unpack: (fileName: string): ImportFile =>
      unpackEntry({ fileName, bytes: zip.bytes }, entry, IMPORT_LIMITS.fileBytes),
  }));
  return runItemReaders(zip.fileName, listSongbookProReaders(dataText, pdfs, zip.fileName));
}

function readZip(zip: ZipFile, usage: ZipUsage, depth: number): Iterable<ImportStep> {
  const { fileName } = zip;
  if (depth > MAX_ZIP_DEPTH) throw new ImportError('unsupportedFormat', fileName);
  if (zip.bytes.length > IMPORT_LIMITS.zipBytes) {
    throw new ImportError('tooLarge', fileName, { limit: IMPORT_LIMITS.zipBytes });
  }
  checkSongCount(countZipEntries(zip) / MAX_ENTRIES_PER_SONG, fileName);
  const entries = listZipEntries(zip).filter((entry) => !IGNORED_PATH_PATTERN.test(entry.path));

  const entriesByPath = new Map(entries.map((entry) => [entry.path, entry]));

  const docxEntry = entries.find((entry) => DOCX_ENTRY_PATTERN.test(entry.path));
  if (docxEntry) return readDocx(zip, entriesByPath, docxEntry, usage);
  const songbookProEntry = entriesByPath.get(SONGBOOKPRO_ENTRY_NAME);
  if (songbookProEntry) return readSongbookPro(zip, entries, songbookProEntry, usage);
  return readEntries(zip, entriesByPath, usage, depth);
}

/** `unpack` returns `file` again, if it is the entry of a ZIP. */
function readFile(
  file: ImportFile,
  usage: ZipUsage,
  depth: number,
  unpack?: () => ImportFile,
): Iterable<ImportStep> {
  if (file.bytes.length === 0) throw new ImportError('empty', file.fileName);
  if (isPdf(file)) return runItemReaders(file.fileName, [() => ({ kind: 'pdf', file, unpack })]);
  if (hasImageExtension(file.fileName))
    return runItemReaders(file.fileName, [() => ({ kind: 'imageFile', file })]);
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
