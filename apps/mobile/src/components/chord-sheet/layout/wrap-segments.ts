import type { DisplaySegment, DisplaySymbol } from '@setlist/chords';

import type { RowSegment } from './types.ts';

export interface WrapOptions {
  maxWidth: number;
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
const CHARACTER_PATTERN = /\s*\S\p{M}*\s*|\s+/gu;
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
  const lastWordIndex = words.findLastIndex((word) => word.some((part) => part.text.trim() !== ''));
  if (lastWordIndex === -1) return words;
  const lineEnd = words.slice(lastWordIndex).flat();
  const fitsRow = advancePastAll(ROW_START, lineEnd, options).rowWidth <= options.maxWidth;
  return fitsRow ? [...words.slice(0, lastWordIndex), lineEnd] : words;
}

function breakIntoRows(segments: readonly DisplaySegment[], options: WrapOptions): DisplaySegment[][] {
  const rows: DisplaySegment[][] = [];
  let cursor = ROW_START;

  function appendWord(word: Word): void {
    const row = rows.at(-1);
    const cursorInRow = advancePastAll(cursor, word, options);
    if (row && cursorInRow.rowWidth <= options.maxWidth) {
      row.push(...word);
      cursor = cursorInRow;
      return;
    }
    const cursorInNewRow = advancePastAll(ROW_START, word, options);
    if (cursorInNewRow.rowWidth > options.maxWidth) {
      const characters = word.flatMap((part) => splitSegment(part, CHARACTER_PATTERN));
      if (characters.length > 1) {
        for (const character of characters) appendWord([character]);
        return;
      }
    }
    rows.push(word);
    cursor = cursorInNewRow;
  }

  joinTrailingSymbols(splitIntoWords(segments), options).forEach(appendWord);
  return rows;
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

/** Breaks a line into rows of at most `maxWidth`. A word is split only when it is wider than `maxWidth`. */
export function wrapSegments(segments: readonly DisplaySegment[], options: WrapOptions): RowSegment[][] {
  const singleRow = buildRow(segments, options);
  if (singleRow.width <= options.maxWidth) return [singleRow.segments];
  return breakIntoRows(segments, options).map((parts) => buildRow(parts, options).segments);
}
