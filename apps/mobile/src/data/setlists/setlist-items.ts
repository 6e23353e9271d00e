import {
  getBandRole,
  hasBandPermission,
  type ItemOrderFields,
  type Band,
  type HeadingItem,
  type SetlistItem,
  type SongItem,
} from '@setlist/protocol';

import type { SetlistRow, SongRow } from '../../database/view-tables.ts';

type SetlistSong = Pick<
  SongRow,
  'id' | 'ownerId' | 'title' | 'artistName' | 'originalKey' | 'bpm' | 'durationSeconds'
> & { hasOnlyPages: boolean };

export interface SongItemDetail extends SongItem {
  /** Null when the song is removed or has not been downloaded. */
  song: SetlistSong | null;
  isRemoved: boolean;
  /** True if the stored shift is 0. `keyOverride` then gives the key that the song had on the setlist's date. */
  hasNoChosenKey?: boolean;
}

/** A setlist item, joined with its song. `keyOverride` counts from the song's current key. */
export type SetlistItemDetail = SongItemDetail | HeadingItem;

export interface SetlistDetail extends SetlistRow {
  band: Band | null;
  items: SetlistItemDetail[];
}

export function createSongItem(id: string, songId: string): SongItem {
  return { id, kind: 'song', songId, keyOverride: 0, note: null };
}

/** Returns the item to store for `detail`. One with no chosen key stays so, also in a setlist with another date. */
export function omitSongDetail(detail: SetlistItemDetail): SetlistItem {
  if (detail.kind === 'heading') return detail;
  const { song, isRemoved, hasNoChosenKey, ...item } = detail;
  return hasNoChosenKey ? { ...item, keyOverride: 0 } : item;
}

export function listSongItems(items: readonly SetlistItemDetail[]): SongItemDetail[] {
  return items.filter((item) => item.kind === 'song');
}

export function listSongIds(items: readonly SetlistItem[]): string[] {
  return items.flatMap((item) => (item.kind === 'song' ? [item.songId] : []));
}

/** Returns the id of the item before `itemId`, or null for the first item. */
export function findPreviousItemId(items: readonly SetlistItem[], itemId: string): string | null {
  return items[items.findIndex(({ id }) => id === itemId) - 1]?.id ?? null;
}

/** Returns the id of the last item in the set of `headingId`, or undefined when that set ends the setlist. */
export function findSetEndId(items: readonly SetlistItem[], headingId: string): string | undefined {
  const startIndex = items.findIndex(({ id }) => id === headingId);
  const nextIndex = items.findIndex((item, index) => index > startIndex && item.kind === 'heading');
  return nextIndex === -1 ? undefined : items[nextIndex - 1]?.id;
}

/** Returns the `afterItemId` that moves `itemId` to `targetIndex`. */
export function findAfterItemId(
  items: readonly SetlistItem[],
  itemId: string,
  targetIndex: number,
): string | null {
  return items.filter(({ id }) => id !== itemId)[targetIndex - 1]?.id ?? null;
}

export function canDeleteSetlist({ ownerId, band }: SetlistDetail, userId: string): boolean {
  if (ownerId === userId) return true;
  return band !== null && hasBandPermission(getBandRole(band, userId), 'deleteAnySetlist');
}

/** Returns the order fields of `item`, with the defaults of those that it lacks. */
export function getItemOrderFields({
  sectionOrder = null,
  hasSegue = false,
}: Partial<ItemOrderFields>): ItemOrderFields {
  return { sectionOrder, hasSegue };
}
