import type { MutationResult } from '@setlist/protocol';
import { and, eq, inArray, isNull } from 'drizzle-orm';

import type { Executor } from '../database/database.ts';
import { mutationResults } from '../database/schema.ts';
import type { WriteContext } from './user-transaction.ts';

export async function findResults(
  { transaction, userId }: WriteContext,
  mutationIds: string[],
): Promise<MutationResult[]> {
  const { mutationId, rejection, rejectedParts, documentIds } = mutationResults;
  const rows = await transaction
    .select({ mutationId, rejection, rejectedParts, documentIds })
    .from(mutationResults)
    .where(and(eq(mutationResults.userId, userId), inArray(mutationId, mutationIds)));
  return rows.map((row) => ({ ...row, rejectedParts: row.rejectedParts ?? undefined }));
}

export async function areMutationsAccepted(
  executor: Executor,
  userId: string,
  mutationIds: string[],
): Promise<boolean> {
  if (mutationIds.length === 0) return true;
  const acceptedCount = await executor.$count(
    mutationResults,
    and(
      eq(mutationResults.userId, userId),
      inArray(mutationResults.mutationId, mutationIds),
      isNull(mutationResults.rejection),
    ),
  );
  return acceptedCount === new Set(mutationIds).size;
}

export async function insertResults(
  { transaction, userId, now }: WriteContext,
  results: MutationResult[],
): Promise<void> {
  if (results.length === 0) return;
  await transaction
    .insert(mutationResults)
    .values(results.map((result) => ({ ...result, userId, receivedAt: now })));
}
