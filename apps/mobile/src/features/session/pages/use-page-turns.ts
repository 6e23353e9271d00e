import { useEffectEvent, useImperativeHandle, useLayoutEffect } from 'react';

import type { PageControls } from './page-controls.ts';
import { getPageRange } from './page-range.ts';

/** Connects a paginated song to `controls`. `pages` is empty until it is measured. */
export function usePageTurns(
  controls: PageControls,
  pages: readonly { linePosition: number }[],
  pageIndex: number,
): void {
  const { handleRef, onLineChange, onLineRangeChange, onPageNumbersChange } = controls;
  const isCurrent = handleRef !== undefined;
  const pageCount = Math.max(1, pages.length);
  const range = getPageRange(pages, pageIndex);

  useImperativeHandle(handleRef, () => ({
    turnPage(direction) {
      const adjacentRange = getPageRange(pages, pageIndex + direction);
      if (adjacentRange) onLineChange(adjacentRange.start);
      return adjacentRange;
    },
  }));

  const reportPage = useEffectEvent(() => {
    if (range) onLineRangeChange?.(range);
    onPageNumbersChange?.({ pageNumber: pageIndex + 1, pageCount });
    return () => onPageNumbersChange?.(undefined);
  });
  useLayoutEffect(() => reportPage(), [isCurrent, pageIndex, pageCount, range?.start, range?.end]);
}
