export const DEFAULT_LIVE_OPTIONS = {
  authenticationTimeoutMs: 10_000,
  /** A socket that has not answered one ping by the next is terminated. Tokens are checked at this interval too. */
  heartbeatIntervalMs: 30_000,
  maxMessagesPerHeartbeat: 900,
  /** The delay between attempts to replace a lost LISTEN connection. */
  reconnectDelayMs: 1_000,
  /** The LISTEN connection sends a query at this interval, so that only a stalled one reaches the stall timeout. */
  listenerPingIntervalMs: 5_000,
};

export type LiveOptions = typeof DEFAULT_LIVE_OPTIONS;
