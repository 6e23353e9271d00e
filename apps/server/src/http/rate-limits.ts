import { getTableName } from 'drizzle-orm';
import ipaddr from 'ipaddr.js';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';

import { computeKeyedHash } from '../auth/secrets.ts';
import type { Database } from '../database/database.ts';
import { rateLimitCounters } from '../database/schema.ts';
import { ApiError } from './errors.ts';

/** The limits per IP address allow for a band of 50 on one Wi-Fi network. */
export const DEFAULT_RATE_LIMITS = {
  signInCodesPerEmail: { maxCount: 5, windowSeconds: 900 },
  signInCodesPerIp: { maxCount: 150, windowSeconds: 900 },
  signInAttemptsPerIp: { maxCount: 300, windowSeconds: 900 },
  joinAttemptsPerUser: { maxCount: 20, windowSeconds: 900 },
  joinAttemptsPerIp: { maxCount: 200, windowSeconds: 900 },
  reportsPerUser: { maxCount: 10, windowSeconds: 3_600 },
  reportsPerIp: { maxCount: 10, windowSeconds: 3_600 },
  socketConnectionsPerIp: { maxCount: 600, windowSeconds: 60 },
  invalidTokensPerIp: { maxCount: 600, windowSeconds: 60 },
  webRequestsPerIp: { maxCount: 300, windowSeconds: 60 },
  sharedImagesPerIp: { maxCount: 1_200, windowSeconds: 60 },
  calendarRequestsPerFeed: { maxCount: 60, windowSeconds: 3_600 },
  requestsPerUser: { maxCount: 1_200, windowSeconds: 60 },
  pageRequestsPerUser: { maxCount: 1_200, windowSeconds: 60 },
  // Importing a library at every count limit takes 70,000.
  mutationsPerUser: { maxCount: 100_000, windowSeconds: 3_600 },
};

export type RateLimits = typeof DEFAULT_RATE_LIMITS;

export interface RateLimiter {
  /** Counts a request by `subject`, `count` times, and throws `rateLimited` when it exceeds the limit `name`. */
  countRequest(name: keyof RateLimits, subject: string, count?: number): Promise<void>;
  /** Counts a request and runs `action`. If that fails, which is no fault of `subject`, the count is reverted. */
  countAction(name: keyof RateLimits, subject: string, action: () => Promise<void>): Promise<void>;
}

/** Returns an IPv4 address whole, and the /64 prefix of an IPv6 address, all of which one client controls. */
export function getIpSubject(ip: string): string {
  if (!ipaddr.isValid(ip)) return ip;
  return ipaddr.process(ip).toByteArray().slice(0, 8).join('.');
}

export function createRateLimiter(
  database: Database,
  rateLimits: RateLimits,
  authSecret: string,
): RateLimiter {
  const limiters = new Map<keyof RateLimits, RateLimiterPostgres>();

  function createLimiter(name: keyof RateLimits): RateLimiterPostgres {
    const { maxCount, windowSeconds } = rateLimits[name];
    return new RateLimiterPostgres({
      storeClient: database.$client,
      storeType: 'pool',
      tableName: getTableName(rateLimitCounters),
      tableCreated: true,
      clearExpiredByTimeout: false,
      keyPrefix: name,
      points: maxCount,
      duration: windowSeconds,
      // After the first refusal, the rest of the window is refused without a write to PostgreSQL.
      inMemoryBlockOnConsumed: maxCount + 1,
    });
  }

  function getLimiter(name: keyof RateLimits): RateLimiterPostgres {
    const limiter = limiters.get(name) ?? createLimiter(name);
    limiters.set(name, limiter);
    return limiter;
  }

  function hashSubject(subject: string): string {
    return computeKeyedHash(authSecret, ['rateLimit', subject]);
  }

  async function countRequest(name: keyof RateLimits, subject: string, count = 1): Promise<void> {
    try {
      await getLimiter(name).consume(hashSubject(subject), count);
    } catch (error) {
      if (!(error instanceof RateLimiterRes)) throw error;
      const { maxCount, windowSeconds } = rateLimits[name];
      const message = `${name} is limited to ${maxCount} in ${windowSeconds} seconds`;
      throw new ApiError('rateLimited', message, Math.ceil(error.msBeforeNext / 1000));
    }
  }

  async function countAction(
    name: keyof RateLimits,
    subject: string,
    action: () => Promise<void>,
  ): Promise<void> {
    await countRequest(name, subject);
    try {
      await action();
    } catch (error) {
      await getLimiter(name).reward(hashSubject(subject));
      throw error;
    }
  }

  return { countRequest, countAction };
}
