import { areValuesEqual, type RejectedPart } from '@setlist/protocol';

import type { FieldTimes } from '../database/schema.ts';
import { getRemovalTime, recordRemovals } from './element-removals.ts';
import { FIELD_MERGERS } from './field-mergers.ts';

interface Change {
  value: unknown;
  base: unknown;
}

/** Returns the value of `change` without the additions that a later edit removed, and `fieldTimes` with its removals. */
function applyRemovalTimes(
  fieldTimes: FieldTimes,
  name: string,
  { value, base }: Change,
  editedAt: number,
): { value: unknown; fieldTimes: FieldTimes } {
  const merger = FIELD_MERGERS[name];
  if (!merger) return { value, fieldTimes };
  const baseKeys = new Set(merger.listElementKeys(base));
  const valueKeys = new Set(merger.listElementKeys(value));
  const undoneKeys = [...valueKeys].filter(
    (key) => !baseKeys.has(key) && getRemovalTime(fieldTimes, name, key) > editedAt,
  );
  const removedKeys = [...baseKeys].filter((key) => !valueKeys.has(key));
  return {
    value: merger.omitElements(value, new Set(undoneKeys)),
    fieldTimes: recordRemovals(fieldTimes, name, removedKeys, editedAt),
  };
}

/**
 * Returns the changes of `update` that apply to `stored`, and the field times after them. A field of `FIELD_MERGERS`
 * gets both of two concurrent edits, or is listed in `rejectedParts` if they do not fit. Any other field gets the later
 * edit. Without `notBefore` the time of `update` may be too early, so its change also applies if the base matches.
 */
export function mergeChanges<Changes extends Record<string, Change | undefined>>(
  stored: Record<string, unknown> & { fieldTimes: FieldTimes },
  update: { changes: Changes; createdAt: number; notBefore?: number },
): { changes: Partial<Changes>; fieldTimes: FieldTimes; rejectedParts: RejectedPart[] } {
  const changes: Partial<Changes> = {};
  let fieldTimes = { ...stored.fieldTimes };
  const rejectedParts: RejectedPart[] = [];
  for (const name in update.changes) {
    const change = update.changes[name];
    if (!change) continue;
    const isLatestEdit = update.createdAt >= (fieldTimes[name] ?? 0);
    const isConcurrent = name in stored && !areValuesEqual(change.base, stored[name]);
    const merger = FIELD_MERGERS[name];
    const edit = applyRemovalTimes(fieldTimes, name, change, update.createdAt);
    fieldTimes = edit.fieldTimes;

    if (isConcurrent && merger) {
      const [earlier, later] = isLatestEdit ? [stored[name], edit.value] : [edit.value, stored[name]];
      const value = merger.mergeVersions({ base: change.base, earlier, later });
      if (value === undefined) rejectedParts.push({ partId: name, rejection: 'limitExceeded' });
      else changes[name] = { ...change, value };
    } else if (isLatestEdit || (!isConcurrent && (merger || update.notBefore === undefined))) {
      changes[name] = { ...change, value: edit.value };
    }
    if (isLatestEdit) fieldTimes[name] = update.createdAt;
  }
  return { changes, fieldTimes, rejectedParts };
}
