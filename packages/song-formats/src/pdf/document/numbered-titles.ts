import { countMatches, getDominantValue, splitBefore } from '../lists.ts';
import { hasSameFont, joinWords } from '../phrases.ts';
import type { Line } from '../types.ts';
import { SAMPLE_LINE_COUNT } from './title-lines.ts';

// A dense songbook marks a title only by its number and a bold font, and can run it into the first line of lyrics.

/** The numbers of verses start again before this count. */
const MIN_SONG_COUNT = 8;
const MIN_CONSECUTIVE_SHARE = 0.8;
const NUMBER_PATTERN = /^(\d{1,4})[.):]? \S/;

function getNumber(line: Line): number {
  return Number(NUMBER_PATTERN.exec(line.text)?.[1]);
}

/** Returns the lines that start with consecutive numbers in another font than the lyrics, or none. */
function findNumberedLines(lines: readonly Line[]): Set<Line> {
  const candidates = lines.filter((line) => NUMBER_PATTERN.test(line.text) && line.parsed.kind === 'lyrics');
  const lyricLines = lines.slice(0, SAMPLE_LINE_COUNT).filter((line) => line.parsed.kind === 'lyrics');
  const bodyFontName = getDominantValue(lyricLines, (line) => (line.words.at(-1) ?? line).fontName);
  const numberedLines = candidates.filter((line) => line.words[0]?.fontName !== bodyFontName);
  const numbers = numberedLines.map(getNumber);
  const consecutiveCount = countMatches(
    [...numbers.entries()],
    ([index, number]) => index === 0 || number - 1 === numbers[index - 1],
  );
  const isSequence =
    new Set(numbers).size >= Math.max(MIN_SONG_COUNT, MIN_CONSECUTIVE_SHARE * numbers.length);
  return new Set(
    isSequence && consecutiveCount >= MIN_CONSECUTIVE_SHARE * numbers.length ? numberedLines : [],
  );
}

/** Returns the number of `line` with the first run of words in the number's font. */
function getLeadingTitle(line: Line): Line {
  const [number, ...words] = line.words;
  if (!number) return line;
  const runs = splitBefore(words, (word, previous) => !hasSameFont(word, previous));
  const titleWords = runs.find(([word]) => hasSameFont(word, number)) ?? words;
  return { ...line, ...joinWords([number, ...titleWords]) };
}

/** Marks the numbered titles of a book. A title that is sung is copied above its chords, and stays as lyrics. */
export function markNumberedTitles(lines: readonly Line[]): readonly Line[] {
  const numberedLines = findNumberedLines(lines);
  if (numberedLines.size === 0) return lines;
  const markedLines: Line[] = [];
  for (const line of lines) {
    const isUnderChords =
      markedLines.at(-1)?.parsed.kind === 'chords' && (line.leading ?? Infinity) < 1.5 * line.fontSize;
    if (numberedLines.has(line) && isUnderChords)
      markedLines.splice(-1, 0, { ...getLeadingTitle(line), isTitle: true });
    markedLines.push(numberedLines.has(line) && !isUnderChords ? { ...line, isTitle: true } : line);
  }
  return markedLines;
}
