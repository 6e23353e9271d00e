import { artists, songs } from '../../database/view-tables.ts';
import { usePagedQuery, type PagedRows } from '../use-paged-query.ts';
import { listArtists, type ArtistSummary } from './artist-queries.ts';

/** Returns the user's artists whose name contains `searchText`, a page at a time. */
export function useArtistList(searchText: string): PagedRows<ArtistSummary> {
  return usePagedQuery({
    key: ['artistList', searchText],
    tables: [artists, songs],
    read: (executor, userId, limit) => listArtists(executor, userId, searchText, limit),
  });
}
