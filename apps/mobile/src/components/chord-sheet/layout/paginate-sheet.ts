import { chunk } from 'es-toolkit/array/chunk';

import { getLinePositionAtOffset } from './sheet-position.ts';
import type { RowRange, SheetLayout, SheetRow } from './types.ts';

export const COLUMN_GAP = 32;

export interface PageShape {
  height: number;
  /** The part of the first page's `height` that is above its columns. */
  headerHeight: number;
  columnCount: number;
}

interface SheetColumn extends RowRange {
  /** Below 1 only for a single row that is taller than the column, such as a long tablature block. */
  scale: number;
}

export interface SheetPage {
  columns: SheetColumn[];
  /** The line position of the page's first row. */
  linePosition: number;
}

/** Rows that stay in one column. */
interface Block extends RowRange {
  top: number;
  bottom: number;
  isSectionStart: boolean;
}

/** Returns how many columns of at least `minColumnWidth` fit `width`. The result can be 0. */
export function countColumns(width: number, minColumnWidth: number): number {
  return Math.floor((width + COLUMN_GAP) / (minColumnWidth + COLUMN_GAP));
}

export function getColumnWidth(width: number, columnCount: number): number {
  return (width + COLUMN_GAP) / columnCount - COLUMN_GAP;
}

function getColumnHeight({ height, headerHeight, columnCount }: PageShape, columnIndex: number): number {
  return columnIndex < columnCount ? height - headerHeight : height;
}

/** The rows of one line stay together, and a label stays with the line after it. */
function continuesBlock(row: SheetRow, previousRow: SheetRow | undefined): boolean {
  if (!previousRow || previousRow.content.kind === 'gap') return false;
  if (previousRow.content.kind === 'section') return true;
  return row.sourceLineIndex === previousRow.sourceLineIndex && row.content.kind !== 'tablature';
}

/** Returns the blocks of `layout`, without its gaps. Only a block of one row can exceed `maxHeight`. */
function listBlocks({ rows }: SheetLayout, maxHeight: number): Block[] {
  const blocks: Block[] = [];
  rows.forEach((row, index) => {
    if (row.content.kind === 'gap') return;
    const block = blocks.at(-1);
    const bottom = row.offset + row.height;
    if (block && continuesBlock(row, rows[index - 1]) && bottom - block.top <= maxHeight) {
      block.endIndex = index + 1;
      block.bottom = bottom;
    } else {
      blocks.push({
        startIndex: index,
        endIndex: index + 1,
        top: row.offset,
        bottom,
        isSectionStart: row.isSectionStart,
      });
    }
  });
  return blocks;
}

/** Returns the height of the blocks from `start` to the exclusive `end`. */
function measureBlocks(blocks: readonly Block[], start: number, end: number): number {
  return (blocks[end - 1]?.bottom ?? 0) - (blocks[start]?.top ?? 0);
}

/** Returns the exclusive end of a full column of `height` that begins at `start`. It holds at least one block. */
function findFullEnd(blocks: readonly Block[], start: number, height: number): number {
  let end = start + 1;
  while (end < blocks.length && measureBlocks(blocks, start, end + 1) <= height) end += 1;
  return end;
}

function countFullPages(blocks: readonly Block[], shape: PageShape): number {
  let columnCount = 0;
  for (let start = 0; start < blocks.length; columnCount++) {
    start = findFullEnd(blocks, start, getColumnHeight(shape, columnCount));
  }
  return Math.ceil(columnCount / shape.columnCount);
}

/** Fills the fewest pages from their end. Returns, for each column, the lowest end that lets the rest fit. */
function listMinimumEnds(blocks: readonly Block[], shape: PageShape): number[] {
  const minimumEnds: number[] = [];
  let end = blocks.length;
  for (let index = countFullPages(blocks, shape) * shape.columnCount - 1; index >= 0; index--) {
    minimumEnds.push(end);
    let start = Math.max(0, end - 1);
    while (start > 0 && measureBlocks(blocks, start - 1, end) <= getColumnHeight(shape, index)) start -= 1;
    end = start;
  }
  return minimumEnds.reverse();
}

/** Returns whether the section that begins at `start` ends within a column of `height`. */
function fitsSection(blocks: readonly Block[], start: number, height: number): boolean {
  const end = findFullEnd(blocks, start, height);
  return end === blocks.length || blocks.slice(start + 1, end + 1).some((block) => block.isSectionStart);
}

function fillColumns(blocks: readonly Block[], shape: PageShape): SheetColumn[] {
  const columns: SheetColumn[] = [];
  let start = 0;
  for (const minimumEnd of listMinimumEnds(blocks, shape)) {
    if (start === blocks.length) break;
    const height = getColumnHeight(shape, columns.length);
    const fullEnd = findFullEnd(blocks, start, height);
    let sectionStart = fullEnd;
    while (sectionStart > start && blocks[sectionStart]?.isSectionStart === false) sectionStart -= 1;
    const movesSection =
      sectionStart > start &&
      sectionStart >= minimumEnd &&
      fitsSection(blocks, sectionStart, getColumnHeight(shape, columns.length + 1));
    const end = movesSection ? sectionStart : fullEnd;
    columns.push({
      startIndex: blocks[start]?.startIndex ?? 0,
      endIndex: blocks[end - 1]?.endIndex ?? 0,
      scale: Math.min(1, height / measureBlocks(blocks, start, end)),
    });
    start = end;
  }
  return columns;
}

/** Returns the fewest pages that hold `layout`, at least one. A column ends between sections where that adds no page. */
export function paginateSheet(layout: SheetLayout, shape: PageShape): SheetPage[] {
  const allColumns = fillColumns(listBlocks(layout, getColumnHeight(shape, 0)), shape);
  if (allColumns.length === 0) return [{ columns: [], linePosition: 0 }];
  return chunk(allColumns, shape.columnCount).map((columns) => ({
    columns,
    linePosition: getLinePositionAtOffset(layout, layout.rows[columns[0]?.startIndex ?? 0]?.offset ?? 0),
  }));
}

export function findPageIndex(pages: readonly SheetPage[], linePosition: number): number {
  return Math.max(
    0,
    pages.findLastIndex((page) => page.linePosition <= linePosition),
  );
}
