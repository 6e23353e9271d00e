import {
  DOCUMENT_KINDS,
  getAddressedDocumentIds,
  LIMITS,
  mutationSchema,
  type Mutation,
  type MutationInput,
  type Replay,
} from '@setlist/protocol';
import { and, eq, isNull, min, ne, not, sql } from 'drizzle-orm';
import type { Executor } from '../database/database.ts';
import {
  isInList,
  prepareDelete,
  prepareInsert,
  prepareSelect,
  prepareStatement,
} from '../database/prepared-statements.ts';
import { outbox, outboxDocuments } from '../database/sync-tables.ts';
import type { SyncContext } from './sync-context.ts';

export interface OutboxRow extends Pick<typeof outbox.$inferSelect, 'mutation' | 'replay'> {
  byteCount: number;
}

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

/** Returns the first rows in the order of sending, except those with the given mutation ids. */
export const readOutboxRows = prepareStatement<OutboxRow[]>((executor) =>
  executor
    .select({
      mutation: outbox.mutation,
      replay: outbox.replay,
      byteCount: sql<number>`length(cast(${outbox.mutation} as blob))`,
    })
    .from(outbox)
    .where(not(isInList(outbox.mutationId)))
    .orderBy(outbox.priority, outbox.sequence)
    .limit(LIMITS.mutationsPerBatch),
);
export const deleteMutations = prepareDelete(outbox, outbox.mutationId);

/** An upload precedes the edits that depend on it, and follows the uploads that it refers to. */
function getPriority(mutation: Mutation): number {
  return mutation.name === 'uploadDocument'
    ? DOCUMENT_KINDS.indexOf(mutation.document.kind)
    : DOCUMENT_KINDS.length;
}

/** A row without a `sequence` is appended. Returns the ids of the documents that `rows` address. */
async function insertRows(
  executor: Executor,
  userId: string,
  rows: readonly { mutation: Mutation; replay?: Replay; sequence?: number }[],
): Promise<string[]> {
  const outboxRows = rows.map((row) => ({
    ...row,
    priority: getPriority(row.mutation),
    mutationId: row.mutation.id,
    name: row.mutation.name,
  }));
  const documentRows = rows.flatMap(({ mutation }) =>
    getAddressedDocumentIds(mutation, userId).map((documentId) => ({ documentId, mutationId: mutation.id })),
  );
  await insertMutations(executor, outboxRows);
  await insertAddressedDocuments(executor, documentRows);
  return documentRows.map((row) => row.documentId);
}

/** Validates and appends `inputs`. Returns the ids of the documents that they address. */
export function appendMutations(
  executor: Executor,
  context: Pick<SyncContext, 'userId' | 'ids' | 'getTime'>,
  inputs: readonly MutationInput[],
  notBefore?: number,
): Promise<string[]> {
  const header = { createdAt: context.getTime(), notBefore };
  const rows = inputs.map((input) => ({
    mutation: mutationSchema.parse({ ...input, ...header, id: context.ids.createId() }),
  }));
  return insertRows(executor, context.userId, rows);
}

/** Inserts `replays` before the pending mutations, which were made after them. Returns as `appendMutations` does. */
export async function prependReplays(
  executor: Executor,
  userId: string,
  replays: readonly { mutation: Mutation; replay: Replay }[],
): Promise<string[]> {
  const firstRow = await executor
    .select({ sequence: min(outbox.sequence) })
    .from(outbox)
    .get();
  const firstSequence = (firstRow?.sequence ?? 0) - replays.length;
  const rows = replays.map(({ mutation, replay }, index) => ({
    // An earlier version of the app may have stored it.
    mutation: mutationSchema.safeParse(mutation).data ?? mutation,
    replay,
    sequence: firstSequence + index,
  }));
  return insertRows(executor, userId, rows);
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

/** Fixes the time of a mutation that waits, since the server would otherwise date it after those that overtake it. */
export async function fixEditTime(executor: Executor, mutationId: string, editedAt: number): Promise<void> {
  await executor
    .update(outbox)
    .set({ replay: { editedAt } })
    .where(and(eq(outbox.mutationId, mutationId), isNull(outbox.replay), ne(outbox.name, 'uploadDocument')));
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
