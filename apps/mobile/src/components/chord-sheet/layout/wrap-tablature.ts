import type { MonospaceLine } from '@setlist/chords';

type Staff = readonly MonospaceLine[];

export const STRING_LINE_PATTERN = /--|\|-/;
/** A string's name and its opening bar line, such as `e|` or `F#:`. */
const STRING_NAME_PATTERN = /^\s*(?:[A-Ga-g][#b]?\s*)?[|:]*/;
const NOTE_PATTERN = /[^-|\s]/;

/** Returns the columns from `start` to `end`, after the first `nameLength` ones, which name the strings. */
function sliceStaff(staff: Staff, nameLength: number, start: number, end: number): Staff {
  if (start === nameLength) {
    return staff.map((line) => ({
      ...line,
      text: line.text.slice(0, end),
      symbols: line.symbols?.filter(({ column }) => column < end),
    }));
  }
  return staff.map(({ text, isChordLine, symbols }) => ({
    isChordLine,
    text:
      (STRING_LINE_PATTERN.test(text) ? text.slice(0, nameLength) : '').padEnd(nameLength) +
      text.slice(start, end),
    symbols: symbols
      ?.filter(({ column }) => column >= start && column < end)
      .map((symbol) => ({ ...symbol, column: symbol.column - start + nameLength })),
  }));
}

/** Returns the highest column from `min` to `max` that satisfies `isMatch`. */
function findLastColumn(min: number, max: number, isMatch: (column: number) => boolean): number | undefined {
  for (let column = max; column >= min; column--) if (isMatch(column)) return column;
  return undefined;
}

export function getColumnCount(staff: Staff): number {
  return Math.max(...staff.map(({ text }) => text.length));
}

/**
 * Breaks `staff` after bar lines into staves of at most `maxColumnCount` columns, each with the string names.
 * A wider bar stays whole, unless `splitsWideBars` lets it break between two notes.
 */
export function wrapTablature(staff: Staff, maxColumnCount: number, splitsWideBars: boolean): Staff[] {
  const columnCount = getColumnCount(staff);
  if (columnCount <= maxColumnCount) return [staff];
  const strings = staff.filter(({ text }) => STRING_LINE_PATTERN.test(text));
  const nameLength = Math.max(
    0,
    ...strings.map(({ text }) => STRING_NAME_PATTERN.exec(text)?.[0].length ?? 0),
  );
  if (strings.length === 0 || maxColumnCount <= nameLength) return [staff];

  const isBetweenNotes = (column: number): boolean =>
    staff.every(({ text }) => !NOTE_PATTERN.test(text.charAt(column - 1)));
  const isAfterBarLine = (column: number): boolean =>
    strings.every(({ text }) => text[column - 1] === '|' && text[column] === '-') && isBetweenNotes(column);

  function findEnd(start: number): number {
    const maxEnd = start + maxColumnCount - nameLength;
    if (maxEnd >= columnCount) return columnCount;
    const end =
      findLastColumn(start + 1, maxEnd, isAfterBarLine) ??
      (splitsWideBars ? findLastColumn(start + 1, maxEnd, isBetweenNotes) : undefined);
    if (end !== undefined) return end;
    let barEnd = maxEnd;
    while (barEnd < columnCount && !isAfterBarLine(barEnd)) barEnd += 1;
    return barEnd;
  }

  const staves: Staff[] = [];
  for (let start = nameLength; start < columnCount;) {
    const end = findEnd(start);
    // Authors pad their staves to one length, and the padding needs no staff of its own.
    const isPadding =
      staves.length > 0 &&
      end === columnCount &&
      staff.every(({ text }) => !NOTE_PATTERN.test(text.slice(start)));
    if (!isPadding) staves.push(sliceStaff(staff, nameLength, start, end));
    start = end;
  }
  return staves;
}
