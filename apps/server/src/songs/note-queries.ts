import { buildDocumentId, type SyncDocument } from '@setlist/protocol';
import { and, eq, inArray } from 'drizzle-orm';

import type { Executor } from '../database/database.ts';
import { songNotes } from '../database/schema.ts';

type NoteRow = typeof songNotes.$inferSelect;

export function findNotes(executor: Executor, ownerId: string, songIds: string[]): Promise<NoteRow[]> {
  return executor
    .select()
    .from(songNotes)
    .where(and(eq(songNotes.ownerId, ownerId), inArray(songNotes.songId, songIds)));
}

export async function saveNote(executor: Executor, note: typeof songNotes.$inferInsert): Promise<void> {
  await executor
    .insert(songNotes)
    .values(note)
    .onConflictDoUpdate({ target: [songNotes.ownerId, songNotes.songId], set: note });
}

export async function loadNoteDocuments(
  executor: Executor,
  songIds: string[],
  userId: string,
): Promise<SyncDocument[]> {
  const rows = await findNotes(executor, userId, songIds);
  return rows.map(({ version, updatedAt, songId, text }) => {
    const documentId = buildDocumentId('songNote', songId);
    return { kind: 'songNote', documentId, version, updatedAt, content: { songId, text } };
  });
}
