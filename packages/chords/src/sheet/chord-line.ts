import type { Token } from '../types.ts';
import { AMBIGUOUS_SYMBOLS } from './vocabulary.ts';
import type { WordReader } from './words.ts';

const MIN_CHORD_SHARE = 0.6;
const WORD_PATTERN = /[^\s\u200b-\u200f\u2060]+/g;

interface WordCounts {
  chordCount: number;
  lyricCount: number;
}

function hasEnoughChords({ chordCount, lyricCount }: WordCounts): boolean {
  return chordCount / (chordCount + lyricCount) >= MIN_CHORD_SHARE;
}

/** Returns the tokens of `text` from `startIndex` on, if at least 60% of the words that could be lyrics are chords. */
export function readChordTokens(text: string, startIndex: number, readWord: WordReader): Token[] | undefined {
  const tokens: Token[] = [];
  const outerCounts = { chordCount: 0, lyricCount: 0 };
  const parenthesizedCounts = { chordCount: 0, lyricCount: 0 };
  let counts = outerCounts;
  for (const match of text.slice(startIndex).matchAll(WORD_PATTERN)) {
    const word = readWord(match[0]);
    if (match[0].startsWith('(')) counts = parenthesizedCounts;
    const isAfterArticle = AMBIGUOUS_SYMBOLS.has(tokens.at(-1)?.text ?? '') && /^[a-z]/.test(match[0]);
    if (word.role === 'chord' || word.role === 'mistypedChord') counts.chordCount++;
    if (word.role === 'lyric' || (word.role === 'instruction' && isAfterArticle)) counts.lyricCount++;
    if (match[0].includes(')')) counts = outerCounts;
    for (const token of word.tokens) tokens.push({ ...token, col: startIndex + match.index + token.col });
  }
  if (hasEnoughChords(parenthesizedCounts)) outerCounts.chordCount += parenthesizedCounts.chordCount;
  return hasEnoughChords(outerCounts) ? tokens : undefined;
}
