import { END_LINE_POSITION } from '@setlist/protocol';

import { FIRST_IMAGE_POSITION, type LineRange } from '../follow/line-range.ts';

/** The page images that are on screen together, as inclusive indexes. */
export interface Spread {
  firstIndex: number;
  lastIndex: number;
  range: LineRange;
}

export interface Pagination {
  pageCount: number;
  columnCount: number;
}

function getSpread(pageIndex: number, { pageCount, columnCount }: Pagination): Spread {
  const firstIndex = pageIndex - (pageIndex % columnCount);
  const endIndex = Math.min(firstIndex + columnCount, pageCount);
  const end = endIndex === pageCount ? END_LINE_POSITION : FIRST_IMAGE_POSITION + endIndex;
  return { firstIndex, lastIndex: endIndex - 1, range: { start: FIRST_IMAGE_POSITION + firstIndex, end } };
}

/** Returns the spread at `linePosition`. A position in the text gives the first one. */
export function findSpread(linePosition: number, pagination: Pagination): Spread {
  const pageIndex = Math.max(0, Math.floor(linePosition - FIRST_IMAGE_POSITION));
  return getSpread(Math.min(pageIndex, pagination.pageCount - 1), pagination);
}

/** Returns null at that end of the song. */
export function getAdjacentSpread(spread: Spread, direction: 1 | -1, pagination: Pagination): Spread | null {
  const pageIndex = direction > 0 ? spread.lastIndex + 1 : spread.firstIndex - 1;
  return pageIndex >= 0 && pageIndex < pagination.pageCount ? getSpread(pageIndex, pagination) : null;
}
