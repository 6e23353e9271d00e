import { insertItems, moveItem } from '@setlist/protocol';

/** Bounds the stored history. An edit that is older than all kept ones applies before them. */
const MAX_KEPT_ID_COUNT = 200;

/** An edit of which items a setlist has, or of their order. */
export interface ItemEdit {
  mutationId: string;
  /** By the server's clock. */
  editedAt: number;
  kind: 'add' | 'move' | 'remove';
  itemIds: string[];
  afterItemId?: string | null;
}

/** The latest edits of a setlist's items in the order of their times, and the item ids before them. */
export interface ItemHistory {
  baseIds: string[];
  edits: ItemEdit[];
}

function applyEdit(itemIds: string[], edit: ItemEdit): string[] {
  const items = itemIds.map((id) => ({ id }));
  switch (edit.kind) {
    case 'add':
      return insertItems(
        items,
        edit.itemIds.map((id) => ({ id })),
        edit.afterItemId,
      ).map(({ id }) => id);
    case 'move':
      return moveItem(items, edit.itemIds[0] ?? '', edit.afterItemId ?? null).map(({ id }) => id);
    case 'remove':
      return itemIds.filter((id) => !edit.itemIds.includes(id));
  }
}

/** Returns the ids that the setlist has if its edits apply in the order of their times, whenever they arrived. */
export function listItemIds({ baseIds, edits }: ItemHistory): string[] {
  return edits.reduce(applyEdit, baseIds);
}

/** Returns `history` with `edit`, which replaces an earlier attempt of the same mutation. */
export function insertItemEdit(history: ItemHistory, edit: ItemEdit): ItemHistory {
  const otherEdits = history.edits.filter(({ mutationId }) => mutationId !== edit.mutationId);
  const edits = [...otherEdits, edit].sort((first, second) => first.editedAt - second.editedAt);

  let keptIdCount = edits.reduce((count, { itemIds }) => count + itemIds.length, 0);
  let dropCount = 0;
  while (keptIdCount > MAX_KEPT_ID_COUNT) keptIdCount -= edits[dropCount++]?.itemIds.length ?? 0;
  return {
    baseIds: listItemIds({ ...history, edits: edits.slice(0, dropCount) }),
    edits: edits.slice(dropCount),
  };
}
