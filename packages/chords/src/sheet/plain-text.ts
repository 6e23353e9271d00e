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
const SYNTAX = String.raw`${POSSIBLE_CHORD}|[\d[{#–—${ZERO_WIDTH_SPACES}]|--`;
/** The usual characters of lyrics, none of which starts any syntax. */
const LYRIC_CHARACTERS = "a-z I-ZÀ-ÿ,.'";
/** Hermes matches a run of one class several times faster than it tries `SYNTAX` at every index. */
const PLAIN_TEXT_PATTERN = new RegExp(
  `^[${LYRIC_CHARACTERS}]*(?:(?![${LYRIC_CHARACTERS}]|${SYNTAX})[^][${LYRIC_CHARACTERS}]*)*$`,
);
/** After an article, the words decide: `A cappella` is a label, and `E hold` is not. */
const LABEL_PATTERN = /^(?!(?:A|Em?) )([A-Za-z][A-Za-zÀ-ÿ -]{4,})(?: \d)?$/;

/**
 * Returns whether `text` has nothing that could be a chord, a bracket, a directive or tablature. This shortcut
 * settles most lyric lines without reading their words. A line that fails it may still be lyrics.
 */
export function isPlainText(text: string): boolean {
  return PLAIN_TEXT_PATTERN.test(text);
}

/** Returns whether the `content` of a bracket is words and an optional number, and so holds no chord: `Verse 2`. */
export function isPlainLabel(content: string): boolean {
  const words = LABEL_PATTERN.exec(content)?.[1];
  return words !== undefined && isPlainText(words);
}
