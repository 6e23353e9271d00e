import { randomUUID } from 'node:crypto';

import {
  buildDocumentId,
  pickSheet,
  reduceSongConflict,
  type MutationOf,
  type Sheet,
  type SongConflict,
} from '@setlist/protocol';

import { reduceRow, requireOwnership, type MutationContext } from '../sync/mutation-context.ts';
import { buildRevision, buildUploadRevision, isUploadNewer, type Upload } from '../sync/revision.ts';
import { findConflict, insertConflict, saveConflict } from './conflict-queries.ts';

/** Keeps `sheet` for the song's owner, and lists the new document in the mutation's result. */
export async function createSongConflict(
  context: MutationContext,
  songId: string,
  sheet: Sheet,
): Promise<void> {
  const { transaction, userId, now } = context;
  const id = randomUUID();
  await insertConflict(transaction, {
    id,
    ownerId: userId,
    songId,
    createdAt: now,
    deletedAt: null,
    ...pickSheet(sheet),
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
