import { parseHeaderLine } from '../readers/text/header-line.ts';
import { splitBefore } from './lists.ts';
import { MIN_SPACE_EMS, hasSameFont, joinWords } from './phrases.ts';
import type { Line, Phrase, Word } from './types.ts';

/** A heading is at least this much larger than the body, unless other evidence marks it. */
export const MIN_HEADING_SCALE = 1.12;
/** Chords and section labels can be as large as a heading, but they stay below this scale. */
export const MIN_TITLE_SCALE = 1.25;
const MIN_CELL_GAP_EMS = 1.2;

export function hasChords(line: Line): boolean {
  return line.parsed.tokens.some((token) => token.chord);
}

/** Returns whether `text`, which is `line` or a part of it, is larger than the body of the page. */
export function isLarge(line: Line, text: Phrase = line): boolean {
  return (line.fontScale * text.fontSize) / line.fontSize >= MIN_HEADING_SCALE;
}

function isTabStop(word: Word, previous: Word): boolean {
  return word.left - previous.right > MIN_CELL_GAP_EMS * word.fontSize;
}

/** Returns the words of `line` after the number that a songbook sets apart before a title. */
function skipSongNumber({ words }: Line): readonly Word[] {
  const [first, second] = words;
  const hasNumber =
    first &&
    second &&
    /^\d+\W?$/.test(first.text) &&
    (isTabStop(second, first) || !hasSameFont(first, second));
  return hasNumber ? words.slice(1) : words;
}

/** A credit in smaller type often follows a title on its line. A raised letter is part of its word. */
function isSizeStep(word: Word, previous: Word): boolean {
  return (
    word.left - previous.right > MIN_SPACE_EMS * word.fontSize &&
    previous.fontSize >= MIN_TITLE_SCALE * word.fontSize
  );
}

/** Splits a heading at its tab stops, as between a title and a key at the right margin. A label keeps its value. */
export function splitCells(line: Line): Phrase[] {
  return splitBefore(
    skipSongNumber(line),
    (word, previous) =>
      (isTabStop(word, previous) || isSizeStep(word, previous)) && !previous.text.endsWith(':'),
  ).map(joinWords);
}

export function declaresKey(line: Line): boolean {
  return splitCells(line).some((cell) => parseHeaderLine(cell.text)?.fields.key !== undefined);
}

export function isUpperCase({ text }: Phrase): boolean {
  return text === text.toUpperCase();
}
