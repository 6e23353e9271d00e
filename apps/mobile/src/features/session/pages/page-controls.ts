import type { Ref } from 'react';

import type { Direction } from '../../../data/session/queue-items.ts';

export interface PageHandle {
  /** Scrolls most of a screen, or turns a two-column page. Returns false at that end of the song. */
  turnPage(direction: Direction): boolean;
  /** Returns the line being read, or null when the whole song is on screen. */
  getLinePosition(): number | null;
}

export interface PageNumbers {
  pageNumber: number;
  pageCount: number;
}

/** How the stage drives a page. */
export interface PageControls {
  handleRef?: Ref<PageHandle>;
  isAutoScrolling: boolean;
  leaderLinePosition: number | null;
  onAutoScrollEnd: () => void;
  onDrag: () => void;
  onPageNumbersChange?: (pageNumbers: PageNumbers | undefined) => void;
}
