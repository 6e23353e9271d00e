import { usePagedQuery, type PagedRows } from '../use-paged-query.ts';
import { SONG_FILTER_TABLES } from './song-filter.ts';
import { listSongs, type SongListOptions, type SongSummary } from './song-list-queries.ts';

/** Returns the songs that match `options`, a page at a time. */
export function useSongList(options: SongListOptions): PagedRows<SongSummary> {
  return usePagedQuery({
    key: ['songList', options],
    tables: SONG_FILTER_TABLES,
    read: (executor, userId, limit) => listSongs(executor, userId, options, limit),
  });
}
