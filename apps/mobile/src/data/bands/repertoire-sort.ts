import { asc, desc, isNotNull, type SQL } from 'drizzle-orm';
import { z } from 'zod';

import type { LocalValue } from '../../database/local-values.ts';
import { repertoireEntries, repertoireVotes, songs } from '../../database/view-tables.ts';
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
  return selectLastPlayedDate(
    repertoireEntries.songId,
    repertoireEntries.bandId,
    getScheduleDate(new Date()),
  );
}

const SORT_TERMS: Record<RepertoireSort, () => SQL[]> = {
  votesDescending: () => [desc(repertoireVotes.score), asc(songs.sortTitle)],
  votesAscending: () => [asc(repertoireVotes.score), asc(songs.sortTitle)],
  titleAscending: () => [asc(songs.sortTitle)],
  titleDescending: () => [desc(songs.sortTitle)],
  playedDescending: () => [desc(selectEntryPlayedDate()), asc(songs.sortTitle)],
  playedAscending: () => [asc(selectEntryPlayedDate()), asc(songs.sortTitle)],
};

export function isSortedByPlays(sort: RepertoireSort): boolean {
  return sort === 'playedDescending' || sort === 'playedAscending';
}

export function isSortedByVotes(sort: RepertoireSort): boolean {
  return sort === 'votesDescending' || sort === 'votesAscending';
}

/** Returns the ORDER BY terms for entries joined with their votes and songs. Removed songs come last. */
export function getRepertoireOrder(sort: RepertoireSort): SQL[] {
  return [isNotNull(songs.deletedAt), ...SORT_TERMS[sort](), asc(repertoireEntries.songId)];
}
