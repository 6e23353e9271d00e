import { foldText } from '../fold-text.ts';
import { LETTERS } from './characters.ts';
import { AMBIGUOUS_SYMBOLS, ARTICLES, LETTERED_WORDS } from './vocabulary.ts';
import { createLyricWord, type Word } from './words.ts';

// A remark is prose for the players, beside chords or in a comment. It is not sung, and may name chords.

/** A gap, or a dash or an arrow after a space. */
const SEPARATOR_PATTERN = /\s{2,}|\t|\s(?:<?[-–—=]{1,3}>?|\/\/|[←→*])\s?/g;
/** `A  vida` is a typing error, and `C - Amém` names who sings. */
const WIDE_GAP_PATTERN = /^\s{3}|\t/;
const LONG_WORD_PATTERN = new RegExp(`[${LETTERS}]{3}`);
const LOWER_CASE_WORD_PATTERN = /^[a-zß-ÿ]+$/;
const CAPITALIZED_WORD_PATTERN = /^[A-ZÀ-Þ][a-zß-ÿ]+$/;
const NON_LETTER_PATTERN = /[^a-z]/g;
const QUOTATION_PATTERN = /^["'“‘]/;

/** Returns whether `separator` sets a remark apart from `words`, which precede it on the line. */
function isRemarkSeparator(separator: string, words: readonly Word[]): boolean {
  const symbols = words.flatMap((word) => word.tokens.filter((token) => token.chord));
  const [{ text: firstSymbol } = { text: '' }] = symbols;
  if (symbols.length === 0) return false;
  if (symbols.length > 1 || WIDE_GAP_PATTERN.test(separator)) return true;
  return !ARTICLES.has(firstSymbol) && (firstSymbol.length > 1 || separator.trim() === '');
}

/** Returns the index in `text` of a remark that is set apart after chords. `words` are the words of `text`. */
export function findRemarkIndex(text: string, words: readonly Word[]): number | undefined {
  const lyricIndex = words.findIndex((word) => word.role === 'lyric');
  if (lyricIndex < 1 || !words.slice(lyricIndex).some((word) => LONG_WORD_PATTERN.test(word.text))) {
    return undefined;
  }
  const leadingWords = words.slice(0, lyricIndex);
  const leadingEnd = leadingWords.reduce((end, word) => text.indexOf(word.text, end) + word.text.length, 0);
  const lyricStart = text.indexOf(words[lyricIndex]?.text ?? '', leadingEnd);
  const separator = [...text.slice(0, lyricStart + 1).matchAll(SEPARATOR_PATTERN)].at(-1);
  if (!separator) return undefined;
  const chordWordCount = text.slice(0, separator.index).match(/\S+/g)?.length ?? 0;
  return isRemarkSeparator(separator[0], words.slice(0, chordWordCount)) ? separator.index : undefined;
}

function isProse(word: Word | undefined): boolean {
  return word?.role === 'lyric' || word?.role === 'instruction';
}

function isLetteredWord(word: Word | undefined): boolean {
  return word !== undefined && LETTERED_WORDS.has(foldText(word.text).replace(NON_LETTER_PATTERN, ''));
}

/** Returns whether the capital letter at `index` is part of a name: `part B`, `G string`, `by John D`, `C. Lima`. */
function isNamingLetter(words: readonly Word[], index: number): boolean {
  const previousWord = words[index - 1];
  const nextWord = words[index + 1];
  if (isLetteredWord(previousWord) || isLetteredWord(nextWord)) return true;
  if (index > 1 && previousWord?.role === 'lyric' && CAPITALIZED_WORD_PATTERN.test(previousWord.text))
    return true;
  return words[index]?.text.endsWith('.') === true && CAPITALIZED_WORD_PATTERN.test(nextWord?.text ?? '');
}

/** Returns whether the `A`, `E`, `Em` or `Am` at `index` is a word: `A cappella`, `VOZ E PIANO`, but `hold A twice`. */
function isArticle(words: readonly Word[], index: number): boolean {
  const previousWord = words[index - 1];
  if (previousWord?.role === 'chord' || LOWER_CASE_WORD_PATTERN.test(previousWord?.text ?? '')) return false;
  return isProse(words[index + 1]) || QUOTATION_PATTERN.test(words[index]?.text ?? '');
}

function isNamedChord(word: Word, index: number, words: readonly Word[]): boolean {
  const symbol = word.tokens.find((token) => token.chord)?.text;
  if (word.role !== 'chord' || symbol === undefined) return false;
  if (symbol.length === 1 && isNamingLetter(words, index)) return false;
  return !AMBIGUOUS_SYMBOLS.has(symbol) || !isArticle(words, index);
}

/** Returns the `words` of a remark with the chords that it names, and every other word as plain text. */
export function resolveRemark(words: readonly Word[]): Word[] {
  return words.map((word, index) => (isNamedChord(word, index, words) ? word : createLyricWord(word.text)));
}
