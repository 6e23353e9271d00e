import { isDeepStrictEqual } from 'node:util';

import type { Write } from './intent.ts';
import { ABSENT, flattenFields, PRESENT } from './keys.ts';

/** Returns the writes that create the entity `key` with `fields`. */
export function buildCreationWrites(key: string, fields: object, removedWith?: string[]): Write[] {
  const fieldWrites = [...flattenFields(key, fields)].map(([key, value]) => ({ key, value }));
  return [{ key, value: PRESENT, removedWith }, ...fieldWrites];
}

/** Returns a write for each value of `edited` that differs from `base`, the entity as its author saw it. */
export function buildFieldWrites<Base extends object>(
  key: string,
  base: Base,
  edited: Partial<Base>,
): Write[] {
  const baseEntries = Object.entries(base).filter(([name]) => name in edited);
  const before = flattenFields(key, Object.fromEntries(baseEntries));
  const after = flattenFields(key, edited);
  return [...new Set([...before.keys(), ...after.keys()])]
    .filter((key) => !isDeepStrictEqual(before.get(key), after.get(key)))
    .map((key) => ({ key, value: after.get(key), typedLine: findTypedLine(key, after) }));
}

function findTypedLine(key: string, values: Map<string, unknown>) {
  return values.has(key) ? /:(line\d+)$/.exec(key)?.[1] : undefined;
}

export function buildRemovalWrite(key: string): Write {
  return { key, value: ABSENT };
}
