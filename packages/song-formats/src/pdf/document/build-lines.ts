import { parseSheet, type ParsedLine } from '@setlist/chords';

import { MIN_TITLE_SCALE } from '../line-kinds.ts';
import { countMatches } from '../lists.ts';
import { groupRows, hasLyricWord, joinWords } from '../phrases.ts';
import type { Line, PageText, Phrase } from '../types.ts';
import { splitColumns } from './columns.ts';

const MIN_INDEX_ENTRY_COUNT = 5;
/** A title, then leader dots or a space, then page numbers; or a number, then a title. */
const INDEX_ENTRY_PATTERN = /^(?:\D{2}.*[ .]\d{1,4}|\d{1,4}\W+\D{3,}|\d.*\. ?\. ?\. ?\d{1,4})$/;
const TITLE_WITH_CHORD_PATTERN = new RegExp(String.raw`^(?:A|E|Em) \p{L}|^\p{L}.* [([][A-G]\S*[)\]]$`, 'u');
const INDEX_LETTER_PATTERN = /^[A-Z]$/;

/** A title such as `Rain [G]`, `Rain (G)` or `A Ponte` would count as a line with chords. */
function isTitleWithChord(row: Phrase, parsed: ParsedLine, fontScale: number): boolean {
  if (fontScale < MIN_TITLE_SCALE || /^\[|:/.test(row.text)) return false;
  const hasOneChord = countMatches(parsed.tokens, (token) => token.chord !== undefined) === 1;
  return hasOneChord && hasLyricWord(row) && TITLE_WITH_CHORD_PATTERN.test(row.text);
}

/** Returns the lines of a page in reading order. */
export function buildLines(
  phrases: readonly Phrase[],
  pageIndex: number,
  { bodyFontSize, height }: PageText,
): Line[] {
  return splitColumns(phrases).flatMap((words) => {
    const rows = groupRows(words).map(joinWords);
    const parsedLines = parseSheet(rows.map((row) => row.text).join('\n'));
    return rows.map((row, index) => {
      const previousRow = rows[index - 1];
      const lyricLine: ParsedLine = { kind: 'lyrics', text: row.text, tokens: [] };
      const parsed = parsedLines[index] ?? lyricLine;
      const fontScale = row.fontSize / bodyFontSize;
      return {
        ...row,
        parsed: isTitleWithChord(row, parsed, fontScale) ? lyricLine : parsed,
        pageIndex,
        pageFraction: row.y / height,
        leading: previousRow && row.y - previousRow.y,
        fontScale,
      };
    });
  });
}

/** Returns whether `lines` are a table of contents or an index, whose headings A to G look like chords. */
export function isIndexPage(lines: readonly Line[]): boolean {
  const otherLines = lines.filter((line) => !INDEX_LETTER_PATTERN.test(line.text));
  const entryCount = countMatches(
    otherLines,
    (line) => line.parsed.kind === 'lyrics' && INDEX_ENTRY_PATTERN.test(line.text),
  );
  if (entryCount >= MIN_INDEX_ENTRY_COUNT && entryCount > otherLines.length / 2) return true;
  const letters = lines.filter((line) => INDEX_LETTER_PATTERN.test(line.text)).map((line) => line.text);
  const isAlphabetical = letters.every((letter, index) => letter > (letters[index - 1] ?? ''));
  return isAlphabetical && letters.length >= MIN_INDEX_ENTRY_COUNT && letters.some((letter) => letter > 'H');
}
