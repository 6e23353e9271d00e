import type { ParsedLine } from '../types.ts';
import { parseLine } from './parse-line.ts';
import { createWordReader } from './words.ts';

/** Parses a song body into one line per source line. Any text is accepted, and none is lost. */
export function parseSheet(body: string): ParsedLine[] {
  const readWord = createWordReader();
  let isInTablatureBlock = false;
  return body.split('\n').map((text) => {
    const line = parseLine(text, readWord);
    if (line.directive) {
      if (/^(?:start|end)_of_/.test(line.directive.name))
        isInTablatureBlock = line.directive.name === 'start_of_tab';
      return line;
    }
    return isInTablatureBlock && line.kind !== 'blank' ? { kind: 'tablature', text, tokens: [] } : line;
  });
}
