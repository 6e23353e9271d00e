import { listSongEntries, type SetlistEntry } from './setlist-entries.ts';

export interface Timing {
  songCount: number;
  /** The sum of the known durations of songs and breaks. */
  durationSeconds: number;
  /** The playable songs that have no duration. */
  untimedCount: number;
}

function getDurationSeconds(entry: SetlistEntry): number {
  return (entry.kind === 'heading' ? entry : entry.song)?.durationSeconds ?? 0;
}

export function getTiming(entries: readonly SetlistEntry[]): Timing {
  const songEntries = listSongEntries(entries);
  return {
    songCount: songEntries.length,
    durationSeconds: entries.reduce((total, entry) => total + getDurationSeconds(entry), 0),
    untimedCount: songEntries.filter(({ song }) => song?.durationSeconds === null).length,
  };
}

/** Returns the timing of the songs from `startIndex` to the next heading. */
export function getSetTiming(entries: readonly SetlistEntry[], startIndex: number): Timing {
  const endIndex = entries.findIndex((entry, index) => index >= startIndex && entry.kind === 'heading');
  return getTiming(entries.slice(startIndex, endIndex === -1 ? undefined : endIndex));
}
