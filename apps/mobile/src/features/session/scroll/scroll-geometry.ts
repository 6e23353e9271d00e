import { END_LINE_POSITION } from '@setlist/protocol';
import { clamp } from 'es-toolkit/math/clamp';

import type { Direction } from '../../../data/session/queue-items.ts';
import { SPACING } from '../../../ui/tokens.ts';
import type { LineRange } from '../follow/line-range.ts';
import type { LineScale } from './line-scale.ts';

export const CONTENT_PADDING = { paddingTop: SPACING.md, paddingBottom: SPACING.xxl };
/** The fraction of the viewport that a pedal press scrolls. The rest keeps the current line visible. */
const PAGE_TURN_RATIO = 0.75;

export interface ScrollGeometry {
  lineScale: LineScale;
  /** The scroll offset of the first line: the top padding and the header. */
  textOffset: number;
  viewportHeight: number;
  maxOffset: number;
}

function isAtEnd({ maxOffset }: ScrollGeometry, offset: number): boolean {
  return maxOffset - offset <= CONTENT_PADDING.paddingBottom;
}

export function getVisibleRange(geometry: ScrollGeometry, offset: number): LineRange {
  const { lineScale, textOffset, viewportHeight } = geometry;
  return {
    start: offset <= textOffset ? 0 : lineScale.getLinePosition(offset - textOffset),
    end: isAtEnd(geometry, offset)
      ? END_LINE_POSITION
      : lineScale.getLinePosition(offset + viewportHeight - textOffset),
  };
}

/** Returns the position of the first row that is wholly visible. A row that is partly hidden can be on an earlier page. */
export function getTopLinePosition({ lineScale, textOffset }: ScrollGeometry, offset: number): number {
  return offset <= textOffset
    ? 0
    : lineScale.getLinePosition(lineScale.getNextRowOffset(offset - textOffset));
}

/** Returns the offset that puts `linePosition` at the top of the viewport. The first line includes the header. */
export function getOffsetWithLineAtTop(
  { lineScale, textOffset, maxOffset }: ScrollGeometry,
  linePosition: number,
): number {
  const lineOffset = lineScale.getOffset(linePosition);
  return lineOffset === 0 ? 0 : Math.min(maxOffset, textOffset + lineOffset);
}

export function getOffsetWithLineAtBottom(geometry: ScrollGeometry, linePosition: number): number {
  const { lineScale, textOffset, viewportHeight, maxOffset } = geometry;
  if (linePosition === END_LINE_POSITION) return maxOffset;
  return clamp(textOffset + lineScale.getOffset(linePosition) - viewportHeight, 0, maxOffset);
}

/** Returns the offset after a page turn from `offset`, or null if no text is hidden in `direction`. */
export function getPageTurnOffset(
  geometry: ScrollGeometry,
  offset: number,
  direction: Direction,
): number | null {
  if (direction > 0 ? isAtEnd(geometry, offset) : offset <= CONTENT_PADDING.paddingTop) return null;
  return clamp(offset + direction * geometry.viewportHeight * PAGE_TURN_RATIO, 0, geometry.maxOffset);
}
