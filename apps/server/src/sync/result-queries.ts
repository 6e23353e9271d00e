import type { MutationResult } from '@setlist/protocol';
import { and, eq, inArray, isNull } from 'drizzle-orm';

import type { Executor } from '../database/database.ts';
import { mutationResults } from '../database/schema.ts';
import { ApiError } from '../http/errors.ts';
import type { WriteContext } from './user-transaction.ts';

export async function findResults(
  { transaction, userId }: WriteContext,
  mutationIds: string[],
): Promise<MutationResult[]> {
  const { mutationId, rejection, rejectedParts, documentIds, editedAt } = mutationResults;
  const rows = await transaction
    .select({ mutationId, rejection, rejectedParts, documentIds, editedAt })
    .from(mutationResults)
    .where(and(eq(mutationResults.userId, userId), inArray(mutationId, mutationIds)));
  return rows.map((row) => ({
    ...row,
    rejectedParts: row.rejectedParts ?? undefined,
    editedAt: row.editedAt ?? undefined,
  }));
}

/** Returns those of `acceptedIds` whose acceptance a restore from backup has undone, in the same order. */
export async function findLostIds(
  executor: Executor,
  userId: string,
  acceptedIds: string[],
): Promise<string[]> {
  if (acceptedIds.length === 0) return [];
  const { mutationId, rejection } = mutationResults;
  const rows = await executor
    .select({ mutationId })
    .from(mutationResults)
    .where(and(eq(mutationResults.userId, userId), inArray(mutationId, acceptedIds), isNull(rejection)));
  const storedIds = new Set(rows.map((row) => row.mutationId));
  return acceptedIds.filter((id) => !storedIds.has(id));
}

export async function requireAcceptedMutations(
  executor: Executor,
  userId: string,
  acceptedIds: string[],
): Promise<void> {
  const [lostId] = await findLostIds(executor, userId, acceptedIds);
  if (lostId) throw new ApiError('notFound', `mutation ${lostId} is not accepted; send it again`);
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
