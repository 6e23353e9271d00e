import { reduceRepertoireEntry, type MutationOf } from '@setlist/protocol';

import { removeSongItems } from '../setlists/setlist-items.ts';
import { findSetlist, findSetlistIdsWithSong } from '../setlists/setlist-queries.ts';
import { requireOwnSong } from '../songs/song-mutations.ts';
import { findSong } from '../songs/song-queries.ts';
import { MutationRejection, reduceRow, type MutationContext } from '../sync/mutation-context.ts';
import { claimQuota } from '../sync/quotas/quotas.ts';
import { isBandEditSuperseded } from './edit-times.ts';
import { isFormerMember } from './membership-queries.ts';
import { requireBandPermission, requireMembership } from './membership.ts';
import { deleteEntry, findEntry, insertEntry, saveVote } from './repertoire-queries.ts';
import {
  authorizeSharing,
  recordBandAccessChange,
  recordOwnShares,
  recordRemovedReferences,
} from './sharing.ts';

async function isSongDeleted(context: MutationContext, songId: string): Promise<boolean> {
  const song = await findSong(context.transaction, songId);
  return song?.deletedAt !== null;
}

export async function addRepertoireEntry(
  context: MutationContext,
  mutation: MutationOf<'addRepertoireEntry'>,
): Promise<void> {
  const { bandId, songId } = mutation;
  await requireMembership(context, bandId);
  // An unshare also counts as a removal of the entry, so this covers one that came later.
  await recordOwnShares(context, mutation, [songId]);
  if (await isBandEditSuperseded(context, { ...mutation, kind: 'addEntry' })) return;
  if (await findEntry(context.transaction, mutation)) return;

  await authorizeSharing(context, bandId, [songId]);
  if (await isSongDeleted(context, songId)) throw new MutationRejection('deleted');
  await claimQuota(context, 'entriesPerRepertoire', bandId);
  const { score, ownVote, ...entry } = reduceRow(context, reduceRepertoireEntry, undefined, mutation);
  await insertEntry(context.transaction, entry);
}

/** Any member may remove an entry that they added, or one whose song is deleted. */
export async function removeRepertoireEntry(
  context: MutationContext,
  mutation: MutationOf<'removeRepertoireEntry'>,
): Promise<void> {
  const { bandId, songId } = mutation;
  await requireMembership(context, bandId);
  if (await isBandEditSuperseded(context, { ...mutation, kind: 'removeEntry' })) return;
  const entry = await findEntry(context.transaction, mutation);
  if (!(await isSongDeleted(context, songId))) {
    if (mutation.isCleanUp) throw new MutationRejection('restored');
    if (entry && entry.addedBy !== context.userId)
      await requireBandPermission(context, bandId, 'removeAnyRepertoireEntry');
  }
  if (!entry) return;

  await deleteEntry(context.transaction, entry);
  await recordRemovedReferences(context, bandId, [songId]);
  await recordBandAccessChange(context, bandId);
}

export async function setVote(context: MutationContext, mutation: MutationOf<'setVote'>): Promise<void> {
  const { bandId, songId, value } = mutation;
  const { transaction, userId, now } = context;
  await requireMembership(context, bandId);
  if (!(await findEntry(transaction, mutation))) throw new MutationRejection('deleted');
  if (await isBandEditSuperseded(context, { ...mutation, kind: 'vote' })) return;
  await saveVote(transaction, { bandId, songId, userId, value }, now);
}

/**
 * Removes the user's song from the repertoire and every setlist of a band that they are or were in. If the user
 * shared it again later, the references that were added after the unshare stay.
 */
export async function unshareSong(
  context: MutationContext,
  mutation: MutationOf<'unshareSong'>,
): Promise<void> {
  const { transaction, userId } = context;
  const { bandId, songId } = mutation;
  await requireOwnSong(context, songId);
  if (!(await isFormerMember(transaction, { bandId, userId }))) await requireMembership(context, bandId);

  const isSharedAgain = await isBandEditSuperseded(context, { ...mutation, kind: 'unshare' });
  const isAddedAgain = await isBandEditSuperseded(context, { ...mutation, kind: 'removeEntry' });
  for (const setlistId of await findSetlistIdsWithSong(transaction, bandId, songId)) {
    const setlist = await findSetlist(transaction, setlistId);
    if (setlist) await removeSongItems(context, setlist, mutation, isSharedAgain);
  }
  if (!isSharedAgain || !isAddedAgain) await deleteEntry(transaction, mutation);
  await recordRemovedReferences(context, bandId, [songId]);
  if (isSharedAgain) await recordBandAccessChange(context, bandId);
}
