import { useEffect, useEffectEvent, useLayoutEffect, useRef, type Dispatch } from 'react';

import { useAccount } from '../../../data/account/account-context.ts';
import type { SourceContent } from '../../../data/session/source-queries.ts';
import { getQueueWindow } from '../queue/queue-state.ts';
import type { LineRangeStore } from '../state/line-range-store.ts';
import type { StageAction } from '../state/reduce-stage.ts';
import type { StageState } from '../state/stage-state.ts';
import { getLeaderPosition } from './leader-position.ts';
import { LedSessionClient } from './led-session-client.ts';
import { SOLO_ROLE } from './session-role.ts';

/** Runs a `LedSessionClient` for `target`, which is null for a source that belongs to no band. */
export function useLedSessionClient(
  { source, target }: SourceContent,
  state: StageState,
  dispatch: Dispatch<StageAction>,
  lineRangeStore: LineRangeStore,
): void {
  const { role, queue } = state;
  const { liveChannel, ledSessions } = useAccount().sync;
  const clientRef = useRef<LedSessionClient>(undefined);

  const createClient = useEffectEvent(() =>
    target
      ? new LedSessionClient({
          liveChannel,
          ledSessions,
          target,
          getLineRange: lineRangeStore.getPlayedRange,
          onLedSessionChange: (ledSession) =>
            dispatch({ type: 'updateLedSession', ledSession, visibleRange: lineRangeStore.getRange() }),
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

  useEffect(() => {
    // Each phone sorts a rehearsal by its own setting and by the votes that it had at the start.
    const queueWindow = source.kind === 'rehearsal' ? getQueueWindow(queue) : undefined;
    clientRef.current?.setState(role, { position: getLeaderPosition(state), queueWindow });
  });
}
