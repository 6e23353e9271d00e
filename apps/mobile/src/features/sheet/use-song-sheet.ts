import { useState } from 'react';

import { usePlayerSheet, type PlayerSheet } from '../../data/song-views/use-player-sheet.ts';
import type { SongRow } from '../../database/view-tables.ts';

/** The setlist item that a song was opened from. */
export interface SheetOrigin {
  setlistId: string;
  setlistName: string;
  itemId: string;
  keyOverride: number;
}

/**
 * Returns `song` as this player reads it. With an `origin` it is in the item's key, and a transposition lasts only
 * while the screen is open: it changes neither the setlist nor the player's own key for the song.
 */
export function useSongSheet(song: SongRow, origin: SheetOrigin | undefined): PlayerSheet | undefined {
  const [temporaryTranspose, setTemporaryTranspose] = useState<number>();
  const sheet = usePlayerSheet(song, origin && (temporaryTranspose ?? origin.keyOverride));
  if (!sheet || !origin) return sheet;

  return {
    ...sheet,
    updateView(changes) {
      const shownView = { ...sheet.view, transpose: sheet.options.transpose };
      const { transpose } = typeof changes === 'function' ? changes(shownView) : changes;
      if (transpose === undefined) sheet.updateView(changes);
      else setTemporaryTranspose(transpose === origin.keyOverride ? undefined : transpose);
    },
  };
}
