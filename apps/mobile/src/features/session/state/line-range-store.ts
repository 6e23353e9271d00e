import { useSyncExternalStore } from 'react';

import { createEmitter } from '../../../services/emitter.ts';
import { startRangeAt, type LineRange } from '../follow/line-range.ts';

/** The lines on screen. They change in every frame of a scroll, so they are not part of `StageState`. */
export interface LineRangeStore {
  /** Returns null until the current page is measured, and on a page without a sheet. */
  getRange: () => LineRange | null;
  setRange: (range: LineRange | null) => void;
  /** Returns `getRange()` from the line that the player jumped to, which a page cannot always bring to its top. */
  getPlayedRange: () => LineRange | null;
  getJumpPosition: () => number | undefined;
  setJumpPosition: (linePosition: number | undefined) => void;
  subscribe: (listener: () => void) => () => void;
}

export function createLineRangeStore(): LineRangeStore {
  const changes = createEmitter<undefined>();
  let currentRange: LineRange | null = null;
  let jumpPosition: number | undefined;
  return {
    getRange: () => currentRange,
    setRange(range) {
      currentRange = range;
      changes.emit(undefined);
    },
    getPlayedRange: () => currentRange && startRangeAt(currentRange, jumpPosition),
    getJumpPosition: () => jumpPosition,
    setJumpPosition(linePosition) {
      if (linePosition === jumpPosition) return;
      jumpPosition = linePosition;
      changes.emit(undefined);
    },
    subscribe: changes.subscribe,
  };
}

/** Returns the result of `selectValue`, and renders again only when that result changes. */
export function useLineRange<Value extends boolean | number | string | undefined>(
  store: LineRangeStore,
  selectValue: (range: LineRange | null) => Value,
): Value {
  return useSyncExternalStore(store.subscribe, () => selectValue(store.getRange()));
}
