import { and, count, desc, eq, gt, lt, sql } from 'drizzle-orm';

import { DAY_MS } from '../clock.ts';
import type { Executor } from '../database/database.ts';
import {
  authTokens,
  ledSessions,
  mutationResults,
  rateLimitCounters,
  signInCodes,
} from '../database/schema.ts';

/** A phone that missed a response repeats the mutation when it is next online, which may be months later. */
export const MUTATION_RESULT_RETENTION_MS = 730 * DAY_MS;
export const MAX_MUTATION_RESULTS_PER_USER = 500_000;

export async function deleteExpiredRows(executor: Executor, now: number): Promise<void> {
  await executor.delete(signInCodes).where(lt(signInCodes.expiresAt, now));
  await executor.delete(authTokens).where(lt(authTokens.expiresAt, now));
  await executor.delete(ledSessions).where(lt(ledSessions.expiresAt, now));
  await executor
    .delete(mutationResults)
    .where(lt(mutationResults.receivedAt, now - MUTATION_RESULT_RETENTION_MS));
  // rate-limiter-flexible writes `expire` by the system clock, not by the injected one.
  await executor.delete(rateLimitCounters).where(lt(rateLimitCounters.expire, Date.now()));
}

/**
 * Keeps the latest `maxCount` results of each user who got one after `receivedAfter`, and those that were
 * received together with the oldest of them.
 */
export async function deleteExcessResults(
  executor: Executor,
  maxCount: number,
  receivedAfter: number,
): Promise<void> {
  const { userId, receivedAt } = mutationResults;
  const recentUserIds = executor
    .selectDistinct({ userId })
    .from(mutationResults)
    .where(gt(receivedAt, receivedAfter));
  const rows = await executor
    .select({ userId })
    .from(mutationResults)
    .where(sql`${userId} = any(array(${recentUserIds}))`)
    .groupBy(userId)
    .having(gt(count(), maxCount));
  for (const row of rows) {
    const isOfUser = eq(userId, row.userId);
    const oldestKeptTime = executor
      .select({ receivedAt })
      .from(mutationResults)
      .where(isOfUser)
      .orderBy(desc(receivedAt))
      .offset(maxCount - 1)
      .limit(1);
    await executor.delete(mutationResults).where(and(isOfUser, lt(receivedAt, oldestKeptTime)));
  }
}
