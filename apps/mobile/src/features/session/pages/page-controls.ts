import type { Ref } from 'react';

import type { Direction } from '../../../data/session/queue-items.ts';
import type { LineRange } from '../follow/line-range.ts';

export interface PageHandle {
  /** Scrolls most of a screen, or turns a page. Returns the resulting range, or null at that end of the song. */
  turnPage(direction: Direction): LineRange | null;
}

export interface PageNumbers {
  pageNumber: number;
  /** The last of the pages that are side by side. Defaults to `pageNumber`. */
  lastPageNumber?: number;
  pageCount: number;
}

/** The line that a page must show. Each request is a new object, because a scroll can have left the same line. */
export interface LineAnchor {
  linePosition: number;
}

/** The inputs and outputs of a page. Only the current page has the optional ones. */
export interface PageControls {
  lineAnchor: LineAnchor;
  /** Replaces `lineAnchor`. A page calls it to keep its line for the next layout. */
  onLineChange: (linePosition: number) => void;
  isAutoScrolling: boolean;
  /** The player has started auto-scroll, so a song that would be paginated is not. */
  scrollsInOneColumn?: boolean;
  /** Auto-scroll waits while this line is at the bottom of the viewport. */
  autoScrollEndLine?: number;
  handleRef?: Ref<PageHandle>;
  onAutoScrollEnd?: () => void;
  /** Called when the page becomes current, and after every change of its visible lines. */
  onLineRangeChange?: (range: LineRange) => void;
  /** Also called when the cause of that change is a drag or its momentum. */
  onManualScroll?: (range: LineRange) => void;
  onFontSizeChange?: (fontSize: number | undefined) => void;
  onPageNumbersChange?: (pageNumbers: PageNumbers | undefined) => void;
}
