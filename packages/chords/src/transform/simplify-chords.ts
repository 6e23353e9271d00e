import { formatChord, parseChord } from '../chord/parse-chord.ts';
import { getChordIntervals, type Interval } from '../fingerings/intervals.ts';
import type { Dialect } from '../fingerings/types.ts';
import { memoize } from '../memoize.ts';
import type { Chord, ParsedLine } from '../types.ts';
import { renameChords } from './rename-chords.ts';

type SuffixRule = readonly [requiredIntervals: readonly Interval[], suffix: string];

/** The first rule whose intervals a chord has gives its suffix. A chord with no third never gains one. */
function listSuffixRules(dialect: Dialect): SuffixRule[] {
  const isBrazilian = dialect === 'brazilian';
  return [
    [['b3', 'b5', 'bb7'], isBrazilian ? 'º' : 'dim7'],
    [['b3', 'b5', 'b7'], 'm7(b5)'],
    [['b3', 'b5'], isBrazilian ? 'm(b5)' : 'dim'],
    [['b3', 'b7'], 'm7'],
    [['b3'], 'm'],
    [['3', 'b7'], '7'],
    [['3', '#5'], '+'],
    [['3', '7'], isBrazilian ? '7M' : 'maj7'],
    [['3'], ''],
    [['4', 'b7'], isBrazilian ? '7(4)' : '7sus4'],
    [['4'], isBrazilian ? '4' : 'sus4'],
    [['2'], 'sus2'],
  ];
}

/**
 * Returns the triad or seventh chord within `chord`, without its slash bass. A suffix that is already one stays.
 *
 * @example simplifyChord(parseChord('C9/E'), 'international') // C7, but C in the Brazilian dialect
 */
export function simplifyChord(chord: Chord, dialect: Dialect): Chord {
  const intervals = getChordIntervals(chord, dialect);
  const [, suffix = '5'] =
    listSuffixRules(dialect).find(([required]) => required.every((name) => intervals.includes(name))) ?? [];
  const plainChord = parseChord(chord.rootSpelling + suffix);
  if (!plainChord) throw new Error(`suffix must parse, received ${suffix}`);
  const isUnchanged = getChordIntervals(plainChord, dialect).join() === intervals.join();
  return isUnchanged ? { ...chord, bass: undefined, bassSpelling: undefined } : plainChord;
}

export function simplifySheet(lines: readonly ParsedLine[], dialect: Dialect): ParsedLine[] {
  const getPlainChord = memoize((chord: Chord) => simplifyChord(chord, dialect));
  return lines.map((line) =>
    renameChords(line, (writtenChord, col) => {
      const chord = getPlainChord(writtenChord);
      return { text: formatChord(chord), col, chord };
    }),
  );
}
