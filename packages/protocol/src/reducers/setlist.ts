import { applyChanges, type SetlistItemChanges } from '../changes.ts';
import type { Setlist, SetlistItem, SongItem } from '../entities.ts';
import type { Mutation } from '../mutations.ts';
import { getLiveShareLink } from '../share-links.ts';
import { reduceLineup } from './lineup.ts';
import { reduceRecentEdits } from './recent-edits.ts';
import type { Reducer } from './reducer.ts';

/** Returns the index that follows `afterItemId`, or undefined when `items` does not hold that item. */
function findInsertionIndex(items: { id: string }[], afterItemId?: string | null): number | undefined {
  if (afterItemId === null) return 0;
  const index = items.findIndex((item) => item.id === afterItemId);
  return index === -1 ? undefined : index + 1;
}

export function insertItems<Item extends { id: string }>(
  items: Item[],
  added: Item[],
  afterItemId?: string | null,
): Item[] {
  const existingIds = new Set(items.map((item) => item.id));
  const newItems = added.filter((item) => !existingIds.has(item.id));
  const index = findInsertionIndex(items, afterItemId) ?? items.length;
  return [...items.slice(0, index), ...newItems, ...items.slice(index)];
}

export function moveItem<Item extends { id: string }>(
  items: Item[],
  itemId: string,
  afterItemId: string | null,
): Item[] {
  const movedItem = items.find((item) => item.id === itemId);
  const otherItems = items.filter((item) => item !== movedItem);
  if (!movedItem || findInsertionIndex(otherItems, afterItemId) === undefined) return items;
  return insertItems(otherItems, [movedItem], afterItemId);
}

function hasManualKey(item: SongItem): boolean {
  return item.isKeyManual ?? item.keyOverride !== 0;
}

export function applyItemChanges(item: SetlistItem, changes: SetlistItemChanges): SetlistItem {
  if (item.kind === 'heading') return applyChanges(item, changes);

  const { keyOverride, singerId, sectionOrder, hasSegue } = changes;
  // `applyChanges` ignores the optional fields that `item` lacks.
  const changedItem = {
    ...applyChanges(item, changes),
    ...(singerId && { singerId: singerId.value }),
    ...(sectionOrder && { sectionOrder: sectionOrder.value }),
    ...(hasSegue && { hasSegue: hasSegue.value }),
  };
  if (keyOverride)
    return { ...changedItem, rewriteSemitones: keyOverride.rewriteSemitones, isKeyManual: true };
  if (singerId?.key && !hasManualKey(item)) return { ...changedItem, ...singerId.key, isKeyManual: false };
  return changedItem;
}

export function replaceItemSong(
  item: SetlistItem,
  { songId, replacementId }: { songId: string; replacementId: string },
): SetlistItem {
  return item.kind === 'song' && item.songId === songId ? { ...item, songId: replacementId } : item;
}

function reduceItems(items: SetlistItem[], mutation: Mutation): SetlistItem[] {
  switch (mutation.name) {
    case 'addSetlistItems':
      return insertItems(items, mutation.items, mutation.afterItemId);
    case 'updateSetlistItem':
      return items.map((item) =>
        item.id === mutation.itemId ? applyItemChanges(item, mutation.changes) : item,
      );
    case 'moveSetlistItem':
      return moveItem(items, mutation.itemId, mutation.afterItemId);
    case 'removeSetlistItems':
      return items.filter((item) => !mutation.itemIds.includes(item.id));
    case 'replaceBandSong':
      return items.map((item) => replaceItemSong(item, mutation));
    case 'unshareSong':
      return items.filter((item) => item.kind !== 'song' || item.songId !== mutation.songId);
    default:
      return items;
  }
}

export const reduceSetlist: Reducer<Setlist> = (setlist, mutation, author) => {
  switch (mutation.name) {
    case 'createSetlist':
      return (
        setlist ?? {
          ...mutation.fields,
          id: mutation.setlistId,
          ownerId: author.userId,
          bandId: mutation.bandId,
          items: [],
          lineup: [],
          recentEdits: [],
          shareLink: null,
          createdAt: mutation.createdAt,
          deletedAt: null,
        }
      );
    case 'updateSetlist':
      // An expired link is dropped, so that a new date does not reopen the setlist to those who held it.
      return (
        setlist && {
          ...applyChanges(setlist, mutation.changes),
          shareLink: getLiveShareLink(setlist, mutation.createdAt),
        }
      );
    case 'deleteSetlist':
      return (
        setlist && {
          ...setlist,
          items: [],
          lineup: [],
          venue: null,
          notes: null,
          shareLink: null,
          deletedAt: setlist.deletedAt ?? mutation.createdAt,
        }
      );
    default:
      return (
        setlist && {
          ...setlist,
          items: reduceItems(setlist.items, mutation),
          lineup: reduceLineup(setlist.lineup, mutation),
          recentEdits: reduceRecentEdits(setlist, mutation, author.userId),
        }
      );
  }
};
