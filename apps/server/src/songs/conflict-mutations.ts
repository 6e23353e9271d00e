import { randomUUID } from 'node:crypto';

import {
  buildDocumentId,
  hashSheet,
  pickSheet,
  reduceSongConflict,
  type MutationOf,
  type Song,
  type SongConflict,
} from '@setlist/protocol';
import { v5 as createNameBasedUuid } from 'uuid';

import { reduceRow, requireOwnership, type MutationContext } from '../sync/mutation-context.ts';
import { buildRevision, buildUploadRevision, isUploadNewer, type Upload } from '../sync/revision.ts';
import { findConflict, findOpenConflicts, insertConflict, saveConflict } from './conflict-queries.ts';

/** Every copy of `song` gives the same id, whichever device holds it. */
function deriveConflictId(song: Song): string {
  return createNameBasedUuid([...song.replacedSheetHashes, hashSheet(song)].join(), song.id);
}

/** Returns whether the sheet of `song` has become a conflict, which the owner may have dismissed since. */
export async function hasSongConflict(context: MutationContext, song: Song): Promise<boolean> {
  const conflict = await findConflict(context.transaction, deriveConflictId(song));
  return conflict?.ownerId === context.userId;
}

/** Keeps the sheet of `song` for its owner, and lists the new document in the mutation's result. */
export async function createSongConflict(context: MutationContext, song: Song): Promise<void> {
  const { transaction, userId, now } = context;
  const derivedId = deriveConflictId(song);
  const id = (await findConflict(transaction, derivedId)) ? randomUUID() : derivedId;
  await insertConflict(transaction, {
    id,
    ownerId: userId,
    songId: song.id,
    createdAt: now,
    deletedAt: null,
    ...pickSheet(song),
    ...buildRevision(now),
  });
  context.resultDocumentIds.push(buildDocumentId('songConflict', id));
}

export async function dismissSongConflict(
  context: MutationContext,
  mutation: MutationOf<'dismissSongConflict'>,
): Promise<void> {
  const conflict = await findConflict(context.transaction, mutation.conflictId);
  const stored = await requireOwnership(
    context,
    buildDocumentId('songConflict', mutation.conflictId),
    conflict,
  );
  await saveConflict(context.transaction, reduceRow(context, reduceSongConflict, stored, mutation));
}

/**
 * Dismisses the conflicts that hold the sheet which `edit` was made on, since their author has replaced that
 * text. Of several offline saves that lose, only the last is therefore offered. Returns whether there was one.
 */
export async function dismissReplacedConflicts(
  context: MutationContext,
  edit: MutationOf<'updateSong'>,
): Promise<boolean> {
  const openConflicts = await findOpenConflicts(context.transaction, context.userId, edit.songId);
  const replacedConflicts = openConflicts.filter(
    (conflict) => hashSheet(conflict) === edit.changes.sheet?.base,
  );
  for (const conflict of replacedConflicts) {
    await dismissSongConflict(context, { ...edit, name: 'dismissSongConflict', conflictId: conflict.id });
    context.resultDocumentIds.push(buildDocumentId('songConflict', conflict.id));
  }
  return replacedConflicts.length > 0;
}

export async function uploadSongConflict(
  context: MutationContext,
  upload: Upload<SongConflict>,
): Promise<void> {
  const stored = await findConflict(context.transaction, upload.content.id);
  if (stored) await requireOwnership(context, upload.documentId, stored);
  if (!isUploadNewer(upload, stored)) return;

  const conflict = { ...upload.content, ...buildUploadRevision(upload, context.now, stored) };
  if (stored) await saveConflict(context.transaction, conflict);
  else await insertConflict(context.transaction, { ...conflict, ownerId: context.userId });
}
