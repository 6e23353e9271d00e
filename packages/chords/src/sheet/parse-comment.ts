import type { ParsedLine } from '../types.ts';
import { locateTokens, readWords } from './chord-line.ts';
import { parseSheet } from './parse-sheet.ts';
import { resolveRemark } from './remarks.ts';
import { createWordReader } from './words.ts';

/** The notes in a comment on the recording, the tuning or the credits keep their names in every key. */
const FIXED_NOTES_PATTERN = /\b(?:original|tun(?:ing|ed)|afina|title|t[ií]tulo|artist)/i;

/** Parses the text of a comment directive. A sentence becomes an `inline` line of the chords that it names. */
export function parseComment(text: string): ParsedLine {
  const [line = { kind: 'blank', text, tokens: [] }] = parseSheet(text);
  if (line.kind !== 'lyrics' || FIXED_NOTES_PATTERN.test(text)) return line;
  const words = resolveRemark(readWords(text, createWordReader()));
  return { kind: 'inline', text, tokens: locateTokens(words, text, 0) };
}
