import { useCallback } from 'react';

import { useNavigateWithData } from '../account/use-navigate-with-data.ts';
import { buildSongDraftQuery } from './open-draft.ts';

/** Returns a function that opens the editor of a stored song. */
export function useEditSong(): (songId: string) => Promise<void> {
  const navigateWithData = useNavigateWithData();
  return useCallback(
    (songId) => navigateWithData(`/songs/${songId}/edit`, [buildSongDraftQuery(songId)]),
    [navigateWithData],
  );
}
