import {
  getLinePositionAtOffset,
  getOffsetOfLinePosition,
} from '../../../components/chord-sheet/layout/sheet-position.ts';
import type { SheetLayout } from '../../../components/chord-sheet/layout/types.ts';

/** Converts between a distance from the top of the text and a fractional source line index. */
export interface LineScale {
  averageLineHeight: number;
  getLinePosition: (offset: number) => number;
  getOffset: (linePosition: number) => number;
  /** Returns where the first row with content at or after `offset` starts, or `offset` if there is none. */
  getNextRowOffset: (offset: number) => number;
}

export function buildLayoutScale(layout: SheetLayout): LineScale {
  const lineCount = new Set(layout.rows.map(({ sourceLineIndex }) => sourceLineIndex)).size;
  return {
    averageLineHeight: layout.height / Math.max(1, lineCount),
    getLinePosition: (offset) => getLinePositionAtOffset(layout, offset),
    getOffset: (linePosition) => getOffsetOfLinePosition(layout, linePosition),
    getNextRowOffset: (offset) =>
      layout.rows.find((row) => row.offset >= offset && row.content.kind !== 'gap')?.offset ?? offset,
  };
}

/** The wraps of `text` are unknown, so every line has an equal part of `textHeight`. */
export function buildPlainTextScale(text: string, lineHeight: number, textHeight: number): LineScale {
  const lineCount = text.split('\n').length;
  const averageLineHeight = Math.max(lineHeight, textHeight / lineCount);
  return {
    averageLineHeight,
    getLinePosition: (offset) => Math.max(0, offset) / averageLineHeight,
    getOffset: (linePosition) => Math.min(linePosition, lineCount) * averageLineHeight,
    getNextRowOffset: (offset) => Math.ceil(offset / averageLineHeight) * averageLineHeight,
  };
}
