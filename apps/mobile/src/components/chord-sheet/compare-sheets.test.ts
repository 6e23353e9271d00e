import { buildDisplayLines, parseSheet } from '@setlist/chords';
import * as fc from 'fast-check';

import { compareSheets } from './compare-sheets.ts';

function buildLines(body: string) {
  return buildDisplayLines(parseSheet(body));
}

/** Returns the source line indexes of each difference. */
function listDifferences(currentBody: string, otherBody: string) {
  return compareSheets(buildLines(currentBody), buildLines(otherBody))
    .filter((hunk) => hunk.isDifferent)
    .map((hunk) => ({
      current: hunk.current.map((line) => line.sourceLineIndex),
      other: hunk.other.map((line) => line.sourceLineIndex),
    }));
}

test('a changed chord marks its line in both versions', () => {
  expect(listDifferences('[G]one\n[C]two\n[D]three', '[G]one\n[Am]two\n[D]three')).toEqual([
    { current: [1], other: [1] },
  ]);
});

test('an inserted line does not mark the lines after it', () => {
  expect(listDifferences('one\nthree', 'one\ntwo\nthree')).toEqual([{ current: [], other: [1] }]);
});

test('a chord moved to another syllable is a difference', () => {
  expect(listDifferences('[G]quiet road', 'quiet [G]road')).toHaveLength(1);
});

test('inline chords equal the same chords over the lyrics', () => {
  expect(listDifferences('[G]quiet [D]road', 'G     D\nquiet road')).toEqual([]);
});

test('two long unrelated sheets are one difference', () => {
  expect(listDifferences('rain\n'.repeat(2000), 'road\n'.repeat(2000))).toHaveLength(1);
});

test('the hunks hold every line of both versions in order', () => {
  const lines = fc
    .array(fc.constantFrom('', 'G D', '[Chorus]', '[C]rain', 'road'))
    .map((texts) => buildLines(texts.join('\n')));

  fc.assert(
    fc.property(lines, lines, (current, other) => {
      const hunks = compareSheets(current, other);

      expect(hunks.flatMap((hunk) => hunk.current)).toEqual(current);
      expect(hunks.flatMap((hunk) => hunk.other)).toEqual(other);
    }),
  );
});
