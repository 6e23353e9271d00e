import {
  getAddressedDocumentIds,
  mutationSchema,
  type Mutation,
  type MutationBatch,
  type MutationResult,
} from '@setlist/protocol';
import { DrizzleQueryError } from 'drizzle-orm';
import type { FastifyBaseLogger } from 'fastify';
import pg from 'pg';
import { z } from 'zod';

import { lockBandsOfUser } from '../bands/band-queries.ts';
import type { Services } from '../services.ts';
import { correctEditTime } from './field-merge.ts';
import { MutationRejection, type MutationContext } from './mutation-context.ts';
import { handleMutation } from './mutation-handlers.ts';
import { findResults, insertResults } from './result-queries.ts';
import { runUserTransaction } from './user-transaction.ts';

/** SQLSTATE classes that a retry cannot fix: data exception, constraint violation, program limit exceeded. */
const CONTENT_ERROR_CLASSES = ['22', '23', '54'];

interface BatchContext extends Omit<MutationContext, 'resultDocumentIds'> {
  sentAt: number;
  log: FastifyBaseLogger;
}

/** Returns whether a retry may succeed, as after a deadlock, a timeout or a lost connection. */
function isTransientError(error: unknown): boolean {
  if (!(error instanceof DrizzleQueryError)) return false;
  const sqlState = error.cause instanceof pg.DatabaseError ? error.cause.code : undefined;
  return !CONTENT_ERROR_CLASSES.some((errorClass) => sqlState?.startsWith(errorClass));
}

function recordChangedDocuments(
  { changeSet }: BatchContext,
  mutation: Mutation,
  documentIds: string[],
): void {
  // The `setlistIds` of an unshareSong are unchecked, so its handler records what it really changed.
  if (mutation.name === 'unshareSong') return;
  for (const documentId of documentIds) changeSet.documentIds.add(documentId);
}

/** Validates and applies one mutation in a savepoint, so that its failure leaves the rest of the batch. */
async function applyMutation(context: BatchContext, input: { id: string }): Promise<MutationResult> {
  const mutationId = input.id;
  // `validate` stops at the first problem. Collecting one issue for each of a million items exhausts the heap.
  if (!z.validate(mutationSchema, input)) return { mutationId, rejection: 'invalid', documentIds: [] };

  const mutation = mutationSchema.parse(input);
  const documentIds = getAddressedDocumentIds(mutation, context.userId);
  const resultDocumentIds = [...documentIds];
  const createdAt = correctEditTime({
    receivedAt: context.now,
    sentAt: context.sentAt,
    createdAt: mutation.createdAt,
  });
  try {
    await context.transaction.transaction((savepoint) =>
      handleMutation({ ...context, transaction: savepoint, resultDocumentIds }, mutation.name, {
        ...mutation,
        createdAt,
      }),
    );
  } catch (error) {
    if (error instanceof MutationRejection) return { mutationId, rejection: error.code, documentIds };
    if (isTransientError(error)) throw error;
    // The same content would fail on every retry and block the phone's outbox.
    context.log.error({ err: error, mutationName: mutation.name }, 'mutation failed');
    return { mutationId, rejection: 'invalid', documentIds };
  }
  recordChangedDocuments(context, mutation, resultDocumentIds);
  return { mutationId, rejection: null, documentIds: resultDocumentIds };
}

/**
 * Applies `batch` in order, and commits its effects and results together. A mutation whose id already has a
 * result is not applied again.
 */
export function applyMutationBatch(
  services: Services,
  userId: string,
  batch: MutationBatch,
): Promise<MutationResult[]> {
  return runUserTransaction(services, userId, async (writeContext, { displayName }) => {
    const context: BatchContext = {
      ...writeContext,
      author: { userId, displayName },
      quotaUsage: new Map(),
      sentAt: batch.sentAt,
      log: services.log,
    };
    // Locking each band when a mutation reaches it would let two batches lock in opposite orders.
    await lockBandsOfUser(context.transaction, userId);

    const storedResults = await findResults(
      context,
      batch.mutations.map(({ id }) => id),
    );
    const newResults: MutationResult[] = [];
    const results: MutationResult[] = [];
    for (const input of batch.mutations) {
      let result = [...storedResults, ...newResults].find(({ mutationId }) => mutationId === input.id);
      if (!result) {
        result = await applyMutation(context, input);
        newResults.push(result);
      }
      results.push(result);
    }
    await insertResults(context, newResults);
    return results;
  });
}
