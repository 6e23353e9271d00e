import { SECONDS_PER_MINUTE } from '../../i18n/duration.ts';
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

function getRoundedDuration(items: readonly SetlistItemDetail[]): number {
  return Math.round(getTiming(items).durationSeconds / SECONDS_PER_MINUTE) * SECONDS_PER_MINUTE;
}

/**
 * Returns the timing of the songs from `startIndex` to the next heading. Its start and end are rounded to the minute,
 * not its length, so that the sets add up to the rounded total.
 */
export function getSetTiming(items: readonly SetlistItemDetail[], startIndex: number): Timing {
  const headingIndex = items.findIndex((item, index) => index >= startIndex && item.kind === 'heading');
  const endIndex = headingIndex === -1 ? items.length : headingIndex;
  const durationSeconds =
    getRoundedDuration(items.slice(0, endIndex)) - getRoundedDuration(items.slice(0, startIndex));
  return { ...getTiming(items.slice(startIndex, endIndex)), durationSeconds };
}
