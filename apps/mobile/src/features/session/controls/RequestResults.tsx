import type { ReactElement } from 'react';

import { NoSongsFound } from '../../../components/song-list/NoSongsFound.tsx';
import { PagedList } from '../../../components/song-list/PagedList.tsx';
import { SongListRow } from '../../../components/song-list/SongListRow.tsx';
import { buildRequest, findSongItem, type QueueItem } from '../../../data/session/queue-items.ts';
import type { SongSummary } from '../../../data/song-list/song-list-queries.ts';
import { useSongList } from '../../../data/song-list/use-song-list.ts';
import type { QueueState } from '../queue/queue-state.ts';
import { useItemLabels } from '../queue/use-item-labels.ts';

interface RequestResultsProps {
  searchText: string;
  queue: QueueState;
  onItemPress: (request: QueueItem) => void;
}

/** Lists the own and shared songs that match. A song of the queue is requested in the key that it has there. */
export function RequestResults({ searchText, queue, onItemPress }: RequestResultsProps): ReactElement {
  const getItemLabels = useItemLabels(queue);
  const pagedRows = useSongList({ searchText, includesSharedSongs: true });

  function renderSong({ item: song }: { item: SongSummary }): ReactElement {
    const { id, title, originalKey } = song;
    const request = buildRequest(id, { ...findSongItem(queue.sourceItems, id), title, originalKey });
    const shownSong = { ...song, originalKey: getItemLabels(request).keyName ?? null };
    return <SongListRow song={shownSong} onPress={() => onItemPress(request)} />;
  }

  return (
    <PagedList
      pagedRows={pagedRows}
      renderItem={renderSong}
      emptyState={<NoSongsFound searchText={searchText} />}
    />
  );
}
