import { useClick, type Click } from '../../../components/click/use-click.ts';
import type { QueueItem } from '../../../data/session/queue-items.ts';
import { useSong } from '../../../data/songs/use-song.ts';
import { getPlayableSong, NO_SONG_ID, type CurrentSong } from '../state/use-current-song.ts';

/** Returns the click of the song on screen. A playing click carries on into the next song, and stops at a break. */
export function useStageClick(currentItem: QueueItem, currentSong: CurrentSong | undefined): Click {
  // Unlike `currentSong`, the query distinguishes a song that is loading from one that is missing.
  const storedSong = getPlayableSong(
    useSong(currentItem.kind === 'song' ? currentItem.songId : NO_SONG_ID).data,
  );
  return useClick(currentItem.kind === 'song' ? (currentSong?.song ?? storedSong) : null);
}
