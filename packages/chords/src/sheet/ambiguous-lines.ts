import type { ParsedLine } from '../types.ts';
import { readWords } from './chord-line.ts';
import { hasSectionWord, isInstrumental, splitLabel } from './sections.ts';
import { AMBIGUOUS_SECTION_WORDS, AMBIGUOUS_SYMBOLS, SECTION_QUALIFIERS } from './vocabulary.ts';
import type { WordReader } from './words.ts';

// Some lyrics read as chords or as a label by their own text. These rules judge them by the lines around them.

/** A word, then sentence punctuation or a backing vocal: `E...`, `E (a vida toda)`. */
const INTERRUPTED_SENTENCE_PATTERN = /^\s*\w+(?:[,!?…]|\.\.| \(\S+ \S+ \S)/;
/** Words and sentence punctuation, without the number, colon or decoration of a label. */
const SENTENCE_PATTERN = new RegExp(String.raw`^[\p{L}\p{M}\s,.!?…]+$`, 'u');
const PARENTHESES_PATTERN = /\([^()]*\)/g;
const INNER_GAP_PATTERN = /\S(?:\s\s|\t)\s*\S/;
const LOWER_CASE_PATTERN = /[a-zß-ÿ]/;
const MIN_SENTENCE_WORD_COUNT = 3;

/** Returns whether the line above `index` is a chord line that may have lyrics, as that of an intro does not. */
function isUnderChords(lines: readonly ParsedLine[], index: number): boolean {
  const previousLine = lines[index - 1];
  return previousLine?.kind === 'chords' && !isInstrumental(previousLine.section);
}

/** `Em` and `Am` are words only at the start of a sentence. */
function isPossibleWord(text: string, chordIndex: number): boolean {
  if (text[0] !== 'A' && text[0] !== 'E') return false;
  return AMBIGUOUS_SYMBOLS.has(text) && (chordIndex === 0 || !LOWER_CASE_PATTERN.test(text));
}

function countChords(line: ParsedLine | undefined): number {
  return line?.kind === 'chords' ? line.tokens.filter((token) => token.chord).length : 0;
}

/**
 * Returns whether a line whose only word is `A`, `E` or `Em` is sung. It is if it reads as the start of a sentence,
 * or if it completes an alternation of chord lines and lyric lines.
 */
function isOneWordLyric(line: ParsedLine, index: number, lines: readonly ParsedLine[]): boolean {
  const previousLine = lines[index - 1];
  if (previousLine?.kind !== 'chords' || previousLine.section) return false;
  if (countChords(line) !== 1 || lines[index + 1]?.kind === 'lyrics') return false;
  if (INTERRUPTED_SENTENCE_PATTERN.test(line.text) && lines[index - 2]?.kind !== 'chords') return true;
  return (
    countChords(previousLine) === 1 &&
    lines[index - 2]?.kind === 'lyrics' &&
    lines[index + 1]?.kind === 'chords' &&
    lines[index + 2]?.kind === 'lyrics'
  );
}

/** Returns whether a line whose chords could all be words is sung: `E A VIDA`, `A    vida`. */
function isSentence(
  line: ParsedLine,
  index: number,
  lines: readonly ParsedLine[],
  readWord: WordReader,
): boolean {
  const words = readWords(line.text.replace(PARENTHESES_PATTERN, ''), readWord);
  const hasLyricWord = words.some((word) => word.role === 'lyric');
  const hasInstruction = words.some((word) => word.role === 'instruction');
  if (!hasLyricWord && !hasInstruction) return isOneWordLyric(line, index, lines);

  const isUpperCase = !LOWER_CASE_PATTERN.test(line.text);
  const hasGap = INNER_GAP_PATTERN.test(line.text);
  // `E A PONTE` is a lyric, and `E  Riff` is a chord.
  if (!hasLyricWord) return isUpperCase && !hasGap && isUnderChords(lines, index);
  if (isUnderChords(lines, index)) return isUpperCase || !hasGap || countChords(line) === 1;
  return isUpperCase && !hasGap;
}

/** Returns whether the label and one chord of `line` are a sentence with a colon: `Ela me disse: E`. */
function isSentenceWithColon(line: ParsedLine, label: string): boolean {
  const isWords = !line.text.includes('[') && !hasSectionWord(label);
  return isWords && splitLabel(label).length >= MIN_SENTENCE_WORD_COUNT && countChords(line) === 1;
}

/** Returns whether the chord line at `index` is a lyric. */
export function isSungChordLine(
  line: ParsedLine,
  index: number,
  lines: readonly ParsedLine[],
  readWord: WordReader,
): boolean {
  if (line.section) return isUnderChords(lines, index) && isSentenceWithColon(line, line.section.label);
  let chordCount = 0;
  for (const { text, chord } of line.tokens) {
    if (!chord) continue;
    if (!isPossibleWord(text, chordCount)) return false;
    chordCount++;
  }
  if (chordCount === line.tokens.length) return isOneWordLyric(line, index, lines);
  return isSentence(line, index, lines, readWord);
}

/** Returns whether the label at `index` is a lyric: `Outro` under its chords, or inside a stanza. */
export function isSungLabel({ text }: ParsedLine, index: number, lines: readonly ParsedLine[]): boolean {
  const previousKind = lines[index - 1]?.kind;
  if (previousKind !== 'chords' && previousKind !== 'lyrics') return false;
  const isAmbiguousWord = (word: string): boolean =>
    AMBIGUOUS_SECTION_WORDS.has(word) || SECTION_QUALIFIERS.has(word);
  if (!SENTENCE_PATTERN.test(text) || !splitLabel(text).every(isAmbiguousWord)) return false;

  const nextKind = lines[index + 1]?.kind ?? 'blank';
  if (previousKind === 'lyrics') return nextKind === 'blank' || nextKind === 'lyrics';
  const lineAboveChords = lines[index - 2];
  return (
    isUnderChords(lines, index) &&
    lineAboveChords?.kind !== 'chords' &&
    !isInstrumental(lineAboveChords?.section)
  );
}
