import {
  getAddressedDocumentIds,
  LIMITS,
  type DocumentQueryResult,
  type MutationResult,
} from '@setlist/protocol';
import { splitIntoChunks } from '../database/chunks.ts';
import { BackendError } from '../services/backend/backend.ts';
import { findLastAcceptedId } from './accepted-mutations.ts';
import { BatchSelector } from './batch-selector.ts';
import { fixEditTime, type OutboxRow } from './outbox.ts';
import { rebuildViews } from './rebuild-views.ts';
import { storeServerDocuments } from './server-documents.ts';
import { settleMutations, type Outcome } from './settle-mutations.ts';
import type { SyncContext } from './sync-context.ts';

interface Batch {
  rows: OutboxRow[];
  lastAcceptedId: string | undefined;
}

function sendBatch(context: SyncContext, { rows, lastAcceptedId }: Batch): Promise<MutationResult[]> {
  const mutations = rows.map(({ mutation, replay }) => (replay ? { ...mutation, replay } : mutation));
  return context.backend.sendMutations(context.authToken, {
    sentAt: context.getTime(),
    lastAcceptedId,
    mutations,
  });
}

/** Rejects if a restore from backup has undone one of `acceptedIds`. The batch then stays in the outbox. */
async function fetchDocuments(
  { backend, authToken }: SyncContext,
  documentIds: string[],
  acceptedIds: string[],
): Promise<DocumentQueryResult> {
  const results: DocumentQueryResult[] = [];
  for (const chunk of splitIntoChunks(documentIds, LIMITS.documentsPerQuery)) {
    results.push(await backend.queryDocuments(authToken, chunk, acceptedIds));
  }
  return {
    documents: results.flatMap((result) => result.documents),
    unreadableDocuments: results.flatMap((result) => result.unreadableDocuments ?? []),
    missingIds: results.flatMap((result) => result.missingIds),
  };
}

async function exchangeBatch(
  context: SyncContext,
  selector: BatchSelector,
  batch: Batch,
): Promise<Outcome[]> {
  const { database, userId } = context;
  const results = await sendBatch(context, batch);
  const outcomes = batch.rows.flatMap(({ mutation }): Outcome[] => {
    const result = results.find(({ mutationId }) => mutationId === mutation.id);
    if (!result || result.isWaiting) return [];
    // The server names no document for a mutation that it could not parse.
    const documentIds = [...getAddressedDocumentIds(mutation, userId), ...result.documentIds];
    return [{ ...result, mutation, rejectedParts: result.rejectedParts ?? [], documentIds }];
  });
  const documentIds = [...new Set(outcomes.flatMap((outcome) => outcome.documentIds))];
  const acceptedIds = outcomes.filter(({ rejection }) => !rejection).map(({ mutation }) => mutation.id);
  const checkedIds = acceptedIds.length === 0 && batch.lastAcceptedId ? [batch.lastAcceptedId] : acceptedIds;
  const queryResult = await fetchDocuments(context, documentIds, checkedIds);

  // One transaction, so that a screen never shows a document without an edit that left the outbox.
  const settledOutcomes = await database.write(async (executor) => {
    const { retainedIds } = await storeServerDocuments(executor, context, queryResult);
    const settled = await settleMutations(executor, context, outcomes, { ...queryResult, retainedIds });
    for (const { mutationId, isWaiting, editedAt } of results) {
      if (isWaiting && editedAt !== undefined) await fixEditTime(executor, mutationId, editedAt);
    }
    await rebuildViews(executor, userId, documentIds);
    return settled;
  });

  // An accepted mutation may have created the target of a waiting one.
  if (acceptedIds.length > 0) selector.waitingIds.clear();
  else for (const result of results) if (result.isWaiting) selector.waitingIds.add(result.mutationId);
  // The server stops at a mutation that it cannot process.
  const unansweredRow = batch.rows.find((row) =>
    results.every(({ mutationId }) => mutationId !== row.mutation.id),
  );
  if (unansweredRow) selector.deferMutation(unansweredRow.mutation);
  return settledOutcomes;
}

/** Sends one batch and returns the outcomes of the user's mutations, or undefined when nothing can be sent. */
export async function pushMutations(
  context: SyncContext,
  selector = new BatchSelector(context.userId),
): Promise<Outcome[] | undefined> {
  const rows = await context.database.read((executor) => selector.selectBatch(executor));
  const [firstRow] = rows;
  if (!firstRow) return undefined;
  const batch = { rows, lastAcceptedId: await context.database.read(findLastAcceptedId) };
  const byteCount = rows.reduce((sum, row) => sum + row.byteCount, 0);
  try {
    return await selector.byteLimit.runRequest(byteCount, context.getTime, () =>
      exchangeBatch(context, selector, batch),
    );
  } catch (error) {
    if (!(error instanceof BackendError && error.isRefusal)) throw error;
    // A Wi-Fi login page refuses an empty batch too. If that passes, the content of this batch was the cause.
    await sendBatch(context, { ...batch, rows: [] });
    if (rows.length === 1) selector.deferMutation(firstRow.mutation);
    return [];
  }
}
