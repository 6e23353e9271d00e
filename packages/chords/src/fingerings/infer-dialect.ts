import type { Chord } from '../types.ts';
import type { Dialect } from './types.ts';

/** Suffix spellings that one dialect uses. `9`, `7+` and `º` are absent because both dialects use them. */
const SUFFIX_PATTERNS: Record<Dialect, readonly RegExp[]> = {
  brazilian: [
    /7M/, // C7M
    /^7?4/, // D4
    /(?<!6)\/\d/, // C7/9, but not C6/9
    /(?:5|9|11|13)[-+]/, // Bm7(5-)
    /\d\((?:4|9|11|13)/, // C7(9)
  ],
  international: [
    /[Mm]aj|^M\d|Δ/, // Cmaj7, CM7
    /sus|add|aug/, // Dsus4, Cadd9
    /^m?(?:7|9|13)[b#]\d/, // Bm7b5
  ],
};

/** Returns the dialect that more of the distinct suffixes in `chords` are written in, or undefined on a tie. */
export function inferDialect(chords: readonly Chord[]): Dialect | undefined {
  const suffixes = [...new Set(chords.map((chord) => chord.suffix))];
  const brazilianCount = countMatchingSuffixes(suffixes, 'brazilian');
  const internationalCount = countMatchingSuffixes(suffixes, 'international');
  if (brazilianCount === internationalCount) return undefined;
  return brazilianCount > internationalCount ? 'brazilian' : 'international';
}

function countMatchingSuffixes(suffixes: readonly string[], dialect: Dialect): number {
  return suffixes.filter((suffix) => SUFFIX_PATTERNS[dialect].some((pattern) => pattern.test(suffix))).length;
}
