import { diff3Merge } from 'node-diff3';

import { mergeLists } from './merge-lists.ts';
import type { Versions } from './versions.ts';

/** Bounds the time of one merge, which is quadratic when many lines are equal. */
const MAX_COMPARED_LINE_COUNT = 1_000;

/** Merged lines, or the versions of lines that both edits changed. Edits of adjacent lines count as overlapping. */
type Region = string[] | Versions<string[]>;

function splitLines(text: string): string[] {
  return text === '' ? [] : text.split('\n');
}

function findRegions(versions: Versions<string>): Region[] {
  const base = splitLines(versions.base);
  const earlier = splitLines(versions.earlier);
  const later = splitLines(versions.later);
  if (versions.earlier === versions.base) return [later];
  if (versions.later === versions.base) return [earlier];
  if (Math.max(base.length, earlier.length, later.length) > MAX_COMPARED_LINE_COUNT) {
    return [{ base, earlier, later }];
  }
  return diff3Merge(earlier, base, later).map(({ ok, conflict }) =>
    conflict ? { base: conflict.o, earlier: conflict.a, later: conflict.b } : ok,
  );
}

/** Returns the text with both edits, or undefined when they overlap. */
export function mergeText(versions: Versions<string>): string | undefined {
  const regions = findRegions(versions);
  return regions.every((region) => Array.isArray(region)) ? regions.flat().join('\n') : undefined;
}

/** Like `mergeText`, but where the edits overlap it keeps the lines of the later one. */
export function mergeTextPreferringLater(versions: Versions<string>): string {
  return findRegions(versions)
    .flatMap((region) => (Array.isArray(region) ? region : region.later))
    .join('\n');
}

function combineLines({ base, earlier, later }: Versions<string[]>): string[] {
  if (earlier.length !== base.length || later.length !== base.length)
    return mergeLists({ base, earlier, later });
  // Both edits replaced lines one for one, so combining them by index keeps their order.
  return base.flatMap((line, index) =>
    mergeLists({
      base: [line],
      earlier: earlier.slice(index, index + 1),
      later: later.slice(index, index + 1),
    }),
  );
}

/**
 * Like `mergeText`, but where the edits overlap it keeps the lines of both.
 *
 * @example mergeNotes({ base: 'Capo 2', earlier: 'Capo 3', later: 'Capo 2, slow' }) // 'Capo 3\nCapo 2, slow'
 */
export function mergeNotes(versions: Versions<string>): string {
  return findRegions(versions)
    .flatMap((region) => (Array.isArray(region) ? region : combineLines(region)))
    .join('\n');
}
