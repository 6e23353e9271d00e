import type { DisplayLine } from '@setlist/chords';

import { layOutSheet, type LayoutOptions } from './lay-out-sheet.ts';

/** Bounds the text that a search lays out at each size. It exceeds the lyrics of nearly every song. */
const SAMPLE_CHARACTER_COUNT = 6000;
const CHARACTERS_PER_SYMBOL = 4;
const MIN_SHRINK_RATIO = 0.8;
/** A smaller size is not worth saving fewer than this fraction of the lines from wrapping. */
const WRAPPED_RATIO_TOLERANCE = 0.1;

function countCharacters(line: DisplayLine): number {
  switch (line.kind) {
    case 'lyrics':
      return line.segments.reduce((count, { text }) => count + text.length + CHARACTERS_PER_SYMBOL, 0);
    case 'chords':
      return line.symbols.length * CHARACTERS_PER_SYMBOL;
    case 'tablature':
      return line.lines.reduce((count, { text }) => count + text.length, 0) / CHARACTERS_PER_SYMBOL;
    case 'section':
    case 'comment':
      return line.text.length;
    case 'gap':
      return 1;
  }
}

/** Returns the first `lines`, up to about `SAMPLE_CHARACTER_COUNT` characters. */
export function takeSample(lines: readonly DisplayLine[]): readonly DisplayLine[] {
  let characterCount = 0;
  const endIndex = lines.findIndex(
    (line) => (characterCount += countCharacters(line)) > SAMPLE_CHARACTER_COUNT,
  );
  return endIndex === -1 ? lines : lines.slice(0, endIndex);
}

/** Binary search for the largest integer from `min` to `max` that satisfies `fits`. `min` is assumed to. */
export function findLargestSize(min: number, max: number, fits: (size: number) => boolean): number {
  let low = min;
  let high = max;
  while (low < high) {
    const middle = Math.ceil((low + high) / 2);
    if (fits(middle)) low = middle;
    else high = middle - 1;
  }
  return low;
}

/**
 * Returns `options.fontSize`, or a size up to a fifth smaller and at least `minFontSize`, if that saves most of
 * the wrapped lines from wrapping.
 */
export function shrinkFontSize(
  lines: readonly DisplayLine[],
  options: LayoutOptions,
  minFontSize: number,
): number {
  const smallestSize = Math.max(minFontSize, Math.ceil(options.fontSize * MIN_SHRINK_RATIO));
  if (smallestSize >= options.fontSize) return options.fontSize;
  const sample = takeSample(lines);
  const getWrappedRatio = (fontSize: number): number =>
    layOutSheet(sample, { ...options, fontSize }).wrappedLineRatio;

  const fullSizeRatio = getWrappedRatio(options.fontSize);
  if (fullSizeRatio <= WRAPPED_RATIO_TOLERANCE) return options.fontSize;
  const smallestSizeRatio = getWrappedRatio(smallestSize);
  if (smallestSizeRatio > fullSizeRatio / 2) return options.fontSize;
  const maxRatio = smallestSizeRatio + WRAPPED_RATIO_TOLERANCE;
  return findLargestSize(smallestSize, options.fontSize, (size) => getWrappedRatio(size) <= maxRatio);
}
