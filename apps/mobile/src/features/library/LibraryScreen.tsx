import type { ReactElement } from 'react';
import { z } from 'zod';

import type { LocalValue } from '../../database/local-values.ts';
import { songs } from '../../database/view-tables.ts';
import { ErrorState } from '../../ui/ErrorState.tsx';
import { LoadingState } from '../../ui/LoadingState.tsx';
import { Screen } from '../../ui/Screen.tsx';
import { useDatabaseQuery } from '../account/use-database-query.ts';
import { useLocalValue } from '../account/use-local-value.ts';
import { useHasCompletedFirstSync } from '../account/use-sync-status.ts';
import { EmptyLibrary } from './EmptyLibrary.tsx';
import { FirstSyncState } from './FirstSyncState.tsx';
import { countSongs } from './library-queries.ts';
import { LibraryBanners } from './LibraryBanners.tsx';
import { LibraryHeader } from './LibraryHeader.tsx';
import { NewSongButton } from './NewSongButton.tsx';
import { SONG_SORTS, type SongSort } from './song-list-queries.ts';
import { SongBrowser } from './SongBrowser.tsx';

const LIBRARY_SORT: LocalValue<SongSort> = {
  key: 'librarySort',
  schema: z.enum(SONG_SORTS),
  defaultValue: 'title',
};

export function LibraryScreen(): ReactElement {
  const hasCompletedFirstSync = useHasCompletedFirstSync();
  const [sort, updateSort] = useLocalValue(LIBRARY_SORT);
  const {
    data: songCount,
    isError,
    refetch,
  } = useDatabaseQuery({ key: ['librarySongCount'], tables: [songs], read: countSongs });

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
    <Screen header={<LibraryHeader />}>
      {songCount === 0 && <LibraryBanners />}
      {renderStateWithoutSongs()}
    </Screen>
  );
}
