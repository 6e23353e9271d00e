/** An interval of fractional source line indexes. It denotes the same text in every layout and notation. */
export interface LineRange {
  start: number;
  /** Exclusive. `END_LINE_POSITION` when the range includes the end of the song. */
  end: number;
}

/** The position of page image `n` is this plus `n`. No body has this many lines, so the two never overlap. */
export const FIRST_IMAGE_POSITION = 1_000_000;

/** Absorbs the rounding of a scroll offset, in lines. */
const ROUNDING_TOLERANCE = 0.05;
/** A follower whose range starts this many lines after the leader's has scrolled there. */
const MIN_READ_AHEAD_LINE_COUNT = 0.5;
/** A leader's movement of this many lines in one message is a page turn or a jump, and not a continuous scroll. */
const MIN_JUMP_LINE_COUNT = 3;

export function hasOverlap(first: LineRange, second: LineRange): boolean {
  return first.start < second.end && second.start < first.end;
}

/** Returns `range` from `position` on, if it holds that position. */
export function startRangeAt(range: LineRange, position: number | undefined): LineRange {
  const isInside = position !== undefined && position > range.start && position < range.end;
  return isInside ? { start: position, end: range.end } : range;
}

/** Returns whether a whole line of `leaderRange` ends below `visibleRange`. */
export function hasLinesBelow(visibleRange: LineRange, leaderRange: LineRange): boolean {
  return visibleRange.end + ROUNDING_TOLERANCE < Math.floor(leaderRange.end);
}

/** Returns whether a follower at `visibleRange` stays there when the leader moves from `previous` to `next`. */
export function isReadingAhead(visibleRange: LineRange, previous: LineRange, next: LineRange): boolean {
  return (
    Math.abs(next.start - previous.start) < MIN_JUMP_LINE_COUNT &&
    visibleRange.start >= Math.max(previous.start + MIN_READ_AHEAD_LINE_COUNT, next.start) &&
    hasOverlap(visibleRange, next)
  );
}
