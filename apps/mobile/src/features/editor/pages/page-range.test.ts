import { getDefaultLastPageText, parsePageRange } from './page-range.ts';

const BOOK = { pageCount: 300, maxCount: 200 };

test.each([
  ['57', '59', [56, 57, 58]],
  ['57', '', [56]],
  [' 300 ', '300', [299]],
])('pages "%s" to "%s" are a range', (firstText, lastText, pageIndexes) => {
  expect(parsePageRange(firstText, lastText, BOOK)).toEqual({ problem: null, pageIndexes });
});

test.each([
  ['', '3', 'outOfRange'],
  ['0', '3', 'outOfRange'],
  ['1', '301', 'outOfRange'],
  ['1.5', '3', 'outOfRange'],
  ['9', '3', 'reversed'],
  ['1', '201', 'tooMany'],
])('pages "%s" to "%s" are refused as %s', (firstText, lastText, problem) => {
  expect(parsePageRange(firstText, lastText, BOOK)).toEqual({ problem });
});

test('a short PDF is selected whole, and a book is not', () => {
  expect([getDefaultLastPageText(3), getDefaultLastPageText(300)]).toEqual(['3', '']);
});
