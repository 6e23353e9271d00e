import { isShownAsPages } from './song-content.ts';

const PAGES = [{ id: 'page' }];

test.each([
  ['pages alone are shown', { body: ' \n', pages: PAGES }, false, true],
  ['text is shown once the preferred pages are removed', { body: '[G]Rain', pages: [] }, true, false],
  ['text is the default of a song with both', { body: '[G]Rain', pages: PAGES }, false, false],
  ['a player can prefer the pages of a song with both', { body: '[G]Rain', pages: PAGES }, true, true],
])('%s', (_description, song, prefersPages, expectedResult) => {
  expect(isShownAsPages(song, { prefersPages })).toBe(expectedResult);
});
