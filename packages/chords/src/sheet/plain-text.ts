import { SUFFIX_PARTS } from '../chord/spellings.ts';
import { LETTERS, ZERO_WIDTH_SPACES } from './characters.ts';

/** The letters that a suffix can start with: `m`, `sus`, `maj`. */
const SUFFIX_LETTERS = new Set(
  SUFFIX_PARTS.flatMap((part) => part.spellings)
    .filter((spelling) => !/\d/.test(spelling))
    .flatMap((spelling) => spelling.match(`^[${LETTERS}]+`) ?? []),
);
const CHORD_ENDING = `(?:bo?)?(?:${[...SUFFIX_LETTERS].join('|')}){0,3}(?![${LETTERS}])`;
/** The rest of `A`, `E` or `Em` when words follow it. */
const ARTICLE_ENDING = `(?:(?<=A)|(?<=E)m?) (?:[a-zß-ÿ]|[${LETTERS}]{3,20} [${LETTERS}])`;
const POSSIBLE_CHORD = `[A-H](?<![${LETTERS}].)(?!${ARTICLE_ENDING})${CHORD_ENDING}`;
const SYNTAX_PATTERN = new RegExp(String.raw`${POSSIBLE_CHORD}|[\d[{#–—${ZERO_WIDTH_SPACES}]|--`);

/**
 * Returns whether `text` has nothing that could be a chord, a bracket, a directive or tablature. This shortcut
 * settles most lyric lines without reading their words. A line that fails it may still be lyrics.
 */
export function isPlainText(text: string): boolean {
  return !SYNTAX_PATTERN.test(text);
}
