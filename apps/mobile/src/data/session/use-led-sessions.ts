import type { LedSession } from '@setlist/protocol';
import { useSyncExternalStore } from 'react';

import { useAccount } from '../account/account-context.ts';

export function useLedSessions(): readonly LedSession[] {
  const { ledSessions } = useAccount().sync;
  return useSyncExternalStore(ledSessions.changes.subscribe, () => ledSessions.sessions);
}
