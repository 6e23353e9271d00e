import { END_LINE_POSITION } from '@setlist/protocol';

import { FIRST_IMAGE_POSITION } from '../follow/line-range.ts';
import { findSpread, getAdjacentSpread } from './spreads.ts';

const TWO_COLUMNS = { pageCount: 3, columnCount: 2 };
const FIRST_SPREAD = findSpread(FIRST_IMAGE_POSITION, TWO_COLUMNS);

test.each([
  ['a line of the text', 40, 0, 1],
  ['the second page', FIRST_IMAGE_POSITION + 1, 0, 1],
  ['the last, odd page', FIRST_IMAGE_POSITION + 2, 2, 2],
  ['a page that this copy of the song lacks', FIRST_IMAGE_POSITION + 9, 2, 2],
])('finds the spread of %s', (_description, linePosition, firstIndex, lastIndex) => {
  expect(findSpread(linePosition, TWO_COLUMNS)).toMatchObject({ firstIndex, lastIndex });
});

test('consecutive ranges cover the song', () => {
  expect(getAdjacentSpread(FIRST_SPREAD, 1, TWO_COLUMNS).range).toEqual({
    start: FIRST_SPREAD.range.end,
    end: END_LINE_POSITION,
  });
});

test('there is no spread beyond either end', () => {
  const lastSpread = findSpread(END_LINE_POSITION, TWO_COLUMNS);

  expect(getAdjacentSpread(FIRST_SPREAD, -1, TWO_COLUMNS)).toBeNull();
  expect(getAdjacentSpread(lastSpread, 1, TWO_COLUMNS)).toBeNull();
});
