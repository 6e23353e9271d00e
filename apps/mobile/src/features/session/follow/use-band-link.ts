import type { SessionTarget } from '@setlist/protocol';
import { useCallback, useMemo, useState, type Dispatch, type RefObject } from 'react';

import { useLedSession } from '../../../data/session/use-led-sessions.ts';
import { useTranslate } from '../../../i18n/use-translate.ts';
import { useServices } from '../../../services/services-context.tsx';
import type { PageHandle } from '../pages/page-controls.ts';
import { getCurrentPosition, type QueueAction, type QueueState } from '../queue/queue-state.ts';
import { getBandStatus, type BandRole, type BandStatus } from './band-role.ts';
import { useFollowing, type Following } from './use-following.ts';
import { useLeading } from './use-leading.ts';

interface BandLinkOptions {
  /** Null for a session that no band shares. */
  target: SessionTarget | null;
  initialRole: BandRole;
  queue: QueueState;
  dispatch: Dispatch<QueueAction>;
  pageRef: RefObject<PageHandle | null>;
}

export interface BandLink extends Following {
  role: BandRole;
  status: BandStatus | undefined;
  /** Set while another device leads. */
  leaderName: string | undefined;
  /** Takes over from the current leader, if there is one. */
  startLeading: () => void;
  startFollowing: () => void;
  playAlone: () => void;
}

/** Connects a session to the band's other screens, as their leader or as a follower. */
export function useBandLink({ target, initialRole, queue, dispatch, pageRef }: BandLinkOptions): BandLink {
  const translate = useTranslate();
  const { ids } = useServices();
  const [role, setRole] = useState(initialRole);
  const ledSession = useLedSession(target);
  const following = useFollowing(role.kind === 'follower' ? ledSession : undefined, queue, dispatch);
  const playAlone = (): void => setRole({ kind: 'alone' });

  useLeading({
    target,
    lease: role.kind === 'leader' ? role.lease : undefined,
    reportedLeaseId: ledSession?.leaseId,
    position: getCurrentPosition(queue),
    pageRef,
    onLeaseRefused: playAlone,
  });

  // `ledSession` changes at each step of the leader's scroll, and the status does not.
  const { text, isSynchronized = false } =
    getBandStatus({ role, ledSession, isDetached: following.isDetached }, translate) ?? {};
  const status = useMemo(() => (text ? { text, isSynchronized } : undefined), [text, isSynchronized]);

  return {
    ...following,
    role,
    status,
    leaderName: role.kind === 'leader' ? undefined : ledSession?.leaderName,
    startLeading: () =>
      setRole({ kind: 'leader', lease: { id: ids.createId(), replacedId: ledSession?.leaseId ?? null } }),
    startFollowing: useCallback(() => setRole({ kind: 'follower' }), []),
    playAlone,
  };
}
