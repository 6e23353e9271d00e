import { isSameTarget, type LedSession, type SessionTarget } from '@setlist/protocol';
import { useSyncExternalStore } from 'react';

import { useAccount } from '../account/account-context.ts';

export function useLedSessions(): readonly LedSession[] {
  const { ledSessions } = useAccount().sync;
  return useSyncExternalStore(ledSessions.changes.subscribe, () => ledSessions.sessions);
}

export function useLedSession(target: SessionTarget | null): LedSession | undefined {
  const { ledSessions } = useAccount().sync;
  return useSyncExternalStore(ledSessions.changes.subscribe, () =>
    ledSessions.sessions.find((session) => target !== null && isSameTarget(session.target, target)),
  );
}
