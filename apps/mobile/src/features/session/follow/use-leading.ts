import {
  LED_SESSION_TIMEOUT_MS,
  type Lease,
  type SessionPosition,
  type SessionTarget,
} from '@setlist/protocol';
import { useEffect, useEffectEvent, useRef, type RefObject } from 'react';

import { useAccount } from '../../../data/account/account-context.ts';
import { LINE_POSITION_INTERVAL_MS, type PageHandle } from '../pages/page-controls.ts';

/** Two heartbeats in a row may be late before the lease expires. */
const HEARTBEAT_INTERVAL_MS = LED_SESSION_TIMEOUT_MS / 3;

interface LeadingOptions {
  target: SessionTarget | null;
  /** Undefined unless the player is the leader. */
  lease: Lease | undefined;
  /** The lease that the server last reported for `target`. */
  reportedLeaseId: string | undefined;
  position: SessionPosition;
  pageRef: RefObject<PageHandle | null>;
  onLeaseRefused: () => void;
}

/** Publishes the leader's song, key and line for as long as `lease` is defined. */
export function useLeading({
  target,
  lease,
  reportedLeaseId,
  position,
  pageRef,
  onLeaseRefused,
}: LeadingOptions): void {
  const { liveChannel, ledSessions } = useAccount().sync;
  const sentLinePositionRef = useRef<number | null>(null);
  const leaseId = lease?.id;
  const handleLeaseRefused = useEffectEvent(onLeaseRefused);

  const sendState = useEffectEvent(({ onlyIfScrolled = false } = {}) => {
    if (!target || !lease) return;
    const linePosition = pageRef.current?.getLinePosition() ?? null;
    if (onlyIfScrolled && linePosition === sentLinePositionRef.current) return;
    sentLinePositionRef.current = linePosition;
    liveChannel.sendMessage({ type: 'leadSession', target, lease, position, linePosition });
  });

  useEffect(() => {
    if (leaseId === undefined) return undefined;
    const heartbeatTimer = setInterval(() => sendState(), HEARTBEAT_INTERVAL_MS);
    const scrollTimer = setInterval(() => sendState({ onlyIfScrolled: true }), LINE_POSITION_INTERVAL_MS);
    const unsubscribe = liveChannel.messages.subscribe((message) => {
      if (message.type === 'ready') sendState();
      if (message.type === 'leaseRefused' && message.leaseId === leaseId) handleLeaseRefused();
    });
    return () => {
      clearInterval(heartbeatTimer);
      clearInterval(scrollTimer);
      unsubscribe();
      liveChannel.sendMessage({ type: 'leaveSession' });
      ledSessions.removeSession(leaseId);
    };
  }, [leaseId, ledSessions, liveChannel]);

  // A reported lease can be outdated. The answer to a new message tells whether another member has taken over.
  useEffect(() => {
    sendState();
  }, [leaseId, reportedLeaseId, position.itemId, position.songId, position.semitones]);
}
