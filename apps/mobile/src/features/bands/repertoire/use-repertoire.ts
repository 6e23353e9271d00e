import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent, useReducer } from 'react';

import { useAccount } from '../../../data/account/account-context.ts';
import {
  buildRepertoireQuery,
  type EntryListOptions,
  type EntrySummary,
} from '../../../data/bands/repertoire-queries.ts';
import { isSortedByVotes } from '../../../data/bands/repertoire-sort.ts';
import { subscribeToVotes } from '../../../data/bands/vote-queries.ts';
import { usePagedQuery } from '../../../data/use-paged-query.ts';
import { getSortDelayMs, reduceOrder, SORTED_ORDER } from './order-state.ts';

export interface Repertoire {
  /** Undefined until they have been read. Their votes may be outdated; `useEntryVotes` has the current ones. */
  entries: EntrySummary[] | undefined;
  isError: boolean;
  loadMore: () => void;
  /** Votes changed while the order was frozen. */
  isOrderOutdated: boolean;
  /** Keeps every row at its index until `FREEZE_TIMEOUT_MS` after the last call. */
  freezeOrder: () => void;
  /** Ends the freeze, and reads the entries again. */
  updateOrder: () => void;
}

/** Returns the entries, a page at a time, in an order that does not change while the user is voting. */
export function useRepertoire(options: EntryListOptions): Repertoire {
  const { sort } = options;
  const { database } = useAccount();
  const isFocused = useIsFocused();
  const [order, dispatch] = useReducer(reduceOrder, SORTED_ORDER);
  const {
    rows: sortedEntries,
    keyHash,
    isError,
    isOutdated,
    loadMore,
    retry,
  } = usePagedQuery(buildRepertoireQuery(options));
  const sortDelayMs = isFocused ? getSortDelayMs(order) : null;

  function updateOrder(): void {
    dispatch({ type: 'sorted' });
    retry();
  }

  function freezeOrder(): void {
    if (sortedEntries && !isOutdated) dispatch({ type: 'touched', entries: sortedEntries });
  }

  // Another sort or search has other rows.
  useEffect(() => dispatch({ type: 'sorted' }), [keyHash]);

  useEffect(() => {
    if (sortedEntries) dispatch({ type: 'entriesRead', entries: sortedEntries });
  }, [sortedEntries]);

  useEffect(() => {
    if (!isSortedByVotes(sort)) return undefined;
    return subscribeToVotes(database, () => dispatch({ type: 'votesChanged' }));
  }, [database, sort]);

  const handleSortTimeout = useEffectEvent(updateOrder);
  useEffect(() => {
    if (sortDelayMs === null) return undefined;
    const timeoutId = setTimeout(() => handleSortTimeout(), sortDelayMs);
    return () => clearTimeout(timeoutId);
  }, [sortDelayMs, order.touchCount]);

  return {
    entries: order.frozenEntries ?? sortedEntries,
    isError,
    isOrderOutdated: order.frozenEntries !== null && order.hasUnsortedVotes,
    loadMore,
    freezeOrder,
    updateOrder,
  };
}
