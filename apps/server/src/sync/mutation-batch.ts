import {
  idSchema,
  mutationSchema,
  PROTOCOL_VERSION,
  timestampSchema,
  type MutationBatch,
  type MutationResult,
} from '@setlist/protocol';
import { z } from 'zod';

import type { TimedMutation } from '../restore/replay-rules.ts';
import { findRecentUnshares, findRestoreTime } from '../restore/restore-queries.ts';
import type { Services } from '../services.ts';
import { applyMutations, type BatchContext } from './apply-mutations.ts';
import { lockBandsOfMutations } from './band-locks.ts';
import { correctEditTime } from './field-merge.ts';
import { findResults, insertResults, requireAcceptedMutations } from './result-queries.ts';
import { runUserTransaction } from './user-transaction.ts';

type BatchInput = MutationBatch['mutations'][number];

/** An input with the time of its edit by the server's clock. */
interface TimedInput {
  input: BatchInput;
  editedAt: number;
}

const MUTATION_NAMES = new Set<unknown>(mutationSchema.options.map((option) => option.shape.name.value));

function getEditTime({ createdAt, replay }: BatchInput, sentAt: number, receivedAt: number): number {
  if (replay) return Math.min(replay.editedAt, receivedAt);
  return correctEditTime({
    receivedAt,
    sentAt,
    createdAt: timestampSchema.safeParse(createdAt).data ?? sentAt,
  });
}

/**
 * Validates each of `inputs` alone and applies the valid ones. The results are in no particular order. It stops at
 * an input that only a later server can read, as after a rollback of the server.
 */
async function applyInputs(
  context: BatchContext,
  inputs: TimedInput[],
  appProtocolVersion: number,
): Promise<MutationResult[]> {
  const mutations: TimedMutation[] = [];
  const invalidResults: MutationResult[] = [];
  for (const { input, editedAt } of inputs) {
    const { replay } = input;
    // `validate` stops at the first problem. Collecting one issue for each of a million items exhausts the heap.
    if (z.validate(mutationSchema, input)) {
      mutations.push({
        mutation: { ...mutationSchema.parse(input), createdAt: editedAt },
        replay,
      });
    } else if (appProtocolVersion > PROTOCOL_VERSION || !MUTATION_NAMES.has(input.name)) {
      break;
    } else {
      invalidResults.push({ mutationId: input.id, rejection: 'invalid', documentIds: [] });
    }
  }
  await lockBandsOfMutations(
    context,
    mutations.map(({ mutation }) => mutation),
  );
  return [...invalidResults, ...(await applyMutations(context, mutations))];
}

/** Returns the result of each of `inputs` up to the first that has none, with what a phone needs for a replay. */
async function buildResponse(
  context: BatchContext,
  inputs: TimedInput[],
  results: MutationResult[],
): Promise<MutationResult[]> {
  const getEditedSongId = ({ name, songId }: BatchInput): string | undefined =>
    name === 'updateSong' ? idSchema.safeParse(songId).data : undefined;
  const unshares = await findRecentUnshares(
    context,
    inputs.flatMap(({ input }) => getEditedSongId(input) ?? []),
  );

  const response: MutationResult[] = [];
  for (const { input, editedAt } of inputs) {
    const result = results.find(({ mutationId }) => mutationId === input.id);
    if (!result) break;
    const earlierUnshares = unshares.filter(({ songId }) => songId === getEditedSongId(input));
    response.push({ ...result, editedAt, ...(earlierUnshares.length > 0 && { earlierUnshares }) });
  }
  return response;
}

/**
 * Applies `batch` in order, and commits its effects and results together. A mutation whose id already has a
 * result is not applied again.
 */
export function applyMutationBatch(
  services: Services,
  userId: string,
  batch: MutationBatch,
  appProtocolVersion: number,
): Promise<MutationResult[]> {
  return runUserTransaction(services, userId, async (writeContext, { displayName }) => {
    const { transaction, now } = writeContext;
    await requireAcceptedMutations(transaction, userId, batch.lastAcceptedId ? [batch.lastAcceptedId] : []);
    const context: BatchContext = {
      ...writeContext,
      author: { userId, displayName },
      authSecret: services.authSecret,
      quotaUsage: new Map(),
      log: services.log,
      storageLimits: services.storageLimits,
      restoredAt: await findRestoreTime(transaction),
    };
    const inputs = batch.mutations.map((input) => ({
      input,
      editedAt: getEditTime(input, batch.sentAt, now),
    }));
    const mutationIds = batch.mutations.map(({ id }) => id);
    const storedResults = await findResults(context, mutationIds);
    const storedIds = new Set(storedResults.map(({ mutationId }) => mutationId));
    const newInputs = inputs.filter(
      ({ input: { id } }, index) => !storedIds.has(id) && mutationIds.indexOf(id) === index,
    );
    const newResults = await applyInputs(context, newInputs, appProtocolVersion);
    await insertResults(
      context,
      newResults.filter((result) => !result.isWaiting),
    );
    return buildResponse(context, inputs, [...storedResults, ...newResults]);
  });
}
