import {
  getLinePositionAtOffset,
  getOffsetOfLinePosition,
} from '../../../components/chord-sheet/layout/sheet-position.ts';
import type { SheetLayout } from '../../../components/chord-sheet/layout/types.ts';

/**
 * Converts between scroll progress, from 0 to 1, and the line being read: the first line at 0 and the last at 1.
 * That line is visible on a screen of any height, which the line at the top of another screen would not ensure
 * for the end of a song.
 */
export interface LineScale {
  averageLineHeight: number;
  getLinePosition: (progress: number) => number;
  getProgress: (linePosition: number) => number;
}

export function buildLayoutScale(layout: SheetLayout): LineScale {
  const lineCount = new Set(layout.rows.map(({ sourceLineIndex }) => sourceLineIndex)).size;
  return {
    averageLineHeight: layout.height / Math.max(1, lineCount),
    getLinePosition: (progress) => getLinePositionAtOffset(layout, progress * layout.height),
    getProgress: (linePosition) => getOffsetOfLinePosition(layout, linePosition) / Math.max(1, layout.height),
  };
}

export function buildPlainTextScale(text: string, lineHeight: number): LineScale {
  const lineCount = text.split('\n').length;
  return {
    averageLineHeight: lineHeight,
    getLinePosition: (progress) => progress * lineCount,
    getProgress: (linePosition) => Math.min(1, linePosition / lineCount),
  };
}
