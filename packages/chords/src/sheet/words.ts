import { MAX_SYMBOL_LENGTH, parseChord } from '../chord/parse-chord.ts';
import { foldText } from '../fold-text.ts';
import { memoize } from '../memoize.ts';
import type { Chord, Token } from '../types.ts';
import { LETTERS } from './characters.ts';
import { splitWord, TRAILING_MARK_PATTERN } from './split-word.ts';
import { INSTRUCTION_WORDS } from './vocabulary.ts';

/** A `mark` is a bar line, a repeat, a number or punctuation. A `lyric` is any word that is nothing else. */
type WordRole = 'chord' | 'mistypedChord' | 'mark' | 'instruction' | 'lyric';

/** The reading of a run of non-blank characters. */
export interface Word {
  text: string;
  role: WordRole;
  /** The word's tokens if it stands on a chord line. Each `col` is an index in `text`. */
  tokens: readonly Token[];
  /** Set if the word is one chord and nothing else. */
  chord?: Chord;
}

export type WordReader = (text: string) => Word;

const LETTER_PATTERN = new RegExp(`[${LETTERS}]`);
const ATTACHED_WORD_PATTERN = new RegExp(`^[${LETTERS}]{3}`);
/** The letters in a number or a fingering: `2nd`, `1a`, `xx0232`, `P2`. */
const NUMBER_LETTERS_PATTERN = /[xX]|P(?=\d)|\d(?:[ao]|st|nd|rd|th)/g;
const PLAIN_WORD_PATTERN = /^(?:[A-Za-zÀ-ÿ][a-zß-ÿ]*|[A-ZÀ-Þ]{3,})$/;
const CHORD_START_PATTERN = /^[(|]*[A-Ha-g]/;
const CHORD_SIGN_PATTERN = /[\d#♯♭º°]|\/[A-Ha-g]b?\)?$|^.b?m?(?:sus[^a-ru-z]?|maj\w?|dim|aug)$|^[A-G]b?mm$/;
const SUFFIX_WORD_PATTERN = /maj|min|dim|aug|sus|add/g;
const LONG_WORD_PATTERN = new RegExp(String.raw`\p{L}{5}|[aeiou]\p{L}{2}`, 'u');
/** Text that is a mistyped chord among chords, and may be a word anywhere else: `Hm`, `Gn`, `bm`, `S7`. */
const POSSIBLE_TYPO_PATTERN = /^(?:[A-H][^\Waeiouhy]{0,3}|[b-dfg]m?|am|[I-Z][#b]?m?\d{1,2})$/;

/** Returns whether `text` starts like a chord and has a sign that words lack: `Cx9`, `H7`, `F#n`, `G/H`. */
function isMistypedChord(text: string): boolean {
  return (
    CHORD_START_PATTERN.test(text) &&
    CHORD_SIGN_PATTERN.test(text) &&
    !LONG_WORD_PATTERN.test(text.replace(SUFFIX_WORD_PATTERN, ' '))
  );
}

function getNonChordRole(text: string): WordRole {
  if (text.length > MAX_SYMBOL_LENGTH) return 'lyric';
  if (!LETTER_PATTERN.test(text.replace(NUMBER_LETTERS_PATTERN, ''))) return 'mark';
  if (INSTRUCTION_WORDS.has(foldText(text).replace(/[^a-z]/g, ''))) return 'instruction';
  return isMistypedChord(text) ? 'mistypedChord' : 'lyric';
}

/** `C-Hold` and `G(softly)` are chords. `B-side` is a lyric, whose B is a chord only on a line of other chords. */
function getSplitWordRole(text: string, tokens: readonly Token[]): WordRole {
  const attachedWords = tokens.filter(
    (token) => !token.chord && ATTACHED_WORD_PATTERN.test(token.text) && text[token.col - 1] !== '(',
  );
  if (attachedWords.some((token) => !INSTRUCTION_WORDS.has(foldText(token.text)))) return 'lyric';
  if (tokens.some((token) => token.chord)) return 'chord';
  return attachedWords.length > 0 ? 'instruction' : 'mark';
}

/** Returns `text` as a word that holds no chord and no flag. */
export function createLyricWord(text: string): Word {
  return { text, role: 'lyric', tokens: [{ text, col: 0 }] };
}

function readWord(text: string): Word {
  const chord = parseChord(text);
  if (chord && (chord.suffix === '' || !TRAILING_MARK_PATTERN.test(text)))
    return { text, role: 'chord', tokens: [{ text, col: 0, chord }], chord };
  const tokens = PLAIN_WORD_PATTERN.test(text) ? undefined : splitWord(text);
  if (tokens) return { text, role: getSplitWordRole(text, tokens), tokens };
  const role = getNonChordRole(text);
  const isFlagged = role === 'mistypedChord' || (role === 'lyric' && POSSIBLE_TYPO_PATTERN.test(text));
  return { text, role, tokens: [isFlagged ? { text, col: 0, isFlagged } : { text, col: 0 }] };
}

/** Returns a reader for one sheet. A sheet repeats its few chords many times, so each word is read once. */
export function createWordReader(): WordReader {
  return memoize(readWord);
}
