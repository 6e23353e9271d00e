import { useCallback } from 'react';
import { Keyboard } from 'react-native';

import type { DatabaseQuery } from '../account/use-database-query.ts';
import { useNavigateWithData } from '../account/use-navigate-with-data.ts';
import { buildSongQuery } from '../library/use-song.ts';
import { buildSongNoteQuery } from './use-song-note.ts';
import { buildSongViewQuery } from './use-song-view.ts';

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
