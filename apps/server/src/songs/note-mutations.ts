import { reduceSongNote, type MutationOf, type SongNote } from '@setlist/protocol';

import { reduceRowWithMerge, type MutationContext } from '../sync/mutation-context.ts';
import { buildUploadRevision, isUploadNewer, type Upload } from '../sync/revision.ts';
import { findNotes, saveNote } from './note-queries.ts';

// Access to the song is not checked. A note is keyed by its author and reveals nothing of the song, and a
// rejection would lose a note that was written offline before the access ended.

export async function updateSongNote(
  context: MutationContext,
  mutation: MutationOf<'updateSongNote'>,
): Promise<void> {
  const { transaction, userId } = context;
  const [stored] = await findNotes(transaction, userId, [mutation.songId]);
  const note = reduceRowWithMerge(context, reduceSongNote, stored, mutation);
  await saveNote(transaction, { ...note, ownerId: userId });
}

export async function uploadSongNote(context: MutationContext, upload: Upload<SongNote>): Promise<void> {
  const { transaction, userId, now } = context;
  const [stored] = await findNotes(transaction, userId, [upload.content.songId]);
  if (!isUploadNewer(upload, stored)) return;
  await saveNote(transaction, {
    ...upload.content,
    ownerId: userId,
    ...buildUploadRevision(upload, now, stored),
  });
}
