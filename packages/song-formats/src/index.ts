export { convertDraftToSongFields } from './draft/song-draft.ts';
export { ImportError, type ImportErrorCode } from './import-error.ts';
export { IMPORT_LIMITS, getFileSizeLimit } from './import-limits.ts';
export { importSongFile, importSongFileInSteps, type ImportResult } from './import-song-file.ts';
export { importSongPage } from './import-song-page.ts';
export type { ImportItem, ImportStep } from './import-step.ts';
export { importSongText } from './readers/text.ts';
export type * from './types.ts';
