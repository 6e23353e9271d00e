import type { SessionTarget } from '@setlist/protocol';
import { useEffect, useEffectEvent, useLayoutEffect, useRef, type Dispatch, type RefObject } from 'react';

import { useAccount } from '../../../data/account/account-context.ts';
import type { PageHandle } from '../pages/page-controls.ts';
import { getCurrentPosition } from '../queue/queue-state.ts';
import type { StageAction } from '../state/reduce-stage.ts';
import type { StageState } from '../state/stage-state.ts';
import { LedSessionClient } from './led-session-client.ts';
import { SOLO_ROLE } from './session-role.ts';

/** Runs a `LedSessionClient` for `target`, which is null for a source that belongs to no band. */
export function useLedSessionClient(
  target: SessionTarget | null,
  { role, queue }: StageState,
  dispatch: Dispatch<StageAction>,
  pageRef: RefObject<PageHandle | null>,
): void {
  const { liveChannel, ledSessions } = useAccount().sync;
  const clientRef = useRef<LedSessionClient>(undefined);

  const createClient = useEffectEvent(() =>
    target
      ? new LedSessionClient({
          liveChannel,
          ledSessions,
          target,
          getLinePosition: () => pageRef.current?.getLinePosition() ?? null,
          onLedSessionChange: (ledSession) => dispatch({ type: 'updateLedSession', ledSession }),
          onLeaseRefused: () => dispatch({ type: 'setRole', role: SOLO_ROLE }),
        })
      : undefined,
  );
  // A layout effect, so that the first frame of a follower shows the leader's song.
  useLayoutEffect(() => {
    const client = createClient();
    clientRef.current = client;
    return () => client?.stop();
  }, [liveChannel, target?.bandId, target?.setlistId]);

  useEffect(() => clientRef.current?.setState(role, getCurrentPosition(queue)));
}
