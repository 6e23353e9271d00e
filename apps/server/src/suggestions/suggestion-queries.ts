import { buildDocumentId, type SyncDocument } from '@setlist/protocol';
import { and, eq, inArray, isNull, lte } from 'drizzle-orm';

import type { Executor } from '../database/database.ts';
import { songSuggestions } from '../database/schema.ts';
import { buildRevisionUpdate } from '../sync/revision.ts';

export type SuggestionRow = typeof songSuggestions.$inferSelect;
type SuggestionValues = typeof songSuggestions.$inferInsert;

export async function findSuggestion(
  executor: Executor,
  suggestionId: string,
): Promise<SuggestionRow | undefined> {
  const [suggestion] = await executor
    .select()
    .from(songSuggestions)
    .where(eq(songSuggestions.id, suggestionId));
  return suggestion;
}

export async function insertSuggestion(executor: Executor, suggestion: SuggestionValues): Promise<void> {
  await executor.insert(songSuggestions).values(suggestion);
}

export async function saveSuggestion(executor: Executor, { id, ...values }: SuggestionValues): Promise<void> {
  await executor.update(songSuggestions).set(values).where(eq(songSuggestions.id, id));
}

/** Gives the band's suggestions of `songId` to `replacementId`: all of them, or those made by `maxCreatedAt`. */
export async function moveSuggestions(
  executor: Executor,
  { bandId, songId, replacementId }: { bandId: string; songId: string; replacementId: string },
  now: number,
  maxCreatedAt?: number,
): Promise<void> {
  await executor
    .update(songSuggestions)
    .set({ songId: replacementId, ...buildRevisionUpdate(songSuggestions, now) })
    .where(
      and(
        eq(songSuggestions.bandId, bandId),
        eq(songSuggestions.songId, songId),
        isNull(songSuggestions.deletedAt),
        maxCreatedAt === undefined ? undefined : lte(songSuggestions.createdAt, maxCreatedAt),
      ),
    );
}

export async function loadSuggestionDocuments(
  executor: Executor,
  suggestionIds: string[],
): Promise<SyncDocument[]> {
  const rows = await executor
    .select()
    .from(songSuggestions)
    .where(inArray(songSuggestions.id, suggestionIds));
  return rows.map(({ version, updatedAt, fieldTimes, ...content }) => {
    const documentId = buildDocumentId('songSuggestion', content.id);
    return { kind: 'songSuggestion', documentId, version, updatedAt, content };
  });
}
