import {
  formatSymbol,
  splitRaisedSuffix,
  type DisplayLine,
  type DisplaySegment,
  type DisplaySymbol,
  type MonospaceLine,
} from '@setlist/chords';

import { PRINT_WIDTH, escapeHtml, renderText } from './html.ts';

/** In points. */
const COLUMN_GAP = 22;
const CHORUS_INDENT = 12;

// A chord and its syllable share one inline block, which no page break can enter. WebKit ignores
// `break-after: avoid`, so a label is kept with its first line by a common parent instead. Line heights are
// whole pixels, because fractions put the blocks of one line on different baselines.
export const SHEET_STYLES = `
.sheet { padding-top: 12pt; }
.two-columns { column-count: 2; column-gap: ${COLUMN_GAP}pt; column-fill: auto; }
.stanza + .stanza { margin-top: 12pt; }
.short, .opening, .line, .tablature { break-inside: avoid; }
.chorus { border-left: 1.5pt solid var(--accent); padding-left: 10pt; }
.label { padding-bottom: 2pt; color: var(--muted); font-size: 8.5pt; font-weight: 700; letter-spacing: 0.08em; text-transform: uppercase; }
.comment { color: var(--muted); font-size: 10pt; font-style: italic; }
.line { padding: 0 0 1.5pt 1em; text-indent: -1em; line-height: 20px; white-space: pre-wrap; }
.line * { text-indent: 0; }
.word, .segment { display: inline-block; max-width: 100%; }
.chord, .mark { display: block; padding-right: 0.5em; font-size: 10.5pt; line-height: 16px; }
.chord { color: var(--accent); font-weight: 700; }
.mark { color: var(--muted); }
.chord sup { font-size: 0.72em; line-height: 0; }
.progression > * { display: inline-block; padding: 1pt 1em 1pt 0; }
.tablature { padding: 2pt 0; font-family: Menlo, 'Roboto Mono', monospace; line-height: 1.2; white-space: pre-wrap; }
.staff-chords { color: var(--accent); font-weight: 700; }
`;

/** A longer stanza may break across pages, because moving it whole would leave much of a page empty. */
const MAX_UNBROKEN_LINE_COUNT = 7;
/** About the number of lines with chords that one column holds, and of characters in half a page's width. */
const LINES_PER_COLUMN = 26;
const NARROW_LYRIC_LENGTH = 44;
const NARROW_TABLATURE_LENGTH = 60;
const MAX_WRAPPED_LINE_SHARE = 0.12;
const MONOSPACE_CHARACTER_WIDTH = 0.61;
const MAX_TABLATURE_FONT_SIZE = 9;
const MIN_TABLATURE_FONT_SIZE = 5;

/** What differs between the documents that hold a sheet. */
export interface SheetTarget {
  labelTagName: 'h2' | 'h3';
  /** Returns the HTML attributes of a tablature block that is `columnWidth` points wide on paper. */
  getTablatureAttributes(lines: readonly MonospaceLine[], columnWidth: number): string;
  /** Returns the HTML of a line of chords as a grid of bars, or undefined to write it as it was typed. */
  renderBars?(symbols: readonly DisplaySymbol[]): string | undefined;
}

interface SheetLayout extends SheetTarget {
  columnWidth: number;
}

export function renderSymbol(symbol: DisplaySymbol): string {
  const parts = splitRaisedSuffix(symbol);
  if (!parts) return renderText('span', symbol.chord ? 'chord' : 'mark', formatSymbol(symbol));
  const [before, suffix, after] = [
    symbol.textBefore + parts.root,
    parts.suffix,
    parts.bass + symbol.textAfter,
  ].map(escapeHtml);
  return `<span class="chord">${before}<sup>${suffix}</sup>${after}</span>`;
}

/** Splits `segment` into words. The symbol keeps as many as it covers, so that it does not stretch the lyrics. */
function splitSegment({ symbol, text }: DisplaySegment): DisplaySegment[] {
  const words = text.split(/(?<=\s)(?=\S)/);
  const coveredLength = symbol ? 2 * formatSymbol(symbol).length + 1 : 0;
  let coveredText = words.shift() ?? '';
  while (words.length > 0 && coveredText.length < coveredLength) coveredText += words.shift();
  return [{ symbol, text: coveredText || ' ' }, ...words.map((word) => ({ symbol: undefined, text: word }))];
}

function renderSegment({ symbol, text }: DisplaySegment): string {
  return symbol
    ? `<span class="segment">${renderSymbol(symbol)}${escapeHtml(text)}</span>`
    : escapeHtml(text);
}

