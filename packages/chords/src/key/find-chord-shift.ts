import { getPitchClass } from '../chord/pitch.ts';
import type { Chord } from '../types.ts';

/** Bounds the time spent on a very long sheet. */
const MAX_COMPARED_CHORD_COUNT = 500;
const INTERVALS = Array.from({ length: 12 }, (_, semitones) => semitones);

function nameChords(chords: readonly Chord[], semitones: number): string[] {
  return chords
    .slice(0, MAX_COMPARED_CHORD_COUNT)
    .map(({ root, quality }) => `${getPitchClass(root + semitones)}${quality}`);
}

function nameTransitions(names: readonly string[]): string[] {
  return names.slice(1).map((name, index) => `${names[index]} ${name}`);
}

/** Returns the size of the intersection of two multisets. */
function countMatches(first: readonly string[], second: readonly string[]): number {
  const unmatchedCounts = new Map<string, number>();
  for (const name of first) unmatchedCounts.set(name, (unmatchedCounts.get(name) ?? 0) + 1);
  let matchCount = 0;
  for (const name of second) {
    const unmatchedCount = unmatchedCounts.get(name) ?? 0;
    if (unmatchedCount > 0) matchCount += 1;
    unmatchedCounts.set(name, unmatchedCount - 1);
  }
  return matchCount;
}

/**
 * Returns the interval, from 0 to 11, that moves most chords of `before` onto those of `after`, or undefined when
 * none does. Sections may have been added, removed or moved. It is 0 when either list is empty.
 *
 * @example findChordShift(chords of 'G C D', chords of 'A D E A') // 2
 */
export function findChordShift(before: readonly Chord[], after: readonly Chord[]): number | undefined {
  const comparedCount = Math.min(before.length, after.length, MAX_COMPARED_CHORD_COUNT);
  if (comparedCount === 0) return 0;

  const afterNames = nameChords(after, 0);
  const afterTransitions = nameTransitions(afterNames);
  const candidates = INTERVALS.map((semitones) => {
    const names = nameChords(before, semitones);
    const matchCount = countMatches(names, afterNames);
    // Neighbouring keys share most chords, but few of the transitions between them.
    return {
      semitones,
      matchCount,
      score: matchCount + countMatches(nameTransitions(names), afterTransitions),
    };
  });
  const best = candidates.reduce((first, second) => (second.score > first.score ? second : first));
  return best.matchCount > comparedCount / 2 ? best.semitones : undefined;
}
