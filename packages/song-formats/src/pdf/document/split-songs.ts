import { foldText } from '@setlist/protocol';

import { declaresKey, hasChords } from '../line-kinds.ts';
import type { Line } from '../types.ts';
import { findKeyLine, findTitleStyle, isSongStart } from './title-lines.ts';

/** A heading without chords after it ends here, so that a song of lyrics alone can be followed by another. */
const MAX_HEADING_LINE_COUNT = 5;
const CONTINUATION_PATTERN =
  /\W*(?:\bcont(?:inued|inuacao|'d|\.)?|\b(?:page|pagina|pag\.|p\.) ?\d.*| - \d)\W*$/;

function getHeadingKey(line: Line): string {
  return foldText(line.text).replace(CONTINUATION_PATTERN, '');
}

/** Returns how many lines from `index` on repeat `heading`. The same title in another key is another song. */
function countRepeatedLines(lines: readonly Line[], index: number, heading: readonly Line[]): number {
  const headingKeys = heading.map(getHeadingKey);
  const isRepeated = (line: Line | undefined): boolean =>
    line !== undefined && headingKeys.includes(getHeadingKey(line));
  const keyLine = findKeyLine(lines, index);
  if (keyLine && !isRepeated(keyLine)) return 0;
  let lineCount = 0;
  while (isRepeated(lines[index + lineCount])) lineCount++;
  return lineCount;
}

/** Yields the lines of each song. A page that repeats the heading of its song continues that song without it. */
export function* splitSongs(lines: readonly Line[]): Generator<Line[], void> {
  const titleStyle = findTitleStyle(lines);
  let song: Line[] = [];
  let heading: Line[] = [];
  let hasBody = false;
  let skippedEndIndex = 0;
  for (const [index, line] of lines.entries()) {
    const isPageTop = index > 0 && lines[index - 1]?.pageIndex !== line.pageIndex;
    const startsSong = (hasBody || isPageTop) && isSongStart(lines, index, titleStyle);
    if (startsSong && isPageTop) skippedEndIndex = index + countRepeatedLines(lines, index, heading);
    if (index < skippedEndIndex) continue;
    if (startsSong) {
      yield song;
      song = [];
      heading = [];
      hasBody = false;
    }
    song.push(index === skippedEndIndex ? { ...line, leading: undefined } : line);
    hasBody ||= (hasChords(line) && !declaresKey(line)) || song.length > MAX_HEADING_LINE_COUNT;
    if (!hasBody && !line.parsed.section) heading.push(line);
  }
  if (song.length > 0) yield song;
}
