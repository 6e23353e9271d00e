import type { PdfGlyph, PdfPage } from '../types.ts';

/** Stands for any glyph of a dingbat font, such as the dot of a chord diagram. */
export const DINGBAT = '●';
export const UNMAPPED_CHARACTER = '\ufffd';

const DINGBAT_FONT_PATTERN = /dingbat|wingding|webding/i;
/** The fonts in which OCR programs write their guesses behind a scan. */
const OCR_FONT_PATTERN = /glyphless|hidden.*ocr|invisible/i;
/** TeX's math italic has the flat, natural and sharp signs at the codes of `[`, `\` and `]`. */
const TEX_MATH_FONT_PATTERN = /^(?:CMMI|LMMathItalic)/;
const TEX_ACCIDENTALS: Readonly<Record<string, string>> = { '[': 'b', '\\': '♮', ']': '#' };
const LIGATURE_PATTERN = /[\ufb00-\ufb06]/;
/** Control characters other than white space, and the private use area. */
const UNMAPPED_PATTERN = /^[^\t\n\r -~\u00a0-\ud7ff\ud800-\udfff\uf900-\ufffc]/;
const ZERO_WIDTH_PATTERN = /^[\u200b-\u200f\u2060\ufeff]$/;
/** Word processors write a visible hyphen with these codes. */
const REPLACEMENTS: Readonly<Record<string, string>> = { '\u00ad': '-', '\u2010': '-', '\u2212': '-' };

type GlyphDecoder = (text: string) => string;

function decodeText(text: string): string {
  if (text.length === 1 && text >= ' ' && text <= '~') return text;
  if (text.trim() === '') return ZERO_WIDTH_PATTERN.test(text) || text === '' ? '' : ' ';
  if (ZERO_WIDTH_PATTERN.test(text)) return '';
  if (UNMAPPED_PATTERN.test(text)) return UNMAPPED_CHARACTER;
  return LIGATURE_PATTERN.test(text) ? text.normalize('NFKC') : (REPLACEMENTS[text] ?? text);
}

function getGlyphDecoder(fontName: string): GlyphDecoder {
  if (OCR_FONT_PATTERN.test(fontName)) return () => '';
  if (DINGBAT_FONT_PATTERN.test(fontName)) return (text) => (text.trim() === '' ? ' ' : DINGBAT);
  if (TEX_MATH_FONT_PATTERN.test(fontName)) return (text) => TEX_ACCIDENTALS[text] ?? decodeText(text);
  return decodeText;
}

/** Returns the glyphs that a reader sees on `page`, each with the Unicode text that it shows. */
export function decodeGlyphs({ glyphs, width, height }: PdfPage): PdfGlyph[] {
  const decodedGlyphs: PdfGlyph[] = [];
  let fontName: string | undefined;
  let decode = decodeText;
  for (const glyph of glyphs) {
    if (glyph.fontName !== fontName) decode = getGlyphDecoder((fontName = glyph.fontName));
    const text = decode(glyph.text);
    const isOnPage = glyph.x + glyph.width >= 0 && glyph.x <= width && glyph.y >= 0 && glyph.y <= height;
    if (text === '' || !isOnPage || glyph.fontSize < 1) continue;
    decodedGlyphs.push(text === glyph.text ? glyph : { ...glyph, text });
  }
  return decodedGlyphs;
}
