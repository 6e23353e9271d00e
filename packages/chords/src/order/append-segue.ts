import { createPlainLine } from '../sheet/parse-line.ts';
import type { ParsedLine } from '../types.ts';

const OPENING_ROW_COUNT = 3;

/** Returns the first rows of music in `lines`. A chord line and its lyrics are one row. */
function getOpeningLines(lines: readonly ParsedLine[]): ParsedLine[] {
  const openingLines: ParsedLine[] = [];
  let rowCount = 0;
  for (const [index, line] of lines.entries()) {
    const previousLine = lines[index - 1];
    const isPairedLyrics = line.kind === 'lyrics' && previousLine?.kind === 'chords' && !previousLine.section;
    if (rowCount === OPENING_ROW_COUNT && !isPairedLyrics) break;
    if (line.kind === 'tablature' || line.section?.type === 'tablature') continue;
    openingLines.push(line);
    const isMusic = line.kind === 'chords' || line.kind === 'lyrics' || line.kind === 'inline';
    if (isMusic && !isPairedLyrics) rowCount++;
  }
  return openingLines;
}

export interface Segue {
  /** Names the next song. */
  label: string;
  /** Names its key and capo. It can be empty. */
  remark: string;
  /** The next song, as arranged for the player. */
  lines: readonly ParsedLine[];
}

/**
 * Returns the arranged `lines` of a song, followed by the opening of the next one. `sourceLineCount` is the length of
 * the sheet before it was arranged, so the added lines have the same indexes in every notation.
 */
export function appendSegue(
  lines: readonly ParsedLine[],
  sourceLineCount: number,
  segue: Segue,
): ParsedLine[] {
  const addedLines: ParsedLine[] = [
    { ...createPlainLine('section', ''), section: { label: segue.label, type: 'other', isSegue: true } },
    createPlainLine('comment', segue.remark),
    ...getOpeningLines(segue.lines),
  ];
  return [
    ...lines,
    ...addedLines.map((line, index) => ({ ...line, sourceLineIndex: sourceLineCount + index })),
  ];
}
