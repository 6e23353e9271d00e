import { getTextWidth, type FlaggedToken } from '@setlist/chords';

// A native text input always wraps at its own width, so the editor makes the input as large as its text.

export interface TextRange {
  start: number;
  end: number;
}

/** Keeps the input within the size of a native view. A longer line wraps. */
const MAX_COLUMN_COUNT = 1000;
/** CJK, symbols and emoji, which a fallback font draws up to two columns wider than they count. */
const WIDE_CHARACTER_PATTERN = /[\u2100-\udbff\ue000-\uffff]/g;
/** Anything but printable ASCII and precomposed Latin letters. */
const IRREGULAR_WIDTH_PATTERN = /[^ -~\u00c0-\u017f]/;

function countColumns(lineText: string): number {
  if (!IRREGULAR_WIDTH_PATTERN.test(lineText)) return lineText.length;
  return getTextWidth(lineText, 0) + 2 * (lineText.match(WIDE_CHARACTER_PATTERN)?.length ?? 0);
}

/** Returns a size in monospace cells that holds all of `body`. */
export function measureBody(body: string): { columnCount: number; rowCount: number } {
  let columnCount = 0;
  let rowCount = 0;
  for (const lineText of body.split('\n')) {
    const lineColumnCount = countColumns(lineText);
    columnCount = Math.max(columnCount, Math.min(lineColumnCount, MAX_COLUMN_COUNT));
    // Word wrapping fills at least half of each row on average.
    rowCount += lineColumnCount > MAX_COLUMN_COUNT ? Math.ceil((2 * lineColumnCount) / MAX_COLUMN_COUNT) : 1;
  }
  return { columnCount, rowCount };
}

/** Returns the line that holds `index`, and the index within that line. */
export function getLinePosition(body: string, index: number): { lineIndex: number; col: number } {
  const lineTexts = body.slice(0, index).split('\n');
  return { lineIndex: lineTexts.length - 1, col: lineTexts.at(-1)?.length ?? 0 };
}

/** Returns the monospace cell that the character at `index` is drawn in. */
export function getCell(body: string, index: number): { rowIndex: number; columnIndex: number } {
  const textBefore = body.slice(0, index);
  const lineText = textBefore.slice(textBefore.lastIndexOf('\n') + 1);
  const columnCount = countColumns(lineText);
  return {
    rowIndex: getLinePosition(body, index).lineIndex + Math.floor(columnCount / MAX_COLUMN_COUNT),
    columnIndex: columnCount % MAX_COLUMN_COUNT,
  };
}

export function getLineStartIndex(body: string, lineIndex: number): number {
  return body.split('\n', lineIndex).reduce((index, lineText) => index + lineText.length + 1, 0);
}

export function getTokenRange(body: string, { lineIndex, col, text }: FlaggedToken): TextRange {
  const start = Math.min(getLineStartIndex(body, lineIndex) + col, body.length);
  return { start, end: Math.min(start + text.length, body.length) };
}

/** Returns the offset nearest to `scrollOffset` that shows `range`, or its start if it is longer than the viewport. */
export function getRevealingOffset(range: TextRange, scrollOffset: number, viewportLength: number): number {
  return Math.max(0, Math.min(range.start, Math.max(scrollOffset, range.end - viewportLength)));
}
