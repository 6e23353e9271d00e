import { buildDocumentId, reduceSetlist, type MutationOf, type Setlist } from '@setlist/protocol';

import { requireBandPermission, requireMembership } from '../bands/membership.ts';
import { recordBandAccessChange, recordRemovedReferences } from '../bands/sharing.ts';
import {
  buildAccessRejection,
  reduceRow,
  reduceRowWithMerge,
  rejectIfDeleted,
  requireOwnership,
  type MutationContext,
} from '../sync/mutation-context.ts';
import { addsToQuota, claimQuota } from '../sync/quotas/quotas.ts';
import { buildUploadRevision, isUploadNewer, type Upload } from '../sync/revision.ts';
import { getSongIds } from './setlist-items.ts';
import {
  deleteSetlistRow,
  findSetlist,
  insertSetlist,
  saveSetlist,
  type SetlistRow,
} from './setlist-queries.ts';

/** Returns the user's personal setlist, or a setlist of one of their bands. */
export async function requireEditableSetlist(
  context: MutationContext,
  setlistId: string,
): Promise<SetlistRow> {
  const setlist = await findSetlist(context.transaction, setlistId);
  if (setlist?.bandId) {
    await requireMembership(context, setlist.bandId);
    return setlist;
  }
  const personalSetlist = await requireOwnership(context, buildDocumentId('setlist', setlistId), setlist);
  rejectIfDeleted(personalSetlist);
  return personalSetlist;
}

export async function createSetlist(
  context: MutationContext,
  mutation: MutationOf<'createSetlist'>,
): Promise<void> {
  if (mutation.bandId !== null) await requireMembership(context, mutation.bandId);
  const stored = await findSetlist(context.transaction, mutation.setlistId);
  if (stored) {
    await requireOwnership(context, buildDocumentId('setlist', stored.id), stored);
    return;
  }
  await claimQuota(context, 'setlistsPerUser');
  await insertSetlist(context.transaction, reduceRow(context, reduceSetlist, undefined, mutation));
}

export async function updateSetlist(
  context: MutationContext,
  mutation: MutationOf<'updateSetlist'>,
): Promise<void> {
  const stored = await requireEditableSetlist(context, mutation.setlistId);
  await saveSetlist(context.transaction, reduceRowWithMerge(context, reduceSetlist, stored, mutation));
}

async function deleteBandSetlist(context: MutationContext, bandId: string, setlist: Setlist): Promise<void> {
  if (setlist.ownerId === context.userId) await requireMembership(context, bandId);
  else await requireBandPermission(context, bandId, 'deleteAnySetlist');
  await deleteSetlistRow(context.transaction, setlist.id);
  await recordRemovedReferences(context, bandId, [...getSongIds(setlist.items)]);
  await recordBandAccessChange(context, bandId);
}

/** A personal setlist leaves a tombstone, and a band setlist does not. */
export async function deleteSetlist(
  context: MutationContext,
  mutation: MutationOf<'deleteSetlist'>,
): Promise<void> {
  const setlist = await findSetlist(context.transaction, mutation.setlistId);
  if (setlist?.bandId) return deleteBandSetlist(context, setlist.bandId, setlist);

  const stored = await requireOwnership(context, buildDocumentId('setlist', mutation.setlistId), setlist);
  await saveSetlist(context.transaction, {
    ...reduceRow(context, reduceSetlist, stored, mutation),
    removedItems: [],
    unlistedPerformers: [],
    itemHistory: null,
  });
}

export async function uploadSetlist(context: MutationContext, upload: Upload<Setlist>): Promise<void> {
  const stored = await findSetlist(context.transaction, upload.content.id);
  if (stored?.bandId) throw await buildAccessRejection(context, upload.documentId);
  if (stored) await requireOwnership(context, upload.documentId, stored);
  if (!isUploadNewer(upload, stored)) return;

  if (addsToQuota(stored, upload.content)) await claimQuota(context, 'setlistsPerUser');
  const setlist = {
    ...upload.content,
    // The uploaded link may have been revoked since, and a client must not choose a token.
    shareLink: upload.content.deletedAt === null ? (stored?.shareLink ?? null) : null,
    itemHistory: null,
    unlistedPerformers: [],
    ...buildUploadRevision(upload, context.now, stored),
  };
  if (stored) await saveSetlist(context.transaction, setlist);
  else await insertSetlist(context.transaction, setlist);
}
