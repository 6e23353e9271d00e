import { splitIntoBars, type Bar, type DisplaySymbol } from '@setlist/chords';
import { chunk } from 'es-toolkit/array/chunk';
import { sumBy } from 'es-toolkit/math/sumBy';

import type { SheetMetrics } from './sheet-metrics.ts';
import { measureSymbol, measureText } from './text-width.ts';
import type { BarsContent } from './types.ts';

/** In ems of the chord font. Short bars stretch to this width, so that the cells of consecutive lines align. */
const PREFERRED_CELL_WIDTH = 5.5;
export const BAR_RULE_WIDTH = 2;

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
