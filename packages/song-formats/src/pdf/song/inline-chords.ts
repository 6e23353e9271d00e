import { parseChord, parseSheet } from '@setlist/chords';

import { isLarge, splitCells } from '../line-kinds.ts';
import { countMatches } from '../lists.ts';
import { hasLyricWord, hasSameFont, isChordText, joinWords } from '../phrases.ts';
import type { Line, Word } from '../types.ts';

// The text reader knows inline chords in square brackets. PDFs also set them in parentheses, in another font or
// beside the line.

const MIN_INLINE_LINE_COUNT = 3;
const PARENTHESIZED_PATTERN = /\(([A-G][^\s()↓↑]*(?:\([^\s()]*\))?)([↓↑]*)\)/g;

function bracketParenthesizedChords(line: Line): Line {
  const text = line.text.replace(PARENTHESIZED_PATTERN, (match, symbol: string, strums: string) =>
    parseChord(symbol) ? `[${symbol}]${strums}` : match,
  );
  // A title can end with its key.
  return text === line.text || isLarge(line) ? line : { ...line, text };
}

function addBrackets(word: Word): Word {
  return { ...word, text: `[${word.text}]`, xs: [word.left, ...word.xs, word.right] };
}

function bracketWords(line: Line, isChord: (word: Word) => boolean): Line {
  const [firstWord, ...otherWords] = line.words.map((word) =>
    parseChord(word.text) && isChord(word) ? addBrackets(word) : word,
  );
  const phrase = firstWord && joinWords([firstWord, ...otherWords]);
  return phrase && phrase.text !== line.text ? { ...line, ...phrase } : line;
}

function bracketChordsByFont(line: Line): Line {
  if (line.words.every((word) => hasSameFont(word, line))) return line;
  const lyricWords = line.words.filter((word) => !isChordText(word.text));
  return bracketWords(line, (word) => !lyricWords.some((lyricWord) => hasSameFont(word, lyricWord)));
}

/** Finds the chords that stand beside their line, at a tab stop. One `A` or `E` there is a word. */
function bracketChordsBesideLyrics(line: Line): Line {
  const cells = splitCells(line);
  if (cells.length === 1) return line;
  const chordWords = cells
    .filter((cell) => cell.words.every((word) => parseChord(word.text)))
    .flatMap((cell) => cell.words);
  const isArticle = chordWords.length === 1 && /^(?:A|E|Em)$/.test(chordWords[0]?.text ?? '');
  return isArticle ? line : bracketWords(line, (word) => chordWords.includes(word));
}

/** Applies `convertLine` if it finds chords in enough lyric lines to be the song's notation. */
function convertNotation(lines: readonly Line[], convertLine: (line: Line) => Line): readonly Line[] {
  const convertedLines = lines.map((line) => {
    const { kind, section } = line.parsed;
    const canHaveLyrics = kind === 'lyrics' || (kind === 'chords' && !section && hasLyricWord(line));
    const converted = canHaveLyrics ? convertLine(line) : line;
    return converted === line ? line : { ...converted, parsed: parseSheet(converted.text)[0] ?? line.parsed };
  });
  const convertedCount = countMatches([...lines.keys()], (index) => convertedLines[index] !== lines[index]);
  const chordLineCount = countMatches(convertedLines, (line) => line.parsed.kind === 'chords');
  return convertedCount >= Math.max(MIN_INLINE_LINE_COUNT, chordLineCount / 2) ? convertedLines : lines;
}

/** Rewrites the chords on the lyric lines of one page to `[G]`. */
export function bracketInlineChords(lines: readonly Line[]): readonly Line[] {
  return [bracketParenthesizedChords, bracketChordsByFont, bracketChordsBesideLyrics].reduce(
    convertNotation,
    lines,
  );
}
