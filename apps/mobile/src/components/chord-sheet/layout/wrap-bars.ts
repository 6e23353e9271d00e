import { formatSymbol, type DisplaySymbol } from '@setlist/chords';
import { chunk } from 'es-toolkit/array/chunk';
import { sumBy } from 'es-toolkit/math/sumBy';

import type { SheetMetrics } from './sheet-metrics.ts';
import { measureSymbol, measureText } from './text-width.ts';
import type { Bar, BarsContent, RowSymbol } from './types.ts';

const BAR_LINE_PATTERN = /(:?\|+:?)/;
const UP_TO_LAST_BAR_LINE_PATTERN = /^.*\|:?/;
const EMPTY_MARK = { chord: undefined, degree: undefined, isFlagged: false, textBefore: '', textAfter: '' };
/** In ems of the chord font. Short bars stretch to this width, so that the cells of consecutive lines align. */
const PREFERRED_CELL_WIDTH = 5.5;
export const BAR_RULE_WIDTH = 2;

/** Splits `text` into its bar lines, which are strings, and the marks between them. */
function splitMarks(text: string): (RowSymbol | string)[] {
  return text
    .split(BAR_LINE_PATTERN)
    .filter((part) => part !== '')
    .map((part) => (part.includes('|') ? part : { ...EMPTY_MARK, text: part }));
}

/** Returns `symbol` and the bar lines that touch it, in order. */
function detachBarLines(symbol: DisplaySymbol): (RowSymbol | string)[] {
  const { text, textBefore, textAfter } = symbol;
  if (!formatSymbol(symbol).includes('|')) return [symbol];
  if (!symbol.chord && !symbol.isFlagged) return splitMarks(text);
  const touchingBefore = textBefore.replace(UP_TO_LAST_BAR_LINE_PATTERN, '');
  const touchingAfter = textAfter.split(BAR_LINE_PATTERN)[0] ?? '';
  return [
    ...splitMarks(textBefore.slice(0, textBefore.length - touchingBefore.length)),
    { ...symbol, textBefore: touchingBefore, textAfter: touchingAfter, source: symbol },
    ...splitMarks(textAfter.slice(touchingAfter.length)),
  ];
}

/** `remark` is what follows the last bar line and has no chord, such as `(2x)`. */
function splitIntoBars(symbols: readonly DisplaySymbol[]): { bars: Bar[]; remark: DisplaySymbol[] } {
  const bars: Bar[] = [];
  let bar: Bar = { symbols: [], startsRepeat: false, endsRepeat: false };
  for (const item of symbols.flatMap(detachBarLines)) {
    if (typeof item !== 'string') {
      bar.symbols.push(item);
      continue;
    }
    if (bar.symbols.length > 0) bars.push({ ...bar, endsRepeat: item.startsWith(':') });
    bar = { symbols: [], startsRepeat: item.endsWith(':'), endsRepeat: false };
  }
  const isLastBarOpen = bar.symbols.some(({ chord, text }) => chord !== undefined || text === '%');
  return isLastBarOpen ? { bars: [...bars, bar], remark: [] } : { bars, remark: bar.symbols };
}

/** Includes a rule and the padding on both sides. */
function measureCell(symbols: readonly DisplaySymbol[], metrics: SheetMetrics): number {
  const symbolsWidth = sumBy(symbols, (symbol) => measureSymbol(symbol, metrics) + metrics.chordSpacing);
  return BAR_RULE_WIDTH + 2 * metrics.barPadding + symbolsWidth - metrics.chordSpacing;
}

function measureBar({ symbols, startsRepeat, endsRepeat }: Bar, metrics: SheetMetrics): number {
  const repeatMarkWidth = measureText(':', 'bold', metrics.chord.fontSize) + metrics.barPadding / 2;
  return measureCell(symbols, metrics) + (Number(startsRepeat) + Number(endsRepeat)) * repeatMarkWidth;
}

/** Phrases are usually 2, 4 or 8 bars long, so a line wraps at such a count unless 3 divides it. */
function getBarsPerRow(barCount: number, maxCount: number): number {
  if (barCount <= maxCount) return barCount;
  if (maxCount === 3 && barCount % 3 === 0) return 3;
  return 2 ** Math.floor(Math.log2(maxCount));
}

/** Returns the rows of a grid of equal cells. Undefined if `symbols` is not several bars, or one exceeds `maxWidth`. */
export function wrapBars(
  symbols: readonly DisplaySymbol[],
  maxWidth: number,
  metrics: SheetMetrics,
): BarsContent[] | undefined {
  const { bars, remark } = splitIntoBars(symbols);
  if (bars.length < 2) return undefined;
  const gridWidth = maxWidth - (remark.length > 0 ? measureCell(remark, metrics) : BAR_RULE_WIDTH);
  const minCellWidth = bars.reduce((width, bar) => Math.max(width, measureBar(bar, metrics)), 0);
  if (minCellWidth > gridWidth) return undefined;

  const barsPerRow = getBarsPerRow(bars.length, Math.floor(gridWidth / minCellWidth));
  const preferredWidth = Math.max(minCellWidth, PREFERRED_CELL_WIDTH * metrics.chord.fontSize);
  const cellWidth = Math.min(preferredWidth, gridWidth / barsPerRow);
  return chunk(bars, barsPerRow).map((rowBars, index, rows) => ({
    kind: 'bars',
    bars: rowBars,
    cellWidth,
    remark: index === rows.length - 1 ? remark : [],
  }));
}
