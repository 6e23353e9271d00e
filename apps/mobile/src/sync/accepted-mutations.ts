import { DAY_MS, getAddressedDocumentIds, LIMITS, type Mutation, type Replay } from '@setlist/protocol';
import { desc, lt } from 'drizzle-orm';
import { splitIntoChunks } from '../database/chunks.ts';
import type { Executor } from '../database/database.ts';
import { isInList, prepareDelete, prepareInsert, prepareSelect } from '../database/prepared-statements.ts';
import { acceptedMutations } from '../database/sync-tables.ts';
import { deleteMutations, prependReplays } from './outbox.ts';
import { readServerDocuments } from './server-documents.ts';

const RETENTION_MS = LIMITS.replayDays * DAY_MS;
const MUTATIONS_PER_CHUNK = 200;

type AcceptedRow = typeof acceptedMutations.$inferSelect;

const insertRows = prepareInsert(acceptedMutations);
const deleteRows = prepareDelete(acceptedMutations, acceptedMutations.mutationId);
const selectRows = prepareSelect((executor) =>
  executor
    .select()
    .from(acceptedMutations)
    .where(isInList(acceptedMutations.mutationId))
    .orderBy(acceptedMutations.sequence),
);

/** Keeps `entries` for a replay after a restore from backup, and drops those past the retention period. */
export async function keepAcceptedMutations(
  executor: Executor,
  entries: readonly { mutation: Mutation; replay: Replay }[],
  now: number,
): Promise<void> {
  if (entries.length === 0) return;
  await executor.delete(acceptedMutations).where(lt(acceptedMutations.acceptedAt, now - RETENTION_MS));
  await insertRows(
    executor,
    entries.map((entry) => ({ ...entry, mutationId: entry.mutation.id, acceptedAt: now })),
  );
}

/** Returns the ids of the kept mutations, in the order of their acceptance. */
export async function listAcceptedIds(executor: Executor): Promise<string[]> {
  const { mutationId, sequence } = acceptedMutations;
  const rows = await executor.select({ mutationId }).from(acceptedMutations).orderBy(sequence);
  return rows.map((row) => row.mutationId);
}

/** A backup holds every mutation up to some time, so a server that has this one has all that are kept. */
export async function findLastAcceptedId(executor: Executor): Promise<string | undefined> {
  const { mutationId, sequence } = acceptedMutations;
  const row = await executor
    .select({ mutationId })
    .from(acceptedMutations)
    .orderBy(desc(sequence))
    .limit(1)
    .get();
  return row?.mutationId;
}

/** A stored document holds every kept mutation, so one that was read after a later restore shows that it survived. */
async function markSurvivedRestores(
  executor: Executor,
  userId: string,
  rows: readonly AcceptedRow[],
): Promise<AcceptedRow[]> {
  const listDocumentIds = ({ mutation }: AcceptedRow): string[] => getAddressedDocumentIds(mutation, userId);
  const documents = await readServerDocuments(executor, rows.flatMap(listDocumentIds));
  return rows.map((row) => {
    const [documentId] = listDocumentIds(row);
    const restoredAt = (documentId && documents.get(documentId)?.restoredAt) || 0;
    const hasSurvived = restoredAt > (row.replay.document?.restoredAt ?? 0);
    return hasSurvived ? { ...row, replay: { ...row.replay, survivedRestoreAt: restoredAt } } : row;
  });
}

/** Moves `mutationIds`, oldest first, back to the start of the outbox. Returns the documents that they address. */
export async function requeueMutations(
  executor: Executor,
  userId: string,
  mutationIds: readonly string[],
): Promise<string[]> {
  const documentIds: string[] = [];
  for (const chunk of splitIntoChunks(mutationIds, MUTATIONS_PER_CHUNK).reverse()) {
    // Another device's unshare can be kept here while an earlier replay of it still waits in the outbox.
    await deleteMutations(executor, chunk);
    const rows = await markSurvivedRestores(executor, userId, await selectRows(executor, chunk));
    documentIds.push(...(await prependReplays(executor, userId, rows)));
    await deleteRows(executor, chunk);
  }
  return documentIds;
}
