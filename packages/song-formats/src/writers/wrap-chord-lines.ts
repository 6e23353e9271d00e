import { listChords, parseSheet, type ParsedLine } from '@setlist/chords';

/** About the number of monospace characters in a chat bubble on a phone. */
const MAX_COLUMN_COUNT = 32;

const AVERAGE_WORD_LENGTH = 5;

/** Returns a column that starts a word and is not inside a chord, near the one that makes the rows equally long. */
function findBreakColumn(chordText: string, lyricText: string): number | undefined {
  const length = Math.max(chordText.length, lyricText.length);
  if (length <= MAX_COLUMN_COUNT) return undefined;
  const equalLength = Math.ceil(length / Math.ceil(length / MAX_COLUMN_COUNT));
  const maxLength = Math.min(MAX_COLUMN_COUNT, equalLength + AVERAGE_WORD_LENGTH);
  const firstWordColumn = lyricText.search(/\S/);
  for (let column = maxLength + 1; column > firstWordColumn; column--) {
    const startsWord = /^ \S/.test(lyricText.slice(column - 1, column + 1));
    const isInsideChord = /^\S\S/.test(chordText.slice(column - 1, column + 1));
    if (startsWord && !isInsideChord) return column;
  }
  return undefined;
}

function wrapPair(chordText: string, lyricText: string): string[] {
  const texts: string[] = [];
  let pair: [string, string] = [chordText.trimEnd(), lyricText.trimEnd()];
  for (let column = findBreakColumn(...pair); column !== undefined; column = findBreakColumn(...pair)) {
    texts.push(pair[0].slice(0, column).trimEnd(), pair[1].slice(0, column).trimEnd());
    pair = [pair[0].slice(column), pair[1].slice(column)];
  }
  return [...texts, ...pair].filter((text) => text !== '');
}

function countChords(texts: readonly string[]): number {
  return listChords(parseSheet(texts.join('\n'))).length;
}

/**
 * Returns the texts of `lines`, with each chord line wrapped together with its lyrics. A chat app would wrap
 * the two separately, which takes the chords away from their syllables.
 */
export function wrapChordLines(lines: readonly ParsedLine[]): string[] {
  return lines.flatMap((line, index) => {
    const nextLine = lines[index + 1];
    if (line.kind === 'lyrics' && lines[index - 1]?.kind === 'chords') return [];
    if (line.kind !== 'chords' || nextLine?.kind !== 'lyrics') return line.text;
    const texts = [line.text, nextLine.text];
    // A tab has no fixed width, and a word such as `Em` that is left alone on a line would read as a chord.
    if (texts.some((text) => text.includes('\t'))) return texts;
    const wrappedTexts = wrapPair(line.text, nextLine.text);
    return countChords(wrappedTexts) === countChords(texts) ? wrappedTexts : texts;
  });
}
