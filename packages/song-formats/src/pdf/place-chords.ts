import type { PositionedText } from './types.ts';

/** The width of a monospace column that keeps proportional text about as wide as it was. */
const PROPORTIONAL_COLUMN_EMS = 0.5;
/** A gap below this width is one space, also in justified text. */
const MAX_SINGLE_SPACE_EMS = 0.8;
const MONOSPACE_TOLERANCE = 0.12;
const TOKEN_PATTERN = /\S+/g;

function getX({ xs, right }: PositionedText, index: number): number {
  return xs[index] ?? right;
}

/** Returns the width of a character if `line` is monospace, and else that of an average one. */
function getColumnWidth(line: PositionedText): number {
  const { text, fontSize } = line;
  let [minWidth, maxWidth, totalWidth, characterCount] = [Infinity, 0, 0, 0];
  for (let index = 0; index < text.length; index++) {
    if (text[index] === ' ') continue;
    const width = getX(line, index + 1) - getX(line, index);
    minWidth = Math.min(minWidth, width);
    maxWidth = Math.max(maxWidth, width);
    totalWidth += width;
    characterCount++;
  }
  const isMonospace = minWidth > fontSize / 3 && maxWidth - minWidth < MONOSPACE_TOLERANCE * fontSize;
  return isMonospace ? totalWidth / characterCount : PROPORTIONAL_COLUMN_EMS * fontSize;
}

/** Returns `line` from `left` on, with as many spaces in each gap as fill its width. */
function expandGaps(line: PositionedText, left: number, columnWidth: number): PositionedText {
  let text = '';
  const xs: number[] = [];
  let right = left;
  for (const { 0: token, index } of line.text.matchAll(TOKEN_PATTERN)) {
    const gap = getX(line, index) - right;
    const isSingleSpace = text !== '' && gap < MAX_SINGLE_SPACE_EMS * line.fontSize;
    const spaceCount = isSingleSpace ? 1 : Math.max(0, Math.round(gap / columnWidth));
    for (let spaceIndex = 0; spaceIndex < spaceCount; spaceIndex++)
      xs.push(right + (gap * spaceIndex) / spaceCount);
    for (let offset = 0; offset < token.length; offset++) xs.push(getX(line, index + offset));
    text += ' '.repeat(spaceCount) + token;
    right = getX(line, index + token.length);
  }
  return { text, xs, right, fontSize: line.fontSize };
}

/** Returns `line` as monospace text without its indent. */
export function formatPositionedText(line: PositionedText): string {
  return expandGaps(line, getX(line, 0), getColumnWidth(line)).text;
}

/** Returns the index of the character of `lyrics` that starts nearest to `x`. It can be past the end. */
export function findNearestIndex(lyrics: PositionedText, x: number, columnWidth: number): number {
  const index = lyrics.xs.findIndex((left, candidate) => x < (left + getX(lyrics, candidate + 1)) / 2);
  return index >= 0 ? index : lyrics.text.length + Math.max(0, Math.round((x - lyrics.right) / columnWidth));
}

/**
 * Returns both lines as monospace text in which each token of `chordLine` is over the character of `lyricLine`
 * that it was drawn over. Where the chords need more columns than their words, spaces are added between words.
 */
export function placeChords(chordLine: PositionedText, lyricLine: PositionedText): [string, string] {
  const columnWidth = getColumnWidth(lyricLine);
  const lyrics = expandGaps(lyricLine, Math.min(getX(chordLine, 0), getX(lyricLine, 0)), columnWidth);
  let chordText = '';
  let lyricText = lyrics.text;
  let previousIndex = -1;
  for (const { 0: token, index: tokenIndex } of chordLine.text.matchAll(TOKEN_PATTERN)) {
    const index = findNearestIndex(lyrics, getX(chordLine, tokenIndex), columnWidth);
    const addedCount = lyricText.length - lyrics.text.length;
    const column = Math.max(index + addedCount, chordText === '' ? 0 : chordText.length + 1);
    const spaceIndex = lyrics.text.lastIndexOf(' ', index);
    if (index < lyrics.text.length && spaceIndex >= Math.max(0, previousIndex)) {
      const splitIndex = spaceIndex + addedCount;
      const padding = ' '.repeat(column - index - addedCount);
      lyricText = lyricText.slice(0, splitIndex) + padding + lyricText.slice(splitIndex);
    }
    chordText = chordText.padEnd(column) + token;
    previousIndex = index;
  }
  return [chordText, lyricText];
}
