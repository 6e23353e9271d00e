import { useEffect, useEffectEvent } from 'react';

import { useAccount } from '../../../data/account/account-context.ts';
import {
  buildCurrentSetlistQuery,
  buildLastVisitQuery,
  saveSeenSetlist,
} from '../../../data/setlists/seen-queries.ts';
import {
  buildSnapshot,
  listChanges,
  type CurrentSetlist,
  type ItemChange,
} from '../../../data/setlists/setlist-changes.ts';
import type { SetlistDetail } from '../../../data/setlists/setlist-items.ts';
import { useDatabaseAction } from '../../../data/use-database-action.ts';
import { useDatabaseQuery } from '../../../data/use-database-query.ts';
import { useIsScreenVisible } from '../../../ui/screen/pane.ts';

export interface SetlistChanges {
  changes: ItemChange[];
  seenAt: number;
  clearChanges: () => void;
}

/**
 * Returns what bandmates have changed since the user's last visit, or undefined when nothing has. What the screen
 * shows counts as seen for the next visit.
 */
export function useSetlistChanges({ id: setlistId, bandId }: SetlistDetail): SetlistChanges | undefined {
  const { database, userId } = useAccount();
  const isVisible = useIsScreenVisible();
  const isPaused = bandId === null;
  const { data: lastVisit, refetch } = useDatabaseQuery({ ...buildLastVisitQuery(setlistId), isPaused });
  const { data: current } = useDatabaseQuery({ ...buildCurrentSetlistQuery(setlistId), isPaused });
  const isShown = isVisible && lastVisit !== undefined;

  const saveVisit = useDatabaseAction(
    (setlist: CurrentSetlist) =>
      database.write((executor) =>
        saveSeenSetlist(executor, setlistId, { seenAt: Date.now(), snapshot: buildSnapshot(setlist) }),
      ),
    undefined,
  );
  const handleShown = useEffectEvent(saveVisit);
  useEffect(() => {
    if (isShown && current) void handleShown(current);
  }, [isShown, current]);

  if (!lastVisit || !current) return undefined;
  const changes = listChanges(lastVisit.snapshot, current, userId);
  return changes.length > 0
    ? { changes, seenAt: lastVisit.seenAt, clearChanges: () => void refetch() }
    : undefined;
}
