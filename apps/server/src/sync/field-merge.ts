import { areValuesEqual } from '@setlist/protocol';

import type { FieldTimes } from '../database/schema.ts';

/**
 * Returns the time of an edit by the server's clock. `sentAt` and `createdAt` are both by the phone's
 * clock, so its error cancels.
 */
export function correctEditTime(times: { receivedAt: number; sentAt: number; createdAt: number }): number {
  const queuedMs = Math.max(0, times.sentAt - times.createdAt);
  return Math.max(0, times.receivedAt - queuedMs);
}

/**
 * Returns the changes of `update` that apply to `stored`, and the field times after them. A change applies
 * if its base is still the field's value, or if it was made later than the field's last edit.
 */
export function mergeChanges<Changes extends Record<string, { base: unknown } | undefined>>(
  stored: Record<string, unknown> & { fieldTimes: FieldTimes },
  update: { changes: Changes; createdAt: number },
): { changes: Partial<Changes>; fieldTimes: FieldTimes } {
  const changes: Partial<Changes> = {};
  const fieldTimes = { ...stored.fieldTimes };
  for (const name in update.changes) {
    const change = update.changes[name];
    const isLatestEdit = update.createdAt >= (fieldTimes[name] ?? 0);
    if (isLatestEdit || areValuesEqual(change?.base, stored[name])) {
      changes[name] = change;
      fieldTimes[name] = update.createdAt;
    }
  }
  return { changes, fieldTimes };
}
