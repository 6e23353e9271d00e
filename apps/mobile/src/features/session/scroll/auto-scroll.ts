/** The pace of speeds 1 to 10. A line is a lyric line with its chords, however it wraps. */
const LINES_PER_MINUTE = [4, 6, 8, 11, 14, 18, 23, 29, 36, 45];
/** A timed scroll ends at this fraction of the song's duration, so the last lines can be read ahead. */
const TIMED_END_RATIO = 0.9;

export const MIN_SCROLL_SPEED = 1;
export const MAX_SCROLL_SPEED = LINES_PER_MINUTE.length;
/** The wait before a scroll that starts at the top of a song. */
export const START_DELAY_MS = 2000;

export type ScrollPace = { kind: 'speed'; speed: number } | { kind: 'timed'; durationSeconds: number };

export interface ScrollState {
  /** Unrounded. A scroll view rounds its offset, which would stall a slow pace at a high refresh rate. */
  offset: number;
  /** The remaining wait before `offset` advances. */
  delayMs: number;
}

interface SheetDimensions {
  averageLineHeight: number;
  maxOffset: number;
}

export function getScrollPace(
  speed: number,
  durationSeconds: number | null,
  isScrollTimed: boolean,
): ScrollPace {
  return isScrollTimed && durationSeconds !== null
    ? { kind: 'timed', durationSeconds }
    : { kind: 'speed', speed };
}

export function getPointsPerSecond(
  pace: ScrollPace,
  { averageLineHeight, maxOffset }: SheetDimensions,
): number {
  if (pace.kind === 'timed') {
    return maxOffset / Math.max(1, pace.durationSeconds * TIMED_END_RATIO - START_DELAY_MS / 1000);
  }
  const linesPerMinute = LINES_PER_MINUTE[pace.speed - MIN_SCROLL_SPEED];
  if (linesPerMinute === undefined) {
    throw new RangeError(`speed must be an integer from 1 to ${MAX_SCROLL_SPEED}, received ${pace.speed}`);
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
