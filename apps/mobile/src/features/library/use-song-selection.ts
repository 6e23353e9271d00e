import { useCallback, useState } from 'react';

export interface SongSelection {
  /** In the order of selection. */
  selectedIds: readonly string[];
  toggleSong: (song: { id: string }) => void;
  setSelectedIds: (songIds: readonly string[]) => void;
}

export function useSongSelection(): SongSelection {
  const [selectedIds, setSelectedIds] = useState<readonly string[]>([]);
  const toggleSong = useCallback(({ id: songId }: { id: string }) => {
    setSelectedIds((ids) => (ids.includes(songId) ? ids.filter((id) => id !== songId) : [...ids, songId]));
  }, []);
  return { selectedIds, toggleSong, setSelectedIds };
}
