import type { ParsedLine } from '../types.ts';

// An index counts UTF-16 code units. A column counts the cells of a monospace editor, where authors align chords.

const TAB_WIDTH = 8;
/** Combining accents, the soft hyphen, zero-width characters and the second half of a surrogate pair. */
const ZERO_WIDTH_PATTERN = /[\u0300-\u036f]|[\u00ad\u200b-\u200f\u2060\ufeff\r]|[\udc00-\udfff]/;
/** A character that may not fill exactly one column. */
const IRREGULAR_WIDTH_PATTERN = /[^ -~À-ÿ]/;

function getCharacterWidth(character: string, column: number): number {
  if (character === '\t') return TAB_WIDTH - (column % TAB_WIDTH);
  return character > '~' && ZERO_WIDTH_PATTERN.test(character) ? 0 : 1;
}

/** Returns the number of columns that `text` fills when it starts at `startColumn`. */
export function getTextWidth(text: string, startColumn: number): number {
  if (!IRREGULAR_WIDTH_PATTERN.test(text)) return text.length;
  let column = startColumn;
  for (let index = 0; index < text.length; index++) column += getCharacterWidth(text.charAt(index), column);
  return column - startColumn;
}

/** Returns, for each token of a `chords` line, the column at which its author put it, in any key or notation. */
export function getTokenColumns(line: ParsedLine): number[] {
  let column = 0;
  let index = 0;
  return line.tokens.map((token) => {
    column += getTextWidth(line.text.slice(index, token.col), column);
    index = token.col;
    return column - (token.columnOffset ?? 0);
  });
}

/**
 * Returns, for each token of `chordLine`, the index in `lyricText` of the character that its author put it over.
 * The index is `lyricText.length` for a token past the end of the lyrics.
 */
export function getSyllableIndexes(chordLine: ParsedLine, lyricText: string): number[] {
  const tokenColumns = getTokenColumns(chordLine);
  if (!IRREGULAR_WIDTH_PATTERN.test(lyricText))
    return tokenColumns.map((column) => Math.min(column, lyricText.length));
  let column = 0;
  let index = 0;
  return tokenColumns.map((tokenColumn) => {
    for (; index < lyricText.length; index++) {
      const nextColumn = column + getCharacterWidth(lyricText.charAt(index), column);
      if (nextColumn > tokenColumn) break;
      column = nextColumn;
    }
    return index;
  });
}
