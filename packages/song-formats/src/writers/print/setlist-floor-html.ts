import {
  buildSetlistRows,
  formatHeading,
  formatLineup,
  formatRemarks,
  type SetlistRow,
} from '../setlist-rows.ts';
import type { ExportLabels, ExportSetlist } from '../types.ts';
import {
  COLUMN_GAP,
  HEADING_HEIGHT,
  KEY_WIDTH,
  REMARKS_HEIGHT,
  SONG_HEIGHT,
  estimateTextWidth,
  layOutFloorList,
  type FloorLayout,
} from './floor-layout.ts';
import { PRINT_HEIGHT, PRINT_WIDTH, escapeHtml, renderDocument, renderText } from './html.ts';

/** In points. The page is a little shorter than the printable area, because print engines round differently. */
const PAGE_HEIGHT = PRINT_HEIGHT - 8;
const HEADER_HEIGHT = 48;
const NOTES_FONT_SIZE = 11;
const NOTES_LINE_HEIGHT = 14;
/** At this scale a title has room for two lines in its row. */
const MIN_TITLE_SCALE = 0.58;

const STYLES = `
.page { height: ${PAGE_HEIGHT}pt; overflow: hidden; color: #000; }
header { height: ${HEADER_HEIGHT}pt; border-bottom: 2pt solid #000; }
.name, .subtitle, .heading-text, .remarks { overflow: hidden; text-overflow: ellipsis; white-space: nowrap; }
.name { font-size: 20pt; line-height: 25pt; }
.subtitle { color: var(--muted); font-size: 11pt; }
main { display: flex; gap: ${COLUMN_GAP}em; }
.column { flex: 1; min-width: 0; }
.heading { display: flex; align-items: flex-end; height: ${HEADING_HEIGHT}em; padding-bottom: 0.1em; border-bottom: 1pt solid #000; }
.heading-text { font-size: 0.58em; letter-spacing: 0.08em; text-transform: uppercase; }
.row { height: ${SONG_HEIGHT}em; border-bottom: 0.5pt solid var(--rule); }
.row.with-remarks { height: ${SONG_HEIGHT + REMARKS_HEIGHT}em; }
.song { display: flex; align-items: center; height: ${SONG_HEIGHT}em; font-weight: 700; }
.position { flex: none; }
.number { display: block; color: var(--muted); font-size: 0.6em; font-weight: 400; }
.title { display: -webkit-box; flex: 1; min-width: 0; margin-top: -0.15em; padding-top: 0.15em; overflow: hidden; line-height: 1.2; -webkit-box-orient: vertical; }
.key { flex: none; width: ${KEY_WIDTH}em; color: var(--accent); text-align: right; white-space: nowrap; }
.remarks { margin-top: -0.35em; font-size: 0.5em; font-style: italic; line-height: 1.25; }
.notes { padding-top: ${NOTES_LINE_HEIGHT}pt; font-size: ${NOTES_FONT_SIZE}pt; line-height: ${NOTES_LINE_HEIGHT}pt; }
`;

function renderRow(row: SetlistRow, { positionWidth, titleWidth }: FloorLayout): string {
  if (row.kind === 'heading')
    return `<div class="heading">${renderText('h2', 'heading-text', formatHeading(row))}</div>`;
  const scale = Math.max(MIN_TITLE_SCALE, Math.min(1, titleWidth / estimateTextWidth(row.song.title)));
  const titleStyle = `font-size: ${scale.toFixed(2)}em; -webkit-line-clamp: ${scale === MIN_TITLE_SCALE ? 2 : 1}`;
  const indent = `${positionWidth.toFixed(2)}em`;
  const remarks = renderText('p', 'remarks', formatRemarks(row));
  return [
    `<div class="${remarks ? 'row with-remarks' : 'row'}"><div class="song">`,
    `<span class="position" style="width: ${indent}"><span class="number">${row.position}</span></span>`,
    `<span class="title" style="${titleStyle}">${escapeHtml(row.song.title)}</span>`,
    renderText('span', 'key', row.key),
    `</div><div style="padding-left: ${indent}">${remarks}</div></div>`,
  ].join('');
}

function estimateNotesHeight(notes: string): number {
  if (notes === '') return 0;
  const lineCount = Math.ceil((estimateTextWidth(notes) * NOTES_FONT_SIZE) / PRINT_WIDTH);
  return (lineCount + 1) * NOTES_LINE_HEIGHT;
}

/** Returns one page, for A4 or Letter, with the titles and keys of `setlist` in the largest type that fits. */
export function formatSetlistAsFloorHtml(setlist: ExportSetlist, labels: ExportLabels): string {
  const notes = [formatLineup(setlist), setlist.notes?.trim()]
    .filter(Boolean)
    .join('\n')
    .replace(/[\r\n]+/g, ' · ');
  const listHeight = PAGE_HEIGHT - HEADER_HEIGHT - estimateNotesHeight(notes);
  const layout = layOutFloorList(buildSetlistRows(setlist, labels), PRINT_WIDTH, listHeight);
  const bodyHtml = [
    '<div class="page"><header>',
    renderText('h1', 'name', setlist.name),
    renderText('p', 'subtitle', setlist.subtitle),
    `</header><main style="font-size: ${layout.fontPoints.toFixed(2)}pt">`,
    ...layout.columns.map(
      (rows) => `<div class="column">${rows.map((row) => renderRow(row, layout)).join('\n')}</div>`,
    ),
    '</main>',
    renderText('p', 'notes', notes),
    '</div>',
  ];
  return renderDocument(setlist.name, STYLES, bodyHtml.join('\n'));
}
