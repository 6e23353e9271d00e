import {
  LED_SESSION_TIMEOUT_MS,
  type LedSession,
  type ServerMessage,
  type SessionPosition,
  type SessionTarget,
} from '@setlist/protocol';
import { isEqual } from 'es-toolkit';

import type { LedSessionStore } from '../../../sync/led-session-store.ts';
import type { LiveChannel } from '../../../sync/live-channel.ts';
import { SOLO_ROLE, type SessionRole } from './session-role.ts';

/** The lease outlasts two consecutive late heartbeats. */
export const HEARTBEAT_INTERVAL_MS = LED_SESSION_TIMEOUT_MS / 3;
/** The interval at which a leader reads its line and sends a change. */
export const LINE_INTERVAL_MS = 300;

interface ClientOptions {
  liveChannel: Pick<LiveChannel, 'messages' | 'sendMessage'>;
  ledSessions: LedSessionStore;
  target: SessionTarget;
  getLinePosition: () => number | null;
  /** Also called by the constructor, with the current session. */
  onLedSessionChange: (ledSession: LedSession | undefined) => void;
  onLeaseRefused: () => void;
}

/** Exchanges the messages of one `target`: a leader's state and heartbeats, or a follower's registration. */
export class LedSessionClient {
  private readonly options: ClientOptions;
  private readonly unsubscribers: (() => void)[];
  private role = SOLO_ROLE;
  private position: SessionPosition | undefined;
  private ledSession: LedSession | undefined;
  /** The lease that this device is registered to follow. */
  private followedLeaseId: string | undefined;
  private sentLinePosition: number | null = null;
  private leaderTimers: ReturnType<typeof setInterval>[] = [];

  constructor(options: ClientOptions) {
    this.options = options;
    this.unsubscribers = [
      options.liveChannel.messages.subscribe((message) => this.handleMessage(message)),
      options.ledSessions.changes.subscribe(() => this.readLedSession()),
    ];
    this.readLedSession();
  }

  /** Sends the messages that a change of `role` or `position` requires, and none if neither changed. */
  setState(role: SessionRole, position: SessionPosition): void {
    const hasPositionChanged = !isEqual(position, this.position);
    this.position = position;
    if (!isEqual(role, this.role)) this.changeRole(role);
    else if (hasPositionChanged) this.sendLeaderState();
  }

  stop(): void {
    for (const unsubscribe of this.unsubscribers) unsubscribe();
    this.changeRole(SOLO_ROLE);
  }

  private changeRole(role: SessionRole): void {
    const previousRole = this.role;
    this.role = role;
    if (previousRole.kind === 'leader') this.releaseLease(previousRole.lease.id);
    this.updateRegistration();
    if (role.kind !== 'leader') return;
    this.leaderTimers = [
      setInterval(() => this.sendLeaderState(), HEARTBEAT_INTERVAL_MS),
      setInterval(() => this.sendChangedLine(), LINE_INTERVAL_MS),
    ];
    this.sendLeaderState();
  }

  private releaseLease(leaseId: string): void {
    for (const timer of this.leaderTimers) clearInterval(timer);
    this.options.liveChannel.sendMessage({ type: 'leaveSession' });
    this.options.ledSessions.removeSession(leaseId);
  }

  private updateRegistration(): void {
    const { liveChannel, target } = this.options;
    const leaseId = this.role.kind === 'follower' ? this.ledSession?.leaseId : undefined;
    if (leaseId === this.followedLeaseId) return;
    if (this.followedLeaseId !== undefined) liveChannel.sendMessage({ type: 'leaveSession' });
    if (leaseId !== undefined) liveChannel.sendMessage({ type: 'followSession', target });
    this.followedLeaseId = leaseId;
  }

  private readLedSession(): void {
    const { ledSessions, target, onLedSessionChange } = this.options;
    const previousSession = this.ledSession;
    this.ledSession = ledSessions.findSession(target);
    if (this.ledSession === previousSession) return;
    onLedSessionChange(this.ledSession);
    this.updateRegistration();
    // A reported lease can be outdated. The response to a new message tells whether another member holds it.
    if (this.ledSession?.leaseId !== previousSession?.leaseId) this.sendLeaderState();
  }

  private handleMessage(message: ServerMessage): void {
    if (message.type === 'ready') this.sendLeaderState();
    if (
      message.type === 'leaseRefused' &&
      this.role.kind === 'leader' &&
      message.leaseId === this.role.lease.id
    )
      this.options.onLeaseRefused();
  }

  private sendChangedLine(): void {
    if (this.options.getLinePosition() !== this.sentLinePosition) this.sendLeaderState();
  }

  private sendLeaderState(): void {
    const { role, position } = this;
    if (role.kind !== 'leader' || !position) return;
    const { liveChannel, target, getLinePosition } = this.options;
    const linePosition = getLinePosition();
    this.sentLinePosition = linePosition;
    liveChannel.sendMessage({ type: 'leadSession', target, lease: role.lease, position, linePosition });
  }
}
