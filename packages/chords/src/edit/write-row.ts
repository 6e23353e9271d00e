import { formatBracket } from '../display/convert-body.ts';
import { formatSymbol, isMark } from '../display/symbols.ts';
import { getTextWidth } from '../sheet/columns.ts';
import { readEditableSheet } from './read-editable-sheet.ts';
import type { ChordStyle, EditableRow, PlacedSymbol } from './types.ts';

const LAST_LETTER_PATTERN = new RegExp(String.raw`\p{L}\p{M}*(?=[^\p{L}]*$)`, 'u');
const CHORD_GAP_WIDTH = 2;

function writeInline(row: EditableRow): EditableRow {
  const { labelSource, lyrics, symbols } = row;
  const segments = symbols.map(
    (symbol, index) =>
      formatBracket(symbol) + lyrics.slice(symbol.lyricIndex, symbols[index + 1]?.lyricIndex),
  );
  const source = labelSource + lyrics.slice(0, symbols[0]?.lyricIndex) + segments.join('');
  return { ...row, source, style: 'inline' };
}

/** Widens the lyrics between two chords with padding that the reader removes: spaces, or underscores in a word. */
function padSegment(segment: string, nextCharacter: string, columnCount: number): string {
  if (columnCount <= 0) return segment;
  const spaceIndex = (segment + nextCharacter).lastIndexOf(' ');
  if (spaceIndex === -1) return segment.replace(LAST_LETTER_PATTERN, `$&${'_'.repeat(columnCount)}`);
  return segment.slice(0, spaceIndex) + ' '.repeat(columnCount) + segment.slice(spaceIndex);
}

function writeAbove(row: EditableRow): EditableRow {
  const sourceLyrics = row.lyrics;
  let chordText = row.labelSource;
  let lyrics = '';
  let copiedLength = 0;
  const symbols = row.symbols.map((symbol): PlacedSymbol => {
    const chordWidth = getTextWidth(chordText, 0);
    const minColumn = chordText === '' ? 0 : chordWidth + 1;
    const segment = sourceLyrics.slice(copiedLength, symbol.lyricIndex);
    const syllable = sourceLyrics.charAt(symbol.lyricIndex);
    copiedLength = symbol.lyricIndex;
    lyrics += syllable
      ? padSegment(segment, syllable, minColumn - getTextWidth(lyrics + segment, 0))
      : segment;
    const trailingColumn = syllable ? 0 : (symbol.column ?? chordWidth + CHORD_GAP_WIDTH);
    const column = Math.max(minColumn, getTextWidth(lyrics, 0), trailingColumn);
    chordText += ' '.repeat(column - chordWidth) + formatSymbol(symbol);
    return { ...symbol, lyricIndex: lyrics.length, column };
  });
  lyrics += sourceLyrics.slice(copiedLength);
  const source = [chordText, lyrics].filter((text) => text !== '').join('\n');
  return { ...row, source, lyrics, symbols, style: 'above' };
}

function describeChords({ lyrics, symbols }: EditableRow): string {
  const chords = symbols.filter((symbol) => !isMark(symbol));
  return JSON.stringify([
    lyrics.trim(),
    chords.map(({ text, lyricIndex }) => [text, lyrics.slice(lyricIndex)]),
  ]);
}

/** Returns whether the reader finds the lyrics of `row` in its source, with each chord on its syllable. */
function isReadBack(row: EditableRow): boolean {
  if (row.symbols.length === 0) return true;
  const [readRow, ...otherRows] = readEditableSheet(row.source).rows;
  return readRow !== undefined && otherRows.length === 0 && describeChords(readRow) === describeChords(row);
}

/**
 * Returns `row` with the `source` that its symbols now need, or undefined if no text would read back as them. A row
 * that a chord line cannot express, such as two chords on one letter, is written inline.
 */
export function writeRow(row: EditableRow, sheetStyle: ChordStyle): EditableRow | undefined {
  const writers = (row.style ?? sheetStyle) === 'above' ? [writeAbove, writeInline] : [writeInline];
  return writers.map((write) => write(row)).find(isReadBack);
}
