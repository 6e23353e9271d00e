import { diffArrays } from 'diff/lib/diff/array.js';

/** The lengths of a run of elements that are all the same, or all different, in two lists. */
export interface DiffHunk {
  isDifferent: boolean;
  firstCount: number;
  secondCount: number;
}

/** `maxEditLength` bounds the quadratic cost. Lists that differ by more elements are one different hunk. */
export function listDiffHunks<Element>(
  first: Element[],
  second: Element[],
  maxEditLength: number,
): DiffHunk[] {
  const changes = diffArrays(first, second, { maxEditLength });
  if (!changes) return [{ isDifferent: true, firstCount: first.length, secondCount: second.length }];

  const hunks: DiffHunk[] = [];
  for (const { added, removed, count } of changes) {
    const isDifferent = added || removed;
    let hunk = hunks.at(-1);
    if (hunk?.isDifferent !== isDifferent) {
      hunk = { isDifferent, firstCount: 0, secondCount: 0 };
      hunks.push(hunk);
    }
    if (!added) hunk.firstCount += count;
    if (!removed) hunk.secondCount += count;
  }
  return hunks;
}
