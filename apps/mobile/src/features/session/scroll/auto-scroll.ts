/** The rate of speeds 1 to 10. A line is a lyric line with its chords, however it wraps. */
const LINES_PER_MINUTE = [4, 6, 8, 11, 14, 18, 23, 29, 36, 45];
/** A timed scroll ends at this fraction of the song's duration, so the last lines can be read ahead. */
const TIMED_END_RATIO = 0.9;

export const MIN_SCROLL_SPEED = 1;
export const MAX_SCROLL_SPEED = LINES_PER_MINUTE.length;
/** The delay before a scroll that starts at the top of a song. */
export const START_DELAY_MS = 2000;

export type ScrollRate = { kind: 'speed'; speed: number } | { kind: 'timed'; durationSeconds: number };

export interface ScrollState {
  /** Unrounded. A scroll view rounds its offset, which would stall a slow rate at a high refresh rate. */
  offset: number;
  /** The remaining delay before `offset` advances. */
  delayMs: number;
}

interface SheetDimensions {
  averageLineHeight: number;
  maxOffset: number;
}

export function getScrollRate(
  speed: number,
  durationSeconds: number | null,
  isScrollTimed: boolean,
): ScrollRate {
  return isScrollTimed && durationSeconds !== null
    ? { kind: 'timed', durationSeconds }
    : { kind: 'speed', speed };
}

export function getPointsPerSecond(
  rate: ScrollRate,
  { averageLineHeight, maxOffset }: SheetDimensions,
): number {
  if (rate.kind === 'timed') {
    return maxOffset / Math.max(1, rate.durationSeconds * TIMED_END_RATIO - START_DELAY_MS / 1000);
  }
  const linesPerMinute = LINES_PER_MINUTE[rate.speed - MIN_SCROLL_SPEED];
  if (linesPerMinute === undefined) {
    throw new RangeError(`speed must be an integer from 1 to ${MAX_SCROLL_SPEED}, received ${rate.speed}`);
  }
  return (linesPerMinute * averageLineHeight) / 60;
}

/** Returns the state `elapsedMs` later. The time first counts down `delayMs`, and the rest advances `offset`. */
export function advanceScroll(
  { offset, delayMs }: ScrollState,
  elapsedMs: number,
  pointsPerSecond: number,
): ScrollState {
  'worklet';
  return {
    offset: offset + (Math.max(0, elapsedMs - delayMs) * pointsPerSecond) / 1000,
    delayMs: Math.max(0, delayMs - elapsedMs),
  };
}
