import type { Token } from '../types.ts';
import { BLANKS } from './characters.ts';
import { AMBIGUOUS_SYMBOLS } from './vocabulary.ts';
import type { Word, WordReader } from './words.ts';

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
  return AMBIGUOUS_SYMBOLS.has(previousWord?.text ?? '') && /^[a-z]/.test(text);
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
  words.forEach((word, index) => {
    if (word.text.startsWith('(')) counts = parenthesizedCounts;
    if (isChordWord(word)) counts.chordCount++;
    else if (isLyricWord(word, words[index - 1])) counts.lyricCount++;
    if (word.text.includes(')')) counts = outerCounts;
    else if (word.text.includes('(')) counts = parenthesizedCounts;
  });
  if (reachesChordShare(parenthesizedCounts)) outerCounts.chordCount += parenthesizedCounts.chordCount;
  return reachesChordShare(outerCounts);
}

/** Returns the tokens of `words`, which are the words of `text` from `startIndex` on. */
export function locateTokens(words: readonly Word[], text: string, startIndex: number): Token[] {
  const tokens: Token[] = [];
  let index = startIndex;
  for (const word of words) {
    index = text.indexOf(word.text, index);
    for (const token of word.tokens) tokens.push({ ...token, col: index + token.col });
    index += word.text.length;
  }
  return tokens;
}

/** Reads the first word of `(A capella)` or `(Em seguida)` as text. */
function resolveArticle(word: Word, nextWord: Word | undefined): Word {
  const { text } = word;
  const isArticle =
    text.startsWith('(') && AMBIGUOUS_SYMBOLS.has(text.slice(1)) && nextWord?.role === 'lyric';
  return isArticle ? { text, role: 'lyric', tokens: [{ text, col: 0 }] } : word;
}

/** Returns the tokens of `text` from `startIndex` on, or undefined if that part is not a chord line. */
export function readChordTokens(text: string, startIndex: number, readWord: WordReader): Token[] | undefined {
  const words = readWords(text.slice(startIndex), readWord);
  if (!words.some(isChordWord)) return undefined;
  const resolvedWords = words.map((word, index) => resolveArticle(word, words[index + 1]));
  return hasEnoughChords(resolvedWords) ? locateTokens(resolvedWords, text, startIndex) : undefined;
}

/** Returns the tokens of `text` if each of its words is one chord, as on most chord lines. */
export function readBareChords(text: string, readWord: WordReader): Token[] | undefined {
  const tokens: Token[] = [];
  let endIndex = 0;
  const hasOnlyChords = text
    .trimStart()
    .match(WORD_PATTERN)
    ?.every((symbol) => {
      const { chord } = readWord(symbol);
      const col = text.indexOf(symbol, endIndex);
      endIndex = col + symbol.length;
      tokens.push({ text: symbol, col, chord });
      return chord !== undefined;
    });
  return hasOnlyChords ? tokens : undefined;
}
