import { timestampSchema, type MutationBatch } from '@setlist/protocol';

type BatchInput = MutationBatch['mutations'][number];

/** An input with the time of its edit by the server's clock. */
export interface TimedInput {
  input: BatchInput;
  editedAt: number;
}

/**
 * Returns the time of an edit by the server's clock. `sentAt` and `createdAt` are both by the phone's
 * clock, so its error cancels.
 */
function correctEditTime(times: { receivedAt: number; sentAt: number; createdAt: number }): number {
  const queuedMs = Math.max(0, times.sentAt - times.createdAt);
  return Math.max(0, times.receivedAt - queuedMs);
}

/**
 * Gives each input of `batch` its time. A slow request or a change of the phone's clock distorts the corrected time, so
 * it is raised to that of the phone's previous edit and to the input's `notBefore`. `storedTimes` are by mutation id.
 */
export function assignEditTimes(
  batch: MutationBatch,
  receivedAt: number,
  storedTimes: Map<string, number | undefined>,
): TimedInput[] {
  const { sentAt, lastAcceptedId = '' } = batch;
  let previousTime = storedTimes.get(lastAcceptedId) ?? 0;
  return batch.mutations.map((input) => {
    const createdAt = timestampSchema.safeParse(input.createdAt).data ?? sentAt;
    const notBefore = timestampSchema.safeParse(input.notBefore).data ?? 0;
    const newTime = Math.max(correctEditTime({ receivedAt, sentAt, createdAt }), notBefore, previousTime);
    const editedAt = storedTimes.get(input.id) ?? Math.min(input.replay?.editedAt ?? newTime, receivedAt);
    // An upload is made by the sync and sent ahead of older edits.
    if (input.name !== 'uploadDocument') previousTime = Math.max(previousTime, editedAt);
    return { input, editedAt };
  });
}
