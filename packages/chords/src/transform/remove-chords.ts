import { getInlineLyrics } from '../sheet/inline-line.ts';
import type { ParsedLine } from '../types.ts';

const LETTER_PATTERN = /\p{L}/u;

function removeLineChords(line: ParsedLine): ParsedLine | undefined {
  const { kind, section } = line;
  if (kind === 'tablature' || section?.type === 'tablature') return undefined;
  if (kind === 'chords')
    return section && { kind: 'section', text: `[${section.label}]`, tokens: [], section };
  if (kind !== 'inline') return line;
  const { text } = getInlineLyrics(line);
  return LETTER_PATTERN.test(text) ? { ...line, kind: 'lyrics', text, tokens: [] } : undefined;
}

/** Returns the lines that a singer needs: no chords, no tablature and no consecutive blank lines. */
export function removeChords(lines: readonly ParsedLine[]): ParsedLine[] {
  return lines
    .flatMap((line, lineIndex) => {
      const keptLine = removeLineChords(line);
      return keptLine ? { ...keptLine, sourceLineIndex: line.sourceLineIndex ?? lineIndex } : [];
    })
    .filter(
      (line, index, keptLines) =>
        line.kind !== 'blank' || (index > 0 && keptLines[index - 1]?.kind !== 'blank'),
    );
}
