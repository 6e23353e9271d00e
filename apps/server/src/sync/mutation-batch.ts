import {
  idSchema,
  mutationSchema,
  PROTOCOL_VERSION,
  type MutationBatch,
  type MutationResult,
} from '@setlist/protocol';
import { z } from 'zod';

import type { TimedMutation } from '../restore/replay-rules.ts';
import { findRecentUnshares, findRestoreTime } from '../restore/restore-queries.ts';
import type { Services, WriteServices } from '../services.ts';
import { applyMutations, type BatchContext } from './apply-mutations.ts';
import { assignEditTimes, type TimedInput } from './edit-time.ts';
import { lockBandsOfMutations } from './locks/band-locks.ts';
import { findResults, insertResults, requireAcceptedMutations } from './result-queries.ts';
import { keepUnknownFields } from './upload-document.ts';
import { runUserTransaction } from './user-transaction.ts';

export type BatchServices = WriteServices & Pick<Services, 'storageLimits'>;

type BatchInput = MutationBatch['mutations'][number];

const MUTATION_NAMES = new Set<unknown>(mutationSchema.options.map((option) => option.shape.name.value));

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
      const parsed = mutationSchema.parse(input);
      const mutation =
        parsed.name === 'uploadDocument' ? await keepUnknownFields(context, parsed, input) : parsed;
      mutations.push({ mutation: { ...mutation, createdAt: editedAt }, replay });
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
  const results = [...invalidResults, ...(await applyMutations(context, mutations))];
  const timesById = new Map(inputs.map(({ input, editedAt }) => [input.id, editedAt]));
  return results.map((result) => ({ ...result, editedAt: timesById.get(result.mutationId) }));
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
  services: BatchServices,
  userId: string,
  batch: MutationBatch,
  appProtocolVersion: number,
): Promise<MutationResult[]> {
  return runUserTransaction(services, userId, async (writeContext, { displayName }) => {
    const { transaction, now } = writeContext;
    const lastAcceptedIds = batch.lastAcceptedId ? [batch.lastAcceptedId] : [];
    await requireAcceptedMutations(transaction, userId, lastAcceptedIds);
    const context: BatchContext = {
      ...writeContext,
      author: { userId, displayName },
      authSecret: services.authSecret,
      quotaUsage: new Map(),
      log: services.log,
      storageLimits: services.storageLimits,
      restoredAt: await findRestoreTime(transaction),
    };
    const mutationIds = batch.mutations.map(({ id }) => id);
    const storedResults = await findResults(context, [...lastAcceptedIds, ...mutationIds]);
    const storedTimes = new Map(storedResults.map(({ mutationId, editedAt }) => [mutationId, editedAt]));
    const inputs = assignEditTimes(batch, now, storedTimes);
    const newInputs = inputs.filter(
      ({ input: { id } }, index) => !storedTimes.has(id) && mutationIds.indexOf(id) === index,
    );
    const newResults = await applyInputs(context, newInputs, appProtocolVersion);
    await insertResults(
      context,
      newResults.filter((result) => !result.isWaiting),
    );
    return buildResponse(context, inputs, [...storedResults, ...newResults]);
  });
}
