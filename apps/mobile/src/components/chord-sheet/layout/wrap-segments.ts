import type { DisplaySegment, DisplaySymbol } from '@setlist/chords';

import { chooseBreaks, type WordSpan } from './choose-breaks.ts';
import type { RowSegment } from './types.ts';

export interface WrapOptions {
  maxWidth: number;
  /** Of the rows after the first. */
  indent: number;
  symbolSpacing: number;
  minJoinerWidth: number;
  measureLyrics: (text: string) => number;
  measureSymbol: (symbol: DisplaySymbol) => number;
}

/** The parts of one word, split where a symbol starts. A row can break only between words. */
type Word = DisplaySegment[];

/** Horizontal positions at the end of a partly filled row. */
interface Cursor {
  lyricsEnd: number;
  /** Where the next symbol can start. */
  symbolEnd: number;
  /** The right edge of the visible content. */
  rowWidth: number;
  previousText: string;
  /** The last symbol stretched the lyrics inside a word. */
  needsJoiner: boolean;
}

const ROW_START: Cursor = { lyricsEnd: 0, symbolEnd: 0, rowWidth: 0, previousText: '', needsJoiner: false };
const WORD_PATTERN = /\s*\S+\s*|\s+/g;
const CHARACTER_PATTERN = new RegExp(String.raw`\s*\S\p{M}*\s*|\s+`, 'gu');
const PHRASE_END_PATTERN = /[,;:.!?]\s*$/;
/** A stretch below this fraction of `minJoinerWidth` does not look like a space. */
const INVISIBLE_STRETCH_RATIO = 0.15;

function isInsideWord(textBefore: string, textAfter: string): boolean {
  return textBefore.slice(-1).trim() !== '' && textAfter.charAt(0).trim() !== '';
}

function advanceCursor(cursor: Cursor, { symbol, text }: DisplaySegment, options: WrapOptions): Cursor {
  const stretch = symbol ? Math.max(0, cursor.symbolEnd - cursor.lyricsEnd) : 0;
  const needsJoiner =
    stretch > options.minJoinerWidth * INVISIBLE_STRETCH_RATIO && isInsideWord(cursor.previousText, text);
  const start = cursor.lyricsEnd + (needsJoiner ? Math.max(stretch, options.minJoinerWidth) : stretch);
  const symbolWidth = symbol ? Math.min(options.measureSymbol(symbol), options.maxWidth) : 0;
  const visibleText = text.trimEnd();
  const visibleWidth = options.measureLyrics(visibleText);
  return {
    lyricsEnd: start + visibleWidth + options.measureLyrics(text.slice(visibleText.length)),
    symbolEnd: symbol ? start + symbolWidth + options.symbolSpacing : cursor.symbolEnd,
    rowWidth: Math.max(cursor.rowWidth, start + symbolWidth, start + visibleWidth),
    previousText: text,
    needsJoiner,
  };
}

function advancePastAll(cursor: Cursor, parts: readonly DisplaySegment[], options: WrapOptions): Cursor {
  return parts.reduce((current, part) => advanceCursor(current, part, options), cursor);
}

function measureWord(word: Word, options: WrapOptions): number {
  return advancePastAll(ROW_START, word, options).rowWidth;
}

function hasText(word: Word): boolean {
  return word.some((part) => part.text.trim() !== '');
}

/** Splits the segment's text into the matches of `pattern`. The first part keeps the symbol. */
function splitSegment({ symbol, text }: DisplaySegment, pattern: RegExp): DisplaySegment[] {
  const texts = text.match(pattern) ?? [''];
  return texts.map((partText, index) => ({ symbol: index === 0 ? symbol : undefined, text: partText }));
}

function splitIntoWords(segments: readonly DisplaySegment[]): Word[] {
  const words: Word[] = [];
  let previousText = '';
  for (const part of segments.flatMap((segment) => splitSegment(segment, WORD_PATTERN))) {
    if (isInsideWord(previousText, part.text)) words.at(-1)?.push(part);
    else words.push([part]);
    previousText = part.text;
  }
  return words;
}

