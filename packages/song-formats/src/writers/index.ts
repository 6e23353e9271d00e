// Also exported as `@setlist/song-formats/writers`, which loads without the ZIP and HTML libraries of the importers.
export { arrangeSong, describeCapo, type ArrangedSong } from './arrange-song.ts';
export { buildExportFileName } from './export-file-name.ts';
export { escapeHtml, PRINT_MARGIN } from './print/html.ts';
export { formatSetlistAsFloorHtml } from './print/setlist-floor-html.ts';
export { formatSetlistAsSheetsHtml } from './print/setlist-sheets-html.ts';
export { renderSheet, renderSymbol, type SheetTarget } from './print/sheet-html.ts';
export { formatSongAsHtml } from './print/song-html.ts';
export { formatHeading } from './setlist-rows.ts';
export { formatSetlistAsText } from './setlist-text.ts';
export { formatSongAsChordPro } from './song-chordpro.ts';
export { formatSongAsText } from './song-text.ts';
export type * from './types.ts';