/** Groups the pieces of a word that a chord divides, so that a line wraps between words only. */
function renderLyrics(segments: readonly DisplaySegment[]): string {
  const words: string[][] = [[]];
  for (const piece of segments.flatMap(splitSegment)) {
    words.at(-1)?.push(renderSegment(piece));
    if (piece.text.endsWith(' ')) words.push([]);
  }
  return words
    .map((pieces) => (pieces.length > 1 ? `<span class="word">${pieces.join('')}</span>` : pieces.join('')))
    .join('');
}

function getTablatureLength(lines: readonly MonospaceLine[]): number {
  return lines.reduce((maxLength, line) => Math.max(maxLength, line.text.length), 1);
}

function getFittingSizeAttribute(lines: readonly MonospaceLine[], columnWidth: number): string {
  const fittingSize = (columnWidth - CHORUS_INDENT) / (getTablatureLength(lines) * MONOSPACE_CHARACTER_WIDTH);
  const fontSize = Math.max(MIN_TABLATURE_FONT_SIZE, Math.min(MAX_TABLATURE_FONT_SIZE, fittingSize));
  return `style="font-size: ${fontSize.toFixed(1)}pt"`;
}

const PRINT_TARGET: SheetTarget = { labelTagName: 'h2', getTablatureAttributes: getFittingSizeAttribute };

function renderTablature(lines: readonly MonospaceLine[], layout: SheetLayout): string {
  const attributes = layout.getTablatureAttributes(lines, layout.columnWidth);
  const rows = lines.map((line) => renderText('div', line.isChordLine ? 'staff-chords' : 'staff', line.text));
  return `<div class="tablature" ${attributes}>${rows.join('')}</div>`;
}

function renderLine(line: DisplayLine, layout: SheetLayout): string {
  switch (line.kind) {
    case 'lyrics':
      return `<div class="line">${renderLyrics(line.segments)}</div>`;
    case 'chords':
      return (
        layout.renderBars?.(line.symbols) ??
        `<div class="line progression">${line.symbols.map(renderSymbol).join('')}</div>`
      );
    case 'section':
      return renderText(layout.labelTagName, 'label', line.text);
    case 'comment':
      return renderText('div', 'line comment', line.text);
    case 'tablature':
      return renderTablature(line.lines, layout);
    case 'gap':
      return '';
  }
}

function renderStanza(lines: readonly DisplayLine[], layout: SheetLayout): string {
  const openingLineCount = lines.findIndex((line) => line.kind !== 'section' && line.kind !== 'comment') + 1;
  const lineHtmls = lines.map((line) => renderLine(line, layout));
  const opening = `<div class="opening">${lineHtmls.slice(0, openingLineCount).join('')}</div>`;
  const isShort = lines.length <= MAX_UNBROKEN_LINE_COUNT && lines.every((line) => line.kind !== 'tablature');
  const className = ['stanza', lines[0]?.isChorus && 'chorus', isShort && 'short'].filter(Boolean).join(' ');
  return `<section class="${className}">${opening}${lineHtmls.slice(openingLineCount).join('')}</section>`;
}

/** A sheet that overflows one page gets two columns, which saves page turns, if its lines are short enough. */
function shouldUseTwoColumns(lines: readonly DisplayLine[]): boolean {
  const hasWideTablature = lines.some(
    (line) => line.kind === 'tablature' && getTablatureLength(line.lines) > NARROW_TABLATURE_LENGTH,
  );
  const wideLyrics = lines.filter(
    (line) =>
      line.kind === 'lyrics' &&
      line.segments.map((segment) => segment.text).join('').length > NARROW_LYRIC_LENGTH,
  );
  return (
    lines.length > LINES_PER_COLUMN &&
    !hasWideTablature &&
    wideLyrics.length <= MAX_WRAPPED_LINE_SHARE * lines.length
  );
}

export function renderSheet(lines: readonly DisplayLine[], target: SheetTarget = PRINT_TARGET): string {
  const stanzas: DisplayLine[][] = [[]];
  for (const line of lines) {
    if (line.kind === 'gap') stanzas.push([]);
    else stanzas.at(-1)?.push(line);
  }
  const hasTwoColumns = shouldUseTwoColumns(lines);
  const columnWidth = hasTwoColumns ? (PRINT_WIDTH - COLUMN_GAP) / 2 : PRINT_WIDTH;
  const stanzasHtml = stanzas.map((stanza) => renderStanza(stanza, { ...target, columnWidth })).join('\n');
  return `<div class="${hasTwoColumns ? 'sheet two-columns' : 'sheet'}">${stanzasHtml}</div>`;
}
