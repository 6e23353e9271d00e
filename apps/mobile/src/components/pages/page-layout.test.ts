import { clampScrollOffset, layOutSpread, stepScrollOffset } from './page-layout.ts';

const PORTRAIT_PAGE = { width: 1000, height: 1500, rotation: 0 };
const LANDSCAPE_VIEWPORT = { width: 808, height: 300 };

describe('layOutSpread', () => {
  test('fits a whole page in the viewport', () => {
    expect(layOutSpread([PORTRAIT_PAGE], LANDSCAPE_VIEWPORT, 'page', 1)).toMatchObject({
      width: 200,
      height: 300,
    });
  });

  test('fills the width and overflows the height', () => {
    expect(layOutSpread([PORTRAIT_PAGE], LANDSCAPE_VIEWPORT, 'width', 1)).toMatchObject({
      width: 808,
      height: 1212,
    });
  });

  test('swaps the sides of a rotated page', () => {
    const page = { ...PORTRAIT_PAGE, rotation: 90 };

    expect(layOutSpread([page], LANDSCAPE_VIEWPORT, 'page', 1)).toMatchObject({ width: 450, height: 300 });
  });

  test('gives the last odd page of a two-column song the size of the others', () => {
    expect(layOutSpread([PORTRAIT_PAGE], LANDSCAPE_VIEWPORT, 'width', 2)).toMatchObject({
      width: 400,
      height: 600,
    });
  });
});

test.each([
  ['centers content that fits', 30, 60, -20],
  ['stops at the start', -30, 300, 0],
  ['stops at the end', Infinity, 300, 200],
])('clampScrollOffset %s', (_description, offset, contentLength, expectedOffset) => {
  expect(clampScrollOffset(offset, contentLength, 100)).toBe(expectedOffset);
});

test.each([
  ['scrolls most of a screen', 0, 1, 300, 85],
  ['scrolls back from the end', Infinity, -1, 300, 115],
  ['stops at the end', 170, 1, 300, 200],
  ['returns null at the end', 200, 1, 300, null],
  ['returns null when only a margin is left', 198, 1, 300, null],
  ['returns null for content that fits', 0, 1, 80, null],
])('stepScrollOffset %s', (_description, offset, direction, contentLength, expectedOffset) => {
  expect(stepScrollOffset(offset, direction, contentLength, 100)).toBe(expectedOffset);
});
