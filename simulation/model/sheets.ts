import { resolveItemKey, type RewriteHistory, type Sheet, type SongItem } from '@setlist/protocol';

import { splitLines } from './keys.ts';

/** The keys that a sheet is rewritten in, with their pitch classes. */
export const MAJOR_KEYS = [
  { name: 'G', pitchClass: 7, chordLine: 'G    C    D' },
  { name: 'A', pitchClass: 9, chordLine: 'A    D    E' },
  { name: 'C', pitchClass: 0, chordLine: 'C    F    G' },
];

/** A sheet with these chords starts with no key. Its owner names one, and never rewrites it. */
export const MINOR_CHORD_LINE = 'Em    Bm';

export function findMajorKey(body: string) {
  return MAJOR_KEYS.find(({ chordLine }) => splitLines(body)[0] === chordLine);
}

/** Returns the ids of the lyric lines that occur anywhere in `value`. */
export function findTextIds(value: unknown): string[] {
  return JSON.stringify(value).match(/verse\d+/g) ?? [];
}

export function formatKeyAndCapo({ originalKey, writtenCapoFret }: Sheet) {
  return `${originalKey}, capo ${writtenCapoFret}`;
}

/** Returns the pitch class that `body` has after `shift`, or null for a shift of 0, which chooses no key. */
export function getChosenPitchClass(body: string, shift: number) {
  return shift === 0 ? null : getPitchClass(body, shift);
}

function getPitchClass(body: string, shift: number) {
  return ((findMajorKey(body)?.pitchClass ?? 0) + shift + 12) % 12;
}

/** Returns the pitch class in which the app shows `item`, or null if the item has no chosen key. */
export function getShownPitchClass(item: SongItem, song: RewriteHistory & { body: string }) {
  return item.keyOverride === 0
    ? null
    : getPitchClass(song.body, resolveItemKey(item, song, null).keyOverride);
}
