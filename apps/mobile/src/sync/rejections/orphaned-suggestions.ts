import {
  buildDocumentId,
  EMPTY_SONG_FIELDS,
  type MutationOf,
  type RejectionCode,
  type SongSuggestion,
} from '@setlist/protocol';
import { and, eq, inArray, ne } from 'drizzle-orm';
import type { Executor } from '../../database/database.ts';
import { rejectedNotes, rejectedSongEdits, type RejectionReason } from '../../database/sync-tables.ts';
import { songSuggestions } from '../../database/view-tables.ts';
import { readDocumentName } from '../document-names.ts';

// A suggestion is orphaned when its author can no longer read its song in its band. Its text is then offered to them
// like a rejected edit, in rows whose `mutationId` is the suggestion's id.

type SuggestionText = Pick<SongSuggestion, 'id' | 'songId' | 'createdAt' | 'proposedSheet' | 'message'>;

/** Keeps only the title of the bandmate's song, which the phone has usually lost by now. */
async function keepSuggestionText(
  executor: Executor,
  { id, songId, createdAt, proposedSheet, message }: SuggestionText,
  rejection: RejectionReason,
): Promise<void> {
  const documentId = buildDocumentId('song', songId);
  const documentName = await readDocumentName(executor, documentId);
  const row = { mutationId: id, rejection, editedAt: createdAt };
  const fields = { ...EMPTY_SONG_FIELDS, ...proposedSheet, title: documentName ?? '' };
  await executor
    .insert(rejectedSongEdits)
    .values({ ...row, songId, fields })
    .onConflictDoNothing();
  if (!message) return;
  await executor
    .insert(rejectedNotes)
    .values({ ...row, documentId, documentName, text: message })
    .onConflictDoNothing();
}

export function keepRejectedSuggestion(
  executor: Executor,
  { suggestionId: id, songId, createdAt, fields }: MutationOf<'createSongSuggestion'>,
  rejection: RejectionCode,
): Promise<void> {
  const reason = rejection === 'noAccess' || rejection === 'deleted' ? 'orphanedSuggestion' : rejection;
  return keepSuggestionText(executor, { ...fields, id, songId, createdAt }, reason);
}

/** Call before the views of `suggestionIds` are deleted. Keeps those of `userId` that are not accepted or withdrawn. */
export async function keepOrphanedSuggestions(
  executor: Executor,
  userId: string,
  suggestionIds: string[],
): Promise<void> {
  if (suggestionIds.length === 0) return;
  const { id, authorId, status } = songSuggestions;
  const suggestions = await executor
    .select()
    .from(songSuggestions)
    .where(and(inArray(id, suggestionIds), eq(authorId, userId), ne(status, 'accepted')));
  for (const suggestion of suggestions) await keepSuggestionText(executor, suggestion, 'orphanedSuggestion');
}

/** Deletes the kept text of `suggestionIds`, which are readable again, as after the song was restored. */
export async function deleteKeptSuggestions(executor: Executor, suggestionIds: string[]): Promise<void> {
  if (suggestionIds.length === 0) return;
  await executor.delete(rejectedSongEdits).where(inArray(rejectedSongEdits.mutationId, suggestionIds));
  await executor.delete(rejectedNotes).where(inArray(rejectedNotes.mutationId, suggestionIds));
}
