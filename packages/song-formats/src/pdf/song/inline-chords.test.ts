import { VERSE, buildPage, drawText } from '../../../test/pdf-pages.ts';
import { importPdfPages } from '../import-pdf.ts';
import type { PdfGlyph } from '../types.ts';

function importBody(...texts: PdfGlyph[][]) {
  return importPdfPages({ fileName: 'Rain Road.pdf', pages: [buildPage(...texts)] }).songs[0]?.body;
}

function repeatLine(line: string) {
  return [line, line, line].join('\n');
}

test('chords in parentheses are bracketed, and backing vocals are not', () => {
  expect(importBody(drawText(repeatLine('(G)Walking (Am7↓) down (Come on)')))).toBe(
    repeatLine('[G]Walking [Am7]↓ down (Come on)'),
  );
});

test('chords in another font are bracketed, and an article is not', () => {
  const chords = drawText(repeatLine('G'), { fontName: 'Courier-Bold' });

  expect(importBody(chords, drawText(repeatLine('A quiet road'), { x: 62 }))).toBe(
    repeatLine('[G] A quiet road'),
  );
});

test('chords at a tab stop beside their line are bracketed', () => {
  expect(importBody(drawText(repeatLine('Walking down the road    G D')))).toMatch(
    /^Walking down the road +\[G\] \[D\]$/m,
  );
});

test('one chord in parentheses in a sheet with chord lines stays a remark', () => {
  const body = `${VERSE}\nslow down here (G)`;

  expect(importBody(drawText(body))).toBe(body);
});
