import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import {
  SongErrorScreen,
  SongLoadingScreen,
  SongMissingScreen,
  SongRemovedScreen,
} from '../../components/songs/SongStateScreens.tsx';
import { useSong } from '../../data/songs/use-song.ts';
import { SongSheet } from './SongSheet.tsx';

export function SongSheetScreen(): ReactElement {
  const { songId } = useLocalSearchParams<{ songId: string }>();
  const { data: song, isError, refetch } = useSong(songId);

  if (song === undefined) return isError ? <SongErrorScreen onRetry={refetch} /> : <SongLoadingScreen />;
  if (song === null) return <SongMissingScreen songId={songId} />;
  if (song.deletedAt !== null) return <SongRemovedScreen song={song} />;
  return <SongSheet key={song.id} song={song} />;
}
