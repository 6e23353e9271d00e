import { mergePages } from './merge-pages.ts';

/** One letter is one page. A capital is that page rotated. */
function parsePages(letters: string) {
  return [...letters].map((letter) => ({
    id: letter.toLowerCase(),
    hash: '',
    byteCount: 1,
    width: 1,
    height: 1,
    rotation: letter === letter.toLowerCase() ? (0 as const) : (90 as const),
  }));
}

test.each([
  ['both edits append', 'ab', 'abx', 'aby', 'abxy'],
  ['both edits add to an empty song', '', 'xy', 'z', 'xyz'],
  ['an edit inserts between two pages', 'abc', 'abcx', 'ayzbc', 'ayzbcx'],
  ['the earlier edit reorders and the later one adds', 'abc', 'cab', 'abcx', 'cabx'],
  ['the later edit reorders and the earlier one adds', 'abc', 'axbc', 'cba', 'cxba'],
  ['both edits reorder', 'abc', 'bac', 'cab', 'cab'],
  ['each edit removes a page', 'abc', 'bc', 'ab', 'b'],
  ['an edit removes every page and the other adds one', 'ab', '', 'abx', 'x'],
  ['each edit rotates a page', 'ab', 'Ab', 'aB', 'AB'],
  ['an edit rotates and the other reorders', 'ab', 'Ab', 'ba', 'bA'],
  ['an edit is replayed on its own result', 'ab', 'bAx', 'bAx', 'bAx'],
])('merges pages when %s', (_, base, earlier, later, expected) => {
  const versions = { base: parsePages(base), earlier: parsePages(earlier), later: parsePages(later) };

  expect(mergePages(versions)).toEqual(parsePages(expected));
});
