import { and, eq, gt, or, sql, type SQL } from 'drizzle-orm';

import type { Executor } from '../database/database.ts';
import { formerMemberships, memberships } from '../database/schema.ts';

interface MembershipKey {
  bandId: string;
  userId: string;
}

function matchMembership(
  table: typeof memberships | typeof formerMemberships,
  { bandId, userId }: MembershipKey,
): SQL | undefined {
  return and(eq(table.bandId, bandId), eq(table.userId, userId));
}

export function findMemberships(
  executor: Executor,
  bandId: string,
): Promise<(typeof memberships.$inferSelect)[]> {
  return executor.select().from(memberships).where(eq(memberships.bandId, bandId));
}

export async function findMemberIds(executor: Executor, bandId: string): Promise<string[]> {
  return (await findMemberships(executor, bandId)).map(({ userId }) => userId);
}

export async function countBandsOfMember(executor: Executor, userId: string): Promise<number> {
  return executor.$count(memberships, eq(memberships.userId, userId));
}

export async function isFormerMember(executor: Executor, key: MembershipKey): Promise<boolean> {
  return (await executor.$count(formerMemberships, matchMembership(formerMemberships, key))) > 0;
}

export async function saveRejoinTime(
  executor: Executor,
  key: MembershipKey,
  rejoinedAt: number,
): Promise<void> {
  await executor.update(memberships).set({ rejoinedAt }).where(matchMembership(memberships, key));
}

/** Returns whether the member entered the invite code after `time`. */
export async function hasJoinedAfter(executor: Executor, key: MembershipKey, time: number): Promise<boolean> {
  const isLater = or(gt(memberships.joinedAt, time), gt(memberships.rejoinedAt, time));
  return (await executor.$count(memberships, and(matchMembership(memberships, key), isLater))) > 0;
}

/** Does nothing if the member joined, or answered again, after `answeredAt`. */
export async function saveShareLinkConsent(
  executor: Executor,
  key: MembershipKey,
  { allowsShareLinks, answeredAt }: { allowsShareLinks: boolean; answeredAt: number },
): Promise<void> {
  const isLatest = sql`${answeredAt} >= greatest(${memberships.joinedAt}, ${memberships.shareLinksAnsweredAt})`;
  await executor
    .update(memberships)
    .set({ allowsShareLinks, shareLinksAnsweredAt: answeredAt })
    .where(and(matchMembership(memberships, key), isLatest));
}

/** Turns every consent off, so that each member who had given it is asked again. */
export async function resetShareLinkConsents(executor: Executor): Promise<void> {
  await executor
    .update(memberships)
    .set({ allowsShareLinks: false, shareLinksAnsweredAt: null })
    .where(eq(memberships.allowsShareLinks, true));
}

/** Inserts `membership`, which replaces any former membership. */
export async function insertMembership(
  executor: Executor,
  membership: typeof memberships.$inferInsert,
): Promise<void> {
  await executor.delete(formerMemberships).where(matchMembership(formerMemberships, membership));
  await executor.insert(memberships).values(membership);
}

/** Replaces a membership by `formerMembership`. */
export async function archiveMembership(
  executor: Executor,
  formerMembership: typeof formerMemberships.$inferInsert,
): Promise<void> {
  await executor.delete(memberships).where(matchMembership(memberships, formerMembership));
  await executor.insert(formerMemberships).values(formerMembership).onConflictDoNothing();
}
