import { listChords, parseSheet, type ParsedLine } from '@setlist/chords';

/** About the number of monospace characters in a chat bubble on a phone. */
const MAX_COLUMN_COUNT = 32;
/** A word such as `Em` that is left alone on a row would read as a chord, so narrower rows are tried too. */
const COLUMN_COUNTS = [MAX_COLUMN_COUNT, 26, 20];
const AVERAGE_WORD_LENGTH = 5;

/** A chord line and the lyrics under it, which are empty for chords that stand alone. */
type LinePair = readonly [chordText: string, lyricText: string];

function isInsideToken(text: string, column: number): boolean {
  return /^\S\S/.test(text.slice(column - 1, column + 1));
}

/** Returns a column that is not inside a chord, near the one that makes the rows equally long. */
function findBreakColumn([chordText, lyricText]: LinePair, columnCount: number): number | undefined {
  const length = Math.max(chordText.length, lyricText.length);
  if (length <= columnCount) return undefined;
  const equalLength = Math.ceil(length / Math.ceil(length / columnCount));
  const maxLength = Math.min(columnCount, equalLength + AVERAGE_WORD_LENGTH);
  const columns = Array.from({ length: maxLength }, (_, index) => maxLength - index).filter(
    (column) => !isInsideToken(chordText, column),
  );
  const startsWord = (column: number): boolean => /^ \S/.test(lyricText.slice(column - 1, column + 1));
  return (
    columns.find((column) => column >= lyricText.length || startsWord(column)) ??
    columns.find((column) => !isInsideToken(lyricText, column)) ??
    columns[0]
  );
}

function removeIndent([chordText, lyricText]: LinePair): LinePair {
  const indent = Math.min(...[chordText, lyricText].filter(Boolean).map((text) => text.search(/\S/)));
  return [chordText.slice(indent), lyricText.slice(indent)];
}

function wrapPair(firstPair: LinePair, columnCount: number): string[] {
  const texts: string[] = [];
  let pair = firstPair;
  for (let column = findBreakColumn(pair, columnCount); column; column = findBreakColumn(pair, columnCount)) {
    texts.push(pair[0].slice(0, column).trimEnd(), pair[1].slice(0, column).trimEnd());
    pair = removeIndent([pair[0].slice(column), pair[1].slice(column)]);
  }
  return [...texts, ...pair].filter((text) => text !== '');
}

function countChords(texts: readonly string[]): number {
  return listChords(parseSheet(texts.join('\n'))).length;
}

/**
 * Returns the texts of `lines`, which have no tabs, with each chord line wrapped together with its lyrics. A chat
 * app would wrap the two separately, which takes the chords away from their syllables.
 */
export function wrapChordLines(lines: readonly ParsedLine[]): string[] {
  return lines.flatMap((line, index) => {
    const nextLine = lines[index + 1];
    if (line.kind === 'lyrics' && lines[index - 1]?.kind === 'chords') return [];
    if (line.kind !== 'chords' || nextLine?.kind === 'tablature') return line.text;
    const pair: LinePair = [line.text.trimEnd(), nextLine?.kind === 'lyrics' ? nextLine.text.trimEnd() : ''];
    const texts = pair.filter(Boolean);
    if (texts.every((text) => text.length <= MAX_COLUMN_COUNT)) return texts;
    const wrappings = COLUMN_COUNTS.map((columnCount) => wrapPair(pair, columnCount));
    return wrappings.find((wrapping) => countChords(wrapping) === countChords(texts)) ?? texts;
  });
}
