import type { Token } from '../types.ts';
import { BLANKS } from './characters.ts';
import { findRemarkIndex, resolveRemark } from './remarks.ts';
import { AMBIGUOUS_SYMBOLS, ARTICLES } from './vocabulary.ts';
import { createLyricWord, type Word, type WordReader } from './words.ts';

const MIN_CHORD_SHARE = 0.6;
const WORD_PATTERN = new RegExp(`[^${BLANKS}]+`, 'g');

interface WordCounts {
  chordCount: number;
  lyricCount: number;
}

/** Reads each run of non-blank characters in `text`. */
export function readWords(text: string, readWord: WordReader): Word[] {
  return text.match(WORD_PATTERN)?.map(readWord) ?? [];
}

export function isChordWord({ role }: Word): boolean {
  return role === 'chord' || role === 'mistypedChord';
}

/** An instruction counts as a lyric after an article or conjunction: `A ponte`, `E pausa`. */
function isLyricWord({ role, text }: Word, previousWord: Word | undefined): boolean {
  if (role !== 'instruction') return role === 'lyric';
  return ARTICLES.has(previousWord?.text ?? '') && /^[a-z]/.test(text);
}

function reachesChordShare({ chordCount, lyricCount }: WordCounts): boolean {
  return chordCount / (chordCount + lyricCount) >= MIN_CHORD_SHARE;
}

/**
 * Returns whether at least 60% of the `words` that could be lyrics are chords. A mistyped chord counts as a chord.
 * Text in parentheses counts only if it is chords, so `(let it ring)` does not.
 */
function hasEnoughChords(words: readonly Word[]): boolean {
  const outerCounts = { chordCount: 0, lyricCount: 0 };
  const parenthesizedCounts = { chordCount: 0, lyricCount: 0 };
  let counts = outerCounts;
  let previousWord: Word | undefined;
  for (const word of words) {
    if (word.text[0] === '(') counts = parenthesizedCounts;
    if (isChordWord(word)) counts.chordCount++;
    else if (isLyricWord(word, previousWord)) counts.lyricCount++;
    if (word.text.includes(')')) counts = outerCounts;
    else if (word.text.includes('(')) counts = parenthesizedCounts;
    previousWord = word;
  }
  if (reachesChordShare(parenthesizedCounts)) outerCounts.chordCount += parenthesizedCounts.chordCount;
  return reachesChordShare(outerCounts);
}

/** Returns the tokens of `words`, which are the words of `text` from `startIndex` on. */
export function locateTokens(words: readonly Word[], text: string, startIndex: number): Token[] {
  const tokens: Token[] = [];
  let index = startIndex;
  for (const word of words) {
    index = text.indexOf(word.text, index);
    if (word.chord) tokens.push({ text: word.text, col: index, chord: word.chord });
    else for (const token of word.tokens) tokens.push({ ...token, col: index + token.col });
    index += word.text.length;
  }
  return tokens;
}

/** Reads the first word of `(A capella)` or `(Em seguida)` as text. */
function resolveArticle(word: Word, nextWord: Word | undefined): Word {
  const { text } = word;
  const isArticle =
    nextWord?.role === 'lyric' && text.startsWith('(') && AMBIGUOUS_SYMBOLS.has(text.slice(1));
  return isArticle ? createLyricWord(text) : word;
}

/** On a line that has `Em-`, the dash of `G-` separates chords too, and does not make G minor. */
function resolveDashes(words: Word[], readWord: WordReader): Word[] {
  if (!words.some(({ role, text }) => role === 'chord' && text.endsWith('m-'))) return words;
  return words.map((word) => {
    if (word.chord?.suffix !== '-' || word.chord.bassSpelling) return word;
    const root = readWord(word.chord.rootSpelling);
    return { text: word.text, role: 'chord', tokens: [...root.tokens, { text: '-', col: root.text.length }] };
  });
}

/** Returns the words of `text` if it is chords and then a remark that is set apart: `G  C   drums come in`. */
function readChordsAndRemark(text: string, words: readonly Word[], readWord: WordReader): Word[] | undefined {
  const remarkIndex = findRemarkIndex(text, words);
  if (remarkIndex === undefined) return undefined;
  const chordWords = readWords(text.slice(0, remarkIndex), readWord);
  return [...chordWords, ...resolveRemark(words.slice(chordWords.length))];
}

/** Returns the tokens of `text` from `startIndex` on, or undefined if that part is not a chord line. */
export function readChordTokens(text: string, startIndex: number, readWord: WordReader): Token[] | undefined {
  const chordText = text.slice(startIndex);
  const words = readWords(chordText, readWord);
  if (!words.some(isChordWord)) return undefined;
  const separatedWords = chordText.includes('m-') ? resolveDashes(words, readWord) : words;
  const resolvedWords = words.some((word) => word.role === 'lyric')
    ? separatedWords.map((word, index) => resolveArticle(word, words[index + 1]))
    : separatedWords;
  const lineWords = hasEnoughChords(resolvedWords)
    ? resolvedWords
    : readChordsAndRemark(chordText, resolvedWords, readWord);
  return lineWords && locateTokens(lineWords, text, startIndex);
}

/** Returns the tokens of `text` if it is only chords and spaces, as most chord lines are. */
export function readBareChords(text: string, readWord: WordReader): Token[] | undefined {
  const tokens: Token[] = [];
  const length = text[text.length - 1] === '\r' ? text.length - 1 : text.length;
  // On Hermes, this loop finds the words in a third of the time of a pattern.
  for (let col = 0; col < length; col++) {
    if (text[col] === ' ') continue;
    let end = col + 1;
    while (end < length && text[end] !== ' ') end++;
    const symbol = text.slice(col, end);
    // Other words are not worth reading here.
    const chord = symbol >= 'A' && symbol < 'H' ? readWord(symbol).chord : undefined;
    if (!chord) return undefined;
    tokens.push({ text: symbol, col, chord });
    col = end;
  }
  return tokens;
}
