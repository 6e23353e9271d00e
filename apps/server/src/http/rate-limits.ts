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
  socketConnectionsPerIp: { maxCount: 600, windowSeconds: 60 },
  requestsPerUser: { maxCount: 1_200, windowSeconds: 60 },
};

export type RateLimits = typeof DEFAULT_RATE_LIMITS;

export interface RateLimiter {
  /** Counts one request by `subject`, and throws `rateLimited` when it exceeds the limit `name`. */
  countRequest(name: keyof RateLimits, subject: string): Promise<void>;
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
  return {
    async countRequest(name, subject) {
      const { maxCount, windowSeconds } = rateLimits[name];
      const limiter = new RateLimiterPostgres({
        storeClient: database.$client,
        storeType: 'pool',
        tableName: getTableName(rateLimitCounters),
        tableCreated: true,
        clearExpiredByTimeout: false,
        keyPrefix: name,
        points: maxCount,
        duration: windowSeconds,
      });
      try {
        await limiter.consume(computeKeyedHash(authSecret, ['rateLimit', subject]));
      } catch (error) {
        if (!(error instanceof RateLimiterRes)) throw error;
        const message = `${name} allows ${maxCount} requests in ${windowSeconds} seconds`;
        throw new ApiError('rateLimited', message, Math.ceil(error.msBeforeNext / 1000));
      }
    },
  };
}
