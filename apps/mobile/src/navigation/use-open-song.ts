import { useCallback } from 'react';
import { Keyboard } from 'react-native';

import { buildSongViewQuery } from '../data/song-views/use-song-view.ts';
import { buildSongNoteQuery } from '../data/songs/use-song-note.ts';
import { buildSongQuery } from '../data/songs/use-song.ts';
import type { DatabaseQuery } from '../data/use-database-query.ts';
import { useNavigateWithData } from './use-navigate-with-data.ts';

/** Returns the queries that a sheet waits for, on its own screen or in a session. */
export function buildSheetQueries(songId: string): DatabaseQuery<unknown>[] {
  return [buildSongQuery(songId), buildSongViewQuery(songId), buildSongNoteQuery(songId)];
}

export function useOpenSong(): (song: { id: string }) => Promise<void> {
  const navigateWithData = useNavigateWithData();
  return useCallback(
    ({ id }) => {
      Keyboard.dismiss();
      return navigateWithData(`/songs/${id}`, buildSheetQueries(id));
    },
    [navigateWithData],
  );
}
