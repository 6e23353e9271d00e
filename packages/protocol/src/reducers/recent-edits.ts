import type { RecentEdit, Setlist } from '../entities.ts';
import { LIMITS } from '../limits.ts';
import type { Mutation } from '../mutations.ts';

function describeItemEdit(mutation: Mutation): Pick<RecentEdit, 'kind' | 'itemIds'> | undefined {
  switch (mutation.name) {
    case 'addSetlistItems':
      return { kind: 'add', itemIds: mutation.items.map(({ id }) => id) };
    case 'moveSetlistItem':
      return { kind: 'move', itemIds: [mutation.itemId] };
    case 'removeSetlistItems':
      return { kind: 'remove', itemIds: mutation.itemIds };
    case 'updateSetlistItem': {
      const { keyOverride, singerId } = mutation.changes;
      return keyOverride || singerId?.key ? { kind: 'key', itemIds: [mutation.itemId] } : undefined;
    }
    default:
      return undefined;
  }
}

/** Returns the `recentEdits` of `setlist` with `edit`, less the oldest ones that exceed the limits. */
export function appendRecentEdit(
  { bandId, recentEdits }: Pick<Setlist, 'bandId' | 'recentEdits'>,
  edit: RecentEdit,
): RecentEdit[] {
  const isRecorded = recentEdits.some(({ mutationId }) => mutationId === edit.mutationId);
  if (bandId === null || isRecorded) return recentEdits;

  const edits = [...recentEdits, edit].slice(-LIMITS.recentEditsPerSetlist);
  while (edits.flatMap(({ itemIds }) => itemIds).length > LIMITS.itemsPerSetlist) edits.shift();
  return edits;
}

export function reduceRecentEdits(setlist: Setlist, mutation: Mutation, userId: string): RecentEdit[] {
  const edit = describeItemEdit(mutation);
  return edit ? appendRecentEdit(setlist, { ...edit, mutationId: mutation.id, userId }) : setlist.recentEdits;
}
