import { useMemo, useState } from 'react';
import useLatestCallback from 'use-latest-callback';

import type { QueueItem } from '../../data/session/queue-items.ts';
import { DEFAULT_SONG_VIEW, useSongView, type SongView } from '../../data/song-views/use-song-view.ts';
import { useSong } from '../../data/songs/use-song.ts';
import type { SongRow } from '../../database/view-tables.ts';

/** Matches no row. A heading has no song, and the queries cannot be called conditionally. */
const NO_SONG_ID = '';

export interface CurrentSong {
  song: SongRow;
  view: SongView;
  updateView: (changes: Partial<SongView>) => void;
}

/** Returns null for a deleted song, as `useSong` does for a missing one. */
export function getPlayableSong(song: SongRow | null | undefined): SongRow | null | undefined {
  return song && song.deletedAt !== null ? null : song;
}

/** Returns the song of `item` as it was when the item appeared. An edit, a deletion or lost access changes nothing. */
export function useCurrentSong(item: QueueItem): CurrentSong | undefined {
  const songId = item.kind === 'song' ? item.songId : NO_SONG_ID;
  const latestSong = getPlayableSong(useSong(songId).data);
  const [snapshot, setSnapshot] = useState({ itemId: item.id, song: latestSong, viewSongId: songId });

  const song = (snapshot.itemId === item.id ? snapshot.song : undefined) ?? latestSong;
  // `useSongView` throws after a failed read, so it moves only to a song that could be read.
  const viewSongId = song?.id ?? snapshot.viewSongId;
  if (snapshot.itemId !== item.id || snapshot.song !== song)
    setSnapshot({ itemId: item.id, song, viewSongId });

  const [view = DEFAULT_SONG_VIEW, replaceView] = useSongView(viewSongId);
  const updateView = useLatestCallback((changes: Partial<SongView>) =>
    replaceView((current) => ({ ...current, ...changes })),
  );
  return useMemo(() => (song ? { song, view, updateView } : undefined), [song, view, updateView]);
}
