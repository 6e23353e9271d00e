import type { ParsedLine } from '../types.ts';
import { BLANKS, LETTERS } from './characters.ts';
import { readChordTokens, readWords } from './chord-line.ts';
import { createSection, hasSectionWord, isSectionLabel, splitLabel } from './sections.ts';
import { NAME_WORDS, SETTING_WORDS } from './vocabulary.ts';
import type { WordReader } from './words.ts';

const LABEL = String.raw`[\d${LETTERS}][\d .,'/ªº()${LETTERS}-]{1,39}?`;
// In each pattern, group 1 is the label with its punctuation and group 2 is the label alone.
const BRACKET_LABEL_PATTERN = new RegExp(String.raw`^[${BLANKS}]*(\[([^[\]]+)\]:?)`);
const COLON_LABEL_PATTERN = new RegExp(String.raw`^[${BLANKS}]*(\*{0,2}(${LABEL}):)`);
/** The text before the first word that may be a chord: `Intro G D`, `(Solo 2x) Am`. */
const BARE_LABEL_PATTERN = new RegExp(
  String.raw`^[${BLANKS}]*(\(?(${LABEL})\)?)[\s(|-]{1,20}[A-G](?![a-z]{4})`,
);

const UNCLOSED_PARENTHESIS_PATTERN = /\([^)]*$/;
const PARENTHESES_PATTERN = /\([^()]*\)/g;

interface LeadingLabel {
  label: string;
  /** `label` with its brackets or colon. */
  text: string;
}

function matchLabel(pattern: RegExp, lineText: string): LeadingLabel | undefined {
  const match = pattern.exec(lineText);
  return match?.[1] && match[2] ? { text: match[1], label: match[2].trim() } : undefined;
}

function parseChordsAfterLabel(
  text: string,
  label: LeadingLabel,
  readWord: WordReader,
): ParsedLine | undefined {
  const col = text.indexOf(label.text);
  const chordTokens = readChordTokens(text, col + label.text.length, readWord);
  if (!chordTokens) return undefined;
  const tokens = [{ text: label.text, col }, ...chordTokens];
  return { kind: 'chords', text, tokens, section: createSection(label.label) };
}

/** Parses a line that starts with a label in brackets: `[Chorus]`, `[Chorus] (2x)`, `[Intro] G D`. */
export function parseBracketLabelLine(text: string, readWord: WordReader): ParsedLine | undefined {
  const label = matchLabel(BRACKET_LABEL_PATTERN, text);
  if (!label) return undefined;
  const remainder = text.slice(text.indexOf(']') + 1).trim();
  if (remainder !== '') {
    const chordLine = parseChordsAfterLabel(text, label, readWord);
    if (chordLine) return chordLine;
    const words = readWords(remainder.replace(PARENTHESES_PATTERN, ''), readWord);
    if (words.some((word) => word.role === 'lyric')) {
      return { kind: 'lyrics', text, tokens: [], section: createSection(label.label) };
    }
  }
  return { kind: 'section', text, tokens: [], section: createSection(label.label) };
}

/** Returns whether the value after `label` describes the song and is not played: `Title: A`, `Tom: G`. */
function isHeader({ label }: LeadingLabel, text: string, readWord: WordReader): boolean {
  if (hasSectionWord(label)) return false;
  const labelWords = splitLabel(label);
  if (labelWords.some((word) => NAME_WORDS.has(word))) return true;
  if (!labelWords.some((word) => SETTING_WORDS.has(word))) return false;
  const value = text.slice(text.indexOf(':') + 1).replace(PARENTHESES_PATTERN, '');
  const valueTokens = readChordTokens(value, 0, readWord) ?? [];
  return valueTokens.filter((token) => token.chord).length < 2;
}

/** Parses chords after a label that has no brackets: `Solo: Em D`, `Intro G D`. `Tom: G` is text. */
export function parseTextLabelLine(text: string, readWord: WordReader): ParsedLine | undefined {
  const colonLabel = text.includes(':') ? matchLabel(COLON_LABEL_PATTERN, text) : undefined;
  // The colon in `home (or: Am7)` belongs to the parentheses.
  if (colonLabel && !UNCLOSED_PARENTHESIS_PATTERN.test(colonLabel.label)) {
    if (isHeader(colonLabel, text, readWord)) return { kind: 'lyrics', text, tokens: [] };
    const startsWithChord = readWords(colonLabel.label, readWord)[0]?.chord !== undefined;
    const chordLine = startsWithChord ? undefined : parseChordsAfterLabel(text, colonLabel, readWord);
    if (chordLine) return chordLine;
  }
  const bareLabel = matchLabel(BARE_LABEL_PATTERN, text);
  return bareLabel && isSectionLabel(bareLabel.label)
    ? parseChordsAfterLabel(text, bareLabel, readWord)
    : undefined;
}
