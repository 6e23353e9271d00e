import { startsLikeChord } from '../chord/parse-chord.ts';
import type { ParsedLine, Token } from '../types.ts';
import { isChordWord, locateTokens, readChordTokens, readWords } from './chord-line.ts';
import { isPlainLabel, isPlainText } from './plain-text.ts';
import { resolveRemark } from './remarks.ts';
import { hasSectionWord, splitLabel } from './sections.ts';
import { AMBIGUOUS_SYMBOLS, LETTERED_WORDS } from './vocabulary.ts';
import type { Word, WordReader } from './words.ts';

const BRACKET_PATTERN = /\[[^[\]]*\]/g;
const LETTER_PATTERN = new RegExp(String.raw`\p{L}`, 'u');
/** Verse, pre-chorus, chorus or bridge with a number. `C2` and `B2` are chords. */
const SHORT_LABEL_PATTERN = /^(?:[I-Z]\d|[A-H][13])$/;
const LEADING_LETTER_PATTERN = /^(?:[A-G]|Em)[ -]/;
const TRAILING_LETTER_PATTERN = /[^:] [A-G]\d?(?: |$)/;

/** Returns whether `content` is a label that starts with a letter: `B Section`, `A - Verse`, `A cappella`. */
function isLetteredLabel(content: string, words: readonly Word[], startsLine: boolean): boolean {
  if (!LEADING_LETTER_PATTERN.test(content)) return false;
  if ((startsLine && hasSectionWord(content)) || splitLabel(content).some((word) => LETTERED_WORDS.has(word)))
    return true;
  return AMBIGUOUS_SYMBOLS.has(content.charAt(0)) && words.some((word) => word.role === 'lyric');
}

/** Returns the words of a bracket that has text beside its chords: `C-Hold`, `G let ring`, `Intro: G D`. */
function readAnnotatedChords(content: string, words: readonly Word[], readWord: WordReader): Word[] {
  const [firstWord, ...otherWords] = words;
  if (firstWord?.tokens[0]?.chord) return [firstWord, ...resolveRemark(otherWords)];
  // One letter after other words names a section: `Chorus A`.
  const chordText = content.slice(content.indexOf(':') + 1).trim();
  const hasSectionLetter = hasSectionWord(content) && TRAILING_LETTER_PATTERN.test(content);
  const isLabel = hasSectionLetter && words.filter(isChordWord).length === 1;
  return !isLabel && readChordTokens(chordText, 0, readWord) ? [...words] : [];
}

/** Returns the tokens of the bracket whose `content` starts at index `col` of `text`. A label has none. */
function readBracket(content: string, text: string, col: number, readWord: WordReader): Token[] {
  if (content.length > 1 && content.startsWith('*')) return [{ text: content.slice(1), col: col + 1 }];
  if (content.length === 2 && SHORT_LABEL_PATTERN.test(content) && text.trim() === `[${content}]`) return [];
  const chord = startsLikeChord(content) ? readWord(content).chord : undefined;
  if (chord) return [{ text: content, col, chord }];
  const isOnSyllable = LETTER_PATTERN.test(text.charAt(col + content.length + 1));
  if (!isOnSyllable && isPlainLabel(content)) return [];
  const words = readWords(content, readWord);
  if (!isOnSyllable && isLetteredLabel(content, words, text.search(/\S/) === col - 1)) return [];
  if (words.every((word) => isChordWord(word) || word.role === 'mark')) return locateTokens(words, text, col);
  const chordWords = readAnnotatedChords(content, words, readWord);
  if (chordWords.length > 0) return locateTokens(chordWords, text, col);
  const word = words.length === 1 ? words[0] : undefined;
  if (word?.role !== 'lyric') return [];
  return isOnSyllable || word.tokens[0]?.isFlagged ? [{ text: content, col, isFlagged: true }] : [];
}

/** Returns whether the text outside the brackets of `line` is chords too, as in `G  [C]  D`. */
function hasChordsOutsideBrackets(line: ParsedLine, readWord: WordReader): boolean {
  const lyrics = getInlineLyrics(line).text;
  const tokens = isPlainText(lyrics) ? undefined : readChordTokens(lyrics, 0, readWord);
  return tokens?.some((token) => token.chord && !AMBIGUOUS_SYMBOLS.has(token.text)) ?? false;
}

/** Parses a line that has chords, marks (`[N.C.]`) or annotations (`[*softly]`) in brackets. */
export function parseInlineLine(text: string, readWord: WordReader): ParsedLine | undefined {
  let endIndex = 0;
  const tokens: Token[] = [];
  for (const bracket of text.match(BRACKET_PATTERN) ?? []) {
    const index = text.indexOf(bracket, endIndex);
    endIndex = index + bracket.length;
    for (const token of readBracket(bracket.slice(1, -1), text, index + 1, readWord)) tokens.push(token);
  }
  if (tokens.length === 0) return undefined;
  const line: ParsedLine = { kind: 'inline', text, tokens };
  return hasChordsOutsideBrackets(line, readWord) && readChordTokens(text, 0, readWord) ? undefined : line;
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
