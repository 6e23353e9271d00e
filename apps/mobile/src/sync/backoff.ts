const FIRST_DELAY_MS = 1_000;
const MAX_DELAY_MS = 30_000;

/** Returns an exponential delay with jitter, so that phones do not all return to a restarted server at once. */
export function getBackoffDelayMs(failureCount: number): number {
  const delayMs = Math.min(MAX_DELAY_MS, FIRST_DELAY_MS * 2 ** (failureCount - 1));
  return delayMs * (0.5 + Math.random() / 2);
}
