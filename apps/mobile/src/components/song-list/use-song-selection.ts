import { useState } from 'react';

export interface SongSelection {
  /** In the order of selection. */
  selectedIds: ReadonlySet<string>;
  toggleSong: (song: { id: string }) => void;
  replaceSelection: (songIds: readonly string[]) => void;
}

export function useSongSelection(): SongSelection {
  const [selectedIds, setSelectedIds] = useState<ReadonlySet<string>>(new Set());
  function toggleSong({ id }: { id: string }): void {
    setSelectedIds((ids) => {
      const nextIds = new Set(ids);
      if (ids.has(id)) nextIds.delete(id);
      else nextIds.add(id);
      return nextIds;
    });
  }

  return { selectedIds, toggleSong, replaceSelection: (songIds) => setSelectedIds(new Set(songIds)) };
}
