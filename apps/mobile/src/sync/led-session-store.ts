import { isSameTarget, type LedSession, type SessionTarget } from '@setlist/protocol';
import { createEmitter } from '../services/emitter.ts';
import type { LiveChannel } from './live-channel.ts';

/** The sessions that are being led in the user's bands. It is empty while the live channel is disconnected. */
export class LedSessionStore {
  readonly changes = createEmitter<readonly LedSession[]>();
  sessions: readonly LedSession[] = [];

  /** The server does not announce an expiry, so each session has its own timer. */
  private readonly expiryTimers = new Map<LedSession, ReturnType<typeof setTimeout>>();

  constructor({ messages, connectionChanges }: Pick<LiveChannel, 'messages' | 'connectionChanges'>) {
    messages.subscribe((message) => {
      if (message.type !== 'ledSessionsChanged') return;
      this.replaceSessions(({ target }) => target.bandId === message.bandId, message.sessions);
    });
    connectionChanges.subscribe(() => this.replaceSessions(() => true, []));
  }

  findSession(target: SessionTarget): LedSession | undefined {
    return this.sessions.find((session) => isSameTarget(session.target, target));
  }

  /** Removes a session without waiting for the server. */
  removeSession(leaseId: string): void {
    this.replaceSessions((session) => session.leaseId === leaseId, []);
  }

  private replaceSessions(isReplaced: (session: LedSession) => boolean, addedSessions: LedSession[]): void {
    for (const session of this.sessions.filter(isReplaced)) {
      clearTimeout(this.expiryTimers.get(session));
      this.expiryTimers.delete(session);
    }
    for (const session of addedSessions) {
      const timer = setTimeout(() => this.removeSession(session.leaseId), session.expiresInMs);
      this.expiryTimers.set(session, timer);
    }
    // Sorted, so that an update of one band does not reorder the list.
    this.sessions = [...this.expiryTimers.keys()].sort((first, second) =>
      first.leaseId.localeCompare(second.leaseId),
    );
    this.changes.emit(this.sessions);
  }
}
