import { CHORUS, VERSE, buildPage, buildSongPage, drawText } from '../../../test/pdf-pages.ts';
import { importPdfPages } from '../import-pdf.ts';
import type { PdfPage } from '../types.ts';

const BOLD = { fontName: 'Courier-Bold' };

function listTitles(...pages: PdfPage[]) {
  return importPdfPages({ fileName: 'book.pdf', pages }).songs.map((song) => song.title);
}

test('a large title starts a song in the middle of a page', () => {
  const secondSong = [drawText('Slow River', { y: 300, fontSize: 18 }), drawText(CHORUS, { y: 330 })];

  expect(listTitles(buildPage([...buildSongPage('Rain Road').glyphs], ...secondSong))).toEqual([
    'Rain Road',
    'Slow River',
  ]);
});

test('a bold title of the size of the lyrics starts a song at the top of a page', () => {
  const pages = ['Rain Road', 'Slow River'].map((title) =>
    buildPage(drawText(title, { ...BOLD, y: 130 }), drawText(VERSE)),
  );

  expect(listTitles(...pages)).toEqual(['Rain Road', 'Slow River']);
});

test('a title in the font of the lyrics starts a song if a key follows it', () => {
  const text = `Rain Road\nTom: G\n\n${VERSE}\n\nSlow River\nTom: C\n\n${CHORUS}`;

  expect(listTitles(buildPage(drawText(text)))).toEqual(['Rain Road', 'Slow River']);
});

test('a title in capitals starts a song at the top of a page', () => {
  const pages = ['RAIN ROAD', 'SLOW RIVER'].map((title) => buildPage(drawText(`${title}\n\n${VERSE}`)));

  expect(listTitles(...pages)).toEqual(['RAIN ROAD', 'SLOW RIVER']);
});

test('a title of another style starts a song after a page that ends early', () => {
  const secondPage = buildPage(drawText('Slow River', { ...BOLD, y: 130 }), drawText(CHORUS));

  expect(listTitles(buildSongPage('Rain Road'), secondPage)).toEqual(['Rain Road', 'Slow River']);
});

test('a key above the title at the top of a page belongs to that song', () => {
  const pages = [
    buildSongPage('Rain Road'),
    buildPage(drawText('Key of Am', { x: 500, y: 45 }), [...buildSongPage('Slow River', CHORUS).glyphs]),
  ];

  expect(importPdfPages({ fileName: 'book.pdf', pages }).songs).toMatchObject([
    { body: VERSE },
    { originalKey: 'Am' },
  ]);
});

test('a bold remark at the top of a page that continues a full one does not start a song', () => {
  const secondPage = buildPage(drawText('Everyone sings', { ...BOLD, y: 130 }), drawText(CHORUS));

  expect(listTitles(buildSongPage('Rain Road', `${VERSE}\n`.repeat(12)), secondPage)).toEqual(['Rain Road']);
});

test('a bold remark does not start a song', () => {
  const remark = drawText('Everyone sings', { ...BOLD, y: 230 });

  expect(
    listTitles(
      buildPage(
        drawText('Rain Road', { ...BOLD, y: 120 }),
        drawText(VERSE),
        remark,
        drawText(CHORUS, { y: 260 }),
      ),
    ),
  ).toEqual(['Rain Road']);
});

test('numbered titles that run into the first line of lyrics start songs', () => {
  const names = ['Rain', 'Snow', 'Wind', 'Hail', 'Mist', 'Dawn', 'Dusk', 'Noon'];
  const songs = names.map((name, index) => {
    const y = 130 + 70 * index;
    return [
      ...drawText(`G     D\n0${index + 1}) ${name}`, { ...BOLD, y }),
      ...drawText('is over the road', { x: 104, y: y + 12 }),
      ...drawText(CHORUS.split('\n').slice(0, 2).join('\n'), { y: y + 24 }),
    ];
  });

  expect(listTitles(buildPage(...songs))).toEqual(names);
});

test("a book's song numbers are not part of its titles", () => {
  expect(listTitles(buildSongPage('1 Rain Road'), buildSongPage('2 Slow River'))).toEqual([
    'Rain Road',
    'Slow River',
  ]);
});

test('a page that repeats the title continues the song', () => {
  const pages = [buildSongPage('Rain Road'), buildSongPage('Rain Road (cont.)', CHORUS)];

  expect(importPdfPages({ fileName: 'book.pdf', pages }).songs).toMatchObject([
    { body: `${VERSE}\n${CHORUS}` },
  ]);
});

test('the same title in another key is another song', () => {
  const pages = [
    buildSongPage('Rain Road', `Key: G\n${VERSE}`),
    buildSongPage('Rain Road', `Key: C\n${CHORUS}`),
    buildSongPage('Slow River'),
    buildSongPage('Paper Moon'),
  ];

  expect(listTitles(...pages)).toEqual(['Rain Road', 'Rain Road', 'Slow River', 'Paper Moon']);
});

test('a cover and an index give no song', () => {
  const cover = buildPage(drawText('Campfire Book', { fontSize: 40 }));
  const entries = ['Amber Sky', 'Blue Door', 'Cold Tea', 'Dry Land', 'Early Train'].map(
    (title) => `${title[0]}\n${title} ...... 2`,
  );

  expect(listTitles(cover, buildSongPage('Rain Road'), buildSongPage('Index', entries.join('\n')))).toEqual([
    'Rain Road',
  ]);
});
