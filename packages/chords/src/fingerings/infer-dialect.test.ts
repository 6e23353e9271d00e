import { inferDialect, listChords, parseSheet } from '../index.ts';

test.each([
  ['C7M G9', 'brazilian'],
  ['D4 D', 'brazilian'],
  ['Dm7/9 G7', 'brazilian'],
  ['Bm7(5-) E7', 'brazilian'],
  ['D7(9) G', 'brazilian'],
  ['C7M D7(9) Gsus4', 'brazilian'],
  ['Cmaj7 G9', 'international'],
  ['Dsus4 Cadd9', 'international'],
  ['Bm7b5 E7', 'international'],
  ['G Em7 C9 D/F#', undefined],
  ['C7+ Cº C6/9', undefined],
  ['C7M Fmaj7', undefined],
  ['', undefined],
])('the dialect of "%s" is %s', (body, expected) => {
  expect(inferDialect(listChords(parseSheet(body)))).toBe(expected);
});
