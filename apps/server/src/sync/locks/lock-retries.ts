import AsyncLock from 'async-lock';
import pRetry from 'p-retry';

/** Longer than PostgreSQL lets a stalled transaction keep its locks. */
const LOCK_TIMEOUT_MS = 20_000;
const BACKOFF_OPTIONS = { retries: Infinity, minTimeout: 4, maxTimeout: 200, randomize: true };

/** Rolls back a transaction that needs the lock of a user or band which another transaction holds. */
export class LockUnavailableError extends Error {
  override readonly name = 'LockUnavailableError';
  readonly lockId: string;

  constructor(lockId: string) {
    super(`another transaction holds the lock ${lockId}`);
    this.lockId = lockId;
  }
}

/** Runs `runAttempt`, and again after each `LockUnavailableError`, which it rethrows after `LOCK_TIMEOUT_MS`. */
export type LockRetrier = <Result>(runAttempt: () => Promise<Result>) => Promise<Result>;

/**
 * Transactions wait for a lock here, because in PostgreSQL each would occupy a pooled connection. The waiters of
 * one lock form a queue, and only the first of them polls.
 */
export function createLockRetrier(): LockRetrier {
  const waiterQueues = new AsyncLock({ maxPending: Infinity });
  return async (runAttempt) => {
    const deadline = performance.now() + LOCK_TIMEOUT_MS;
    try {
      return await runAttempt();
    } catch (firstError) {
      if (!(firstError instanceof LockUnavailableError)) throw firstError;
      return waiterQueues.acquire(firstError.lockId, () =>
        pRetry(runAttempt, {
          ...BACKOFF_OPTIONS,
          shouldRetry: ({ error }) => error instanceof LockUnavailableError && performance.now() < deadline,
        }),
      );
    }
  };
}
