import {
  getAddressedDocumentIds,
  type Mutation,
  type MutationResult,
  type RejectedPart,
  type Replay,
  type SyncDocument,
} from '@setlist/protocol';
import type { Executor } from '../database/database.ts';
import { keepAcceptedMutations } from './accepted-mutations.ts';
import { deleteMutations, replaceMutationId } from './outbox.ts';
import { keepRejectedNote } from './rejections/rejected-notes.ts';
import { keepRejectedSongEdit } from './rejections/rejected-song-edits.ts';
import type { SyncContext } from './sync-context.ts';

/** A mutation with the server's answer to it. */
export interface Outcome extends Omit<MutationResult, 'mutationId'> {
  mutation: Mutation;
  rejectedParts: RejectedPart[];
}

function isUpload({ mutation }: Outcome): boolean {
  return mutation.name === 'uploadDocument';
}

/** A replay would wait in vain for the song of an item that the server refused. */
function omitRejectedItems({ mutation, rejectedParts }: Outcome): Mutation {
  if (mutation.name !== 'addSetlistItems') return mutation;
  const items = mutation.items.filter((item) => rejectedParts.every(({ partId }) => partId !== item.id));
  return { ...mutation, items };
}

/** Returns what a replay of the accepted `outcome` consists of. `documents` were read after its acceptance. */
function listReplays(
  { userId }: SyncContext,
  outcome: Outcome,
  documents: readonly SyncDocument[],
): { mutation: Mutation; replay: Replay }[] {
  const { mutation, editedAt = mutation.createdAt } = outcome;
  const [documentId] = getAddressedDocumentIds(mutation, userId);
  const addressed = documents.find((document) => document.documentId === documentId);
  // The user had joined again, so it had no effect.
  if (mutation.name === 'leaveBand' && addressed) return [];
  const document = addressed && { updatedAt: addressed.updatedAt, restoredAt: addressed.restoredAt };
  return [{ mutation: omitRejectedItems(outcome), replay: { editedAt, document } }];
}

/** Omits the unshares of `batchOutcomes`, which are kept in their own order. */
function listUnshareReplays(
  { earlierUnshares = [] }: Outcome,
  batchOutcomes: readonly Outcome[],
): { mutation: Mutation; replay: Replay }[] {
  return earlierUnshares
    .filter(({ id }) => batchOutcomes.every(({ mutation }) => mutation.id !== id))
    .map((unshare) => ({
      mutation: { ...unshare, name: 'unshareSong', setlistIds: [] },
      replay: { editedAt: unshare.createdAt },
    }));
}

/**
 * Removes answered mutations from the outbox and returns their outcomes. A mutation that was rejected while
 * the server lacked one of `retainedIds` stays, to run again after that document's upload.
 */
export async function settleMutations(
  executor: Executor,
  context: SyncContext,
  outcomes: Outcome[],
  { documents, retainedIds }: { documents: SyncDocument[]; retainedIds: string[] },
): Promise<Outcome[]> {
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
    // Pages that do not fit beside those of a concurrent edit are offered as a song of their own.
    const songRejection =
      rejection ?? outcome.rejectedParts.find(({ partId }) => partId === 'pages')?.rejection;
    if (songRejection) await keepRejectedSongEdit(executor, mutation, songRejection);
    await keepRejectedNote(executor, outcome);
    settledOutcomes.push(outcome);
  }
  await deleteMutations(
    executor,
    settledOutcomes.map(({ mutation }) => mutation.id),
  );

  const userOutcomes = settledOutcomes.filter((outcome) => !isUpload(outcome));
  const replays = userOutcomes
    .filter(({ rejection }) => !rejection)
    .flatMap((outcome) => [
      ...listUnshareReplays(outcome, outcomes),
      ...listReplays(context, outcome, documents),
    ]);
  await keepAcceptedMutations(executor, replays, context.getTime());
  return userOutcomes;
}
