import { getTableName } from 'drizzle-orm';
import { useIsFocused } from 'expo-router';
import { useCallback, useEffect, useRef, useState } from 'react';
import useLatestCallback from 'use-latest-callback';

import { useAccount } from '../../../data/account/account-context.ts';
import { listEntries, type EntrySummary } from '../../../data/bands/repertoire-queries.ts';
import { isSortedByVotes, type RepertoireSort } from '../../../data/bands/repertoire-sort.ts';
import { useDatabaseQuery } from '../../../data/use-database-query.ts';
import { repertoireEntries, repertoireVotes, songs } from '../../../database/view-tables.ts';
import { retainRowIndexes } from './repertoire-rules.ts';

/** How long the order stays frozen after the last touch. It allows for a pause between two votes. */
export const FREEZE_TIMEOUT_MS = 20_000;
/** Votes that arrive within this interval cause one sort. */
const SORT_DELAY_MS = 800;

interface FrozenOrder {
  entries: EntrySummary[];
  /** The query result that `entries` was last updated from. */
  sortedEntries: EntrySummary[];
}

export interface Repertoire {
  /** Undefined until they have been read. Their votes may be outdated; `useEntryVotes` has the current ones. */
  entries: EntrySummary[] | undefined;
  isError: boolean;
  /** Votes changed while the order was frozen. */
  isOrderOutdated: boolean;
  /** Keeps every row at its index until `FREEZE_TIMEOUT_MS` after the last call. */
  freezeOrder: () => void;
  /** Ends the freeze, and reads the entries again. */
  updateOrder: () => void;
}

/** Returns the entries of `bandId` in an order that does not change while the user is voting. */
export function useRepertoire(bandId: string, sort: RepertoireSort): Repertoire {
  const { database } = useAccount();
  const isFocused = useIsFocused();
  const [frozenOrder, setFrozenOrder] = useState<FrozenOrder>();
  const [hasUnsortedVotes, setHasUnsortedVotes] = useState(false);
  const updateTimeoutRef = useRef<ReturnType<typeof setTimeout>>(undefined);
  const {
    data: sortedEntries,
    isError,
    refetch,
  } = useDatabaseQuery({
    key: ['repertoire', bandId, sort],
    // Without `repertoireVotes`, so that a vote does not reload the list.
    tables: [repertoireEntries, songs],
    read: (executor) => listEntries(executor, bandId, sort),
    keepsPreviousData: true,
    isDiscardedWhenUnused: true,
  });

  if (frozenOrder && sortedEntries && frozenOrder.sortedEntries !== sortedEntries) {
    setFrozenOrder({ entries: retainRowIndexes(frozenOrder.entries, sortedEntries), sortedEntries });
  }

  const updateOrder = useCallback(() => {
    setFrozenOrder(undefined);
    setHasUnsortedVotes(false);
    void refetch();
  }, [refetch]);

  const scheduleUpdate = useCallback(
    (delayMs: number) => {
      clearTimeout(updateTimeoutRef.current);
      updateTimeoutRef.current = setTimeout(updateOrder, delayMs);
    },
    [updateOrder],
  );

  const freezeOrder = useLatestCallback(() => {
    if (!sortedEntries) return;
    // Only the first call of a freeze renders. A later one restarts the timeout.
    setFrozenOrder((order) => order ?? { entries: sortedEntries, sortedEntries });
    scheduleUpdate(FREEZE_TIMEOUT_MS);
  });

  useEffect(() => {
    if (!isSortedByVotes(sort)) return undefined;
    return database.subscribe((tableNames) => {
      if (tableNames.has(getTableName(repertoireVotes))) setHasUnsortedVotes(true);
    });
  }, [database, sort]);

  useEffect(() => {
    if (!isFocused || !(frozenOrder || hasUnsortedVotes)) return undefined;
    scheduleUpdate(frozenOrder ? FREEZE_TIMEOUT_MS : SORT_DELAY_MS);
    return () => clearTimeout(updateTimeoutRef.current);
  }, [frozenOrder, hasUnsortedVotes, isFocused, scheduleUpdate]);

  return {
    entries: frozenOrder?.entries ?? sortedEntries,
    isError,
    isOrderOutdated: frozenOrder !== undefined && hasUnsortedVotes,
    freezeOrder,
    updateOrder,
  };
}
