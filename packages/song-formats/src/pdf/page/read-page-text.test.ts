import { SCAN_PAGE, VERSE, CHORUS, buildPage, drawText } from '../../../test/pdf-pages.ts';
import type { PdfPage } from '../types.ts';
import { MAX_GLYPHS_PER_PAGE, readPageText } from './read-page-text.ts';

function listTexts(page: PdfPage) {
  return readPageText(page).phrases.map((phrase) => phrase.text);
}

describe('decodeGlyphs', () => {
  test('a ligature becomes its letters', () => {
    expect(listTexts(buildPage(drawText('ﬁre and ﬂood')))).toEqual(['fire and flood']);
  });

  test("TeX's flat sign becomes b", () => {
    expect(listTexts(buildPage(drawText('B'), drawText('[', { x: 56, fontName: 'CMMI10' })))).toEqual(['Bb']);
  });

  test.each([
    ['a dingbat', { y: 300, fontName: 'ZapfDingbats' }],
    ['the text of an OCR layer', { y: 300, fontName: 'GlyphLessFont' }],
    ['text outside the page', { y: 900 }],
  ])('%s is dropped', (_, style) => {
    expect(listTexts(buildPage(drawText('Rain'), drawText('lll', style)))).toEqual(['Rain']);
  });
});

describe('composeAccents', () => {
  test('an accent drawn before its letter joins it', () => {
    expect(listTexts(buildPage(drawText('m´'), drawText('ısica', { x: 56 })))).toEqual(['mísica']);
  });

  test('an accent drawn after its letter joins it', () => {
    expect(listTexts(buildPage(drawText('lac'), drawText('¸o', { x: 62 })))).toEqual(['laço']);
  });

  test('a combining accent joins the letter before it', () => {
    expect(listTexts(buildPage(drawText('fe\u0301')))).toEqual(['fé']);
  });

  test('an accent typed as an apostrophe stays', () => {
    expect(listTexts(buildPage(drawText('don´t')))).toEqual(['don´t']);
  });
});

describe('buildWords', () => {
  test('a gap separates words without a space glyph', () => {
    expect(listTexts(buildPage(drawText('rain'), drawText('road', { x: 77 })))).toEqual(['rain road']);
  });

  test('a word drawn in two fonts and out of order is one word', () => {
    const ending = drawText('ing', { x: 74, fontName: 'Courier-Bold' });

    expect(listTexts(buildPage(ending, drawText('walk')))).toEqual(['walking']);
  });

  test('text drawn twice to look bold is read once', () => {
    expect(listTexts(buildPage(drawText('Falling'), drawText('Falling', { x: 50.3 })))).toEqual(['Falling']);
  });
});

describe('alignRaisedText', () => {
  test('raised parts join their chord', () => {
    const raised = { y: 146, fontSize: 7 };
    const page = buildPage(
      drawText('F'),
      drawText('m', { x: 60.2 }),
      drawText('#', { ...raised, x: 56 }),
      drawText('7', { ...raised, x: 66.2 }),
    );

    expect(listTexts(page)).toEqual(['F#m7']);
  });

  test('smaller lyrics that start where their chord ends stay on their line', () => {
    expect(
      listTexts(buildPage(drawText('G', { fontSize: 12 }), drawText('rain', { x: 57.2, y: 158 }))),
    ).toEqual(['G', 'rain']);
  });
});

describe('removeDiagrams', () => {
  const legend = drawText('G      Am     D7', { y: 60 });
  const lyrics = drawText('Walking down');

  test('names over finger numbers are removed with them', () => {
    expect(listTexts(buildPage(legend, drawText('1 2', { y: 85, fontSize: 7 }), lyrics))).toEqual([
      'Walking down',
    ]);
  });

  test('evenly spaced names over drawings are removed', () => {
    expect(listTexts({ ...buildPage(legend, lyrics), pathCount: 40 })).toEqual(['Walking down']);
  });

  test('the same chords on a page without drawings stay', () => {
    expect(listTexts(buildPage(legend, lyrics))).toEqual(['G', 'Am', 'D7', 'Walking down']);
  });

  test('the last chords of a song stay on a page with drawings', () => {
    const page = { ...buildPage(drawText(VERSE), drawText('G      Am     D7', { y: 300 })), pathCount: 40 };

    expect(listTexts(page).slice(-3)).toEqual(['G', 'Am', 'D7']);
  });

  test('names stacked in the right margin are removed', () => {
    const names = ['G', 'C', 'D'].map((name, index) => drawText(name, { x: 500, y: 150 + 70 * index }));

    expect(listTexts({ ...buildPage(lyrics, ...names), imageAreaFraction: 0.03 })).toEqual(['Walking down']);
  });
});

describe('isImage', () => {
  const sheet = drawText(`${VERSE}\n${CHORUS}`);
  const notes = drawText('w'.repeat(30), { y: 400, fontName: 'Opus' });

  test.each([
    ['a scan', SCAN_PAGE],
    ['a scan with typed corrections', { ...SCAN_PAGE, glyphs: drawText('Rain Road\nBm   F#m   G   A') }],
    ['notation in a music font', buildPage(sheet, notes)],
    [
      'notation drawn with paths',
      { ...buildPage(drawText('wal - king '.repeat(12), { fontSize: 6 })), pathCount: 400 },
    ],
    ['text in a font with no Unicode mapping', buildPage(drawText('\u0001\u0002\u0003 \u0004'))],
    ['a page over the glyph limit', buildPage(drawText('a'.repeat(MAX_GLYPHS_PER_PAGE + 1)))],
  ])('is true for %s', (_, page) => {
    expect(readPageText(page)).toMatchObject({ isImage: true, phrases: [] });
  });

  test.each([
    ['a sheet on a background image', { ...SCAN_PAGE, glyphs: sheet }],
    [
      'a sheet whose chords are in the text font of a music family',
      buildPage(drawText(VERSE, { fontName: 'OpusChords' })),
    ],
    ['a blank page', buildPage()],
  ])('is false for %s', (_, page) => {
    expect(readPageText(page).isImage).toBe(false);
  });
});
