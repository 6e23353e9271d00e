import { buildDocumentId, type SyncDocument } from '@setlist/protocol';
import { eq, inArray } from 'drizzle-orm';

import type { Executor } from '../database/database.ts';
import { songConflicts } from '../database/schema.ts';

type ConflictRow = typeof songConflicts.$inferSelect;

export async function findConflict(executor: Executor, conflictId: string): Promise<ConflictRow | undefined> {
  const [conflict] = await executor.select().from(songConflicts).where(eq(songConflicts.id, conflictId));
  return conflict;
}

export async function insertConflict(executor: Executor, conflict: ConflictRow): Promise<void> {
  await executor.insert(songConflicts).values(conflict);
}

export async function saveConflict(
  executor: Executor,
  { id, ...values }: Omit<ConflictRow, 'ownerId'>,
): Promise<void> {
  await executor.update(songConflicts).set(values).where(eq(songConflicts.id, id));
}

export async function loadConflictDocuments(
  executor: Executor,
  conflictIds: string[],
): Promise<SyncDocument[]> {
  const rows = await executor.select().from(songConflicts).where(inArray(songConflicts.id, conflictIds));
  return rows.map(({ version, updatedAt, ownerId, ...content }) => {
    const documentId = buildDocumentId('songConflict', content.id);
    return { kind: 'songConflict', documentId, version, updatedAt, content };
  });
}
