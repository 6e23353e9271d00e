import { getTextWidth, getTokenColumns } from '../sheet/columns.ts';
import { getInlineLyrics } from '../sheet/inline-line.ts';
import { listChords } from '../sheet/list-tokens.ts';
import { parseSheet } from '../sheet/parse-sheet.ts';
import type { ParsedLine, Section } from '../types.ts';
import { addChordPadding, removeChordPadding } from './chord-padding.ts';
import { normalizeText } from './lyrics.ts';
import { getInlineContent, getPairedSegments, hasLyrics, isLyricLineOf } from './segments.ts';
import { formatSymbol, getAnchoredSymbols, isMark } from './symbols.ts';
import type { DisplaySegment, DisplaySymbol } from './types.ts';

const NO_CHORD_PATTERN = /^N\.?C\.?$/;

function formatLabel(section: Section | undefined): string[] {
  return section ? [`[${section.label}]`] : [];
}

/** Returns whether the reader finds all the chords of `line`, and no other chord or label, in `convertedTexts`. */
function keepsChords(line: ParsedLine, convertedTexts: readonly string[]): boolean {
  const convertedLines = parseSheet(convertedTexts.join('\n'));
  return (
    convertedLines.some(({ tokens }) => tokens.length > 0) &&
    convertedLines.every(({ section }) => !section) &&
    listChords(convertedLines).length === listChords([line]).length
  );
}

/** A mark other than `N.C.` becomes a ChordPro annotation, so that it is read as neither a chord nor a label. */
export function formatBracket(symbol: DisplaySymbol): string {
  const isAnnotation = isMark(symbol) && !NO_CHORD_PATTERN.test(symbol.text);
  return `[${isAnnotation ? '*' : ''}${formatSymbol(symbol)}]`;
}

/** A chord past the end of the lyrics follows a space, unless it is in the column right after them. */
function formatInlineLyrics(chordLine: ParsedLine, lyricLine: ParsedLine): string {
  const segments = removeChordPadding(getPairedSegments(chordLine, lyricLine));
  const lastLyricIndex = segments.findLastIndex((segment) => segment.text !== '');
  const endsWithChord = getTokenColumns(chordLine).includes(getTextWidth(lyricLine.text.trimEnd(), 0));
  const firstSpacedIndex = lastLyricIndex + (endsWithChord ? 2 : 1);
  return segments
    .map(
      ({ symbol, text }, index) =>
        (index >= firstSpacedIndex ? ' ' : '') + (symbol ? formatBracket(symbol) : '') + text,
    )
    .join('');
}

function formatInlineChords(line: ParsedLine): string {
  return getAnchoredSymbols(line, [])
    .map(({ symbol }) => (isMark(symbol) && !hasLyrics([symbol]) ? symbol.text : formatBracket(symbol)))
    .join(' ');
}

function formatChordsOverLyrics(line: ParsedLine, segments: readonly DisplaySegment[]): string[] {
  const paddedSegments = addChordPadding(
    segments.map(({ symbol, text }) => ({ symbol, text: normalizeText(text) })),
  );
  // `segments` omit the space in `home [G]`.
  const trailingGapWidth = getInlineLyrics(line).text.endsWith(' ') ? 1 : 0;
  let chordText = '';
  let lyricText = '';
  let lyricColumn = 0;
  for (const { symbol, text } of paddedSegments) {
    const column = lyricColumn + (text === '' ? trailingGapWidth : 0);
    if (symbol) chordText += `${' '.repeat(Math.max(0, column - chordText.length))}${formatSymbol(symbol)} `;
    lyricText += text;
    lyricColumn += getTextWidth(text, lyricColumn);
  }
  return [chordText.trimEnd(), lyricText.trimEnd()];
}

function formatChordsAlone(segments: readonly DisplaySegment[]): string {
  return segments
    .flatMap(({ symbol, text }) => [symbol ? formatSymbol(symbol) : '', text.trim()])
    .filter((text) => text !== '')
    .join('  ');
}

function convertLines(body: string, convert: (lines: readonly ParsedLine[]) => string[]): string {
  const lineEnding = body.includes('\r\n') ? '\r\n' : '\n';
  return convert(parseSheet(body.replaceAll('\r\n', '\n'))).join(lineEnding);
}

/**
 * Rewrites each chord line of `body` in inline form: `[G]Walking down`. A chord line above tablature is kept, and
 * so is one that would lose a chord.
 */
export function convertToInlineChords(body: string): string {
  return convertLines(body, (lines) => {
    let mergedLineIndex: number | undefined;
    return lines.flatMap((line, lineIndex) => {
      const nextLine = lines[lineIndex + 1];
      if (lineIndex === mergedLineIndex) return [];
      if (line.kind !== 'chords' || nextLine?.kind === 'tablature') return line.text;
      const lyricLine = nextLine && isLyricLineOf(line, nextLine) ? nextLine : undefined;
      const text = lyricLine ? formatInlineLyrics(line, lyricLine) : formatInlineChords(line);
      if (!keepsChords(line, [text])) return line.text;
      if (lyricLine) mergedLineIndex = lineIndex + 1;
      return [...formatLabel(line.section), text];
    });
  });
}

/**
 * Rewrites each inline line of `body` as a chord line over a lyric line. A line that would be read differently in
 * that form is kept: the lyric of `[G]Em` would become a chord.
 */
export function convertToChordsOverLyrics(body: string): string {
  return convertLines(body, (lines) =>
    lines.flatMap((line, lineIndex) => {
      if (line.kind !== 'inline') return line.text;
      const { section, segments } = getInlineContent(line);
      const texts = hasLyrics(segments)
        ? formatChordsOverLyrics(line, segments)
        : [formatChordsAlone(segments)];
      // The blank line keeps chords that stand alone from being read as the chords of the next line.
      if (texts.length === 1 && lines[lineIndex + 1]?.kind === 'lyrics') texts.push('');
      return keepsChords(line, texts) ? [...formatLabel(section), ...texts] : line.text;
    }),
  );
}
