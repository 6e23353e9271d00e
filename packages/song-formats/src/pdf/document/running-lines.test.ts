import { CHORUS, VERSE, buildPage, drawText } from '../../../test/pdf-pages.ts';
import { readPageText } from '../page/read-page-text.ts';
import type { PdfGlyph } from '../types.ts';
import { findRepeatedKeys, listMarginKeys, removeRunningLines } from './running-lines.ts';

/** Returns the texts that are removed from pages that have a verse and one of `marginTexts` each. */
function listRemovedTexts(...marginTexts: PdfGlyph[][]) {
  const pages = marginTexts.map((glyphs) => readPageText(buildPage(glyphs, drawText(VERSE))));
  const repeatedKeys = findRepeatedKeys(pages.map(listMarginKeys));
  return pages.flatMap((page) => {
    const { bodyPhrases } = removeRunningLines(page, repeatedKeys);
    return page.phrases.filter((phrase) => !bodyPhrases.includes(phrase)).map((phrase) => phrase.text);
  });
}

test.each(['7', '- 7 -', 'Page 1 of 2', 'www.example.com', '30/10/2010'])(
  'the footer %s is removed from one page',
  (text) => {
    expect(listRemovedTexts(drawText(text, { y: 810 }))).toEqual([text]);
  },
);

test('the title that a browser prints beside the date is removed', () => {
  const header = drawText('1/9/27, 10:15                Rain Road - Chords', { y: 20, fontSize: 8 });

  expect(listRemovedTexts(header)).toEqual(['1/9/27, 10:15', 'Rain Road - Chords']);
});

test('a licence in several rows of small print is removed', () => {
  const rows = ['Song 123', 'Rain Music', 'All rights reserved', 'Licence 456'];

  expect(listRemovedTexts(drawText(rows.join('\n'), { y: 770, fontSize: 7 }))).toEqual(rows);
});

test('a title with a date stays', () => {
  expect(listRemovedTexts(drawText('Rain Road 12/03/2023', { y: 70 }))).toEqual([]);
});

test('a time is not taken for the chord AM', () => {
  expect(listRemovedTexts(drawText('1/9/27, 1:10 AM', { y: 20 }))).toEqual(['1/9/27, 1:10 AM']);
});

test('a large header that changes only its page number is removed', () => {
  const texts = ['Campfire Book, page 1', 'Campfire Book, page 2'];

  expect(listRemovedTexts(...texts.map((text) => drawText(text, { y: 40, fontSize: 18 })))).toEqual(texts);
});

test('titles that differ only in a number stay', () => {
  expect(
    listRemovedTexts(...['Psalm 23', 'Psalm 91'].map((text) => drawText(text, { y: 40, fontSize: 18 }))),
  ).toEqual([]);
});

test('an artist that is repeated under different titles stays', () => {
  const headings = ['Rain Road', 'Slow River'].map((title) =>
    drawText(`${title}\nThe Lanterns`, { y: 40, fontSize: 14 }),
  );

  expect(listRemovedTexts(...headings)).toEqual([]);
});

test('a chorus at the top of every page stays', () => {
  expect(listRemovedTexts(drawText(CHORUS, { y: 40 }), drawText(CHORUS, { y: 40 }))).toEqual([]);
});

test('a last line of lyrics at the bottom stays', () => {
  expect(listRemovedTexts(drawText('Carry me home again', { y: 810 }))).toEqual([]);
});
