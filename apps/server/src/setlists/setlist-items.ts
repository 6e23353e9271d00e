import {
  appendRecentEdit,
  areValuesEqual,
  replaceItemSong,
  type MutationOf,
  type Setlist,
  type SetlistItem,
} from '@setlist/protocol';

import { authorizeSharing, recordRemovedReferences } from '../bands/sharing.ts';
import type { MutationContext } from '../sync/mutation-context.ts';
import { buildRevision } from '../sync/revision.ts';
import { insertItemEdit, listItemIds, type ItemEdit } from './item-history.ts';
import {
  deleteBandSetlistSongs,
  insertBandSetlistSongs,
  saveSetlist,
  type SetlistRow,
} from './setlist-queries.ts';

/** An undo of an older removal restores the item as its author last saw it. */
const MAX_REMOVED_ITEM_COUNT = 100;

export function getSongIds(items: SetlistItem[]): Set<string> {
  return new Set(items.flatMap((item) => (item.kind === 'song' ? [item.songId] : [])));
}

/** Shares the songs that `items` adds to a band setlist, and releases those that it removes. */
async function updateSharedSongs(
  context: MutationContext,
  stored: Setlist,
  items: SetlistItem[],
): Promise<void> {
  const { id: setlistId, bandId } = stored;
  if (bandId === null) return;

  const storedIds = getSongIds(stored.items);
  const currentIds = getSongIds(items);
  const addedIds = [...currentIds].filter((songId) => !storedIds.has(songId));
  const removedIds = [...storedIds].filter((songId) => !currentIds.has(songId));
  if (addedIds.length > 0) {
    await authorizeSharing(context, bandId, addedIds);
    await insertBandSetlistSongs(
      context.transaction,
      addedIds.map((songId) => ({ setlistId, bandId, songId })),
    );
  }
  if (removedIds.length > 0) {
    await deleteBandSetlistSongs(context.transaction, setlistId, removedIds);
    await recordRemovedReferences(context, bandId, removedIds);
  }
}

/**
 * Applies `edit` among the other edits of `stored` in the order of their times. `newItems` are the items that only
 * `edit` has. The caller has checked access to the setlist.
 */
export async function applyItemEdit(
  context: MutationContext,
  stored: SetlistRow,
  edit: ItemEdit,
  newItems: SetlistItem[] = [],
): Promise<void> {
  const storedHistory = stored.itemHistory ?? { baseIds: stored.items.map(({ id }) => id), edits: [] };
  const itemHistory = insertItemEdit(storedHistory, edit);
  const knownItems = [...stored.removedItems, ...stored.items, ...newItems];
  const itemsById = new Map(knownItems.map((item) => [item.id, item]));
  const items = listItemIds(itemHistory).flatMap((id) => itemsById.get(id) ?? []);
  await updateSharedSongs(context, stored, items);

  const itemIds = new Set(items.map((item) => item.id));
  const removedItems = [...itemsById.values()]
    .filter((item) => !itemIds.has(item.id))
    .slice(-MAX_REMOVED_ITEM_COUNT);
  const keptIds = new Set([...itemIds, ...removedItems.map((item) => item.id)]);
  const remainingTimes = Object.entries(stored.fieldTimesByItemId).filter(([itemId]) => keptIds.has(itemId));
  const recentEdit = {
    mutationId: edit.mutationId,
    userId: context.userId,
    kind: edit.kind,
    itemIds: edit.itemIds,
  };
  await saveSetlist(context.transaction, {
    ...stored,
    // A mutation that waits after a restore runs again whenever its setlist gets a new version.
    ...(!areValuesEqual(items, stored.items) && {
      ...buildRevision(context.now, stored),
      recentEdits: appendRecentEdit(stored, recentEdit),
    }),
    items,
    removedItems,
    itemHistory,
    fieldTimesByItemId: Object.fromEntries(remainingTimes),
  });
}

/** Removes the items of the song that were added up to `mutation.createdAt`, or all of them. */
export async function removeSongItems(
  context: MutationContext,
  stored: SetlistRow,
  mutation: MutationOf<'unshareSong'>,
  shouldKeepLaterItems: boolean,
): Promise<void> {
  const itemIds = stored.items
    .filter((item) => item.kind === 'song' && item.songId === mutation.songId)
    .map(({ id }) => id);
  const edits = shouldKeepLaterItems ? [] : (stored.itemHistory?.edits ?? []);
  const lastAddition = edits.findLast(
    (edit) => edit.kind === 'add' && edit.itemIds.some((id) => itemIds.includes(id)),
  );
  const editedAt = Math.max(mutation.createdAt, lastAddition?.editedAt ?? 0);
  await applyItemEdit(context, stored, { kind: 'remove', mutationId: mutation.id, editedAt, itemIds });
}

/** Returns whether the item was first added after `time`. An undo of its removal does not count. */
function isItemAddedAfter({ itemHistory }: SetlistRow, itemId: string, time: number): boolean {
  if (!itemHistory || itemHistory.baseIds.includes(itemId)) return false;
  const addition = itemHistory.edits.find(({ kind, itemIds }) => kind === 'add' && itemIds.includes(itemId));
  return addition !== undefined && addition.editedAt > time;
}

/** Gives the replacement to the items of the song that were added up to `mutation.createdAt`, or to all of them. */
export async function replaceSongItems(
  context: MutationContext,
  stored: SetlistRow,
  mutation: MutationOf<'replaceBandSong'>,
  shouldKeepLaterItems: boolean,
): Promise<void> {
  const replaceSong = (item: SetlistItem): SetlistItem =>
    shouldKeepLaterItems && isItemAddedAfter(stored, item.id, mutation.createdAt)
      ? item
      : replaceItemSong(item, mutation);
  const items = stored.items.map(replaceSong);
  await updateSharedSongs(context, stored, items);
  await saveSetlist(context.transaction, {
    ...stored,
    ...buildRevision(context.now, stored),
    items,
    removedItems: stored.removedItems.map(replaceSong),
  });
}
