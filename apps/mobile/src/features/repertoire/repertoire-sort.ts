import { asc, desc, sql, type SQL } from 'drizzle-orm';
import { z } from 'zod';

import type { LocalValue } from '../../database/local-values.ts';
import { repertoireEntries, songs } from '../../database/view-tables.ts';

const repertoireSortSchema = z.enum([
  'votesDescending',
  'votesAscending',
  'titleAscending',
  'titleDescending',
]);

export type RepertoireSort = z.infer<typeof repertoireSortSchema>;

/** The order of the Repertoire screen, which is also the order of a rehearsal. */
export const REPERTOIRE_SORT: LocalValue<RepertoireSort> = {
  key: 'repertoireSort',
  schema: repertoireSortSchema,
  defaultValue: 'votesDescending',
};

const SORT_TERMS: Record<RepertoireSort, SQL[]> = {
  votesDescending: [desc(repertoireEntries.score), asc(songs.foldedTitle)],
  votesAscending: [asc(repertoireEntries.score), asc(songs.foldedTitle)],
  titleAscending: [asc(songs.foldedTitle)],
  titleDescending: [desc(songs.foldedTitle)],
};

/** Returns the ORDER BY terms for `repertoireEntries` left-joined with `songs`. Removed songs come last. */
export function getRepertoireOrder(sort: RepertoireSort): SQL[] {
  return [
    sql`(${songs.id} is null or ${songs.deletedAt} is not null)`,
    ...SORT_TERMS[sort],
    asc(repertoireEntries.songId),
  ];
}
