import { clamp } from 'es-toolkit/math/clamp';

export const RAIL_WIDTH = 80;
/** Every screen fits the smallest phone, so no pane is narrower. */
const MIN_PANE_WIDTH = 320;
const MAX_LIST_WIDTH = 380;
const LIST_WIDTH_RATIO = 0.3;

/** Returns whether `windowWidth` has room for the rail and two panes. */
export function isWideWindow(windowWidth: number): boolean {
  return windowWidth >= RAIL_WIDTH + 2 * MIN_PANE_WIDTH;
}

export function getListWidth(windowWidth: number): number {
  return clamp(Math.round(windowWidth * LIST_WIDTH_RATIO), MIN_PANE_WIDTH, MAX_LIST_WIDTH);
}
