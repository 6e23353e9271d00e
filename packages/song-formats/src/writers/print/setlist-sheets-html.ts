import {
  buildSetlistRows,
  formatHeading,
  formatLineup,
  formatRemarks,
  type SetlistRow,
} from '../setlist-rows.ts';
import type { ExportLabels, ExportSetlist } from '../types.ts';
import { renderDocument, renderText } from './html.ts';
import { SONG_STYLES, renderSong } from './song-html.ts';

const STYLES = `${SONG_STYLES}
article { break-before: page; }
.contents-heading { padding: 14pt 0 3pt; color: var(--accent); font-size: 9pt; letter-spacing: 0.08em; text-transform: uppercase; break-after: avoid; }
.contents-row { display: flex; align-items: baseline; padding: 5pt 0; border-bottom: 0.5pt solid var(--rule); break-inside: avoid; }
.position { flex: none; width: 26pt; color: var(--muted); }
.contents-title { font-weight: 700; }
.contents-artist { color: var(--muted); font-size: 10pt; }
.contents-remarks { color: var(--muted); font-size: 9.5pt; font-style: italic; }
.contents-key { flex: none; width: 44pt; color: var(--accent); font-weight: 700; text-align: right; }
`;

function renderContentsRow(row: SetlistRow): string {
  if (row.kind === 'heading') return renderText('h2', 'contents-heading', formatHeading(row));
  return [
    `<div class="contents-row"><span class="position">${row.position}</span><div class="names">`,
    renderText('span', 'contents-title', row.song.title),
    '&ensp;',
    renderText('span', 'contents-artist', row.song.artistName),
    renderText('p', 'contents-remarks', formatRemarks(row)),
    '</div>',
    renderText('span', 'contents-key', row.key),
    '</div>',
  ].join('');
}

function renderSongs(setlistName: string, rows: readonly SetlistRow[], labels: ExportLabels): string[] {
  const songCount = rows.filter((row) => row.kind === 'song').length;
  return rows.flatMap((row, index) => {
    if (row.kind === 'heading') return [];
    const heading = rows.slice(0, index).findLast((earlierRow) => earlierRow.kind === 'heading');
    const overline = [`${row.position}/${songCount}`, setlistName, heading?.title]
      .filter(Boolean)
      .join(' · ');
    return renderSong(row.song, row.view, labels, { overline, note: row.note });
  });
}

/** Returns a document with the running order, then every sheet in its setlist key, each starting a page. */
export function formatSetlistAsSheetsHtml(setlist: ExportSetlist, labels: ExportLabels): string {
  const rows = buildSetlistRows(setlist, labels);
  const bodyHtml = [
    '<header><div class="names">',
    renderText('h1', 'title', setlist.name),
    renderText('p', 'subtitle', setlist.subtitle),
    '</div></header>',
    renderText('p', 'note', formatLineup(setlist)),
    renderText('p', 'note', setlist.notes),
    ...rows.map(renderContentsRow),
    ...renderSongs(setlist.name, rows, labels),
  ];
  return renderDocument(setlist.name, STYLES, bodyHtml.join('\n'));
}
