import { MAX_SYMBOL_LENGTH, parseChord } from '../chord/parse-chord.ts';
import { foldText } from '../fold-text.ts';
import type { Token } from '../types.ts';
import { splitWord } from './split-word.ts';
import { INSTRUCTION_WORDS } from './vocabulary.ts';

/** A `mark` is a bar line, a repeat, a number or punctuation. A `lyric` is any word that is nothing else. */
export type WordRole = 'chord' | 'mistypedChord' | 'mark' | 'instruction' | 'lyric';

/** The reading of a run of non-blank characters. */
export interface Word {
  role: WordRole;
  /** Each `col` is an index in the word. */
  tokens: readonly Token[];
}

export type WordReader = (text: string) => Word;

const LETTERS_PATTERN = /[\p{L}\p{M}]+/gu;
const NUMBER_PATTERN = /^[^\p{L}]*(?:[xX]|\d(?:[ªºao]|st|nd|rd|th)|[xX][\dxX]{3,6})?[^\p{L}]{0,8}$/u;
const CHORD_START_PATTERN = /^[(|]*[A-H]/;
const CHORD_SIGN_PATTERN = /[\d#♯♭º°]|\/[A-Ha-g]b?\)?$|^[A-H]b?m?(?:sus|maj|dim|aug)\w?$/;
const SUFFIX_WORD_PATTERN = /maj|min|dim|aug|sus|add/g;
const LONG_WORD_PATTERN = /\p{L}{5}/u;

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
  if (NUMBER_PATTERN.test(text)) return 'mark';
  if (text.match(LETTERS_PATTERN)?.every((part) => INSTRUCTION_WORDS.has(foldText(part))))
    return 'instruction';
  return isMistypedChord(text) ? 'mistypedChord' : 'lyric';
}

function readWord(text: string): Word {
  const chord = parseChord(text);
  if (chord) return { role: 'chord', tokens: [{ text, col: 0, chord }] };
  const tokens = splitWord(text);
  if (tokens) return { role: tokens.some((token) => token.chord) ? 'chord' : 'mark', tokens };
  const role = getNonChordRole(text);
  return { role, tokens: [role === 'mistypedChord' ? { text, col: 0, isFlagged: true } : { text, col: 0 }] };
}

/** Returns a reader for one sheet. A sheet repeats its few chords many times, so each word is read once. */
export function createWordReader(): WordReader {
  const wordsByText = new Map<string, Word>();
  return (text) => {
    let word = wordsByText.get(text);
    if (!word) {
      word = readWord(text);
      wordsByText.set(text, word);
    }
    return word;
  };
}
