import type { LineKind, ParsedLine } from '../types.ts';
import { readChordTokens } from './chord-line.ts';
import { parseDirectiveLine } from './directives.ts';
import { readInlineTokens } from './inline-line.ts';
import { createSection, isHeaderLabel, parseBareLabel } from './sections.ts';
import { countFingerings, isTablatureLine, isTuningLine } from './tablature.ts';
import type { WordReader } from './words.ts';

const BLANK_PATTERN = /^[\s\u200b-\u200f\u2060]*$/;
const LEADING_LABEL_PATTERN = /^([\s\u200b]*)(\[([^[\]]+)\]:?|([\p{L}\d][\p{L}\p{M}\d .-]{1,30}):)/u;

function createPlainLine(kind: LineKind, text: string): ParsedLine {
  return { kind, text, tokens: [] };
}

function parseLabelledLine(text: string, readWord: WordReader): ParsedLine | undefined {
  const [prefix, indent = '', labelText = '', bracketLabel, colonLabel = ''] =
    LEADING_LABEL_PATTERN.exec(text) ?? [];
  if (prefix === undefined || readChordTokens(colonLabel, 0, readWord)?.[0]?.chord) return undefined;
  if (isHeaderLabel(colonLabel)) return createPlainLine('lyrics', text);
  const section = createSection((bracketLabel ?? colonLabel).trim());
  const tokens = readChordTokens(text, prefix.length, readWord);
  if (tokens)
    return { kind: 'chords', text, tokens: [{ text: labelText, col: indent.length }, ...tokens], section };
  if (bracketLabel === undefined) return undefined;
  const words = text
    .slice(prefix.length)
    .replace(/\([^()]*\)/g, '')
    .split(/\s+/);
  return {
    kind: words.some((word) => readWord(word).role === 'lyric') ? 'lyrics' : 'section',
    text,
    tokens: [],
    section,
  };
}

function parseUnlabelledLine(text: string, readWord: WordReader): ParsedLine {
  const section = parseBareLabel(text);
  if (section) return { kind: 'section', text, tokens: [], section };
  const tokens = readChordTokens(text, 0, readWord);
  return tokens ? { kind: 'chords', text, tokens } : createPlainLine('lyrics', text);
}

/** Classifies one line by its own text. */
export function parseLine(text: string, readWord: WordReader): ParsedLine {
  if (BLANK_PATTERN.test(text)) return createPlainLine('blank', text);
  if (text.startsWith('#')) return createPlainLine('comment', text);
  const directiveLine = parseDirectiveLine(text);
  if (directiveLine) return directiveLine;
  if (isTablatureLine(text) || isTuningLine(text)) return createPlainLine('tablature', text);
  const inlineTokens = readInlineTokens(text, readWord);
  if (inlineTokens.length > 0) return { kind: 'inline', text, tokens: inlineTokens };
  const line = parseLabelledLine(text, readWord) ?? parseUnlabelledLine(text, readWord);
  const chordCount = line.tokens.filter((token) => token.chord ?? token.isFlagged).length;
  return chordCount > 0 && countFingerings(text) >= chordCount ? createPlainLine('tablature', text) : line;
}
