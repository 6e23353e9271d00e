import { isCommentDirective } from '../sheet/directives.ts';
import type { Directive, ParsedLine, Section } from '../types.ts';
import { normalizeText } from './lyrics.ts';
import {
  BRACKET_LABEL_PATTERN,
  getInlineContent,
  getPairedSegments,
  hasLyrics,
  isLyricLineOf,
} from './segments.ts';
import { createSymbol, getAnchoredSymbols } from './symbols.ts';
import { readTablatureBlock } from './tablature-block.ts';
import type { DisplayContent, DisplaySegment, DisplaySymbol } from './types.ts';

export type DirectiveNames = ReadonlyMap<string, string>;

/** One or more source lines that are shown together. */
export interface Block {
  lineCount: number;
  section?: Section;
  content?: DisplayContent;
}

/** ChordPro directives that control a printout and hold no text for the player. */
const FORMATTING_DIRECTIVE_PATTERN =
  /^(?:end_of_|new_)|^(?:np|npp|col|colb|columns|column_break|g|grid|ng|no_grid|pagetype|titles|diagrams)$|(?:font|size|colou?r)$/;

/** Data for other programs and catalogs: custom fields, fingering definitions, image paths and sort keys. */
const DATA_DIRECTIVE_PATTERN = /^x_|^(?:meta|define|chord|image|sorttitle|sortartist|tag)$/;

function createLyrics(sourceSegments: readonly DisplaySegment[]): DisplayContent | undefined {
  const segments = sourceSegments
    .map(({ symbol, text }) => ({
      symbol,
      text: symbol ? normalizeText(text) : normalizeText(text).trimStart(),
    }))
    .filter(({ symbol, text }) => symbol !== undefined || text !== '');
  return segments.length > 0 ? { kind: 'lyrics', segments } : undefined;
}

function createComment(sourceText: string): DisplayContent | undefined {
  const text = normalizeText(sourceText).trim();
  return text === '' ? undefined : { kind: 'comment', text };
}

/** Returns `start_of_chorus` as `Chorus`, and `key` as `Key`. */
export function formatDirectiveName({ name }: Directive): string {
  const words = name.replace(/^start_of_/, '').replaceAll('_', ' ');
  return words.charAt(0).toUpperCase() + words.slice(1);
}

function getDirectiveContent(
  directive: Directive,
  directiveNames?: DirectiveNames,
): DisplayContent | undefined {
  const { name, value } = directive;
  if (FORMATTING_DIRECTIVE_PATTERN.test(name) || DATA_DIRECTIVE_PATTERN.test(name)) return undefined;
  if (isCommentDirective(directive)) return createComment(value);
  const label = directiveNames?.get(name) ?? formatDirectiveName(directive);
  return createComment(label + (value === '' ? '' : `: ${value}`));
}

function listSymbolsAndMarks({ symbol, text }: DisplaySegment): DisplaySymbol[] {
  const marks = (normalizeText(text).match(/\S+/g) ?? []).map((mark) => createSymbol({ text: mark }));
  return symbol ? [symbol, ...marks] : marks;
}

function readInlineLine(line: ParsedLine): Block {
  const { section, segments } = getInlineContent(line);
  if (hasLyrics(segments)) return { lineCount: 1, section, content: createLyrics(segments) };
  return {
    lineCount: 1,
    section,
    content: { kind: 'chords', symbols: segments.flatMap(listSymbolsAndMarks) },
  };
}

function readTablature(lines: readonly ParsedLine[], startIndex: number): Block {
  const block = readTablatureBlock(lines, startIndex);
  return {
    lineCount: block.length,
    section: lines[startIndex]?.section,
    content: { kind: 'tablature', lines: block },
  };
}

function readChordLine(line: ParsedLine, nextLine: ParsedLine | undefined): Block {
  const { section } = line;
  if (nextLine && isLyricLineOf(line, nextLine)) {
    return { lineCount: 2, section, content: createLyrics(getPairedSegments(line, nextLine)) };
  }
  const symbols = getAnchoredSymbols(line, []).map(({ symbol }) => symbol);
  return { lineCount: 1, section, content: { kind: 'chords', symbols } };
}

/** Keeps what follows a bracketed label, such as the repeat mark of `[Chorus] (2x)`. */
function readSectionLine({ text, section }: ParsedLine): Block {
  const remark = BRACKET_LABEL_PATTERN.test(text) ? text.replace(BRACKET_LABEL_PATTERN, '').trim() : '';
  return { lineCount: 1, section: section && { ...section, label: `${section.label} ${remark}` } };
}

function readLyricLine({ text, section }: ParsedLine): Block {
  const lyrics = section ? text.replace(BRACKET_LABEL_PATTERN, '') : text;
  return { lineCount: 1, section, content: createLyrics([{ symbol: undefined, text: lyrics.trimEnd() }]) };
}

/** Reads the block that starts with `line`, which is `lines[lineIndex]`. */
export function readBlock(
  line: ParsedLine,
  lineIndex: number,
  lines: readonly ParsedLine[],
  directiveNames?: DirectiveNames,
): Block {
  const nextLine = lines[lineIndex + 1];
  switch (line.kind) {
    case 'chords':
      return nextLine?.kind === 'tablature' ? readTablature(lines, lineIndex) : readChordLine(line, nextLine);
    case 'tablature':
      return readTablature(lines, lineIndex);
    case 'inline':
      return readInlineLine(line);
    case 'lyrics':
      return readLyricLine(line);
    case 'section':
      return readSectionLine(line);
    case 'comment':
      return { lineCount: 1, content: createComment(line.text.replace(/^#/, '')) };
    case 'directive':
      if (line.section) return { lineCount: 1, section: line.section };
      return { lineCount: 1, content: line.directive && getDirectiveContent(line.directive, directiveNames) };
    case 'blank':
      return { lineCount: 1, content: { kind: 'gap' } };
  }
}
