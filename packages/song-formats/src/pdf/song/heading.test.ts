import { CHORUS, VERSE, buildPage, buildSongPage, drawText } from '../../../test/pdf-pages.ts';
import { importPdfPages } from '../import-pdf.ts';
import type { PdfGlyph } from '../types.ts';

const LARGE = { y: 60, fontSize: 18 };
const NAMES = { title: 'Rain Road', artistName: 'The Lanterns', body: VERSE };

function importSong(heading: PdfGlyph[][], fileName = 'document.pdf') {
  return importPdfPages({ fileName, pages: [buildPage(...heading, drawText(VERSE))] }).songs[0];
}

test.each([
  ['under the title', [drawText('Rain Road', LARGE), drawText('The Lanterns, 1988', { y: 80 })]],
  ['at the right margin', [drawText('Rain Road', LARGE), drawText('The Lanterns', { x: 450, y: 60 })]],
  [
    'in smaller type after the title',
    [drawText('Rain Road', LARGE), drawText('by The Lanterns', { x: 153, y: 60 })],
  ],
  ['after a dash', [drawText('Rain Road - The Lanterns', LARGE)]],
  ['before a dash, if the title is sung', [drawText('The Lanterns - Rain Road', LARGE)]],
  ['set apart above a title of the same font', [drawText('The Lanterns\n\nRain Road', LARGE)]],
  ['in a heading of the size of the lyrics', [drawText('Rain Road\nThe Lanterns', { y: 100 })]],
])('the artist is read %s', (_, heading) => {
  expect(importSong(heading)).toMatchObject(NAMES);
});

test('a key at the right margin does not hide the artist under the title', () => {
  const heading = [
    drawText('Rain Road', LARGE),
    drawText('Key of G', { x: 500, y: 68 }),
    drawText('The Lanterns', { y: 78 }),
  ];

  expect(importSong(heading)).toMatchObject({ ...NAMES, originalKey: 'G', isKeySuggested: false });
});

test('fields that share a line are each read', () => {
  const heading = [
    drawText('Rain Road', LARGE),
    drawText('Key: G    Time: 3/4    Tune: OLD MILL', { y: 80 }),
  ];

  expect(importSong(heading)).toMatchObject({
    originalKey: 'G',
    timeSignature: '3/4',
    body: `Tune: OLD MILL\n\n${VERSE}`,
  });
});

test('a credit stays in the body', () => {
  const song = importSong([drawText('Rain Road', LARGE), drawText('Words and music by Ana Reis', { y: 80 })]);

  expect([song?.artistName, song?.body]).toEqual([undefined, `Words and music by Ana Reis\n\n${VERSE}`]);
});

test('the file name shows that the parentheses of a title hold the artist', () => {
  expect(
    importSong([drawText('Rain Road (The Lanterns)', LARGE)], 'Rain Road - The Lanterns.pdf'),
  ).toMatchObject(NAMES);
});

test('a title of an article and a section word is not a line of chords', () => {
  expect(importSong([drawText('A Ponte', LARGE)])).toMatchObject({ title: 'A Ponte', body: VERSE });
});

test('a key alone at the right of the title is not a chord', () => {
  expect(importSong([drawText('Rain Road', LARGE), drawText('Em', { x: 500, y: 60 })])).toMatchObject({
    originalKey: 'Em',
    body: VERSE,
  });
});

test('a key line after the intro overrules the file name', () => {
  expect(importSong([drawText('Intro: G D\nTom: Em', { y: 100 })], 'Rain Road (G).pdf')?.originalKey).toBe(
    'Em',
  );
});

test('a title that wraps is joined', () => {
  expect(importSong([drawText('The Long Road to\nRain Town', LARGE)])?.title).toBe(
    'The Long Road to Rain Town',
  );
});

test('a key in brackets after the title is not a chord', () => {
  expect(importSong([drawText('Rain [G]', LARGE)])).toMatchObject({
    title: 'Rain',
    originalKey: 'G',
    body: VERSE,
  });
});

test('the title that the file is named after beats a larger banner', () => {
  const heading = [drawText('Hill Street Church', LARGE), drawText('Rain Road', { y: 100, fontSize: 14 })];

  expect(importSong(heading, 'Rain Road.pdf')?.title).toBe('Rain Road');
});

test('a song without a heading takes its names and its key from the file name', () => {
  expect(importSong([], 'Rain Road - The Lanterns - Tom Em.pdf')).toMatchObject({
    ...NAMES,
    originalKey: 'Em',
    isKeySuggested: false,
  });
});

test('a key in the file name is ignored if the song lacks that chord', () => {
  expect(importSong([], 'Rain Road - Tom Bb.pdf')).toMatchObject({ originalKey: 'G', isKeySuggested: true });
});

test('a title that every page repeats is the title of the only song', () => {
  const pages = [buildSongPage('Rain Road'), buildSongPage('Rain Road', CHORUS)];

  expect(importPdfPages({ fileName: 'document.pdf', pages }).songs).toMatchObject([
    { title: 'Rain Road', body: `${VERSE}\n${CHORUS}` },
  ]);
});

test("a name that a book repeats in the font of its titles is each song's artist", () => {
  const pages = ['Rain Road', 'Slow River'].map((title) => buildSongPage(`The Lanterns\n\n${title}`));

  expect(importPdfPages({ fileName: 'book.pdf', pages }).songs).toMatchObject([
    NAMES,
    { ...NAMES, title: 'Slow River' },
  ]);
});
