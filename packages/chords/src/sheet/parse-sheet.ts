import type { ParsedLine } from '../types.ts';
import { isSungChordLine, isSungLabel } from './ambiguous-lines.ts';
import { isCommentDirective } from './directives.ts';
import { createLineParser, createPlainLine } from './parse-line.ts';
import { isPossibleString } from './tablature.ts';
import { createWordReader, type WordReader } from './words.ts';

const BLOCK_DIRECTIVE_PATTERN = /^(?:start|end)_of_/;
const REHEARSAL_LETTERS = 'ABCDEFG';
const REHEARSAL_MARK_PATTERN = /^[A-G]'*(?: ?\(?(?:\dx|x\d)\)?)?$/;

/** Turns the lines that continue the staff at `staffIndex`, upward or downward by `step`, into tablature. */
function extendStaff(lines: ParsedLine[], staffIndex: number, step: 1 | -1): void {
  for (let index = staffIndex + step; ; index += step) {
    const line = lines[index];
    if (!line || line.kind === 'tablature' || line.kind === 'blank' || !isPossibleString(line.text)) return;
    lines[index] = createPlainLine('tablature', line.text);
  }
}

/** Corrects, in place, the lines whose kind depends on their neighbours. */
function resolveAmbiguousLines(lines: ParsedLine[], readWord: WordReader): void {
  let index = 0;
  for (const line of lines) {
    const { kind } = line;
    if (kind === 'tablature') {
      extendStaff(lines, index, -1);
      extendStaff(lines, index, 1);
    } else if (
      (kind === 'chords' && isSungChordLine(line, index, lines, readWord)) ||
      (kind === 'section' && isSungLabel(line, index, lines))
    ) {
      lines[index] = createPlainLine('lyrics', line.text);
    }
    index++;
  }
}

/** Applies, in place, what directives say about other lines: tab blocks, and the sequence of rehearsal marks. */
function applyDirectives(lines: ParsedLine[]): void {
  let isInTablatureBlock = false;
  let rehearsalMarkCount = 0;
  lines.forEach((line, index) => {
    const { directive } = line;
    if (!directive) {
      if (isInTablatureBlock && line.kind !== 'blank') lines[index] = createPlainLine('tablature', line.text);
    } else if (BLOCK_DIRECTIVE_PATTERN.test(directive.name)) {
      isInTablatureBlock = directive.name === 'start_of_tab';
    } else if (isCommentDirective(directive) && REHEARSAL_MARK_PATTERN.test(directive.value)) {
      // Rehearsal marks count up from A, so `{c: G}` with no `{c: F}` before it is a chord.
      const letterIndex = REHEARSAL_LETTERS.indexOf(directive.value.charAt(0));
      if (letterIndex > rehearsalMarkCount) return;
      rehearsalMarkCount = Math.max(rehearsalMarkCount, letterIndex + 1);
      lines[index] = { ...line, section: { label: directive.value, type: 'other' } };
    }
  });
}

/** Parses a song body into one line per source line. Any text is accepted, and none is lost. */
export function parseSheet(body: string): ParsedLine[] {
  const readWord = createWordReader();
  const lines = body.split('\n').map(createLineParser(readWord));
  if (body.includes('{')) applyDirectives(lines);
  resolveAmbiguousLines(lines, readWord);
  return lines;
}
