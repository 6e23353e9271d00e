import { END_LINE_POSITION } from '@setlist/protocol';

import type { LineRange } from '../follow/line-range.ts';

/** Returns the range of page `pageIndex`, or null if there is none. The ranges of `pages` cover the whole song. */
export function getPageRange(
  pages: readonly { linePosition: number }[],
  pageIndex: number,
): LineRange | null {
  const page = pages[pageIndex];
  if (!page) return null;
  return {
    start: pageIndex === 0 ? 0 : page.linePosition,
    end: pages[pageIndex + 1]?.linePosition ?? END_LINE_POSITION,
  };
}
