import { useMemo } from 'react';

import { songs } from '../../database/view-tables.ts';
import { useDatabaseQuery } from '../account/use-database-query.ts';
import { findSongIds, type EntrySummary } from './repertoire-queries.ts';

/** Returns those of `entries` whose title, artist or lyrics match `searchText`, in the same order. */
export function useEntrySearch(entries: EntrySummary[], searchText: string): EntrySummary[] {
  const { data: songIds, error } = useDatabaseQuery({
    key: ['matchingSongIds', searchText],
    tables: [songs],
    read: (executor) => findSongIds(executor, searchText),
    keepsPreviousData: true,
    isDiscardedWhenUnused: true,
  });
  if (error) throw error;
  return useMemo(
    () => (songIds ? entries.filter((entry) => songIds.has(entry.songId)) : entries),
    [entries, songIds],
  );
}
