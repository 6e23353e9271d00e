import { useLayoutEffect, type Dispatch } from 'react';

import { isShownAsPages } from '../../../data/pages/song-content.ts';
import { DEFAULT_SONG_VIEW, useSongView, type SongView } from '../../../data/song-views/use-song-view.ts';
import { useSong } from '../../../data/songs/use-song.ts';
import type { SongRow } from '../../../database/view-tables.ts';
import type { StageAction } from './reduce-stage.ts';
import type { StageState } from './stage-state.ts';

/** Matches no row. A heading has no song, and the queries cannot be called conditionally. */
export const NO_SONG_ID = '';

export interface CurrentSong {
  song: SongRow;
  view: SongView;
  updateView: (changes: Partial<SongView>) => void;
}

/** Returns null for a deleted song, as `useSong` does for a missing one. */
export function getPlayableSong(song: SongRow | null | undefined): SongRow | null | undefined {
  return song && song.deletedAt !== null ? null : song;
}

/** Loads the song of the current item into `songSnapshot`, and returns it with the player's view of it. */
export function useCurrentSong(
  { queue: { currentItem }, songSnapshot, lastSongId }: StageState,
  dispatch: Dispatch<StageAction>,
): CurrentSong | undefined {
  const songId = currentItem.kind === 'song' ? currentItem.songId : NO_SONG_ID;
  const storedSong = getPlayableSong(useSong(songId).data);
  const song = songSnapshot ?? storedSong;
  // `useSongView` throws after a failed read, so its argument changes only to a song that could be read.
  const [view = DEFAULT_SONG_VIEW, replaceView] = useSongView(song?.id ?? lastSongId ?? songId);

  useLayoutEffect(() => {
    if (storedSong && !songSnapshot) dispatch({ type: 'loadSong', itemId: currentItem.id, song: storedSong });
  }, [currentItem.id, dispatch, songSnapshot, storedSong]);

  const showsPages = song ? isShownAsPages(song, view) : false;
  useLayoutEffect(
    () => dispatch({ type: 'setShowsPages', showsPages }),
    [currentItem.id, dispatch, showsPages],
  );

  if (!song) return undefined;
  return { song, view, updateView: (changes) => replaceView((current) => ({ ...current, ...changes })) };
}
