import { buildDisplayLines } from '@setlist/chords';

import { arrangeSong, describeCapo, formatKeys } from '../arrange-song.ts';
import type { ExportLabels, ExportSong, ExportView } from '../types.ts';
import { DIAGRAM_STYLES, renderDiagrams } from './diagrams-html.ts';
import { renderDocument, renderText } from './html.ts';
import { PAGE_STYLES, renderPages } from './pages-html.ts';
import { SHEET_STYLES, renderSheet } from './sheet-html.ts';

export const SONG_STYLES = `${SHEET_STYLES}${PAGE_STYLES}${DIAGRAM_STYLES}
@page { @bottom-right { content: counter(page); color: #6a6257; font: 8.5pt sans-serif; } }
header { display: flex; align-items: flex-end; padding-bottom: 9pt; border-bottom: 1pt solid var(--text); break-inside: avoid; }
.names { flex: 1; min-width: 0; }
.overline { padding-bottom: 4pt; color: var(--muted); font-size: 9pt; }
.title { font-size: 22pt; line-height: 1.15; letter-spacing: -0.01em; }
.subtitle { padding-top: 2pt; color: var(--muted); font-size: 12pt; }
.fact { padding-left: 18pt; white-space: nowrap; }
.fact-name { color: var(--muted); font-size: 7.5pt; letter-spacing: 0.08em; text-transform: uppercase; }
.fact-value { font-size: 12pt; font-weight: 700; }
.note { margin-top: 9pt; font-size: 10.5pt; font-style: italic; white-space: pre-wrap; }
`;

/** Where a song stands in a setlist. */
interface SetlistContext {
  overline?: string;
  note?: string;
}

function renderFact(name: string, value: string | number | null): string {
  if (!value) return '';
  return `<dl class="fact">${renderText('dt', 'fact-name', name)}${renderText('dd', 'fact-value', String(value))}</dl>`;
}

export function renderSong(
  song: ExportSong,
  view: ExportView,
  labels: ExportLabels,
  context: SetlistContext = {},
): string {
  const arrangedSong = arrangeSong(song, view);
  const { lines, notation, capoFret } = arrangedSong;
  const { sectionNames, directiveNames } = labels;
  const hasPages = song.pages.length > 0;
  const isTransposed = Boolean(view.transpose || view.instrumentSemitones);
  return [
    '<article><header><div class="names">',
    renderText('p', 'overline', context.overline),
    renderText('h1', 'title', song.title),
    renderText('p', 'subtitle', song.artistName),
    '</div>',
    renderFact(labels.key, formatKeys(arrangedSong, labels)),
    capoFret === 0 ? '' : renderFact(...describeCapo(capoFret, labels)),
    renderFact('BPM', song.bpm),
    renderFact('', song.timeSignature),
    '</header>',
    renderText('p', 'note', context.note),
    renderText('p', 'note', hasPages && isTransposed ? labels.fixedKeyPages : undefined),
    view.diagrams && notation === 'chords' ? renderDiagrams(lines, view.diagrams) : '',
    hasPages && song.body.trim() === ''
      ? ''
      : renderSheet(buildDisplayLines(lines, { notation, sectionNames, directiveNames })),
    renderPages(song, labels),
    '</article>',
  ].join('');
}

/** Returns `song` as a document for printing, in the key and notation of `view`. */
export function formatSongAsHtml(song: ExportSong, view: ExportView, labels: ExportLabels): string {
  return renderDocument(song.title, SONG_STYLES, renderSong(song, view, labels));
}
