import {
  getAddressedDocumentIds,
  type Mutation,
  type MutationResult,
  type RejectedPart,
} from '@setlist/protocol';
import { DrizzleQueryError } from 'drizzle-orm';
import type { FastifyBaseLogger } from 'fastify';
import pg from 'pg';

import { redirectMutation } from '../bands/redirect-mutation.ts';
import {
  canWaitForTarget,
  isTargetMissing,
  runHandlerOnce,
  type TimedMutation,
} from '../restore/replay-rules.ts';
import { LockUnavailableError } from './locks/lock-retries.ts';
import { MutationRejection, type MutationContext } from './mutation-context.ts';
import type { StorageLimits } from './quotas/storage-limits.ts';
import { requireStorage } from './quotas/storage-quota.ts';

/** SQLSTATE classes that a retry cannot fix: data exception, constraint violation, program limit exceeded. */
const CONTENT_ERROR_CLASSES = ['22', '23', '54'];

export interface BatchContext extends Omit<MutationContext, 'resultDocumentIds' | 'rejectedParts'> {
  log: Pick<FastifyBaseLogger, 'error'>;
  storageLimits: StorageLimits;
  /** The time of the latest restore from backup, or 0. */
  restoredAt: number;
}

function isContentError(error: unknown): boolean {
  const cause = error instanceof DrizzleQueryError ? error.cause : undefined;
  const sqlState = cause instanceof pg.DatabaseError ? cause.code : undefined;
  return CONTENT_ERROR_CLASSES.some((errorClass) => sqlState?.startsWith(errorClass));
}

/** Returns whether the whole batch should run again, as after a deadlock, a timeout or a lost connection. */
function isTransientError(error: unknown): boolean {
  return (
    error instanceof LockUnavailableError || (error instanceof DrizzleQueryError && !isContentError(error))
  );
}

/** Omits the `setlistIds` of a mutation, thousands of which would be stored with its result. */
function getResultDocumentIds(mutation: Mutation, userId: string): string[] {
  return getAddressedDocumentIds(
    'setlistIds' in mutation ? { ...mutation, setlistIds: [] } : mutation,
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

/** Returns the result of an accepted mutation. After a throw, the caller must roll back its effects. */
async function runMutation(context: BatchContext, timed: TimedMutation): Promise<MutationResult> {
  const mutation = await redirectMutation(context, timed.mutation);
  const resultDocumentIds = getResultDocumentIds(mutation, context.userId);
  const rejectedParts: RejectedPart[] = [];
  const mutationContext = { ...context, resultDocumentIds, rejectedParts };
  if (canWaitForTarget(context, timed) && (await isTargetMissing(mutationContext, mutation))) {
    throw new MutationRejection('noAccess');
  }
  await requireStorage(mutationContext, context.storageLimits, mutation.name);
  await runHandlerOnce(mutationContext, { ...timed, mutation });
  recordChangedDocuments(context, mutation, resultDocumentIds);
  return {
    mutationId: mutation.id,
    rejection: null,
    rejectedParts: rejectedParts.length > 0 ? rejectedParts : undefined,
    documentIds: resultDocumentIds,
  };
}

/** Returns undefined for a defect of the server, after which the phone sends `mutation` again later. */
function buildRejection(
  context: BatchContext,
  mutation: Mutation,
  error: unknown,
): MutationResult | undefined {
  const result = { mutationId: mutation.id, documentIds: getResultDocumentIds(mutation, context.userId) };
  if (error instanceof MutationRejection)
    return { ...result, rejection: error.code, rejectedParts: error.parts };
  context.log.error({ err: error, mutationName: mutation.name }, 'mutation failed');
  return isContentError(error) ? { ...result, rejection: 'invalid' } : undefined;
}

/** A mutation that lacked only some of its targets has applied the other parts, which its next run skips. */
function markIfWaiting(context: BatchContext, timed: TimedMutation, result: MutationResult): MutationResult {
  const lacksTarget = [result, ...(result.rejectedParts ?? [])].some(
    ({ rejection }) => rejection === 'noAccess',
  );
  return lacksTarget && canWaitForTarget(context, timed) ? { ...result, isWaiting: true } : result;
}

/**
 * Applies `mutations` in one savepoint, since each savepoint costs two round trips. If one of them fails, all
 * are rolled back and applied again one by one, so that the failure leaves the others. The results end before
 * a mutation whose handler throws, because later ones may depend on it.
 */
export async function applyMutations(
  context: BatchContext,
  mutations: TimedMutation[],
): Promise<MutationResult[]> {
  const [first, ...others] = mutations;
  if (!first) return [];
  try {
    return await context.transaction.transaction(async (transaction) => {
      const results: MutationResult[] = [];
      for (const timed of mutations) {
        results.push(markIfWaiting(context, timed, await runMutation({ ...context, transaction }, timed)));
      }
      return results;
    });
  } catch (error) {
    if (isTransientError(error)) throw error;
    if (others.length === 0) {
      const rejection = buildRejection(context, first.mutation, error);
      return rejection ? [markIfWaiting(context, first, rejection)] : [];
    }
    // The usage may have been read after a deletion that is now rolled back.
    context.quotaUsage.clear();
    const results: MutationResult[] = [];
    for (const timed of mutations) {
      const [result] = await applyMutations(context, [timed]);
      if (!result) break;
      results.push(result);
    }
    return results;
  }
}
