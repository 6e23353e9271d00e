import {
  getAddressedDocumentIds,
  mutationSchema,
  type Mutation,
  type MutationBatch,
  type MutationResult,
  type RejectedPart,
} from '@setlist/protocol';
import { DrizzleQueryError } from 'drizzle-orm';
import type { FastifyBaseLogger } from 'fastify';
import pg from 'pg';
import { z } from 'zod';

import type { Services } from '../services.ts';
import { lockBandsOfMutations } from './band-locks.ts';
import { correctEditTime } from './field-merge.ts';
import { MutationRejection, type MutationContext } from './mutation-context.ts';
import { handleMutation } from './mutation-handlers.ts';
import { findResults, insertResults } from './result-queries.ts';
import type { StorageLimits } from './storage-limits.ts';
import { requireStorage } from './storage-quota.ts';
import { runUserTransaction } from './user-transaction.ts';

/** SQLSTATE classes that a retry cannot fix: data exception, constraint violation, program limit exceeded. */
const CONTENT_ERROR_CLASSES = ['22', '23', '54'];

interface BatchContext extends Omit<MutationContext, 'resultDocumentIds' | 'rejectedParts'> {
  sentAt: number;
  log: FastifyBaseLogger;
  storageLimits: StorageLimits;
}

/** Returns whether a retry may succeed, as after a deadlock, a timeout or a lost connection. */
function isTransientError(error: unknown): boolean {
  if (!(error instanceof DrizzleQueryError)) return false;
  const sqlState = error.cause instanceof pg.DatabaseError ? error.cause.code : undefined;
  return !CONTENT_ERROR_CLASSES.some((errorClass) => sqlState?.startsWith(errorClass));
}

/** Omits the `setlistIds` of an unshareSong, thousands of which would be stored with its result. */
function getResultDocumentIds(mutation: Mutation, userId: string): string[] {
  return getAddressedDocumentIds(
    mutation.name === 'unshareSong' ? { ...mutation, setlistIds: [] } : mutation,
    userId,
  );
}

function recordChangedDocuments(
  { changeSet }: BatchContext,
  mutation: Mutation,
  documentIds: string[],
): void {
  // An unshareSong may change none of the documents that it addresses, so its handler records what it really changed.
  if (mutation.name === 'unshareSong') return;
  for (const documentId of documentIds) changeSet.documentIds.add(documentId);
}

/** Returns the result of an accepted `mutation`. After a throw, the caller must roll back its effects. */
async function runMutation(context: BatchContext, mutation: Mutation): Promise<MutationResult> {
  const resultDocumentIds = getResultDocumentIds(mutation, context.userId);
  const rejectedParts: RejectedPart[] = [];
  const mutationContext = { ...context, resultDocumentIds, rejectedParts };
  const createdAt = correctEditTime({
    receivedAt: context.now,
    sentAt: context.sentAt,
    createdAt: mutation.createdAt,
  });
  await requireStorage(mutationContext, context.storageLimits, mutation.name);
  await handleMutation(mutationContext, mutation.name, { ...mutation, createdAt });
  recordChangedDocuments(context, mutation, resultDocumentIds);
  return {
    mutationId: mutation.id,
    rejection: null,
    rejectedParts: rejectedParts.length > 0 ? rejectedParts : undefined,
    documentIds: resultDocumentIds,
  };
}

function buildRejection(context: BatchContext, mutation: Mutation, error: unknown): MutationResult {
  const result = { mutationId: mutation.id, documentIds: getResultDocumentIds(mutation, context.userId) };
  if (error instanceof MutationRejection)
    return { ...result, rejection: error.code, rejectedParts: error.parts };
  // The same content would fail on every retry and block the phone's outbox.
  context.log.error({ err: error, mutationName: mutation.name }, 'mutation failed');
  return { ...result, rejection: 'invalid' };
}

/**
 * Applies `mutations` in one savepoint, since each savepoint costs two round trips. If one of them fails, all
 * are rolled back and applied again one by one, so that the failure leaves the others.
 */
async function applyMutations(context: BatchContext, mutations: Mutation[]): Promise<MutationResult[]> {
  const [firstMutation, ...otherMutations] = mutations;
  if (!firstMutation) return [];
  try {
    return await context.transaction.transaction(async (transaction) => {
      const results: MutationResult[] = [];
      for (const mutation of mutations)
        results.push(await runMutation({ ...context, transaction }, mutation));
      return results;
    });
  } catch (error) {
    if (isTransientError(error)) throw error;
    if (otherMutations.length === 0) return [buildRejection(context, firstMutation, error)];
    // The usage may have been read after a deletion that is now rolled back.
    context.quotaUsage.clear();
    const results: MutationResult[] = [];
    for (const mutation of mutations) results.push(...(await applyMutations(context, [mutation])));
    return results;
  }
}

/** Validates each of `inputs` alone and applies the valid ones. The results are in no particular order. */
async function applyInputs(context: BatchContext, inputs: { id: string }[]): Promise<MutationResult[]> {
  const mutations: Mutation[] = [];
  const invalidResults: MutationResult[] = [];
  for (const input of inputs) {
    const mutationId = input.id;
    // `validate` stops at the first problem. Collecting one issue for each of a million items exhausts the heap.
    if (z.validate(mutationSchema, input)) mutations.push(mutationSchema.parse(input));
    else invalidResults.push({ mutationId, rejection: 'invalid', documentIds: [] });
  }
  await lockBandsOfMutations(context, mutations);
  return [...invalidResults, ...(await applyMutations(context, mutations))];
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
      storageLimits: services.storageLimits,
    };
    const mutationIds = batch.mutations.map(({ id }) => id);
    const storedResults = await findResults(context, mutationIds);
    const storedIds = new Set(storedResults.map(({ mutationId }) => mutationId));
    const newInputs = batch.mutations.filter(
      ({ id }, index) => !storedIds.has(id) && mutationIds.indexOf(id) === index,
    );
    const newResults = await applyInputs(context, newInputs);
    await insertResults(context, newResults);

    const results = [...storedResults, ...newResults];
    return mutationIds.flatMap((id) => results.filter(({ mutationId }) => mutationId === id));
  });
}
