import type { PlayedSection } from '@setlist/chords';

import type { LineRange } from '../follow/line-range.ts';

/** A scroll to a label can stop this far before it, in lines. */
const ROUNDING_TOLERANCE = 0.5;

/**
 * Returns the index of the section that the player is at. That is the section at the top of `range`, unless they
 * jumped to a line further down: the last screen of a song, or a page, cannot bring every line to its top.
 */
export function findCurrentSectionIndex(
  sections: readonly Pick<PlayedSection, 'startIndex'>[],
  range: LineRange | null,
  anchorPosition: number,
): number {
  const isAnchorVisible = range === null || (anchorPosition >= range.start && anchorPosition < range.end);
  const position = isAnchorVisible ? anchorPosition : range.start;
  return Math.max(
    0,
    sections.findLastIndex(({ startIndex }) => startIndex <= position + ROUNDING_TOLERANCE),
  );
}
