import type { ParsedLine } from '../types.ts';
import { getSyllableIndexes, getTextWidth } from './columns.ts';

export function expandTabs(text: string): string {
  if (!text.includes('\t')) return text;
  let column = 0;
  return text.replace(/\t|[^\t]+/g, (run) => {
    const width = getTextWidth(run, column);
    column += width;
    return run === '\t' ? ' '.repeat(width) : run;
  });
}

/** Adds `columnCount` columns to the lyrics between two chords: at their last space, else as hyphens in the word. */
function padSegment(segment: string, nextCharacter: string, columnCount: number): string {
  const spaceIndex = (segment + nextCharacter).replaceAll('\u00a0', ' ').lastIndexOf(' ');
  if (spaceIndex === -1) return segment + '-'.repeat(columnCount);
  return segment.slice(0, spaceIndex) + ' '.repeat(columnCount) + segment.slice(spaceIndex);
}

/** Moves each syllable of `lyricText` right by as many columns as its chord in `chordLine` has moved. */
function alignLyrics(lyricText: string, chordLine: ParsedLine): string {
  const lyricLength = lyricText.trimEnd().length;
  let alignedText = '';
  let copiedLength = 0;
  let addedColumnCount = 0;
  getSyllableIndexes(chordLine, lyricText).forEach((syllableIndex, tokenIndex) => {
    const { chord, columnOffset = 0 } = chordLine.tokens[tokenIndex] ?? {};
    if (!chord || syllableIndex >= lyricLength) return;
    const columnCount = Math.max(0, columnOffset - addedColumnCount);
    const segment = lyricText.slice(copiedLength, syllableIndex);
    alignedText += padSegment(segment, lyricText.charAt(syllableIndex), columnCount);
    copiedLength = syllableIndex;
    addedColumnCount += columnCount;
  });
  return alignedText + lyricText.slice(copiedLength);
}

function hasMovedChords({ tokens }: ParsedLine): boolean {
  for (const token of tokens) if (token.columnOffset) return true;
  return false;
}

/**
 * Returns the text of `lines`; `formatSheet(parseSheet(body))` is `body`. Where longer chord names have pushed a
 * chord to the right, the lyrics below are padded so that it stays over its syllable.
 */
export function formatSheet(lines: readonly ParsedLine[]): string {
  const texts: string[] = [];
  let previousLine: ParsedLine | undefined;
  for (const line of lines) {
    if (line.kind === 'lyrics' && previousLine && hasMovedChords(previousLine)) {
      texts.push(alignLyrics(expandTabs(line.text), previousLine));
    } else texts.push(line.text);
    previousLine = line;
  }
  return texts.join('\n');
}
