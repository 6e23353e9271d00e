import { LIMITS } from '@setlist/protocol';

const MILLISECONDS_PER_MINUTE = 60_000;
const MAX_TAP_INTERVAL_MS = MILLISECONDS_PER_MINUTE / LIMITS.minBpm;
const MAX_TAP_COUNT = 9;

/** Returns the latest taps with `tapTime` added. A pause longer than the slowest beat starts a new series. */
export function addTap(tapTimes: readonly number[], tapTime: number): number[] {
  const isSameSeries = tapTime - (tapTimes.at(-1) ?? -Infinity) <= MAX_TAP_INTERVAL_MS;
  return isSameSeries ? [...tapTimes, tapTime].slice(-MAX_TAP_COUNT) : [tapTime];
}

/** Returns the mean tempo of `tapTimes`, which are in milliseconds, or undefined before the second tap. */
export function getTappedBpm(tapTimes: readonly number[]): number | undefined {
  if (tapTimes.length < 2) return undefined;
  const meanInterval = (Math.max(...tapTimes) - Math.min(...tapTimes)) / (tapTimes.length - 1);
  return Math.min(LIMITS.maxBpm, Math.round(MILLISECONDS_PER_MINUTE / meanInterval));
}
