import type { FastifyBaseLogger } from 'fastify';

import type { Mailer } from './auth/mailer.ts';
import type { Clock } from './clock.ts';
import type { Database } from './database/database.ts';
import type { RateLimiter } from './http/rate-limits.ts';
import type { LockRetrier } from './sync/locks/lock-retries.ts';
import type { StorageLimits } from './sync/quotas/storage-limits.ts';
import type { PublishedApp } from './web/invite/published-app.ts';

/** What `createServer` hands to every feature. */
export interface Services {
  database: Database;
  mailer: Mailer;
  clock: Clock;
  /** The key of the hashes of sign-in codes and email addresses, from which user ids are derived. */
  authSecret: string;
  /** The origin of the web pages, such as `https://setlist.example`. Without it the server has none. */
  publicUrl?: string;
  /** Receives users' reports. Without it the server takes none. */
  operatorEmail?: string;
  rateLimiter: RateLimiter;
  runWithLockRetries: LockRetrier;
  storageLimits: StorageLimits;
  log: FastifyBaseLogger;
}

/** What the web routes get, which exist only with a `publicUrl`. */
export interface WebServices extends Services {
  publicUrl: string;
  publishedApp: PublishedApp;
}

/** What a write of documents needs, which a command can provide without a server. */
export interface WriteServices extends Pick<
  Services,
  'database' | 'clock' | 'authSecret' | 'runWithLockRetries'
> {
  log: Pick<FastifyBaseLogger, 'error'>;
}
