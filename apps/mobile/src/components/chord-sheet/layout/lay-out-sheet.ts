import type { DisplayLine, DisplaySegment, MonospaceLine } from '@setlist/chords';
import { chunk } from 'es-toolkit/array/chunk';

import {
  CHORUS_INDENT,
  MONOSPACE_WIDTH_RATIO,
  TABLATURE_PADDING,
  getSheetMetrics,
  type SheetMetrics,
} from './sheet-metrics.ts';
import { measureSymbol, measureText } from './text-width.ts';
import type { RowContent, SheetLayout, SheetRow } from './types.ts';
import { wrapBars } from './wrap-bars.ts';
import { wrapSegments } from './wrap-segments.ts';
import { getColumnCount, wrapTablature } from './wrap-tablature.ts';

export interface LayoutOptions {
  /** Width available to the rows, without the screen's margins. */
  width: number;
  fontSize: number;
  /** The system text scale. */
  fontScale: number;
  /** Breaks a bar of tablature that is wider than `width`, where the player cannot scroll it. */
  splitsWideBars?: boolean;
}

interface SizedContent {
  content: RowContent;
  height: number;
}

/** Leaves room for the rounding of each text view to whole pixels. */
const USABLE_WIDTH_RATIO = 0.985;
/** Bounds the height of one row when staves follow each other with no blank line. Holds four guitar staves. */
const MAX_TABLATURE_LINES_PER_ROW = 25;
const FIGURE_SPACE = '\u2007';
const MAX_REST_LENGTH = 4;

/**
 * A chord over several spaces is played before the next word is sung. Inter's space is half as wide as the
 * author's monospace one, so figure spaces keep the rest visible.
 */
function widenLeadingRest(segment: DisplaySegment): DisplaySegment {
  if (!segment.text.startsWith('  ')) return segment;
  const words = segment.text.trimStart();
  const restLength = words === '' ? 1 : Math.min(segment.text.length - words.length, MAX_REST_LENGTH);
  return { symbol: segment.symbol, text: FIGURE_SPACE.repeat(restLength) + words };
}

function layOutSegments(
  segments: readonly DisplaySegment[],
  symbolSpacing: number,
  maxWidth: number,
  metrics: SheetMetrics,
): SizedContent[] {
  const rows = wrapSegments(segments, {
    maxWidth,
    indent: metrics.wrappedRowIndent,
    symbolSpacing,
    minJoinerWidth: metrics.minJoinerWidth,
    measureLyrics: (text) => measureText(text, 'regular', metrics.lyrics.fontSize),
    measureSymbol: (symbol) => measureSymbol(symbol, metrics),
  });
  return rows.map(({ segments: rowSegments, indent }) => {
    const hasSymbols = rowSegments.some((segment) => segment.symbol !== undefined);
    const hasLyrics = rowSegments.some((segment) => segment.text.trim() !== '');
    return {
      content: { kind: 'segments', segments: rowSegments, hasSymbols, hasLyrics, symbolSpacing, indent },
      height: (hasSymbols ? metrics.chord.lineHeight : 0) + (hasLyrics ? metrics.lyrics.lineHeight : 0),
    };
  });
}

function wrapText(text: string, maxWidth: number, measureLyrics: (text: string) => number): string[] {
  const options = {
    maxWidth,
    indent: 0,
    symbolSpacing: 0,
    minJoinerWidth: 0,
    measureLyrics,
    measureSymbol: () => 0,
  };
  return wrapSegments([{ symbol: undefined, text }], options)
    .flatMap(({ segments }) => segments)
    .map((segment) => segment.text);
}

function layOutSection(
  line: Extract<DisplayLine, { kind: 'section' }>,
  maxWidth: number,
  { section }: SheetMetrics,
): SizedContent[] {
  return wrapText(
    line.text,
    maxWidth,
    (text) => measureText(text.toUpperCase(), 'bold', section.fontSize) + text.length * section.letterSpacing,
  ).map((text) => ({
    content: { kind: 'section', text, isSegue: line.isSegue },
    height: section.lineHeight,
  }));
}

