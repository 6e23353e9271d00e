import { MIN_SPACE_EMS } from '../phrases.ts';
import type { PdfGlyph, Word } from '../types.ts';

const MAX_KERNING_EMS = 0.2;
const MAX_OVERPRINT_OFFSET_EMS = 0.1;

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
  return words;
}

/** Removes the copies by which a program imitates bold type or a shadow: the same glyph, slightly offset. */
export function removeOverprints(glyphs: readonly PdfGlyph[]): PdfGlyph[] {
  const glyphsByRow = new Map<number, PdfGlyph[]>();
  const rightmostXs = new Map<number, number>();
  return glyphs.filter((glyph) => {
    const rowKey = Math.round(glyph.y / 2);
    const maxOffset = MAX_OVERPRINT_OFFSET_EMS * glyph.fontSize;
    const row = glyphsByRow.get(rowKey);
    if (!row) glyphsByRow.set(rowKey, [glyph]);
    // Most glyphs extend their row to the right, and need no search.
    if (glyph.x - maxOffset > (rightmostXs.get(rowKey) ?? -Infinity)) rightmostXs.set(rowKey, glyph.x);
    else if (row?.some(({ text, x }) => text === glyph.text && Math.abs(x - glyph.x) < maxOffset))
      return false;
    row?.push(glyph);
    return true;
  });
}
