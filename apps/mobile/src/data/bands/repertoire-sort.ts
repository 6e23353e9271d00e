import { asc, desc, type SQL } from 'drizzle-orm';
import { z } from 'zod';

import type { LocalValue } from '../../database/local-values.ts';
import { repertoireOrder } from '../../database/view-tables.ts';
import { selectLastPlayedDate } from '../setlists/history-queries.ts';
import { getScheduleDate } from '../setlists/setlist-schedule.ts';

export const REPERTOIRE_SORTS = [
  'votesDescending',
  'votesAscending',
  'titleAscending',
  'titleDescending',
  'playedDescending',
  'playedAscending',
] as const;

export type RepertoireSort = (typeof REPERTOIRE_SORTS)[number];

/** The order of the Repertoire screen, which is also the order of a rehearsal. */
export const REPERTOIRE_SORT: LocalValue<RepertoireSort> = {
  key: 'repertoireSort',
  schema: z.enum(REPERTOIRE_SORTS),
  defaultValue: 'votesDescending',
};

/** Returns a subquery for the date on which an entry's band last played its song. */
export function selectEntryPlayedDate(): SQL<string | null> {
  return selectLastPlayedDate(repertoireOrder.songId, repertoireOrder.bandId, getScheduleDate(new Date()));
}

const SORT_TERMS: Record<RepertoireSort, () => SQL[]> = {
  votesDescending: () => [desc(repertoireOrder.score), asc(repertoireOrder.sortTitle)],
  votesAscending: () => [asc(repertoireOrder.score), asc(repertoireOrder.sortTitle)],
  titleAscending: () => [asc(repertoireOrder.sortTitle)],
  titleDescending: () => [desc(repertoireOrder.sortTitle)],
  playedDescending: () => [desc(selectEntryPlayedDate()), asc(repertoireOrder.sortTitle)],
  playedAscending: () => [asc(selectEntryPlayedDate()), asc(repertoireOrder.sortTitle)],
};

export function isSortedByPlays(sort: RepertoireSort): boolean {
  return sort === 'playedDescending' || sort === 'playedAscending';
}

export function isSortedByVotes(sort: RepertoireSort): boolean {
  return sort === 'votesDescending' || sort === 'votesAscending';
}

/** Returns the ORDER BY terms for `repertoireOrder`. Removed songs come last. */
export function getRepertoireOrder(sort: RepertoireSort): SQL[] {
  return [asc(repertoireOrder.isSongRemoved), ...SORT_TERMS[sort](), asc(repertoireOrder.songId)];
}
