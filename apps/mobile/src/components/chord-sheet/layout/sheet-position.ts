import type { RowRange, SheetLayout, SheetRow } from './types.ts';

/** The rows of one display line, as an interval of source lines and an interval of offsets. */
interface LineSpan {
  startLineIndex: number;
  lineCount: number;
  offset: number;
  height: number;
}

/** Binary search for the first row that satisfies `isPast`. Returns `rows.length` when there is none. */
function findFirstRowIndex(rows: readonly SheetRow[], isPast: (row: SheetRow) => boolean): number {
  let low = 0;
  let high = rows.length;
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    const row = rows[middle];
    if (row && isPast(row)) high = middle;
    else low = middle + 1;
  }
  return low;
}

/** Returns the span that holds the last row before the first one that satisfies `isPast`. */
function findLineSpan(
  { rows, height }: SheetLayout,
  isPast: (row: SheetRow) => boolean,
): LineSpan | undefined {
  const startLineIndex = rows[findFirstRowIndex(rows, isPast) - 1]?.sourceLineIndex;
  if (startLineIndex === undefined) return undefined;
  const offset = rows[findFirstRowIndex(rows, (row) => row.sourceLineIndex >= startLineIndex)]?.offset ?? 0;
  const nextRow = rows[findFirstRowIndex(rows, (row) => row.sourceLineIndex > startLineIndex)];
  return {
    startLineIndex,
    lineCount: nextRow ? nextRow.sourceLineIndex - startLineIndex : 1,
    offset,
    height: (nextRow?.offset ?? height) - offset,
  };
}

/** Returns the rows that intersect the interval from `startOffset` to `endOffset`. */
export function findRowRange({ rows }: SheetLayout, startOffset: number, endOffset: number): RowRange {
  return {
    startIndex: findFirstRowIndex(rows, (row) => row.offset + row.height > startOffset),
    endIndex: findFirstRowIndex(rows, (row) => row.offset >= endOffset),
  };
}

/** Returns the fractional source line index at `offset`. It means the same in every layout of one body. */
export function getLinePositionAtOffset(layout: SheetLayout, offset: number): number {
  const span = findLineSpan(layout, (row) => row.offset > offset);
  if (!span) return 0;
  return span.startLineIndex + Math.min(1, (offset - span.offset) / span.height) * span.lineCount;
}

/** The inverse of `getLinePositionAtOffset`. The result is from 0 to `layout.height`. */
export function getOffsetOfLinePosition(layout: SheetLayout, linePosition: number): number {
  const span = findLineSpan(layout, (row) => row.sourceLineIndex > linePosition);
  if (!span) return 0;
  return span.offset + Math.min(1, (linePosition - span.startLineIndex) / span.lineCount) * span.height;
}
