import { asc, desc, isNotNull, type SQL } from 'drizzle-orm';
import { z } from 'zod';

import type { LocalValue } from '../../database/local-values.ts';
import { repertoireEntries, repertoireVotes, songs } from '../../database/view-tables.ts';

export const REPERTOIRE_SORTS = [
  'votesDescending',
  'votesAscending',
  'titleAscending',
  'titleDescending',
] as const;

export type RepertoireSort = (typeof REPERTOIRE_SORTS)[number];

/** The order of the Repertoire screen, which is also the order of a rehearsal. */
export const REPERTOIRE_SORT: LocalValue<RepertoireSort> = {
  key: 'repertoireSort',
  schema: z.enum(REPERTOIRE_SORTS),
  defaultValue: 'votesDescending',
};

const SORT_TERMS: Record<RepertoireSort, SQL[]> = {
  votesDescending: [desc(repertoireVotes.score), asc(songs.sortTitle)],
  votesAscending: [asc(repertoireVotes.score), asc(songs.sortTitle)],
  titleAscending: [asc(songs.sortTitle)],
  titleDescending: [desc(songs.sortTitle)],
};

export function isSortedByVotes(sort: RepertoireSort): boolean {
  return sort === 'votesDescending' || sort === 'votesAscending';
}

/** Returns the ORDER BY terms for entries joined with their votes and songs. Removed songs come last. */
export function getRepertoireOrder(sort: RepertoireSort): SQL[] {
  return [isNotNull(songs.deletedAt), ...SORT_TERMS[sort], asc(repertoireEntries.songId)];
}
