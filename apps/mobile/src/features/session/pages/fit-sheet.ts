import type { DisplayLine } from '@setlist/chords';
import { clamp } from 'es-toolkit/math/clamp';
import { memoize } from 'es-toolkit/function/memoize';
import { range } from 'es-toolkit/math/range';

import { findLargestSize, takeSample } from '../../../components/chord-sheet/layout/fit-font-size.ts';
import { layOutSheet } from '../../../components/chord-sheet/layout/lay-out-sheet.ts';
import {
  countColumns,
  getColumnWidth,
  paginateSheet,
  type SheetPage,
} from '../../../components/chord-sheet/layout/paginate-sheet.ts';
import type { SheetLayout } from '../../../components/chord-sheet/layout/types.ts';

const MAX_COLUMN_COUNT = 4;
/** In ems of the smallest size: about 30 characters. */
const MIN_COLUMN_WIDTH = 15;
/** The fraction of the font size that it is worth to go from every line wrapped to none. */
const WRAP_PENALTY = 0.3;
/** The fraction of the font size that it is worth to go from every column break inside a section to none. */
const SECTION_SPLIT_PENALTY = 0.3;

export interface FitOptions {
  width: number;
  height: number;
  headerHeight: number;
  minFontSize: number;
  maxFontSize: number;
  fontScale: number;
}

export interface FittedSheet {
  layout: SheetLayout;
  pages: SheetPage[];
  columnCount: number;
}

function buildPages(
  lines: readonly DisplayLine[],
  { width, height, headerHeight, fontScale }: FitOptions,
  columnCount: number,
  fontSize: number,
): FittedSheet {
  const columnWidth = getColumnWidth(width, columnCount);
  const layout = layOutSheet(lines, { width: columnWidth, fontSize, fontScale, splitsWideBars: true });
  return { layout, pages: paginateSheet(layout, { height, headerHeight, columnCount }), columnCount };
}

function listColumnCounts({ width, minFontSize, fontScale }: FitOptions): number[] {
  const maxCount = countColumns(width, MIN_COLUMN_WIDTH * minFontSize * fontScale);
  return range(1, clamp(maxCount, 1, MAX_COLUMN_COUNT) + 1);
}

/** Returns the font size, less the penalties for wrapped lines and split sections. */
function getScore({ layout, pages }: FittedSheet): number {
  const laterColumns = pages.flatMap(({ columns }) => columns).slice(1);
  const splitCount = laterColumns.filter(({ startIndex }) => !layout.rows[startIndex]?.isSectionStart).length;
  const splitRatio = splitCount / Math.max(1, laterColumns.length);
  return layout.fontSize * (1 - WRAP_PENALTY * layout.wrappedLineRatio - SECTION_SPLIT_PENALTY * splitRatio);
}

/** Returns the best size for the columns of `smallest`, among those that need no more pages than it does. */
function enlargeText(lines: readonly DisplayLine[], options: FitOptions, smallest: FittedSheet): FittedSheet {
  const getCandidate = memoize((fontSize: number) =>
    buildPages(lines, options, smallest.columnCount, fontSize),
  );
  const fits = (fontSize: number): boolean => getCandidate(fontSize).pages.length <= smallest.pages.length;
  let best = smallest;
  // A score never exceeds its font size, so no size below the best score can win.
  const largestSize = findLargestSize(options.minFontSize, options.maxFontSize, fits);
  for (let size = largestSize; size > Math.max(options.minFontSize, getScore(best)); size--) {
    if (fits(size) && getScore(getCandidate(size)) > getScore(best)) best = getCandidate(size);
  }
  return best;
}

/**
 * Chooses the columns and the font size that show `lines` on the fewest pages, as large as those pages allow.
 * A very long sheet has `minFontSize` and the columns that suit its start, so that it is laid out only once.
 */
export function fitSheet(lines: readonly DisplayLine[], options: FitOptions): FittedSheet {
  const sample = takeSample(lines);
  const isWholeSheet = sample.length === lines.length;
  const candidates = listColumnCounts(options).map((count) =>
    buildPages(sample, options, count, options.minFontSize),
  );
  const minPageCount = Math.min(...candidates.map(({ pages }) => pages.length));
  const best = candidates
    .filter(({ pages }) => pages.length === minPageCount)
    .map((candidate) => (isWholeSheet ? enlargeText(lines, options, candidate) : candidate))
    .reduce((first, second) => (getScore(second) > getScore(first) ? second : first));
  return isWholeSheet ? best : buildPages(lines, options, best.columnCount, options.minFontSize);
}
