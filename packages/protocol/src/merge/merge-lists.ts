import { foldText } from '../text.ts';
import type { Versions } from './versions.ts';

/**
 * Returns what either edit added, and what neither removed. Elements with the same `getKey` are the same element.
 *
 * @example mergeLists({ base: ['a', 'b'], earlier: ['a', 'c'], later: ['a', 'b', 'd'] }) // ['a', 'c', 'd']
 */
export function mergeLists(
  { base, earlier, later }: Versions<string[]>,
  getKey: (element: string) => string = (element) => element,
): string[] {
  const baseKeys = new Set(base.map(getKey));
  const earlierKeys = new Set(earlier.map(getKey));
  const laterKeys = new Set(later.map(getKey));
  return [
    ...earlier.filter((element) => laterKeys.has(getKey(element)) || !baseKeys.has(getKey(element))),
    ...later.filter((element) => !earlierKeys.has(getKey(element)) && !baseKeys.has(getKey(element))),
  ];
}

export function mergeTags(versions: Versions<string[]>): string[] {
  return mergeLists(versions, foldText);
}
