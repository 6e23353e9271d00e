import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';
import { BackHandler, Platform } from 'react-native';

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

  useFocusEffect(
    useCallback(() => {
      if (!isActive || Platform.OS !== 'android') return undefined;
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        setIsActive(false);
        return true;
      });
      return () => subscription.remove();
    }, [isActive]),
  );

  function startSelecting(songIds: readonly string[]): void {
    selection.replaceSelection(songIds);
    setIsActive(true);
  }

  return { ...selection, isActive, startSelecting, stopSelecting: () => setIsActive(false) };
}
