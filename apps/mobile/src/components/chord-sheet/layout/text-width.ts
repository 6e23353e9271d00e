import { formatSymbol, splitRaisedSuffix, type DisplaySymbol } from '@setlist/chords';

import { RAISED_SUFFIX_SCALE, type SheetMetrics } from './sheet-metrics.ts';

export type FontWeight = 'regular' | 'bold';

const FIRST_ASCII_CODE = 0x20;
const TABLE_LENGTH = 0x2030;
const UNITS_PER_EM = 100;

// Advance widths of the bundled Inter for U+0020 to U+007E, in hundredths of an em, rounded up.
// `*` has the width of the wider glyph that Inter substitutes beside a capital or a digit.
const REGULAR_ASCII_WIDTHS = [
  29, 29, 47, 64, 65, 99, 65, 30, 37, 37, 64, 67, 29, 46, 29, 37, 64, 41, 61, 62, 65, 60, 63, 57, 62, 63, 29,
  31, 67, 67, 67, 52, 97, 69, 66, 74, 73, 61, 60, 75, 75, 27, 58, 68, 57, 91, 76, 77, 64, 77, 65, 65, 65, 75,
  69, 99, 69, 68, 63, 37, 37, 37, 48, 46, 33, 57, 62, 58, 62, 59, 38, 62, 60, 25, 25, 55, 25, 88, 60, 60, 62,
  62, 38, 53, 33, 60, 57, 82, 55, 57, 56, 43, 34, 43, 67,
];
const BOLD_ASCII_WIDTHS = [
  24, 34, 56, 65, 66, 102, 68, 34, 38, 38, 67, 68, 34, 47, 34, 39, 68, 44, 63, 65, 68, 63, 65, 59, 66, 65, 34,
  35, 68, 68, 68, 56, 102, 75, 67, 74, 73, 61, 59, 76, 75, 29, 59, 72, 57, 94, 77, 78, 65, 78, 66, 66, 67, 74,
  75, 104, 74, 74, 67, 38, 39, 38, 49, 48, 37, 59, 64, 59, 64, 60, 40, 64, 63, 28, 28, 59, 28, 92, 63, 62, 64,
  64, 41, 57, 37, 63, 60, 86, 59, 61, 58, 47, 38, 47, 68,
];

/** Upper bounds, in both weights, for frequent characters outside ASCII. */
const PUNCTUATION_WIDTHS = { '‘’¡': 34, 'ªº°–´': 50, '“”¿': 56, '\u2007': 68 };

/** Upper bound for other characters in the table's range, such as Greek and Cyrillic. */
const UNKNOWN_LETTER_WIDTH = 110;
/** Upper bound for a UTF-16 code unit above the table's range: CJK, symbols and emoji from fallback fonts. */
const UNKNOWN_SYMBOL_WIDTH = 140;

const ACCENTED_LATIN_RANGE = { start: 0xc0, end: 0x180 };
const COMBINING_MARK_RANGE = { start: 0x300, end: 0x370 };

function buildWidthTable(asciiWidths: readonly number[]): Uint8Array {
  const table = new Uint8Array(TABLE_LENGTH).fill(UNKNOWN_LETTER_WIDTH);
  table.set(asciiWidths, FIRST_ASCII_CODE);
  table.fill(0, COMBINING_MARK_RANGE.start, COMBINING_MARK_RANGE.end);
  for (let code = ACCENTED_LATIN_RANGE.start; code < ACCENTED_LATIN_RANGE.end; code++) {
    const baseLetterCode = String.fromCharCode(code).normalize('NFD').charCodeAt(0);
    table[code] = asciiWidths[baseLetterCode - FIRST_ASCII_CODE] ?? UNKNOWN_LETTER_WIDTH;
  }
  for (const [characters, width] of Object.entries(PUNCTUATION_WIDTHS)) {
    for (const character of characters) table[character.charCodeAt(0)] = width;
  }
  return table;
}

const WIDTH_TABLES: Record<FontWeight, Uint8Array> = {
  regular: buildWidthTable(REGULAR_ASCII_WIDTHS),
  bold: buildWidthTable(BOLD_ASCII_WIDTHS),
};

/** Returns an upper estimate of the width of `text` in Inter, in the unit of `fontSize`. Kerning is ignored. */
export function measureText(text: string, weight: FontWeight, fontSize: number): number {
  const table = WIDTH_TABLES[weight];
  let units = 0;
  for (let index = 0; index < text.length; index++) {
    units += table[text.charCodeAt(index)] ?? UNKNOWN_SYMBOL_WIDTH;
  }
  return (units * fontSize) / UNITS_PER_EM;
}

export function measureSymbol(symbol: DisplaySymbol, { chord, flagPadding }: SheetMetrics): number {
  const fullWidth = measureText(formatSymbol(symbol), 'bold', chord.fontSize);
  if (symbol.isFlagged) return fullWidth + 2 * flagPadding;
  const raisedSuffix = splitRaisedSuffix(symbol)?.suffix ?? '';
  return fullWidth - measureText(raisedSuffix, 'bold', chord.fontSize * (1 - RAISED_SUFFIX_SCALE));
}
