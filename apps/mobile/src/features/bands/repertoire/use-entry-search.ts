import { buildRepertoireSearchQuery, type EntrySummary } from '../../../data/bands/repertoire-queries.ts';
import { useDatabaseQuery } from '../../../data/use-database-query.ts';

/** Returns those of `entries` that match `searchText`, in the same order. */
export function useEntrySearch(bandId: string, entries: EntrySummary[], searchText: string): EntrySummary[] {
  const { data: songIds, error } = useDatabaseQuery(buildRepertoireSearchQuery(bandId, searchText));
  if (error) throw error;
  return songIds ? entries.filter((entry) => songIds.has(entry.songId)) : entries;
}
