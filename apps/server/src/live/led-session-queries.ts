import type { LeaderView, LedSession, Lease, SessionTarget } from '@setlist/protocol';
import { and, eq, exists, gt, isNull, lte, or, sql, type SQL } from 'drizzle-orm';
import { NIL as NIL_UUID } from 'uuid';

import type { Executor } from '../database/database.ts';
import { ledSessions, memberships, setlists, users } from '../database/schema.ts';
import type { Connection } from './connection.ts';

type Participant = Pick<Connection, 'id' | 'userId'>;

export interface LeaderState extends LeaderView {
  target: SessionTarget;
  lease: Lease;
}

function matchTarget({ bandId, setlistId }: SessionTarget): SQL | undefined {
  return and(eq(ledSessions.bandId, bandId), eq(ledSessions.targetId, setlistId ?? NIL_UUID));
}

/** Whether `userId` is a member of the target's band, and its setlist, if any, is one of that band's. */
export async function canAccessTarget(
  executor: Executor,
  userId: string,
  { bandId, setlistId }: SessionTarget,
): Promise<boolean> {
  const isBandSetlist =
    setlistId === null
      ? undefined
      : exists(
          executor
            .select({ id: setlists.id })
            .from(setlists)
            .where(and(eq(setlists.id, setlistId), eq(setlists.bandId, bandId), isNull(setlists.deletedAt))),
        );
  const isMember = and(eq(memberships.bandId, bandId), eq(memberships.userId, userId));
  return (await executor.$count(memberships, and(isMember, isBandSetlist))) > 0;
}

/** Stores `state` in one statement, unless another unexpired lease holds its target. Returns whether it did. */
export async function upsertLedSession(
  executor: Executor,
  leader: Participant,
  { target, lease, position, linePosition, endLinePosition = null, queueWindow = null }: LeaderState,
  { now, expiresAt }: { now: number; expiresAt: number },
): Promise<boolean> {
  const values = {
    leaseId: lease.id,
    leaderId: leader.userId,
    connectionId: leader.id,
    position,
    linePosition,
    endLinePosition,
    queueWindow,
    expiresAt,
  };
  const rows = await executor
    .insert(ledSessions)
    .values({ bandId: target.bandId, targetId: target.setlistId ?? NIL_UUID, ...values })
    .onConflictDoUpdate({
      target: [ledSessions.bandId, ledSessions.targetId],
      set: values,
      setWhere: or(
        lte(ledSessions.expiresAt, now),
        eq(ledSessions.leaseId, lease.id),
        lease.replacedId === null ? undefined : eq(ledSessions.leaseId, lease.replacedId),
      ),
    })
    .returning({ leaseId: ledSessions.leaseId });
  return rows.length > 0;
}

export async function addFollower(
  executor: Executor,
  follower: Participant,
  target: SessionTarget,
): Promise<void> {
  const entry = JSON.stringify({ [follower.id]: follower.userId });
  await executor
    .update(ledSessions)
    .set({ followers: sql`${ledSessions.followers} || ${entry}::jsonb` })
    .where(matchTarget(target));
}

/** Removes `participant` from the followers of `target`, and expires the session if `participant` leads it. */
export async function removeParticipant(
  executor: Executor,
  participant: Participant,
  target: SessionTarget,
): Promise<void> {
  const isLeader = eq(ledSessions.connectionId, participant.id);
  await executor
    .update(ledSessions)
    .set({
      followers: sql`${ledSessions.followers} - ${participant.id}::text`,
      expiresAt: sql`case when ${isLeader} then 0 else ${ledSessions.expiresAt} end`,
    })
    .where(matchTarget(target));
}

export async function listLedSessions(
  executor: Executor,
  bandId: string,
  now: number,
): Promise<LedSession[]> {
  const rows = await executor
    .select({ session: ledSessions, leaderName: users.displayName })
    .from(ledSessions)
    .innerJoin(users, eq(users.id, ledSessions.leaderId))
    .where(and(eq(ledSessions.bandId, bandId), gt(ledSessions.expiresAt, now)))
    .orderBy(ledSessions.targetId);
  return rows.map(({ session, leaderName }) => ({
    target: { bandId, setlistId: session.targetId === NIL_UUID ? null : session.targetId },
    leaseId: session.leaseId,
    leaderId: session.leaderId,
    leaderName,
    // By user: a follower who reconnects after an instance crashed leaves the entry of the old socket behind.
    followerCount: new Set(Object.values(session.followers)).size,
    position: session.position,
    linePosition: session.linePosition,
    endLinePosition: session.endLinePosition,
    queueWindow: session.queueWindow,
    expiresInMs: session.expiresAt - now,
  }));
}

/** Returns the bands of `userId` that have a led session. */
export async function findLedBandIds(executor: Executor, userId: string, now: number): Promise<string[]> {
  const rows = await executor
    .selectDistinct({ bandId: ledSessions.bandId })
    .from(ledSessions)
    .innerJoin(memberships, eq(memberships.bandId, ledSessions.bandId))
    .where(and(eq(memberships.userId, userId), gt(ledSessions.expiresAt, now)));
  return rows.map(({ bandId }) => bandId);
}
