import { repertoireEntries, songs, songTags } from '../../database/view-tables.ts';
import { usePagedQuery, type PagedRows } from '../use-paged-query.ts';
import { listSongs, type SongListOptions, type SongSummary } from './song-list-queries.ts';

/** Returns the songs that match `options`, a page at a time. */
export function useSongList(options: SongListOptions): PagedRows<SongSummary> {
  return usePagedQuery({
    key: ['songList', options],
    tables: options.bandId ? [songs, repertoireEntries] : [songs, songTags],
    read: (executor, userId, limit) => listSongs(executor, userId, options, limit),
  });
}
