import { readBackup } from '../backup/read-backup.ts';
import { getExtension } from '../draft/file-name.ts';
import { decodeUtf8 } from '../draft/source-text.ts';
import { ImportError } from '../import-error.ts';
import { IMPORT_LIMITS, checkSongCount } from '../import-limits.ts';
import { findPageSheets, readPageSheet } from '../import-song-page.ts';
import { runItemReaders, type ImportItem, type ImportStep } from '../import-step.ts';
import type { ImportFile, SongDraft } from '../types.ts';
import { findElement, parseXml } from './markup.ts';
import { readOpenLyrics } from './openlyrics.ts';
import { readOpenSong } from './opensong.ts';
import { readTextFile } from './text.ts';
import { splitTextSongs } from './text/split-songs.ts';

const HTML_START_PATTERN = /^\s*<(?:!doctype html|html)/i;
const XML_START_PATTERN = /^\s*<(?:\?xml|!--|song[\s>])/i;
const UTF16_LINE_BREAK = '\0\n\0';
const RTF_START = '{\\rtf';

function readXmlFile(xml: string, fileName: string): SongDraft {
  if (!/<song[\s>]/i.test(xml)) throw new ImportError('notASong', fileName);
  const root = parseXml(xml, fileName);
  if (root.name !== 'song' || !findElement('lyrics', root)) throw new ImportError('notASong', fileName);
  return findElement('properties', root) ? readOpenLyrics(root, fileName) : readOpenSong(root, fileName);
}

/** Reads one of `sources` per step. */
function readSongs<Source>(
  sources: readonly Source[],
  fileName: string,
  readSong: (source: Source, fileName: string) => SongDraft,
): Iterable<ImportStep> {
  checkSongCount(sources.length, fileName);
  return runItemReaders(
    fileName,
    sources.map((source) => (): ImportItem => ({ kind: 'song', song: readSong(source, fileName) })),
  );
}

/** Runs `search`, which yields fractions, and then reads what it found. A long search fills half of the progress. */
export function* findAndReadSongs<Source>(
  search: Generator<number, Source[]>,
  fileName: string,
  readSong: (source: Source, fileName: string) => SongDraft,
): Generator<ImportStep, void> {
  let searchedFraction = 0;
  let result = search.next();
  for (; !result.done; result = search.next()) {
    searchedFraction = Math.max(searchedFraction, result.value);
    yield { kind: 'progress', fileName, completedCount: searchedFraction, totalCount: 2 };
  }
  const searchedCount = searchedFraction > 0 ? result.value.length : 0;
  for (const step of readSongs(result.value, fileName, readSong)) {
    yield {
      ...step,
      completedCount: searchedCount + step.completedCount,
      totalCount: searchedCount + step.totalCount,
    };
  }
}

function readHtmlFile(html: string, fileName: string): Iterable<ImportStep> {
  const sheets = findPageSheets(html, fileName);
  if (sheets.length === 0) throw new ImportError('notASong', fileName);
  return readSongs(sheets, fileName, readPageSheet);
}

/** Reads a file that is not a ZIP. Its content decides the format, because extensions are used loosely. */
export function readUnpackedFile(file: ImportFile): Iterable<ImportStep> {
  const { fileName, bytes } = file;
  if (bytes.length > IMPORT_LIMITS.fileBytes) {
    throw new ImportError('tooLarge', fileName, { limit: IMPORT_LIMITS.fileBytes });
  }
  const extension = getExtension(fileName);
  if (extension === 'json') return readBackup(file, () => undefined);

  const text = decodeUtf8(file);
  if (text.trim() === '') throw new ImportError('empty', fileName);
  // NUL decodes without an error, but no intact text file has it.
  if (text.includes('\0'))
    throw new ImportError(text.includes(UTF16_LINE_BREAK) ? 'notUtf8' : 'damaged', fileName);
  if (text.startsWith(RTF_START)) throw new ImportError('unsupportedFormat', fileName);
  if (['html', 'htm'].includes(extension) || HTML_START_PATTERN.test(text)) {
    return readHtmlFile(text, fileName);
  }
  if (XML_START_PATTERN.test(text)) return readSongs([text], fileName, readXmlFile);
  return findAndReadSongs(splitTextSongs(text, fileName), fileName, readTextFile);
}
