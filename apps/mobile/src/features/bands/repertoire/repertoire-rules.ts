import { getBandRole, hasBandPermission, type Band, type VoteValue } from '@setlist/protocol';

import type { EntrySummary } from '../../../data/bands/repertoire-queries.ts';

/** Returns the user's vote after a tap on the button of `value`. A tap on the active vote makes it neutral. */
export function toggleVote(ownVote: VoteValue, value: -1 | 1): VoteValue {
  return ownVote === value ? 0 : value;
}

/** Returns whether another member added `entry` after `visitedAt`, and the user has not voted on it. */
export function isNewEntry(entry: EntrySummary, visitedAt: number, userId: string): boolean {
  return entry.addedAt > visitedAt && entry.addedBy !== userId && entry.ownVote === 0;
}

/** Applies to an entry whose song exists. Any member may clean up a removed song. */
export function canRemoveEntry(entry: EntrySummary, band: Band, userId: string): boolean {
  return entry.addedBy === userId || hasBandPermission(getBandRole(band, userId), 'removeAnyRepertoireEntry');
}

/**
 * Returns `latestRows` with each of `shownRows` at its previous index. New rows come last, and a row that no
 * longer exists is retained, because removing it would move the rows after it.
 */
export function retainRowIndexes<Row extends { id: string }>(
  shownRows: readonly Row[],
  latestRows: readonly Row[],
): Row[] {
  // Replacing the value of a Map key does not change that key's position.
  const rowsById = new Map([...shownRows, ...latestRows].map((row) => [row.id, row]));
  return [...rowsById.values()];
}
