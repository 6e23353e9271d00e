import {
  findChordShift,
  getSemitonesBetweenKeys,
  getShortestShift,
  listChords,
  parseSheet,
} from '@setlist/chords';

import { REWRITE_HISTORY_LENGTH, type Rewrite, type Song, type SongItem } from './entities.ts';
import type { Sheet } from './fields.ts';

/** An event ends at 06:00 on the next day. Here that is in UTC, so that every phone and the server get one key. */
const EVENT_END_OFFSET_MS = 30 * 3_600_000;

export type RewriteHistory = Pick<Song, 'rewriteSemitones' | 'rewrites'>;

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

/** Returns `rewrites` with one by `semitones` at its end, unless that is 0, cut to `REWRITE_HISTORY_LENGTH`. */
export function appendRewrite(rewrites: Rewrite[], semitones: number, rewrittenAt: number): Rewrite[] {
  if (semitones === 0) return rewrites;
  return [...rewrites, { semitones, rewrittenAt }].slice(-REWRITE_HISTORY_LENGTH);
}

/**
 * Returns the shift from the current key of `song` to the one that it had when the event on `date` ended. If the
 * item was set to the original key after a later rewrite, it returns the shift to that key.
 */
function getPlayedShift(item: SongItem, song: RewriteHistory, date: string): number {
  const endTime = Date.parse(date) + EVENT_END_OFFSET_MS;
  const laterRewrites = song.rewrites.filter(({ rewrittenAt }) => rewrittenAt >= endTime);
  let shift = 0;
  for (const { semitones } of laterRewrites.reverse()) {
    if (item.isKeyManual && item.rewriteSemitones === getShortestShift(song.rewriteSemitones + shift)) break;
    shift = getShortestShift(shift - semitones);
  }
  return shift;
}

/**
 * Returns `item` in the same key, with `keyOverride` counted from the current key of its song. `date` is that of its
 * setlist: an item with no chosen key follows the rewrites until then, and no later one.
 */
export function resolveItemKey(item: SongItem, song: RewriteHistory, date: string | null): SongItem {
  const { rewriteSemitones } = song;
  const keyOverride =
    item.keyOverride === 0 && date !== null
      ? getPlayedShift(item, song, date)
      : resolveShift(item.keyOverride, item.rewriteSemitones ?? 0, rewriteSemitones);
  return { ...item, keyOverride, rewriteSemitones };
}
