import { getLinePositionAtOffset } from '../../../components/chord-sheet/layout/sheet-position.ts';
import type { RowRange, SheetLayout, SheetRow } from '../../../components/chord-sheet/layout/types.ts';

export const COLUMNS_PER_PAGE = 2;

interface SheetColumn extends RowRange {
  /** Exceeds the column height only for a single row that does, such as a long tablature block. */
  height: number;
}

export interface SheetPage {
  columns: SheetColumn[];
  /** The line position of the page's first row. */
  linePosition: number;
}

/** Whether a column may start at `row`, from the best kind of break to the worst. */
const BREAK_RULES: readonly ((row: SheetRow, previousRow: SheetRow) => boolean)[] = [
  (row) => row.isSectionStart,
  (row, previousRow) =>
    row.sourceLineIndex !== previousRow.sourceLineIndex && previousRow.content.kind !== 'section',
  () => true,
];

/** Returns `range` without the gap rows at its ends, or nothing when it has no other row. */
function trimGaps(rows: readonly SheetRow[], range: RowRange): RowRange[] {
  let { startIndex, endIndex } = range;
  while (startIndex < endIndex && rows[startIndex]?.content.kind === 'gap') startIndex += 1;
  while (startIndex < endIndex && rows[endIndex - 1]?.content.kind === 'gap') endIndex -= 1;
  return startIndex < endIndex ? [{ startIndex, endIndex }] : [];
}

function getRowOffset(layout: SheetLayout, rowIndex: number): number {
  return layout.rows[rowIndex]?.offset ?? layout.height;
}

function measureRange(layout: SheetLayout, { startIndex, endIndex }: RowRange): SheetColumn {
  return { startIndex, endIndex, height: getRowOffset(layout, endIndex) - getRowOffset(layout, startIndex) };
}

/** Splits `range` into blocks that stay in one column. Only a block taller than `columnHeight` is split further. */
function splitRange(layout: SheetLayout, range: RowRange, columnHeight: number, ruleIndex = 0): RowRange[] {
  const canBreak = BREAK_RULES[ruleIndex];
  if (!canBreak) return [range];
  const parts: RowRange[] = [];
  let { startIndex } = range;
  for (let index = startIndex + 1; index <= range.endIndex; index += 1) {
    const row = layout.rows[index];
    const previousRow = layout.rows[index - 1];
    if (index === range.endIndex || (row && previousRow && canBreak(row, previousRow))) {
      parts.push(...trimGaps(layout.rows, { startIndex, endIndex: index }));
      startIndex = index;
    }
  }
  return parts.flatMap((part) =>
    measureRange(layout, part).height > columnHeight
      ? splitRange(layout, part, columnHeight, ruleIndex + 1)
      : part,
  );
}

function fillColumns(layout: SheetLayout, columnHeight: number, headerHeight: number): SheetColumn[] {
  const columns: SheetColumn[] = [];
  let column = measureRange(layout, { startIndex: 0, endIndex: 0 });
  for (const block of splitRange(layout, { startIndex: 0, endIndex: layout.rows.length }, columnHeight)) {
    const extendedColumn = measureRange(layout, { ...column, endIndex: block.endIndex });
    if (extendedColumn.height <= columnHeight - (columns.length === 0 ? headerHeight : 0)) {
      column = extendedColumn;
    } else {
      if (column.height > 0 || headerHeight > 0) columns.push(column);
      column = measureRange(layout, block);
    }
  }
  return [...columns, column];
}

/**
 * Returns the two-column pages of `layout`, at least one. A column breaks inside a section only if the section is
 * taller than `columnHeight`. The first column leaves room for `headerHeight`, and may then hold no row.
 */
export function paginateSheet(layout: SheetLayout, columnHeight: number, headerHeight = 0): SheetPage[] {
  const pages: SheetPage[] = [];
  for (const column of fillColumns(layout, columnHeight, headerHeight)) {
    const lastPage = pages.at(-1);
    if (lastPage && lastPage.columns.length < COLUMNS_PER_PAGE) {
      lastPage.columns.push(column);
    } else {
      const linePosition = getLinePositionAtOffset(layout, getRowOffset(layout, column.startIndex));
      pages.push({ columns: [column], linePosition });
    }
  }
  return pages;
}

export function findPageIndex(pages: readonly SheetPage[], linePosition: number): number {
  return Math.max(
    0,
    pages.findLastIndex((page) => page.linePosition <= linePosition),
  );
}
