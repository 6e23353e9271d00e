import { LIMITS } from '@setlist/protocol';

import { CHORUS, SCAN_PAGE, VERSE, buildPage, buildSongPage, drawText } from '../../test/pdf-pages.ts';
import { importPdfPages, importPdfTextInSteps } from './import-pdf.ts';
import { readPageText } from './page/read-page-text.ts';
import type { PdfPage } from './types.ts';

const LYRICS = 'Walking down the quiet road\nUnder the falling rain\n'.repeat(5).trim();

function importPages(...pages: PdfPage[]) {
  return importPdfPages({ fileName: 'document.pdf', pages });
}

test('a sheet keeps its sections, stanzas and chord columns', () => {
  const body = `[Intro] G  D\n\n${VERSE}\n\n[Chorus]\n${CHORUS}`;

  expect(importPages(buildSongPage('Rain Road', `Tom: A\nCapo 2\n\n${body}`)).songs).toMatchObject([
    { title: 'Rain Road', originalKey: 'A', writtenCapoFret: 2, body },
  ]);
});

test('double spacing adds no blank lines', () => {
  expect(importPages(buildSongPage('Rain Road', VERSE.replaceAll('\n', '\n\n'))).songs[0]?.body).toBe(VERSE);
});

test('chords at the end of a page stay over the lyrics on the next', () => {
  const pages = [buildSongPage('Rain Road', `${VERSE}\n      C`), buildPage(drawText('Carry me home'))];

  expect(importPages(...pages).songs[0]?.body).toBe(`${VERSE}\n      C\nCarry me home`);
});

test('a mixed file gives each song its page range, and lists the scans', () => {
  const result = importPages(
    buildSongPage('Rain Road'),
    buildPage(drawText(CHORUS)),
    SCAN_PAGE,
    buildSongPage('Slow River'),
  );

  expect(result).toMatchObject({
    songs: [{ pageRange: { firstIndex: 0, lastIndex: 1 } }, { pageRange: { firstIndex: 3, lastIndex: 3 } }],
    unreadPageIndexes: [2],
  });
});

test('lyrics without chords are a song', () => {
  expect(importPages(buildSongPage('Rain Road', LYRICS)).songs).toMatchObject([
    { title: 'Rain Road', body: LYRICS },
  ]);
});

test.each([
  [
    'lyrics beside a picture that may hold the chords',
    { ...buildSongPage('Rain Road', LYRICS), imageAreaFraction: 0.15 },
  ],
  [
    'prose',
    buildSongPage(
      'Notes',
      `${'The band met on Tuesday and agreed to rehearse the whole set again before the show.\n'.repeat(12)}`,
    ),
  ],
])('%s gives no song', (_, page) => {
  expect(importPages(page)).toEqual({ songs: [], unreadPageIndexes: [0], failures: [] });
});

test('a song over the length limit fails alone', () => {
  const text = `${VERSE}\n`.repeat(12);
  const pages = Array.from({ length: Math.ceil(LIMITS.songBodyLength / text.length) + 1 }, () =>
    buildPage(drawText(text)),
  );

  expect(importPages(buildSongPage('Rain Road'), ...pages, buildSongPage('Slow River'))).toMatchObject({
    songs: [{ title: 'Slow River' }],
    failures: [{ code: 'bodyTooLong', songTitle: 'Rain Road' }],
  });
});

test('the progress of the steps rises to its total', () => {
  const pages = ['Rain Road', 'Slow River'].map((title) => readPageText(buildSongPage(title)));

  const fractions = [...importPdfTextInSteps('book.pdf', pages)].map(
    (step) => step.completedCount / step.totalCount,
  );

  expect(fractions).toEqual([1, 2, 3, 4, 5, 6, 7, 8].map((count) => count / 8));
});