/** Joins the chords that follow the lyrics to the last word where both fit a row, so that they do not wrap alone. */
function joinTrailingSymbols(words: readonly Word[], options: WrapOptions): readonly Word[] {
  const lastWordIndex = words.findLastIndex(hasText);
  if (lastWordIndex === -1 || lastWordIndex === words.length - 1) return words;
  const lineEnd = words.slice(lastWordIndex).flat();
  const fitsRow = measureWord(lineEnd, options) <= options.maxWidth - options.indent;
  return fitsRow ? [...words.slice(0, lastWordIndex), lineEnd] : words;
}

/** Splits `word` between its characters, into pieces that each fill a row. */
function splitWideWord(word: Word, options: WrapOptions): Word[] {
  const pieces: Word[] = [];
  let cursor = ROW_START;
  for (const character of word.flatMap((part) => splitSegment(part, CHARACTER_PATTERN))) {
    const piece = pieces.at(-1);
    cursor = advanceCursor(cursor, character, options);
    if (piece && cursor.rowWidth <= options.maxWidth) {
      piece.push(character);
    } else {
      pieces.push([character]);
      cursor = advanceCursor(ROW_START, character, options);
    }
  }
  return pieces;
}

/** A row is never wider than the span of its words here, because it lacks only the stretch from earlier chords. */
function measureSpans(words: readonly Word[], options: WrapOptions): WordSpan[] {
  const hasLyrics = words.some(hasText);
  let cursor = ROW_START;
  return words.map((word) => {
    const start = word[0]?.symbol ? Math.max(cursor.lyricsEnd, cursor.symbolEnd) : cursor.lyricsEnd;
    cursor = advancePastAll(cursor, word, options);
    return {
      start,
      end: cursor.rowWidth,
      isCounted: !hasLyrics || hasText(word),
      endsPhrase: PHRASE_END_PATTERN.test(cursor.previousText),
    };
  });
}

function breakIntoRows(
  segments: readonly DisplaySegment[],
  options: WrapOptions,
): { rows: DisplaySegment[][]; indent: number } {
  const { maxWidth } = options;
  let words = joinTrailingSymbols(splitIntoWords(segments), options);
  let spans = measureSpans(words, options);
  // The indent gives way to a word that needs the whole row.
  const hasWideWord = spans.some(({ start, end }) => end - start > maxWidth - options.indent);
  if (hasWideWord) {
    words = words.flatMap((word) =>
      measureWord(word, options) > maxWidth ? splitWideWord(word, options) : [word],
    );
    spans = measureSpans(words, options);
  }
  const indent = hasWideWord ? 0 : options.indent;
  const startIndexes = chooseBreaks(spans, maxWidth, indent);
  return {
    rows: startIndexes.map((start, index) => words.slice(start, startIndexes[index + 1]).flat()),
    indent,
  };
}

/** Joins each part that has no symbol to the part before it, so that a long symbol overhangs the next words. */
function buildRow(
  parts: readonly DisplaySegment[],
  options: WrapOptions,
): { segments: RowSegment[]; width: number } {
  const segments: RowSegment[] = [];
  let lastSegment: RowSegment | undefined;
  let cursor = ROW_START;
  for (const part of parts) {
    cursor = advanceCursor(cursor, part, options);
    if (lastSegment && !part.symbol) {
      lastSegment.text += part.text;
      continue;
    }
    if (lastSegment) lastSegment.hasJoiner = cursor.needsJoiner;
    const symbolScale = part.symbol ? Math.min(1, options.maxWidth / options.measureSymbol(part.symbol)) : 1;
    lastSegment = { symbol: part.symbol, text: part.text, hasJoiner: false, symbolScale };
    segments.push(lastSegment);
  }
  if (lastSegment) lastSegment.text = lastSegment.text.trimEnd();
  return { segments, width: cursor.rowWidth };
}

/** Breaks a line into even rows of at most `maxWidth`. A word is split only when it is wider than `maxWidth`. */
export function wrapSegments(
  segments: readonly DisplaySegment[],
  options: WrapOptions,
): { segments: RowSegment[]; indent: number }[] {
  const singleRow = buildRow(segments, options);
  if (singleRow.width <= options.maxWidth) return [{ segments: singleRow.segments, indent: 0 }];
  const { rows, indent } = breakIntoRows(segments, options);
  return rows.map((parts, index) => ({
    segments: buildRow(parts, options).segments,
    indent: index === 0 ? 0 : indent,
  }));
}
