import { getCell, getRevealingOffset, getTokenRange, measureBody } from './body-geometry.ts';

test('a body is as wide as its longest line', () => {
  expect(measureBody('G\nCoração aberto\n')).toEqual({ columnCount: 14, rowCount: 3 });
});

test.each([
  ['a tab', 'G\tD', 9],
  ['an emoji', '🎸', 3],
  ['a decomposed accent', 'e\u0301', 1],
])('a line with %s has room for it', (_description, body, columnCount) => {
  expect(measureBody(body).columnCount).toBe(columnCount);
});

test('a line wider than a native view gets rows to wrap in', () => {
  expect(measureBody('la '.repeat(1000))).toEqual({ columnCount: 1000, rowCount: 6 });
});

test('the cell of an index is its line and column', () => {
  expect(getCell('G\nWalking down', 10)).toEqual({ rowIndex: 1, columnIndex: 8 });
});

test('the range of a token counts from the start of the body', () => {
  expect(getTokenRange('Walking\nG  Cx9', { text: 'Cx9', lineIndex: 1, col: 3 })).toEqual({
    start: 11,
    end: 14,
  });
});

test.each([
  ['visible', { start: 120, end: 140 }, 100],
  ['before the viewport', { start: 40, end: 60 }, 40],
  ['after the viewport', { start: 400, end: 420 }, 220],
])('revealing a range that is %s scrolls as little as possible', (_description, range, expectedOffset) => {
  expect(getRevealingOffset(range, 100, 200)).toBe(expectedOffset);
});
