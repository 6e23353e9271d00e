import type { PdfGlyph, PdfPage } from '../src/pdf/types.ts';

export interface TextStyle {
  x?: number;
  y?: number;
  fontSize?: number;
  fontName?: string;
}

const LINE_HEIGHT_EMS = 1.2;

/** Courier is monospace. In any other font a space and `il.,` are narrow, and `mw` are wide. */
function getWidthEms(character: string, fontName: string) {
  if (fontName.startsWith('Courier')) return 0.6;
  if (' il.,'.includes(character)) return 0.25;
  return 'mw'.includes(character) ? 0.8 : 0.5;
}

/** Returns the glyphs of `text`, whose first baseline starts at `x` and `y`. */
export function drawText(
  text: string,
  { x = 50, y = 150, fontSize = 10, fontName = 'Courier' }: TextStyle = {},
): PdfGlyph[] {
  return text.split('\n').flatMap((line, lineIndex) => {
    let right = x;
    return [...line].map((character) => {
      const width = getWidthEms(character, fontName) * fontSize;
      right += width;
      return {
        text: character,
        x: right - width,
        y: y + lineIndex * LINE_HEIGHT_EMS * fontSize,
        width,
        fontSize,
        fontName,
      };
    });
  });
}

/** Returns an A4 page that draws `texts` in order. */
export function buildPage(...texts: PdfGlyph[][]): PdfPage {
  return { width: 595, height: 842, imageAreaFraction: 0, pathCount: 0, glyphs: texts.flat() };
}

export const VERSE = [
  'G            D',
  'Walking down the quiet road',
  'Em        C',
  'Under the falling rain',
].join('\n');
export const CHORUS = ['C          G', 'Carry me over the water', 'Am      D', 'Carry me home again'].join(
  '\n',
);
export const SCAN_PAGE: PdfPage = { ...buildPage(), imageAreaFraction: 1 };

export function buildSongPage(title: string, body = VERSE): PdfPage {
  return buildPage(drawText(title, { y: 60, fontSize: 18 }), drawText(body));
}
