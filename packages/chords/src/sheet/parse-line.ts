import type { LineKind, ParsedLine } from '../types.ts';
import { BLANKS } from './characters.ts';
import { readBareChords, readChordTokens } from './chord-line.ts';
import { parseDirectiveLine } from './directives.ts';
import { parseInlineLine } from './inline-line.ts';
import { parseBracketLabelLine, parseTextLabelLine } from './labelled-line.ts';
import { isPlainText } from './plain-text.ts';
import { createSection, parseBareLabel } from './sections.ts';
import {
  isFingeringDefinition,
  isFingeringList,
  isTablatureLine,
  isTuningLine,
  STRING_COUNT,
} from './tablature.ts';
import type { WordReader } from './words.ts';

const BLANK_PATTERN = new RegExp(`^[${BLANKS}]*$`);
/** Words and an optional number in brackets: `[Verse 2]`. */
const SIMPLE_LABEL_PATTERN = /^\[[A-Za-z][A-Za-zÀ-ÿ -]{4,}(?: \d)?\]$/;

export function createPlainLine(kind: LineKind, text: string): ParsedLine {
  return { kind, text, tokens: [] };
}

/** Parses a line that has no chords. */
function parseTextLine(text: string): ParsedLine {
  const section = parseBareLabel(text);
  return section ? { kind: 'section', text, tokens: [], section } : createPlainLine('lyrics', text);
}

function parseBracketLine(text: string, content: string, readWord: WordReader): ParsedLine | undefined {
  const label = content.slice(1, -1);
  if (SIMPLE_LABEL_PATTERN.test(content) && isPlainText(label.replace(/ \d$/, ''))) {
    return { kind: 'section', text, tokens: [], section: createSection(label.trim()) };
  }
  return parseInlineLine(text, readWord) ?? parseBracketLabelLine(text, readWord);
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

/** Classifies one line by its own text. The cheap tests, which settle most lines, come first. */
export function parseLine(text: string, readWord: WordReader): ParsedLine {
  const content = text.trim();
  if (content === '') return createPlainLine('blank', text);
  if (isPlainText(content)) return parseTextLine(text);
  if (content[0] === '#') return createPlainLine('comment', text);
  const directiveLine = content.includes('{') ? parseDirectiveLine(text) : undefined;
  if (directiveLine) return directiveLine;
  if (isTablatureLine(content) || isFingeringDefinition(content)) return createPlainLine('tablature', text);

  const hasBracket = content.includes('[');
  const tokens = hasBracket ? undefined : readBareChords(text, readWord);
  // Six bare chords may be a tuning.
  if (tokens && tokens.length !== STRING_COUNT) return { kind: 'chords', text, tokens };
  if (BLANK_PATTERN.test(content)) return createPlainLine('blank', text);
  const bracketLine = hasBracket ? parseBracketLine(text, content, readWord) : undefined;
  if (bracketLine && bracketLine.kind !== 'chords') return bracketLine;
  if (isTuningLine(content)) return createPlainLine('tablature', text);
  const line = bracketLine ?? parseMixedLine(text, readWord);
  return line.kind === 'chords' && isFingeringList(line) ? createPlainLine('tablature', text) : line;
}
