import { isSameTarget, LED_SESSION_TIMEOUT_MS, type SessionTarget } from '@setlist/protocol';

import type { Services } from '../services.ts';
import { sendMessage, type Connection } from './connection.ts';
import {
  addFollower,
  canAccessTarget,
  removeParticipant,
  upsertLedSession,
  type LeaderState,
} from './led-session-queries.ts';
import { publishEvents } from './live-events.ts';

// A message for a target that the sender cannot access gets no answer. That reveals nothing, and the heartbeat of a
// member whose new setlist is still in their outbox succeeds once the setlist arrives.

function publishChange(services: Services, { bandId }: SessionTarget): Promise<void> {
  return publishEvents(services, [{ type: 'ledSessionsChanged', bandId }]);
}

export async function leaveSession(services: Services, connection: Connection): Promise<void> {
  const target = connection.sessionTarget;
  if (!target) return;
  connection.sessionTarget = undefined;
  await removeParticipant(services.database, connection, target);
  await publishChange(services, target);
}

/** A socket is in one session at a time, which bounds the unexpired rows that it can hold. */
async function enterSession(
  services: Services,
  connection: Connection,
  target: SessionTarget,
): Promise<void> {
  if (connection.sessionTarget && !isSameTarget(connection.sessionTarget, target)) {
    await leaveSession(services, connection);
  }
  connection.sessionTarget = target;
}

export async function leadSession(
  services: Services,
  connection: Connection,
  state: LeaderState,
): Promise<void> {
  const { database, clock } = services;
  if (!(await canAccessTarget(database, connection.userId, state.target))) return;
  await enterSession(services, connection, state.target);
  const now = clock.getTime();
  if (await upsertLedSession(database, connection, state, { now, expiresAt: now + LED_SESSION_TIMEOUT_MS })) {
    await publishChange(services, state.target);
  } else {
    sendMessage(connection.socket, { type: 'leaseRefused', leaseId: state.lease.id });
  }
}

export async function followSession(
  services: Services,
  connection: Connection,
  target: SessionTarget,
): Promise<void> {
  if (!(await canAccessTarget(services.database, connection.userId, target))) return;
  await enterSession(services, connection, target);
  await addFollower(services.database, connection, target);
  await publishChange(services, target);
}
