import type { PlayedSection } from '@setlist/chords';

import { startRangeAt, type LineRange } from '../follow/line-range.ts';

/** A scroll to a label can stop this far before it, in lines. */
const ROUNDING_TOLERANCE = 0.5;

/**
 * Returns the index of the section at `focusPosition` if that is visible, and otherwise of the one at the top of
 * `range`. `focusPosition` is the line that the player jumped to, or the leader's first line.
 */
export function findCurrentSectionIndex(
  sections: readonly Pick<PlayedSection, 'startIndex'>[],
  range: LineRange | null,
  focusPosition: number | undefined,
): number {
  const position = range ? startRangeAt(range, focusPosition).start : 0;
  return Math.max(
    0,
    sections.findLastIndex(({ startIndex }) => startIndex <= position + ROUNDING_TOLERANCE),
  );
}
