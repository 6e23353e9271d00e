import { formatShiftedKey } from '@setlist/chords';
import type { RecentEdit } from '@setlist/protocol';
import { z } from 'zod';

const itemSnapshotSchema = z.object({
  id: z.string(),
  /** Null for a song that is removed or not downloaded. */
  title: z.string().nullable(),
  song: z
    .object({
      isOwn: z.boolean(),
      originalKey: z.string().nullable(),
      keyOverride: z.number(),
      sheetHash: z.string(),
    })
    .nullable(),
});

/** A setlist as it was on the screen, with the ids of the edits that had led to it. */
export const setlistSnapshotSchema = z.object({
  items: z.array(itemSnapshotSchema),
  mutationIds: z.array(z.string()),
});

export type SetlistSnapshot = z.infer<typeof setlistSnapshotSchema>;
type ItemSnapshot = z.infer<typeof itemSnapshotSchema>;
type SongSnapshot = NonNullable<ItemSnapshot['song']>;

export interface CurrentSetlist {
  items: ItemSnapshot[];
  recentEdits: RecentEdit[];
}

type ChangeKind = 'added' | 'removed' | 'key' | 'sheet' | 'moved';

export interface ItemChange {
  itemId: string;
  title: string | null;
  kinds: ChangeKind[];
  /** Absent for a heading, and for an item that the user had not seen. */
  previousKey?: Pick<SongSnapshot, 'originalKey' | 'keyOverride'>;
}

/** Who made the unseen edits of one kind. `unknown` means that `recentEdits` has none. */
type Author = 'user' | 'bandmate' | 'unknown';

export function buildSnapshot({ items, recentEdits }: CurrentSetlist): SetlistSnapshot {
  return { items, mutationIds: recentEdits.map(({ mutationId }) => mutationId) };
}

function getKey({ originalKey, keyOverride }: SongSnapshot): string | number {
  return formatShiftedKey(originalKey, keyOverride, false) ?? keyOverride;
}

function listSongChanges(
  seen: SongSnapshot | null,
  song: SongSnapshot | null,
  keyAuthor: Author,
): ChangeKind[] {
  if (!song) return [];
  if (!seen) return keyAuthor === 'bandmate' ? ['key'] : [];
  const kinds: ChangeKind[] = [];
  // A key that changed with no edit of the item has followed the sheet, which only the song's owner edits.
  const isKeyByBandmate = keyAuthor === 'unknown' ? !song.isOwn : keyAuthor === 'bandmate';
  if (isKeyByBandmate && getKey(seen) !== getKey(song)) kinds.push('key');
  if (!song.isOwn && seen.sheetHash !== song.sheetHash) kinds.push('sheet');
  return kinds;
}

/** Returns what other people have changed since `seen`: the current items in their order, then the removed ones. */
export function listChanges(seen: SetlistSnapshot, current: CurrentSetlist, userId: string): ItemChange[] {
  const seenMutationIds = new Set(seen.mutationIds);
  const unseenEdits = current.recentEdits.filter(({ mutationId }) => !seenMutationIds.has(mutationId));
  const seenItemsById = new Map(seen.items.map((item) => [item.id, item]));
  const currentIds = new Set(current.items.map(({ id }) => id));

  function getAuthor(kind: RecentEdit['kind'], itemId: string): Author {
    const edits = unseenEdits.filter((edit) => edit.kind === kind && edit.itemIds.includes(itemId));
    if (edits.length === 0) return 'unknown';
    return edits.every((edit) => edit.userId === userId) ? 'user' : 'bandmate';
  }

  function describeItem({ id, title, song }: ItemSnapshot): ItemChange {
    const seenItem = seenItemsById.get(id);
    if (!seenItem && getAuthor('add', id) !== 'user') return { itemId: id, title, kinds: ['added'] };
    const kinds = listSongChanges(seenItem?.song ?? null, song, getAuthor('key', id));
    if (getAuthor('move', id) === 'bandmate') kinds.push('moved');
    return { itemId: id, title, kinds, previousKey: seenItem?.song ?? undefined };
  }

  const removals = seen.items
    .filter(({ id }) => !currentIds.has(id) && getAuthor('remove', id) !== 'user')
    .map(({ id, title }): ItemChange => ({ itemId: id, title, kinds: ['removed'] }));
  return [...current.items.map(describeItem).filter(({ kinds }) => kinds.length > 0), ...removals];
}
