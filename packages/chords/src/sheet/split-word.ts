import { parseChord } from '../chord/parse-chord.ts';
import type { Token } from '../types.ts';
import { LETTERS } from './characters.ts';

const PUNCTUATION = String.raw`[-–—_|‖¦/\\()[\]{}<>.,;:!?*'"’‘“”´\x60^~=%+&…•·→↓↑¹²³]`;
const REPEAT_MARK = String.raw`(?:[xX×]\d{1,2}|\d{1,2}[xX×])(?!\w)`;
/** No chord, da capo and dal segno. */
const ABBREVIATION = String.raw`(?:N[./]?C|n\.c|D\.[CS])\b\.?`;
/** A repeat mark directly after a chord is a typing error: `Cx9`. */
const MARK_PATTERN = new RegExp(
  String.raw`(?:${PUNCTUATION}|(?<![\w#])(?:${REPEAT_MARK}|${ABBREVIATION}))+`,
  'y',
);
/** A word that is attached to a chord or a mark: `G(hold)`, `C-Hold`. */
const ATTACHED_WORD_PATTERN = new RegExp(String.raw`(?<=[-–—(*_:/.])[${LETTERS}]{3,}`, 'y');
const PUNCTUATION_PATTERN = new RegExp(PUNCTUATION);
/**
 * Endings that `parseChord` accepts but that are marks in a sheet: `G*`, `G7-`. A minus after the root makes the
 * chord minor, and the one in `C7/9-` lowers the ninth.
 */
export const TRAILING_MARK_PATTERN = /(?:[*'"’]|(?<!^[A-G][#b♯♭]?)(?<=[\D7])-)$/;
/** A minus after the root, in a word whose dashes separate or prolong its chords: `G-D-`, `G---`. */
const ROOT_AND_DASH_PATTERN = /^[A-G][#b♯♭]?-$/;
const SEPARATING_DASH_PATTERN = /-[^|),.]/;
/** The most text that one chord can span: up to the next root, unless that is a bass note. */
const CHORD_EXTENT_PATTERN = /[A-G](?:[^A-G[\]|]|[AD](?=[diuJ])){0,24}(?:(?<=\/)[A-G][#b♯♭]?)?/y;
const CAPITALS_PATTERN = /^[A-Z]+$/;
const ROOT_PATTERN = /[A-G]/;

function readText(pattern: RegExp, word: string, col: number): Token | undefined {
  pattern.lastIndex = col;
  const text = pattern.exec(word)?.[0];
  return text === undefined ? undefined : { text, col };
}

function canEndChord(symbol: string, nextCharacter: string, hasSeparatingDash: boolean): boolean {
  if (TRAILING_MARK_PATTERN.test(symbol)) return false;
  if (hasSeparatingDash && ROOT_AND_DASH_PATTERN.test(symbol)) return false;
  // `Am7D7` and `C9-G` are two chords each; `FACE` is a word.
  if (ROOT_PATTERN.test(nextCharacter)) return !symbol.endsWith('-') && !CAPITALS_PATTERN.test(symbol);
  return nextCharacter === '' || PUNCTUATION_PATTERN.test(nextCharacter);
}

function readChord(word: string, col: number, hasSeparatingDash: boolean): Token | undefined {
  const maxLength = readText(CHORD_EXTENT_PATTERN, word, col)?.text.length ?? 0;
  for (let end = col + maxLength; end > col; end--) {
    const text = word.slice(col, end);
    const chord = canEndChord(text, word.charAt(end), hasSeparatingDash) ? parseChord(text) : undefined;
    if (chord) return { text, col, chord };
  }
  return undefined;
}

/**
 * Splits `word` into chords, marks and attached words: `(G-D/F#)2x` is `(`, `G`, `-`, `D/F#` and `)2x`. Each `col` is an index in
 * `word`. Returns undefined if any other text remains, as in `A-ha`.
 */
export function splitWord(word: string): Token[] | undefined {
  const hasSeparatingDash = SEPARATING_DASH_PATTERN.test(word);
  const tokens: Token[] = [];
  for (let col = 0; col < word.length;) {
    const token =
      readText(MARK_PATTERN, word, col) ??
      readChord(word, col, hasSeparatingDash) ??
      readText(ATTACHED_WORD_PATTERN, word, col);
    if (!token) return undefined;
    tokens.push(token);
    col += token.text.length;
  }
  return tokens;
}
