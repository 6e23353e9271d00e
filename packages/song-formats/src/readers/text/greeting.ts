import type { ParsedLine } from '@setlist/chords';

import { parseHeaderLine } from './header-line.ts';
import { isTitleCase, readNameLine } from './name-line.ts';

const MAX_GREETING_LINE_COUNT = 3;
/** A sentence that addresses the band, or announces what follows. */
const ADDRESS_PATTERN =
  /:$|^gente[,!]|^(?:hi|hey|hello) (?:all|team)\b|\b(?:pessoal|galera|cifra|guys|folks)\b/i;

/** Returns whether `line` reads as part of a message, and not as a name or as music. */
function isMessageLine(line: ParsedLine): boolean {
  return line.kind === 'blank' || (line.kind === 'lyrics' && !isTitleCase(line.text));
}

function isBoldTitleAboveField(lines: readonly ParsedLine[], index: number): boolean {
  const title = readNameLine(lines[index]);
  const hasField = lines.slice(index + 1, index + 3).some((line) => parseHeaderLine(line.text));
  return title?.decoration === 'bold' && title.doubt === 0 && hasField;
}

function isNameBelowAddress(lines: readonly ParsedLine[], index: number): boolean {
  const hasAddress = lines.slice(0, index).some((line) => ADDRESS_PATTERN.test(line.text));
  return hasAddress && lines[index - 1]?.kind === 'blank' && readNameLine(lines[index])?.doubt === 0;
}

/** Returns `lines` from the title on, if the sender wrote a greeting above it. */
export function skipGreeting(lines: readonly ParsedLine[]): readonly ParsedLine[] {
  const titleIndex = lines
    .slice(0, MAX_GREETING_LINE_COUNT + 1)
    .findIndex(
      (_, index) =>
        lines.slice(0, index).every(isMessageLine) &&
        (isBoldTitleAboveField(lines, index) || isNameBelowAddress(lines, index)),
    );
  return lines.slice(Math.max(titleIndex, 0));
}
