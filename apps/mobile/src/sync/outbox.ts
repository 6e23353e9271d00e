import {
  DOCUMENT_KINDS,
  getAddressedDocumentIds,
  LIMITS,
  mutationSchema,
  type Mutation,
  type MutationInput,
} from '@setlist/protocol';
import { eq, sql } from 'drizzle-orm';
import type { Executor } from '../database/database.ts';
import { isInList, prepareDelete, prepareInsert, prepareSelect } from '../database/prepared-statements.ts';
import { outbox, outboxDocuments } from '../database/sync-tables.ts';
import type { SyncContext } from './sync-context.ts';

/** Well under `LIMITS.requestBytes`, so that a batch can finish on a weak signal. */
const MAX_BATCH_BYTES = 384 * 1024;

const insertMutations = prepareInsert(outbox);
const insertAddressedDocuments = prepareInsert(outboxDocuments);
const selectPendingMutations = prepareSelect((executor) =>
  executor
    .select({ documentId: outboxDocuments.documentId, mutation: outbox.mutation })
    .from(outboxDocuments)
    .innerJoin(outbox, eq(outbox.mutationId, outboxDocuments.mutationId))
    .where(isInList(outboxDocuments.documentId))
    .orderBy(outbox.sequence),
);
export const deleteMutations = prepareDelete(outbox, outbox.mutationId);

/** An upload precedes the edits that depend on it, and follows the uploads that it refers to. */
function getPriority(mutation: Mutation): number {
  return mutation.name === 'uploadDocument'
    ? DOCUMENT_KINDS.indexOf(mutation.document.kind)
    : DOCUMENT_KINDS.length;
}

/** Validates and appends `inputs`. Returns the ids of the documents that they address. */
export async function appendMutations(
  executor: Executor,
  context: SyncContext,
  inputs: readonly MutationInput[],
): Promise<string[]> {
  const mutations = inputs.map((input) =>
    mutationSchema.parse({ ...input, id: context.ids.createId(), createdAt: context.getTime() }),
  );
  const outboxRows = mutations.map((mutation) => ({
    priority: getPriority(mutation),
    mutationId: mutation.id,
    name: mutation.name,
    mutation,
  }));
  const documentRows = mutations.flatMap((mutation) =>
    getAddressedDocumentIds(mutation, context.userId).map((documentId) => ({
      documentId,
      mutationId: mutation.id,
    })),
  );
  await insertMutations(executor, outboxRows);
  await insertAddressedDocuments(executor, documentRows);
  return documentRows.map((row) => row.documentId);
}

/** Returns the next mutations to send, bounded by count and bytes. The first is included at any size. */
export async function readOutboxBatch(executor: Executor): Promise<Mutation[]> {
  const rows = await executor
    .select({ mutation: outbox.mutation, byteCount: sql<number>`length(cast(${outbox.mutation} as blob))` })
    .from(outbox)
    .orderBy(outbox.priority, outbox.sequence)
    .limit(LIMITS.mutationsPerBatch);
  const batch: Mutation[] = [];
  let batchByteCount = 0;
  for (const { mutation, byteCount } of rows) {
    batchByteCount += byteCount;
    if (batch.length > 0 && batchByteCount > MAX_BATCH_BYTES) break;
    batch.push(mutation);
  }
  return batch;
}

/** Returns the pending mutations of each of `documentIds` that has any, oldest first. */
export async function readPendingMutations(
  executor: Executor,
  documentIds: string[],
): Promise<Map<string, Mutation[]>> {
  const rows = await selectPendingMutations(executor, documentIds);
  const mutationsByDocumentId = new Map<string, Mutation[]>();
  for (const { documentId, mutation } of rows) {
    const mutations = mutationsByDocumentId.get(documentId) ?? [];
    mutations.push(mutation);
    mutationsByDocumentId.set(documentId, mutations);
  }
  return mutationsByDocumentId;
}

/** Gives `mutation` the id `mutationId`, so that the server runs it again instead of repeating its result. */
export async function replaceMutationId(
  executor: Executor,
  mutation: Mutation,
  mutationId: string,
): Promise<void> {
  await executor
    .update(outbox)
    .set({ mutationId, mutation: { ...mutation, id: mutationId } })
    .where(eq(outbox.mutationId, mutation.id));
}