function layOutComment(commentText: string, maxWidth: number, { comment }: SheetMetrics): SizedContent[] {
  return wrapText(commentText, maxWidth, (text) => measureText(text, 'regular', comment.fontSize)).map(
    (text) => ({ content: { kind: 'comment', text }, height: comment.lineHeight }),
  );
}

function layOutTablature(
  allLines: readonly MonospaceLine[],
  maxWidth: number,
  { tablature }: SheetMetrics,
  splitsWideBars: boolean,
): SizedContent[] {
  const columnWidth = tablature.fontSize * MONOSPACE_WIDTH_RATIO;
  const maxColumnCount = Math.floor((maxWidth - 2 * TABLATURE_PADDING) / columnWidth);
  return chunk(allLines, MAX_TABLATURE_LINES_PER_ROW)
    .flatMap((staff) => wrapTablature(staff, maxColumnCount, splitsWideBars))
    .map((lines) => ({
      content: { kind: 'tablature', lines, isWiderThanRow: getColumnCount(lines) > maxColumnCount },
      height: lines.length * tablature.lineHeight + 2 * TABLATURE_PADDING,
    }));
}

function layOutLine(
  line: DisplayLine,
  maxWidth: number,
  metrics: SheetMetrics,
  splitsWideBars: boolean,
): SizedContent[] {
  switch (line.kind) {
    case 'lyrics':
      return layOutSegments(line.segments.map(widenLeadingRest), metrics.chordSpacing, maxWidth, metrics);
    case 'chords': {
      const barRows = wrapBars(line.symbols, maxWidth, metrics);
      if (barRows) return barRows.map((content) => ({ content, height: metrics.chord.lineHeight }));
      const segments = line.symbols.map((symbol) => ({ symbol, text: '' }));
      return layOutSegments(segments, metrics.chordOnlySpacing, maxWidth, metrics);
    }
    case 'section':
      return layOutSection(line, maxWidth, metrics);
    case 'comment':
      return layOutComment(line.text, maxWidth, metrics);
    case 'tablature':
      return layOutTablature(line.lines, maxWidth, metrics, splitsWideBars);
    case 'gap':
      return [{ content: { kind: 'gap' }, height: metrics.gapHeight }];
  }
}

/** Returns the space between `content` and the next row of the same line. */
function getContinuationSpacing({ kind }: RowContent, metrics: SheetMetrics): number {
  if (kind === 'segments') return metrics.wrappedRowSpacing;
  return kind === 'bars' || kind === 'tablature' ? metrics.lineSpacing : 0;
}

/** Breaks `lines` into rows whose heights and offsets are exact, without rendering them. */
export function layOutSheet(
  lines: readonly DisplayLine[],
  { width, fontSize, fontScale, splitsWideBars = false }: LayoutOptions,
): SheetLayout {
  const metrics = getSheetMetrics(fontSize, fontScale);
  const rows: SheetRow[] = [];
  let offset = 0;
  let isSectionStart = true;
  let textLineCount = 0;
  let wrappedLineCount = 0;
  for (const line of lines) {
    const { sourceLineIndex, isChorus } = line;
    const maxWidth = Math.max(1, (width - (isChorus ? CHORUS_INDENT : 0)) * USABLE_WIDTH_RATIO);
    let spacing = line.kind === 'gap' || line.kind === 'section' ? 0 : metrics.lineSpacing;
    const contents = layOutLine(line, maxWidth, metrics, splitsWideBars);
    if (line.kind === 'lyrics' || line.kind === 'chords') {
      textLineCount += 1;
      if (contents.length > 1) wrappedLineCount += 1;
    }
    for (const { content, height } of contents) {
      rows.push({ content, offset, height: spacing + height, sourceLineIndex, isChorus, isSectionStart });
      offset += spacing + height;
      spacing = getContinuationSpacing(content, metrics);
      isSectionStart = content.kind === 'gap';
    }
  }
  return {
    rows,
    width,
    height: offset,
    fontSize,
    metrics,
    wrappedLineRatio: wrappedLineCount / Math.max(1, textLineCount),
  };
}
