import type { ReactElement } from 'react';

import { NoSongsFound } from '../../../components/song-list/NoSongsFound.tsx';
import { PagedList } from '../../../components/song-list/PagedList.tsx';
import { SongListRow } from '../../../components/song-list/SongListRow.tsx';
import {
  buildRequest,
  findUpcomingSongItem,
  listCountedIds,
  type QueueItem,
} from '../../../data/session/queue-items.ts';
import type { SongSummary } from '../../../data/song-list/song-list-queries.ts';
import { useSongList } from '../../../data/song-list/use-song-list.ts';
import type { QueueState } from '../queue/queue-state.ts';
import { useItemLabels } from '../queue/use-item-labels.ts';

interface RequestResultsProps {
  searchText: string;
  queue: QueueState;
  onItemPress: (item: QueueItem) => void;
}

/** Lists the own and shared songs that match. A song of the queue opens at its item, and any other as a request. */
export function RequestResults({ searchText, queue, onItemPress }: RequestResultsProps): ReactElement {
  const getItemLabels = useItemLabels(queue);
  const countedIds = listCountedIds(queue.items);
  const pagedRows = useSongList({ searchText, includesSharedSongs: true });

  function renderSong({ item: song }: { item: SongSummary }): ReactElement {
    const { id, title, originalKey } = song;
    const item =
      findUpcomingSongItem(queue.items, queue.currentItem, id) ?? buildRequest(id, { title, originalKey });
    const songNumber = countedIds.indexOf(item.id) + 1;
    return (
      <SongListRow
        song={{ ...song, originalKey: getItemLabels(item).keyName ?? null }}
        status={songNumber > 0 ? `${songNumber}/${countedIds.length}` : undefined}
        onPress={() => onItemPress(item)}
      />
    );
  }

  return (
    <PagedList
      pagedRows={pagedRows}
      renderItem={renderSong}
      emptyState={<NoSongsFound searchText={searchText} />}
    />
  );
}
