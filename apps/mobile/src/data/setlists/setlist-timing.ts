import { listSongItems, type SetlistItemDetail } from './setlist-items.ts';

export interface Timing {
  songCount: number;
  /** The sum of the known durations of songs and breaks. */
  durationSeconds: number;
  /** The playable songs that have no duration. */
  untimedCount: number;
}

function getDurationSeconds(item: SetlistItemDetail): number {
  return (item.kind === 'heading' ? item : item.song)?.durationSeconds ?? 0;
}

export function getTiming(items: readonly SetlistItemDetail[]): Timing {
  const songItems = listSongItems(items);
  return {
    songCount: songItems.length,
    durationSeconds: items.reduce((total, item) => total + getDurationSeconds(item), 0),
    untimedCount: songItems.filter(({ song }) => song?.durationSeconds === null).length,
  };
}

/** Returns the timing of the songs from `startIndex` to the next heading. */
export function getSetTiming(items: readonly SetlistItemDetail[], startIndex: number): Timing {
  const endIndex = items.findIndex((item, index) => index >= startIndex && item.kind === 'heading');
  return getTiming(items.slice(startIndex, endIndex === -1 ? undefined : endIndex));
}
