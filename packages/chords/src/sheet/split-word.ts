import { MAX_SYMBOL_LENGTH, parseChord } from '../chord/parse-chord.ts';
import type { Token } from '../types.ts';

const PUNCTUATION = String.raw`[-–—_|‖¦/\\()[\]{}<>.,;:!?*'"’‘“”´\x60^~=%+&…•·→↓↑¹²³𝄆𝄇]`;
const REPEAT_MARK = String.raw`(?:[xX×]\d{1,2}|\d{1,2}[xX×])(?![\p{L}\d])`;
const NO_CHORD = String.raw`(?:N[./]?C|n\.c)\b\.?`;
/** A repeat mark directly after a chord is a typing error: `Cx9`. */
const MARK_PATTERN = new RegExp(`(?:${PUNCTUATION}|(?<![\\w#])(?:${REPEAT_MARK}|${NO_CHORD}))+`, 'uy');
const INSTRUCTION_PATTERN = /(?<=\()\p{L}{3}[\p{L}\p{M}]*/uy;
const PUNCTUATION_PATTERN = new RegExp(PUNCTUATION, 'u');
const CAPITALS_PATTERN = /^[A-Z]+$/;
const ROOT_PATTERN = /[A-G]/;

function readText(pattern: RegExp, word: string, col: number): Token | undefined {
  pattern.lastIndex = col;
  const text = pattern.exec(word)?.[0];
  return text === undefined ? undefined : { text, col };
}

function canEndChord(symbol: string, nextCharacter: string): boolean {
  // The hyphen in `C-G` joins two chords; the one in `C7/9-` alters a tension.
  if (/\D-$|7-$/.test(symbol) || (symbol.endsWith('-') && ROOT_PATTERN.test(nextCharacter))) return false;
  // `Am7D7` is two chords; `FACE` is a word.
  if (ROOT_PATTERN.test(nextCharacter)) return !CAPITALS_PATTERN.test(symbol);
  return nextCharacter === '' || PUNCTUATION_PATTERN.test(nextCharacter);
}

function readChord(word: string, col: number): Token | undefined {
  if (!ROOT_PATTERN.test(word.charAt(col))) return undefined;
  for (let end = Math.min(word.length, col + MAX_SYMBOL_LENGTH); end > col; end--) {
    const text = word.slice(col, end);
    const chord = canEndChord(text, word.charAt(end)) ? parseChord(text) : undefined;
    if (chord) return { text, col, chord };
  }
  return undefined;
}

/**
 * Splits `word` into chords and marks: `(G-D/F#)2x` is `(`, `G`, `-`, `D/F#` and `)2x`. Each `col` is an index in
 * `word`. Returns undefined if any other text remains, as in `A-ha`.
 */
export function splitWord(word: string): Token[] | undefined {
  const tokens: Token[] = [];
  for (let col = 0; col < word.length;) {
    const token =
      readText(MARK_PATTERN, word, col) ?? readChord(word, col) ?? readText(INSTRUCTION_PATTERN, word, col);
    if (!token) return undefined;
    tokens.push(token);
    col += token.text.length;
  }
  return tokens;
}
