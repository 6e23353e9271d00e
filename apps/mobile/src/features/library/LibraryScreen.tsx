import type { ReactElement } from 'react';
import { z } from 'zod';

import { FirstSyncState } from '../../components/sync/FirstSyncState.tsx';
import { SONG_SORTS, type SongSort } from '../../data/song-list/song-list-queries.ts';
import { SONG_COUNT_QUERY } from '../../data/songs/song-queries.ts';
import { useHasCompletedFirstSync } from '../../data/sync/use-sync-status.ts';
import { useDatabaseQuery } from '../../data/use-database-query.ts';
import { useLocalValue } from '../../data/use-local-value.ts';
import type { LocalValue } from '../../database/local-values.ts';
import { ErrorState } from '../../ui/feedback/ErrorState.tsx';
import { LoadingState } from '../../ui/feedback/LoadingState.tsx';
import { Screen } from '../../ui/screen/Screen.tsx';
import { EmptyLibrary } from './EmptyLibrary.tsx';
import { LibraryBanners } from './LibraryBanners.tsx';
import { LibraryHeader } from './LibraryHeader.tsx';
import { NewSongButton } from './NewSongButton.tsx';
import { SongBrowser } from './SongBrowser.tsx';

const LIBRARY_SORT: LocalValue<SongSort> = {
  key: 'librarySort',
  schema: z.enum(SONG_SORTS),
  defaultValue: 'title',
};

export function LibraryScreen(): ReactElement {
  const hasCompletedFirstSync = useHasCompletedFirstSync();
  const [sort, updateSort] = useLocalValue(LIBRARY_SORT);
  const { data: songCount, isError, refetch } = useDatabaseQuery(SONG_COUNT_QUERY);

  function renderStateWithoutSongs(): ReactElement {
    if (isError) return <ErrorState onRetry={refetch} />;
    if (songCount !== 0) return <LoadingState />;
    return hasCompletedFirstSync ? (
      <EmptyLibrary />
    ) : (
      <FirstSyncState>
        <NewSongButton />
      </FirstSyncState>
    );
  }

  if (songCount) {
    return (
      <SongBrowser songCount={songCount} sort={sort} onSortChange={(value) => updateSort(() => value)} />
    );
  }
  return (
    <Screen isScrollable={songCount === 0 && hasCompletedFirstSync} header={<LibraryHeader />}>
      {songCount === 0 && <LibraryBanners />}
      {renderStateWithoutSongs()}
    </Screen>
  );
}
