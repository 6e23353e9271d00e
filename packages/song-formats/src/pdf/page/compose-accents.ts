import type { PdfGlyph } from '../types.ts';

const COMBINING_MARKS = new Map([
  ['`', '\u0300'],
  ['´', '\u0301'],
  ['ˆ', '\u0302'],
  ['^', '\u0302'],
  ['˜', '\u0303'],
  ['~', '\u0303'],
  ['¨', '\u0308'],
  ['˚', '\u030a'],
  ['ˇ', '\u030c'],
  ['¸', '\u0327'],
]);

function isCombiningMark(text: string): boolean {
  return text >= '\u0300' && text <= '\u036f';
}

function isCenteredOn(accent: PdfGlyph, letter: PdfGlyph | undefined): letter is PdfGlyph {
  if (!letter || letter.text === ' ' || Math.abs(accent.y - letter.y) > letter.fontSize / 2) return false;
  const center = accent.x + accent.width / 2;
  return center > letter.x && center < letter.x + letter.width;
}

function addMark(letter: PdfGlyph, mark: string): PdfGlyph {
  return { ...letter, text: (letter.text.replace('ı', 'i') + mark).normalize('NFC') };
}

/** Joins each accent that is a glyph of its own, as TeX draws it, with the letter that it is over or under. */
export function composeAccents(glyphs: readonly PdfGlyph[]): PdfGlyph[] {
  const composedGlyphs: PdfGlyph[] = [];
  let pendingMark: string | undefined;
  glyphs.forEach((glyph, index) => {
    const mark = COMBINING_MARKS.get(glyph.text);
    const previous = composedGlyphs[composedGlyphs.length - 1];
    if (pendingMark) {
      composedGlyphs.push(addMark(glyph, pendingMark));
      pendingMark = undefined;
    } else if (mark && isCenteredOn(glyph, glyphs[index + 1])) {
      pendingMark = mark;
    } else if (previous && (mark ? isCenteredOn(glyph, previous) : isCombiningMark(glyph.text))) {
      composedGlyphs[composedGlyphs.length - 1] = addMark(previous, mark ?? glyph.text);
    } else {
      composedGlyphs.push(glyph);
    }
  });
  return composedGlyphs;
}
