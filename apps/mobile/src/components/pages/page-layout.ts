import { getRotatedSize, type SongPage } from '@setlist/protocol';

import type { Size } from '../../services/images/image-size.ts';

/** `page` shows a whole page. `width` fills the width, and the rest of the page scrolls. */
export type PageFit = 'page' | 'width';

const SPREAD_GAP = 8;
/** The part of the viewport that a turn scrolls, so that the last staff stays in view. */
const SCROLL_STEP_RATIO = 0.85;
/** A smaller remainder is the page's margin, and is not worth a turn. */
const MIN_SCROLL_RATIO = 0.04;

/** Returns the largest size with the proportions of `size` that fits `bounds`. A fractional edge would show as a line. */
export function fitSize(size: Size, bounds: Size): Size {
  const scale = Math.min(bounds.width / size.width, bounds.height / size.height);
  return { width: Math.round(size.width * scale), height: Math.round(size.height * scale) };
}

export interface SpreadLayout extends Size {
  gap: number;
  pages: { page: SongPage; size: Size }[];
}

/** Lays out `pages` side by side, before any zoom. Each gets one of `columnCount` equal parts of `viewport`. */
export function layOutSpread(
  pages: SongPage[],
  viewport: Size,
  fit: PageFit,
  columnCount: number,
): SpreadLayout {
  const bounds = {
    width: (viewport.width - SPREAD_GAP * (columnCount - 1)) / columnCount,
    height: fit === 'page' ? viewport.height : Infinity,
  };
  const sizedPages = pages.map((page) => ({ page, size: fitSize(getRotatedSize(page), bounds) }));
  return {
    pages: sizedPages,
    gap: SPREAD_GAP,
    width: sizedPages.reduce((width, { size }) => width + size.width + SPREAD_GAP, -SPREAD_GAP),
    height: Math.max(...sizedPages.map(({ size }) => size.height)),
  };
}

/** Returns the nearest offset that content can scroll to. It is negative for content that is centered because it fits. */
export function clampScrollOffset(offset: number, contentLength: number, viewportLength: number): number {
  'worklet';
  const overflow = contentLength - viewportLength;
  return overflow <= 0 ? Math.round(overflow / 2) : Math.min(Math.max(offset, 0), overflow);
}

/** Returns the offset after scrolling most of a screen, or null if nothing is left to read in `direction`. */
export function stepScrollOffset(
  offset: number,
  direction: 1 | -1,
  contentLength: number,
  viewportLength: number,
): number | null {
  const startOffset = clampScrollOffset(offset, contentLength, viewportLength);
  const step = direction * viewportLength * SCROLL_STEP_RATIO;
  const endOffset = clampScrollOffset(startOffset + step, contentLength, viewportLength);
  return Math.abs(endOffset - startOffset) < viewportLength * MIN_SCROLL_RATIO ? null : endOffset;
}
