const FIRST_DELAY_MS = 2_000;
const MAX_DELAY_MS = 10 * 60_000;
const MAX_WATCHED_DELAY_MS = 5_000;

/** Spaces the attempts to transfer each image that failed, so that it does not hold back the others. */
export class TransferDelays {
  private readonly failures = new Map<string, { count: number; failedAt: number }>();

  recordFailure(hash: string, now: number): void {
    this.failures.set(hash, { count: (this.failures.get(hash)?.count ?? 0) + 1, failedAt: now });
  }

  recordSuccess(hash: string): void {
    this.failures.delete(hash);
  }

  clear(): void {
    this.failures.clear();
  }

  /** Returns the time until the next attempt, which is 0 if it is due. */
  getRemainingMs(hash: string, now: number, { isWatched }: { isWatched: boolean }): number {
    const failure = this.failures.get(hash);
    if (!failure) return 0;
    const delayMs = Math.min(
      FIRST_DELAY_MS * 2 ** (failure.count - 1),
      isWatched ? MAX_WATCHED_DELAY_MS : MAX_DELAY_MS,
    );
    return Math.max(0, delayMs - Math.abs(now - failure.failedAt));
  }
}
