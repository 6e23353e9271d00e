import { buildDocumentId, reduceSong, type MutationOf, type Song } from '@setlist/protocol';

import { releaseRemovedImages } from '../attachments/page-erasure.ts';
import { findBandReaderIds } from '../bands/sharing-queries.ts';
import {
  MutationRejection,
  reduceRow,
  reduceRowWithMerge,
  rejectIfDeleted,
  requireOwnership,
  type MutationContext,
} from '../sync/mutation-context.ts';
import { addsToQuota, claimQuota } from '../sync/quotas/quotas.ts';
import type { Revision } from '../sync/revision.ts';
import { getKeyEditTime, resolveSheetEdit } from './sheet-edit.ts';
import { findSong, insertSong, saveSong, type SongRow } from './song-queries.ts';

export async function requireOwnSong(context: MutationContext, songId: string): Promise<SongRow> {
  const song = await findSong(context.transaction, songId);
  return requireOwnership(context, buildDocumentId('song', songId), song);
}

/** Saves `song` over `stored`, with the effects that this has on the quota and on access. */
export async function replaceSong(
  context: MutationContext,
  stored: Song,
  song: Song & Revision,
): Promise<void> {
  if (addsToQuota(stored, song)) await claimQuota(context, 'songsPerUser');
  await saveSong(context.transaction, song);
  await releaseRemovedImages(context, stored, song);

  // A shared song grants access to its artist and its suggestions, unless the song is deleted.
  if (song.artistId === stored.artistId && song.deletedAt === stored.deletedAt) return;
  for (const readerId of await findBandReaderIds(context.transaction, song.id)) {
    context.changeSet.accessChangedUserIds.add(readerId);
  }
}

export async function createSong(
  context: MutationContext,
  mutation: MutationOf<'createSong'>,
): Promise<void> {
  const stored = await findSong(context.transaction, mutation.songId);
  if (stored) {
    await requireOwnership(context, buildDocumentId('song', stored.id), stored);
    return;
  }
  await claimQuota(context, 'songsPerUser');
  await insertSong(context.transaction, reduceRow(context, reduceSong, undefined, mutation));
}

export async function updateSong(
  context: MutationContext,
  mutation: MutationOf<'updateSong'>,
): Promise<void> {
  const stored = await requireOwnSong(context, mutation.songId);
  rejectIfDeleted(stored);

  const { sheet: sheetChange, ...changes } = mutation.changes;
  const song = reduceRowWithMerge(context, reduceSong, stored, { ...mutation, changes });
  if (!sheetChange) return replaceSong(context, stored, song);

  const { sheet, editedAt, replacedSheetHashes } = await resolveSheetEdit(
    context,
    stored,
    mutation,
    sheetChange,
  );
  const sheetEdit = { ...mutation, changes: { sheet: { ...sheetChange, value: sheet } } };
  const keyAndCapo = getKeyEditTime(stored, sheet, sheetChange, mutation.createdAt);
  const fieldTimes = { ...song.fieldTimes, sheet: editedAt, keyAndCapo };
  const editedSong = {
    ...song,
    ...reduceSong(song, sheetEdit, context.author),
    fieldTimes,
    replacedSheetHashes,
  };
  await replaceSong(context, stored, editedSong);
}

/** Applies a deletion or a restoration, unless the other was made later. */
async function setDeletionState(
  context: MutationContext,
  stored: SongRow,
  mutation: MutationOf<'deleteSong' | 'restoreSong'>,
): Promise<void> {
  if (mutation.createdAt < (stored.fieldTimes.deletedAt ?? 0)) return;
  const fieldTimes = { ...stored.fieldTimes, deletedAt: mutation.createdAt };
  // The restore period starts now. A deletion that was queued for a month would otherwise be erased at
  // once, together with any text that another device wrote in that month.
  const song = {
    ...reduceRow(context, reduceSong, stored, { ...mutation, createdAt: context.now }),
    fieldTimes,
  };
  await replaceSong(context, stored, song);
}

export async function deleteSong(
  context: MutationContext,
  mutation: MutationOf<'deleteSong'>,
): Promise<void> {
  await setDeletionState(context, await requireOwnSong(context, mutation.songId), mutation);
}

export async function restoreSong(
  context: MutationContext,
  mutation: MutationOf<'restoreSong'>,
): Promise<void> {
  const stored = await requireOwnSong(context, mutation.songId);
  if (stored.isErased) throw new MutationRejection('deleted');
  await setDeletionState(context, stored, mutation);
}
