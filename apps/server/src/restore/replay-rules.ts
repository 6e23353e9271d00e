import {
  getAddressedDocumentIds,
  isSheetLost,
  type Mutation,
  type MutationOf,
  type Replay,
  type SyncDocument,
} from '@setlist/protocol';

import { findBand } from '../bands/band-queries.ts';
import { findEntry } from '../bands/repertoire-queries.ts';
import { DAY_MS } from '../clock.ts';
import type { Executor } from '../database/database.ts';
import { findSetlist } from '../setlists/setlist-queries.ts';
import { hasSongConflict } from '../songs/conflict-mutations.ts';
import { findSong } from '../songs/song-queries.ts';
import { MutationRejection, type MutationContext } from '../sync/mutation-context.ts';
import { handleMutation } from '../sync/mutation-handlers.ts';
import { findMembershipChanges, findUpload, REPLAY_PERIOD_MS, saveUnshare } from './restore-queries.ts';

// After a restore from backup, phones replay their accepted mutations independently and so in any order.

/** `mutation.createdAt` is by the server's clock. */
export interface TimedMutation {
  mutation: Mutation;
  replay: Replay | undefined;
}

/** For this long after a restore, users may still edit what their phones show from before it. */
const STALE_EDIT_PERIOD_MS = DAY_MS;

/** Returns whether the mutation may have been made on something that another phone has yet to replay. */
export function canWaitForTarget(
  { now, restoredAt }: { now: number; restoredAt: number },
  { mutation: { name, createdAt }, replay }: TimedMutation,
): boolean {
  const isStale =
    restoredAt > 0 && (name === 'uploadDocument' || createdAt < restoredAt + STALE_EDIT_PERIOD_MS);
  const predatesRecovery = isStale || replay !== undefined;
  return predatesRecovery && now < Math.max(restoredAt, createdAt) + REPLAY_PERIOD_MS;
}

async function isItemUnknown(
  executor: Executor,
  setlistId: string,
  itemIds: (string | null)[],
): Promise<boolean> {
  const setlist = await findSetlist(executor, setlistId);
  if (!setlist || setlist.deletedAt !== null) return false;
  const knownIds = new Set([...setlist.items, ...setlist.removedItems].map(({ id }) => id));
  return itemIds.some((itemId) => itemId !== null && !knownIds.has(itemId));
}

/** The phone that wrote the sheet may yet replay it, in order with its unshares. The upload is the last resort. */
async function isSheetAwaited(context: MutationContext, document: SyncDocument): Promise<boolean> {
  if (document.kind !== 'song') return false;
  const stored = await findSong(context.transaction, document.content.id);
  if (stored?.ownerId !== context.userId || !isSheetLost(document.content, stored)) return false;
  return !(await hasSongConflict(context, document.content));
}

/** Covers the mutations whose handlers accept a missing target. The others reject it with `noAccess`. */
export async function isTargetMissing(context: MutationContext, mutation: Mutation): Promise<boolean> {
  const executor = context.transaction;
  switch (mutation.name) {
    case 'uploadDocument':
      return isSheetAwaited(context, mutation.document);
    case 'setVote':
    case 'removeRepertoireEntry':
      return !(await findEntry(executor, mutation));
    case 'updateSetlistItem':
      return isItemUnknown(executor, mutation.setlistId, [mutation.itemId]);
    case 'moveSetlistItem':
      return isItemUnknown(executor, mutation.setlistId, [mutation.itemId, mutation.afterItemId]);
    case 'removeSetlistItems':
      return isItemUnknown(executor, mutation.setlistId, mutation.itemIds);
    default:
      return false;
  }
}

async function isHeldByUpload(
  context: MutationContext,
  mutation: Mutation,
  replay: Replay,
): Promise<boolean> {
  const [documentId, ...otherIds] = getAddressedDocumentIds(mutation, context.userId);
  if (!documentId || otherIds.length > 0 || !replay.document) return false;
  const { updatedAt, restoredAt = 0 } = replay.document;
  const upload = await findUpload(context, documentId);
  if (!upload) return false;
  if (upload.restoredAt === replay.survivedRestoreAt) return true;
  return upload.restoredAt === restoredAt && upload.updatedAt >= updatedAt;
}

/** Ends the membership at the mutation's own time, unless a receipt has told of that or of a later join. */
async function replayDeparture(
  context: MutationContext,
  mutation: MutationOf<'leaveBand' | 'removeBandMember'>,
): Promise<void> {
  const memberId = mutation.name === 'leaveBand' ? context.userId : mutation.userId;
  const changes = await findMembershipChanges(context.transaction, [mutation.bandId]);
  const change = changes.find(({ userId }) => userId === memberId);
  if (change && (!change.isMember || change.changedAt > mutation.createdAt)) return;
  // The owner left after a transfer, which only a bandmate's receipt restores.
  const band = await findBand(context.transaction, mutation.bandId);
  if (band?.ownerId === memberId) throw new MutationRejection('noAccess');
  await handleMutation({ ...context, now: mutation.createdAt }, mutation.name, mutation);
}

/** A receipt may also have restored a transfer, after which the mutation's author could no longer name admins. */
async function isRoleRestored(
  context: MutationContext,
  { bandId, userId, createdAt }: MutationOf<'setMemberRole'>,
): Promise<boolean> {
  const band = await findBand(context.transaction, bandId);
  return (band?.roleChanges[userId]?.changedAt ?? 0) >= createdAt;
}

/** Runs the mutation's handler, unless it is a replay whose effect has reached the server in another way. */
export async function runHandlerOnce(
  context: MutationContext,
  { mutation, replay }: TimedMutation,
): Promise<void> {
  if (replay && (mutation.name === 'leaveBand' || mutation.name === 'removeBandMember')) {
    return replayDeparture(context, mutation);
  }
  if (replay && mutation.name === 'setMemberRole' && (await isRoleRestored(context, mutation))) return;
  if (replay && (await isHeldByUpload(context, mutation, replay))) return;
  await handleMutation(context, mutation.name, mutation);
  if (mutation.name === 'unshareSong') await saveUnshare(context, mutation);
}
