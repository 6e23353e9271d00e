import type { Band } from '@setlist/protocol';

import type { EntrySummary, EntryVotes } from '../../../data/bands/repertoire-queries.ts';

/** Returns the votes after a tap on the button of `value`. A tap on the active vote makes it neutral. */
export function toggleVote({ score, ownVote }: EntryVotes, value: -1 | 1): EntryVotes {
  const nextVote = ownVote === value ? 0 : value;
  return { score: score - ownVote + nextVote, ownVote: nextVote };
}

/** Applies to an entry whose song exists. Any member may clean up a removed song. */
export function canRemoveEntry(entry: EntrySummary, band: Band, userId: string): boolean {
  return entry.addedBy === userId || band.ownerId === userId;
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
