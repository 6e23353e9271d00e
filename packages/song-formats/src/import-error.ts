const ERROR_DESCRIPTIONS = {
  empty: 'has no text',
  notASong: 'is not a song',
  unsupportedFormat: 'is a document format that has no reader',
  notUtf8: 'is not valid UTF-8',
  fileNameNotUtf8: 'has no title, and its ZIP entry name is not valid UTF-8',
  damaged: 'is truncated or corrupt',
  unreadable: 'could not be loaded from storage',
  imageUndecodable: 'is not an image that the system can decode',
  encrypted: 'is encrypted',
  tooLarge: 'exceeds the size limit in bytes',
  tooComplex: 'exceeds the limit of markup nodes or of lines',
  unpackedTooLarge: 'exceeds the unpacked size limit in bytes',
  tooManySongs: 'exceeds the song count limit',
  bodyTooLong: 'has a song body that exceeds the length limit in characters',
  missingPages: 'is a backup that lacks the image of a page',
  newerBackupVersion: 'has a backup format version above the supported one',
  tooManyPages: 'exceeds the page count limit',
  pdfLocked: 'is a PDF that needs a password',
  tooManyScannedPages: 'has more consecutive scanned pages than the page limit of a song',
  pdfReaderOutdated: 'cannot be read, because the WebView lacks a feature of pdf.js',
  pdfReaderNotResponding: 'was not read, because the WebView stopped answering',
} as const;

export type ImportErrorCode = keyof typeof ERROR_DESCRIPTIONS;

interface ImportErrorDetails {
  limit?: number;
  songTitle?: string;
  cause?: unknown;
}

/** Why a file, or one song in it, was not imported. The app builds the user's message from the fields. */
export class ImportError extends Error {
  readonly code: ImportErrorCode;
  /** The file's name, a ZIP entry's path or a page's URL. Empty for pasted text. */
  readonly fileName: string;
  /** The exceeded limit, in the unit that `code` implies. */
  readonly limit: number | undefined;
  /** Set when the failure concerns one song whose title is known. */
  readonly songTitle: string | undefined;

  constructor(code: ImportErrorCode, fileName: string, { limit, songTitle, cause }: ImportErrorDetails = {}) {
    const limitSuffix = limit === undefined ? '' : ` (${limit})`;
    super(`${fileName || 'The text'} ${ERROR_DESCRIPTIONS[code]}${limitSuffix}`, { cause });
    this.name = 'ImportError';
    this.code = code;
    this.fileName = fileName;
    this.limit = limit;
    this.songTitle = songTitle;
  }
}
