import { buildDocumentId, type SyncDocument } from '@setlist/protocol';
import { and, desc, eq, inArray, isNull } from 'drizzle-orm';

import type { Executor } from '../database/database.ts';
import { songConflicts } from '../database/schema.ts';

/** Bounds the text that one mutation loads. */
const MAX_LOADED_CONFLICT_COUNT = 20;

type ConflictRow = typeof songConflicts.$inferSelect;

export async function findConflict(executor: Executor, conflictId: string): Promise<ConflictRow | undefined> {
  const [conflict] = await executor.select().from(songConflicts).where(eq(songConflicts.id, conflictId));
  return conflict;
}

/** Returns the latest conflicts of `songId` that are not dismissed. */
export function findOpenConflicts(
  executor: Executor,
  ownerId: string,
  songId: string,
): Promise<ConflictRow[]> {
  return executor
    .select()
    .from(songConflicts)
    .where(
      and(
        eq(songConflicts.ownerId, ownerId),
        eq(songConflicts.songId, songId),
        isNull(songConflicts.deletedAt),
      ),
    )
    .orderBy(desc(songConflicts.createdAt))
    .limit(MAX_LOADED_CONFLICT_COUNT);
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
