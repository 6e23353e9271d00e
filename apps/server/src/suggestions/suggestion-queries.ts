import { buildDocumentId, type SyncDocument } from '@setlist/protocol';
import { eq, inArray } from 'drizzle-orm';

import type { Executor } from '../database/database.ts';
import { songSuggestions } from '../database/schema.ts';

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
