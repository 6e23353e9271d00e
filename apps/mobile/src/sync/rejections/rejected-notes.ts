import { buildDocumentId, type Mutation, type RejectedPart, type RejectionCode } from '@setlist/protocol';
import { and, eq } from 'drizzle-orm';
import type { Executor } from '../../database/database.ts';
import { rejectedNotes } from '../../database/sync-tables.ts';
import { readDocumentName } from '../document-names.ts';

interface NoteEdit {
  /** The song or setlist that the note is on. */
  documentId: string;
  change: { value: string | null; base: unknown } | undefined;
}

function findNoteEdit(mutation: Mutation): NoteEdit | undefined {
  switch (mutation.name) {
    case 'updateSongNote':
      return { documentId: buildDocumentId('song', mutation.songId), change: mutation.changes.text };
    case 'createSetlist':
      return {
        documentId: buildDocumentId('setlist', mutation.setlistId),
        change: { value: mutation.fields.notes, base: null },
      };
    case 'updateSetlist':
      return { documentId: buildDocumentId('setlist', mutation.setlistId), change: mutation.changes.notes };
    case 'updateSetlistItem':
      return { documentId: buildDocumentId('setlist', mutation.setlistId), change: mutation.changes.note };
    default:
      return undefined;
  }
}

/** Returns the note that `mutation` saves, or undefined when it saves none or clears one. */
export function findNoteText(mutation: Mutation): string | undefined {
  return findNoteEdit(mutation)?.change?.value || undefined;
}

/** Keeps the note that `mutation` saved, if the server did not, to be offered to its author. */
export async function keepRejectedNote(
  executor: Executor,
  outcome: { mutation: Mutation; rejection: RejectionCode | null; rejectedParts: RejectedPart[] },
): Promise<void> {
  const { mutation } = outcome;
  // The only parts of these mutations that the server rejects are the note, and the item that it is on.
  const rejection = outcome.rejection ?? outcome.rejectedParts[0]?.rejection;
  const edit = findNoteEdit(mutation);
  if (!rejection || !edit?.change?.value) return;

  const { documentId, change } = edit;
  // Of consecutive rejected edits of one note, only the last is offered.
  if (typeof change.base === 'string') {
    await executor
      .delete(rejectedNotes)
      .where(and(eq(rejectedNotes.documentId, documentId), eq(rejectedNotes.text, change.base)));
  }
  await executor
    .insert(rejectedNotes)
    .values({
      mutationId: mutation.id,
      documentId,
      documentName: await readDocumentName(executor, documentId),
      rejection,
      editedAt: mutation.createdAt,
      text: edit.change.value,
    })
    .onConflictDoNothing();
}
