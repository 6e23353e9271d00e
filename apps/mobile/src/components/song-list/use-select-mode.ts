import { useState } from 'react';

import { useSongSelection, type SongSelection } from './use-song-selection.ts';

export interface SelectMode extends SongSelection {
  isActive: boolean;
  startSelecting: (songIds: readonly string[]) => void;
  stopSelecting: () => void;
}

/** The Library's Select mode. */
export function useSelectMode(): SelectMode {
  const selection = useSongSelection();
  const [isActive, setIsActive] = useState(false);

  return {
    ...selection,
    isActive,
    startSelecting(songIds) {
      selection.replaceSelection(songIds);
      setIsActive(true);
    },
    stopSelecting: () => setIsActive(false),
  };
}
