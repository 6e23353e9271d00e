import type { FilterOption } from '../../data/song-list/filter-option-queries.ts';

/** A shorter list is faster to scroll. */
const MIN_SONG_COUNT = 40;

export interface IndexLetter {
  label: string;
  /** The index of the first song under `label`. */
  rowIndex: number;
}

/** Returns the A–Z index of a list whose titles have `initials`, with # for numbers. A short list has none. */
export function listIndexLetters(initials: readonly FilterOption[]): IndexLetter[] {
  const letters: IndexLetter[] = [];
  let rowIndex = 0;
  for (const { value, songCount } of initials) {
    if (/^[a-z]$/.test(value)) letters.push({ label: value.toUpperCase(), rowIndex });
    else if (rowIndex === 0 && value < 'a') letters.push({ label: '#', rowIndex });
    rowIndex += songCount;
  }
  return rowIndex >= MIN_SONG_COUNT && letters.length > 1 ? letters : [];
}
