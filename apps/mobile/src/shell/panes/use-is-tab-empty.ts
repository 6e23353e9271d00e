import { useBands } from '../../data/bands/use-bands.ts';
import { useSetlistSummaries } from '../../data/setlists/use-setlist.ts';
import { SONG_COUNT_QUERY } from '../../data/songs/song-queries.ts';
import { useDatabaseQuery } from '../../data/use-database-query.ts';
import type { Tab } from '../tabs.ts';

/** Returns true when the list of `tab` has loaded and has no row to select. */
export function useIsTabEmpty(tab: Tab): boolean {
  const rowCounts = {
    index: useDatabaseQuery(SONG_COUNT_QUERY).data,
    setlists: useSetlistSummaries().data?.length,
    bands: useBands().data?.length,
    settings: undefined,
  };
  return rowCounts[tab.name] === 0;
}
