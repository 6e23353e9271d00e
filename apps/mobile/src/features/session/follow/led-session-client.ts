import {
  LED_SESSION_TIMEOUT_MS,
  type LedSession,
  type QueueWindow,
  type ServerMessage,
  type SessionPosition,
  type SessionTarget,
} from '@setlist/protocol';
import { isEqual } from 'es-toolkit/predicate/isEqual';

import type { LedSessionStore } from '../../../sync/led-session-store.ts';
import type { LiveChannel } from '../../../sync/live-channel.ts';
import type { LineRange } from './line-range.ts';
import { SOLO_ROLE, type SessionRole } from './session-role.ts';

/** The lease outlasts two consecutive late heartbeats. */
export const HEARTBEAT_INTERVAL_MS = LED_SESSION_TIMEOUT_MS / 3;
/** The interval at which a leader reads its line range and sends a change. */
export const LINE_INTERVAL_MS = 300;

interface ClientOptions {
  liveChannel: Pick<LiveChannel, 'messages' | 'sendMessage'>;
  ledSessions: LedSessionStore;
  target: SessionTarget;
  getLineRange: () => LineRange | null;
  /** Also called by the constructor if there is a session, and by `stop` with undefined. */
  onLedSessionChange: (ledSession: LedSession | undefined) => void;
  onLeaseRefused: () => void;
}

interface QueueView {
  position: SessionPosition;
  queueWindow?: QueueWindow;
}

/** Exchanges the messages of one `target`: a leader's state and heartbeats, or a follower's registration. */
export class LedSessionClient {
  private readonly options: ClientOptions;
  private readonly unsubscribers: (() => void)[];
  private role = SOLO_ROLE;
  private queueView: QueueView | undefined;
  private ledSession: LedSession | undefined;
  /** The lease that this device is registered to follow. */
  private followedLeaseId: string | undefined;
  private sentLineRange: LineRange | null = null;
  private leaderTimers: ReturnType<typeof setInterval>[] = [];

  constructor(options: ClientOptions) {
    this.options = options;
    this.unsubscribers = [
      options.liveChannel.messages.subscribe((message) => this.handleMessage(message)),
      options.ledSessions.changes.subscribe(() => this.readLedSession()),
    ];
    this.readLedSession();
  }

  /** Sends the messages that a change of `role` or `queueView` requires, and none if neither changed. */
  setState(role: SessionRole, queueView: QueueView): void {
    const hasViewChanged = !isEqual(queueView, this.queueView);
    this.queueView = queueView;
    if (!isEqual(role, this.role)) this.changeRole(role);
    else if (hasViewChanged) this.sendLeaderState();
  }

  stop(): void {
    for (const unsubscribe of this.unsubscribers) unsubscribe();
    this.changeRole(SOLO_ROLE);
    this.options.onLedSessionChange(undefined);
  }

  private changeRole(role: SessionRole): void {
    const previousRole = this.role;
    this.role = role;
    if (previousRole.kind === 'leader') this.releaseLease(previousRole.lease.id);
    this.updateRegistration();
    if (role.kind !== 'leader') return;
    this.leaderTimers = [
      setInterval(() => this.sendLeaderState(), HEARTBEAT_INTERVAL_MS),
      setInterval(() => this.sendChangedLines(), LINE_INTERVAL_MS),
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
    const hasLeaseChanged = this.ledSession?.leaseId !== previousSession?.leaseId;
    const hasNewFollower = (this.ledSession?.followerCount ?? 0) > (previousSession?.followerCount ?? 0);
    if (hasLeaseChanged || (hasNewFollower && this.queueView?.queueWindow)) this.sendLeaderState();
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

  /** Omits `queueWindow`, which is most of a message's size. */
  private sendChangedLines(): void {
    if (this.queueView && !isEqual(this.options.getLineRange(), this.sentLineRange))
      this.sendLeaderState({ position: this.queueView.position });
  }

  private sendLeaderState(queueView = this.queueView): void {
    const { role } = this;
    if (role.kind !== 'leader' || !queueView) return;
    const { liveChannel, target, getLineRange } = this.options;
    const range = getLineRange();
    this.sentLineRange = range;
    liveChannel.sendMessage({
      type: 'leadSession',
      target,
      lease: role.lease,
      ...queueView,
      linePosition: range?.start ?? null,
      endLinePosition: range?.end ?? null,
    });
  }
}
