import type { LedSession } from '@setlist/protocol';
import { useCallback, useEffect, useEffectEvent, useLayoutEffect, useState, type Dispatch } from 'react';
import useLatestCallback from 'use-latest-callback';

import { useAccount } from '../../../data/account/account-context.ts';
import { resolvePosition } from '../../../data/session/queue-items.ts';
import type { QueueAction, QueueState } from '../queue/queue-state.ts';

/**
 * How a follower has moved away from the leader. `withinItem` ends at the leader's next song, so a follower who
 * scrolls by hand misses no song change. `otherItem` ends when both are on the same item again.
 */
type Detachment = 'withinItem' | 'otherItem';

export interface Following {
  isDetached: boolean;
  /** Null when the page on screen is not to follow a line. */
  leaderLinePosition: number | null;
  /** Has no effect unless a leader is being followed. Memoized. */
  detachFromLeader: (detachment: Detachment) => void;
  returnToLeader: () => void;
}

/** Keeps `queue` at the position of `ledSession`, which is undefined while there is no leader to follow. */
export function useFollowing(
  ledSession: LedSession | undefined,
  queue: QueueState,
  dispatch: Dispatch<QueueAction>,
): Following {
  const { liveChannel } = useAccount().sync;
  const [detachment, setDetachment] = useState<Detachment>();
  const leaderItemId = ledSession && resolvePosition(queue.items, ledSession.position)?.id;
  const isOnLeaderItem = leaderItemId === queue.currentItem.id;
  const followsItem = detachment !== 'otherItem';
  const leaseId = ledSession?.leaseId;

  const hasDetachmentEnded = !ledSession || (followsItem ? !isOnLeaderItem : isOnLeaderItem);
  if (detachment && hasDetachmentEnded) setDetachment(undefined);

  function showLeaderPosition(): void {
    if (ledSession) dispatch({ type: 'showPosition', position: ledSession.position });
  }

  const handlePositionChange = useEffectEvent(showLeaderPosition);
  useLayoutEffect(() => {
    if (followsItem) handlePositionChange();
  }, [followsItem, leaderItemId, ledSession?.position.semitones]);

  const sendFollowMessage = useEffectEvent(() => {
    if (ledSession) liveChannel.sendMessage({ type: 'followSession', target: ledSession.target });
  });
  useEffect(() => {
    if (leaseId === undefined) return undefined;
    sendFollowMessage();
    return () => liveChannel.sendMessage({ type: 'leaveSession' });
  }, [leaseId, liveChannel]);

  const detachFromLeader = useCallback(
    (requested: Detachment) => {
      if (leaseId !== undefined) setDetachment((current) => (current === 'otherItem' ? current : requested));
    },
    [leaseId],
  );

  return {
    isDetached: detachment !== undefined,
    leaderLinePosition: ledSession && isOnLeaderItem && !detachment ? ledSession.linePosition : null,
    detachFromLeader,
    returnToLeader: useLatestCallback(() => {
      setDetachment(undefined);
      showLeaderPosition();
    }),
  };
}
