import { useCallback } from 'react';

import { buildSongDraftQuery } from '../data/drafts/open-draft.ts';
import { useNavigateWithData } from './use-navigate-with-data.ts';

/** Returns a function that opens the editor of a stored song. */
export function useEditSong(): (songId: string) => Promise<void> {
  const navigateWithData = useNavigateWithData();
  return useCallback(
    (songId) => navigateWithData(`/songs/${songId}/edit`, [buildSongDraftQuery(songId)]),
    [navigateWithData],
  );
}
