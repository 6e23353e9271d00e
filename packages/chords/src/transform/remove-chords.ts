import { getInlineLyrics } from '../sheet/inline-line.ts';
import type { ParsedLine } from '../types.ts';

const LETTER_PATTERN = new RegExp(String.raw`\p{L}`, 'u');

function removeLineChords(line: ParsedLine): ParsedLine | undefined {
  const { kind, section } = line;
  if (kind === 'tablature' || section?.type === 'tablature') return undefined;
  if (kind === 'chords')
    return section && { kind: 'section', text: `[${section.label}]`, tokens: [], section };
  if (kind !== 'inline') return line;
  const { text } = getInlineLyrics(line);
  return LETTER_PATTERN.test(text) ? { ...line, kind: 'lyrics', text, tokens: [] } : undefined;
}

/** Lyrics take the index of the chord line above them, so that the pair starts at one index in every notation. */
function getSourceLineIndex(lines: readonly ParsedLine[], lineIndex: number): number {
  const previousLine = lines[lineIndex - 1];
  const isPair =
    lines[lineIndex]?.kind === 'lyrics' && previousLine?.kind === 'chords' && !previousLine.section;
  const index = isPair ? lineIndex - 1 : lineIndex;
  return lines[index]?.sourceLineIndex ?? index;
}

/** Returns the lines that a singer needs: no chords, no tablature and no consecutive blank lines. */
export function removeChords(lines: readonly ParsedLine[]): ParsedLine[] {
  return lines
    .flatMap((line, lineIndex) => {
      const keptLine = removeLineChords(line);
      return keptLine ? { ...keptLine, sourceLineIndex: getSourceLineIndex(lines, lineIndex) } : [];
    })
    .filter(
      (line, index, keptLines) =>
        line.kind !== 'blank' || (index > 0 && keptLines[index - 1]?.kind !== 'blank'),
    );
}
