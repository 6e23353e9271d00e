import type { ParsedLine } from '../types.ts';
import { parseLine } from './parse-line.ts';
import { AMBIGUOUS_SYMBOLS } from './vocabulary.ts';
import { createWordReader } from './words.ts';

const BLOCK_DIRECTIVE_PATTERN = /^(?:start|end)_of_/;
/** A word, then sentence punctuation or a backing vocal: `E...`, `E (a vida toda)`. */
const INTERRUPTED_SENTENCE_PATTERN = /^\s*\w+(?:[,!?…]|\.\.| \(\S+ \S+ \S)/;

function hasOneChord(line: ParsedLine | undefined): boolean {
  return line?.kind === 'chords' && line.tokens.filter((token) => token.chord).length === 1;
}

/**
 * Returns whether the chord line at `index` is the word `A`, `E` or `Em` sung under the chord line above it. It is
 * if it reads as the start of a sentence, or if it completes an alternation of chord lines and lyric lines.
 */
function isOneWordLyric(line: ParsedLine, index: number, lines: readonly ParsedLine[]): boolean {
  const previousLine = lines[index - 1];
  if (previousLine?.kind !== 'chords' || previousLine.section) return false;
  if (!AMBIGUOUS_SYMBOLS.has(line.tokens[0]?.text ?? '') || !hasOneChord(line)) return false;
  if (lines[index + 1]?.kind === 'lyrics') return false;
  if (INTERRUPTED_SENTENCE_PATTERN.test(line.text) && lines[index - 2]?.kind !== 'chords') return true;
  return (
    hasOneChord(previousLine) &&
    lines[index - 2]?.kind === 'lyrics' &&
    lines[index + 1]?.kind === 'chords' &&
    lines[index + 2]?.kind === 'lyrics'
  );
}

/** Parses a song body into one line per source line. Any text is accepted, and none is lost. */
export function parseSheet(body: string): ParsedLine[] {
  const readWord = createWordReader();
  let isInTablatureBlock = false;
  const lines = body.split('\n').map((text): ParsedLine => {
    const line = parseLine(text, readWord);
    if (line.directive && BLOCK_DIRECTIVE_PATTERN.test(line.directive.name)) {
      isInTablatureBlock = line.directive.name === 'start_of_tab';
    }
    const isTablature = isInTablatureBlock && line.kind !== 'blank' && line.kind !== 'directive';
    return isTablature ? { kind: 'tablature', text, tokens: [] } : line;
  });
  return lines.map((line, index) =>
    line.kind === 'chords' && isOneWordLyric(line, index, lines)
      ? { kind: 'lyrics', text: line.text, tokens: [] }
      : line,
  );
}
