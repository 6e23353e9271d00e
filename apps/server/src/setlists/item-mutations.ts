import {
  applyItemChanges,
  buildDocumentId,
  getDocumentKey,
  LIMITS,
  reduceRecentEdits,
  type Mutation,
  type MutationOf,
  type RejectionCode,
  type SetlistItem,
} from '@setlist/protocol';

import { findSharingRejections, recordOwnShares } from '../bands/sharing.ts';
import { findUndeletedSongIds } from '../songs/song-queries.ts';
import { findReadableIds } from '../sync/access-queries.ts';
import { mergeChanges } from '../sync/field-merge.ts';
import { MutationRejection, type MutationContext } from '../sync/mutation-context.ts';
import { buildRevision } from '../sync/revision.ts';
import { applyItemEdit, getSongIds } from './setlist-items.ts';
import { requireEditableSetlist } from './setlist-mutations.ts';
import { saveSetlist } from './setlist-queries.ts';

function getEditHeader({ id, createdAt }: Mutation): { mutationId: string; editedAt: number } {
  return { mutationId: id, editedAt: createdAt };
}

/** Adds the items that the user may share and that fit. An item that was removed returns as the server kept it. */
export async function addSetlistItems(
  context: MutationContext,
  mutation: MutationOf<'addSetlistItems'>,
): Promise<void> {
  const stored = await requireEditableSetlist(context, mutation.setlistId);
  const storedIds = new Set(stored.items.map(({ id }) => id));
  const newItems = mutation.items
    .filter(({ id }) => !storedIds.has(id))
    .map((item) => stored.removedItems.find(({ id }) => id === item.id) ?? item);
  const rejectionsBySongId = stored.bandId
    ? await findSharingRejections(context, stored.bandId, [...getSongIds(newItems)])
    : new Map<string, RejectionCode>();

  const items: SetlistItem[] = [];
  for (const item of newItems) {
    const sharingRejection = item.kind === 'song' ? rejectionsBySongId.get(item.songId) : undefined;
    const isFull = stored.items.length + items.length >= LIMITS.itemsPerSetlist;
    const rejection = sharingRejection ?? (isFull ? 'limitExceeded' : undefined);
    if (rejection) context.rejectedParts.push({ partId: item.id, rejection });
    else items.push(item);
  }

  const [firstPart] = context.rejectedParts;
  if (firstPart && context.rejectedParts.length === mutation.items.length)
    throw new MutationRejection(firstPart.rejection, context.rejectedParts);

  const rejectedIds = new Set(context.rejectedParts.map(({ partId }) => partId));
  const acceptedItems = mutation.items.filter(({ id }) => !rejectedIds.has(id));
  const unsharedIds = stored.bandId
    ? await recordOwnShares(context, { ...mutation, bandId: stored.bandId }, [...getSongIds(acceptedItems)])
    : [];
  const itemIds = acceptedItems
    .filter((item) => storedIds.has(item.id) || item.kind !== 'song' || !unsharedIds.includes(item.songId))
    .map(({ id }) => id);
  const { afterItemId } = mutation;
  await applyItemEdit(
    context,
    stored,
    { ...getEditHeader(mutation), kind: 'add', itemIds, afterItemId },
    items,
  );
}

/** An edit of a removed item is reported to its author, and still applies if the removal is undone. */
export async function updateSetlistItem(
  context: MutationContext,
  mutation: MutationOf<'updateSetlistItem'>,
): Promise<void> {
  const stored = await requireEditableSetlist(context, mutation.setlistId);
  const isEdited = ({ id }: SetlistItem): boolean => id === mutation.itemId;
  if (!stored.items.some(isEdited))
    context.rejectedParts.push({ partId: mutation.itemId, rejection: 'deleted' });
  const item = [...stored.items, ...stored.removedItems].find(isEdited);
  if (!item) return;

  const storedItem = { ...item, fieldTimes: stored.fieldTimesByItemId[item.id] ?? {} };
  const { changes, fieldTimes, rejectedParts } = mergeChanges(storedItem, mutation);
  context.rejectedParts.push(...rejectedParts);
  const fieldTimesByItemId = { ...stored.fieldTimesByItemId, [item.id]: fieldTimes };
  const updateItem = (other: SetlistItem): SetlistItem =>
    isEdited(other) ? applyItemChanges(other, changes) : other;
  await saveSetlist(context.transaction, {
    ...stored,
    ...buildRevision(context.now, stored),
    items: stored.items.map(updateItem),
    removedItems: stored.removedItems.map(updateItem),
    fieldTimesByItemId,
    recentEdits: reduceRecentEdits(stored, { ...mutation, changes }, context.userId),
  });
}

export async function moveSetlistItem(
  context: MutationContext,
  mutation: MutationOf<'moveSetlistItem'>,
): Promise<void> {
  const stored = await requireEditableSetlist(context, mutation.setlistId);
  const { itemId, afterItemId } = mutation;
  await applyItemEdit(context, stored, {
    ...getEditHeader(mutation),
    kind: 'move',
    itemIds: [itemId],
    afterItemId,
  });
}

/** Returns the ids of those of `items` whose song the user can read and is not deleted. */
async function findPlayableItemIds(
  { transaction, userId }: MutationContext,
  items: SetlistItem[],
): Promise<string[]> {
  const documentIds = [...getSongIds(items)].map((songId) => buildDocumentId('song', songId));
  const readableIds = await findReadableIds(transaction, userId, documentIds);
  const songIds = await findUndeletedSongIds(transaction, readableIds.map(getDocumentKey));
  return items.filter((item) => item.kind === 'song' && songIds.includes(item.songId)).map(({ id }) => id);
}

export async function removeSetlistItems(
  context: MutationContext,
  mutation: MutationOf<'removeSetlistItems'>,
): Promise<void> {
  const stored = await requireEditableSetlist(context, mutation.setlistId);
  const items = stored.items.filter(({ id }) => mutation.itemIds.includes(id));
  const keptIds = mutation.isCleanUp ? await findPlayableItemIds(context, items) : [];
  for (const partId of keptIds) context.rejectedParts.push({ partId, rejection: 'restored' });
  const itemIds = mutation.itemIds.filter((id) => !keptIds.includes(id));
  await applyItemEdit(context, stored, { ...getEditHeader(mutation), kind: 'remove', itemIds });
}
