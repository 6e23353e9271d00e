import { hash } from 'node:crypto';

import type { FieldTimes } from '../database/schema.ts';

// After a restore from backup, one phone may replay the removal of a tag, a page or a note line before another
// replays its addition. A row's `fieldTimes` therefore also holds the times of its latest removals.

export const MAX_REMOVAL_COUNT = 100;
const REMOVAL_KEY_PREFIX = 'removed:';
const HASH_LENGTH = 12;

/** Holds a hash, so that removed text does not stay on the server. */
function buildRemovalKey(fieldName: string, elementKey: string): string {
  const digest = hash('sha256', `${fieldName}:${elementKey}`, 'base64url');
  return `${REMOVAL_KEY_PREFIX}${digest.slice(0, HASH_LENGTH)}`;
}

/** Returns when the element was last removed from the field, or 0 if no removal is recorded. */
export function getRemovalTime(fieldTimes: FieldTimes, fieldName: string, elementKey: string): number {
  return fieldTimes[buildRemovalKey(fieldName, elementKey)] ?? 0;
}

/** Returns `fieldTimes` with the removal of `elementKeys`, cut to its latest `MAX_REMOVAL_COUNT` removals. */
export function recordRemovals(
  fieldTimes: FieldTimes,
  fieldName: string,
  elementKeys: readonly string[],
  removedAt: number,
): FieldTimes {
  const times = { ...fieldTimes };
  for (const elementKey of elementKeys) {
    const removalKey = buildRemovalKey(fieldName, elementKey);
    times[removalKey] = Math.max(times[removalKey] ?? 0, removedAt);
  }
  const entries = Object.entries(times);
  const latestRemovals = entries
    .filter(([key]) => key.startsWith(REMOVAL_KEY_PREFIX))
    .sort(([, firstTime], [, secondTime]) => secondTime - firstTime)
    .slice(0, MAX_REMOVAL_COUNT);
  const editTimes = entries.filter(([key]) => !key.startsWith(REMOVAL_KEY_PREFIX));
  return Object.fromEntries([...editTimes, ...latestRemovals]);
}
