import type { ChordExtension } from '../chord/spellings.ts';
import type { Chord, ChordQuality } from '../types.ts';
import type { Dialect } from './types.ts';

// prettier-ignore
export const INTERVAL_SEMITONES = {
  '1': 0, '2': 2, 'b3': 3, '3': 4, '4': 5, 'b5': 6, '5': 7, '#5': 8, '6': 9, 'bb7': 9, 'b7': 10, '7': 11,
  'b9': 13, '9': 14, '#9': 15, '11': 17, '#11': 18, 'b13': 20, '13': 21,
} as const;

/** A scale degree above a chord's root. `7` is the major seventh. */
export type Interval = keyof typeof INTERVAL_SEMITONES;

const QUALITY_INTERVALS: Record<ChordQuality, readonly Interval[]> = {
  maj: ['1', '3', '5'],
  m: ['1', 'b3', '5'],
  dim: ['1', 'b3', 'b5'],
  aug: ['1', '3', '#5'],
  sus2: ['1', '2', '5'],
  sus4: ['1', '4', '5'],
  5: ['1', '5'],
};

/**
 * Returns the intervals of `chord` in ascending order, without its slash bass.
 *
 * @example getChordIntervals(parseChord('C9'), 'brazilian') // ['1', '3', '5', '9']
 */
export function getChordIntervals(chord: Chord, dialect: Dialect): Interval[] {
  const intervals = new Set([
    ...QUALITY_INTERVALS[chord.quality],
    ...chord.extensions.flatMap((extension) => getExtensionIntervals(extension, chord.quality, dialect)),
    ...getImpliedIntervals(chord, dialect),
  ]);

  const hasAlteredFifth =
    intervals.has('b5') || intervals.has('#5') || (intervals.has('b7') && intervals.has('b13'));
  if (hasAlteredFifth || hasExtension(chord, ['no5'])) intervals.delete('5');
  if (hasExtension(chord, ['no3'])) {
    intervals.delete('3');
    intervals.delete('b3');
  }
  return [...intervals].sort((a, b) => INTERVAL_SEMITONES[a] - INTERVAL_SEMITONES[b]);
}

/** Returns true if a shape without `interval`, one of the chord's `intervals`, still sounds like `chord`. */
export function isOptionalInterval(
  interval: Interval,
  chord: Chord,
  intervals: readonly Interval[],
): boolean {
  // Brazilian players omit the third of an added ninth, and keep its fifth: A9 is x02200.
  const isBrazilianNinth = hasExtension(chord, ['9']) && intervals.join(' ') === '1 3 5 9';
  switch (interval) {
    case '1':
      return intervals.length >= 5;
    case '3':
      // The major third of a dominant chord clashes with its eleventh.
      return isBrazilianNinth || (intervals.includes('b7') && intervals.includes('11'));
    case '5':
      return intervals.length >= 4 && chord.quality !== '5' && !isBrazilianNinth;
    case '9':
      return !hasExtension(chord, ['9', 'add9']);
    default:
      return false;
  }
}

function getExtensionIntervals(
  extension: ChordExtension,
  quality: ChordQuality,
  dialect: Dialect,
): Interval[] {
  switch (extension) {
    case '7':
      return [getSeventh(quality)];
    case 'maj7':
      return ['7'];
    case '7+':
      return dialect === 'brazilian' ? ['7'] : ['#5', 'b7'];
    case 'add9':
      return ['9'];
    case 'add11':
      return ['11'];
    case 'add13':
      return ['13'];
    case 'alt':
      return ['#5', 'b7', '#9'];
    case 'no3':
    case 'no5':
      return [];
    default:
      return [extension];
  }
}

/** Returns the intervals that `dialect` adds to the ones that the symbol names. */
function getImpliedIntervals(chord: Chord, dialect: Dialect): Interval[] {
  const hasSixthOrSeventh = hasExtension(chord, ['6', '7', 'maj7', '7+']);
  if (dialect === 'brazilian') return chord.quality === 'dim' && !hasSixthOrSeventh ? ['bb7'] : [];

  const intervals: Interval[] = [];
  if (!hasSixthOrSeventh && hasExtension(chord, ['9', '11', '13'])) intervals.push(getSeventh(chord.quality));
  // C13 and Cmaj13 include the ninth; C7(13) lists all of its tensions.
  if (hasExtension(chord, ['11', '13']) && !/[679]/.test(chord.suffix)) intervals.push('9');
  return intervals;
}

function getSeventh(quality: ChordQuality): Interval {
  return quality === 'dim' ? 'bb7' : 'b7';
}

function hasExtension(chord: Chord, extensions: readonly ChordExtension[]): boolean {
  return chord.extensions.some((extension) => extensions.includes(extension));
}
