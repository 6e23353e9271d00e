import type { LineKind, ParsedLine, Token } from '../types.ts';
import { startsLikeChord } from '../chord/parse-chord.ts';
import { memoize } from '../memoize.ts';
import { BLANKS } from './characters.ts';
import { readBareChords, readChordTokens } from './chord-line.ts';
import { parseDirectiveLine } from './directives.ts';
import { parseInlineLine } from './inline-line.ts';
import { parseBracketLabelLine, parseTextLabelLine } from './labelled-line.ts';
import { isPlainLabel, isPlainText } from './plain-text.ts';
import { createSection, parseBareLabel } from './sections.ts';
import { isFingeringDefinition, isFingeringList, isTablatureLine, isTuningLine } from './tablature.ts';
import type { WordReader } from './words.ts';

const BLANK_PATTERN = new RegExp(`^[${BLANKS}]*$`);
/** The number of notes in a guitar tuning. */
const STRING_COUNT = 6;
const NO_TOKENS: readonly Token[] = [];

export function createPlainLine(kind: LineKind, text: string): ParsedLine {
  return { kind, text, tokens: NO_TOKENS };
}

/** Parses a line that has no chords. */
function parseTextLine(text: string): ParsedLine {
  const section = parseBareLabel(text);
  return section ? { kind: 'section', text, tokens: [], section } : createPlainLine('lyrics', text);
}

/** Parses a label that cannot hold a chord, as most do not. */
function parseSimpleLabelLine(text: string, content: string): ParsedLine | undefined {
  const label = content.slice(1, -1);
  if (!content.endsWith(']') || !isPlainLabel(label)) return undefined;
  return { kind: 'section', text, tokens: [], section: createSection(label.trim()) };
}

/** Parses a line that may mix chords with labels, marks or words. */
function parseMixedLine(text: string, readWord: WordReader): ParsedLine {
  const textLine = parseTextLine(text);
  if (textLine.section) return textLine;
  const labelledLine = parseTextLabelLine(text, readWord);
  if (labelledLine) return labelledLine;
  const tokens = readChordTokens(text, 0, readWord);
  return tokens ? { kind: 'chords', text, tokens } : textLine;
}

/** Parses a line of only chords and spaces. Six chords may be a tuning. */
function parseBareChordLine(text: string, content: string, readWord: WordReader): ParsedLine | undefined {
  if (!startsLikeChord(content)) return undefined;
  const tokens = readBareChords(text, readWord);
  if (!tokens || tokens.length === STRING_COUNT) return undefined;
  return { kind: 'chords', text, tokens };
}

/** Parses a line that no shortcut has settled. */
function parseComplexLine(text: string, readWord: WordReader): ParsedLine {
  const content = text.trim();
  const labelLine = content[0] === '[' ? parseSimpleLabelLine(text, content) : undefined;
  if (labelLine) return labelLine;
  const directiveLine = content.includes('{') ? parseDirectiveLine(text) : undefined;
  if (directiveLine) return directiveLine;
  if (isTablatureLine(content) || isFingeringDefinition(content)) return createPlainLine('tablature', text);
  if (BLANK_PATTERN.test(content)) return createPlainLine('blank', text);
  const bracketLine = content.includes('[')
    ? (parseInlineLine(text, readWord) ?? parseBracketLabelLine(text, readWord))
    : undefined;
  if (bracketLine && bracketLine.kind !== 'chords') return bracketLine;
  if (isTuningLine(content)) return createPlainLine('tablature', text);
  const line = bracketLine ?? parseMixedLine(text, readWord);
  return line.kind === 'chords' && isFingeringList(line) ? createPlainLine('tablature', text) : line;
}

/** Returns the function that classifies each line of one sheet by its own text. */
export function createLineParser(readWord: WordReader): (text: string) => ParsedLine {
  // A sheet repeats its labels, turnarounds and inline chorus, which are its slowest lines to read.
  const parseRepeatedLine = memoize((text: string) => parseComplexLine(text, readWord));
  // The cheap tests, which settle most lines, come first.
  return (text) => {
    const content = text.trim();
    if (content === '') return createPlainLine('blank', text);
    if (content[0] === '#') return createPlainLine('comment', text);
    if (content[1] === '|' && isTablatureLine(content)) return createPlainLine('tablature', text);
    const chordLine = parseBareChordLine(text, content, readWord);
    if (chordLine) return chordLine;
    if (content[0] !== '[' && isPlainText(content)) return parseTextLine(text);
    // The copy gives each line of the sheet its own identity.
    return { ...parseRepeatedLine(text) };
  };
}
