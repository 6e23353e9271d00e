import { reduceSetlist, type Mutation, type Setlist, type SetlistItem } from '@setlist/protocol';

import { authorizeSharing, recordRemovedReferences } from '../bands/sharing.ts';
import { reduceRow, type MutationContext } from '../sync/mutation-context.ts';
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

/** Applies a mutation that changes the items of `stored`. The caller has checked access to the setlist. */
export async function applyItemMutation(
  context: MutationContext,
  stored: SetlistRow,
  mutation: Mutation,
): Promise<void> {
  const setlist = reduceRow(context, reduceSetlist, stored, mutation);
  await updateSharedSongs(context, stored, setlist.items);

  const itemIds = new Set(setlist.items.map((item) => item.id));
  const removedItems = [...stored.removedItems, ...stored.items]
    .filter((item) => !itemIds.has(item.id))
    .slice(-MAX_REMOVED_ITEM_COUNT);
  const keptIds = new Set([...itemIds, ...removedItems.map((item) => item.id)]);
  const remainingTimes = Object.entries(stored.fieldTimesByItemId).filter(([itemId]) => keptIds.has(itemId));
  await saveSetlist(context.transaction, {
    ...setlist,
    removedItems,
    fieldTimesByItemId: Object.fromEntries(remainingTimes),
  });
}
