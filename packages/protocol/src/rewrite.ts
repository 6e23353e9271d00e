import {
  findChordShift,
  getSemitonesBetweenKeys,
  getShortestShift,
  listChords,
  parseSheet,
} from '@setlist/chords';

import type { SongItem } from './entities.ts';
import type { Sheet } from './fields.ts';

/** Returns the interval by which most written chords moved, or undefined when no interval explains the edit. */
export function findBodyShift(before: string, after: string): number | undefined {
  if (before === after) return 0;
  return findChordShift(listChords(parseSheet(before)), listChords(parseSheet(after)));
}

/**
 * Returns the interval of a rewrite: an edit that moves the key and most sounding chords by that one interval.
 * Any other edit, such as the correction of a wrong key name, gives 0.
 */
export function getRewriteInterval(before: Sheet, after: Sheet): number {
  if (before.originalKey === null || after.originalKey === null) return 0;
  const keyShift = getSemitonesBetweenKeys(before.originalKey, after.originalKey);
  if (keyShift === 0) return 0;

  const bodyShift = findBodyShift(before.body, after.body);
  if (bodyShift === undefined) return 0;
  const soundingShift = getShortestShift(bodyShift + after.writtenCapoFret - before.writtenCapoFret);
  return soundingShift === keyShift ? keyShift : 0;
}

/**
 * Returns the shift from a song's current key to the key that was chosen as `shift`. The other parameters are the
 * song's `rewriteSemitones` at that time and now. A `shift` of 0 chooses no key, so it follows a rewrite.
 *
 * @example resolveShift(2, 0, 2) // 0: a G song that was set to A, and then rewritten in A
 */
export function resolveShift(
  shift: number,
  chosenRewriteSemitones: number,
  rewriteSemitones: number,
): number {
  if (shift === 0 || chosenRewriteSemitones === rewriteSemitones) return shift;
  return getShortestShift(shift + chosenRewriteSemitones - rewriteSemitones);
}

/** Returns `item` in the same key, with `keyOverride` counted from the current key of its song. */
export function resolveItemKey(item: SongItem, song: { rewriteSemitones: number }): SongItem {
  const { rewriteSemitones } = song;
  const keyOverride = resolveShift(item.keyOverride, item.rewriteSemitones ?? 0, rewriteSemitones);
  return { ...item, keyOverride, rewriteSemitones };
}
