import { useIsFocused } from 'expo-router';
import { useMemo, useState } from 'react';

import { useBackButton } from '../../ui/use-back-button.ts';
import { useSongSelection, type SongSelection } from './use-song-selection.ts';

export interface SelectMode extends SongSelection {
  isActive: boolean;
  startSelecting: (songIds: readonly string[]) => void;
  stopSelecting: () => void;
}

/** The Library's Select mode. Android's back button ends it. */
export function useSelectMode(): SelectMode {
  const selection = useSongSelection();
  const [isActive, setIsActive] = useState(false);

  useBackButton(useIsFocused() && isActive, () => setIsActive(false));

  return useMemo(
    () => ({
      ...selection,
      isActive,
      startSelecting(songIds) {
        selection.replaceSelection(songIds);
        setIsActive(true);
      },
      stopSelecting: () => setIsActive(false),
    }),
    [selection, isActive],
  );
}
