import { useMemo } from 'react';

import { findSongIds, type EntrySummary } from '../../../data/bands/repertoire-queries.ts';
import { useDatabaseQuery } from '../../../data/use-database-query.ts';
import { repertoireEntries, songs } from '../../../database/view-tables.ts';

/** Returns those of `entries` that match `searchText`, in the same order. */
export function useEntrySearch(bandId: string, entries: EntrySummary[], searchText: string): EntrySummary[] {
  const { data: songIds, error } = useDatabaseQuery({
    key: ['repertoireSearch', bandId, searchText],
    tables: [repertoireEntries, songs],
    read: (executor) => findSongIds(executor, bandId, searchText),
    keepsPreviousData: true,
    isDiscardedWhenUnused: true,
  });
  if (error) throw error;
  return useMemo(
    () => (songIds ? entries.filter((entry) => songIds.has(entry.songId)) : entries),
    [entries, songIds],
  );
}
