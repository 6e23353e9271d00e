import type { ParsedLine, Token } from '../types.ts';
import { readChordTokens } from './chord-line.ts';
import type { WordReader } from './words.ts';

const BRACKET_PATTERN = /\[([^[\]]*)\]/g;
const SHORT_TYPO_PATTERN = /^[A-H][a-z]{0,2}$/;

function readBracket(content: string, readWord: WordReader): readonly Token[] {
  if (content.startsWith('*')) return [{ text: content.slice(1), col: 1 }];
  const roles = content.split(/\s+/).map((word) => readWord(word).role);
  if (roles.every((role) => role === 'mark')) return [{ text: content, col: 0 }];
  if (roles[0] === 'lyric' && SHORT_TYPO_PATTERN.test(content))
    return [{ text: content, col: 0, isFlagged: true }];
  // The letter in `[Chorus A]` is part of the label.
  if (roles.includes('lyric') || roles.includes('instruction')) return [];
  return readChordTokens(content, 0, readWord) ?? [];
}

/** Returns the chords, marks (`[N.C.]`) and annotations (`[*softly]`) in the brackets of `text`, but no label. */
export function readInlineTokens(text: string, readWord: WordReader): Token[] {
  const tokens: Token[] = [];
  for (const { 1: content = '', index } of text.matchAll(BRACKET_PATTERN)) {
    for (const token of readBracket(content, readWord)) {
      if (token.text.trim() !== '') tokens.push({ ...token, col: index + 1 + token.col });
    }
  }
  return tokens;
}

export interface InlineLyrics {
  /** The line without the brackets that hold tokens. */
  text: string;
  /** For each token of the line, the index in `text` of the syllable that it belongs over. */
  syllableIndexes: number[];
}

/** Separates the lyrics of an `inline` line from its tokens: `lan[G]tern` is `lantern`, with G at index 3. */
export function getInlineLyrics(line: ParsedLine): InlineLyrics {
  let text = '';
  let sourceIndex = 0;
  const syllableIndexes = line.tokens.map((token) => {
    if (token.col >= sourceIndex) {
      text += line.text.slice(sourceIndex, line.text.lastIndexOf('[', token.col));
      sourceIndex = line.text.indexOf(']', token.col) + 1;
    }
    return text.length;
  });
  return { text: text + line.text.slice(sourceIndex), syllableIndexes };
}
