import { minBy } from 'es-toolkit/array/minBy';
import { clamp } from 'es-toolkit/math/clamp';

import { paginateSheet, type SheetPage } from './paginate-sheet.ts';
import { getLinePositionAtOffset, getOffsetOfLinePosition } from './sheet-position.ts';
import type { RowRange, SheetLayout } from './types.ts';

/** The space between two pages, which holds their divider. */
export const PAGE_GAP = 40;
/** A column may be this much taller than an even share of the sheet, so that it can end between sections. */
const COLUMN_SLACK_RATIOS = [1.25, 1.5];

export interface StackedPage extends SheetPage {
  offset: number;
  /** The height of the tallest column. */
  height: number;
}

/** A sheet as it scrolls: one column of rows, or `pages` of columns, one under another. */
export interface SheetFlow {
  layout: SheetLayout;
  height: number;
  pages?: StackedPage[];
}

/** Returns the offset of the column's first row in `layout`. */
function getColumnTop({ rows }: SheetLayout, column: RowRange | undefined): number {
  return rows[column?.startIndex ?? 0]?.offset ?? 0;
}

function measureColumn(layout: SheetLayout, column: RowRange): number {
  const lastRow = layout.rows[column.endIndex - 1];
  return lastRow ? lastRow.offset + lastRow.height - getColumnTop(layout, column) : 0;
}

function countSplitSections({ rows }: SheetLayout, pages: readonly SheetPage[]): number {
  return pages.flatMap(({ columns }) => columns).filter(({ startIndex }) => !rows[startIndex]?.isSectionStart)
    .length;
}

/** Returns the fewest pages of at most `maxHeight`, with columns of a similar height that split few sections. */
function paginateEvenly(layout: SheetLayout, columnCount: number, maxHeight: number): SheetPage[] {
  const paginate = (height: number): SheetPage[] =>
    paginateSheet(layout, { height, headerHeight: 0, columnCount });
  const fullPages = paginate(maxHeight);
  const evenHeight = layout.height / (fullPages.length * columnCount);
  const candidates = COLUMN_SLACK_RATIOS.map((ratio) =>
    paginate(clamp(ratio * evenHeight, maxHeight / 2, maxHeight)),
  ).filter((pages) => pages.length === fullPages.length);
  return minBy(candidates, (pages) => countSplitSections(layout, pages)) ?? fullPages;
}

/** With several columns, each page fits `viewportHeight`, so that the player never scrolls back for a column. */
export function buildSheetFlow(layout: SheetLayout, columnCount: number, viewportHeight: number): SheetFlow {
  if (columnCount === 1) return { layout, height: layout.height };
  const pages: StackedPage[] = [];
  let offset = 0;
  for (const page of paginateEvenly(layout, columnCount, viewportHeight - PAGE_GAP)) {
    const height = Math.max(0, ...page.columns.map((column) => measureColumn(layout, column)));
    pages.push({ ...page, offset, height });
    offset += height + PAGE_GAP;
  }
  return { layout, pages, height: offset - PAGE_GAP };
}

/** Returns the line position at `offset`, in the first column. */
export function getFlowLinePosition({ layout, pages }: SheetFlow, offset: number): number {
  const page = pages?.findLast((candidate) => candidate.offset <= offset);
  const layoutOffset = page ? getColumnTop(layout, page.columns[0]) + offset - page.offset : offset;
  return getLinePositionAtOffset(layout, layoutOffset);
}

/** Returns the offset of `linePosition`, in whichever column holds it. */
export function getFlowOffset({ layout, pages }: SheetFlow, linePosition: number): number {
  const layoutOffset = getOffsetOfLinePosition(layout, linePosition);
  const page = pages?.findLast((candidate) => candidate.linePosition <= linePosition);
  const column = page?.columns.findLast((candidate) => getColumnTop(layout, candidate) <= layoutOffset);
  return page ? page.offset + layoutOffset - getColumnTop(layout, column) : layoutOffset;
}
