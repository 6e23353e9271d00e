export type { SongViewFields } from './backup/backup-schema.ts';
export {
  createBackupWriter,
  exportLibrary,
  type ExportLibrary,
  type SongVersion,
} from './backup/write-backup.ts';
export { convertDraftToSongFields } from './draft/song-draft.ts';
export { ImportError, type ImportErrorCode } from './import-error.ts';
export { IMPORT_LIMITS, getFileSizeLimit, hasZipExtension } from './import-limits.ts';
export { importSongFile, importSongFileInSteps, importZipInSteps } from './import-song-file.ts';
export { buildPagesDraft } from './import-image.ts';
export { importSongPage } from './import-song-page.ts';
export type { ImportStep } from './import-step.ts';
export { importSongText } from './readers/text.ts';
export type * from './types.ts';
export * from './writers/index.ts';
export { importPdfPages, importPdfTextInSteps, type PdfImportResult } from './pdf/import-pdf.ts';
export { readPageText } from './pdf/page/read-page-text.ts';
export { buildScanDraft, countPages, listPageRanges } from './pdf/scan-draft.ts';
export type { PageRange, PageText, PdfGlyph, PdfPage } from './pdf/types.ts';
