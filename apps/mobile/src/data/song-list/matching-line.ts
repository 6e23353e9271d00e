/** The control characters that FTS5's `snippet` puts around each match. */
export const MATCH_START = '\u0002';
export const MATCH_END = '\u0003';

/** More characters than this before the first match could push it out of the two lines of a narrow row. */
const MAX_LEADING_LENGTH = 36;

export interface TextSpan {
  text: string;
  isMatch: boolean;
}

/** A phrase can match across a line break, so a match is divided between its lines. */
function splitSnippet(snippet: string): TextSpan[][] {
  const lines: TextSpan[][] = [[]];
  const parts = snippet.replaceAll(MATCH_END, MATCH_START).split(MATCH_START);
  parts.forEach((part, partIndex) => {
    part.split('\n').forEach((text, lineOffset) => {
      if (lineOffset > 0) lines.push([]);
      if (text !== '') lines.at(-1)?.push({ text, isMatch: partIndex % 2 === 1 });
    });
  });
  return lines;
}

function countMatchedCharacters(line: readonly TextSpan[]): number {
  return line.reduce((count, span) => count + (span.isMatch ? span.text.length : 0), 0);
}

function truncateLeadingText(line: TextSpan[]): TextSpan[] {
  const [firstSpan, ...otherSpans] = line;
  if (!firstSpan || firstSpan.isMatch || firstSpan.text.length <= MAX_LEADING_LENGTH) return line;
  const lastWords = firstSpan.text.slice(-MAX_LEADING_LENGTH).replace(/^\S*\s/, '');
  return [{ text: `…${lastWords}`, isMatch: false }, ...otherSpans];
}

/** Returns the line of `snippet` with the most matched characters, or no spans when it has no match. */
export function getMatchingLine(snippet: string): TextSpan[] {
  let bestLine: TextSpan[] = [];
  for (const line of splitSnippet(snippet)) {
    if (countMatchedCharacters(line) > countMatchedCharacters(bestLine)) bestLine = line;
  }
  return truncateLeadingText(bestLine);
}
