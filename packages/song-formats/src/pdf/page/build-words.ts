import { MIN_SPACE_EMS } from '../phrases.ts';
import type { PdfGlyph, Word } from '../types.ts';

const MAX_KERNING_EMS = 0.2;
const MAX_OVERPRINT_OFFSET_EMS = 0.1;
const CELL_POINTS = 2;
/** A page is at most 14,400 points wide. */
const CELLS_PER_ROW = 10_000;

function continuesWord(glyph: PdfGlyph, word: Word): boolean {
  const gapEms = (glyph.x - word.right) / glyph.fontSize;
  return (
    gapEms <= MIN_SPACE_EMS &&
    gapEms >= -MAX_KERNING_EMS &&
    Math.abs(glyph.y - word.y) < 0.5 &&
    glyph.fontName === word.fontName &&
    glyph.fontSize === word.fontSize
  );
}

/** Joins each run of adjacent glyphs, in drawing order. The characters of a ligature share its width. */
export function buildWords(glyphs: readonly PdfGlyph[]): Word[] {
  const words: Word[] = [];
  let word: Word | undefined;
  for (const glyph of glyphs) {
    const { text, x, y, width, fontSize, fontName } = glyph;
    if (text === ' ') {
      word = undefined;
      continue;
    }
    if (!word || !continuesWord(glyph, word)) {
      word = { text: '', xs: [], right: x, fontSize, left: x, y, fontName, drawIndex: words.length };
      words.push(word);
    }
    word.text += text;
    for (let index = 0; index < text.length; index++) word.xs.push(x + (index * width) / text.length);
    word.right = x + width;
  }
  // An array that grew by `push` has spare capacity, and a long book keeps all its words in memory.
  for (const builtWord of words) builtWord.xs = builtWord.xs.slice();
  return words;
}

/** Removes the copies by which a program imitates bold type or a shadow: the same glyph, slightly offset. */
export function removeOverprints(glyphs: readonly PdfGlyph[]): PdfGlyph[] {
  // A copy is in the cell of its original or in one beside it.
  const glyphsByCell = new Map<number, PdfGlyph>();
  return glyphs.filter((glyph) => {
    const cell = Math.round(glyph.y / CELL_POINTS) * CELLS_PER_ROW + Math.round(glyph.x / CELL_POINTS);
    for (let neighbor = cell - 1; neighbor <= cell + 1; neighbor++) {
      const original = glyphsByCell.get(neighbor);
      if (
        original?.text === glyph.text &&
        Math.abs(original.x - glyph.x) < MAX_OVERPRINT_OFFSET_EMS * glyph.fontSize
      )
        return false;
    }
    if (glyph.text !== ' ') glyphsByCell.set(cell, glyph);
    return true;
  });
}
