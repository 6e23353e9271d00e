import { LIMITS } from '@setlist/protocol';

import { getExtension } from './draft/file-name.ts';
import { ImportError } from './import-error.ts';

const MEGABYTE = 1024 * 1024;

export const IMPORT_LIMITS = {
  /** A text file, or one unpacked ZIP entry. */
  fileBytes: 32 * MEGABYTE,
  /** XML or HTML, which is parsed in one step: a web page, an OpenSong file, the styles of a Word document. */
  markupBytes: 10 * MEGABYTE,
  /** The elements, attributes and texts that a parser holds at one time. */
  markupNodes: 400_000,
  /** The unpacked XML of a Word document, which is parsed in steps. A song takes about 30 KB. */
  wordBytes: 64 * MEGABYTE,
  wordLines: 200_000,
  /** A PDF inside a ZIP is held to `fileBytes`, because it is unpacked in one step. */
  pdfBytes: 100 * MEGABYTE,
  pdfPages: 1000,
  /** A ZIP above `fileBytes` is read by ranges. A backup can hold the pages of a user and of their bandmates. */
  zipBytes: 2000 * MEGABYTE,
  /** The sum of the entries unpacked from one ZIP. A backup is bounded by the account's limits instead. */
  unpackedBytes: 200 * MEGABYTE,
  songsPerFile: LIMITS.songsPerUser,
} as const;

/** Markup and trailing spaces are not saved, so a song's source text can be longer than its body. */
export const MAX_SOURCE_LENGTH = 4 * LIMITS.songBodyLength;

const ZIP_EXTENSIONS = ['zip', 'sbpbackup', 'sbp', 'docx'];

export function hasZipExtension(fileName: string): boolean {
  return ZIP_EXTENSIONS.includes(getExtension(fileName));
}

/** Returns the size limit in bytes for `fileName`, so that a caller can refuse a file before loading it. */
export function getFileSizeLimit(fileName: string): number {
  if (getExtension(fileName) === 'pdf') return IMPORT_LIMITS.pdfBytes;
  return hasZipExtension(fileName) ? IMPORT_LIMITS.zipBytes : IMPORT_LIMITS.fileBytes;
}

export function checkSongCount(songCount: number, fileName: string): void {
  if (songCount > IMPORT_LIMITS.songsPerFile) {
    throw new ImportError('tooManySongs', fileName, { limit: IMPORT_LIMITS.songsPerFile });
  }
}

/** Refuses `sourceText` before it is converted, if no conversion could bring it within the body limit. */
export function checkSourceLength(sourceText: string, fileName: string, songTitle: string | undefined): void {
  if (sourceText.length > MAX_SOURCE_LENGTH) {
    throw new ImportError('bodyTooLong', fileName, { limit: LIMITS.songBodyLength, songTitle });
  }
}
