import type { EntrySummary } from '../../../data/bands/repertoire-queries.ts';
import { retainRowIndexes } from './repertoire-rules.ts';

/** How long the order stays frozen after the last touch. It allows for a pause between two votes. */
export const FREEZE_TIMEOUT_MS = 20_000;
/** Votes that arrive within this interval cause one sort. */
const SORT_DELAY_MS = 800;

export interface OrderState {
  /** The rows that keep their indexes. Null while the list follows the sort order. */
  frozenEntries: EntrySummary[] | null;
  /** Each touch restarts the timeout. */
  touchCount: number;
  hasUnsortedVotes: boolean;
}

export type OrderEvent =
  | { type: 'touched'; entries: EntrySummary[] }
  | { type: 'entriesRead'; entries: EntrySummary[] }
  | { type: 'votesChanged' }
  | { type: 'sorted' };

export const SORTED_ORDER: OrderState = { frozenEntries: null, touchCount: 0, hasUnsortedVotes: false };

export function reduceOrder(state: OrderState, event: OrderEvent): OrderState {
  const { frozenEntries } = state;
  switch (event.type) {
    case 'touched':
      return { ...state, frozenEntries: frozenEntries ?? event.entries, touchCount: state.touchCount + 1 };
    case 'entriesRead':
      return frozenEntries
        ? { ...state, frozenEntries: retainRowIndexes(frozenEntries, event.entries) }
        : state;
    case 'votesChanged':
      return { ...state, hasUnsortedVotes: true };
    case 'sorted':
      return SORTED_ORDER;
  }
}

/** Returns the time until the next sort, or null when none is due. */
export function getSortDelayMs({ frozenEntries, hasUnsortedVotes }: OrderState): number | null {
  if (frozenEntries) return FREEZE_TIMEOUT_MS;
  return hasUnsortedVotes ? SORT_DELAY_MS : null;
}
