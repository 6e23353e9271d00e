import {
  getAddressedDocumentIds,
  LIMITS,
  type DocumentQueryResult,
  type Mutation,
  type MutationResult,
  type RejectedPart,
  type RejectionCode,
} from '@setlist/protocol';
import { splitIntoChunks } from '../database/chunks.ts';
import type { Executor } from '../database/database.ts';
import { BackendError } from '../services/backend.ts';
import { deleteMutations, readOutboxBatch, replaceMutationId } from './outbox.ts';
import { rebuildViews } from './rebuild-views.ts';
import { keepRejectedNote } from './rejected-notes.ts';
import { keepRejectedSongEdit } from './rejected-song-edits.ts';
import { storeServerDocuments } from './server-documents.ts';
import type { SyncContext } from './sync-context.ts';

/** A mutation with the server's answer to it. */
export interface Outcome {
  mutation: Mutation;
  rejection: RejectionCode | null;
  rejectedParts: RejectedPart[];
  documentIds: string[];
}

function matchResults(mutations: Mutation[], results: MutationResult[], userId: string): Outcome[] {
  return mutations.map((mutation) => {
    const result = results.find(({ mutationId }) => mutationId === mutation.id);
    if (!result) throw new BackendError('serverError');
    // The server names no document for a mutation that it could not parse.
    const documentIds = [...getAddressedDocumentIds(mutation, userId), ...result.documentIds];
    return { mutation, rejection: result.rejection, rejectedParts: result.rejectedParts ?? [], documentIds };
  });
}

/** Rejects if a restore from backup has undone an accepted mutation, which then stays in the outbox. */
async function fetchDocuments(
  { backend, authToken }: SyncContext,
  documentIds: string[],
  outcomes: Outcome[],
): Promise<DocumentQueryResult> {
  const acceptedIds = outcomes.filter(({ rejection }) => !rejection).map(({ mutation }) => mutation.id);
  const result: DocumentQueryResult = { documents: [], missingIds: [] };
  for (const chunk of splitIntoChunks(documentIds, LIMITS.documentsPerQuery)) {
    const { documents, missingIds } = await backend.queryDocuments(authToken, chunk, acceptedIds);
    result.documents.push(...documents);
    result.missingIds.push(...missingIds);
  }
  return result;
}

/**
 * Removes answered mutations from the outbox and returns their outcomes. A mutation that was rejected while
 * the server lacked one of `retainedIds` stays, to run again after that document's upload.
 */
async function settleMutations(
  executor: Executor,
  context: SyncContext,
  outcomes: Outcome[],
  retainedIds: string[],
): Promise<Outcome[]> {
  const isUpload = ({ mutation }: Outcome): boolean => mutation.name === 'uploadDocument';
  // An upload that did not help is not repeated before the next manifest comparison, so nothing waits for it.
  const uploadedIds = outcomes.filter(isUpload).flatMap((outcome) => outcome.documentIds);
  const awaitedIds = retainedIds.filter((id) => !uploadedIds.includes(id));

  const settledOutcomes: Outcome[] = [];
  for (const outcome of outcomes) {
    const { mutation, rejection, documentIds } = outcome;
    if (rejection && documentIds.some((id) => awaitedIds.includes(id))) {
      await replaceMutationId(executor, mutation, context.ids.createId());
      continue;
    }
    if (rejection) await keepRejectedSongEdit(executor, mutation, rejection);
    await keepRejectedNote(executor, outcome);
    settledOutcomes.push(outcome);
  }
  await deleteMutations(
    executor,
    settledOutcomes.map(({ mutation }) => mutation.id),
  );
  return settledOutcomes.filter((outcome) => !isUpload(outcome));
}

/** Sends one batch and returns the outcomes of the user's mutations, or undefined when the outbox is empty. */
export async function pushMutations(context: SyncContext): Promise<Outcome[] | undefined> {
  const { authToken, backend, database, userId } = context;
  const mutations = await database.read(readOutboxBatch);
  if (mutations.length === 0) return undefined;

  const results = await backend.sendMutations(authToken, { sentAt: context.getTime(), mutations });
  const outcomes = matchResults(mutations, results, userId);
  const documentIds = [...new Set(outcomes.flatMap((outcome) => outcome.documentIds))];
  const queryResult = await fetchDocuments(context, documentIds, outcomes);

  // One transaction, so that a screen never shows a document without an edit that left the outbox.
  return database.write(async (executor) => {
    const { retainedIds } = await storeServerDocuments(executor, context, queryResult);
    const settledOutcomes = await settleMutations(executor, context, outcomes, retainedIds);
    await rebuildViews(executor, userId, documentIds);
    return settledOutcomes;
  });
}
