import { getExtension } from '../draft/file-name.ts';
import { ImportError } from '../import-error.ts';
import type { ImportFile } from '../types.ts';

/** Formats that can hold a song and have no reader. The user can save these again as text or `.docx`. */
const UNSUPPORTED_EXTENSIONS = new Set([
  'doc',
  'rtf',
  'odt',
  'pages',
  'rar',
  'gp',
  'gp4',
  'gp5',
  'gpx',
  'tif',
  'tiff',
]);
const NON_SONG_EXTENSIONS = new Set([
  ...['mp3', 'm4a', 'wav', 'ogg', 'opus', 'aac', 'flac', 'mid', 'midi', 'mp4', 'mov', 'avi', 'mkv'],
  ...[
    'xls',
    'xlsx',
    'csv',
    'ppt',
    'pptx',
    'exe',
    'apk',
    'bin',
    'dat',
    'db',
    'sqlite',
    'sqlite3',
    'gz',
    'svg',
  ],
]);

/** Refuses a file by its extension, so that a recording is not reported as text in the wrong encoding. */
export function checkFileType(fileName: string): void {
  const extension = getExtension(fileName);
  if (UNSUPPORTED_EXTENSIONS.has(extension)) throw new ImportError('unsupportedFormat', fileName);
  if (NON_SONG_EXTENSIONS.has(extension)) throw new ImportError('notASong', fileName);
}

export function isReadableFileType(fileName: string): boolean {
  const extension = getExtension(fileName);
  return !UNSUPPORTED_EXTENSIONS.has(extension) && !NON_SONG_EXTENSIONS.has(extension);
}

/** A PDF that another app shares can arrive without its extension. */
export function isPdf({ fileName, bytes }: ImportFile): boolean {
  return getExtension(fileName) === 'pdf' || String.fromCharCode(...bytes.subarray(0, 5)) === '%PDF-';
}
