import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import {
  SongErrorScreen,
  SongLoadingScreen,
  SongMissingScreen,
  SongRemovedScreen,
} from '../../components/songs/SongStateScreens.tsx';
import { listSongItems } from '../../data/setlists/setlist-items.ts';
import { buildSetlistQuery } from '../../data/setlists/use-setlist.ts';
import { useSong } from '../../data/songs/use-song.ts';
import { buildSongCopyQuery } from '../../data/suggestions/corrected-copy.ts';
import { useDatabaseQuery } from '../../data/use-database-query.ts';
import { getSetlistSongHref, getSongHref } from '../../navigation/routes.ts';
import { SongSheet } from './SongSheet.tsx';

/** Opens the corrected copy that replaced the song, if there is one. */
function MissingSong({ songId }: { songId: string }): ReactElement {
  const { data: copy, isPending } = useDatabaseQuery(buildSongCopyQuery(songId));
  if (isPending) return <SongLoadingScreen />;
  return copy ? <Redirect href={getSongHref(copy.replacementId)} /> : <SongMissingScreen songId={songId} />;
}

export function SongSheetScreen(): ReactElement {
  const { songId, setlistId, itemId } = useLocalSearchParams<{
    songId: string;
    setlistId?: string;
    itemId?: string;
  }>();
  const { data: song, isError, refetch } = useSong(songId);
  const { data: setlist, isLoading } = useDatabaseQuery({
    ...buildSetlistQuery(setlistId ?? ''),
    isPaused: !setlistId,
  });
  const item = listSongItems(setlist?.items ?? []).find(({ id }) => id === itemId);
  const origin =
    setlist && item
      ? { setlistId: setlist.id, setlistName: setlist.name, itemId: item.id, keyOverride: item.keyOverride }
      : undefined;

  // A corrected copy has replaced the song in this setlist.
  if (setlist && item && item.songId !== songId)
    return <Redirect href={getSetlistSongHref(setlist.id, item)} />;
  if (song === undefined) return isError ? <SongErrorScreen onRetry={refetch} /> : <SongLoadingScreen />;
  if (song === null) return <MissingSong songId={songId} />;
  if (song.deletedAt !== null) return <SongRemovedScreen song={song} />;
  if (isLoading) return <SongLoadingScreen />;
  return <SongSheet key={origin?.itemId ?? song.id} song={song} origin={origin} />;
}
