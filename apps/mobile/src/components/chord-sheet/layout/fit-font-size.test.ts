import { buildDisplayLines, parseSheet } from '@setlist/chords';

import { shrinkFontSize } from './fit-font-size.ts';

/** It fits 350 points at size 22, and not at 23. */
const MEDIUM_LINE = 'We count the paper boats at sea';

function shrink(line: string, minFontSize = 18) {
  const lines = buildDisplayLines(parseSheet(`${line}\n`.repeat(8)));
  return shrinkFontSize(lines, { width: 350, fontSize: 24, fontScale: 1 }, minFontSize);
}

test('lines that fit keep their size', () => {
  expect(shrink('Paper boats')).toBe(24);
});

test('lines that are a little too wide shrink until they fit', () => {
  expect(shrink(MEDIUM_LINE)).toBe(22);
});

test('lines that would wrap anyway keep their size', () => {
  expect(shrink(`${MEDIUM_LINE} and along the quay`)).toBe(24);
});

test('lines that fit only below minFontSize keep their size', () => {
  expect(shrink(MEDIUM_LINE, 23)).toBe(24);
});
